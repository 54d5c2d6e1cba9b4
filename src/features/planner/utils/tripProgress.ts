import type { Coordinate } from '../../../types/geometry';
import { decodePolyline, getDistanceMeters } from '../../../utils/geometry';
import type { Itinerary, Leg } from '../types';
import { isBrokenLeg } from './legs';

/** Covers the error of a position and the length of a platform. */
const POSITION_TOLERANCE_METERS = 150;

/** Where the user is in relation to an itinerary. */
export type TripProgress =
  | { kind: 'notStarted' }
  | { kind: 'aboard'; legIndex: number }
  | { kind: 'atLegStart'; legIndex: number }
  | { kind: 'atPosition' };

export function hasStarted({ departAt }: Itinerary, now: Date): boolean {
  return Date.parse(departAt) <= now.getTime();
}

/** Estimates from the predicted times and one position, which is null without location. */
export function estimateProgress(
  itinerary: Itinerary,
  now: Date,
  position: Coordinate | null,
): TripProgress {
  if (!hasStarted(itinerary, now)) {
    return { kind: 'notStarted' };
  }

  const { legs } = itinerary;
  const legIndex = legs.findIndex(
    leg => isBrokenLeg(leg) || Date.parse(leg.endAt) > now.getTime(),
  );

  if (legIndex >= 0 && isAboard(legs, legIndex, now, position)) {
    return { kind: 'aboard', legIndex };
  }
  if (position) {
    return { kind: 'atPosition' };
  }
  return legIndex > 0
    ? { kind: 'atLegStart', legIndex }
    : { kind: 'notStarted' };
}

function isAboard(
  legs: Leg[],
  legIndex: number,
  now: Date,
  position: Coordinate | null,
): boolean {
  const leg = legs[legIndex];

  if (
    !leg.trip ||
    isBrokenLeg(leg) ||
    Date.parse(leg.startAt) > now.getTime()
  ) {
    return false;
  }
  if (position) {
    const hasLeft = [legs[0].from, leg.from].every(
      start => getDistanceMeters(position, start) > POSITION_TOLERANCE_METERS,
    );
    return hasLeft && isNearPath(position, decodePolyline(leg.geometry));
  }

  // With nothing wrong further on, a user who plans again during the first transit leg has missed it.
  const isFirstTransitLeg =
    legs.findIndex(({ trip }) => trip !== null) === legIndex;
  return !isFirstTransitLeg || legs.slice(legIndex + 1).some(isAtRisk);
}

function isAtRisk(leg: Leg): boolean {
  return isBrokenLeg(leg) || leg.connection?.state === 'tight';
}

/** Measures the detour through `position`, which gives more room around a long straight segment. */
function isNearPath(position: Coordinate, path: Coordinate[]): boolean {
  return path.slice(1).some((end, startIndex) => {
    const start = path[startIndex];
    const detourMeters =
      getDistanceMeters(start, position) +
      getDistanceMeters(position, end) -
      getDistanceMeters(start, end);

    return detourMeters <= POSITION_TOLERANCE_METERS;
  });
}
