import Flag from 'lucide-react-native/icons/flag';
import {
  IconMarker,
  PositionMarker,
  RingMarker,
} from '../../../../components/map';
import type { MapMarker, MapPolyline } from '../../../../services';
import type { Theme } from '../../../../theme';
import type { Coordinate } from '../../../../types/geometry';
import { decodePolyline } from '../../../../utils/geometry';
import type { Leg } from '../../types';
import { getLegColor, isVehicleLeg } from '../../utils/legs';

const WALK_WIDTH = 4;
const VEHICLE_WIDTH = 6;
const CASING_WIDTH = 9;

interface ItineraryMap {
  coordinates: Coordinate[];
  polylines: MapPolyline[];
  markers: MapMarker[];
}

export function buildItineraryMap(legs: Leg[], theme: Theme): ItineraryMap {
  const polylines = legs.flatMap((leg, legIndex) =>
    buildPolylines(leg, legIndex, theme),
  );

  return {
    coordinates: polylines.flatMap(polyline => polyline.coordinates),
    polylines,
    markers: [
      ...legs
        .filter(isVehicleLeg)
        .flatMap((leg, legIndex) => buildStopMarkers(leg, legIndex, theme)),
      { id: 'origin', coordinate: legs[0].from, content: <PositionMarker /> },
      {
        id: 'destination',
        coordinate: legs[legs.length - 1].to,
        content: <IconMarker icon={Flag} fill="destinationFill" />,
      },
    ],
  };
}

function buildPolylines(
  leg: Leg,
  legIndex: number,
  theme: Theme,
): MapPolyline[] {
  const coordinates = decodePolyline(leg.geometry);
  const polyline = {
    id: `leg-${legIndex}`,
    coordinates,
    color: getLegColor(leg, theme),
  };

  if (!isVehicleLeg(leg)) {
    return [{ ...polyline, width: WALK_WIDTH, isDotted: true }];
  }
  return [
    {
      id: `casing-${legIndex}`,
      coordinates,
      color: theme.colors.onFill,
      width: CASING_WIDTH,
    },
    { ...polyline, width: VEHICLE_WIDTH },
  ];
}

function buildStopMarkers(
  leg: Leg,
  legIndex: number,
  theme: Theme,
): MapMarker[] {
  const content = <RingMarker color={getLegColor(leg, theme)} />;

  return [
    { id: `boarding-${legIndex}`, coordinate: leg.from, content },
    { id: `alighting-${legIndex}`, coordinate: leg.to, content },
  ];
}
