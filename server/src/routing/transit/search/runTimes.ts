import { sumBy } from '../../../utils/aggregates.js';
import { getOrCreate } from '../../../utils/collections.js';
import type { Run } from '../timetable/run.js';
import type { SearchRoute } from './searchRoute.js';
import {
  NEVER,
  type TimeAxis,
  toPatternPosition,
  toSearchTime,
} from './timeAxis.js';

/** Where a run's offsets start in RunTimes.offsets. */
interface Timing {
  entryIndex: number;
  exitIndex: number;
}

function appendTiming(
  offsets: number[],
  { stopCount, headwaySeconds, maxShiftSeconds }: SearchRoute,
  run: Run,
  axis: TimeAxis,
): Timing {
  const startSeconds = run.getScheduledDeparture(0);
  const entryIndex = offsets.length;
  const exitOffsets: number[] = [];

  for (let position = 0; position < stopCount; position++) {
    const patternPosition = toPatternPosition(axis, stopCount, position);
    const boardOffset = run.getDeparture(patternPosition) - startSeconds;
    const alightOffset =
      run.getArrival(patternPosition) + headwaySeconds - startSeconds;

    // A backward axis meets a headway period at its end.
    offsets.push(
      axis.isBackward ? -alightOffset - maxShiftSeconds : boardOffset,
    );
    exitOffsets.push(
      axis.isBackward ? -boardOffset - maxShiftSeconds : alightOffset,
    );
  }

  // A run that never dwells at a stop needs one row of offsets only.
  if (
    exitOffsets.some(
      (offset, position) => offset !== offsets[entryIndex + position],
    )
  ) {
    offsets.push(...exitOffsets);
  }
  return { entryIndex, exitIndex: offsets.length - stopCount };
}

/**
 * The times of all runs on one axis, as a start time and the offset of each position from it. The
 * runs of a route share their offsets if their running times agree.
 */
export class RunTimes {
  /** By run: route.firstRun + runIndex. */
  readonly startTimes: Int32Array;
  /** By run, the index in `offsets` of its first position. */
  readonly entryIndexes: Int32Array;
  readonly exitIndexes: Int32Array;
  readonly offsets: Int32Array;

  constructor(routes: SearchRoute[], axis: TimeAxis) {
    const runCount = sumBy(routes, route => route.runCount);
    const offsets: number[] = [];
    this.startTimes = new Int32Array(runCount);
    this.entryIndexes = new Int32Array(runCount);
    this.exitIndexes = new Int32Array(runCount);

    for (const route of routes) {
      const timings = new Map<unknown, Timing>();

      route.runs.forEach((run, runIndex) => {
        const { entryIndex, exitIndex } = getOrCreate(
          timings,
          run.getTimingKey(),
          () => appendTiming(offsets, route, run, axis),
        );
        const index = route.firstRun + runIndex;
        this.startTimes[index] = toSearchTime(
          axis,
          run.getScheduledDeparture(0),
        );
        this.entryIndexes[index] = entryIndex;
        this.exitIndexes[index] = exitIndex;
      });
    }

    this.offsets = new Int32Array(offsets);
  }

  getEntryTime(route: SearchRoute, runIndex: number, position: number): number {
    const run = route.firstRun + runIndex;
    return (
      this.startTimes[run] + this.offsets[this.entryIndexes[run] + position]
    );
  }

  getExitTime(route: SearchRoute, runIndex: number, position: number): number {
    const run = route.firstRun + runIndex;
    return (
      this.startTimes[run] + this.offsets[this.exitIndexes[run] + position]
    );
  }

  /** The first run that can be entered at `position` from `time` on; runCount if there is none. */
  findFirstRun(route: SearchRoute, position: number, time: number): number {
    const minTime = time - route.maxShiftSeconds;
    let runIndex = route.runHint;

    while (
      runIndex > 0 &&
      this.getEntryTime(route, runIndex - 1, position) >= minTime
    ) {
      runIndex -= 1;
    }
    while (
      runIndex < route.runCount &&
      this.getEntryTime(route, runIndex, position) < minTime
    ) {
      runIndex += 1;
    }

    route.runHint = runIndex;
    return runIndex;
  }

  /** Whether any position of the route can be entered in [startTime, endTime). */
  hasRunBetween(
    route: SearchRoute,
    startTime: number,
    endTime: number,
  ): boolean {
    const runIndex = this.findFirstRun(route, route.stopCount - 1, startTime);
    return (
      runIndex < route.runCount &&
      this.getEntryTime(route, runIndex, 0) < endTime
    );
  }

  /** By position, the shortest travel time to it from the position before. */
  listMinHopSeconds({
    firstRun,
    runCount,
    stopCount,
    headwaySeconds,
  }: SearchRoute): number[] {
    const minSeconds = new Array<number>(stopCount).fill(NEVER);
    const visitedIndexes = new Set<number>();

    for (let run = firstRun; run < firstRun + runCount; run++) {
      const entryIndex = this.entryIndexes[run];
      const exitIndex = this.exitIndexes[run];
      if (visitedIndexes.has(entryIndex)) {
        continue;
      }

      visitedIndexes.add(entryIndex);
      for (let position = 1; position < stopCount; position++) {
        const seconds =
          this.offsets[exitIndex + position] -
          this.offsets[entryIndex + position - 1];
        // A leg's times include one headway of waiting, however many hops it has.
        minSeconds[position] = Math.min(
          minSeconds[position],
          seconds - headwaySeconds,
        );
      }
    }

    return minSeconds;
  }
}
