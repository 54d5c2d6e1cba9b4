import { LRUCache } from 'lru-cache';
import { getServiceDayStart } from '../../../feeds/gtfs/serviceDay.js';
import { findLowerBound } from '../../../utils/collections.js';
import type { TransitData } from '../realtime/types.js';
import { findFirstDayFrom, listDayRuns } from '../timetable/listRuns.js';
import type { Schedule } from '../timetable/types.js';
import { type BoardingCall, listScheduleCalls } from './stopCalls.js';

/** Yesterday, today, tomorrow and one other date. */
const MAX_INDEXED_DAY_COUNT = 4;

/** Parallel arrays, sorted by scheduled time. */
interface DayDepartures {
  /** From the start of the service day. */
  offsetSeconds: Int32Array;
  tripIndexes: Int32Array;
  calls: BoardingCall[];
  /** The longest headway period, during which its one entry stays current. */
  maxPeriodSeconds: number;
}

type DepartureVisitor = (
  call: BoardingCall,
  tripIndex: number,
  serviceDay: number,
) => void;

/** One stop group's departures in one schedule. Each service day is sorted on first use. */
class GroupDepartures {
  private readonly days = new LRUCache<number, DayDepartures>({
    max: MAX_INDEXED_DAY_COUNT,
  });
  private readonly maxOffsetSeconds: number;

  constructor(
    private readonly calls: BoardingCall[],
    private readonly timeZone: string,
  ) {
    this.maxOffsetSeconds = calls.reduce(
      (max, { pattern, position }) =>
        Math.max(
          max,
          Math.max(...pattern.tripStartSeconds) + pattern.maxOffsets[position],
        ),
      0,
    );
  }

  visitScheduled(
    data: TransitData,
    fromSeconds: number,
    toSeconds: number,
    visitDeparture: DepartureVisitor,
  ): void {
    const firstDay = findFirstDayFrom(
      fromSeconds - this.maxOffsetSeconds,
      this.timeZone,
    );
    const endDay = findFirstDayFrom(toSeconds, this.timeZone);

    for (let serviceDay = firstDay; serviceDay < endDay; serviceDay++) {
      const { offsetSeconds, tripIndexes, calls, maxPeriodSeconds } =
        this.days.get(serviceDay) ?? this.indexDay(data, serviceDay);
      const dayStartSeconds = getServiceDayStart(serviceDay, this.timeZone);
      const findEntry = (seconds: number): number =>
        findLowerBound(
          calls.length,
          index => dayStartSeconds + offsetSeconds[index] >= seconds,
        );

      const endIndex = findEntry(toSeconds);
      for (
        let index = findEntry(fromSeconds - maxPeriodSeconds);
        index < endIndex;
        index++
      ) {
        visitDeparture(calls[index], tripIndexes[index], serviceDay);
      }
    }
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

const groupsBySchedule = new WeakMap<Schedule, GroupDepartures[]>();

function getGroupDepartures(
  { timetable }: TransitData,
  schedule: Schedule,
  groupIndex: number,
): GroupDepartures {
  const groups = groupsBySchedule.get(schedule) ?? [];
  groupsBySchedule.set(schedule, groups);

  groups[groupIndex] ??= new GroupDepartures(
    listScheduleCalls(timetable, schedule, groupIndex),
    timetable.feeds[timetable.stopGroups[groupIndex].feedIndex].timeZone,
  );
  return groups[groupIndex];
}

/** Visits every departure of a stop group that can, with its delay, fall in [fromSeconds, toSeconds). */
export function visitDepartures(
  data: TransitData,
  groupIndex: number,
  fromSeconds: number,
  toSeconds: number,
  visitDeparture: DepartureVisitor,
): void {
  const { added, minDelaySeconds, maxDelaySeconds } = data.overlay;

  for (const schedule of [data.timetable, added]) {
    if (schedule.trips.length > 0) {
      getGroupDepartures(data, schedule, groupIndex).visitScheduled(
        data,
        fromSeconds - maxDelaySeconds,
        toSeconds - minDelaySeconds,
        visitDeparture,
      );
    }
  }
}
