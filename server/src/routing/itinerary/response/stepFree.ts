import type { RequestContext } from '../context.js';
import {
  getLegMode,
  getVehicleAccessibility,
  isOnLine,
  isWalk,
  type RouteLeg,
} from '../legs.js';
import { findStreetPath } from '../streets.js';

function isRideStepFree(leg: RouteLeg): boolean {
  return (
    isOnLine(leg) &&
    getLegMode(leg) !== 'carpool' &&
    getVehicleAccessibility(leg) !== 'no' &&
    [leg.from, leg.to].every(
      end => (end.wheelchairBoarding ?? getVehicleAccessibility(leg)) === 'yes',
    )
  );
}

/** A path of the walk profile has no obstacle when a wheelchair needs no detour from it. */
function isWalkStepFree(context: RequestContext, leg: RouteLeg): boolean {
  const path = findStreetPath(context, leg, context.walkProfile);

  return (
    path !== null &&
    path.steps.every(step => step.wayKind !== 'steps') &&
    findStreetPath(context, leg, 'wheelchair')?.distanceMeters ===
      path.distanceMeters
  );
}

export function isItineraryStepFree(
  context: RequestContext,
  legs: RouteLeg[],
): boolean {
  return (
    legs.every(leg => isWalk(leg) || isRideStepFree(leg)) &&
    legs.every(leg => leg.kind !== 'walk' || isWalkStepFree(context, leg))
  );
}
