import Flag from 'lucide-react-native/icons/flag';
import {
  IconMarker,
  LabelMarker,
  PositionMarker,
  RingMarker,
} from '../../../components/map';
import type { MapMarker, MapPolyline } from '../../../services';
import type { Theme } from '../../../theme';
import type { Coordinate } from '../../../types/geometry';
import { getLegColor } from '../../planner';
import { getPointAt, type Path } from '../engine/path';
import { getRoute } from '../engine/route';
import type { GuidanceSnapshot, Itinerary, Leg } from '../types';
import { PredictedPositionMarker, StopDotMarker } from './mapMarkers';

const WALK_WIDTH = 5;
const VEHICLE_WIDTH = 6;
/** Appended to a #RRGGBB colour. */
const TRAVELLED_ALPHA = '55';
/** How much of the way ahead the camera keeps in view. */
const LOOKAHEAD_METERS = { walk: 150, bike: 400, other: 2500 };

function slicePath(
  path: Path,
  fromMeters: number,
  toMeters: number,
): Coordinate[] {
  return [
    getPointAt(path, fromMeters),
    ...path.coordinates.filter(
      (_coordinate, index) =>
        path.offsets[index] > fromMeters && path.offsets[index] < toMeters,
    ),
    getPointAt(path, toMeters),
  ];
}

/** The route, faded up to `offsetMeters` along the leg `legIndex`. */
export function buildRoutePolylines(
  itinerary: Itinerary,
  legIndex: number,
  offsetMeters: number,
  theme: Theme,
): MapPolyline[] {
  return getRoute(itinerary).flatMap(({ leg, index, path }) => {
    const isWalk = leg.mode === 'walk';
    const color = isWalk ? theme.colors.accentFill : getLegColor(leg, theme);
    const style = {
      width: isWalk ? WALK_WIDTH : VEHICLE_WIDTH,
      isDotted: isWalk,
    };
    const splitMeters = index === legIndex ? offsetMeters : null;
    const travelled = {
      ...style,
      id: `travelled-${index}`,
      color: color + TRAVELLED_ALPHA,
      coordinates: slicePath(path, 0, splitMeters ?? path.lengthMeters),
    };
    const remaining = {
      ...style,
      id: `remaining-${index}`,
      color,
      coordinates: slicePath(path, splitMeters ?? 0, path.lengthMeters),
    };

    return [
      ...(index <= legIndex ? [travelled] : []),
      ...(index >= legIndex ? [remaining] : []),
    ];
  });
}

function isOnRoute({ status: { problem } }: GuidanceSnapshot): boolean {
  return problem?.type !== 'offRoute' && problem?.type !== 'stopPassed';
}

/** The point on the route, unless the user is known to be elsewhere. */
function getUserCoordinate(snapshot: GuidanceSnapshot): Coordinate {
  const { position, status } = snapshot;

  return position &&
    (!isOnRoute(snapshot) || status.phase.type === 'beforeDeparture')
    ? position
    : status.point;
}

/** The user and the way ahead. */
export function listCameraCoordinates(
  snapshot: GuidanceSnapshot,
): Coordinate[] {
  const { phase, legIndex, legOffsetMeters } = snapshot.status;
  const { leg, path } = getRoute(snapshot.trip.itinerary)[legIndex];
  const mode =
    phase.type === 'waiting' || !isOnRoute(snapshot) ? 'walk' : leg.mode;
  const lookaheadMeters =
    LOOKAHEAD_METERS[mode === 'walk' || mode === 'bike' ? mode : 'other'];

  return [
    getUserCoordinate(snapshot),
    ...slicePath(path, legOffsetMeters, legOffsetMeters + lookaheadMeters),
  ];
}

function buildStopMarkers(
  leg: Leg,
  legIndex: number,
  theme: Theme,
): MapMarker[] {
  const color = getLegColor(leg, theme);
  const servedStops =
    leg.trip?.intermediateStops.filter(stop => !stop.cancelled) ?? [];

  return [
    ...servedStops.map((stop, stopIndex) => ({
      id: `stop-${legIndex}-${stopIndex}-${color}`,
      coordinate: stop,
      content: <StopDotMarker color={color} />,
    })),
    ...(['from', 'to'] as const).map(end => ({
      id: `${end}-${legIndex}-${color}`,
      coordinate: leg[end],
      content: <RingMarker color={color} />,
    })),
  ];
}

/** What does not move along the route. */
export function buildRouteMarkers(
  { legs }: Itinerary,
  theme: Theme,
): MapMarker[] {
  return [
    ...legs.flatMap((leg, legIndex) =>
      leg.mode === 'walk' ? [] : buildStopMarkers(leg, legIndex, theme),
    ),
    {
      id: 'destination',
      coordinate: legs[legs.length - 1].to,
      content: <IconMarker icon={Flag} fill="destinationFill" />,
    },
  ];
}

/** What changes with the progress: the name of the next place to reach, and the user. */
export function buildProgressMarkers(
  snapshot: GuidanceSnapshot,
  theme: Theme,
): MapMarker[] {
  const { legs, status } = snapshot;
  const { phase, legIndex, source } = status;
  const leg =
    legs[phase.type === 'onBoard' ? phase.alightingLegIndex : legIndex];
  const [name, coordinate] =
    phase.type === 'waiting' ? [leg.fromName, leg.from] : [leg.toName, leg.to];

  const labelMarker = {
    id: `label-${name}-${theme.isDark}`,
    coordinate,
    content: <LabelMarker label={name} side="above" />,
  };
  const userMarker = {
    id: `user-${source}`,
    coordinate: getUserCoordinate(snapshot),
    content:
      source === 'position' ? <PositionMarker /> : <PredictedPositionMarker />,
  };

  return phase.type === 'arrived' ? [labelMarker] : [labelMarker, userMarker];
}
