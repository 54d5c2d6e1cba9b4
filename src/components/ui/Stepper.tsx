import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../services';
import { sizes } from '../../theme';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface StepperProps {
  /** Names the value in the buttons' labels, for example "Quantity". */
  label: string;
  value: number;
  min: number;
  max: number;
  onChange: (value: number) => void;
}

export function Stepper({
  label,
  value,
  min,
  max,
  onChange,
}: StepperProps): ReactElement {
  const { t } = useTranslation();
  const { screenReader } = useServices();

  function changeValue(nextValue: number): void {
    onChange(nextValue);
    screenReader.announceMessage(`${label}, ${nextValue}`);
  }

  return (
    <View style={styles.stepper}>
      <IconButton
        icon={Minus}
        variant="neutral"
        accessibilityLabel={t('stepper.decrease', {
          label: label.toLowerCase(),
        })}
        isDisabled={value <= min}
        onPress={() => changeValue(value - 1)}
      />
      <Text variant="section" align="center" isTabular style={styles.value}>
        {value}
      </Text>
      <IconButton
        icon={Plus}
        variant="tinted"
        accessibilityLabel={t('stepper.increase', {
          label: label.toLowerCase(),
        })}
        isDisabled={value >= max}
        onPress={() => changeValue(value + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center' },
  value: { minWidth: sizes.touchTarget },
});
