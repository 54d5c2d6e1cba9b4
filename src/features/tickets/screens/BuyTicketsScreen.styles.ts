import { StyleSheet } from 'react-native';
import { spacing } from '../../../theme';

export const styles = StyleSheet.create({
  products: { gap: spacing.sm },
  hint: { padding: spacing.xs },
  polling: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  pollingText: { flex: 1 },
});
