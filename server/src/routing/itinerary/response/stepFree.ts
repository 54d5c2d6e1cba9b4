import type { RequestContext } from '../context.js';
import {
  getLegMode,
  getVehicleAccessibility,
  isOnLine,
  isWalk,
  type RouteLeg,
} from '../legs.js';
import { listLegObstacles } from '../obstacles.js';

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

export function isItineraryStepFree(
  context: RequestContext,
  legs: RouteLeg[],
): boolean {
  return legs.every(
    leg =>
      (isWalk(leg) || isRideStepFree(leg)) &&
      listLegObstacles(context, leg).length === 0,
  );
}
