import { type LegSpan, type RouteLeg, sumDistances } from '../legs.js';

const MIN_RIDE_METERS = 750;
const MIN_RIDE_TO_WALK_RATIO = 1.5;

/** A bike or car ride that is not worth starting, or not worth the walks before and after it. */
export function isRideTooShort(ride: LegSpan, walkLegs: RouteLeg[]): boolean {
  return (
    ride.distanceMeters <
    Math.max(MIN_RIDE_METERS, MIN_RIDE_TO_WALK_RATIO * sumDistances(walkLegs))
  );
}
