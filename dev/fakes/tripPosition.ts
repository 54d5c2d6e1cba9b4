import type { Schemas } from '../../src/api/types';
import { getPointAt } from '../../src/features/guidance/engine/path';
import {
  getPlannedOffsetMeters,
  getRoute,
  locateRouteMeters,
} from '../../src/features/guidance/engine/route';
import type { Coordinate } from '../../src/types/geometry';

type Itinerary = Schemas['Itinerary'];

/** How far a user who keeps to the times of `itinerary` has come. They stop before a leg that they cannot take. */
export function getPlannedMeters(itinerary: Itinerary, timeMs: number): number {
  const route = getRoute(itinerary);

  for (const routeLeg of route) {
    const { leg, startMeters, endMs } = routeLeg;

    if (leg.trip?.cancelled || leg.connection?.state === 'missed') {
      return startMeters;
    }
    if (timeMs < endMs) {
      return startMeters + getPlannedOffsetMeters(routeLeg, timeMs);
    }
  }
  return route[route.length - 1].endMeters;
}

export function getRoutePosition(
  itinerary: Itinerary,
  meters: number,
): Coordinate {
  const { routeLeg, offsetMeters } = locateRouteMeters(
    getRoute(itinerary),
    meters,
  );

  return getPointAt(routeLeg.path, offsetMeters);
}

export function getPlannedPosition(
  itinerary: Itinerary,
  timeMs: number,
): Coordinate {
  return getRoutePosition(itinerary, getPlannedMeters(itinerary, timeMs));
}
