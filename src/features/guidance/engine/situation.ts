import { MINUTE_MS } from '../../../constants/time';
import { FIX_TIMEOUT_MS, isDeviationConfirmed } from './applyFix';
import { forecastLegs, type Anchor, type LegForecast } from './forecast';
import { getMarginMeters } from './candidates';
import {
  getPlannedOffsetMeters,
  isBoardingLeg,
  isContinuationLeg,
  locateLegOffset,
  type Route,
  type RouteLocation,
} from './route';
import { reconcileTrack } from './track';
import type { GuidanceProgress, GuidanceStatus, Track } from './types';

/** During a shorter outage the prediction neither boards, alights nor arrives. */
const SHORT_OUTAGE_MS = 2 * MINUTE_MS;
/** The estimate overshoots when a vehicle halts, and an early cue makes the user alight too soon. */
const STOP_MARGIN_FACTOR = 1.7;

interface Location extends RouteLocation {
  isUnderway: boolean;
  isArrived: boolean;
}

/** Where the user is now, and what follows from it. */
export interface Situation extends Location {
  route: Route;
  source: GuidanceStatus['source'];
  /** From the anchor's leg, which a prediction may have left behind. */
  forecasts: LegForecast[];
  /** How far past a stop counts as having left it. Infinite for a prediction, which takes half the hop. */
  marginMeters: number;
}

function getAnchor(
  route: Route,
  track: Track | null,
  { deviation }: GuidanceProgress,
): Anchor {
  const anchor = track
    ? {
        ...locateLegOffset(route, track),
        timeMs: track.timeMs,
        isUnderway: track.isUnderway,
        enteredAtMs: track.enteredAtMs,
      }
    : {
        routeLeg: route[0],
        offsetMeters: 0,
        timeMs: route[0].startMs,
        isUnderway: false,
        enteredAtMs: route[0].startMs,
      };

  // Time spent off the route is not progress along it.
  return isDeviationConfirmed(deviation)
    ? { ...anchor, timeMs: deviation.lastFixMs }
    : anchor;
}

function predictLocation(
  route: Route,
  anchor: Anchor,
  forecasts: LegForecast[],
  nowMs: number,
  isShortOutage: boolean,
): Location {
  const { routeLeg, shiftMs, endMs, problemType } =
    forecasts.find(
      (forecast, index) =>
        index === forecasts.length - 1 ||
        nowMs < forecast.endMs ||
        (isShortOutage &&
          !isContinuationLeg(forecasts[index + 1].routeLeg.leg)),
    ) ?? forecasts[0];

  const wasUnderway = routeLeg === anchor.routeLeg && anchor.isUnderway;
  const isHeld =
    problemType !== null || (isShortOutage && isBoardingLeg(routeLeg.leg));
  const isUnderway =
    wasUnderway ||
    isContinuationLeg(routeLeg.leg) ||
    (!isHeld && nowMs >= routeLeg.startMs + shiftMs);

  return {
    routeLeg,
    offsetMeters: isUnderway
      ? getPlannedOffsetMeters(routeLeg, nowMs - shiftMs)
      : 0,
    isUnderway,
    isArrived:
      routeLeg.index === route.length - 1 &&
      !isHeld &&
      !isShortOutage &&
      nowMs >= endMs,
  };
}

export function getSituation(
  route: Route,
  progress: GuidanceProgress,
  nowMs: number,
): Situation {
  const track = reconcileTrack(route, progress.track);
  const anchor = getAnchor(route, track, progress);
  const forecasts = forecastLegs(route, anchor);
  const hasAnyFix = track !== null || isDeviationConfirmed(progress.deviation);
  const outageMs = hasAnyFix ? nowMs - anchor.timeMs : Infinity;

  if (progress.hasArrived || outageMs <= FIX_TIMEOUT_MS) {
    return {
      route,
      forecasts,
      source: 'position',
      marginMeters:
        STOP_MARGIN_FACTOR * getMarginMeters(track?.accuracyMeters ?? 0),
      routeLeg: anchor.routeLeg,
      offsetMeters: anchor.offsetMeters,
      isUnderway: anchor.isUnderway,
      isArrived: progress.hasArrived,
    };
  }
  return {
    route,
    forecasts,
    source: 'schedule',
    marginMeters: Infinity,
    ...predictLocation(
      route,
      anchor,
      forecasts,
      nowMs,
      outageMs <= SHORT_OUTAGE_MS,
    ),
  };
}

export function findForecast(
  { forecasts }: Situation,
  legIndex: number,
): LegForecast | undefined {
  return forecasts.find(({ routeLeg }) => routeLeg.index === legIndex);
}
