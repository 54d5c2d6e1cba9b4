import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { sizes, typography, type ColorName } from '../../theme';
import { Icon } from './Icon';
import { Text } from './Text';

interface IconTextProps {
  icon: LucideIcon;
  text: string;
  color?: ColorName;
}

/** Secondary text with a small icon beside its first line. */
export function IconText({
  icon,
  text,
  color = 'foregroundMuted',
}: IconTextProps): ReactElement {
  const { fontScale } = useWindowDimensions();

  return (
    <View style={styles.row}>
      <View
        style={[
          styles.icon,
          { height: typography.secondary.lineHeight * fontScale },
        ]}
      >
        <Icon icon={icon} color={color} size={sizes.inlineIcon} />
      </View>
      <Text variant="secondary" color={color} style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexShrink: 1, gap: 5 },
  icon: { justifyContent: 'center' },
  text: { flexShrink: 1 },
});
