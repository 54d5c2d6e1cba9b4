// A service day is a calendar date, held as its number of days since 1970-01-01.
import { LRUCache } from 'lru-cache';
import { DateTime } from 'luxon';
import { getOrCreate } from '../utils/collections.js';

export interface GtfsService {
  startDay: number;
  /** Inclusive. */
  endDay: number;
  /** Seven flags, from Monday. */
  weekdays: boolean[];
  /** Whether the service runs, for each day in calendar_dates.txt. */
  exceptions: Map<number, boolean>;
}

export const SECONDS_PER_DAY = 86_400;

const MILLISECONDS_PER_DAY = SECONDS_PER_DAY * 1000;
const DATE_PATTERN = /^(\d{4})-?(\d{2})-?(\d{2})$/;
const TIME_PATTERN = /^(\d{1,3}):([0-5]\d)(?::([0-5]\d))?$/;
/** 1970-01-01 was a Thursday. */
const WEEKDAY_INDEX_OF_DAY_ZERO = 3;

const dayStartsByTimeZone = new Map<string, LRUCache<number, number>>();

/** Formats as YYYY-MM-DD. */
export function formatServiceDay(serviceDay: number): string {
  return new Date(serviceDay * MILLISECONDS_PER_DAY).toISOString().slice(0, 10);
}

/** The date of `instant` in `timeZone`, as YYYY-MM-DD. */
export function formatLocalDate(instant: Date, timeZone: string): string {
  return DateTime.fromJSDate(instant, { zone: timeZone }).toFormat(
    'yyyy-MM-dd',
  );
}

/** Parses YYYYMMDD or YYYY-MM-DD; null if `text` is not a date. */
export function parseServiceDay(text: string): number | null {
  if (!DATE_PATTERN.test(text)) {
    return null;
  }

  const isoDate = text.replace(DATE_PATTERN, '$1-$2-$3');
  const serviceDay = Date.parse(isoDate) / MILLISECONDS_PER_DAY;
  // Date.parse rolls February 30 over to March.
  return !Number.isNaN(serviceDay) && formatServiceDay(serviceDay) === isoDate
    ? serviceDay
    : null;
}

/** Parses H:MM:SS or H:MM, where H may exceed 23, to seconds; null if `text` is not a time. */
export function parseGtfsTime(text: string): number | null {
  const match = TIME_PATTERN.exec(text);
  return (
    match &&
    Number(match[1]) * 3600 + Number(match[2]) * 60 + Number(match[3] ?? 0)
  );
}

/** The epoch seconds from which stop times count: local noon minus 12 h on `serviceDay`. */
export function getServiceDayStart(
  serviceDay: number,
  timeZone: string,
): number {
  const dayStarts = getOrCreate(
    dayStartsByTimeZone,
    timeZone,
    () => new LRUCache({ max: 1000 }),
  );
  let startSeconds = dayStarts.get(serviceDay);

  if (startSeconds === undefined) {
    const noon = DateTime.fromISO(`${formatServiceDay(serviceDay)}T12:00`, {
      zone: timeZone,
    });
    startSeconds = noon.toSeconds() - SECONDS_PER_DAY / 2;
    dayStarts.set(serviceDay, startSeconds);
  }

  return startSeconds;
}

export function isServiceActive(
  service: GtfsService,
  serviceDay: number,
): boolean {
  return (
    service.exceptions.get(serviceDay) ??
    (serviceDay >= service.startDay &&
      serviceDay <= service.endDay &&
      service.weekdays[(serviceDay + WEEKDAY_INDEX_OF_DAY_ZERO) % 7])
  );
}

/** The days on which `service` runs. */
export function listServiceDays(service: GtfsService): number[] {
  const calendarDays = Array.from(
    { length: service.endDay - service.startDay + 1 },
    (_, offset) => service.startDay + offset,
  );
  const days = new Set([...calendarDays, ...service.exceptions.keys()]);
  return [...days].filter(day => isServiceActive(service, day));
}

/** A service that runs on `serviceDays` only. */
export function createDatedService(serviceDays: number[]): GtfsService {
  return {
    startDay: 0,
    endDay: -1,
    weekdays: [],
    exceptions: new Map(serviceDays.map(day => [day, true])),
  };
}
