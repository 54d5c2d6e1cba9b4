import Calendar from 'lucide-react-native/icons/calendar';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ModalSheet } from '../../../../components/modals';
import {
  Banner,
  Button,
  Chip,
  Divider,
  IconButton,
  ScalePressable,
  Tabs,
  Text,
} from '../../../../components/ui';
import { MINUTE_MS } from '../../../../constants/time';
import { useAnnouncement } from '../../../../hooks/useAnnouncement';
import { useCurrentTime } from '../../../../hooks/useCurrentTime';
import { moment } from '../../../../i18n/moment';
import { useServices } from '../../../../services';
import { createThemedStyles, radius, spacing } from '../../../../theme';
import {
  formatClockTime,
  formatLongDate,
  formatShortDate,
  getDayOffset,
} from '../../../../utils/dateFormat';
import { joinSentences } from '../../../../utils/textJoin';
import type { TripTime } from '../../types';
import {
  getNextTimeStep,
  getPreviousTimeStep,
  isPastTripTime,
  moveToDay,
  TIME_STEP_MIN,
} from '../../utils/tripTime';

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
  const styles = useStyles();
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
  const [pickerMode, setPickerMode] = useState<'date' | 'time' | null>(null);

  const selectedDayOffset = getDayOffset(date, now);
  const isOtherDay = QUICK_DAYS[selectedDayOffset] === undefined;
  const time = { kind, dateTime: date.toISOString() };
  const isPast = isPastTripTime(time, now);

  useAnnouncement(
    joinSentences([formatClockTime(date), isPast && t('time.passed')]),
  );

  function confirmPicker(pickedDate: Date): void {
    setDate(pickedDate);
    setPickerMode(null);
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
          onPress={() => setPickerMode('date')}
        />
      </View>
      <View style={styles.clockRow}>
        <IconButton
          icon={Minus}
          variant="neutral"
          accessibilityLabel={t('time.earlier', { count: TIME_STEP_MIN })}
          onPress={() => setDate(getPreviousTimeStep(date))}
        />
        <ScalePressable
          accessibilityLabel={`${t('time.chooseTime')}, ${formatClockTime(date)}`}
          onPress={() => setPickerMode('time')}
          style={styles.clock}
        >
          <Text
            variant="display"
            color="accent"
            isTabular
            maxFontSizeMultiplier={1.4}
          >
            {formatClockTime(date)}
          </Text>
        </ScalePressable>
        <IconButton
          icon={Plus}
          variant="neutral"
          accessibilityLabel={t('time.later', { count: TIME_STEP_MIN })}
          onPress={() => setDate(getNextTimeStep(date))}
        />
      </View>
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
      {pickerMode && (
        <DateTimePicker
          mode={pickerMode}
          title={t(
            pickerMode === 'date' ? 'time.chooseDate' : 'time.chooseTime',
          )}
          value={date}
          minimumDate={
            pickerMode === 'date'
              ? moment(now).startOf('day').toDate()
              : undefined
          }
          onConfirm={confirmPicker}
          onCancel={() => setPickerMode(null)}
        />
      )}
    </ModalSheet>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  days: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: 6,
    marginTop: spacing.sm,
  },
  clockRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    marginTop: spacing.xs,
    marginBottom: spacing.lg,
  },
  clock: {
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.md,
    borderRadius: radius.card,
    backgroundColor: colors.accentMuted,
  },
}));
