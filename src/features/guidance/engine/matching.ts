import { SECOND_MS } from '../../../constants/time';
import type { PositionFix } from '../../../services';
import {
  getErrorMeters,
  getMarginMeters,
  listCandidates,
  type Candidate,
} from './candidates';
import {
  getPlannedOffsetMeters,
  getPlannedTimeMs,
  isBoardingLeg,
  isStreetLeg,
  locateLegOffset,
  locateRouteMeters,
  toRouteMeters,
  type Route,
} from './route';
import type { Hypothesis, Leg, Track } from './types';

const MAX_HYPOTHESIS_COUNT = 6;
const MAX_COST = 30;
/** Six standard deviations, squared. */
const MAX_INNOVATION_COST = 36;
const SHORTCUT_COST = 12;
/** Position errors persist, so fixes closer together than this count as partial evidence. */
const INDEPENDENT_FIX_SECONDS = 4;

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

/** A hypothesis, moved to the time of the fix. */
interface Prediction {
  hypothesis: Hypothesis;
  speedDeviation: number;
  meters: number;
  reachMeters: number;
}

/** Moves at the planned speed within the leg, except while waiting at its start. */
function predictHypothesis(
  route: Route,
  hypothesis: Hypothesis,
  fix: PositionFix,
  elapsedSeconds: number,
): Prediction {
  const location = locateLegOffset(route, hypothesis);
  const { routeLeg, offsetMeters } = location;
  const isWaiting =
    isBoardingLeg(routeLeg.leg) &&
    offsetMeters < getMarginMeters(fix.accuracyMeters);
  const plannedTimeMs = getPlannedTimeMs(location) + elapsedSeconds * SECOND_MS;
  const slackMeters =
    3 * Math.sqrt(hypothesis.variance + getErrorMeters(fix) ** 2);

  return {
    hypothesis,
    speedDeviation: getSpeedModel(routeLeg.leg).deviation,
    meters:
      routeLeg.startMeters +
      (isWaiting
        ? offsetMeters
        : getPlannedOffsetMeters(routeLeg, plannedTimeMs)),
    reachMeters:
      getReachMeters(route, toRouteMeters(location), elapsedSeconds) +
      slackMeters,
  };
}

/** The Kalman update. Null when `prediction` cannot explain `candidate`. */
function correctPrediction(
  route: Route,
  prediction: Prediction,
  candidate: Candidate,
  fix: PositionFix,
  elapsedSeconds: number,
): Hypothesis | null {
  const speedDeviation = Math.max(
    prediction.speedDeviation,
    getSpeedModel(candidate.routeLeg.leg).deviation,
  );
  const variance =
    prediction.hypothesis.variance + (speedDeviation * elapsedSeconds) ** 2;
  const totalVariance = variance + getErrorMeters(fix) ** 2;
  const innovationMeters = toRouteMeters(candidate) - prediction.meters;
  const innovationCost = innovationMeters ** 2 / totalVariance;
  if (
    toRouteMeters(candidate) > prediction.reachMeters ||
    innovationCost > MAX_INNOVATION_COST
  ) {
    return null;
  }

  const gain = variance / totalVariance;
  const weight = Math.min(1, elapsedSeconds / INDEPENDENT_FIX_SECONDS);
  const { routeLeg, offsetMeters } = locateRouteMeters(
    route,
    prediction.meters + gain * innovationMeters,
  );
  return {
    legKey: routeLeg.key,
    offsetMeters,
    variance: (1 - gain) * variance,
    cost:
      prediction.hypothesis.cost + weight * (candidate.cost + innovationCost),
  };
}

/** On a street the user can cut a bend. Such a hypothesis needs several fixes to overtake `best`. */
function listShortcuts(
  candidates: Candidate[],
  best: Hypothesis | undefined,
  fix: PositionFix,
): Hypothesis[] {
  if (!best) {
    return [];
  }

  return candidates
    .filter(
      ({ routeLeg, offsetMeters }) =>
        routeLeg.key === best.legKey &&
        isStreetLeg(routeLeg.leg) &&
        Math.abs(offsetMeters - best.offsetMeters) >
          getMarginMeters(fix.accuracyMeters),
    )
    .map(({ offsetMeters }) => ({
      legKey: best.legKey,
      offsetMeters,
      variance: getErrorMeters(fix) ** 2,
      cost: best.cost + SHORTCUT_COST,
    }));
}

function sortByCost(hypotheses: Hypothesis[]): Hypothesis[] {
  return hypotheses.sort((first, second) => first.cost - second.cost);
}

/** Keeps the best, and at most two near one another, so that a winding street cannot fill the list. */
function pruneHypotheses(
  hypotheses: Hypothesis[],
  fix: PositionFix,
): Hypothesis[] {
  const kept: Hypothesis[] = [];

  for (const hypothesis of sortByCost(hypotheses)) {
    const cost = hypothesis.cost - hypotheses[0].cost;
    const neighbours = kept.filter(
      ({ legKey, offsetMeters }) =>
        legKey === hypothesis.legKey &&
        Math.abs(offsetMeters - hypothesis.offsetMeters) < getErrorMeters(fix),
    );

    if (cost <= MAX_COST && neighbours.length < 2) {
      kept.push({ ...hypothesis, cost });
    }
  }
  return kept.slice(0, MAX_HYPOTHESIS_COUNT);
}

/**
 * One step of a Viterbi search whose states are one-dimensional Kalman filters: each projection
 * of `fix` continues the hypothesis that explains it best. Best first; empty when none does.
 */
export function updateHypotheses(
  route: Route,
  { legKey, hypotheses }: Pick<Track, 'legKey' | 'hypotheses'>,
  fix: PositionFix,
  elapsedSeconds: number,
): Hypothesis[] {
  // While noise holds the best hypothesis behind the current leg, the user may still set off along it.
  const parents =
    hypotheses[0].legKey < legKey
      ? [...hypotheses, { ...hypotheses[0], legKey, offsetMeters: 0 }]
      : hypotheses;
  const predictions = parents.map(parent =>
    predictHypothesis(route, parent, fix, elapsedSeconds),
  );

  const candidates = listCandidates(route, fix, legKey);
  const children = candidates.flatMap(candidate =>
    sortByCost(
      predictions.flatMap(
        prediction =>
          correctPrediction(
            route,
            prediction,
            candidate,
            fix,
            elapsedSeconds,
          ) ?? [],
      ),
    ).slice(0, 1),
  );
  return pruneHypotheses(
    [...children, ...listShortcuts(candidates, sortByCost(children)[0], fix)],
    fix,
  );
}
