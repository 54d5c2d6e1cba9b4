import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import {
  createThemedStyles,
  radius,
  shadows,
  sizes,
  type ColorName,
} from '../../theme';
import { Icon } from './Icon';
import { ScalePressable } from './ScalePressable';

const VARIANT_ICONS = {
  plain: { color: 'foreground', size: 24 },
  neutral: { color: 'foregroundSecondary', size: sizes.icon },
  tinted: { color: 'accent', size: sizes.icon },
  floating: { color: 'foreground', size: sizes.icon },
} satisfies Record<string, { color: ColorName; size: number }>;

export interface IconButtonProps {
  icon: LucideIcon;
  accessibilityLabel: string;
  onPress: () => void;
  variant?: keyof typeof VARIANT_ICONS;
  color?: ColorName;
  fill?: ColorName;
  iconSize?: number;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  accessibilityLabel,
  onPress,
  variant = 'plain',
  color = VARIANT_ICONS[variant].color,
  fill,
  iconSize = VARIANT_ICONS[variant].size,
  isDisabled,
}: IconButtonProps): ReactElement {
  const styles = useStyles();

  return (
    <ScalePressable
      accessibilityLabel={accessibilityLabel}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, variant !== 'plain' && styles[variant]]}
    >
      <Icon icon={icon} color={color} fill={fill} size={iconSize} />
    </ScalePressable>
  );
}

const useStyles = createThemedStyles(({ colors, isDark }) => ({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.tile,
  },
  neutral: { backgroundColor: colors.screenBackground },
  tinted: { backgroundColor: colors.accentMuted },
  floating: {
    borderWidth: 1,
    // On the dark map the shadow is invisible, and the border replaces it.
    borderColor: isDark ? colors.controlBorder : colors.divider,
    borderRadius: radius.pill,
    backgroundColor: colors.cardBackground,
    boxShadow: shadows.floating,
  },
}));
