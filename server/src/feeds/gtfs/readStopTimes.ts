import { getOrCreate } from '../../utils/collections.js';
import type { CsvRow, SkipReason } from '../csv/readCsv.js';
import { recordSkippedRow } from '../skippedRows.js';
import { interpolateTimes } from './interpolateTimes.js';
import { mergeRepeatedCalls } from './mergeRepeatedCalls.js';
import { parseGtfsTime } from '../../model/serviceDay.js';
import { BLANK, type StopTimeRow, StopTimeTable } from './stopTimeTable.js';
import type { TableReader } from './tableReader.js';
import type { GtfsFeed, GtfsStop, GtfsTrip } from './types.js';

function parseOptionalTime(text: string): number | null {
  return text === '' ? BLANK : parseGtfsTime(text);
}

function loadStopTime(
  row: CsvRow,
  trip: GtfsTrip,
  stops: Map<string, GtfsStop>,
  table: StopTimeTable,
): SkipReason {
  const stop = stops.get(row.get('stop_id'));
  if (!stop) {
    return 'unknown or skipped stop_id';
  }
  const stopSequence = row.getNumber('stop_sequence');
  if (stopSequence === null || !Number.isInteger(stopSequence)) {
    return 'invalid stop_sequence';
  }

  const arrivalText = row.get('arrival_time');
  const departureText = row.get('departure_time');
  const arrivalSeconds = parseOptionalTime(arrivalText || departureText);
  const departureSeconds =
    departureText === arrivalText
      ? arrivalSeconds
      : parseOptionalTime(departureText || arrivalText);
  if (arrivalSeconds === null || departureSeconds === null) {
    return 'invalid arrival_time or departure_time';
  }

  table.addRow(trip, {
    stop,
    stopSequence,
    arrivalSeconds,
    departureSeconds,
    headsign: row.get('stop_headsign'),
    pickupType: row.getNumber('pickup_type') ?? 0,
    dropOffType: row.getNumber('drop_off_type') ?? 0,
    bookingRuleId:
      row.get('pickup_booking_rule_id') || row.get('drop_off_booking_rule_id'),
    shapeDistance: row.getNumber('shape_dist_traveled') ?? BLANK,
  });
  return undefined;
}

function validateTrip(rows: StopTimeRow[]): SkipReason {
  if (rows.every(row => row.stop === rows[0].stop)) {
    return 'fewer than two stops';
  }
  if (
    rows[0].departureSeconds === BLANK ||
    rows[rows.length - 1].arrivalSeconds === BLANK
  ) {
    return 'no time at the first or last stop';
  }

  let previousSeconds = 0;
  for (const { arrivalSeconds, departureSeconds } of rows) {
    if (arrivalSeconds === BLANK) {
      continue;
    }
    if (arrivalSeconds < previousSeconds || departureSeconds < arrivalSeconds) {
      return 'stop times decrease';
    }
    previousSeconds = departureSeconds;
  }
  return undefined;
}

/** A GTFS-Flex feed may locate its rows by zone or group, and time them by window. */
function listRequiredColumns(reader: TableReader): string[] {
  const isFlexFeed = [
    'locations.geojson',
    'location_groups.txt',
    'booking_rules.txt',
  ].some(fileName => reader.hasFile(fileName));
  const timetableColumns = isFlexFeed
    ? []
    : ['stop_id', 'arrival_time', 'departure_time'];
  return ['trip_id', 'stop_sequence', ...timetableColumns];
}

export async function readStopTimes(
  reader: TableReader,
  trips: Map<string, GtfsTrip>,
  stops: Map<string, GtfsStop>,
): Promise<Pick<GtfsFeed, 'trips' | 'listStopTimes' | 'flexTrips'>> {
  const table = new StopTimeTable();
  const flexRowsByTrip = new Map<GtfsTrip, CsvRow[]>();

  await reader.readTable('stop_times.txt', listRequiredColumns(reader), row => {
    const trip = trips.get(row.get('trip_id'));
    if (!trip) {
      return 'unknown or skipped trip_id';
    }
    if (row.get('start_pickup_drop_off_window') === '') {
      return loadStopTime(row, trip, stops, table);
    }

    getOrCreate(flexRowsByTrip, trip, () => []).push(row);
    return undefined;
  });

  const timetabledTrips: GtfsTrip[] = [];
  for (const trip of trips.values()) {
    const skipReason = validateTrip(table.listRows(trip));
    if (skipReason === undefined) {
      timetabledTrips.push(trip);
    } else if (!flexRowsByTrip.has(trip)) {
      recordSkippedRow(
        reader.report.skipped,
        'trips.txt',
        skipReason,
        trip.lineNumber,
      );
    }
  }

  return {
    trips: timetabledTrips,
    listStopTimes: trip =>
      mergeRepeatedCalls(interpolateTimes(table.listRows(trip))),
    flexTrips: [...flexRowsByTrip].map(([trip, rows]) => ({
      trip,
      rows,
      fixedStopTimes: table
        .listRows(trip)
        .filter(row => row.arrivalSeconds !== BLANK),
    })),
  };
}
