import Bell from 'lucide-react-native/icons/bell';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ModalSheet } from '../../../../components/modals';
import {
  Banner,
  Button,
  Divider,
  ListCard,
  SwitchRow,
  Tabs,
  Text,
  TimeStepper,
} from '../../../../components/ui';
import { useAnnouncement } from '../../../../hooks/useAnnouncement';
import { moment } from '../../../../i18n/moment';
import { spacing } from '../../../../theme';
import { formatClockTime } from '../../../../utils/dateFormat';
import { joinSentences } from '../../../../utils/textJoin';
import type { JourneySchedule } from '../../types';
import { WeekdayPicker } from './WeekdayPicker';

const TIME_KINDS = ['departAt', 'arriveBy'] as const;

interface ScheduleSheetViewProps {
  name: string;
  initialSchedule: JourneySchedule;
  hasInitialReminder: boolean;
  onSave: (schedule: JourneySchedule, hasReminder: boolean) => void;
  /** Given only for a journey that has a schedule. */
  onRemove?: () => void;
  onClose: () => void;
}

export function ScheduleSheetView({
  name,
  initialSchedule,
  hasInitialReminder,
  onSave,
  onRemove,
  onClose,
}: ScheduleSheetViewProps): ReactElement {
  const { t } = useTranslation(['favourites', 'common']);
  const [kind, setKind] = useState(initialSchedule.kind);
  const [weekdays, setWeekdays] = useState(initialSchedule.weekdays);
  const [date, setDate] = useState(() =>
    moment(initialSchedule.time, 'HH:mm').toDate(),
  );
  const [hasReminder, setHasReminder] = useState(hasInitialReminder);
  const time = formatClockTime(date);
  const hasNoDay = weekdays.length === 0;

  useAnnouncement(joinSentences([time, hasNoDay && t('schedule.dayRequired')]));

  return (
    <ModalSheet title={t('schedule.title')} onClose={onClose}>
      <View style={styles.content}>
        <Text variant="secondary" color="foregroundMuted">
          {t('schedule.message', { name })}
        </Text>
        <WeekdayPicker weekdays={weekdays} onChange={setWeekdays} />
        {hasNoDay && (
          <Banner variant="error" message={t('schedule.dayRequired')} />
        )}
        <View>
          <Tabs
            tabs={TIME_KINDS.map(value => ({
              value,
              label: t(`schedule.tabs.${value}`),
            }))}
            selectedValue={kind}
            onSelect={setKind}
          />
          <Divider />
        </View>
        <View>
          <TimeStepper value={date} onChange={setDate} />
          <ListCard>
            <SwitchRow
              icon={Bell}
              tone="accent"
              title={t('common:reminder.label')}
              subtitle={t('schedule.reminderHint')}
              value={hasReminder}
              onValueChange={setHasReminder}
            />
          </ListCard>
        </View>
        <View>
          <Button
            label={t('schedule.save')}
            isDisabled={hasNoDay}
            onPress={() => onSave({ weekdays, kind, time }, hasReminder)}
          />
          {onRemove ? (
            <Button
              variant="destructive"
              label={t('schedule.remove')}
              onPress={onRemove}
            />
          ) : (
            <Button
              variant="text"
              label={t('schedule.skip')}
              onPress={onClose}
            />
          )}
        </View>
      </View>
    </ModalSheet>
  );
}

const styles = StyleSheet.create({ content: { gap: spacing.md } });
