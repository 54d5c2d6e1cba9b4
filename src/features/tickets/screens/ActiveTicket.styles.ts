import { StyleSheet } from 'react-native';
import { lightTheme, radius, spacing } from '../../../theme';

// Inspectors see the same screen in both themes.
const { colors } = lightTheme;

export const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden', backgroundColor: colors.brand },
  content: {
    gap: spacing.lg,
    paddingTop: spacing.xs,
    paddingHorizontal: spacing.xl + spacing.xs,
  },
  card: {
    overflow: 'hidden',
    borderRadius: radius.sheet,
    backgroundColor: colors.cardBackground,
  },
  status: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.md,
    backgroundColor: colors.successFill,
  },
  notes: { alignItems: 'center', gap: 6, marginTop: spacing.xs },
});
