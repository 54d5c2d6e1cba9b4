import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Stepper, Text } from '../../../components/ui';
import { spacing } from '../../../theme';

interface StepperRowProps {
  label: string;
  hint: string;
  value: number;
  max: number;
  onChange: (value: number) => void;
}

/** A count from 1 to `max`, as a row of a card. */
export function StepperRow({
  hint,
  ...stepperProps
}: StepperRowProps): ReactElement {
  return (
    <View style={styles.row}>
      <View style={styles.texts}>
        <Text variant="rowTitle">{stepperProps.label}</Text>
        <Text variant="secondary" color="foregroundMuted">
          {hint}
        </Text>
      </View>
      <Stepper {...stepperProps} min={1} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
  },
  texts: { flexShrink: 1 },
});
