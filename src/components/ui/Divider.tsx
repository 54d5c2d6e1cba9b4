import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles, spacing } from '../../theme';

export function Divider({ isInset }: { isInset?: boolean }): ReactElement {
  const styles = useStyles();

  return <View style={[styles.divider, isInset && styles.inset]} />;
}

const useStyles = createThemedStyles(({ colors }) => ({
  divider: { height: 1, backgroundColor: colors.divider },
  inset: { marginHorizontal: spacing.lg },
}));
