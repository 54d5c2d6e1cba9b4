import { LRUCache } from 'lru-cache';
import { getOrCreate, groupBy } from '../../../utils/collections.js';
import { EMPTY_OVERLAY } from '../realtime/buildOverlay.js';
import type { TransitData } from '../realtime/types.js';
import {
  createLegGeometries,
  type LegGeometries,
} from '../timetable/legGeometry.js';
import {
  findFirstDayFrom,
  listDayRuns,
  listRuns,
} from '../timetable/listRuns.js';
import type { Run } from '../timetable/run.js';
import type { Pattern, Timetable } from '../timetable/types.js';
import { type Branch, listBranches } from './branches.js';

const MAX_CACHED_LINE_DAY_COUNT = 2000;

/** A timetable by route. Branches and geometries are computed on first use. */
export class LineIndex {
  private readonly patternIndexesByRoute: Map<number, number[]>;
  private readonly legGeometries: LegGeometries;
  private readonly geometries = new WeakMap<Pattern, string>();
  private readonly branchesByRouteAndDay = new LRUCache<string, Branch[]>({
    max: MAX_CACHED_LINE_DAY_COUNT,
  });

  constructor(private readonly timetable: Timetable) {
    this.legGeometries = createLegGeometries(timetable);
    this.patternIndexesByRoute = groupBy(
      timetable.patterns.keys(),
      index => timetable.patterns[index].routeIndex,
    );
  }

  /** An encoded polyline. */
  getGeometry(pattern: Pattern): string {
    return getOrCreate(
      this.geometries,
      pattern,
      () =>
        this.legGeometries.getLegGeometry(pattern, 0, pattern.stops.length - 1)
          .geometry,
    );
  }

  /** As scheduled, without realtime. */
  listBranches(routeIndex: number, serviceDay: number): Branch[] {
    const { timetable } = this;
    const data = { timetable, overlay: EMPTY_OVERLAY };

    return getOrCreate<string, Branch[]>(
      this.branchesByRouteAndDay,
      `${routeIndex} ${serviceDay}`,
      () =>
        listBranches(
          timetable,
          this.listPatternIndexes(routeIndex).map(index => ({
            pattern: timetable.patterns[index],
            runs: listDayRuns(data, index, serviceDay),
          })),
        ),
    );
  }

  /** The day that has begun, or the day before while its last trip has not ended. */
  findServiceDay(routeIndex: number, nowSeconds: number): number {
    const { feeds, routes } = this.timetable;
    const { timeZone } = feeds[routes[routeIndex].feedIndex];
    const today = findFirstDayFrom(nowSeconds + 1, timeZone) - 1;

    const isPreviousDayRunning = this.listBranches(routeIndex, today - 1).some(
      ({ runs }) =>
        runs.some(
          run => run.getLatestDeparture(run.stops.length - 1) >= nowSeconds,
        ),
    );
    return isPreviousDayRunning ? today - 1 : today;
  }

  /** The scheduled and added runs that can be under way at `nowSeconds`. */
  listCurrentRuns(
    data: TransitData,
    routeIndex: number,
    nowSeconds: number,
  ): Run[] {
    const addedIndexes = data.overlay.added.patterns.flatMap(
      (pattern, index) =>
        pattern.routeIndex === routeIndex
          ? this.timetable.patterns.length + index
          : [],
    );
    return [...this.listPatternIndexes(routeIndex), ...addedIndexes].flatMap(
      index => listRuns(data, index, nowSeconds, nowSeconds),
    );
  }

  private listPatternIndexes(routeIndex: number): number[] {
    return this.patternIndexesByRoute.get(routeIndex) ?? [];
  }
}
