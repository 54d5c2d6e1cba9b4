import { filterUrl } from '../../utils/urlFilter.js';
import type { CsvRow } from '../csv/readCsv.js';
import { parseGtfsTime } from '../../model/serviceDay.js';
import type { TableReader } from '../gtfs/tableReader.js';
import type { GtfsFeed } from '../gtfs/types.js';
import type { BookingRule, PriorDayTime } from './types.js';

const SAME_DAY_BOOKING_TYPE = 1;
const PRIOR_DAY_BOOKING_TYPE = 2;

function readMinutesAsSeconds(row: CsvRow, column: string): number | null {
  const minutes = row.getNumber(column);
  return minutes === null ? null : Math.round(minutes * 60);
}

function readPriorDayTime(
  row: CsvRow,
  bound: 'start' | 'last',
): PriorDayTime | null {
  const dayCount = row.getNumber(`prior_notice_${bound}_day`);
  const timeSeconds = parseGtfsTime(row.get(`prior_notice_${bound}_time`)) ?? 0;
  return dayCount === null ? null : { dayCount, timeSeconds };
}

function parseBookingRule(
  row: CsvRow,
  services: GtfsFeed['services'],
): BookingRule {
  const bookingType = row.getNumber('booking_type');

  return {
    minNoticeSeconds:
      bookingType === SAME_DAY_BOOKING_TYPE
        ? readMinutesAsSeconds(row, 'prior_notice_duration_min')
        : null,
    maxNoticeSeconds: readMinutesAsSeconds(row, 'prior_notice_duration_max'),
    opening: readPriorDayTime(row, 'start'),
    closing:
      bookingType === PRIOR_DAY_BOOKING_TYPE
        ? readPriorDayTime(row, 'last')
        : null,
    noticeService: services.get(row.get('prior_notice_service_id')) ?? null,
    phone: row.get('phone_number') || null,
    url: filterUrl(row.get('booking_url')) ?? filterUrl(row.get('info_url')),
    message: row.get('message') || row.get('pickup_message') || null,
  };
}

/** By booking_rule_id. */
export async function readBookingRules(
  reader: TableReader,
  services: GtfsFeed['services'],
): Promise<Map<string, BookingRule>> {
  const rules = new Map<string, BookingRule>();

  await reader.readTable(
    'booking_rules.txt',
    ['booking_rule_id', 'booking_type'],
    row => {
      const id = row.get('booking_rule_id');
      if (id === '' || rules.has(id)) {
        return 'blank or duplicate booking_rule_id';
      }

      rules.set(id, parseBookingRule(row, services));
      return undefined;
    },
  );

  return rules;
}
