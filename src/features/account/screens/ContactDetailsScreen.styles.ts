import { StyleSheet } from 'react-native';
import { spacing } from '../../../theme';

export const styles = StyleSheet.create({
  fields: { gap: spacing.lg, paddingTop: spacing.sm },
});
