import { StyleSheet } from 'react-native';
import { darkTheme, lightTheme, radius, spacing } from '../../../theme';

// Inspectors see the same screen in both themes.
const { colors } = lightTheme;

export const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden', backgroundColor: colors.brand },
  content: {
    gap: spacing.md,
    paddingTop: 0,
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
  // Opaque, because a translucent fill over the waves would leave the label too little contrast.
  addButton: {
    borderWidth: 1,
    borderColor: colors.onFillMuted,
    backgroundColor: darkTheme.colors.accentFill,
  },
  note: { alignItems: 'center' },
});
