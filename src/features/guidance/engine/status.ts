import { MINUTE_MS } from '../../../constants/time';
import { isDeviationConfirmed } from './applyFix';
import { getPointAt } from './path';
import {
  hasFixedStart,
  isBoardingLeg,
  isFreeRouteLeg,
  isLineLeg,
  isStreetLeg,
  locateLegOffset,
  toRouteMeters,
  type Route,
} from './route';
import { findNextStopIndex, listServedStops } from './servedStops';
import { findForecast, type Situation } from './situation';
import type {
  Boarding,
  GuidancePhase,
  GuidanceProblem,
  GuidanceProgress,
  GuidanceStatus,
} from './types';

/** With a position the user may still be waiting for the next vehicle; without, nothing more is known. */
const END_DELAY_MS = { position: 60 * MINUTE_MS, schedule: 15 * MINUTE_MS };

function getStreetPhase({ routeLeg, offsetMeters }: Situation): GuidancePhase {
  const { stepOffsets } = routeLeg;
  const startedCount = stepOffsets.filter(
    stepOffset => stepOffset <= offsetMeters,
  ).length;

  return {
    type: 'street',
    stepIndex: startedCount > 0 ? startedCount - 1 : null,
    nextTurn:
      startedCount < stepOffsets.length
        ? {
            stepIndex: startedCount,
            distanceMeters: Math.round(
              stepOffsets[startedCount] - offsetMeters,
            ),
          }
        : null,
  };
}

function getOnBoardPhase(situation: Situation): GuidancePhase {
  const { route, routeLeg, marginMeters } = situation;
  const stops = listServedStops(route, routeLeg);
  const remainingStops = stops.slice(
    Math.max(
      1,
      findNextStopIndex(stops, toRouteMeters(situation), marginMeters),
    ),
  );
  const nextStop = remainingStops.find(stop => stop.routeLeg === routeLeg);

  return {
    type: 'onBoard',
    nextStopIndex:
      nextStop?.stopIndex ?? routeLeg.leg.trip?.intermediateStops.length ?? 0,
    remainingStopCount: isLineLeg(routeLeg.leg) ? remainingStops.length : null,
    alightingLegIndex: stops[stops.length - 1].routeLeg.index,
    delayMs:
      (findForecast(situation, routeLeg.index)?.endMs ?? routeLeg.endMs) -
      routeLeg.endMs,
  };
}

function getPhase(situation: Situation, nowMs: number): GuidancePhase {
  const { routeLeg, isUnderway, isArrived } = situation;

  if (isArrived) {
    return { type: 'arrived' };
  }
  if (!isStreetLeg(routeLeg.leg)) {
    return isUnderway ? getOnBoardPhase(situation) : { type: 'waiting' };
  }
  return routeLeg.index === 0 && !isUnderway && nowMs < routeLeg.startMs
    ? { type: 'beforeDeparture', leaveAtMs: routeLeg.startMs }
    : getStreetPhase(situation);
}

function findNextBoarding(
  situation: Situation,
  nowMs: number,
): Boarding | null {
  const { routeLeg: currentLeg, isUnderway, forecasts } = situation;
  const firstIndex = currentLeg.index + (isUnderway ? 1 : 0);
  const forecast = forecasts.find(
    ({ routeLeg }) =>
      routeLeg.index >= firstIndex && isBoardingLeg(routeLeg.leg),
  );
  if (!forecast) {
    return null;
  }

  const { leg, index, startMs } = forecast.routeLeg;
  return hasFixedStart(leg)
    ? {
        legIndex: index,
        departAtMs: startMs,
        spareMs: startMs - Math.max(nowMs, forecast.readyMs),
      }
    : {
        legIndex: index,
        departAtMs: startMs + forecast.shiftMs,
        spareMs: null,
      };
}

function findProblem(
  situation: Situation,
  { deviation }: GuidanceProgress,
  phase: GuidancePhase,
): GuidanceProblem | null {
  const { route, routeLeg, source, forecasts } = situation;
  if (phase.type === 'arrived') {
    return null;
  }

  if (isDeviationConfirmed(deviation)) {
    if (deviation.passedLegKey !== null) {
      const passed = locateLegOffset(route, {
        legKey: deviation.passedLegKey,
        offsetMeters: 0,
      });
      return { type: 'stopPassed', legIndex: passed.routeLeg.index };
    }
    if (
      source === 'position' &&
      phase.type !== 'beforeDeparture' &&
      !isFreeRouteLeg(routeLeg.leg)
    ) {
      return { type: 'offRoute', legIndex: routeLeg.index };
    }
  }

  const { problemType, routeLeg: lastLeg } = forecasts[forecasts.length - 1];
  return problemType && { type: problemType, legIndex: lastLeg.index };
}

/** Follows a user who is late and moving, but not one who stays put. */
function getExpiryMs(route: Route, { track }: GuidanceProgress): number {
  const arriveAtMs = route[route.length - 1].endMs;

  return track
    ? Math.max(arriveAtMs, track.advancedAtMs) + END_DELAY_MS.position
    : arriveAtMs + END_DELAY_MS.schedule;
}

export function buildStatus(
  situation: Situation,
  progress: GuidanceProgress,
  nowMs: number,
): GuidanceStatus {
  const { route, routeLeg, offsetMeters, source, forecasts } = situation;
  const phase = getPhase(situation, nowMs);
  const problem = findProblem(situation, progress, phase);
  const legEndTimesMs = route.map(({ index, endMs }) => {
    const forecast = findForecast(situation, index);
    if (index < forecasts[0].routeLeg.index) {
      return endMs;
    }
    return forecast?.problemType === null ? forecast.endMs : null;
  });
  const arriveAtMs =
    problem?.type === 'stopPassed' ? null : legEndTimesMs[route.length - 1];

  return {
    phase,
    legIndex: routeLeg.index,
    source,
    point: getPointAt(routeLeg.path, offsetMeters),
    legOffsetMeters: offsetMeters,
    legRemainingMeters: Math.round(routeLeg.path.lengthMeters - offsetMeters),
    legEndTimesMs,
    arriveAtMs,
    nextBoarding:
      phase.type === 'arrived' ? null : findNextBoarding(situation, nowMs),
    problem,
    isEnded: progress.hasArrived || nowMs > getExpiryMs(route, progress),
  };
}
