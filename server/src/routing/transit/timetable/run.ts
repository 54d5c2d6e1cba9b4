import {
  getServiceDayStart,
  isServiceActive,
} from '../../../feeds/gtfs/serviceDay.js';
import {
  CallState,
  type RunUpdate,
  type TransitData,
} from '../realtime/types.js';
import type {
  Pattern,
  PatternStop,
  Schedule,
  Timetable,
  Trip,
} from './types.js';

export function getTimeZone(timetable: Timetable, pattern: Pattern): string {
  return timetable.feeds[timetable.routes[pattern.routeIndex].feedIndex]
    .timeZone;
}

/** A scheduled or added trip on one service day, with its realtime. Times are epoch seconds. */
export class Run {
  readonly trip: Trip;
  readonly pattern: Pattern;
  /** The stops served: those of `pattern`, unless a platform has changed. */
  readonly stops: PatternStop[];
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
    this.stops = this.update?.stops ?? this.pattern.stops;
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

  /** Equal for the runs of one pattern whose times differ by a constant. */
  getTimingKey(): RunUpdate | number {
    return this.update ?? this.trip.timingIndex;
  }

  hasPrediction(position: number): boolean {
    return this.getCallState(position) === CallState.predicted;
  }

  isPlatformChanged(position: number): boolean {
    return (
      this.stops[position].stopIndex !== this.pattern.stops[position].stopIndex
    );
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
