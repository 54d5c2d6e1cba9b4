import { MINUTE_MS } from '../../../constants/time';
import type { PositionFix } from '../../../services';
import { listProjections } from './path';
import {
  hasFixedStart,
  isContinuationLeg,
  isStreetLeg,
  type Route,
  type RouteLeg,
  type RouteLocation,
} from './route';

const IMPLAUSIBLE_COST = 4;
const EARLY_BOARDING_MS = 2 * MINUTE_MS;
/** The map itself is no better. */
const MIN_ERROR_METERS = 10;
/** This far along a leg, a user who has not reached its start may still be on foot nearby. */
const APPROACH_ZONE_METERS = 500;

/** A projection of the fix, with the cost that does not depend on earlier fixes. */
export interface Candidate extends RouteLocation {
  cost: number;
}

/** How far past a point an estimate must be to show that the user has left it. */
export function getMarginMeters(accuracyMeters: number): number {
  return Math.max(40, 3 * accuracyMeters);
}

/** A fix farther than this from the path does not match it. */
export function getMatchRadiusMeters(accuracyMeters: number): number {
  return 50 + 2.5 * accuracyMeters;
}

export function getErrorMeters(fix: PositionFix): number {
  return Math.max(MIN_ERROR_METERS, fix.accuracyMeters);
}

function isBeforeDeparture(
  { leg, startMs }: RouteLeg,
  fix: PositionFix,
): boolean {
  return hasFixedStart(leg) && fix.timeMs < startMs - EARLY_BOARDING_MS;
}

/** On a vehicle well before its departure, or on one that the user has left. */
function isImplausible(
  { routeLeg, offsetMeters }: RouteLocation,
  fix: PositionFix,
  currentLegKey: number,
): boolean {
  const marginMeters = getMarginMeters(fix.accuracyMeters);

  if (routeLeg.key < currentLegKey) {
    return (
      !isStreetLeg(routeLeg.leg) &&
      offsetMeters < routeLeg.path.lengthMeters - marginMeters / 2
    );
  }
  return isBeforeDeparture(routeLeg, fix) && offsetMeters > marginMeters;
}

/**
 * A path's tolerance describes where its vehicle may run, and not where the user boards it. Until
 * the user has reached the leg, it applies neither near the start nor before the departure.
 */
function isToleranceApplicable(
  { routeLeg, offsetMeters }: RouteLocation,
  fix: PositionFix,
  currentLegKey: number,
): boolean {
  if (routeLeg.key <= currentLegKey || isContinuationLeg(routeLeg.leg)) {
    return true;
  }
  return (
    offsetMeters > APPROACH_ZONE_METERS && !isBeforeDeparture(routeLeg, fix)
  );
}

export function listCandidates(
  route: Route,
  fix: PositionFix,
  currentLegKey: number,
): Candidate[] {
  const errorMeters = getErrorMeters(fix);
  const radiusMeters = getMatchRadiusMeters(fix.accuracyMeters);

  return route.flatMap(routeLeg =>
    listProjections(routeLeg.path, fix, radiusMeters).flatMap(
      ({ offsetMeters, distanceMeters, toleranceMeters }) => {
        const location = { routeLeg, offsetMeters };
        if (
          distanceMeters > radiusMeters &&
          !isToleranceApplicable(location, fix, currentLegKey)
        ) {
          return [];
        }

        const spreadMeters = Math.hypot(errorMeters, toleranceMeters / 3);
        return {
          ...location,
          cost:
            (distanceMeters / spreadMeters) ** 2 +
            2 * Math.log(spreadMeters / errorMeters) +
            (isImplausible(location, fix, currentLegKey)
              ? IMPLAUSIBLE_COST
              : 0),
        };
      },
    ),
  );
}
