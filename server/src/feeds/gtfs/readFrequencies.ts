import type { CsvRow, SkipReason } from '../csv/readCsv.js';
import { parseGtfsTime } from '../../model/serviceDay.js';
import type { TableReader } from './tableReader.js';
import type { GtfsTrip } from './types.js';

function loadFrequency(row: CsvRow, { frequencies }: GtfsTrip): SkipReason {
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
    frequencies.some(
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

  const hasExactTimes = row.getNumber('exact_times') === 1;
  frequencies.push({ startSeconds, endSeconds, headwaySeconds, hasExactTimes });
  return undefined;
}

/**
 * Adds each row of frequencies.txt to its trip. A trip whose rows are all invalid is deleted from
 * `trips`, because its stop times are a template and not a departure.
 */
export async function readFrequencies(
  reader: TableReader,
  trips: Map<string, GtfsTrip>,
): Promise<void> {
  const templateTrips = new Set<GtfsTrip>();

  await reader.readTable(
    'frequencies.txt',
    ['trip_id', 'start_time', 'end_time', 'headway_secs'],
    row => {
      const trip = trips.get(row.get('trip_id'));
      if (!trip) {
        return 'unknown or skipped trip_id';
      }

      templateTrips.add(trip);
      return loadFrequency(row, trip);
    },
  );

  for (const trip of templateTrips) {
    if (trip.frequencies.length === 0) {
      trips.delete(trip.id);
    }
  }
}
