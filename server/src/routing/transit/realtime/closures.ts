import {
  type AlertPeriod,
  findOverlappingPeriod,
} from '../../../feeds/gtfs-realtime/alertPeriods.js';
import type { Run } from '../timetable/run.js';
import type { Closure, RealtimeOverlay } from './types.js';

/** Of the closures of the pattern of `run`, those that apply to it. */
export function selectRunClosures(run: Run, closures: Closure[]): Closure[] {
  const startSeconds = run.getArrival(0);
  const endSeconds = run.getLatestDeparture(run.stops.length - 1);

  return closures.filter(({ periods, serviceDay, tripIds, stopIndexes }) => {
    const isLineWide = tripIds === null && stopIndexes === null;
    return (
      (serviceDay ?? run.serviceDay) === run.serviceDay &&
      (tripIds?.has(run.trip.id) ?? true) &&
      findOverlappingPeriod(periods, startSeconds, endSeconds) !== undefined &&
      !(isLineWide && run.isTracked())
    );
  });
}

/** `closure` must be one that selectRunClosures returned for `run`. */
export function isCallClosed(
  run: Run,
  position: number,
  { periods, tripIds, stopIndexes }: Closure,
): boolean {
  if (tripIds !== null && stopIndexes === null) {
    return true;
  }

  const departureSeconds = run.getLatestDeparture(position);
  const isInPeriod =
    findOverlappingPeriod(
      periods,
      run.getArrival(position),
      departureSeconds,
    ) !== undefined;
  if (stopIndexes !== null) {
    return isInPeriod && stopIndexes.includes(run.stops[position].stopIndex);
  }

  // A vehicle that is under way when its line closes does not resume, so no leg spans the period.
  return (
    isInPeriod ||
    periods.some(
      ({ startSeconds }) =>
        run.getDeparture(0) < startSeconds && startSeconds <= departureSeconds,
    )
  );
}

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
