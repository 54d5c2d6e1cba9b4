import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';
import {
  createThemedStyles,
  motion,
  radius,
  sizes,
  spacing,
} from '../../theme';
import { RowContent, type RowContentProps } from './RowContent';
import { ScalePressable } from './ScalePressable';

const THUMB_SIZE = 26;
const THUMB_TRAVEL = 20;

interface SwitchRowProps extends Omit<RowContentProps, 'trailing'> {
  value: boolean;
  onValueChange: (value: boolean) => void;
  /** Defaults to the title. */
  accessibilityLabel?: string;
  isDisabled?: boolean;
}

/** The whole row is the switch, so it is one touch target and one accessibility element. */
export function SwitchRow({
  value,
  onValueChange,
  accessibilityLabel,
  isDisabled,
  ...contentProps
}: SwitchRowProps): ReactElement {
  return (
    <ScalePressable
      role="switch"
      aria-checked={value}
      accessibilityLabel={accessibilityLabel ?? contentProps.title}
      accessibilityHint={contentProps.subtitle ?? undefined}
      disabled={isDisabled}
      onPress={() => onValueChange(!value)}
    >
      <RowContent {...contentProps} trailing={<SwitchTrack value={value} />} />
    </ScalePressable>
  );
}

/** The accessory of a row that has an action of its own. */
export function Switch({
  value,
  onValueChange,
  accessibilityLabel,
}: Required<
  Pick<SwitchRowProps, 'value' | 'onValueChange' | 'accessibilityLabel'>
>): ReactElement {
  const styles = useStyles();

  return (
    <ScalePressable
      role="switch"
      aria-checked={value}
      accessibilityLabel={accessibilityLabel}
      onPress={() => onValueChange(!value)}
      style={styles.touchTarget}
    >
      <SwitchTrack value={value} />
    </ScalePressable>
  );
}

function SwitchTrack({ value }: { value: boolean }): ReactElement {
  const styles = useStyles();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      {
        translateX: withTiming(value ? THUMB_TRAVEL : 0, {
          duration: motion.pressDurationMs,
        }),
      },
    ],
  }));

  return (
    <View style={[styles.track, value && styles.checkedTrack]}>
      <Animated.View style={[styles.thumb, thumbStyle]} />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  touchTarget: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
  },
  track: {
    width: THUMB_SIZE + THUMB_TRAVEL + 2 * spacing.xxs,
    padding: spacing.xxs,
    borderRadius: radius.pill,
    backgroundColor: colors.controlBorder,
  },
  checkedTrack: { backgroundColor: colors.accentFill },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radius.pill,
    backgroundColor: colors.onFill,
  },
}));
