import type { CsvRow } from '../csv/readCsv.js';
import { createDatedService, parseServiceDay } from './serviceDay.js';
import type { SkipReason, TableReader } from './tableReader.js';
import type { GtfsService } from './types.js';

const WEEKDAY_COLUMNS = [
  'monday',
  'tuesday',
  'wednesday',
  'thursday',
  'friday',
  'saturday',
  'sunday',
];
const SERVICE_ADDED = '1';
const SERVICE_REMOVED = '2';

function loadCalendar(
  row: CsvRow,
  services: Map<string, GtfsService>,
): SkipReason {
  const id = row.get('service_id');
  if (services.has(id)) {
    return 'duplicate service_id';
  }
  const startDay = parseServiceDay(row.get('start_date'));
  const endDay = parseServiceDay(row.get('end_date'));
  if (startDay === null || endDay === null) {
    return 'invalid start_date or end_date';
  }

  const weekdays = WEEKDAY_COLUMNS.map(column => row.get(column) === '1');
  services.set(id, { startDay, endDay, weekdays, exceptions: new Map() });
  return undefined;
}

function loadCalendarDate(
  row: CsvRow,
  services: Map<string, GtfsService>,
): SkipReason {
  const serviceDay = parseServiceDay(row.get('date'));
  if (serviceDay === null) {
    return 'invalid date';
  }
  const exceptionType = row.get('exception_type');
  if (exceptionType !== SERVICE_ADDED && exceptionType !== SERVICE_REMOVED) {
    return 'invalid exception_type';
  }

  const id = row.get('service_id');
  const service = services.get(id) ?? createDatedService([]);
  service.exceptions.set(serviceDay, exceptionType === SERVICE_ADDED);
  services.set(id, service);
  return undefined;
}

export async function readServices(
  reader: TableReader,
): Promise<Map<string, GtfsService>> {
  const services = new Map<string, GtfsService>();

  await reader.readTable(
    'calendar.txt',
    ['service_id', ...WEEKDAY_COLUMNS, 'start_date', 'end_date'],
    row => loadCalendar(row, services),
  );
  await reader.readTable(
    'calendar_dates.txt',
    ['service_id', 'date', 'exception_type'],
    row => loadCalendarDate(row, services),
  );

  return services;
}
