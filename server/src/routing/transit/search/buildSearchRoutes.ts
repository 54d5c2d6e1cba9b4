import type { Run } from '../timetable/run.js';
import type { Pattern, Timetable } from '../timetable/types.js';
import {
  CAN_ENTER,
  CAN_EXIT,
  IS_INACCESSIBLE,
  type SearchRoute,
} from './searchRoute.js';
import { type TimeAxis, toPatternPosition, toSearchTime } from './timeAxis.js';

interface TimedRun {
  run: Run;
  callFlags: number[];
  entryTimes: number[];
  exitTimes: number[];
}

function getCallFlags(
  timetable: Timetable,
  pattern: Pattern,
  position: number,
  isBackward: boolean,
): number {
  const { canBoard, canAlight, stopIndex } = pattern.stops[position];
  const boardFlag = isBackward ? CAN_EXIT : CAN_ENTER;
  const alightFlag = isBackward ? CAN_ENTER : CAN_EXIT;

  return (
    (canBoard ? boardFlag : 0) |
    (canAlight ? alightFlag : 0) |
    (timetable.stops[stopIndex].wheelchairBoarding === 'no'
      ? IS_INACCESSIBLE
      : 0)
  );
}

function getMaxShiftSeconds({ trip: { headway } }: Run): number {
  return headway ? Math.max(0, headway.periodSeconds - headway.seconds) : 0;
}

function createTimedRun(
  timetable: Timetable,
  run: Run,
  axis: TimeAxis,
): TimedRun {
  const stopCount = run.pattern.stops.length;
  const headwaySeconds = run.trip.headway?.seconds ?? 0;
  // A backward axis meets a headway period at its end.
  const shiftSeconds = axis.isBackward ? getMaxShiftSeconds(run) : 0;
  const timedRun: TimedRun = {
    run,
    callFlags: [],
    entryTimes: [],
    exitTimes: [],
  };

  for (let searchPosition = 0; searchPosition < stopCount; searchPosition++) {
    const position = toPatternPosition(axis, stopCount, searchPosition);
    const boardTime = toSearchTime(
      axis,
      run.getDeparture(position) + shiftSeconds,
    );
    const alightTime = toSearchTime(
      axis,
      run.getArrival(position) + shiftSeconds + headwaySeconds,
    );

    timedRun.callFlags.push(
      run.isSkipped(position)
        ? 0
        : getCallFlags(timetable, run.pattern, position, axis.isBackward),
    );
    timedRun.entryTimes.push(axis.isBackward ? alightTime : boardTime);
    timedRun.exitTimes.push(axis.isBackward ? boardTime : alightTime);
  }

  return timedRun;
}

function canFollow(previous: TimedRun, next: TimedRun): boolean {
  return (
    previous.run.trip.headway === null &&
    next.run.trip.headway === null &&
    next.callFlags.every(
      (flags, position) =>
        flags === previous.callFlags[position] &&
        next.entryTimes[position] >= previous.entryTimes[position] &&
        next.exitTimes[position] >= previous.exitTimes[position],
    )
  );
}

function packRoute(
  timetable: Timetable,
  patternIndex: number,
  timedRuns: TimedRun[],
  axis: TimeAxis,
): SearchRoute {
  const [{ run, callFlags }] = timedRuns;
  const nodes = Int32Array.from(run.pattern.stops, stop => stop.nodeIndex);
  const entryTimes = new Int32Array(timedRuns.length * nodes.length);
  const exitTimes = new Int32Array(entryTimes.length);

  timedRuns.forEach((timedRun, runIndex) => {
    entryTimes.set(timedRun.entryTimes, runIndex * nodes.length);
    exitTimes.set(timedRun.exitTimes, runIndex * nodes.length);
  });

  return {
    patternIndex,
    mode: timetable.routes[run.pattern.routeIndex].line.mode,
    wheelchairAccessible: run.pattern.wheelchairAccessible,
    hasOnDemandCalls: run.pattern.stops.some(stop => stop.isOnDemand),
    stopCount: nodes.length,
    nodes: axis.isBackward ? nodes.reverse() : nodes,
    callFlags: Uint8Array.from(callFlags),
    runs: timedRuns.map(timedRun => timedRun.run),
    entryTimes,
    exitTimes,
    maxShiftSeconds: getMaxShiftSeconds(run),
  };
}

/** Partitions the runs of one pattern into routes. */
export function buildSearchRoutes(
  timetable: Timetable,
  patternIndex: number,
  runs: Run[],
  axis: TimeAxis,
): SearchRoute[] {
  const timedRuns = runs
    .filter(run => run.status === 'running')
    .map(run => createTimedRun(timetable, run, axis))
    .sort((first, second) => first.entryTimes[0] - second.entryTimes[0]);

  const groups: TimedRun[][] = [];
  for (const timedRun of timedRuns) {
    const group = groups.find(members =>
      canFollow(members[members.length - 1], timedRun),
    );
    if (group) {
      group.push(timedRun);
    } else {
      groups.push([timedRun]);
    }
  }

  return groups.map(group => packRoute(timetable, patternIndex, group, axis));
}
