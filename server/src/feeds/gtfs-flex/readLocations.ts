import { bbox } from '@turf/bbox';
import * as z from 'zod';
import { getOrCreate } from '../../utils/collections.js';
import { toScopedId } from '../../model/ids.js';
import { areaGeometrySchema } from '../boundary/areaGeometrySchema.js';
import type { GtfsArchive } from '../gtfs/archive.js';
import type { TableReader } from '../gtfs/tableReader.js';
import type { GtfsFeed, GtfsStop } from '../gtfs/types.js';
import { readJson } from '../readJson.js';
import type { FlexLocation } from './types.js';

const ZONES_FILE_NAME = 'locations.geojson';

const zonesSchema = z.object({
  features: z.array(
    z.object({
      id: z.union([z.string(), z.number()]),
      geometry: areaGeometrySchema,
    }),
  ),
});

export function createStopsLocation(
  feedId: string,
  stops: GtfsStop[],
): FlexLocation {
  return {
    kind: 'stops',
    stops: stops.map(
      ({ id, name, lat, lon, platformCode, wheelchairBoarding }) => ({
        id: toScopedId(feedId, id),
        name,
        lat,
        lon,
        platformCode,
        wheelchairBoarding,
      }),
    ),
  };
}

/** By location_id, which is the id of a Feature. */
export async function readZones(
  archive: GtfsArchive,
): Promise<Map<string, FlexLocation>> {
  const file = archive.files.get(ZONES_FILE_NAME);
  if (!file) {
    return new Map();
  }

  const { features } = await readJson(
    await file.openStream(),
    ZONES_FILE_NAME,
    zonesSchema,
  );

  return new Map(
    features.map(({ id, geometry }) => [
      String(id),
      { kind: 'zone', geometry: { ...geometry, bbox: bbox(geometry) } },
    ]),
  );
}

/** By location_group_id. */
export async function readLocationGroups(
  reader: TableReader,
  feedId: string,
  stops: GtfsFeed['stops'],
): Promise<Map<string, FlexLocation>> {
  const stopsByGroupId = new Map<string, GtfsStop[]>();

  await reader.readTable(
    'location_group_stops.txt',
    ['location_group_id', 'stop_id'],
    row => {
      const stop = stops.get(row.get('stop_id'));
      if (!stop) {
        return 'unknown or skipped stop_id';
      }

      getOrCreate(stopsByGroupId, row.get('location_group_id'), () => []).push(
        stop,
      );
      return undefined;
    },
  );

  return new Map(
    [...stopsByGroupId].map(([groupId, groupStops]) => [
      groupId,
      createStopsLocation(feedId, groupStops),
    ]),
  );
}
