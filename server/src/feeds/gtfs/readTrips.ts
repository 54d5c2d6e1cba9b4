import { parseAccessibility } from './readStops.js';
import { parseGtfsTime } from './serviceDay.js';
import type { TableReader } from './tableReader.js';
import type { GtfsFeed, GtfsTrip } from './types.js';

export async function readTrips(
  reader: TableReader,
  { routes, services }: Pick<GtfsFeed, 'routes' | 'services'>,
): Promise<Map<string, GtfsTrip>> {
  const trips = new Map<string, GtfsTrip>();

  await reader.readTable(
    'trips.txt',
    ['route_id', 'service_id', 'trip_id'],
    row => {
      const id = row.get('trip_id');
      if (id === '' || trips.has(id)) {
        return 'blank or duplicate trip_id';
      }
      const route = routes.get(row.get('route_id'));
      if (!route) {
        return 'unknown or skipped route_id';
      }
      const service = services.get(row.get('service_id'));
      if (!service) {
        return 'unknown or skipped service_id';
      }

      trips.set(id, {
        id,
        lineNumber: row.lineNumber,
        route,
        service,
        headsign: row.get('trip_headsign'),
        directionId: row.getNumber('direction_id'),
        shapeId: row.get('shape_id'),
        wheelchairAccessible: parseAccessibility(
          row.get('wheelchair_accessible'),
        ),
        safeDurationFactor: row.getNumber('safe_duration_factor'),
        safeDurationOffset: row.getNumber('safe_duration_offset'),
        frequencies: [],
      });
      return undefined;
    },
  );

  return trips;
}

/** Adds each row of frequencies.txt to its trip. */
export function readFrequencies(
  reader: TableReader,
  trips: Map<string, GtfsTrip>,
): Promise<void> {
  return reader.readTable(
    'frequencies.txt',
    ['trip_id', 'start_time', 'end_time', 'headway_secs'],
    row => {
      const trip = trips.get(row.get('trip_id'));
      if (!trip) {
        return 'unknown or skipped trip_id';
      }
      const startSeconds = parseGtfsTime(row.get('start_time'));
      const endSeconds = parseGtfsTime(row.get('end_time'));
      if (
        startSeconds === null ||
        endSeconds === null ||
        endSeconds <= startSeconds
      ) {
        return 'invalid start_time or end_time';
      }
      if (
        trip.frequencies.some(
          other =>
            startSeconds < other.endSeconds && other.startSeconds < endSeconds,
        )
      ) {
        return 'period overlaps another of the same trip';
      }
      const headwaySeconds = Math.round(row.getNumber('headway_secs') ?? 0);
      if (headwaySeconds <= 0) {
        return 'invalid headway_secs';
      }

      const hasExactTimes = row.get('exact_times') === '1';
      trip.frequencies.push({
        startSeconds,
        endSeconds,
        headwaySeconds,
        hasExactTimes,
      });
      return undefined;
    },
  );
}
