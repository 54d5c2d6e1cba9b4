import { DAY_MS, MINUTE_MS } from '../constants/time';
import { i18n } from '../i18n';
import { moment } from '../i18n/moment';
import { formatDuration } from './quantityFormat';

/** A Date, an ISO 8601 string or epoch milliseconds. */
export type Instant = Date | string | number;

/** "08:16" */
export function formatClockTime(instant: Instant): string {
  return moment(instant).format('HH:mm');
}

/** "Fri 15 Jan" */
export function formatShortDate(instant: Instant): string {
  return moment(instant).format('ddd D MMM');
}

/** "Monday 11 January" */
export function formatLongDate(instant: Instant): string {
  return moment(instant).format('dddd D MMMM');
}

/** Calendar days from `now` to `instant` in the region's time zone. */
export function getDayOffset(instant: Instant, now: Instant): number {
  return moment(instant)
    .startOf('day')
    .diff(moment(now).startOf('day'), 'days');
}

/** "Yesterday", "Today", "Tomorrow", else the result of `formatDate`. */
export function formatDay(
  instant: Instant,
  now: Instant,
  formatDate = formatShortDate,
): string {
  switch (getDayOffset(instant, now)) {
    case -1:
      return i18n.t('day.yesterday');
    case 0:
      return i18n.t('day.today');
    case 1:
      return i18n.t('day.tomorrow');
    default:
      return formatDate(instant);
  }
}

/** "08:16" today, else "Tomorrow, 08:16" or "Fri 15 Jan, 08:16". */
export function formatDayAndTime(
  instant: Instant,
  now: Instant,
  formatDate = formatShortDate,
): string {
  const clockTime = formatClockTime(instant);

  return getDayOffset(instant, now) === 0
    ? clockTime
    : `${formatDay(instant, now, formatDate)}, ${clockTime}`;
}

/** "just now", "6 min ago" or "2 days ago". */
export function formatAge(
  instant: Instant,
  now: Instant,
  formatMinutes = formatDuration,
): string {
  const ageMs = moment(now).diff(instant);

  if (ageMs < MINUTE_MS) {
    return i18n.t('age.justNow');
  }
  if (ageMs < DAY_MS) {
    return i18n.t('age.duration', {
      duration: formatMinutes(Math.floor(ageMs / MINUTE_MS)),
    });
  }
  return i18n.t('age.days', { count: Math.floor(ageMs / DAY_MS) });
}
