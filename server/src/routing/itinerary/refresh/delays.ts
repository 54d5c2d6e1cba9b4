import {
  getAlightingCall,
  getBoardingCall,
  getEndSeconds,
  hasFixedStart,
  type RouteLeg,
  type TimedLeg,
} from '../legs.js';

/**
 * How far realtime data moves the start of `legs[legIndex]`. A leg without a fixed start follows
 * the arrival of the last leg that has one or, before the first such leg, its departure.
 */
export function getStartDelaySeconds(
  legs: RouteLeg[],
  legIndex: number,
): number {
  const previousFixedLeg = legs.slice(0, legIndex).findLast(hasFixedStart);
  const followsArrival =
    previousFixedLeg !== undefined && !hasFixedStart(legs[legIndex]);
  const referenceLeg = followsArrival
    ? previousFixedLeg
    : legs.slice(legIndex).find(hasFixedStart);
  if (referenceLeg?.kind !== 'transit') {
    return 0;
  }

  const boarding = getBoardingCall(referenceLeg);
  const alighting = getAlightingCall(referenceLeg);
  return followsArrival
    ? alighting.arrivalSeconds - alighting.scheduledArrivalSeconds
    : boarding.departureSeconds - boarding.scheduledDepartureSeconds;
}

export function applyDelays(legs: TimedLeg[]): TimedLeg[] {
  return legs.map((leg, legIndex) => ({
    ...leg,
    startSeconds: leg.startSeconds + getStartDelaySeconds(legs, legIndex),
  }));
}

/** A leg without a fixed start waits for the one before it, which may have become longer. */
export function postponeFlexibleLegs(legs: TimedLeg[]): TimedLeg[] {
  let readySeconds = -Infinity;

  return legs.map(leg => {
    const startSeconds = hasFixedStart(leg)
      ? leg.startSeconds
      : Math.max(leg.startSeconds, readySeconds);
    const postponedLeg = { ...leg, startSeconds };
    readySeconds = getEndSeconds(postponedLeg);
    return postponedLeg;
  });
}
