import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import {
  ActivityIndicator,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { radius, sizes, spacing, useTheme, type ColorName } from '../../theme';
import { Icon } from './Icon';
import { ScalePressable } from './ScalePressable';
import { Text } from './Text';

type ButtonVariant =
  'filled' | 'tinted' | 'text' | 'destructive' | 'destructiveFilled';

const VARIANT_COLORS: Record<
  ButtonVariant,
  { foreground: ColorName; background?: ColorName }
> = {
  filled: { foreground: 'onFill', background: 'accentFill' },
  tinted: { foreground: 'accent', background: 'accentMuted' },
  text: { foreground: 'foregroundSecondary' },
  destructive: { foreground: 'error' },
  destructiveFilled: { foreground: 'onFill', background: 'errorFill' },
};

export interface Action {
  label: string;
  onPress: () => void;
  icon?: LucideIcon;
  accessibilityLabel?: string;
}

interface ButtonProps extends Action {
  variant?: ButtonVariant;
  isCompact?: boolean;
  isLoading?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  icon,
  accessibilityLabel = label,
  variant = 'filled',
  isCompact = false,
  isLoading = false,
  isDisabled = false,
  style,
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const { foreground, background } = VARIANT_COLORS[variant];

  return (
    <ScalePressable
      accessibilityLabel={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[
        styles.button,
        isCompact && styles.compact,
        background && { backgroundColor: colors[background] },
        style,
      ]}
    >
      {isLoading && (
        <ActivityIndicator aria-hidden color={colors[foreground]} />
      )}
      {icon && !isLoading && (
        <Icon
          icon={icon}
          color={foreground}
          size={isCompact ? 18 : sizes.icon}
        />
      )}
      <Text
        variant={isCompact ? 'label' : 'rowTitle'}
        weight="bold"
        color={foreground}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.card,
  },
  compact: {
    minHeight: sizes.touchTarget,
    gap: 6,
    paddingHorizontal: 14,
    borderRadius: radius.tile,
  },
  label: { flexShrink: 1 },
});
