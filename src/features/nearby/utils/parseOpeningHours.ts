import { MINUTES_PER_HOUR } from '../../../utils/quantityFormat';

export const MINUTES_PER_DAY = 24 * MINUTES_PER_HOUR;

const WEEKDAYS = ['mo', 'tu', 'we', 'th', 'fr', 'sa', 'su'];
const PUBLIC_HOLIDAY = 'ph';

const WEEKDAY = `(?:${WEEKDAYS.join('|')})`;
const DAY_RANGE = `(?:${PUBLIC_HOLIDAY}|${WEEKDAY}(?:-${WEEKDAY})?)`;
const TIME = '[0-2]?\\d:[0-5]\\d';
const TIME_RANGE = `${TIME}-${TIME}`;
const RULE_PATTERN = new RegExp(
  `^(${DAY_RANGE}(?:,${DAY_RANGE})*)?(off|closed|${TIME_RANGE}(?:,${TIME_RANGE})*)$`,
);
/** A comma between a time and a day starts a rule that adds to the previous one. */
const ADDITIONAL_RULE_SEPARATOR = /(?<=\d),(?=[a-z])/;

/** Minutes from midnight. `endMin` exceeds a day when the range ends after midnight. */
export interface TimeRange {
  startMin: number;
  endMin: number;
}

export interface OpeningHours {
  /** Monday first. A day without a range is closed. */
  rangesByWeekday: TimeRange[][];
  /** Undefined when the source does not mention public holidays. */
  holidayRanges: TimeRange[] | undefined;
}

/**
 * Parses the weekly subset of OpenStreetMap's opening_hours syntax. Null for
 * anything else, such as seasons or free text, which is then shown as written.
 */
export function parseOpeningHours(source: string): OpeningHours | null {
  const normalizedSource = source
    .toLowerCase()
    .replace(/\s/g, '')
    .replace('24/7', '00:00-24:00');
  const rangesByDay = new Map<string, TimeRange[]>();

  for (const ruleGroup of normalizedSource.split(';').filter(Boolean)) {
    for (const [ruleIndex, rule] of ruleGroup
      .split(ADDITIONAL_RULE_SEPARATOR)
      .entries()) {
      const match = RULE_PATTERN.exec(rule);
      if (!match) {
        return null;
      }

      const [, daySelector = 'mo-su', timeSelector] = match;
      const ranges = parseTimeRanges(timeSelector);
      const isAdditional = ruleIndex > 0 && ranges.length > 0;

      for (const day of daySelector.split(',').flatMap(expandDayRange)) {
        rangesByDay.set(
          day,
          isAdditional ? [...(rangesByDay.get(day) ?? []), ...ranges] : ranges,
        );
      }
    }
  }

  if (!WEEKDAYS.some(day => rangesByDay.has(day))) {
    return null;
  }
  return {
    rangesByWeekday: WEEKDAYS.map(day => rangesByDay.get(day) ?? []),
    holidayRanges: rangesByDay.get(PUBLIC_HOLIDAY),
  };
}

/** A range such as "sa-mo" wraps around the end of the week. */
function expandDayRange(dayRange: string): string[] {
  const [firstDay, lastDay] = dayRange.split('-');
  if (!lastDay) {
    return [firstDay];
  }

  const twoWeeks = [...WEEKDAYS, ...WEEKDAYS];
  const firstIndex = twoWeeks.indexOf(firstDay);
  return twoWeeks.slice(firstIndex, twoWeeks.indexOf(lastDay, firstIndex) + 1);
}

function parseTimeRanges(timeSelector: string): TimeRange[] {
  if (timeSelector === 'off' || timeSelector === 'closed') {
    return [];
  }

  return timeSelector.split(',').map(timeRange => {
    const [startMin, endMin] = timeRange.split('-').map(parseTime);
    return {
      startMin,
      endMin: endMin > startMin ? endMin : endMin + MINUTES_PER_DAY,
    };
  });
}

function parseTime(time: string): number {
  const [hours, minutes] = time.split(':').map(Number);
  return hours * MINUTES_PER_HOUR + minutes;
}
