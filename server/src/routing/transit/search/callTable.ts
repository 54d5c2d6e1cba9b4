import type { LineMode } from '../../../feeds/gtfs/types.js';
import { indexByNode } from '../indexByNode.js';
import type { PatternStop, Timetable } from '../timetable/types.js';
import type { SearchRoute } from './searchRoute.js';
import { type TimeAxis, toPatternPosition, toSearchTime } from './timeAxis.js';
import type { TransitQuery } from './types.js';

/** Bits of CallTable.flags. In a backward search, entering is alighting and exiting is boarding. */
export const CAN_ENTER = 1;
export const CAN_EXIT = 2;
export const IS_INACCESSIBLE_STOP = 4;
const IS_INACCESSIBLE_VEHICLE = 8;
const MODE_FLAGS: Record<LineMode, number> = {
  bus: 16,
  train: 32,
  ondemand: 64,
  carpool: 128,
};
const ALL_MODE_FLAGS = 16 | 32 | 64 | 128;

/** The flags that rule a call out for `query`. */
export function getBlockingFlags({ modes, isStepFree }: TransitQuery): number {
  const otherModeFlags = modes.reduce(
    (flags, mode) => flags & ~MODE_FLAGS[mode],
    ALL_MODE_FLAGS,
  );
  return isStepFree
    ? otherModeFlags | IS_INACCESSIBLE_STOP | IS_INACCESSIBLE_VEHICLE
    : otherModeFlags;
}

function getRouteFlags({
  pattern,
  mode,
  hasOnDemandCalls,
}: SearchRoute): number {
  // A route with on-demand calls has its mode decided at each boarding.
  return (
    (hasOnDemandCalls ? 0 : MODE_FLAGS[mode]) |
    (pattern.wheelchairAccessible === 'no' ? IS_INACCESSIBLE_VEHICLE : 0)
  );
}

function getStopFlags(
  timetable: Timetable,
  { canBoard, canAlight, stopIndex }: PatternStop,
  { isBackward }: TimeAxis,
): number {
  const [boardFlag, alightFlag] = isBackward
    ? [CAN_EXIT, CAN_ENTER]
    : [CAN_ENTER, CAN_EXIT];

  return (
    (canBoard ? boardFlag : 0) |
    (canAlight ? alightFlag : 0) |
    (timetable.stops[stopIndex].wheelchairBoarding === 'no'
      ? IS_INACCESSIBLE_STOP
      : 0)
  );
}

/** The stops and times of all routes. A call is a position of a route: route.firstCall + position. */
export class CallTable {
  /** By call. */
  readonly nodes: Int32Array;
  readonly flags: Uint8Array;
  readonly lastEntryTimes: Int32Array;
  readonly routes: SearchRoute[] = [];
  /** The calls at node n are nodeCalls from nodeOffsets[n] up to nodeOffsets[n + 1]. */
  readonly nodeOffsets: Int32Array;
  readonly nodeCalls: Int32Array;
  /** Within a route, by position and then run, as boarding searches the runs at one position. */
  private readonly entryTimes: Int32Array;
  /** Within a route, by run and then position, as riding reads the positions of one run. */
  private readonly exitTimes: Int32Array;
  /** By call, the last result of findFirstRun, which is most often the next result too. */
  private readonly runHints: Int32Array;

  constructor(timetable: Timetable, routes: SearchRoute[], axis: TimeAxis) {
    const callCount = routes.reduce(
      (count, route) => count + route.stopCount,
      0,
    );
    const timeCount = routes.reduce(
      (count, route) => count + route.stopCount * route.runCount,
      0,
    );
    this.nodes = new Int32Array(callCount);
    this.flags = new Uint8Array(callCount);
    this.entryTimes = new Int32Array(timeCount);
    this.exitTimes = new Int32Array(timeCount);
    this.runHints = new Int32Array(callCount);

    for (const route of routes) {
      for (let position = 0; position < route.stopCount; position++) {
        this.addCall(timetable, route, position, axis);
      }
    }

    this.lastEntryTimes = Int32Array.from(
      this.routes,
      (route, call) =>
        this.getEntryTime(route, route.runCount - 1, call - route.firstCall) +
        route.maxShiftSeconds,
    );

    const calls = [...this.nodes.keys()];
    this.nodeOffsets = indexByNode(
      calls,
      timetable.nodes.length,
      call => this.nodes[call],
    );
    this.nodeCalls = new Int32Array(calls);
  }

  getEntryTime(route: SearchRoute, runIndex: number, position: number): number {
    return this.entryTimes[
      route.firstTimeIndex + position * route.runCount + runIndex
    ];
  }

  getExitTime(route: SearchRoute, runIndex: number, position: number): number {
    return this.exitTimes[
      route.firstTimeIndex + runIndex * route.stopCount + position
    ];
  }

  /** The first run that can be entered at `position` from `time` on; runCount if there is none. */
  findFirstRun(route: SearchRoute, position: number, time: number): number {
    const { entryTimes, runHints } = this;
    const { runCount } = route;
    const offset = route.firstTimeIndex + position * runCount;
    const minTime = time - route.maxShiftSeconds;

    const hint = runHints[route.firstCall + position];
    let low = hint > 0 && entryTimes[offset + hint - 1] < minTime ? hint : 0;
    let high =
      hint < runCount && entryTimes[offset + hint] >= minTime ? hint : runCount;

    // Written out because findLowerBound would allocate a closure in the innermost loop.
    while (low < high) {
      const middle = (low + high) >> 1;
      if (entryTimes[offset + middle] >= minTime) {
        high = middle;
      } else {
        low = middle + 1;
      }
    }

    runHints[route.firstCall + position] = low;
    return low;
  }

  private addCall(
    timetable: Timetable,
    route: SearchRoute,
    position: number,
    axis: TimeAxis,
  ): void {
    const { runs, stopCount, firstCall, firstTimeIndex, headwaySeconds } =
      route;
    const patternPosition = toPatternPosition(axis, stopCount, position);
    const stop = route.pattern.stops[patternPosition];
    this.routes.push(route);
    this.nodes[firstCall + position] = stop.nodeIndex;
    this.flags[firstCall + position] =
      getRouteFlags(route) |
      (runs[0].isSkipped(patternPosition)
        ? 0
        : getStopFlags(timetable, stop, axis));

    // A backward axis meets a headway period at its end.
    const shiftSeconds = axis.isBackward ? route.maxShiftSeconds : 0;
    runs.forEach((run, runIndex) => {
      const boardTime = toSearchTime(
        axis,
        run.getDeparture(patternPosition) + shiftSeconds,
      );
      const alightTime = toSearchTime(
        axis,
        run.getArrival(patternPosition) + shiftSeconds + headwaySeconds,
      );
      this.entryTimes[firstTimeIndex + position * runs.length + runIndex] =
        axis.isBackward ? alightTime : boardTime;
      this.exitTimes[firstTimeIndex + runIndex * stopCount + position] =
        axis.isBackward ? boardTime : alightTime;
    });
  }
}
