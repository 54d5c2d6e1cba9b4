import { StyleSheet } from 'react-native';
import { spacing } from '../../../theme';

export const styles = StyleSheet.create({
  footer: { gap: spacing.lg, marginTop: spacing.sm },
});
