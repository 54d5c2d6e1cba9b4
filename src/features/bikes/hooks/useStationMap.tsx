import { useState, type ComponentProps } from 'react';
import type { Schemas } from '../../../api/types';
import type { MapScreen } from '../../../components/layout';
import { IconMarker, PositionMarker } from '../../../components/map';
import { MODE_APPEARANCES } from '../../../components/transit';
import { useTheme } from '../../../theme';
import type { Coordinate } from '../../../types/geometry';
import { decodePolyline, getMapDistancePoints } from '../../../utils/geometry';

const WALK_WIDTH = 4;
/** The sum of the two markers' radii. */
const MIN_MARKER_DISTANCE_POINTS = 38;

/** The station and, when known, the walk to it. The position is omitted where the station's marker would overlap it. */
export function useStationMap(
  station: Coordinate | undefined,
  walk: Schemas['Leg'] | undefined,
): ComponentProps<typeof MapScreen>['map'] {
  const { colors } = useTheme();
  const [zoom, setZoom] = useState<number>();

  if (!station) {
    return { coordinates: [] };
  }

  const { lat, lon } = station;
  const { icon, fill } = MODE_APPEARANCES.bike;
  const stationMarker = {
    id: 'station',
    coordinate: { lat, lon },
    content: <IconMarker icon={icon} fill={fill} isSelected />,
  };

  if (!walk) {
    return {
      coordinates: [stationMarker.coordinate],
      markers: [stationMarker],
      onZoomChange: setZoom,
    };
  }

  const path = decodePolyline(walk.geometry);
  const positionMarker = {
    id: 'position',
    coordinate: path[0],
    content: <PositionMarker />,
  };
  const isOverlapping =
    zoom !== undefined &&
    getMapDistancePoints(path[0], stationMarker.coordinate, zoom) <
      MIN_MARKER_DISTANCE_POINTS;

  return {
    coordinates: [stationMarker.coordinate, ...path],
    markers: isOverlapping ? [stationMarker] : [positionMarker, stationMarker],
    onZoomChange: setZoom,
    polylines: [
      {
        id: 'walk',
        coordinates: path,
        color: colors.foregroundMuted,
        width: WALK_WIDTH,
        isDotted: true,
      },
    ],
  };
}
