import Calendar from 'lucide-react-native/icons/calendar';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ModalSheet } from '../../../../components/modals';
import {
  Banner,
  Button,
  Chip,
  Divider,
  Tabs,
  TimeStepper,
} from '../../../../components/ui';
import { MINUTE_MS } from '../../../../constants/time';
import { useAnnouncement } from '../../../../hooks/useAnnouncement';
import { useCurrentTime } from '../../../../hooks/useCurrentTime';
import { moment } from '../../../../i18n/moment';
import { useServices } from '../../../../services';
import { spacing } from '../../../../theme';
import {
  formatClockTime,
  formatLongDate,
  formatShortDate,
  getDayOffset,
} from '../../../../utils/dateFormat';
import { joinSentences } from '../../../../utils/textJoin';
import { getNextTimeStep } from '../../../../utils/timeSteps';
import type { TripTime } from '../../types';
import { isPastTripTime, moveToDay } from '../../utils/tripTime';

const TIME_KINDS = ['departAt', 'arriveBy'] as const;
/** Indexed by day offset. */
const QUICK_DAYS = ['today', 'tomorrow'] as const;

interface TimeSheetProps {
  initialTime: TripTime;
  onApply: (time: TripTime) => void;
  onClose: () => void;
}

export function TimeSheet({
  initialTime,
  onApply,
  onClose,
}: TimeSheetProps): ReactElement {
  const { t } = useTranslation(['planner', 'common']);
  const { DateTimePicker } = useServices();
  const now = useCurrentTime(MINUTE_MS);
  const [kind, setKind] = useState(
    initialTime.kind === 'now' ? 'departAt' : initialTime.kind,
  );
  const [date, setDate] = useState(
    initialTime.kind === 'now'
      ? getNextTimeStep(now)
      : new Date(initialTime.dateTime),
  );
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  const selectedDayOffset = getDayOffset(date, now);
  const isOtherDay = QUICK_DAYS[selectedDayOffset] === undefined;
  const time = { kind, dateTime: date.toISOString() };
  const isPast = isPastTripTime(time, now);

  useAnnouncement(
    joinSentences([formatClockTime(date), isPast && t('time.passed')]),
  );

  function confirmPicker(pickedDate: Date): void {
    setDate(pickedDate);
    setIsPickerOpen(false);
  }

  return (
    <ModalSheet title={t('time.title')} onClose={onClose}>
      <View>
        <Tabs
          tabs={TIME_KINDS.map(value => ({
            value,
            label: t(`time.tabs.${value}`),
          }))}
          selectedValue={kind}
          onSelect={setKind}
        />
        <Divider />
      </View>
      <View style={styles.days}>
        {QUICK_DAYS.map((day, dayOffset) => (
          <Chip
            key={day}
            role="radio"
            label={t(`common:day.${day}`)}
            isSelected={dayOffset === selectedDayOffset}
            onPress={() => setDate(moveToDay(date, dayOffset, now))}
          />
        ))}
        <Chip
          icon={Calendar}
          label={isOtherDay ? formatShortDate(date) : t('time.date')}
          accessibilityLabel={`${t('time.chooseDate')}, ${formatLongDate(date)}`}
          isSelected={isOtherDay}
          onPress={() => setIsPickerOpen(true)}
        />
      </View>
      <TimeStepper value={date} onChange={setDate} />
      {isPast && <Banner variant="error" message={t('time.passed')} />}
      <View>
        <Button
          label={t('common:actions.done')}
          isDisabled={isPast}
          onPress={() => onApply(time)}
        />
        <Button
          label={t('time.leaveNow')}
          variant="text"
          onPress={() => onApply({ kind: 'now' })}
        />
      </View>
      {isPickerOpen && (
        <DateTimePicker
          mode="date"
          title={t('time.chooseDate')}
          value={date}
          minimumDate={moment(now).startOf('day').toDate()}
          onConfirm={confirmPicker}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </ModalSheet>
  );
}

const styles = StyleSheet.create({
  days: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: 6,
    marginTop: spacing.sm,
  },
});
