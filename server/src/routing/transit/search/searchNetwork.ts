import { SECONDS_PER_DAY } from '../../../feeds/gtfs/serviceDay.js';
import type { TransitData } from '../realtime/types.js';
import { listRuns } from '../timetable/listRuns.js';
import { CallTable } from './callTable.js';
import { buildHopGraph, type HopGraph } from './hopGraph.js';
import { buildSearchRoutes } from './searchRoute.js';
import type { TimeAxis } from './timeAxis.js';

/** The axis's day, the longest window, and 6 h for the journey that starts at its end. */
const SPAN_SECONDS = 2 * SECONDS_PER_DAY + 6 * 3600;

/** The runs that the queries on one time axis can use, with realtime applied. */
export interface SearchNetwork {
  data: TransitData;
  axis: TimeAxis;
  calls: CallTable;
  hops: HopGraph;
}

export function buildSearchNetwork(
  data: TransitData,
  axis: TimeAxis,
): SearchNetwork {
  const { timetable, overlay } = data;
  const fromSeconds = axis.isBackward
    ? axis.originSeconds - SPAN_SECONDS
    : axis.originSeconds;
  const runsByPattern = [...timetable.patterns, ...overlay.added.patterns].map(
    (_, patternIndex) =>
      listRuns(data, patternIndex, fromSeconds, fromSeconds + SPAN_SECONDS),
  );

  const routes = buildSearchRoutes(timetable, runsByPattern, axis);
  const calls = new CallTable(timetable, routes, axis);
  return {
    data,
    axis,
    calls,
    hops: buildHopGraph(routes, calls, timetable.nodes.length),
  };
}
