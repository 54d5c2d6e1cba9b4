import { OPERATORS } from '../description/operators.js';
import { toCoordinate } from '../geometry/point.js';
import type { Pattern, ScheduledFeedId } from '../transit/patterns.js';
import { listTrips, type Trip } from '../transit/trips.js';
import { formatCsv, type CsvRow, type FileSet } from './fileSet.js';
import { AGENCY_ID, buildAgencyAndCalendar } from './gtfsCommon.js';
import { buildStopRows } from './gtfsStops.js';

const ROUTE_TYPES: Record<ScheduledFeedId, number> = {
  bus: 3,
  train: 2,
  carpool: 1551,
};

function formatGtfsTime(minutes: number): string {
  return [Math.floor(minutes / 60), minutes % 60, 0]
    .map(part => String(part).padStart(2, '0'))
    .join(':');
}

function buildRouteRow({ line }: Pattern, feedId: ScheduledFeedId): CsvRow {
  return {
    route_id: line.id,
    agency_id: AGENCY_ID,
    route_short_name: line.shortName ?? line.id,
    route_long_name: `${line.via[0]} – ${line.via.at(-1)}`,
    route_type: ROUTE_TYPES[feedId],
    route_color: line.color,
  };
}

function buildTripRow(
  { id, pattern, serviceId }: Trip,
  feedId: ScheduledFeedId,
): CsvRow {
  return {
    route_id: pattern.line.id,
    service_id: serviceId,
    trip_id: id,
    trip_headsign: pattern.stops[pattern.stops.length - 1].site.name,
    direction_id: pattern.directionId,
    shape_id: pattern.id,
    wheelchair_accessible: feedId === 'carpool' ? '' : 1,
  };
}

function buildStopTimeRows({ id, pattern, startMin }: Trip): CsvRow[] {
  return pattern.stops.map(({ stopId, offsetMin }, index) => {
    const time = formatGtfsTime(startMin + offsetMin);
    return {
      trip_id: id,
      arrival_time: time,
      departure_time: time,
      stop_id: stopId,
      stop_sequence: index + 1,
    };
  });
}

function buildShapeRows({ id, shape }: Pattern): CsvRow[] {
  return shape.map(toCoordinate).map(({ lat, lon }, index) => ({
    shape_id: id,
    shape_pt_lat: lat,
    shape_pt_lon: lon,
    shape_pt_sequence: index + 1,
  }));
}

function buildFrequencyRows({ id, pattern }: Trip): CsvRow[] {
  return pattern.line.periods.map(([, startHour, endHour, headwayMin]) => ({
    trip_id: id,
    start_time: formatGtfsTime(startHour * 60),
    end_time: formatGtfsTime(endHour * 60),
    headway_secs: headwayMin * 60,
    exact_times: 0,
  }));
}

function buildGtfsFiles(
  feedId: ScheduledFeedId,
  trips: Trip[],
  today: Date,
): FileSet {
  const patterns = [...new Set(trips.map(trip => trip.pattern))];
  const outboundPatterns = patterns.filter(
    pattern => pattern.directionId === 0,
  );

  return {
    ...buildAgencyAndCalendar(OPERATORS[feedId], today),
    'stops.txt': formatCsv(buildStopRows(patterns)),
    'routes.txt': formatCsv(
      outboundPatterns.map(pattern => buildRouteRow(pattern, feedId)),
    ),
    'trips.txt': formatCsv(trips.map(trip => buildTripRow(trip, feedId))),
    'stop_times.txt': formatCsv(trips.flatMap(buildStopTimeRows)),
    'shapes.txt': formatCsv(patterns.flatMap(buildShapeRows)),
  };
}

export function buildTimetableFeed(
  feedId: ScheduledFeedId,
  patterns: Pattern[],
  today: Date,
): FileSet {
  return buildGtfsFiles(feedId, patterns.flatMap(listTrips), today);
}

/** One template trip for each pattern, repeated by frequencies.txt. */
export function buildHeadwayFeed(
  feedId: ScheduledFeedId,
  patterns: Pattern[],
  today: Date,
): FileSet {
  const templateTrips = patterns.map(pattern => listTrips(pattern)[0]);

  return {
    ...buildGtfsFiles(feedId, templateTrips, today),
    'frequencies.txt': formatCsv(templateTrips.flatMap(buildFrequencyRows)),
  };
}
