import { SECOND_MS } from '../../../constants/time';
import type { PositionFix } from '../../../services';
import { getDistanceMeters } from '../../../utils/geometry';
import { getMarginMeters, getMatchRadiusMeters } from './candidates';
import { getReachMeters, updateHypotheses } from './matching';
import { getPointAt } from './path';
import {
  getPlannedTimeMs,
  isContinuationLeg,
  isLineLeg,
  locateLegOffset,
  toRouteMeters,
  type Route,
} from './route';
import {
  buildTrack,
  getElapsedSeconds,
  isAtDestination,
  MAX_WALKING_SPEED_METERS_PER_SECOND,
} from './track';
import type {
  Deviation,
  GuidanceProgress,
  Hypothesis,
  LegOffset,
  Track,
} from './types';

/** An older fix no longer tells where the user is. */
export const FIX_TIMEOUT_MS = 10 * SECOND_MS;

const MAX_ACCURACY_METERS = 100;
const DEVIATION_CONFIRMATION_MS = 20 * SECOND_MS;
/** A shorter jump is an outlier. */
const JUMP_CONFIRMATION_MS = 5 * SECOND_MS;
/** How far a vehicle can follow the walk from the alighting stop and still count as passing it. */
const MAX_OVERSHOOT_METERS = 500;

/** Matches `fix` to the whole route, and prefers the point nearest to `origin`. */
function searchRoute(
  route: Route,
  { legKey, offsetMeters }: LegOffset,
  fix: PositionFix,
): Hypothesis[] {
  const variance = (route[route.length - 1].endMeters / 3) ** 2;
  return updateHypotheses(
    route,
    { legKey, hypotheses: [{ legKey, offsetMeters, variance, cost: 0 }] },
    fix,
    1,
  );
}

export function isDeviationConfirmed(
  deviation: Deviation | null,
): deviation is Deviation {
  return (
    deviation !== null &&
    deviation.lastFixMs - deviation.startMs >= DEVIATION_CONFIRMATION_MS
  );
}

/** The straight distance from the track to `fix`, less what noise explains. */
function getDisplacementMeters(
  route: Route,
  track: Track,
  fix: PositionFix,
): number {
  const { routeLeg, offsetMeters } = locateLegOffset(route, track);

  return (
    getDistanceMeters(getPointAt(routeLeg.path, offsetMeters), fix) -
    getMatchRadiusMeters(fix.accuracyMeters)
  );
}

/** Fixes that stay farther away than the user can have travelled show that the track is wrong. */
function isTrackRefuted(
  route: Route,
  track: Track,
  deviation: Deviation | null,
  fix: PositionFix,
): boolean {
  const meters = toRouteMeters(locateLegOffset(route, track));
  const reachMeters = getReachMeters(
    route,
    meters,
    getElapsedSeconds(track.timeMs, fix),
  );

  return (
    deviation !== null &&
    fix.timeMs - deviation.startMs >= JUMP_CONFIRMATION_MS &&
    getDisplacementMeters(route, track, fix) > reachMeters - meters
  );
}

function matchFix(
  route: Route,
  { track, deviation }: GuidanceProgress,
  fix: PositionFix,
): Hypothesis[] {
  if (!track) {
    return searchRoute(route, { legKey: route[0].key, offsetMeters: 0 }, fix);
  }

  const hypotheses = updateHypotheses(
    route,
    track,
    fix,
    getElapsedSeconds(track.timeMs, fix),
  );
  return hypotheses.length === 0 && isTrackRefuted(route, track, deviation, fix)
    ? searchRoute(route, track, fix)
    : hypotheses;
}

/** The line leg from whose alighting stop the user moves away faster than on foot. */
function findPassedLegKey(
  route: Route,
  track: Track,
  fix: PositionFix,
): number | null {
  const location = locateLegOffset(route, track);
  const elapsedSeconds = getElapsedSeconds(track.timeMs, fix);
  if (
    getDisplacementMeters(route, track, fix) <=
    elapsedSeconds * MAX_WALKING_SPEED_METERS_PER_SECOND
  ) {
    return null;
  }

  const passedLeg = route.find(({ leg, index, endMeters, endMs }) => {
    const overshootMeters = toRouteMeters(location) - endMeters;
    const isEndReached =
      index === location.routeLeg.index
        ? overshootMeters > -getMarginMeters(fix.accuracyMeters) ||
          getPlannedTimeMs(location) + elapsedSeconds * SECOND_MS > endMs
        : overshootMeters >= 0 && overshootMeters < MAX_OVERSHOOT_METERS;
    const isAlighting =
      index === route.length - 1 || !isContinuationLeg(route[index + 1].leg);

    return isLineLeg(leg) && isAlighting && isEndReached;
  });
  return passedLeg?.key ?? null;
}

function extendDeviation(
  route: Route,
  { track, deviation }: GuidanceProgress,
  fix: PositionFix,
): Deviation {
  const isContinuous =
    deviation !== null && fix.timeMs - deviation.lastFixMs <= FIX_TIMEOUT_MS;
  const previous =
    isContinuous || isDeviationConfirmed(deviation) ? deviation : null;

  return {
    startMs: previous?.startMs ?? fix.timeMs,
    lastFixMs: fix.timeMs,
    passedLegKey: isDeviationConfirmed(previous)
      ? previous.passedLegKey
      : track && findPassedLegKey(route, track, fix),
  };
}

export function applyFix(
  route: Route,
  progress: GuidanceProgress,
  fix: PositionFix,
  nowMs: number,
): GuidanceProgress {
  if (
    progress.hasArrived ||
    fix.accuracyMeters > MAX_ACCURACY_METERS ||
    nowMs - fix.timeMs > FIX_TIMEOUT_MS
  ) {
    return progress;
  }

  const hypotheses = matchFix(route, progress, fix);
  if (hypotheses.length === 0) {
    return { ...progress, deviation: extendDeviation(route, progress, fix) };
  }

  const track = buildTrack(route, progress.track, hypotheses, fix);
  return {
    ...progress,
    track,
    deviation: null,
    hasArrived: isAtDestination(route, track),
  };
}
