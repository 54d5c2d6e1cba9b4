import { i18n } from '../../../i18n';
import { moment } from '../../../i18n/moment';
import { joinPhrases } from '../../../utils/textJoin';
import {
  MINUTES_PER_DAY,
  type OpeningHours,
  type TimeRange,
} from './parseOpeningHours';

const DAYS_PER_WEEK = 7;

interface OpeningStatus {
  isOpen: boolean;
  /** "Open until 18:30" or "Closed, opens tomorrow at 08:00". */
  text: string;
}

/** Consecutive days with the same hours. */
export interface OpeningHoursRow {
  days: string;
  /** One entry a time range, or "Closed". */
  times: string[];
  isToday: boolean;
}

/** Public holidays are not known to the app, and count as ordinary days. */
export function getOpeningStatus(
  hours: OpeningHours,
  now: Date,
): OpeningStatus {
  const nowMin = moment.duration(moment(now).format('HH:mm')).asMinutes();
  const range = listOpenRanges(hours, now).find(
    ({ endMin }) => endMin > nowMin,
  );

  if (!range) {
    return { isOpen: false, text: i18n.t('nearby:hours.closed') };
  }
  if (range.startMin > nowMin) {
    return {
      isOpen: false,
      text: joinPhrases([
        i18n.t('nearby:hours.closed'),
        describeNextOpening(range.startMin, now),
      ]),
    };
  }
  if (range.endMin - nowMin >= MINUTES_PER_DAY) {
    return { isOpen: true, text: i18n.t('nearby:hours.openAllDay') };
  }
  return {
    isOpen: true,
    text: i18n.t('nearby:hours.openUntil', {
      time: formatMinuteOfDay(range.endMin),
    }),
  };
}

export function listOpeningHoursRows(
  { rangesByWeekday, holidayRanges }: OpeningHours,
  now: Date,
): OpeningHoursRow[] {
  const timesByWeekday = rangesByWeekday.map(formatRanges);
  const todayIndex = getWeekdayIndex(now, 0);
  const rows: OpeningHoursRow[] = [];

  let firstIndex = 0;
  timesByWeekday.forEach((times, lastIndex) => {
    if (times.join() !== timesByWeekday.at(lastIndex + 1)?.join()) {
      rows.push({
        days: formatWeekdays(firstIndex, lastIndex),
        times,
        isToday: firstIndex <= todayIndex && todayIndex <= lastIndex,
      });
      firstIndex = lastIndex + 1;
    }
  });

  if (holidayRanges) {
    rows.push({
      days: i18n.t('nearby:hours.publicHolidays'),
      times: formatRanges(holidayRanges),
      isToday: false,
    });
  }
  return rows;
}

/** From yesterday to a week ahead, in minutes from today's midnight, with touching ranges merged. */
function listOpenRanges(
  { rangesByWeekday }: OpeningHours,
  now: Date,
): TimeRange[] {
  const openRanges: TimeRange[] = [];

  for (let dayOffset = -1; dayOffset <= DAYS_PER_WEEK; dayOffset++) {
    const dayRanges = [
      ...rangesByWeekday[getWeekdayIndex(now, dayOffset)],
    ].sort((a, b) => a.startMin - b.startMin);

    for (const range of dayRanges) {
      const startMin = range.startMin + dayOffset * MINUTES_PER_DAY;
      const endMin = range.endMin + dayOffset * MINUTES_PER_DAY;
      const previousRange = openRanges.at(-1);

      if (previousRange && startMin <= previousRange.endMin) {
        previousRange.endMin = Math.max(previousRange.endMin, endMin);
      } else {
        openRanges.push({ startMin, endMin });
      }
    }
  }
  return openRanges;
}

function describeNextOpening(startMin: number, now: Date): string {
  const dayOffset = Math.floor(startMin / MINUTES_PER_DAY);
  const time = formatMinuteOfDay(startMin);

  if (dayOffset <= 1) {
    return i18n.t(
      dayOffset === 0
        ? 'nearby:hours.opensToday'
        : 'nearby:hours.opensTomorrow',
      { time },
    );
  }
  return i18n.t('nearby:hours.opensOnWeekday', {
    weekday: formatWeekday(getWeekdayIndex(now, dayOffset)),
    time,
  });
}

/** Monday is 0. */
function getWeekdayIndex(now: Date, dayOffset: number): number {
  return moment(now).add(dayOffset, 'days').isoWeekday() - 1;
}

function formatWeekday(weekdayIndex: number): string {
  return moment.weekdays((weekdayIndex + 1) % DAYS_PER_WEEK);
}

function formatWeekdays(firstIndex: number, lastIndex: number): string {
  const [first, last] = [firstIndex, lastIndex].map(formatWeekday);

  if (firstIndex === lastIndex) {
    return first.charAt(0).toUpperCase() + first.slice(1);
  }
  return lastIndex - firstIndex === DAYS_PER_WEEK - 1
    ? i18n.t('nearby:hours.everyDay')
    : i18n.t('nearby:hours.dayRange', { first, last });
}

function formatRanges(ranges: TimeRange[]): string[] {
  if (ranges.length === 0) {
    return [i18n.t('nearby:hours.closed')];
  }
  return ranges.map(({ startMin, endMin }) =>
    startMin === 0 && endMin === MINUTES_PER_DAY
      ? i18n.t('nearby:hours.openAllDay')
      : `${formatMinuteOfDay(startMin)} – ${formatMinuteOfDay(endMin)}`,
  );
}

function formatMinuteOfDay(minutes: number): string {
  return moment.utc(0).add(minutes, 'minutes').format('HH:mm');
}
