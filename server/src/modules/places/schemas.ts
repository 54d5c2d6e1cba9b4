import * as z from 'zod';
import {
  PLACE_CATEGORIES,
  PLACE_KINDS,
  type Place,
} from '../../model/place.js';
import {
  createNumberParameter,
  createTextSchema,
  latitudeParameter,
  longitudeParameter,
} from '../../http/schemas.js';

const MAX_QUERY_LENGTH = 100;

const placeSchema = z
  .object({
    id: z.string(),
    kind: z.enum(PLACE_KINDS).meta({ id: 'PlaceKind' }),
    category: z.enum(PLACE_CATEGORIES).meta({ id: 'PlaceCategory' }),
    name: z.string(),
    address: z.string().nullable().meta({
      description:
        'The street of a stop or landmark, after its house number when that is known.',
    }),
    locality: z.string().nullable().meta({
      description: 'The municipality or town. Null for a municipality itself.',
    }),
    lat: z.number(),
    lon: z.number(),
    stopId: z
      .string()
      .nullable()
      .meta({ description: 'Set when kind is stop.' }),
    isInServiceArea: z.boolean().meta({
      description: 'False for a place that no trip can be planned from or to.',
    }),
  })
  .meta({ id: 'Place' }) satisfies z.ZodType<Place>;

export const placeListSchema = z
  .object({ places: z.array(placeSchema) })
  .meta({ id: 'PlaceList' });

export const coordinateDescriptionSchema = placeListSchema
  .extend({
    isInServiceArea: z
      .boolean()
      .meta({ description: 'Of the coordinate itself.' }),
  })
  .meta({ id: 'CoordinateDescription' });

export const placeSearchQuerySchema = z
  .object({
    query: createTextSchema(1, MAX_QUERY_LENGTH),
    lat: latitudeParameter.optional(),
    lon: longitudeParameter.optional(),
    limit: createNumberParameter(z.int().min(1).max(20)).default(10),
  })
  .refine(
    ({ lat, lon }) => (lat === undefined) === (lon === undefined),
    'lat and lon must be given together',
  );

export const reverseQuerySchema = z.object({
  lat: latitudeParameter,
  lon: longitudeParameter,
});

export type PlaceList = z.infer<typeof placeListSchema>;
