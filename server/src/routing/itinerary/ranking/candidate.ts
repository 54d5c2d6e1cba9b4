import { sumBy } from '../../../utils/aggregates.js';
import type { StartWindow } from '../../../feeds/gtfs-flex/flexSegments.js';
import type { LegMode } from '../../../model/leg.js';
import type { Network } from '../network.js';
import type { TripSearch } from '../tripSearch.js';
import { listLegFares } from '../fares.js';
import {
  getArrivalSeconds,
  getDepartureSeconds,
  getLegMode,
  isBoarding,
  isWalk,
  type TimedLeg,
} from '../legs.js';
import { getPageOffset } from '../search/cursor.js';
import { getEffortCost, getPriceCost } from './cost.js';
import { getRiskCost } from './risk.js';

/** An itinerary that competes for the page. */
export interface Candidate {
  legs: TimedLeg[];
  /** Equal for itineraries that take the same vehicles and differ only in where they board and alight. */
  key: string;
  /** Distinct, sorted and without walking. */
  modes: LegMode[];
  departureSeconds: number;
  arrivalSeconds: number;
  /** The distance from the start of the page: see Cursor. */
  offsetSeconds: number;
  costSeconds: number;
  boardingCount: number;
  /** When an itinerary without a timetabled leg could start instead; null for the others. */
  window: StartWindow | null;
}

function getVehicleKey(leg: TimedLeg): string {
  return leg.kind === 'transit'
    ? `${leg.run.tripId}@${leg.run.serviceDay}`
    : leg.kind;
}

export function createCandidate(
  network: Network,
  search: TripSearch,
  legs: TimedLeg[],
  window: StartWindow | null,
): Candidate {
  const { cursor, isArriveBy, deadlineSeconds } = search;
  const vehicleLegs = legs.filter(leg => !isWalk(leg));
  const departureSeconds = getDepartureSeconds(legs);
  const arrivalSeconds = getArrivalSeconds(legs);
  const effortCost = getEffortCost(network, legs, search);
  const riskCost = getRiskCost(legs, deadlineSeconds);
  const priceCost = sumBy(listLegFares(network, legs), fare =>
    getPriceCost(fare.cents),
  );

  return {
    legs,
    key: vehicleLegs.map(getVehicleKey).join(),
    modes: [...new Set(vehicleLegs.map(getLegMode))].sort(),
    departureSeconds,
    arrivalSeconds,
    offsetSeconds: getPageOffset(
      cursor,
      isArriveBy ? arrivalSeconds : departureSeconds,
    ),
    costSeconds:
      arrivalSeconds - departureSeconds + effortCost + riskCost + priceCost,
    boardingCount: legs.filter(isBoarding).length,
    window,
  };
}

export function getDurationSeconds(candidate: Candidate): number {
  return candidate.arrivalSeconds - candidate.departureSeconds;
}

/** The cost with the wait from the requested time. Lower is better. */
export function getScore(candidate: Candidate): number {
  return candidate.costSeconds + candidate.offsetSeconds;
}

export function isDirect(candidate: Candidate): boolean {
  return candidate.window !== null;
}

export function hasDeparted(
  candidate: Candidate,
  { minDepartureSeconds }: TripSearch,
): boolean {
  return candidate.departureSeconds < minDepartureSeconds;
}

export function isWalkOnly(candidate: Candidate): boolean {
  return candidate.modes.length === 0;
}

export function isTaxiFree(candidate: Candidate): boolean {
  return !candidate.modes.includes('taxi');
}

export function clampToWindow(
  startSeconds: number,
  window: StartWindow,
): number {
  return Math.min(
    Math.max(startSeconds, window.earliestStartSeconds),
    window.latestStartSeconds,
  );
}
