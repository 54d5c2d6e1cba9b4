import type { PlanParameters } from '../../../api/plan';
import type { Coordinate } from '../../../types/geometry';
import type { TripSearch } from '../types';
import { listRequestedModes } from './tripOptions';

/** Null when an endpoint is the current position and `position` is unknown. */
export function buildPlanParameters(
  { origin, destination, time, options }: TripSearch,
  position: Coordinate | null,
): PlanParameters | null {
  const from = origin.kind === 'place' ? origin : position;
  const to = destination.kind === 'place' ? destination : position;

  if (!from || !to) {
    return null;
  }

  return {
    fromLat: from.lat,
    fromLon: from.lon,
    toLat: to.lat,
    toLon: to.lon,
    dateTime: time.kind === 'now' ? undefined : time.dateTime,
    arriveBy: time.kind === 'arriveBy',
    earliestDepartAt:
      time.kind === 'arriveBy' ? time.earliestDepartAt : undefined,
    modes: listRequestedModes(options)?.join(','),
    stepFree: options.stepFree,
    hasOwnBike: options.hasOwnBike,
    ...options.preferences,
  };
}
