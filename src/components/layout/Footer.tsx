import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useBottomInset } from '../../hooks/useBottomInset';
import { createThemedStyles, spacing } from '../../theme';

/** The bar that holds a screen's main action, clear of the home indicator. */
export function Footer({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const bottomInset = useBottomInset();

  return (
    <View style={[styles.footer, { paddingBottom: bottomInset + spacing.md }]}>
      {children}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  footer: {
    gap: spacing.sm,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.lg,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.cardBackground,
  },
}));
