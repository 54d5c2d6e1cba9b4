import type { LineMode } from '../../model/transit.js';
import { getDistanceMeters } from '../../geometry/coordinate.js';
import type { LegMode } from '../../model/leg.js';
import type { PlanQuery } from '../../model/itinerary.js';
import type { Cursor } from './search/cursor.js';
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
export interface TripSearch {
  origin: Waypoint;
  destination: Waypoint;
  /** Great-circle distance from origin to destination. */
  distanceMeters: number;
  /** Allowed modes other than walking. */
  modes: LegMode[];
  /** The allowed modes that the timetable has. */
  lineModes: LineMode[];
  isArriveBy: boolean;
  isStepFree: boolean;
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

  return {
    origin,
    destination,
    distanceMeters: getDistanceMeters(origin, destination),
    modes: modes.filter(mode => mode !== 'walk'),
    lineModes: timetableModes.filter(mode => modes.includes(mode)),
    isArriveBy: query.arriveBy,
    isStepFree: query.stepFree,
    minDepartureSeconds: getMinDepartureSeconds(query, nowSeconds),
    hasOwnBike: query.hasOwnBike,
    cursor,
  };
}

/** Whether the user can board and alight at `stop`. */
export function isStopUsable(
  stop: Pick<Waypoint, 'wheelchairBoarding'>,
  isStepFree: boolean,
): boolean {
  return !isStepFree || stop.wheelchairBoarding !== 'no';
}
