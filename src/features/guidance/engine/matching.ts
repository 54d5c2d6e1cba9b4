import { MINUTE_MS, SECOND_MS } from '../../../constants/time';
import type { PositionFix } from '../../../services';
import { listProjections } from './path';
import {
  getPlannedOffsetMeters,
  getPlannedTimeMs,
  hasFixedStart,
  isBoardingLeg,
  locateLegOffset,
  locateRouteMeters,
  toRouteMeters,
  type Route,
  type RouteLocation,
} from './route';
import type { Hypothesis, Leg } from './types';

const MAX_HYPOTHESIS_COUNT = 5;
const MAX_COST = 30;
/** Six standard deviations, squared. */
const MAX_INNOVATION_COST = 36;
const EARLY_BOARDING_COST = 4;
const EARLY_BOARDING_MS = 2 * MINUTE_MS;
/** Position errors persist, so fixes closer together than this count as partial evidence. */
const INDEPENDENT_FIX_SECONDS = 4;
/** The map itself is no better. */
const MIN_ERROR_METERS = 10;

/** In meters per second: the maximum, and the standard deviation from the planned speed. */
function getSpeedModel({ mode }: Leg): { max: number; deviation: number } {
  switch (mode) {
    case 'walk':
      return { max: 4, deviation: 2.5 };
    case 'bike':
      return { max: 14, deviation: 5 };
    case 'train':
      return { max: 90, deviation: 20 };
    default:
      return { max: 40, deviation: 9 };
  }
}

/** How far past a point an estimate must be to show that the user has left it. */
export function getMarginMeters(accuracyMeters: number): number {
  return Math.max(40, 3 * accuracyMeters);
}

/** A fix farther than this from the path does not match it. */
export function getMatchRadiusMeters(accuracyMeters: number): number {
  return 50 + 2.5 * accuracyMeters;
}

/** The farthest route meters that each leg's maximum speed allows in `elapsedSeconds`. */
export function getReachMeters(
  route: Route,
  startMeters: number,
  elapsedSeconds: number,
): number {
  let meters = startMeters;
  let remainingSeconds = elapsedSeconds;

  for (const { leg, endMeters } of route) {
    const { max } = getSpeedModel(leg);
    const seconds = Math.min(
      remainingSeconds,
      Math.max(0, endMeters - meters) / max,
    );
    meters += seconds * max;
    remainingSeconds -= seconds;
  }
  return meters;
}

/** A projection of the fix, with the cost that does not depend on earlier fixes. */
interface Candidate extends RouteLocation {
  cost: number;
}

function listCandidates(
  route: Route,
  fix: PositionFix,
  errorMeters: number,
): Candidate[] {
  const radiusMeters = getMatchRadiusMeters(fix.accuracyMeters);

  return route.flatMap(routeLeg =>
    listProjections(routeLeg.path, fix, radiusMeters).map(
      ({ offsetMeters, distanceMeters, toleranceMeters }) => {
        const spreadMeters = Math.hypot(errorMeters, toleranceMeters / 3);
        const isEarlyBoarding =
          hasFixedStart(routeLeg.leg) &&
          fix.timeMs < routeLeg.startMs - EARLY_BOARDING_MS &&
          offsetMeters > getMarginMeters(fix.accuracyMeters);

        return {
          routeLeg,
          offsetMeters,
          cost:
            (distanceMeters / spreadMeters) ** 2 +
            2 * Math.log(spreadMeters / errorMeters) +
            (isEarlyBoarding ? EARLY_BOARDING_COST : 0),
        };
      },
    ),
  );
}

/** Moves at the planned speed within the leg, except while waiting at its start. */
function predictRouteMeters(
  location: RouteLocation,
  fix: PositionFix,
  elapsedSeconds: number,
): number {
  const { routeLeg, offsetMeters } = location;
  if (
    isBoardingLeg(routeLeg.leg) &&
    offsetMeters < getMarginMeters(fix.accuracyMeters)
  ) {
    return toRouteMeters(location);
  }

  const timeMs = getPlannedTimeMs(location) + elapsedSeconds * SECOND_MS;
  return routeLeg.startMeters + getPlannedOffsetMeters(routeLeg, timeMs);
}

/**
 * One step of a Viterbi search whose states are one-dimensional Kalman filters: each projection
 * of `fix` continues the hypothesis that explains it best. Best first; empty when none does.
 */
export function updateHypotheses(
  route: Route,
  hypotheses: Hypothesis[],
  fix: PositionFix,
  elapsedSeconds: number,
): Hypothesis[] {
  const errorMeters = Math.max(MIN_ERROR_METERS, fix.accuracyMeters);
  const fixVariance = errorMeters ** 2;
  const weight = Math.min(1, elapsedSeconds / INDEPENDENT_FIX_SECONDS);

  const parents = hypotheses.map(hypothesis => {
    const location = locateLegOffset(route, hypothesis);
    const slackMeters = 3 * Math.sqrt(hypothesis.variance + fixVariance);

    return {
      hypothesis,
      speedDeviation: getSpeedModel(location.routeLeg.leg).deviation,
      predictedMeters: predictRouteMeters(location, fix, elapsedSeconds),
      reachMeters:
        getReachMeters(route, toRouteMeters(location), elapsedSeconds) +
        slackMeters,
    };
  });

  function continueParent(
    parent: (typeof parents)[number],
    candidate: Candidate,
  ): Hypothesis[] {
    const speedDeviation = Math.max(
      parent.speedDeviation,
      getSpeedModel(candidate.routeLeg.leg).deviation,
    );
    const variance =
      parent.hypothesis.variance + (speedDeviation * elapsedSeconds) ** 2;
    const innovationMeters = toRouteMeters(candidate) - parent.predictedMeters;
    const innovationCost = innovationMeters ** 2 / (variance + fixVariance);
    if (
      toRouteMeters(candidate) > parent.reachMeters ||
      innovationCost > MAX_INNOVATION_COST
    ) {
      return [];
    }

    const gain = variance / (variance + fixVariance);
    const { routeLeg, offsetMeters } = locateRouteMeters(
      route,
      parent.predictedMeters + gain * innovationMeters,
    );
    return [
      {
        legKey: routeLeg.key,
        offsetMeters,
        variance: (1 - gain) * variance,
        cost:
          parent.hypothesis.cost + weight * (candidate.cost + innovationCost),
      },
    ];
  }

  const children = sortByCost(
    listCandidates(route, fix, errorMeters).flatMap(candidate =>
      sortByCost(
        parents.flatMap(parent => continueParent(parent, candidate)),
      ).slice(0, 1),
    ),
  );
  return children
    .slice(0, MAX_HYPOTHESIS_COUNT)
    .map(child => ({ ...child, cost: child.cost - children[0].cost }))
    .filter(({ cost }) => cost <= MAX_COST);
}

function sortByCost(hypotheses: Hypothesis[]): Hypothesis[] {
  return hypotheses.sort((first, second) => first.cost - second.cost);
}
