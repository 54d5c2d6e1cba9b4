import { SECONDS_PER_DAY } from '../../../model/serviceDay.js';
import { groupBy } from '../../../utils/collections.js';
import { splitAtClosures } from '../realtime/closures.js';
import type { TransitData } from '../realtime/types.js';
import { listRuns } from '../timetable/listRuns.js';
import { buildCallTable, type CallTable } from './callTable.js';
import { RunTimes } from './runTimes.js';
import { buildSearchRoutes, type SearchRoute } from './searchRoute.js';
import type { TimeAxis } from './timeAxis.js';

/** The axis's day, the longest window, and 6 h for the journey that starts at its end. */
const SPAN_SECONDS = 2 * SECONDS_PER_DAY + 6 * 3600;

/** The runs that the queries on one time axis can use, with realtime applied. */
export interface SearchNetwork {
  data: TransitData;
  axis: TimeAxis;
  routes: SearchRoute[];
  calls: CallTable;
  callsByNode: Map<number, number[]>;
  times: RunTimes;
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
    (_, patternIndex) => {
      const runs = listRuns(
        data,
        patternIndex,
        fromSeconds,
        fromSeconds + SPAN_SECONDS,
      );
      return overlay.closuresByPattern.has(patternIndex)
        ? runs.flatMap(splitAtClosures)
        : runs;
    },
  );

  const routes = buildSearchRoutes(timetable, runsByPattern, axis);
  const times = new RunTimes(routes, axis);
  const calls = buildCallTable(timetable, routes, times, axis);
  const callsByNode = groupBy(calls.nodes.keys(), call => calls.nodes[call]);
  return { data, axis, routes, calls, callsByNode, times };
}
