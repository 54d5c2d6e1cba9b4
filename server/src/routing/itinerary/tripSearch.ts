import type { LineMode } from '../../model/transit.js';
import { getDistanceMeters } from '../../geometry/coordinate.js';
import type { LegMode } from '../../model/leg.js';
import type { PlanPreference, PlanQuery } from '../../model/itinerary.js';
import { getWalkTimeFactor, type Mobility } from './mobility.js';
import { type Cursor, getRequestedSeconds } from './search/cursor.js';
import { getMinDepartureSeconds } from './search/deadline.js';
import { createCoordinateWaypoint, type Waypoint } from './waypoints.js';

const STEP_FREE_MODES: LegMode[] = ['bus', 'train', 'ondemand', 'taxi'];
const ALL_MODES: LegMode[] = [
  ...STEP_FREE_MODES,
  'bike',
  'carshare',
  'carpool',
];

/** What one page of a plan request asks for, with the defaults applied. */
export interface TripSearch extends Mobility {
  origin: Waypoint;
  destination: Waypoint;
  /** Great-circle distance from origin to destination. */
  distanceMeters: number;
  /** Allowed modes other than walking. */
  modes: LegMode[];
  /** The allowed modes that the timetable has. */
  lineModes: LineMode[];
  isArriveBy: boolean;
  /** The latest arrival; Infinity in a depart-at search. */
  deadlineSeconds: number;
  /** The longest single walk, at the user's speed; Infinity without a limit. */
  maxWalkSeconds: number;
  preference: PlanPreference;
  shouldGroupRuns: boolean;
  /** The user cannot make an itinerary that leaves before this. */
  minDepartureSeconds: number;
  hasOwnBike: boolean;
  cursor: Cursor;
}

export function createTripSearch(
  query: PlanQuery,
  cursor: Cursor,
  timetableModes: LineMode[],
  nowSeconds: number,
): TripSearch {
  const origin = createCoordinateWaypoint({
    lat: query.fromLat,
    lon: query.fromLon,
  });
  const destination = createCoordinateWaypoint({
    lat: query.toLat,
    lon: query.toLon,
  });
  const modes = query.modes ?? (query.stepFree ? STEP_FREE_MODES : ALL_MODES);
  const vehicleModes = modes.filter(mode => mode !== 'walk');

  return {
    origin,
    destination,
    distanceMeters: getDistanceMeters(origin, destination),
    modes: vehicleModes,
    lineModes: timetableModes.filter(mode => modes.includes(mode)),
    isArriveBy: query.arriveBy,
    isStepFree: query.stepFree,
    walkSpeedMps: query.walkSpeedMetersPerSecond,
    transferSlackMin: query.transferSlackMin,
    deadlineSeconds: query.arriveBy
      ? getRequestedSeconds(query, nowSeconds)
      : Infinity,
    maxWalkSeconds:
      vehicleModes.length > 0 ? (query.maxWalkMin ?? Infinity) * 60 : Infinity,
    preference: query.preference ?? 'balanced',
    shouldGroupRuns: query.groupRuns ?? true,
    minDepartureSeconds: getMinDepartureSeconds(query, nowSeconds),
    hasOwnBike: query.hasOwnBike,
    cursor,
  };
}

/** The bound of a street search for a walk: `profileSeconds`, or less to meet maxWalkSeconds. */
export function limitWalkSeconds(
  search: TripSearch,
  profileSeconds: number,
): number {
  return Math.min(
    profileSeconds,
    Math.floor(search.maxWalkSeconds / getWalkTimeFactor(search)),
  );
}

/** Whether the user can board and alight at `stop`. */
export function isStopUsable(
  stop: Pick<Waypoint, 'wheelchairBoarding'>,
  isStepFree: boolean,
): boolean {
  return !isStepFree || stop.wheelchairBoarding !== 'no';
}
