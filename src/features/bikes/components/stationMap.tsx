import type { ComponentProps } from 'react';
import type { Schemas } from '../../../api/types';
import type { MapScreen } from '../../../components/layout';
import { IconMarker, PositionMarker } from '../../../components/map';
import { MODE_APPEARANCES } from '../../../components/transit';
import type { Theme } from '../../../theme';
import type { Coordinate } from '../../../types/geometry';
import { decodePolyline } from '../../../utils/geometry';

const WALK_WIDTH = 4;

/** The station and, when known, the walk to it. */
export function buildStationMap(
  { lat, lon }: Coordinate,
  walk: Schemas['Leg'] | undefined,
  { colors }: Theme,
): ComponentProps<typeof MapScreen>['map'] {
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
    };
  }

  const path = decodePolyline(walk.geometry);
  return {
    coordinates: [stationMarker.coordinate, ...path],
    markers: [
      { id: 'position', coordinate: path[0], content: <PositionMarker /> },
      stationMarker,
    ],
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
