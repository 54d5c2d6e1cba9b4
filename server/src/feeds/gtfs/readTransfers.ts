import type { CsvRow } from '../csv/readCsv.js';
import type { TableReader } from './tableReader.js';
import type {
  GtfsFeed,
  GtfsTransfer,
  GtfsTransferEnd,
  GtfsTrip,
} from './types.js';

/** By transfer_type. */
const TRANSFER_TYPES: (GtfsTransfer['type'] | undefined)[] = [
  'recommended',
  'timed',
  'minimumTime',
  'forbidden',
  'inSeat',
  'notInSeat',
];

interface References extends Pick<GtfsFeed, 'stops' | 'routes'> {
  trips: Map<string, GtfsTrip>;
}

function parseEnd(row: CsvRow, prefix: 'from' | 'to'): GtfsTransferEnd {
  return {
    stopId: row.get(`${prefix}_stop_id`),
    routeId: row.get(`${prefix}_route_id`),
    tripId: row.get(`${prefix}_trip_id`),
  };
}

function isKnownEnd(
  { stopId, routeId, tripId }: GtfsTransferEnd,
  { stops, routes, trips }: References,
): boolean {
  return (
    (stopId === '' ? tripId !== '' : stops.has(stopId)) &&
    (routeId === '' || routes.has(routeId)) &&
    (tripId === '' || trips.has(tripId))
  );
}

export async function readTransfers(
  reader: TableReader,
  references: References,
): Promise<GtfsTransfer[]> {
  const transfers: GtfsTransfer[] = [];

  await reader.readTable('transfers.txt', ['transfer_type'], row => {
    const type = TRANSFER_TYPES[Number(row.get('transfer_type'))];
    if (!type) {
      return 'invalid transfer_type';
    }
    const from = parseEnd(row, 'from');
    const to = parseEnd(row, 'to');
    if (!isKnownEnd(from, references) || !isKnownEnd(to, references)) {
      return 'unknown or skipped stop, route or trip';
    }
    if (type === 'inSeat' && (from.tripId === '' || to.tripId === '')) {
      return 'transfer_type 4 without from_trip_id and to_trip_id';
    }

    const minTransferSeconds = Math.max(
      0,
      Math.round(row.getNumber('min_transfer_time') ?? 0),
    );
    transfers.push({ from, to, type, minTransferSeconds });
    return undefined;
  });

  return transfers;
}
