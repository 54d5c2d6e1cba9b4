import type { AlertPeriod } from '../../../model/alert.js';
import type { Run } from '../timetable/run.js';
import type { RealtimeOverlay } from './types.js';

/** Cuts a headway period where a closure starts or ends, so that the rest of it stays in service. */
export function splitAtClosures(run: Run): Run[] {
  const { headway } = run;
  if (!headway || run.closures.length === 0) {
    return [run];
  }

  // The last vehicle before a closure completes its trip, and leaves after one headway of waiting.
  const firstEndSeconds =
    run.getDeparture(run.stops.length - 1) + headway.seconds;
  const innerOffsets = run.closures
    .flatMap(closure => closure.periods)
    .flatMap(period => [
      period.startSeconds - firstEndSeconds,
      period.endSeconds - run.getArrival(0),
    ])
    .filter(offset => offset > 0 && offset < headway.periodSeconds);
  const offsets = [
    ...new Set([0, ...innerOffsets, headway.periodSeconds]),
  ].sort((first, second) => first - second);

  return offsets
    .slice(1)
    .map((endOffset, index) =>
      run.sliceHeadway(offsets[index], endOffset - offsets[index]),
    );
}

/** When a GTFS-Flex trip does not run on `serviceDay`. */
export function listFlexClosurePeriods(
  { closuresByFlexTripId }: RealtimeOverlay,
  tripId: string,
  serviceDay: number,
): AlertPeriod[] {
  return (closuresByFlexTripId.get(tripId) ?? [])
    .filter(closure => (closure.serviceDay ?? serviceDay) === serviceDay)
    .flatMap(closure => closure.periods);
}
