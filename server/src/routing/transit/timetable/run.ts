import { findOverlappingPeriod } from '../../../model/alert.js';
import {
  getServiceDayStart,
  isServiceActive,
} from '../../../model/serviceDay.js';
import {
  CallState,
  type Closure,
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

const NO_CLOSURES: Closure[] = [];

/** A part of a headway period. */
interface HeadwaySlice {
  offsetSeconds: number;
  periodSeconds: number;
}

/** Of the closures of the pattern of `run`, those that apply to it. */
function selectRunClosures(run: Run, closures: Closure[]): Closure[] {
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
function isCallClosed(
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

/** A scheduled or added trip on one service day, with its realtime. Times are epoch seconds. */
export class Run {
  readonly trip: Trip;
  readonly pattern: Pattern;
  /** The stops served: those of `pattern`, unless a platform has changed. */
  readonly stops: PatternStop[];
  readonly status: RunUpdate['status'];
  /** That of `trip`, with the period of the slice if this run is one. */
  readonly headway: Trip['headway'];
  readonly closures: Closure[];
  private readonly schedule: Schedule;
  private readonly update: RunUpdate | undefined;
  private readonly startSeconds: number;

  constructor(
    private readonly data: TransitData,
    readonly tripIndex: number,
    readonly serviceDay: number,
    slice?: HeadwaySlice,
  ) {
    const { timetable, overlay } = data;
    const addedTripIndex = tripIndex - timetable.trips.length;

    this.schedule = addedTripIndex < 0 ? timetable : overlay.added;
    this.trip =
      this.schedule.trips[addedTripIndex < 0 ? tripIndex : addedTripIndex];
    this.pattern = this.schedule.patterns[this.trip.patternIndex];
    this.update = overlay.updates.get(serviceDay)?.get(tripIndex);
    this.stops = this.update?.stops ?? this.pattern.stops;
    this.headway =
      slice && this.trip.headway
        ? { ...this.trip.headway, periodSeconds: slice.periodSeconds }
        : this.trip.headway;
    this.startSeconds =
      getServiceDayStart(serviceDay, getTimeZone(timetable, this.pattern)) +
      this.trip.startSeconds +
      (slice?.offsetSeconds ?? 0);

    const closures = overlay.closuresByPattern.get(
      this.trip.patternIndex +
        (addedTripIndex < 0 ? 0 : timetable.patterns.length),
    );
    this.closures = closures ? selectRunClosures(this, closures) : NO_CLOSURES;
    this.status = this.findStatus();
  }

  /** The vehicles that leave in `periodSeconds` from `offsetSeconds` into the trip's headway period. */
  sliceHeadway(offsetSeconds: number, periodSeconds: number): Run {
    return new Run(this.data, this.tripIndex, this.serviceDay, {
      offsetSeconds,
      periodSeconds,
    });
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

  /** The departure or, on a headway, that of the period's last vehicle. */
  getLatestDeparture(position: number): number {
    return this.getDeparture(position) + (this.headway?.periodSeconds ?? 0);
  }

  /** Equal for the runs of one pattern whose times differ by a constant. */
  getTimingKey(): RunUpdate | number {
    return this.update ?? this.trip.timingIndex;
  }

  /** Whether the feed predicts any of its calls. */
  isTracked(): boolean {
    return this.stops.some(
      (_, position) => this.getCallState(position) === CallState.predicted,
    );
  }

  hasPrediction(position: number): boolean {
    return (
      this.getCallState(position) === CallState.predicted &&
      !this.isClosed(position)
    );
  }

  isPlatformChanged(position: number): boolean {
    return (
      this.stops[position].stopIndex !== this.pattern.stops[position].stopIndex
    );
  }

  /** True at a skipped or closed stop, and at every position of a cancelled or deleted run. */
  isSkipped(position: number): boolean {
    return (
      this.getCallState(position) === CallState.skipped ||
      this.isClosed(position)
    );
  }

  private findStatus(): RunUpdate['status'] {
    const status = this.update?.status ?? 'running';
    const isFullyClosed =
      this.closures.length > 0 &&
      this.stops.every((_, position) => this.isClosed(position));
    return status === 'running' && isFullyClosed ? 'cancelled' : status;
  }

  private isClosed(position: number): boolean {
    return (
      this.closures.length > 0 &&
      this.closures.some(closure => isCallClosed(this, position, closure))
    );
  }

  private getCallState(position: number): number {
    return this.update
      ? this.data.overlay.callStates[this.update.callIndex + position]
      : CallState.scheduled;
  }
}
