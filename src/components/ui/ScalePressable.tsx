import type { ReactElement, ReactNode, Ref } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { motion } from '../../theme';

const PRESSED_SCALE_DELTA = 0.025;
const PRESSED_OPACITY_DELTA = 0.25;
const DISABLED_OPACITY = 0.4;

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

interface ScalePressableProps extends Omit<
  PressableProps,
  'style' | 'children' | 'onPressIn' | 'onPressOut'
> {
  accessibilityLabel: string;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<View>;
  children: ReactNode;
}

/** The base of every control. It shrinks and fades while pressed. */
export function ScalePressable({
  role = 'button',
  style,
  ...pressableProps
}: ScalePressableProps): ReactElement {
  const pressProgress = useSharedValue(0);
  const isDimmed = pressableProps.disabled && !pressableProps['aria-busy'];

  const animatedStyle = useAnimatedStyle(() => ({
    opacity: isDimmed
      ? DISABLED_OPACITY
      : 1 - pressProgress.value * PRESSED_OPACITY_DELTA,
    transform: [{ scale: 1 - pressProgress.value * PRESSED_SCALE_DELTA }],
  }));

  function animatePress(progress: number): void {
    pressProgress.value = withTiming(progress, {
      duration: motion.pressDurationMs,
    });
  }

  return (
    <AnimatedPressable
      {...pressableProps}
      role={role}
      onPressIn={() => animatePress(1)}
      onPressOut={() => animatePress(0)}
      style={[style, animatedStyle]}
    />
  );
}
