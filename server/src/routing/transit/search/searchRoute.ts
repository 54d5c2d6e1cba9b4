import type { LineMode } from '../../../model/transit.js';
import { getOrCreate, groupBy } from '../../../utils/collections.js';
import type { Run } from '../timetable/run.js';
import type { Pattern, Timetable } from '../timetable/types.js';
import { findNextRuns } from './nextRuns.js';
import type { TimeAxis } from './timeAxis.js';

/**
 * A route in RAPTOR's sense: runs of one pattern that serve the same stops, go on as the same
 * patterns and never catch up with one another. Its positions and runs are in the order of the
 * search's time axis.
 */
export interface SearchRoute {
  index: number;
  pattern: Pattern;
  mode: LineMode;
  hasOnDemandCalls: boolean;
  stopCount: number;
  runCount: number;
  runs: Run[];
  /** The wait before boarding, which is part of the runs' times. 0 for runs with exact times. */
  headwaySeconds: number;
  /** A headway period is one run that a path can shift later by up to this much. */
  maxShiftSeconds: number;
  /** Where the route lies in the arrays by call, and in those by run. */
  firstCall: number;
  lastCall: number;
  firstRun: number;
  /** Where findFirstRun starts: its last result. A binary search makes an earliest arrival 12 % slower. */
  runHint: number;
  /** By run index, the runs that the vehicle goes on as, with users aboard. */
  nextRuns: Map<number, RouteRun[]>;
  /** The routes that have a run of this one among their nextRuns. */
  previousRoutes: SearchRoute[];
}

export interface RouteRun {
  route: SearchRoute;
  runIndex: number;
}

function canFollow(previous: Run, next: Run): boolean {
  // Runs with the same timing and no closure keep the order that they have at the first stop.
  const comparedCount =
    next.getTimingKey() === previous.getTimingKey() &&
    next.closures.length + previous.closures.length === 0
      ? 1
      : next.pattern.stops.length;

  for (let position = 0; position < comparedCount; position++) {
    if (
      next.isSkipped(position) !== previous.isSkipped(position) ||
      next.stops[position].stopIndex !== previous.stops[position].stopIndex ||
      next.getArrival(position) <= previous.getArrival(position) ||
      next.getDeparture(position) <= previous.getDeparture(position)
    ) {
      return false;
    }
  }
  return previous.trip.headway === null && next.trip.headway === null;
}

function partitionRuns(runs: Run[]): Run[][] {
  const sortedRuns = runs.toSorted(
    (first, second) => first.getDeparture(0) - second.getDeparture(0),
  );
  const groups: Run[][] = [];

  for (const run of sortedRuns) {
    const group = groups.find(members =>
      canFollow(members[members.length - 1], run),
    );
    if (group) {
      group.push(run);
    } else {
      groups.push([run]);
    }
  }

  return groups;
}

function linkRoutes(routes: SearchRoute[], nextRuns: Map<Run, Run[]>): void {
  const routeRuns = new Map(
    routes.flatMap(route =>
      route.runs.map((run, runIndex) => [run, { route, runIndex }] as const),
    ),
  );

  for (const [run, { route, runIndex }] of routeRuns) {
    const successors = nextRuns.get(run) ?? [];
    for (const next of successors.flatMap(
      successor => routeRuns.get(successor) ?? [],
    )) {
      getOrCreate(route.nextRuns, runIndex, () => []).push(next);
      if (!next.route.previousRoutes.includes(route)) {
        next.route.previousRoutes.push(route);
      }
    }
  }
}

export function buildSearchRoutes(
  timetable: Timetable,
  runsByPattern: Run[][],
  axis: TimeAxis,
): SearchRoute[] {
  let callCount = 0;
  let runCount = 0;
  let routeCount = 0;

  function createRoute(runs: Run[]): SearchRoute {
    const { pattern, headway } = runs[0];
    const route: SearchRoute = {
      index: routeCount++,
      pattern,
      mode: timetable.routes[pattern.routeIndex].line.mode,
      hasOnDemandCalls: pattern.stops.some(stop => stop.isOnDemand),
      stopCount: pattern.stops.length,
      runCount: runs.length,
      runs: axis.isBackward ? runs.toReversed() : runs,
      headwaySeconds: headway?.seconds ?? 0,
      maxShiftSeconds: headway
        ? Math.max(0, headway.periodSeconds - headway.seconds)
        : 0,
      firstCall: callCount,
      lastCall: callCount + pattern.stops.length - 1,
      firstRun: runCount,
      runHint: 0,
      nextRuns: new Map(),
      previousRoutes: [],
    };

    callCount += route.stopCount;
    runCount += runs.length;
    return route;
  }

  const runningRunsByPattern = runsByPattern.map(runs =>
    runs.filter(run => run.status === 'running'),
  );
  const nextRuns = findNextRuns(
    timetable.continuations,
    runningRunsByPattern.flat(),
    axis,
  );
  const getNextPatternsKey = (run: Run): string | undefined =>
    nextRuns
      .get(run)
      ?.map(next => next.trip.patternIndex)
      .join();

  // Otherwise run dominance would hide a run that continues behind one that does not.
  const routes = runningRunsByPattern
    .flatMap(runs => [...groupBy(runs, getNextPatternsKey).values()])
    .flatMap(partitionRuns)
    .map(createRoute);
  if (nextRuns.size > 0) {
    linkRoutes(routes, nextRuns);
  }
  return routes;
}
