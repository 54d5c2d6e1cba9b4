import {
  isContinuationLeg,
  type Route,
  type RouteLeg,
  type RouteLocation,
} from './route';

export interface ServedStop extends RouteLocation {
  /** Index in `intermediateStops`: -1 for the boarding stop, their count for the end of the leg. */
  stopIndex: number;
}

/** The stops at which the vehicle of `routeLeg` halts, from boarding to alighting, across continuations. */
export function listServedStops(
  route: Route,
  routeLeg: RouteLeg,
): ServedStop[] {
  let firstIndex = routeLeg.index;
  let lastIndex = routeLeg.index;
  while (firstIndex > 0 && isContinuationLeg(route[firstIndex].leg)) {
    firstIndex -= 1;
  }
  while (
    lastIndex + 1 < route.length &&
    isContinuationLeg(route[lastIndex + 1].leg)
  ) {
    lastIndex += 1;
  }

  return [
    { routeLeg: route[firstIndex], offsetMeters: 0, stopIndex: -1 },
    ...route.slice(firstIndex, lastIndex + 1).flatMap(listStopsAfterStart),
  ];
}

function listStopsAfterStart(routeLeg: RouteLeg): ServedStop[] {
  return routeLeg.stopOffsets
    .slice(1)
    .map((offsetMeters, stopIndex) => ({ routeLeg, offsetMeters, stopIndex }))
    .filter(
      ({ stopIndex }) =>
        !routeLeg.leg.trip?.intermediateStops[stopIndex]?.cancelled,
    );
}

/** The route meters from which `stops[index]` counts as left behind: at most halfway to the next stop. */
export function getDepartedMeters(
  stops: ServedStop[],
  index: number,
  marginMeters: number,
): number {
  const [meters, nextMeters] = [stops[index], stops[index + 1]].map(
    ({ routeLeg, offsetMeters }) => routeLeg.startMeters + offsetMeters,
  );
  return meters + Math.min(marginMeters, (nextMeters - meters) / 2);
}

/** The first stop that is not left behind. The alighting stop never is. */
export function findNextStopIndex(
  stops: ServedStop[],
  meters: number,
  marginMeters: number,
): number {
  return stops.findIndex(
    (_, index) =>
      index === stops.length - 1 ||
      meters < getDepartedMeters(stops, index, marginMeters),
  );
}
