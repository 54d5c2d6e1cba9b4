import Flag from 'lucide-react-native/icons/flag';
import { IconMarker, RingMarker } from '../../../../components/map';
import { LineBadge } from '../../../../components/transit';
import type { MapMarker, MapPolyline } from '../../../../services';
import type { Theme } from '../../../../theme';
import type { Coordinate } from '../../../../types/geometry';
import { decodePolyline, findMidpoint } from '../../../../utils/geometry';
import type { Leg } from '../../types';
import { getLegColor, isVehicleLeg } from '../../utils/legs';

const WALK_WIDTH = 4;
const WALK_CASING_WIDTH = 6;
const VEHICLE_WIDTH = 6;
const VEHICLE_CASING_WIDTH = 9;

export interface ItineraryMap {
  coordinates: Coordinate[];
  polylines: MapPolyline[];
  markers: MapMarker[];
}

export function buildItineraryMap(legs: Leg[], theme: Theme): ItineraryMap {
  const vehicleLegs = legs.filter(isVehicleLeg);
  // Walks come last, so that one along a line's street is drawn above the line.
  const polylines = [
    ...vehicleLegs,
    ...legs.filter(leg => !isVehicleLeg(leg)),
  ].flatMap((leg, index) => buildPolylines(leg, index, theme));

  return {
    coordinates: legs.flatMap(leg => decodePolyline(leg.geometry)),
    polylines,
    markers: [
      {
        id: 'origin',
        coordinate: legs[0].from,
        content: <RingMarker color={theme.colors.brand} />,
      },
      ...vehicleLegs.flatMap(buildBadgeMarker),
      ...vehicleLegs.flatMap((leg, index) =>
        buildStopMarkers(leg, index, theme),
      ),
      {
        id: 'destination',
        coordinate: legs[legs.length - 1].to,
        content: <IconMarker icon={Flag} fill="destinationFill" />,
      },
    ],
  };
}

function buildPolylines(leg: Leg, index: number, theme: Theme): MapPolyline[] {
  const coordinates = decodePolyline(leg.geometry);
  const isWalk = !isVehicleLeg(leg);

  return [
    {
      id: `casing-${index}`,
      coordinates,
      color: theme.colors[isWalk ? 'cardBackground' : 'onFill'],
      width: isWalk ? WALK_CASING_WIDTH : VEHICLE_CASING_WIDTH,
    },
    {
      id: `leg-${index}`,
      coordinates,
      color: getLegColor(leg, theme),
      width: isWalk ? WALK_WIDTH : VEHICLE_WIDTH,
      isDotted: isWalk,
    },
  ];
}

export function findBadgeCoordinate({ geometry }: Leg): Coordinate | undefined {
  return findMidpoint(decodePolyline(geometry));
}

function buildBadgeMarker(leg: Leg, index: number): MapMarker[] {
  const { line } = leg;
  const coordinate = findBadgeCoordinate(leg);

  return line && coordinate
    ? [
        {
          id: `badge-${index} ${line.id}`,
          coordinate,
          content: <LineBadge line={line} />,
        },
      ]
    : [];
}

function buildStopMarkers(leg: Leg, index: number, theme: Theme): MapMarker[] {
  const content = <RingMarker color={getLegColor(leg, theme)} />;

  return [
    { id: `boarding-${index}`, coordinate: leg.from, content },
    { id: `alighting-${index}`, coordinate: leg.to, content },
  ];
}
