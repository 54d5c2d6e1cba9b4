import { createReadStream } from 'node:fs';
import { json } from 'node:stream/consumers';
import { z } from 'zod';
import { formatZodError } from '../../formatZodError.js';
import { getErrorMessage, InputError } from '../../InputError.js';
import type { Municipality } from './types.js';

/** Lower case, in order of preference. French open data uses the first three. */
const NAME_KEYS = ['nom', 'nom_com', 'nom_officiel', 'name'];

const positionSchema = z
  .array(z.number())
  .min(2)
  .refine(
    ([lon, lat]) => Math.abs(lon) <= 180 && Math.abs(lat) <= 90,
    'must be a WGS 84 longitude and latitude',
  );

const ringSchema = z
  .array(positionSchema)
  .min(4)
  .refine(
    ring => String(ring.at(0)) === String(ring.at(-1)),
    'must end at its first position',
  );

const polygonSchema = z.array(ringSchema).min(1);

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
  geometry: z.discriminatedUnion('type', [
    z.object({ type: z.literal('Polygon'), coordinates: polygonSchema }),
    z.object({
      type: z.literal('MultiPolygon'),
      coordinates: z.array(polygonSchema).min(1),
    }),
  ]),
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
  const content = await json(createReadStream(filePath)).catch(
    (error: unknown) => {
      throw new InputError(`${filePath}: ${getErrorMessage(error)}`);
    },
  );

  const result = boundarySchema.safeParse(content);
  if (!result.success) {
    throw new InputError(`${filePath}: ${formatZodError(result.error)}`);
  }

  return result.data.features.map(({ properties: name, geometry }) => ({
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
