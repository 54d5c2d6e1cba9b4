import type { LucideIcon } from 'lucide-react-native';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { sizes, useTheme, type ColorName } from '../../theme';

interface IconProps {
  icon: LucideIcon;
  color?: ColorName;
  fill?: ColorName;
  size?: number;
}

/** A decorative icon in a theme colour. Memoised, because each is several SVG components. */
export const Icon = memo(
  ({
    icon: Glyph,
    color = 'foregroundSecondary',
    fill,
    size = sizes.icon,
  }: IconProps): ReactElement => {
    const { colors } = useTheme();

    return (
      <View aria-hidden>
        <Glyph
          size={size}
          color={colors[color]}
          fill={fill ? colors[fill] : 'none'}
        />
      </View>
    );
  },
);
