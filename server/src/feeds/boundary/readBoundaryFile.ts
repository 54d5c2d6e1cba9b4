import { createReadStream } from 'node:fs';
import * as z from 'zod';
import { readJson } from '../readJson.js';
import { areaGeometrySchema } from './areaGeometrySchema.js';
import type { Municipality } from './types.js';

/** Lower case, in order of preference. French open data uses the first three. */
const NAME_KEYS = ['nom', 'nom_com', 'nom_officiel', 'name'];

const featureSchema = z.object({
  properties: z
    .record(z.string(), z.unknown())
    .transform(findName)
    .pipe(
      z
        .string(`must have one of: ${NAME_KEYS.join(', ')}`)
        .trim()
        .min(1),
    ),
  geometry: areaGeometrySchema,
});

const boundarySchema = z.object({
  type: z.literal('FeatureCollection'),
  features: z.array(featureSchema).min(1),
});

function findName(properties: Record<string, unknown>): unknown {
  const valuesByKey = new Map(
    Object.entries(properties).map(([key, value]) => [
      key.toLowerCase(),
      value,
    ]),
  );
  return NAME_KEYS.map(key => valuesByKey.get(key)).find(Boolean);
}

/** Reads a GeoJSON FeatureCollection that has one named feature for each municipality. */
export async function readBoundaryFile(
  filePath: string,
): Promise<Municipality[]> {
  const { features } = await readJson(
    createReadStream(filePath),
    filePath,
    boundarySchema,
  );

  return features.map(({ properties: name, geometry }) => ({
    name,
    geometry: {
      type: 'MultiPolygon',
      coordinates:
        geometry.type === 'Polygon'
          ? [geometry.coordinates]
          : geometry.coordinates,
    },
  }));
}
