import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useServices } from '../../services';
import { createThemedStyles, radius, spacing } from '../../theme';
import { formatClockTime } from '../../utils/dateFormat';
import {
  getNextTimeStep,
  getPreviousTimeStep,
  TIME_STEP_MIN,
} from '../../utils/timeSteps';
import { IconButton } from './IconButton';
import { ScalePressable } from './ScalePressable';
import { Text } from './Text';

interface TimeStepperProps {
  value: Date;
  onChange: (value: Date) => void;
}

/** A clock time that steps by quarters of an hour, and opens the system's picker when pressed. */
export function TimeStepper({
  value,
  onChange,
}: TimeStepperProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { DateTimePicker } = useServices();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function confirmPicker(pickedValue: Date): void {
    onChange(pickedValue);
    setIsPickerOpen(false);
  }

  return (
    <View style={styles.row}>
      <IconButton
        icon={Minus}
        variant="neutral"
        accessibilityLabel={t('timeStepper.earlier', { count: TIME_STEP_MIN })}
        onPress={() => onChange(getPreviousTimeStep(value))}
      />
      <ScalePressable
        accessibilityLabel={`${t('timeStepper.choose')}, ${formatClockTime(value)}`}
        onPress={() => setIsPickerOpen(true)}
        style={styles.clock}
      >
        <Text
          variant="display"
          color="accent"
          isTabular
          maxFontSizeMultiplier={1.4}
        >
          {formatClockTime(value)}
        </Text>
      </ScalePressable>
      <IconButton
        icon={Plus}
        variant="neutral"
        accessibilityLabel={t('timeStepper.later', { count: TIME_STEP_MIN })}
        onPress={() => onChange(getNextTimeStep(value))}
      />
      {isPickerOpen && (
        <DateTimePicker
          mode="time"
          title={t('timeStepper.choose')}
          value={value}
          onConfirm={confirmPicker}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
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
