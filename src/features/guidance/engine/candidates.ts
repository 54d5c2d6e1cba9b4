import { MINUTE_MS } from '../../../constants/time';
import type { PositionFix } from '../../../services';
import { listProjections } from './path';
import {
  hasFixedStart,
  isStreetLeg,
  type Route,
  type RouteLocation,
} from './route';

const IMPLAUSIBLE_COST = 4;
const EARLY_BOARDING_MS = 2 * MINUTE_MS;
/** The map itself is no better. */
const MIN_ERROR_METERS = 10;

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
  return (
    hasFixedStart(routeLeg.leg) &&
    fix.timeMs < routeLeg.startMs - EARLY_BOARDING_MS &&
    offsetMeters > marginMeters
  );
}

export function listCandidates(
  route: Route,
  fix: PositionFix,
  currentLegKey: number,
): Candidate[] {
  const errorMeters = getErrorMeters(fix);

  return route.flatMap(routeLeg =>
    listProjections(
      routeLeg.path,
      fix,
      getMatchRadiusMeters(fix.accuracyMeters),
    ).map(({ offsetMeters, distanceMeters, toleranceMeters }) => {
      const spreadMeters = Math.hypot(errorMeters, toleranceMeters / 3);
      const location = { routeLeg, offsetMeters };

      return {
        ...location,
        cost:
          (distanceMeters / spreadMeters) ** 2 +
          2 * Math.log(spreadMeters / errorMeters) +
          (isImplausible(location, fix, currentLegKey) ? IMPLAUSIBLE_COST : 0),
      };
    }),
  );
}
