import { memo, type ReactElement } from 'react';
import { PixelRatio, Platform, View } from 'react-native';
import { Circle, Marker, Polyline, type LatLng } from 'react-native-maps';
import { useTheme } from '../../theme';
import type { Coordinate } from '../../types/geometry';
import type { MapMarker, MapPolyline, MapViewProps } from '../interfaces';
import { useMarkerCoordinate } from '../useMarkerCoordinate';

// Alpha bytes appended to a #RRGGBB colour.
const CIRCLE_FILL_ALPHA = '12';
const CIRCLE_STROKE_ALPHA = '80';

export function toLatLng({ lat, lon }: Coordinate): LatLng {
  return { latitude: lat, longitude: lon };
}

export function NativeMapOverlays({
  circle,
  polylines,
  markers,
}: Pick<MapViewProps, 'circle' | 'polylines' | 'markers'>): ReactElement {
  const { colors } = useTheme();

  return (
    <>
      {circle && (
        <Circle
          center={toLatLng(circle.center)}
          radius={circle.radiusMeters}
          fillColor={colors.accentFill + CIRCLE_FILL_ALPHA}
          strokeColor={colors.accentFill + CIRCLE_STROKE_ALPHA}
        />
      )}
      {polylines?.map((polyline, index) => (
        <NativePolyline key={polyline.id} {...polyline} zIndex={index} />
      ))}
      {markers?.map((marker, index) => (
        <NativeMarker key={marker.id} {...marker} zIndex={index} />
      ))}
    </>
  );
}

// Both are memoised, because guidance renders the map at every fix and changes few of its overlays.
const NativePolyline = memo(
  ({
    coordinates,
    color,
    width,
    isDotted,
    zIndex,
  }: MapPolyline & { zIndex: number }): ReactElement => (
    <Polyline
      coordinates={coordinates.map(toLatLng)}
      lineCap="round"
      lineDashPattern={isDotted ? getDotPattern(width) : undefined}
      strokeColor={color}
      strokeWidth={width}
      zIndex={zIndex}
    />
  ),
);

const NativeMarker = memo(
  ({
    content,
    onPress,
    zIndex,
    ...marker
  }: MapMarker & { zIndex: number }): ReactElement => {
    const { isDark } = useTheme();
    const coordinate = useMarkerCoordinate(marker);

    return (
      <Marker
        stopPropagation
        anchor={{ x: 0.5, y: 0.5 }}
        coordinate={toLatLng(coordinate)}
        onPress={() => onPress?.()}
        zIndex={zIndex}
      >
        {/* Android redraws a marker when its view is replaced or resized, not when its colours change. */}
        <View key={isDark ? 'dark' : 'light'} collapsable={false}>
          {content}
        </View>
      </Marker>
    );
  },
);

/** A dash and a gap. iOS measures the gap in points between dot centres, Android in pixels between dot edges. */
function getDotPattern(lineWidth: number): number[] {
  const gap =
    Platform.OS === 'ios'
      ? 2 * lineWidth
      : PixelRatio.getPixelSizeForLayoutSize(lineWidth);
  return [0.1, gap];
}
