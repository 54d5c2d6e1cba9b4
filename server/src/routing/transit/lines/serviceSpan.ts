import { sortBy } from '../../../utils/aggregates.js';
import type { Run } from '../timetable/run.js';

const SAMPLED_GAP_COUNT = 4;
/** Departures are regular while each gap is within this share of the median gap. */
const MAX_GAP_DEVIATION = 0.5;

/** Scheduled departures from a branch's first stop. Times are epoch seconds. */
export interface ServiceSpan {
  firstSeconds: number;
  lastSeconds: number;
  /** Null when the departures around the time asked for are irregular or over. */
  headwaySeconds: number | null;
}

function getLastDeparture(run: Run): number {
  return run.getScheduledDeparture(0) + (run.headway?.periodSeconds ?? 0);
}

function findHeadwaySeconds(remainingRuns: Run[]): number | null {
  const [nextRun] = remainingRuns;
  if (nextRun?.headway) {
    return nextRun.headway.seconds;
  }

  const times = remainingRuns
    .slice(0, SAMPLED_GAP_COUNT + 1)
    .map(run => run.getScheduledDeparture(0));
  const gaps = times.slice(1).map((time, index) => time - times[index]);
  const medianGap = sortBy(gaps, gap => gap)[Math.floor(gaps.length / 2)];
  const isRegular = gaps.every(
    gap => Math.abs(gap - medianGap) <= medianGap * MAX_GAP_DEVIATION,
  );
  return gaps.length >= 2 && isRegular ? medianGap : null;
}

/** Null if `runs` is empty. */
export function summarizeService(
  runs: Run[],
  nowSeconds: number,
): ServiceSpan | null {
  if (runs.length === 0) {
    return null;
  }

  const sortedRuns = sortBy(runs, run => run.getScheduledDeparture(0));
  return {
    firstSeconds: sortedRuns[0].getScheduledDeparture(0),
    lastSeconds: Math.max(...runs.map(getLastDeparture)),
    headwaySeconds: findHeadwaySeconds(
      sortedRuns.filter(run => getLastDeparture(run) >= nowSeconds),
    ),
  };
}
