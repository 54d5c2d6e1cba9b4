import { StyleSheet } from 'react-native';
import { spacing } from '../../../theme';

export const styles = StyleSheet.create({
  selectors: { paddingBottom: spacing.xs },
  directions: { paddingHorizontal: spacing.lg },
  banner: {
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
  },
});
