import type { LineMode } from '../../model/transit.js';
import { getDistanceMeters } from '../../geometry/coordinate.js';
import type { LegMode } from '../../model/leg.js';
import type { PlanQuery } from '../../model/itinerary.js';
import type { StreetPath, StreetProfile } from '../street/types.js';
import type { TripRun } from '../transit/timetable/tripRun.js';
import type { Network } from './network.js';
import type { Cursor } from './search/cursor.js';
import { getMinDepartureSeconds } from './search/deadline.js';
import type { LiveState } from './types.js';
import { createCoordinateWaypoint, type Waypoint } from './waypoints.js';

const STEP_FREE_MODES: LegMode[] = ['bus', 'train', 'ondemand', 'taxi'];
const ALL_MODES: LegMode[] = [
  ...STEP_FREE_MODES,
  'bike',
  'carshare',
  'carpool',
];

interface RoutedPath {
  from: Waypoint;
  to: Waypoint;
  profile: StreetProfile;
  path: StreetPath;
}

/** The state of one search or refresh. */
export interface RequestContext {
  network: Network;
  live: LiveState;
  isStepFree: boolean;
  walkProfile: 'walk' | 'wheelchair';
  /** Itineraries of one request share many legs, whose paths are computed once. */
  streetPaths: RoutedPath[];
}

export interface SearchContext extends RequestContext {
  origin: Waypoint;
  destination: Waypoint;
  /** Great-circle distance from origin to destination. */
  distanceMeters: number;
  /** Allowed modes other than walking. */
  modes: LegMode[];
  /** The allowed modes that the timetable has. */
  lineModes: LineMode[];
  isArriveBy: boolean;
  /** The rider cannot make an itinerary that leaves before this. */
  minDepartureSeconds: number;
  hasOwnBike: boolean;
  cursor: Cursor;
  /** Journeys of one search share many runs, which are read once. */
  runsByKey: Map<string, TripRun>;
}

export function createRequestContext(
  network: Network,
  live: LiveState,
  isStepFree: boolean,
): RequestContext {
  const walkProfile = isStepFree ? 'wheelchair' : 'walk';
  return { network, live, isStepFree, walkProfile, streetPaths: [] };
}

export function createSearchContext(
  network: Network,
  live: LiveState,
  query: PlanQuery,
  cursor: Cursor,
): SearchContext {
  const origin = createCoordinateWaypoint({
    lat: query.fromLat,
    lon: query.fromLon,
  });
  const destination = createCoordinateWaypoint({
    lat: query.toLat,
    lon: query.toLon,
  });
  const modes = query.modes ?? (query.stepFree ? STEP_FREE_MODES : ALL_MODES);

  return {
    ...createRequestContext(network, live, query.stepFree),
    origin,
    destination,
    distanceMeters: getDistanceMeters(origin, destination),
    modes: modes.filter(mode => mode !== 'walk'),
    lineModes: network.timetableModes.filter(mode => modes.includes(mode)),
    isArriveBy: query.arriveBy,
    minDepartureSeconds: getMinDepartureSeconds(query, live.nowSeconds),
    hasOwnBike: query.hasOwnBike,
    cursor,
    runsByKey: new Map(),
  };
}

/** Whether this rider can board and alight at `stop`. */
export function isStopUsable(
  context: RequestContext,
  stop: Pick<Waypoint, 'wheelchairBoarding'>,
): boolean {
  return !context.isStepFree || stop.wheelchairBoarding !== 'no';
}
