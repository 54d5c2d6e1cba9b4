import { SECONDS_PER_DAY } from '../../../feeds/gtfs/serviceDay.js';
import type { TransitData } from '../realtime/types.js';
import { listRuns } from '../timetable/run.js';
import type { Pattern } from '../timetable/types.js';
import { buildSearchRoutes } from './buildSearchRoutes.js';
import type { SearchRoute } from './searchRoute.js';
import { type TimeAxis, toPatternPosition } from './timeAxis.js';

/** The axis's day, the longest window, and 6 h for the journey that starts at its end. */
const SPAN_SECONDS = 2 * SECONDS_PER_DAY + 6 * 3600;

/** The runs that the queries on one time axis can use, with realtime applied. */
export class SearchNetwork {
  /** The timetable's, then the added ones. */
  readonly patterns: Pattern[];
  /** The calls at node n are those from callOffsets[n] up to callOffsets[n + 1]. */
  readonly callOffsets: Int32Array;
  readonly callPatterns: Int32Array;
  readonly callPositions: Int32Array;
  /** By pattern, the patterns that its vehicle goes on as, along the axis. */
  readonly continuations: number[][];
  private readonly routesByPattern: (SearchRoute[] | null)[];

  constructor(
    readonly data: TransitData,
    readonly axis: TimeAxis,
  ) {
    this.patterns = [
      ...data.timetable.patterns,
      ...data.overlay.added.patterns,
    ];
    this.routesByPattern = this.patterns.map(() => null);
    this.continuations = listContinuations(this.patterns, axis);

    const callCount = this.patterns.reduce(
      (count, pattern) => count + pattern.stops.length,
      0,
    );
    this.callOffsets = new Int32Array(data.timetable.nodes.length + 1);
    this.callPatterns = new Int32Array(callCount);
    this.callPositions = new Int32Array(callCount);
    this.indexCalls();
  }

  /** Built on first use, so a local search of a large network indexes only what it reaches. */
  getRoutes(patternIndex: number): SearchRoute[] {
    return (this.routesByPattern[patternIndex] ??=
      this.buildRoutes(patternIndex));
  }

  private buildRoutes(patternIndex: number): SearchRoute[] {
    const { data, axis } = this;
    const fromSeconds = axis.isBackward
      ? axis.originSeconds - SPAN_SECONDS
      : axis.originSeconds;
    const runs = listRuns(
      data,
      patternIndex,
      fromSeconds,
      fromSeconds + SPAN_SECONDS,
    );

    return buildSearchRoutes(data.timetable, patternIndex, runs, axis);
  }

  /** A counting sort of the calls by node. */
  private indexCalls(): void {
    const { patterns, callOffsets } = this;
    for (const { stops } of patterns) {
      for (const { nodeIndex } of stops) {
        callOffsets[nodeIndex] += 1;
      }
    }
    for (let node = 1; node < callOffsets.length; node++) {
      callOffsets[node] += callOffsets[node - 1];
    }

    patterns.forEach(({ stops }, patternIndex) => {
      stops.forEach(({ nodeIndex }, position) => {
        const callIndex = --callOffsets[nodeIndex];
        this.callPatterns[callIndex] = patternIndex;
        this.callPositions[callIndex] = toPatternPosition(
          this.axis,
          stops.length,
          position,
        );
      });
    });
  }
}

function listContinuations(
  patterns: Pattern[],
  { isBackward }: TimeAxis,
): number[][] {
  if (!isBackward) {
    return patterns.map(pattern => pattern.continuationPatternIndexes);
  }

  const predecessors = patterns.map((): number[] => []);
  patterns.forEach((pattern, patternIndex) => {
    for (const nextPatternIndex of pattern.continuationPatternIndexes) {
      predecessors[nextPatternIndex].push(patternIndex);
    }
  });
  return predecessors;
}
