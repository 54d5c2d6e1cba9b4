import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import { spacing } from '../../../theme';

interface DepartureLayoutProps {
  badge: ReactNode;
  time: ReactNode;
  children: ReactNode;
}

/** Badge, description and time on one line. At large text the description takes a line of its own. */
export function DepartureLayout({
  badge,
  time,
  children,
}: DepartureLayoutProps): ReactElement {
  const isLargeText = useIsLargeText();

  if (isLargeText) {
    return (
      <View style={styles.stack}>
        <View style={[styles.row, styles.wrappingRow]}>
          {badge}
          {time}
        </View>
        {children}
      </View>
    );
  }

  return (
    <View style={styles.row}>
      {badge}
      <View style={styles.description}>{children}</View>
      {time}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', columnGap: spacing.md },
  wrappingRow: { flexWrap: 'wrap', justifyContent: 'space-between' },
  stack: { gap: spacing.xs, paddingVertical: spacing.xs },
  description: { flex: 1 },
});
