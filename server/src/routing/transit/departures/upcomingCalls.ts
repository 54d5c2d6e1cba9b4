import { getServiceDayStart } from '../../../model/serviceDay.js';
import { findLowerBound } from '../../../utils/collections.js';
import { splitAtClosures } from '../realtime/closures.js';
import type { TransitData } from '../realtime/types.js';
import { Run } from '../timetable/run.js';
import { type DepartureIndex, getDepartureIndex } from './departureIndex.js';
import { type BoardingCall, getDisplayedDeparture } from './stopCalls.js';

export interface UpcomingCall {
  call: BoardingCall;
  run: Run;
  /** A headway period that has begun counts from the query's fromSeconds. */
  timeSeconds: number;
}

/** The range is [fromSeconds, toSeconds). */
export interface CallQuery {
  fromSeconds: number;
  toSeconds: number;
  limit: number;
  limitPerDestination: number;
  /** Every line when omitted. */
  lineId?: string;
}

/**
 * Reads an index in scheduled order. Once the calls found fill a limit, the range ends after the
 * latest of them. Reading goes on to that end, because a delay can reorder the calls.
 */
class CallScanner {
  private readonly upcomingCalls: UpcomingCall[] = [];
  private readonly countByDestination: number[];
  private readonly endSecondsByDestination: number[];
  private remainingCount: number;
  private endSeconds: number;
  private latestSeconds: number;

  constructor(
    private readonly data: TransitData,
    private readonly departureIndex: DepartureIndex,
    private readonly query: CallQuery,
  ) {
    const { destinationCount } = departureIndex;
    this.countByDestination = new Array<number>(destinationCount).fill(0);
    this.endSecondsByDestination = new Array<number>(destinationCount).fill(
      query.toSeconds,
    );
    this.remainingCount = Math.min(
      query.limit,
      destinationCount * query.limitPerDestination,
    );
    this.endSeconds = query.toSeconds;
    this.latestSeconds = query.fromSeconds;
  }

  listCalls(): UpcomingCall[] {
    const { minDelaySeconds, maxDelaySeconds } = this.data.overlay;
    const firstDay = this.departureIndex.findFirstDay(
      this.query.fromSeconds - maxDelaySeconds,
    );

    for (let serviceDay = firstDay; ; serviceDay++) {
      const dayStartSeconds = getServiceDayStart(
        serviceDay,
        this.departureIndex.timeZone,
      );
      if (dayStartSeconds + minDelaySeconds >= this.endSeconds) {
        return this.upcomingCalls;
      }
      this.scanDay(serviceDay, dayStartSeconds);
    }
  }

  private scanDay(serviceDay: number, dayStartSeconds: number): void {
    const { lineId } = this.query;
    const { minDelaySeconds, maxDelaySeconds } = this.data.overlay;
    const {
      offsetSeconds,
      destinationIndexes,
      tripIndexes,
      calls,
      maxPeriodSeconds,
    } = this.departureIndex.getDayDepartures(this.data, serviceDay);
    const minOffsetSeconds =
      this.query.fromSeconds -
      maxDelaySeconds -
      maxPeriodSeconds -
      dayStartSeconds;
    const firstIndex = findLowerBound(
      offsetSeconds.length,
      index => offsetSeconds[index] >= minOffsetSeconds,
    );

    for (let index = firstIndex; index < offsetSeconds.length; index++) {
      const earliestSeconds =
        dayStartSeconds + offsetSeconds[index] + minDelaySeconds;
      if (earliestSeconds >= this.endSeconds) {
        return;
      }
      if (
        (lineId === undefined || calls[index].lineId === lineId) &&
        earliestSeconds <
          this.endSecondsByDestination[destinationIndexes[index]]
      ) {
        const run = new Run(this.data, tripIndexes[index], serviceDay);
        for (const slice of splitAtClosures(run)) {
          this.addIfInRange(calls[index], slice);
        }
      }
    }
  }

  private addIfInRange(call: BoardingCall, run: Run): void {
    const { fromSeconds, toSeconds } = this.query;
    const { headway } = run;
    const firstSeconds = getDisplayedDeparture(run, call.position);
    const lastSeconds = headway
      ? firstSeconds + headway.periodSeconds - 1
      : firstSeconds;
    if (
      run.status === 'deleted' ||
      lastSeconds < fromSeconds ||
      firstSeconds >= toSeconds
    ) {
      return;
    }

    const timeSeconds = Math.max(firstSeconds, fromSeconds);
    this.upcomingCalls.push({ call, run, timeSeconds });
    // The periods of a headway line are listed as one departure, so they fill no limit.
    if (!headway) {
      this.countCall(call.destinationIndex, timeSeconds);
    }
  }

  private countCall(destinationIndex: number, timeSeconds: number): void {
    const count = ++this.countByDestination[destinationIndex];
    if (count > this.query.limitPerDestination) {
      return;
    }

    this.latestSeconds = Math.max(this.latestSeconds, timeSeconds);
    this.remainingCount -= 1;
    if (count === this.query.limitPerDestination) {
      this.endSecondsByDestination[destinationIndex] = this.latestSeconds + 1;
    }
    if (this.remainingCount === 0) {
      this.endSeconds = this.latestSeconds + 1;
    }
  }
}

/** Sorted by time. Has every call that the query's limits select, and may have later ones. */
export function listUpcomingCalls(
  data: TransitData,
  groupIndex: number,
  query: CallQuery,
): UpcomingCall[] {
  const upcomingCalls: UpcomingCall[] = [];

  for (const schedule of [data.timetable, data.overlay.added]) {
    if (schedule.trips.length > 0) {
      const departureIndex = getDepartureIndex(data, schedule, groupIndex);
      upcomingCalls.push(
        ...new CallScanner(data, departureIndex, query).listCalls(),
      );
    }
  }

  return upcomingCalls.sort(
    (first, second) => first.timeSeconds - second.timeSeconds,
  );
}
