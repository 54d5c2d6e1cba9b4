import { DateTime } from 'luxon';
import type { ServiceId } from '../description/lines.js';
import { TIME_ZONE } from '../description/operators.js';

/** ISO weekday numbers: Monday is 1. */
export const WEEKDAYS_BY_SERVICE: Record<ServiceId, number[]> = {
  daily: [1, 2, 3, 4, 5, 6, 7],
  weekday: [1, 2, 3, 4, 5],
  weekend: [6, 7],
};

export function toLocalTime(instant: Date): DateTime {
  return DateTime.fromJSDate(instant, { zone: TIME_ZONE });
}

export function formatGtfsDate(date: DateTime): string {
  return date.toFormat('yyyyMMdd');
}
