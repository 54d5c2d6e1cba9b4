import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

const THICKNESS = 2;

interface PerforationProps {
  color: string;
  isVertical?: boolean;
}

/** A dashed line across its parent. iOS cannot dash a single border of a view. */
export function Perforation({
  color,
  isVertical,
}: PerforationProps): ReactElement {
  const center = THICKNESS / 2;

  return (
    <View aria-hidden style={isVertical ? styles.vertical : styles.horizontal}>
      <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
        <Line
          x1={center}
          y1={center}
          x2={isVertical ? center : '100%'}
          y2={isVertical ? '100%' : center}
          stroke={color}
          strokeWidth={THICKNESS}
          strokeDasharray="6 4"
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  horizontal: { alignSelf: 'stretch', height: THICKNESS },
  vertical: { flex: 1, width: THICKNESS },
});
