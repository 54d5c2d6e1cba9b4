import { findLowerBound } from '../../../collections.js';
import {
  getServiceDayStart,
  isServiceActive,
  SECONDS_PER_DAY,
} from '../../../feeds/gtfs/serviceDay.js';
import {
  CallState,
  type RunUpdate,
  type TransitData,
} from '../realtime/types.js';
import type { Pattern, Schedule, Timetable, Trip } from './types.js';

/** The largest difference between UTC and a local time. */
const MAX_UTC_OFFSET_SECONDS = 14 * 3600;

function getTimeZone(timetable: Timetable, pattern: Pattern): string {
  return timetable.feeds[timetable.routes[pattern.routeIndex].feedIndex]
    .timeZone;
}

/** A scheduled or added trip on one service day, with its realtime. Times are epoch seconds. */
export class Run {
  readonly trip: Trip;
  readonly pattern: Pattern;
  readonly status: RunUpdate['status'];
  private readonly schedule: Schedule;
  private readonly update: RunUpdate | undefined;
  private readonly startSeconds: number;

  constructor(
    private readonly data: TransitData,
    readonly tripIndex: number,
    readonly serviceDay: number,
  ) {
    const { timetable, overlay } = data;
    const addedTripIndex = tripIndex - timetable.trips.length;

    this.schedule = addedTripIndex < 0 ? timetable : overlay.added;
    this.trip =
      this.schedule.trips[addedTripIndex < 0 ? tripIndex : addedTripIndex];
    this.pattern = this.schedule.patterns[this.trip.patternIndex];
    this.update = overlay.updates.get(serviceDay)?.get(tripIndex);
    this.status = this.update?.status ?? 'running';
    this.startSeconds =
      getServiceDayStart(serviceDay, getTimeZone(timetable, this.pattern)) +
      this.trip.startSeconds;
  }

  isInService(): boolean {
    return isServiceActive(
      this.schedule.services[this.trip.serviceIndex],
      this.serviceDay,
    );
  }

  getScheduledArrival(position: number): number {
    return (
      this.startSeconds +
      this.schedule.arrivalOffsets[this.trip.timingIndex + position]
    );
  }

  getScheduledDeparture(position: number): number {
    return (
      this.startSeconds +
      this.schedule.departureOffsets[this.trip.timingIndex + position]
    );
  }

  getArrival(position: number): number {
    const delaySeconds = this.update
      ? this.data.overlay.arrivalDelays[this.update.callIndex + position]
      : 0;
    return this.getScheduledArrival(position) + delaySeconds;
  }

  getDeparture(position: number): number {
    const delaySeconds = this.update
      ? this.data.overlay.departureDelays[this.update.callIndex + position]
      : 0;
    return this.getScheduledDeparture(position) + delaySeconds;
  }

  hasPrediction(position: number): boolean {
    return this.getCallState(position) === CallState.predicted;
  }

  /** True at every position of a cancelled or deleted run. */
  isSkipped(position: number): boolean {
    return this.getCallState(position) === CallState.skipped;
  }

  private getCallState(position: number): number {
    return this.update
      ? this.data.overlay.callStates[this.update.callIndex + position]
      : CallState.scheduled;
  }
}

export function getPattern(
  { timetable, overlay }: TransitData,
  patternIndex: number,
): Pattern {
  return (
    timetable.patterns[patternIndex] ??
    overlay.added.patterns[patternIndex - timetable.patterns.length]
  );
}

/** The runs of a pattern on `serviceDay` whose scheduled start, in epoch seconds, is in the range. */
export function listDayRuns(
  data: TransitData,
  patternIndex: number,
  serviceDay: number,
  minStartSeconds = -Infinity,
  maxStartSeconds = Infinity,
): Run[] {
  const { timetable, overlay } = data;
  const isAdded = patternIndex >= timetable.patterns.length;
  const { trips, services } = isAdded ? overlay.added : timetable;
  const firstTripIndex = isAdded ? timetable.trips.length : 0;
  const pattern = getPattern(data, patternIndex);
  const { tripIndexes } = pattern;

  const dayStartSeconds = getServiceDayStart(
    serviceDay,
    getTimeZone(timetable, pattern),
  );
  const getStart = (index: number): number =>
    dayStartSeconds + trips[tripIndexes[index]].startSeconds;
  const firstIndex = findLowerBound(
    tripIndexes.length,
    index => getStart(index) >= minStartSeconds,
  );

  const runs: Run[] = [];
  for (
    let index = firstIndex;
    index < tripIndexes.length && getStart(index) <= maxStartSeconds;
    index++
  ) {
    const tripIndex = tripIndexes[index];
    if (isServiceActive(services[trips[tripIndex].serviceIndex], serviceDay)) {
      runs.push(new Run(data, firstTripIndex + tripIndex, serviceDay));
    }
  }
  return runs;
}

/** The runs of a pattern, of any service day, that can be under way between two instants. */
export function listRuns(
  data: TransitData,
  patternIndex: number,
  fromSeconds: number,
  toSeconds: number,
): Run[] {
  const { timetable, overlay } = data;
  const { trips } =
    patternIndex < timetable.patterns.length ? timetable : overlay.added;
  const { tripIndexes, maxDurationSeconds } = getPattern(data, patternIndex);
  const minStartSeconds =
    fromSeconds - maxDurationSeconds - overlay.maxDelaySeconds;
  const maxStartSeconds = toSeconds - overlay.minDelaySeconds;

  const firstTrip = trips[tripIndexes[0]];
  const lastTrip = trips[tripIndexes[tripIndexes.length - 1]];
  const firstDay = Math.ceil(
    (minStartSeconds - lastTrip.startSeconds - MAX_UTC_OFFSET_SECONDS) /
      SECONDS_PER_DAY,
  );
  const lastDay = Math.floor(
    (maxStartSeconds - firstTrip.startSeconds + MAX_UTC_OFFSET_SECONDS) /
      SECONDS_PER_DAY,
  );

  const runs: Run[] = [];
  for (let serviceDay = firstDay; serviceDay <= lastDay; serviceDay++) {
    runs.push(
      ...listDayRuns(
        data,
        patternIndex,
        serviceDay,
        minStartSeconds,
        maxStartSeconds,
      ),
    );
  }
  return runs;
}
