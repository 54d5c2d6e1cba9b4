import type { Accessibility, LineMode } from '../../../feeds/gtfs/types.js';
import type { Run } from '../timetable/run.js';

/** Bits of SearchRoute.callFlags. In a backward search, entering is alighting. */
export const CAN_ENTER = 1;
export const CAN_EXIT = 2;
export const IS_INACCESSIBLE = 4;

/**
 * A route in RAPTOR's sense: runs of one pattern that serve the same stops and never overtake
 * one another. Positions and times are those of the search's time axis.
 */
export interface SearchRoute {
  patternIndex: number;
  mode: LineMode;
  wheelchairAccessible: Accessibility;
  hasOnDemandCalls: boolean;
  stopCount: number;
  /** By position. */
  nodes: Int32Array;
  callFlags: Uint8Array;
  /** In order of time. */
  runs: Run[];
  /** By runIndex * stopCount + position. */
  entryTimes: Int32Array;
  exitTimes: Int32Array;
  /**
   * A headway period is one run that the rider can shift later by up to this much. The wait of
   * a full headway is part of its times. 0 for runs with exact times.
   */
  maxShiftSeconds: number;
}

/** The first run that can be entered at `position` from `time` on; runs.length if there is none. */
export function findFirstRun(
  { entryTimes, stopCount, runs, maxShiftSeconds }: SearchRoute,
  position: number,
  time: number,
): number {
  let low = 0;
  let high = runs.length;

  // Inlined because findLowerBound would allocate a closure in the innermost loop.
  while (low < high) {
    const middle = (low + high) >> 1;
    if (entryTimes[middle * stopCount + position] + maxShiftSeconds >= time) {
      high = middle;
    } else {
      low = middle + 1;
    }
  }
  return low;
}
