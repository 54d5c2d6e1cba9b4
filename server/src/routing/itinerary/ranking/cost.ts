// Generalised cost, in seconds: an itinerary's duration plus the effort and the price of its legs.
import type { PlanPreference } from '../../../model/itinerary.js';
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
import type { TripSearch } from '../tripSearch.js';

/** Added to the boarding cost of a mode that needs a booking or a subscription, or whose driver may not come. */
const MODE_COST_SECONDS: Record<LegMode, number> = {
  walk: 0,
  bus: 0,
  train: 0,
  bike: 0,
  taxi: 600,
  carshare: 600,
  carpool: 900,
  ondemand: 900,
};
const UNKNOWN_ACCESSIBILITY_COST_SECONDS = 600;
/** High enough that a step-free search prefers any practical itinerary without the obstacle. */
const OBSTACLE_COST_SECONDS = 3 * 3600;
/** An hour is worth 12 units of the currency. */
const COST_SECONDS_PER_CENT = 3;

/** A user who sets hasOwnBike has chosen to cycle. That bike has no boarding cost either. */
const MAX_OWN_BIKE_WEIGHT = 1.5;

interface CostWeights {
  /** What one second counts for; 1 for other modes. */
  durations: Partial<Record<LegMode, number>>;
  boardingSeconds: number;
  /** Added to the cost of each boarding but the first. */
  transferSeconds: number;
}

const BALANCED_WEIGHTS: CostWeights = {
  durations: { walk: 2, bike: 1.75 },
  boardingSeconds: 600,
  transferSeconds: 0,
};
const WEIGHTS: Record<PlanPreference, CostWeights> = {
  balanced: BALANCED_WEIGHTS,
  fastest: {
    durations: { walk: 1.1, bike: 1.1 },
    boardingSeconds: 60,
    transferSeconds: 0,
  },
  fewestTransfers: { ...BALANCED_WEIGHTS, transferSeconds: 3000 },
  leastWalking: {
    ...BALANCED_WEIGHTS,
    durations: { ...BALANCED_WEIGHTS.durations, walk: 8 },
  },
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
    (leg.slopePenaltySeconds ?? 0) +
    (hasUnavoidableObstacle(network, leg) ? OBSTACLE_COST_SECONDS : 0)
  );
}

/** The cost of `legs` beyond their duration and price. */
export function getEffortCost(
  network: Network,
  legs: RouteLeg[],
  { isStepFree, preference }: TripSearch,
): number {
  const { durations, boardingSeconds, transferSeconds } = WEIGHTS[preference];
  const transferCount = Math.max(0, legs.filter(isBoarding).length - 1);

  const legCost = sumBy(legs, leg => {
    const mode = getLegMode(leg);
    const weight = durations[mode] ?? 1;
    if (leg.kind === 'ownBike') {
      return Math.round(
        (Math.min(weight, MAX_OWN_BIKE_WEIGHT) - 1) * leg.durationSeconds,
      );
    }
    return (
      Math.round((weight - 1) * leg.durationSeconds) +
      (isBoarding(leg) ? boardingSeconds + MODE_COST_SECONDS[mode] : 0) +
      (isStepFree ? getAccessibilityCost(network, leg) : 0)
    );
  });
  return legCost + transferCount * transferSeconds;
}

export function getPriceCost(priceCents: number | null): number {
  return (priceCents ?? 0) * COST_SECONDS_PER_CENT;
}
