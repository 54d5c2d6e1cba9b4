import { moment } from '../../../i18n/moment';
import {
  formatDayAndTime,
  getDayOffset,
  type Instant,
} from '../../../utils/dateFormat';
import type { TripTime } from '../types';
import { t, type TextFormat } from './translate';

/** The clock time of `date`, `dayOffset` days after `now`. */
export function moveToDay(date: Date, dayOffset: number, now: Date): Date {
  return moment(date)
    .add(dayOffset - getDayOffset(date, now), 'days')
    .toDate();
}

/** `formatDayAndTime` for the middle of a sentence: "08:16" or "tomorrow, 08:16". */
export function formatInlineTime(
  instant: Instant,
  now: Instant,
  format: TextFormat,
): string {
  const text = formatDayAndTime(instant, now, format.formatDate);
  const isRelativeDay = Math.abs(getDayOffset(instant, now)) <= 1;

  return isRelativeDay ? text.toLowerCase() : text;
}

export function describeTripTime(
  time: TripTime,
  now: Date,
  format: TextFormat,
): string {
  return time.kind === 'now'
    ? t('time.now')
    : t(`time.${time.kind}`, {
        time: formatInlineTime(time.dateTime, now, format),
      });
}

/** A departure earlier today is a timetable lookup; a past deadline or a past day is a mistake. */
export function isPastTripTime(time: TripTime, now: Date): boolean {
  if (time.kind === 'now') {
    return false;
  }
  return time.kind === 'arriveBy'
    ? Date.parse(time.dateTime) <= now.getTime()
    : getDayOffset(time.dateTime, now) < 0;
}
