import * as z from 'zod';
import { createListParameter, instantSchema } from '../../http/schemas.js';
import { feedScopedIdSchema } from '../../model/ids.js';
import { POI_TYPES, type PoiList } from '../../model/poi.js';
import { nearbyQuerySchema } from '../stops/schemas.js';

export const poiTypeSchema = z.enum(POI_TYPES).meta({ id: 'PoiType' });

export const operatorSchema = z
  .object({
    name: z.string(),
    phone: z.string().nullable(),
    webUrl: z.string().nullable(),
    iosUrl: z.string().nullable(),
    androidUrl: z.string().nullable(),
  })
  .meta({
    id: 'Operator',
    description: "Clients open their platform's URL, else webUrl, else phone.",
  });

export const poiSchema = z
  .object({
    id: z.string(),
    type: poiTypeSchema,
    name: z
      .string()
      .meta({ description: 'Empty when the source has no name.' }),
    lat: z.number(),
    lon: z.number(),
    address: z.string().nullable(),
    bikesAvailable: z
      .int()
      .nullable()
      .meta({ description: 'Held bookings are already subtracted.' }),
    docksAvailable: z
      .int()
      .nullable()
      .meta({ description: 'Null at a bike station means unlimited.' }),
    capacity: z
      .int()
      .nullable()
      .meta({ description: 'Spaces of a rack or box.' }),
    rangeMeters: z.int().nullable(),
    returnStationName: z
      .string()
      .nullable()
      .meta({ description: 'Set for a round-trip car.' }),
    openingHours: z.string().nullable().meta({
      description: 'OpenStreetMap opening_hours syntax, or free text.',
    }),
    operator: operatorSchema.nullable(),
    updatedAt: instantSchema,
  })
  .meta({ id: 'Poi' });

const nearbyPoiSchema = z
  .object({ ...poiSchema.shape, distanceMeters: z.int() })
  .meta({ id: 'NearbyPoi' });

export const poisQuerySchema = nearbyQuerySchema.extend({
  types: createListParameter(poiTypeSchema, POI_TYPES.length).optional(),
});

export const poiPathSchema = z.object({ id: feedScopedIdSchema });

export const poiListSchema = z
  .object({
    pois: z.array(nearbyPoiSchema),
    unavailableTypes: z.array(poiTypeSchema),
  })
  .meta({ id: 'PoiList' }) satisfies z.ZodType<PoiList>;
