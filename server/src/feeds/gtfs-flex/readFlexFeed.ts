import { sortBy } from '../../utils/aggregates.js';
import { getOrCreate } from '../../utils/collections.js';
import { toScopedId } from '../../model/ids.js';
import { createLine } from '../gtfs/lines.js';
import type { CsvRow } from '../csv/readCsv.js';
import { openGtfsArchive } from '../gtfs/archive.js';
import { parseGtfsTime } from '../../model/serviceDay.js';
import { TableReader } from '../gtfs/tableReader.js';
import {
  type GtfsFeed,
  type GtfsFlexTrip,
  type GtfsStop,
  type GtfsStopTime,
  NOT_AVAILABLE,
} from '../gtfs/types.js';
import { recordSkippedRow, type SkippedRows } from '../skippedRows.js';
import { readBookingRules } from './readBookingRules.js';
import {
  createStopsLocation,
  readLocationGroups,
  readZones,
} from './readLocations.js';
import type {
  BookingRule,
  FlexFeed,
  FlexLocation,
  FlexStopTime,
  FlexTrip,
} from './types.js';

interface FlexSource {
  feedId: string;
  gtfs: GtfsFeed;
  skipped: SkippedRows[];
  bookingRules: Map<string, BookingRule>;
  zones: Map<string, FlexLocation>;
  groups: Map<string, FlexLocation>;
  /** Rows at one stop share one location object, so that the planner can group their segments. */
  locationsByStop: Map<GtfsStop, FlexLocation>;
}

function getStopLocation(
  { feedId, locationsByStop }: FlexSource,
  stop: GtfsStop,
): FlexLocation {
  return getOrCreate(locationsByStop, stop, () =>
    createStopsLocation(feedId, [stop]),
  );
}

function findLocation(
  source: FlexSource,
  row: CsvRow,
): FlexLocation | undefined {
  const stop = source.gtfs.stops.get(row.get('stop_id'));

  return stop
    ? getStopLocation(source, stop)
    : (source.zones.get(row.get('location_id')) ??
        source.groups.get(row.get('location_group_id')));
}

/** Null for a row that is skipped and reported. */
function parseWindowedRow(
  source: FlexSource,
  row: CsvRow,
): FlexStopTime | null {
  function skipRow(reason: string): null {
    recordSkippedRow(source.skipped, 'stop_times.txt', reason, row.lineNumber);
    return null;
  }

  const location = findLocation(source, row);
  if (!location) {
    return skipRow('unknown stop_id, location_id or location_group_id');
  }

  const stopSequence = row.getNumber('stop_sequence');
  const windowStartSeconds = parseGtfsTime(
    row.get('start_pickup_drop_off_window'),
  );
  const windowEndSeconds = parseGtfsTime(row.get('end_pickup_drop_off_window'));
  if (
    stopSequence === null ||
    windowStartSeconds === null ||
    windowEndSeconds === null ||
    windowEndSeconds < windowStartSeconds
  ) {
    return skipRow('invalid stop_sequence or pickup window');
  }

  return {
    stopSequence,
    location,
    windowStartSeconds,
    windowEndSeconds,
    canPickUp: row.getNumber('pickup_type') !== NOT_AVAILABLE,
    canDropOff: row.getNumber('drop_off_type') !== NOT_AVAILABLE,
    pickupRule:
      source.bookingRules.get(row.get('pickup_booking_rule_id')) ?? null,
    dropOffRule:
      source.bookingRules.get(row.get('drop_off_booking_rule_id')) ?? null,
    isTimetabled: false,
  };
}

function convertFixedStopTime(
  source: FlexSource,
  stopTime: GtfsStopTime,
): FlexStopTime {
  const rule = source.bookingRules.get(stopTime.bookingRuleId) ?? null;

  return {
    stopSequence: stopTime.stopSequence,
    location: getStopLocation(source, stopTime.stop),
    windowStartSeconds: stopTime.arrivalSeconds,
    windowEndSeconds: stopTime.departureSeconds,
    canPickUp: stopTime.pickupType !== NOT_AVAILABLE,
    canDropOff: stopTime.dropOffType !== NOT_AVAILABLE,
    pickupRule: rule,
    dropOffRule: rule,
    isTimetabled: true,
  };
}

function createFlexTrip(
  source: FlexSource,
  { trip, rows, fixedStopTimes }: GtfsFlexTrip,
): FlexTrip {
  const { feedId, gtfs } = source;
  const stopTimes = [
    ...rows
      .map(row => parseWindowedRow(source, row))
      .filter(stopTime => stopTime !== null),
    ...fixedStopTimes.map(stopTime => convertFixedStopTime(source, stopTime)),
  ];

  return {
    id: toScopedId(feedId, trip.id),
    feedId,
    timeZone: gtfs.timeZone,
    line: { ...createLine(feedId, trip.route), mode: 'ondemand' },
    agency: trip.route.agency,
    service: trip.service,
    wheelchairAccessible: trip.wheelchairAccessible,
    // Drafts of GTFS-Flex had these two columns in stop_times.txt.
    safeDurationFactor:
      trip.safeDurationFactor ?? rows[0].getNumber('safe_duration_factor') ?? 1,
    safeDurationOffsetSeconds:
      trip.safeDurationOffset ?? rows[0].getNumber('safe_duration_offset') ?? 0,
    stopTimes: sortBy(stopTimes, stopTime => stopTime.stopSequence),
  };
}

/** Reads the GTFS-Flex files of the zip or directory at `path`, from which `gtfs` was read. */
export async function readFlexFeed(
  path: string,
  feedId: string,
  gtfs: GtfsFeed,
): Promise<FlexFeed> {
  const archive = await openGtfsArchive(path);

  try {
    const reader = new TableReader(archive);
    const source: FlexSource = {
      feedId,
      gtfs,
      skipped: reader.report.skipped,
      bookingRules: await readBookingRules(reader, gtfs.services),
      zones: await readZones(archive),
      groups: await readLocationGroups(reader, feedId, gtfs.stops),
      locationsByStop: new Map(),
    };

    return {
      id: feedId,
      trips: gtfs.flexTrips.map(flexTrip => createFlexTrip(source, flexTrip)),
      bookingRules: source.bookingRules,
      skipped: source.skipped,
    };
  } finally {
    archive.close();
  }
}
