import * as z from 'zod';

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

/** A GeoJSON Polygon or MultiPolygon. */
export const areaGeometrySchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('Polygon'), coordinates: polygonSchema }),
  z.object({
    type: z.literal('MultiPolygon'),
    coordinates: z.array(polygonSchema).min(1),
  }),
]);
