import type { ReactElement } from 'react';
import {
  StyleSheet,
  useWindowDimensions,
  type DimensionValue,
} from 'react-native';
import Animated from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from '../../../theme';

/** Two periods, so that a translation by one period loops without a seam. */
const WAVE_PATH = 'M0 14q25-28 50 0t50 0t50 0t50 0V100H0z';
const WAVE_OPACITY = 0.09;

interface WaveProps {
  height: DimensionValue;
  /** Time to move by one period. Without it the wave is still. */
  periodMs?: number;
  /** Initial offset, as a fraction of the period. */
  phase?: number;
}

/** A translucent wave along the bottom of a parent that clips. It ignores reduced motion on purpose. */
export function Wave({ height, periodMs, phase = 0 }: WaveProps): ReactElement {
  const { colors } = useTheme();
  const wavelength = useWindowDimensions().width;

  const movement = periodMs
    ? ({
        animationName: {
          from: { transform: [{ translateX: 0 }] },
          to: { transform: [{ translateX: -wavelength }] },
        },
        animationDuration: periodMs,
        animationDelay: -phase * periodMs,
        animationIterationCount: 'infinite',
        animationTimingFunction: 'linear',
      } as const)
    : { transform: [{ translateX: -phase * wavelength }] };

  return (
    <Animated.View
      aria-hidden
      style={[styles.wave, { width: 2 * wavelength, height }, movement]}
    >
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 200 100"
        preserveAspectRatio="none"
      >
        <Path d={WAVE_PATH} fill={colors.onFill} fillOpacity={WAVE_OPACITY} />
      </Svg>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  wave: { position: 'absolute', left: 0, bottom: 0, pointerEvents: 'none' },
});
