import { useId, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Svg, {
  Circle,
  Defs,
  LinearGradient,
  Path,
  Rect,
  Stop,
} from 'react-native-svg';
import { useTheme } from '../../theme';

const LANDSCAPE_WIDTH = 390;
export const LANDSCAPE_HEIGHT = 164;

interface LakeSceneProps {
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A sky that fills the view, with the mountains and the lake along its bottom edge. */
export function LakeScene({ style, children }: LakeSceneProps): ReactElement {
  const { illustrationColors: colors } = useTheme();
  const gradientId = useId();

  return (
    <View style={[styles.scene, style]}>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg
          width="100%"
          height="100%"
          viewBox="0 0 1 1"
          preserveAspectRatio="none"
        >
          <Defs>
            <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
              <Stop offset="0.25" stopColor={colors.skyTop} />
              <Stop offset="0.85" stopColor={colors.skyBottom} />
            </LinearGradient>
          </Defs>
          <Rect width="1" height="1" fill={`url(#${gradientId})`} />
        </Svg>
      </View>
      <View aria-hidden style={styles.landscape}>
        <Svg
          width="100%"
          height="100%"
          viewBox={`0 0 ${LANDSCAPE_WIDTH} ${LANDSCAPE_HEIGHT}`}
          preserveAspectRatio="none"
        >
          <Circle cx="312" cy="22" r="21" fill={colors.sun} />
          <Path
            d="M0 78l48-24 44 14 58-24 46 16 56-46 40 31 40-15 58 30v50H0z"
            fill={colors.mountains}
          />
          <Path d="M252 14l17 14-9-2-6 6-7-6-11 2z" fill={colors.snow} />
          <Path
            d="M0 90c50-22 100-2 160-7s130-29 230 3v24H0z"
            fill={colors.hills}
          />
          <Path d="M0 100h390v64H0z" fill={colors.lake} />
          <Path
            d="M24 112h46M130 116h70M280 109h54M296 116h30"
            stroke={colors.ripple}
            strokeWidth="2.5"
            strokeLinecap="round"
          />
          <Path d="M226 82l12 26h-12zM223 90v18h-9z" fill={colors.snow} />
          <Path d="M212 111h31l-5 5h-21z" fill={colors.hull} />
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  scene: { overflow: 'hidden' },
  landscape: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    aspectRatio: LANDSCAPE_WIDTH / LANDSCAPE_HEIGHT,
  },
});
