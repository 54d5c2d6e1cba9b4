import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Schemas } from '../../api/types';
import { radius, spacing } from '../../theme';
import { Text } from '../ui';

interface LineBadgeProps {
  line: Pick<Schemas['Line'], 'shortName' | 'color' | 'textColor'>;
  size?: 'small' | 'large';
}

/** Memoised, because it often shares a row with a countdown. */
export const LineBadge = memo(
  ({ line, size = 'small' }: LineBadgeProps): ReactElement => (
    <View style={[styles.badge, styles[size], { backgroundColor: line.color }]}>
      <Text
        variant={size === 'large' ? 'rowTitle' : 'secondary'}
        weight="bold"
        align="center"
        numberOfLines={1}
        style={{ color: line.textColor }}
      >
        {line.shortName}
      </Text>
    </View>
  ),
);

const styles = StyleSheet.create({
  badge: {
    maxWidth: 140,
    justifyContent: 'center',
    paddingHorizontal: 6,
    paddingVertical: spacing.xxs,
    borderRadius: radius.badge,
  },
  small: { minWidth: 30, minHeight: 22 },
  large: { minWidth: 40, minHeight: 30 },
});
