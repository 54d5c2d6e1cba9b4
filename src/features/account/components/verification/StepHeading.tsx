import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { WaveDisc } from '../../../../components/illustrations/WaveDisc';
import { Text } from '../../../../components/ui';
import { useIsLargeText } from '../../../../hooks/useIsLargeText';
import { spacing } from '../../../../theme';

/** In a shorter window the illustration would push the field under the keyboard. */
const MIN_ILLUSTRATED_WINDOW_HEIGHT = 840;

interface StepHeadingProps {
  icon: LucideIcon;
  title: string;
  children: ReactNode;
}

export function StepHeading({
  icon,
  title,
  children,
}: StepHeadingProps): ReactElement {
  const { height } = useWindowDimensions();
  const isLargeText = useIsLargeText();

  return (
    <View style={styles.heading}>
      <View style={styles.texts}>
        <Text role="heading" variant="sheetTitle">
          {title}
        </Text>
        <Text color="foregroundSecondary">{children}</Text>
      </View>
      {height >= MIN_ILLUSTRATED_WINDOW_HEIGHT && !isLargeText && (
        <WaveDisc icon={icon} isCompact />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    paddingVertical: spacing.md,
  },
  texts: { flex: 1, gap: spacing.xs },
});
