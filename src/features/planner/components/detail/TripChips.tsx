import Bell from 'lucide-react-native/icons/bell';
import BellRing from 'lucide-react-native/icons/bell-ring';
import CircleStop from 'lucide-react-native/icons/circle-stop';
import Volume2 from 'lucide-react-native/icons/volume-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../../../components/ui';
import { useSpeech } from '../../../../hooks/useSpeech';
import { spacing } from '../../../../theme';
import { formatClockTime } from '../../../../utils/dateFormat';

export interface ReminderProps {
  /** Null without a reminder. */
  reminderAtMs: number | null;
  onReminderChange: (isEnabled: boolean) => void;
}

interface TripChipsProps extends ReminderProps {
  hasReminderChip: boolean;
  buildSpeech: () => string[];
}

export function TripChips({
  hasReminderChip,
  reminderAtMs,
  onReminderChange,
  buildSpeech,
}: TripChipsProps): ReactElement {
  const { t } = useTranslation(['planner', 'common']);
  const { isSpeaking, speak, stop } = useSpeech();
  const hasReminder = reminderAtMs !== null;

  return (
    <View style={styles.row}>
      {hasReminderChip && (
        <Chip
          role="switch"
          icon={hasReminder ? BellRing : Bell}
          label={
            hasReminder
              ? t('reminder.setFor', { time: formatClockTime(reminderAtMs) })
              : t('common:reminder.label')
          }
          isSelected={hasReminder}
          onPress={() => onReminderChange(!hasReminder)}
        />
      )}
      <Chip
        icon={isSpeaking ? CircleStop : Volume2}
        label={t(isSpeaking ? 'speech.stop' : 'speech.start')}
        isSelected={isSpeaking}
        onPress={isSpeaking ? stop : () => speak(buildSpeech())}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
    marginVertical: -spacing.xs,
  },
});
