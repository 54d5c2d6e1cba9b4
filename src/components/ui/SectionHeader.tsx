import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../../theme';
import type { Action } from './Button';
import { LinkButton } from './LinkButton';
import { Text } from './Text';

interface SectionHeaderProps {
  title: string;
  action?: Action;
}

export function SectionHeader({
  title,
  action,
}: SectionHeaderProps): ReactElement {
  return (
    <View style={styles.header}>
      <Text role="heading" variant="section" style={styles.title}>
        {title}
      </Text>
      {action && <LinkButton {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    // Cancels the gap between cards, so that the title stays next to its section.
    marginBottom: -spacing.sm,
    paddingLeft: spacing.xs,
  },
  title: { flex: 1 },
});
