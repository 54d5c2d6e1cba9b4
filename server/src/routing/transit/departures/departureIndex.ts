import { LRUCache } from 'lru-cache';
import { getServiceDayStart } from '../../../model/serviceDay.js';
import type { TransitData } from '../realtime/types.js';
import { findFirstDayFrom, listDayRuns } from '../timetable/listRuns.js';
import type { Schedule } from '../timetable/types.js';
import { type BoardingCall, listScheduleCalls } from './stopCalls.js';

/** Yesterday, today, tomorrow and one other date. */
const MAX_INDEXED_DAY_COUNT = 4;

/** Parallel arrays, sorted by scheduled time. */
export interface DayDepartures {
  /** From the start of the service day. */
  offsetSeconds: Int32Array;
  destinationIndexes: Uint16Array;
  tripIndexes: Int32Array;
  calls: BoardingCall[];
  /** The longest headway period, during which its one entry stays current. */
  maxPeriodSeconds: number;
}

/** One stop group's departures in one schedule. Each service day is sorted on first use. */
export class DepartureIndex {
  readonly destinationCount: number;
  private readonly maxOffsetSeconds: number;
  private readonly days = new LRUCache<number, DayDepartures>({
    max: MAX_INDEXED_DAY_COUNT,
  });

  constructor(
    private readonly calls: BoardingCall[],
    readonly timeZone: string,
  ) {
    this.destinationCount = new Set(
      calls.map(call => call.destinationIndex),
    ).size;
    this.maxOffsetSeconds = calls.reduce(
      (max, { pattern: { tripStartSeconds, maxOffsets }, position }) =>
        Math.max(
          max,
          tripStartSeconds[tripStartSeconds.length - 1] + maxOffsets[position],
        ),
      0,
    );
  }

  /** The first service day that can have a departure scheduled at or after `epochSeconds`. */
  findFirstDay(epochSeconds: number): number {
    return findFirstDayFrom(
      epochSeconds - this.maxOffsetSeconds,
      this.timeZone,
    );
  }

  getDayDepartures(data: TransitData, serviceDay: number): DayDepartures {
    return this.days.get(serviceDay) ?? this.indexDay(data, serviceDay);
  }

  private indexDay(data: TransitData, serviceDay: number): DayDepartures {
    const dayStartSeconds = getServiceDayStart(serviceDay, this.timeZone);
    const entries = this.calls
      .flatMap(call =>
        listDayRuns(data, call.patternIndex, serviceDay).map(run => ({
          call,
          run,
          offsetSeconds:
            run.getScheduledDeparture(call.position) - dayStartSeconds,
        })),
      )
      .sort((first, second) => first.offsetSeconds - second.offsetSeconds);

    const day = {
      offsetSeconds: new Int32Array(entries.map(entry => entry.offsetSeconds)),
      destinationIndexes: new Uint16Array(
        entries.map(entry => entry.call.destinationIndex),
      ),
      tripIndexes: new Int32Array(entries.map(entry => entry.run.tripIndex)),
      calls: entries.map(entry => entry.call),
      maxPeriodSeconds: entries.reduce(
        (max, { run }) => Math.max(max, run.trip.headway?.periodSeconds ?? 0),
        0,
      ),
    };
    this.days.set(serviceDay, day);
    return day;
  }
}

const indexesBySchedule = new WeakMap<Schedule, DepartureIndex[]>();

export function getDepartureIndex(
  { timetable }: TransitData,
  schedule: Schedule,
  groupIndex: number,
): DepartureIndex {
  const indexes = indexesBySchedule.get(schedule) ?? [];
  indexesBySchedule.set(schedule, indexes);

  indexes[groupIndex] ??= new DepartureIndex(
    listScheduleCalls(timetable, schedule, groupIndex),
    timetable.feeds[timetable.stopGroups[groupIndex].feedIndex].timeZone,
  );
  return indexes[groupIndex];
}
