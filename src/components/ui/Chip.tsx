import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createThemedStyles, radius, sizes, spacing } from '../../theme';
import { Icon } from './Icon';
import { ScalePressable } from './ScalePressable';
import { Text } from './Text';

interface ChipProps {
  label: string;
  onPress: () => void;
  icon?: LucideIcon;
  isSelected?: boolean;
  /** Every role but `button` exposes `isSelected` as its checked state. */
  role?: 'button' | 'switch' | 'checkbox' | 'radio';
  accessibilityLabel?: string;
}

export function Chip({
  label,
  onPress,
  icon,
  isSelected = false,
  role = 'button',
  accessibilityLabel = label,
}: ChipProps): ReactElement {
  const styles = useStyles();
  const color = isSelected ? 'accent' : 'foregroundSecondary';

  return (
    <ScalePressable
      role={role}
      aria-checked={role === 'button' ? undefined : isSelected}
      accessibilityLabel={accessibilityLabel}
      onPress={() => onPress()}
      style={styles.touchTarget}
    >
      <View style={[styles.pill, isSelected && styles.selectedPill]}>
        {icon && <Icon icon={icon} color={color} size={sizes.smallIcon} />}
        <Text variant="label" color={color} style={styles.label}>
          {label}
        </Text>
      </View>
    </ScalePressable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  touchTarget: {
    minHeight: sizes.touchTarget,
    maxWidth: '100%',
    paddingVertical: 3,
    justifyContent: 'center',
  },
  pill: {
    minWidth: sizes.touchTarget,
    minHeight: 38,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 5,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radius.sheet,
    backgroundColor: colors.cardBackground,
  },
  selectedPill: {
    borderColor: colors.accent,
    backgroundColor: colors.accentMuted,
  },
  label: { flexShrink: 1 },
}));
