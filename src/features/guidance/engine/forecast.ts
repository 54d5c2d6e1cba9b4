import { MINUTE_MS, SECOND_MS } from '../../../constants/time';
import {
  getPlannedTimeMs,
  hasFixedStart,
  isStreetLeg,
  type Route,
  type RouteLeg,
  type RouteLocation,
} from './route';
import type { GuidanceProblem } from './types';

/** Within this, the itinerary's arrival time is as good as our estimate, and steadier. */
const ON_TIME_TOLERANCE_MS = MINUTE_MS;
/** Hurrying makes up this much. */
const LATENESS_TOLERANCE_MS = 45 * SECOND_MS;
const OVERDUE_MS = { realtime: 2 * MINUTE_MS, scheduled: 5 * MINUTE_MS };

/** The last known state, from which everything later is predicted. */
export interface Anchor extends RouteLocation {
  timeMs: number;
  isUnderway: boolean;
  enteredAtMs: number;
}

export interface LegForecast {
  routeLeg: RouteLeg;
  /** When the user is at the start of the leg. */
  readyMs: number;
  /** Added to a planned time within the leg, it gives the predicted one. */
  shiftMs: number;
  endMs: number;
  problemType: GuidanceProblem['type'] | null;
}

function findBoardingProblemType(
  { leg, startMs }: RouteLeg,
  readyMs: number,
  nowMs: number | null,
): GuidanceProblem['type'] | null {
  if (!hasFixedStart(leg)) {
    return null;
  }

  const toleranceMs =
    leg.connection?.state === 'missed' ? 0 : LATENESS_TOLERANCE_MS;
  if (readyMs > startMs + toleranceMs) {
    return 'missedConnection';
  }
  const overdueMs = leg.trip?.realtime
    ? OVERDUE_MS.realtime
    : OVERDUE_MS.scheduled;
  return nowMs !== null && nowMs > startMs + overdueMs
    ? 'departureOverdue'
    : null;
}

function findServiceProblemType({
  leg,
}: RouteLeg): GuidanceProblem['type'] | null {
  if (leg.trip?.cancelled) {
    return 'legCancelled';
  }
  return leg.rental?.isAvailable === false ? 'rentalUnavailable' : null;
}

function getEndMs(
  { leg, endMs, stopTimesMs }: RouteLeg,
  shiftMs: number,
): number {
  const estimateMs = stopTimesMs[stopTimesMs.length - 1] + shiftMs;
  return !isStreetLeg(leg) &&
    Math.abs(estimateMs - endMs) <= ON_TIME_TOLERANCE_MS
    ? endMs
    : estimateMs;
}

function forecastCurrentLeg(anchor: Anchor): LegForecast {
  const { routeLeg, timeMs, isUnderway, enteredAtMs } = anchor;
  const isStreet = isStreetLeg(routeLeg.leg);
  const isMoving = isUnderway || (isStreet && routeLeg.index > 0);
  const delayMs =
    timeMs -
    (isUnderway || isStreet ? getPlannedTimeMs(anchor) : routeLeg.startMs);
  const shiftMs = isMoving ? delayMs : Math.max(0, delayMs);

  return {
    routeLeg,
    readyMs: enteredAtMs,
    shiftMs,
    endMs: getEndMs(routeLeg, shiftMs),
    problemType: isUnderway
      ? findUnderwayProblemType(routeLeg, shiftMs)
      : (findServiceProblemType(routeLeg) ??
        findBoardingProblemType(routeLeg, enteredAtMs, timeMs)),
  };
}

/** A cancellation concerns the user on the planned vehicle only, and a taken rental needs only its dock. */
function findUnderwayProblemType(
  { leg }: RouteLeg,
  shiftMs: number,
): GuidanceProblem['type'] | null {
  if (leg.trip?.cancelled && Math.abs(shiftMs) <= OVERDUE_MS.scheduled) {
    return 'legCancelled';
  }
  return leg.rental?.docksAvailable === 0 ? 'rentalUnavailable' : null;
}

function forecastNextLeg(
  routeLeg: RouteLeg,
  previous: LegForecast,
): LegForecast {
  const readyMs = previous.endMs;
  // A leg without a fixed start keeps its planned wait.
  const shiftMs = hasFixedStart(routeLeg.leg)
    ? Math.max(0, readyMs - routeLeg.startMs)
    : readyMs - previous.routeLeg.endMs;

  return {
    routeLeg,
    readyMs,
    shiftMs,
    endMs: getEndMs(routeLeg, shiftMs),
    problemType:
      findServiceProblemType(routeLeg) ??
      findBoardingProblemType(routeLeg, readyMs, null),
  };
}

/** From the anchor's leg to the last leg, or to the first one with a problem. */
export function forecastLegs(route: Route, anchor: Anchor): LegForecast[] {
  const forecasts = [forecastCurrentLeg(anchor)];

  for (const routeLeg of route.slice(anchor.routeLeg.index + 1)) {
    const previous = forecasts[forecasts.length - 1];
    if (previous.problemType !== null) {
      break;
    }
    forecasts.push(forecastNextLeg(routeLeg, previous));
  }
  return forecasts;
}
