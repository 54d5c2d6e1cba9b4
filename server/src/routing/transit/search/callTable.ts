import type { LineMode } from '../../../model/transit.js';
import { sumBy } from '../../../utils/aggregates.js';
import { indexByNode } from '../indexByNode.js';
import type { PatternStop, Timetable } from '../timetable/types.js';
import type { RunTimes } from './runTimes.js';
import type { SearchRoute } from './searchRoute.js';
import { type TimeAxis, toPatternPosition } from './timeAxis.js';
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

/** The stops of all routes. A call is a position of a route: route.firstCall + position. */
export interface CallTable {
  /** By call. */
  nodes: Int32Array;
  flags: Uint8Array;
  routeIndexes: Int32Array;
  lastEntryTimes: Int32Array;
  /** By call, the shortest travel time to it from the call before. */
  minHopSeconds: Int32Array;
  /** The calls that can be entered at node n are entryCalls from nodeOffsets[n] up to nodeOffsets[n + 1]. */
  nodeOffsets: Int32Array;
  entryCalls: Int32Array;
}

export function allocateCallTable(
  nodeCount: number,
  callCount: number,
): CallTable {
  return {
    nodes: new Int32Array(callCount),
    flags: new Uint8Array(callCount),
    routeIndexes: new Int32Array(callCount),
    lastEntryTimes: new Int32Array(callCount),
    minHopSeconds: new Int32Array(callCount),
    nodeOffsets: new Int32Array(nodeCount + 1),
    entryCalls: new Int32Array(callCount),
  };
}

export function buildCallTable(
  timetable: Timetable,
  routes: SearchRoute[],
  times: RunTimes,
  axis: TimeAxis,
): CallTable {
  const nodeCount = timetable.nodes.length;
  const table = allocateCallTable(
    nodeCount,
    sumBy(routes, route => route.stopCount),
  );
  const entryCalls: number[] = [];

  for (const route of routes) {
    const { runs, runCount, stopCount, firstCall } = route;
    table.minHopSeconds.set(times.listMinHopSeconds(route), firstCall);

    for (let position = 0; position < stopCount; position++) {
      const call = firstCall + position;
      const patternPosition = toPatternPosition(axis, stopCount, position);
      const stop = runs[0].stops[patternPosition];
      const stopFlags = runs[0].isSkipped(patternPosition)
        ? 0
        : getStopFlags(timetable, stop, axis);

      table.nodes[call] = stop.nodeIndex;
      table.flags[call] = getRouteFlags(route) | stopFlags;
      table.routeIndexes[call] = route.index;
      table.lastEntryTimes[call] =
        times.getEntryTime(route, runCount - 1, position) +
        route.maxShiftSeconds;
      if (stopFlags & CAN_ENTER && call < route.lastCall) {
        entryCalls.push(call);
      }
    }
  }

  table.nodeOffsets.set(
    indexByNode(entryCalls, nodeCount, call => table.nodes[call]),
  );
  table.entryCalls.set(entryCalls);
  return table;
}
