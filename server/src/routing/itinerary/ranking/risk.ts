import {
  getArrivalSeconds,
  getEndSeconds,
  hasFixedStart,
  isBoarding,
  type TimedLeg,
} from '../legs.js';

/** An ordinary delay does not break a transfer with this much spare time. */
const SAFE_TRANSFER_SECONDS = 4 * 60;
const COST_PER_MISSING_SECOND = 2;
/** When drivers pass at random, 95 % of waits end within this many headways after the first. */
const MAX_EXTRA_HEADWAY_COUNT = 2;

/** By how much the wait for `leg` may exceed the planned one: no driver is scheduled on a carpool line. */
function getWaitUncertaintySeconds(leg: TimedLeg): number {
  return leg.kind === 'transit' && leg.run.route.line.mode === 'carpool'
    ? MAX_EXTRA_HEADWAY_COUNT * (leg.run.headwaySeconds ?? 0)
    : 0;
}

/**
 * The cost of arriving later than planned: each uncertain wait, and the spare time that is missing
 * to absorb a delay before each fixed departure and before `deadlineSeconds`.
 */
export function getRiskCost(legs: TimedLeg[], deadlineSeconds: number): number {
  const firstVehicleIndex = legs.findIndex(isBoarding);
  let uncertainSeconds = 0;
  let missingSeconds = 0;
  let pendingDelaySeconds = 0;

  for (const [legIndex, leg] of legs.entries()) {
    if (legIndex > firstVehicleIndex && hasFixedStart(leg) && isBoarding(leg)) {
      const spareSeconds = leg.startSeconds - getEndSeconds(legs[legIndex - 1]);
      missingSeconds += Math.max(
        0,
        SAFE_TRANSFER_SECONDS + pendingDelaySeconds - spareSeconds,
      );
      pendingDelaySeconds = 0;
    }
    uncertainSeconds += getWaitUncertaintySeconds(leg);
    pendingDelaySeconds += getWaitUncertaintySeconds(leg);
  }

  const finalSpareSeconds = deadlineSeconds - getArrivalSeconds(legs);
  missingSeconds += Math.max(0, pendingDelaySeconds - finalSpareSeconds);
  return uncertainSeconds + COST_PER_MISSING_SECOND * missingSeconds;
}
