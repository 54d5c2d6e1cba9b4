import { moment } from '../../../i18n/moment';
import type { TripTime } from '../../../types/trip';
import { formatClockTime } from '../../../utils/dateFormat';
import { WORKING_WEEKDAYS } from '../constants';
import type { JourneySchedule } from '../types';

const DEFAULT_SCHEDULE: JourneySchedule = {
  weekdays: WORKING_WEEKDAYS,
  kind: 'arriveBy',
  time: '08:45',
};

/** The initial values of the form for a journey that was found by a search for `time`. */
export function suggestSchedule(
  time: TripTime = { kind: 'now' },
): JourneySchedule {
  if (time.kind === 'now') {
    return DEFAULT_SCHEDULE;
  }

  const weekday = moment(time.dateTime).isoWeekday();

  return {
    weekdays: WORKING_WEEKDAYS.includes(weekday) ? WORKING_WEEKDAYS : [weekday],
    kind: time.kind,
    time: formatClockTime(time.dateTime),
  };
}
