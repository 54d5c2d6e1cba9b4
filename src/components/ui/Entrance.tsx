import type { ReactElement, ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import Animated, {
  useReducedMotion,
  type CSSAnimationKeyframes,
} from 'react-native-reanimated';
import { motion, spacing } from '../../theme';

const MAX_STAGGER_INDEX = 6;

const KEYFRAMES: CSSAnimationKeyframes = {
  from: { opacity: 0, transform: [{ translateY: spacing.md }] },
  to: { opacity: 1, transform: [{ translateY: 0 }] },
};

interface EntranceProps {
  /** Position among siblings, which delays the animation. */
  index?: number;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Fades its children in from below when it mounts, unless motion is reduced. */
export function Entrance({
  index = 0,
  style,
  children,
}: EntranceProps): ReactElement {
  const isMotionReduced = useReducedMotion();
  const animation = {
    animationName: KEYFRAMES,
    animationDuration: motion.entranceDurationMs,
    animationDelay: Math.min(index, MAX_STAGGER_INDEX) * motion.staggerDelayMs,
    animationTimingFunction: 'ease-out',
    animationFillMode: 'backwards',
  } as const;

  return (
    <Animated.View style={[style, !isMotionReduced && animation]}>
      {children}
    </Animated.View>
  );
}
