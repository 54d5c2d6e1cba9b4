import moment from 'moment-timezone/moment-timezone-utils.js';
import { memoizeLastCall } from '../../utils/memoizeLastCall.js';

/** Earlier rules concern no timetable, order or ticket. */
const FIRST_YEAR = 2000;
const FUTURE_YEAR_COUNT = 20;

const packRulesUntil = memoizeLastCall((timeZone: string, lastYear: number) => {
  const zone = moment.tz.zone(timeZone);
  if (!zone) {
    throw new Error(`moment-timezone has no rules for timeZone "${timeZone}"`);
  }

  return moment.tz.pack({
    ...moment.tz.filterYears(zone, FIRST_YEAR, lastYear),
    name: timeZone,
  });
});

/** The UTC offsets of `timeZone` in Moment Timezone's packed format, so that the app ships none. */
export function packTimeZoneRules(timeZone: string, now: Date): string {
  return packRulesUntil(timeZone, now.getUTCFullYear() + FUTURE_YEAR_COUNT);
}
