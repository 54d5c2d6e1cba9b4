import { MINUTE_MS, SECOND_MS } from '../../../constants/time';
import type { PositionFix } from '../../../services';
import { getMarginMeters } from './candidates';
import { clampValue } from './path';
import {
  isBoardingLeg,
  isContinuationLeg,
  locateLegOffset,
  locateRouteMeters,
  toRouteMeters,
  type Route,
  type RouteLeg,
  type RouteLocation,
} from './route';
import type { Hypothesis, LegOffset, Track } from './types';

export const MAX_WALKING_SPEED_METERS_PER_SECOND = 3;

/** A hypothesis within this cost of the best one is still plausible. */
const MAX_PLAUSIBLE_COST = 8;
const SPEED_SMOOTHING_SECONDS = 10;
const MIN_ARRIVAL_RADIUS_METERS = 20;

export function getElapsedSeconds(fromMs: number, fix: PositionFix): number {
  return Math.max(1, (fix.timeMs - fromMs) / SECOND_MS);
}

function getArrivalRadiusMeters(accuracyMeters: number): number {
  return Math.max(MIN_ARRIVAL_RADIUS_METERS, accuracyMeters);
}

/** Enters a leg just before its start, and returns to an earlier one only from well before it. */
function selectLeg(
  route: Route,
  meters: number,
  accuracyMeters: number,
  previous: Track | null,
): RouteLeg {
  const { routeLeg } = locateRouteMeters(
    route,
    meters + getArrivalRadiusMeters(accuracyMeters),
  );
  const previousLeg = previous && locateLegOffset(route, previous).routeLeg;

  return previousLeg &&
    previousLeg.index > routeLeg.index &&
    meters > previousLeg.startMeters - 2 * getMarginMeters(accuracyMeters)
    ? previousLeg
    : routeLeg;
}

function detectUnderway(
  { routeLeg, offsetMeters }: RouteLocation,
  fix: PositionFix,
  speedMetersPerSecond: number,
  wasUnderway: boolean,
): boolean {
  const marginMeters = Math.min(
    getMarginMeters(fix.accuracyMeters),
    routeLeg.stopOffsets[1] / 2,
  );

  if (isContinuationLeg(routeLeg.leg)) {
    return true;
  }
  if (wasUnderway) {
    return offsetMeters > marginMeters / 3;
  }
  if (offsetMeters <= marginMeters) {
    return false;
  }
  // Walking along the line's street is not boarding.
  return (
    !isBoardingLeg(routeLeg.leg) ||
    speedMetersPerSecond > MAX_WALKING_SPEED_METERS_PER_SECOND ||
    (fix.timeMs > routeLeg.startMs - MINUTE_MS &&
      offsetMeters > 2 * marginMeters)
  );
}

/** Cues cannot be taken back, so a plausible hypothesis well behind the best one comes first. */
function orderCautiously(
  route: Route,
  hypotheses: Hypothesis[],
  previous: Track | null,
  fix: PositionFix,
): Hypothesis[] {
  if (!previous) {
    return hypotheses;
  }

  const getMeters = (offset: LegOffset): number =>
    toRouteMeters(locateLegOffset(route, offset));
  const marginMeters = getMarginMeters(fix.accuracyMeters);
  const alternative = hypotheses.find(
    hypothesis =>
      hypothesis.cost <= MAX_PLAUSIBLE_COST &&
      getMeters(hypothesis) < getMeters(hypotheses[0]) - marginMeters &&
      getMeters(hypothesis) >
        getMeters(previous.hypotheses[0]) - marginMeters / 2,
  );

  return alternative
    ? [
        alternative,
        ...hypotheses.filter(hypothesis => hypothesis !== alternative),
      ]
    : hypotheses;
}

export function buildTrack(
  route: Route,
  previous: Track | null,
  rankedHypotheses: Hypothesis[],
  fix: PositionFix,
): Track {
  const hypotheses = orderCautiously(route, rankedHypotheses, previous, fix);
  const meters = toRouteMeters(locateLegOffset(route, hypotheses[0]));
  const routeLeg = selectLeg(route, meters, fix.accuracyMeters, previous);
  const offsetMeters = clampValue(
    meters - routeLeg.startMeters,
    0,
    routeLeg.path.lengthMeters,
  );
  const speedMetersPerSecond = previous
    ? smoothSpeed(route, previous, meters, fix)
    : 0;

  const previousOnLeg = previous?.legKey === routeLeg.key ? previous : null;
  const wasUnderway = previousOnLeg?.isUnderway ?? false;
  const isUnderway = detectUnderway(
    { routeLeg, offsetMeters },
    fix,
    speedMetersPerSecond,
    wasUnderway,
  );
  const isAdvancing =
    isUnderway && speedMetersPerSecond > MAX_WALKING_SPEED_METERS_PER_SECOND;

  return {
    legKey: routeLeg.key,
    offsetMeters,
    timeMs: fix.timeMs,
    accuracyMeters: fix.accuracyMeters,
    speedMetersPerSecond,
    isUnderway,
    enteredAtMs: previousOnLeg?.enteredAtMs ?? fix.timeMs,
    advancedAtMs:
      previousOnLeg && !isAdvancing ? previousOnLeg.advancedAtMs : fix.timeMs,
    fromStopId: routeLeg.leg.from.stopId,
    hypotheses,
  };
}

function smoothSpeed(
  route: Route,
  previous: Track,
  meters: number,
  fix: PositionFix,
): number {
  const distanceMeters =
    meters - toRouteMeters(locateLegOffset(route, previous.hypotheses[0]));

  return (
    (previous.speedMetersPerSecond * SPEED_SMOOTHING_SECONDS + distanceMeters) /
    (SPEED_SMOOTHING_SECONDS + getElapsedSeconds(previous.timeMs, fix))
  );
}

/** Passing the destination in a vehicle is not arriving. */
export function isAtDestination(route: Route, track: Track): boolean {
  const remainingMeters =
    route[route.length - 1].endMeters -
    toRouteMeters(locateLegOffset(route, track));

  return (
    remainingMeters <= getArrivalRadiusMeters(track.accuracyMeters) &&
    track.speedMetersPerSecond <= MAX_WALKING_SPEED_METERS_PER_SECOND
  );
}

/** When the platform changes during the wait, the user is back on the walk that leads to it. */
export function reconcileTrack(
  route: Route,
  track: Track | null,
): Track | null {
  if (!track || track.isUnderway) {
    return track;
  }

  const { leg, index } = locateLegOffset(route, track).routeLeg;
  const walk = route[index - 1];
  if (leg.from.stopId === track.fromStopId || walk?.leg.mode !== 'walk') {
    return track;
  }

  const start = { legKey: walk.key, offsetMeters: 0 };
  return {
    ...track,
    ...start,
    enteredAtMs: track.timeMs,
    fromStopId: walk.leg.from.stopId,
    hypotheses: [{ ...start, variance: walk.path.lengthMeters ** 2, cost: 0 }],
  };
}
