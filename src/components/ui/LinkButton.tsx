import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { sizes, spacing, type ColorName } from '../../theme';
import type { Action } from './Button';
import { Icon } from './Icon';
import { ScalePressable } from './ScalePressable';
import { Text } from './Text';

interface LinkButtonProps extends Action {
  trailingIcon?: LucideIcon;
  color?: ColorName;
  isDisabled?: boolean;
}

/** A short inline action such as "See all", with a full touch target. */
export function LinkButton({
  label,
  onPress,
  icon,
  trailingIcon,
  accessibilityLabel = label,
  color = 'accent',
  isDisabled,
}: LinkButtonProps): ReactElement {
  return (
    <ScalePressable
      accessibilityLabel={accessibilityLabel}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={styles.link}
    >
      {icon && <Icon icon={icon} color={color} size={sizes.smallIcon} />}
      <Text variant="label" color={color} style={styles.label}>
        {label}
      </Text>
      {trailingIcon && (
        <Icon icon={trailingIcon} color={color} size={sizes.smallIcon} />
      )}
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  link: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
  },
  label: { flexShrink: 1 },
});
