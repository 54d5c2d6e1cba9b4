import { i18n } from '../../../i18n';
import { moment } from '../../../i18n/moment';
import { joinDetails, joinPhrases } from '../../../utils/textJoin';
import { ALL_WEEKDAYS, WORKING_WEEKDAYS } from '../constants';
import type { JourneySchedule } from '../types';

const NAMED_WEEKDAY_SETS = [
  { name: 'everyDay', weekdays: ALL_WEEKDAYS },
  { name: 'workingDays', weekdays: WORKING_WEEKDAYS },
  { name: 'weekends', weekdays: [6, 7] },
] as const;

/** "Monday" for the ISO `weekday` 1. */
export function formatWeekday(weekday: number): string {
  return moment.weekdays(weekday % ALL_WEEKDAYS.length);
}

/** "Mon" for the ISO `weekday` 1. */
export function formatShortWeekday(weekday: number): string {
  return moment.weekdaysShort(weekday % ALL_WEEKDAYS.length);
}

/** "Weekdays · arrive by 08:45" or "Mon, Thu · leave at 17:30". */
export function describeSchedule(
  { weekdays, kind, time }: JourneySchedule,
  formatDay = formatShortWeekday,
): string {
  const sortedWeekdays = ALL_WEEKDAYS.filter(weekday =>
    weekdays.includes(weekday),
  );
  const namedSet = NAMED_WEEKDAY_SETS.find(
    set => set.weekdays.join() === sortedWeekdays.join(),
  );

  return joinDetails([
    namedSet
      ? i18n.t(`favourites:schedule.days.${namedSet.name}`)
      : joinPhrases(sortedWeekdays.map(formatDay)),
    i18n.t(`favourites:schedule.${kind}`, { time }),
  ]);
}
