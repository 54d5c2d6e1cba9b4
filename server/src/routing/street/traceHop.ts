import {
  type Coordinate,
  getDistanceMeters,
} from '../../geometry/coordinate.js';
import type { StreetRouter } from './types.js';

// Past these limits the bus uses a road that cars cannot, and the car path would mislead.
const MAX_STOP_DISTANCE_METERS = 100;
const MAX_DETOUR_FACTOR = 3;
const DETOUR_ALLOWANCE_METERS = 300;
// Converts the length limit to a duration that bounds the search.
const MIN_MEAN_SPEED_MPS = 2;

/** The road between two consecutive stops, or null when there is no plausible one. */
export function traceHop(
  router: StreetRouter,
  from: Coordinate,
  to: Coordinate,
): Coordinate[] | null {
  const start = router.snapCoordinate(from, 'car');
  const end = router.snapCoordinate(to, 'car');
  if (
    !start ||
    !end ||
    Math.max(start.snapDistanceMeters, end.snapDistanceMeters) >
      MAX_STOP_DISTANCE_METERS
  ) {
    return null;
  }

  const maxMeters =
    getDistanceMeters(from, to) * MAX_DETOUR_FACTOR + DETOUR_ALLOWANCE_METERS;
  const path = router.findPath(start, end, maxMeters / MIN_MEAN_SPEED_MPS);
  return path && path.distanceMeters <= maxMeters ? path.coordinates : null;
}
