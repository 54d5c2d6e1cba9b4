import { getOrCreate, groupBy } from '../../../utils/collections.js';
import type { Run } from '../timetable/run.js';
import type { Continuation } from '../timetable/types.js';
import type { TimeAxis } from './timeAxis.js';

/** For each run that has any, the runs that its vehicle goes on as, in the order of the axis. */
export function findNextRuns(
  continuations: Continuation[],
  runs: Run[],
  { isBackward }: TimeAxis,
): Map<Run, Run[]> {
  const nextRuns = new Map<Run, Run[]>();
  const runsByTrip = groupBy(
    continuations.length > 0 ? runs : [],
    run => run.tripIndex,
  );

  for (const { fromTripIndex, toTripIndex, dayOffset } of continuations) {
    for (const earlier of runsByTrip.get(fromTripIndex) ?? []) {
      const later = runsByTrip
        .get(toTripIndex)
        ?.find(run => run.serviceDay === earlier.serviceDay + dayOffset);
      const endSeconds = earlier.getArrival(earlier.pattern.stops.length - 1);

      // If the earlier run is too late for the later one's times, those times cannot be promised.
      if (later && later.getDeparture(0) >= endSeconds) {
        const [run, nextRun] = isBackward ? [later, earlier] : [earlier, later];
        getOrCreate(nextRuns, run, () => []).push(nextRun);
      }
    }
  }
  return nextRuns;
}
