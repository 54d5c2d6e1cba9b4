import { CAN_ENTER, CAN_EXIT, IS_INACCESSIBLE_STOP } from './callTable.js';
import type { SearchPass } from './searchPass.js';
import type { SearchRoute } from './searchRoute.js';
import { toPatternPosition } from './timeAxis.js';

export function isRouteAllowed(
  { network, blockingFlags }: SearchPass,
  route: SearchRoute,
): boolean {
  return (
    (network.calls.flags[route.firstCall] &
      blockingFlags &
      ~IS_INACCESSIBLE_STOP) ===
    0
  );
}

function isBoardingAllowed(
  { query, network }: SearchPass,
  route: SearchRoute,
  runIndex: number,
  searchPosition: number,
): boolean {
  const run = route.runs[runIndex];
  const position = toPatternPosition(
    network.axis,
    route.stopCount,
    searchPosition,
  );
  const { isOnDemand, bookingRuleId } = route.pattern.stops[position];
  if (!query.modes.includes(isOnDemand ? 'ondemand' : route.mode)) {
    return false;
  }
  if (!isOnDemand || !query.isBookable) {
    return true;
  }

  return query.isBookable({
    feedIndex:
      network.data.timetable.routes[route.pattern.routeIndex].feedIndex,
    bookingRuleId,
    serviceDay: run.serviceDay,
    departureSeconds: run.getScheduledDeparture(position),
  });
}

export function canEnter(
  pass: SearchPass,
  route: SearchRoute,
  runIndex: number,
  position: number,
): boolean {
  const flags = pass.network.calls.flags[route.firstCall + position];
  return (
    (flags & (CAN_ENTER | pass.blockingFlags)) === CAN_ENTER &&
    (!route.hasOnDemandCalls ||
      pass.query.isArriveBy ||
      isBoardingAllowed(pass, route, runIndex, position))
  );
}

export function canExit(
  pass: SearchPass,
  route: SearchRoute,
  runIndex: number,
  position: number,
): boolean {
  const flags = pass.network.calls.flags[route.firstCall + position];
  return (
    (flags & (CAN_EXIT | pass.blockingFlags)) === CAN_EXIT &&
    (!route.hasOnDemandCalls ||
      !pass.query.isArriveBy ||
      isBoardingAllowed(pass, route, runIndex, position))
  );
}
