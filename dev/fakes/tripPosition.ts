import type { Schemas } from '../../src/api/types';
import { getPointAt } from '../../src/features/guidance/engine/path';
import {
  getPlannedOffsetMeters,
  getRoute,
} from '../../src/features/guidance/engine/route';
import type { Coordinate } from '../../src/types/geometry';

/** Where a user who keeps to the times of `itinerary` is at `timeMs`. */
export function getPlannedPosition(
  itinerary: Schemas['Itinerary'],
  timeMs: number,
): Coordinate {
  const route = getRoute(itinerary);
  const routeLeg =
    route.find(({ endMs }) => timeMs < endMs) ?? route[route.length - 1];

  return getPointAt(routeLeg.path, getPlannedOffsetMeters(routeLeg, timeMs));
}
