// Generalised cost, in seconds: an itinerary's duration plus the effort and the price of its legs.
import type { LegMode } from '../../../model/leg.js';
import { sumBy } from '../../../utils/aggregates.js';
import {
  getLegMode,
  getVehicleAccessibility,
  isBoarding,
  isOnLine,
  type RouteLeg,
} from '../legs.js';
import type { Network } from '../network.js';
import { hasUnavoidableObstacle } from '../obstacles.js';

export const TRANSFER_SLACK_SECONDS = 120;

/** Higher for a mode that needs a booking or a subscription, or whose driver may not come. */
const BOARDING_COST_SECONDS: Record<LegMode, number> = {
  walk: 0,
  bus: 600,
  train: 600,
  bike: 600,
  taxi: 1200,
  carshare: 1200,
  carpool: 1500,
  ondemand: 1500,
};
const UNKNOWN_ACCESSIBILITY_COST_SECONDS = 600;
/** High enough that a step-free search prefers any practical itinerary without the obstacle. */
const OBSTACLE_COST_SECONDS = 3 * 3600;
/** An hour is worth 12 units of the currency. */
const COST_SECONDS_PER_CENT = 3;
/** What one second counts for; 1 for other modes. */
const DURATION_WEIGHTS: Partial<Record<LegMode, number>> = {
  walk: 2,
  bike: 1.75,
};

/** Whether any user can use `mode`, with no booking, subscription or vehicle. */
export function isRegularMode(mode: LegMode): boolean {
  return mode === 'bus' || mode === 'train';
}

function countUnknownAccessibility(leg: RouteLeg): number {
  if (!isOnLine(leg)) {
    return 0;
  }

  const values = [
    leg.from.wheelchairBoarding,
    leg.to.wheelchairBoarding,
    getVehicleAccessibility(leg),
  ];
  return values.filter(value => value === 'unknown').length;
}

function getAccessibilityCost(network: Network, leg: RouteLeg): number {
  return (
    countUnknownAccessibility(leg) * UNKNOWN_ACCESSIBILITY_COST_SECONDS +
    (hasUnavoidableObstacle(network, leg) ? OBSTACLE_COST_SECONDS : 0)
  );
}

/** The cost of `legs` beyond their duration and price. */
export function getEffortCost(
  network: Network,
  legs: RouteLeg[],
  isStepFree: boolean,
): number {
  return sumBy(legs, leg => {
    const mode = getLegMode(leg);
    const weight = DURATION_WEIGHTS[mode] ?? 1;
    return (
      Math.round((weight - 1) * leg.durationSeconds) +
      (isBoarding(leg) ? BOARDING_COST_SECONDS[mode] : 0) +
      (isStepFree ? getAccessibilityCost(network, leg) : 0)
    );
  });
}

export function getPriceCost(priceCents: number | null): number {
  return (priceCents ?? 0) * COST_SECONDS_PER_CENT;
}
