import type { Coordinate } from '../../geometry/coordinate.js';
import type { CsvRow } from '../csv/readCsv.js';
import type { TableReader } from './tableReader.js';
import type { Accessibility } from '../../model/transit.js';
import type { GtfsStop } from './types.js';

const STATION_LOCATION_TYPE = 1;

/** Parses wheelchair_boarding or wheelchair_accessible. */
export function parseAccessibility(value: number | null): Accessibility {
  if (value === 1) {
    return 'yes';
  }
  return value === 2 ? 'no' : 'unknown';
}

/** Null if a value is blank or out of range, and for 0, 0, which exports write for "unknown". */
export function parseCoordinate(
  row: CsvRow,
  latColumn: string,
  lonColumn: string,
): Coordinate | null {
  const lat = row.getNumber(latColumn);
  const lon = row.getNumber(lonColumn);
  if (lat === null || lon === null || (lat === 0 && lon === 0)) {
    return null;
  }
  return Math.abs(lat) <= 90 && Math.abs(lon) <= 180 ? { lat, lon } : null;
}

function attachToStation(platform: GtfsStop, station: GtfsStop): void {
  platform.station = station;
  platform.name ||= station.name;
  if (platform.wheelchairBoarding === 'unknown') {
    platform.wheelchairBoarding = station.wheelchairBoarding;
  }
}

export async function readStops(
  reader: TableReader,
): Promise<Map<string, GtfsStop>> {
  const stops = new Map<string, GtfsStop>();
  const parentIdByStop = new Map<GtfsStop, string>();

  await reader.readTable(
    'stops.txt',
    ['stop_id', 'stop_name', 'stop_lat', 'stop_lon'],
    row => {
      const locationType = row.getNumber('location_type') ?? 0;
      if (locationType > STATION_LOCATION_TYPE) {
        return undefined;
      }

      const id = row.get('stop_id');
      if (id === '' || stops.has(id)) {
        return 'blank or duplicate stop_id';
      }
      const coordinate = parseCoordinate(row, 'stop_lat', 'stop_lon');
      if (!coordinate) {
        return 'invalid stop_lat or stop_lon';
      }

      const stop: GtfsStop = {
        id,
        name: row.get('stop_name'),
        ...coordinate,
        isStation: locationType === STATION_LOCATION_TYPE,
        station: null,
        platformCode: row.get('platform_code') || null,
        wheelchairBoarding: parseAccessibility(
          row.getNumber('wheelchair_boarding'),
        ),
      };
      stops.set(id, stop);
      parentIdByStop.set(stop, row.get('parent_station'));
      return undefined;
    },
  );

  for (const [stop, parentId] of parentIdByStop) {
    const parent = stops.get(parentId);
    if (parent?.isStation && !stop.isStation) {
      attachToStation(stop, parent);
    }
  }

  return stops;
}
