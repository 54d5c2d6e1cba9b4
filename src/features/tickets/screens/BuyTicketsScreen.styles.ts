import { StyleSheet } from 'react-native';
import { spacing } from '../../../theme';

export const styles = StyleSheet.create({
  products: { gap: spacing.sm },
  quantity: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    marginTop: spacing.sm,
    paddingVertical: 10,
  },
  hint: { padding: spacing.xs },
  polling: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  pollingText: { flex: 1 },
});
