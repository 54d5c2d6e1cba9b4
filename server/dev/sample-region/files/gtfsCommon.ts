import {
  TIME_ZONE,
  type OperatorDescription,
} from '../description/operators.js';
import {
  formatGtfsDate,
  toLocalTime,
  WEEKDAYS_BY_SERVICE,
} from '../transit/calendar.js';
import { formatCsv, type FileSet } from './fileSet.js';

export const AGENCY_ID = 'agency';

const PAST_DAY_COUNT = 7;
const FUTURE_DAY_COUNT = 120;
const WEEKDAY_COLUMNS = [
  'monday',
  'tuesday',
  'wednesday',
  'thursday',
  'friday',
  'saturday',
  'sunday',
];

export function buildAgencyAndCalendar(
  operator: OperatorDescription,
  today: Date,
): FileSet {
  const localToday = toLocalTime(today);

  return {
    'agency.txt': formatCsv([
      {
        agency_id: AGENCY_ID,
        agency_name: operator.name,
        agency_url: operator.url,
        agency_timezone: TIME_ZONE,
        agency_lang: 'fr',
        agency_phone: operator.phone,
      },
    ]),
    'calendar.txt': formatCsv(
      Object.entries(WEEKDAYS_BY_SERVICE).map(([serviceId, weekdays]) => ({
        service_id: serviceId,
        ...Object.fromEntries(
          WEEKDAY_COLUMNS.map((column, index) => [
            column,
            Number(weekdays.includes(index + 1)),
          ]),
        ),
        start_date: formatGtfsDate(localToday.minus({ days: PAST_DAY_COUNT })),
        end_date: formatGtfsDate(localToday.plus({ days: FUTURE_DAY_COUNT })),
      })),
    ),
  };
}
