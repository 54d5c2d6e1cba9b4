import { sumBy } from '../../utils/aggregates.js';
import { InputError } from '../../InputError.js';
import type { CsvRow, SkipReason } from '../csv/readCsv.js';
import { listSkipCauses } from '../skippedRows.js';
import {
  createDatedService,
  parseServiceDay,
  type GtfsService,
} from '../../model/serviceDay.js';
import type { TableReader } from './tableReader.js';
import type { GtfsReport } from './types.js';

const WEEKDAY_COLUMNS = [
  'monday',
  'tuesday',
  'wednesday',
  'thursday',
  'friday',
  'saturday',
  'sunday',
];
const SERVICE_ADDED = 1;
const SERVICE_REMOVED = 2;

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
    return 'start_date or end_date is not YYYYMMDD';
  }

  const flags = WEEKDAY_COLUMNS.map(column =>
    row.get(column) === '' ? 0 : row.getNumber(column),
  );
  if (flags.some(flag => flag !== 0 && flag !== 1)) {
    return 'a weekday is not 0 or 1';
  }

  const weekdays = flags.map(Boolean);
  services.set(id, { startDay, endDay, weekdays, exceptions: new Map() });
  return undefined;
}

function loadCalendarDate(
  row: CsvRow,
  services: Map<string, GtfsService>,
): SkipReason {
  const serviceDay = parseServiceDay(row.get('date'));
  if (serviceDay === null) {
    return 'date is not YYYYMMDD';
  }
  const exceptionType = row.getNumber('exception_type');
  if (exceptionType !== SERVICE_ADDED && exceptionType !== SERVICE_REMOVED) {
    return 'invalid exception_type';
  }

  const id = row.get('service_id');
  const service = services.get(id) ?? createDatedService([]);
  service.exceptions.set(serviceDay, exceptionType === SERVICE_ADDED);
  services.set(id, service);
  return undefined;
}

/**
 * A spreadsheet rewrites every date of a column. The other calendar file would still define the
 * services, so their trips would run on the wrong days.
 */
function assertHasUsableRow(report: GtfsReport, fileName: string): void {
  const skipped = report.skipped.filter(rows => rows.fileName === fileName);
  const skippedCount = sumBy(skipped, rows => rows.count);

  if (skippedCount > 0 && skippedCount === report.rowCounts[fileName]) {
    throw new InputError(
      `no row is usable: ${listSkipCauses(skipped).join('; ')}`,
    );
  }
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

  assertHasUsableRow(reader.report, 'calendar.txt');
  assertHasUsableRow(reader.report, 'calendar_dates.txt');
  return services;
}
