import { formatInstant } from '../../../model/instant.js';
import type {
  ScheduleCalendar,
  SchedulePattern,
} from '../../../model/schedule.js';
import {
  formatServiceDay,
  getServiceDayStart,
  isServiceActive,
  parseServiceDay,
  SECONDS_PER_DAY,
} from '../../../model/serviceDay.js';
import { groupBy } from '../../../utils/collections.js';
import { Interner } from '../../../utils/interner.js';
import type { Timetable, TimetableFeed, Trip } from '../timetable/types.js';
import { type BoardingCall, toHeadwayMinutes } from './stopCalls.js';

/** Days after the first, so that a whole week lies ahead at any time of the first. */
const FOLLOWING_DAY_COUNT = 7;

/** From the earliest day with a trip that can leave on `firstDay`. Ends with the feed, if that is sooner. */
function listWindowDays(
  calls: BoardingCall[],
  firstDay: number,
  { lastServiceDate }: Pick<TimetableFeed, 'lastServiceDate'>,
): { serviceDays: number[]; endDay: number } {
  const maxOffsetSeconds = calls.reduce(
    (max, { pattern: { tripStartSeconds, maxOffsets }, position }) =>
      Math.max(max, Math.max(...tripStartSeconds) + maxOffsets[position]),
    SECONDS_PER_DAY,
  );
  const startDay = firstDay - Math.floor(maxOffsetSeconds / SECONDS_PER_DAY);
  const lastDay = Math.min(
    firstDay + FOLLOWING_DAY_COUNT,
    parseServiceDay(lastServiceDate ?? '') ?? Infinity,
  );

  return {
    serviceDays: Array.from(
      { length: lastDay - startDay + 1 },
      (_, offset) => startDay + offset,
    ),
    endDay: lastDay + 1,
  };
}

/** `calls` and `trips` belong to one pattern, and `trips` are sorted by startSeconds. */
function compactPattern(
  { stops, stopGroups, departureOffsets }: Timetable,
  calls: BoardingCall[],
  trips: Trip[],
  services: Interner<number>,
): SchedulePattern {
  const [{ pattern, lineId }] = calls;
  const timings = new Interner<string>();
  const timingIndexes = trips.map(({ timingIndex }) =>
    timings.getIndex(
      calls.map(call => departureOffsets[timingIndex + call.position]).join(),
    ),
  );

  return {
    lineId,
    directionId: pattern.directionId,
    calls: calls.map(({ position, headsign }) => {
      const platform = stops[pattern.stops[position].stopIndex];
      return {
        stopId: stopGroups[platform.groupIndex].id,
        platformId: platform.id,
        platformCode: platform.platformCode,
        position,
        headsign,
      };
    }),
    timings: timings.values.map(timing => timing.split(',').map(Number)),
    tripIds: trips.map(trip => trip.id),
    startIntervalSeconds: trips.map(
      (trip, index) =>
        trip.startSeconds - (trips[index - 1]?.startSeconds ?? 0),
    ),
    timingIndexes,
    serviceIndexes: trips.map(trip => services.getIndex(trip.serviceIndex)),
    headways: trips.flatMap(({ headway }, tripIndex) =>
      headway
        ? {
            tripIndex,
            headwayMin: toHeadwayMinutes(headway.seconds),
            periodSeconds: headway.periodSeconds,
          }
        : [],
    ),
  };
}

/**
 * The trips that serve `calls`, all of `feed`, on `firstDay` and the week after it. Only the
 * calendar holds dates, so the patterns stay equal for as long as the same trips run.
 */
export function compactCalls(
  timetable: Timetable,
  feed: Pick<TimetableFeed, 'timeZone' | 'lastServiceDate'>,
  calls: BoardingCall[],
  firstDay: number,
): { calendar: ScheduleCalendar; patterns: SchedulePattern[] } {
  const { serviceDays, endDay } = listWindowDays(calls, firstDay, feed);
  const services = new Interner<number>();
  const isRunning = (serviceIndex: number, serviceDay: number): boolean =>
    isServiceActive(timetable.services[serviceIndex], serviceDay);
  const formatDayStart = (serviceDay: number): string =>
    formatInstant(getServiceDayStart(serviceDay, feed.timeZone));

  const patterns = [...groupBy(calls, call => call.pattern)].flatMap(
    ([pattern, patternCalls]) => {
      const trips = pattern.tripIndexes
        .map(tripIndex => timetable.trips[tripIndex])
        .filter(trip =>
          serviceDays.some(day => isRunning(trip.serviceIndex, day)),
        );
      return trips.length > 0
        ? compactPattern(timetable, patternCalls, trips, services)
        : [];
    },
  );
  const days = serviceDays.map(serviceDay => ({
    date: formatServiceDay(serviceDay),
    startAt: formatDayStart(serviceDay),
    serviceIndexes: services.values.flatMap((serviceIndex, index) =>
      isRunning(serviceIndex, serviceDay) ? index : [],
    ),
  }));

  return {
    calendar: {
      firstDate: formatServiceDay(firstDay),
      endAt: formatDayStart(endDay),
      days,
    },
    patterns,
  };
}
