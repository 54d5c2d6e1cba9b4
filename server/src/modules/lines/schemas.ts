import * as z from 'zod';
import { feedScopedIdSchema } from '../../model/ids.js';
import { instantParameter, instantSchema } from '../../http/schemas.js';
import {
  OCCUPANCIES,
  type LineDetail,
  type LineList,
  type TripDetail,
  type VehicleList,
} from '../../model/line.js';
import { lineSchema } from '../stops/schemas.js';

const geometrySchema = z.string().meta({ description: 'An encoded polyline.' });

const lineStopSchema = z
  .object({
    stopId: z.string(),
    name: z.string(),
    lat: z.number(),
    lon: z.number(),
  })
  .meta({ id: 'LineStop' });

const serviceSpanSchema = z
  .object({
    firstDepartureAt: instantSchema,
    lastDepartureAt: instantSchema,
    headwayMin: z.int().nullable().meta({
      description:
        'The interval of the next departures. Null when they are irregular or over.',
    }),
  })
  .meta({
    id: 'ServiceSpan',
    description:
      'The scheduled departures that go from the first stop to the last.',
  });

const lineDirectionSchema = z
  .object({
    directionId: z.int().nullable().meta({
      description:
        'Equal for the branches of one direction. Null if the feed gives none.',
    }),
    headsign: z.string(),
    stops: z.array(lineStopSchema),
    geometry: geometrySchema,
    service: serviceSpanSchema
      .nullable()
      .meta({ description: 'Null if the line does not run that day.' }),
  })
  .meta({ id: 'LineDirection' });

const vehicleSchema = z
  .object({
    id: z.string().meta({ description: 'Constant during a trip.' }),
    tripId: z.string(),
    serviceDate: z.string().meta({ format: 'date' }),
    headsign: z.string(),
    lat: z.number(),
    lon: z.number(),
    isEstimated: z.boolean().meta({
      description: 'Derived from predictions, for lack of a recent position.',
    }),
    updatedAt: instantSchema,
    occupancy: z.enum(OCCUPANCIES).nullable(),
    stopIndex: z.int().meta({
      description:
        "The stop at which it stands or that it approaches, as an index into its trip's stopTimes.",
    }),
    isAtStop: z.boolean(),
    stopId: z
      .string()
      .meta({ description: 'That stop, as a LineDirection names it.' }),
    previousStopId: z.string().nullable(),
  })
  .meta({ id: 'Vehicle' });

const tripStopTimeSchema = z
  .object({
    ...lineStopSchema.shape,
    scheduledAt: instantSchema,
    expectedAt: instantSchema.nullable(),
    realtime: z.boolean(),
    cancelled: z.boolean(),
  })
  .meta({
    id: 'TripStopTime',
    description:
      'The departure from a platform, or the arrival at the last one.',
  });

export const lineListSchema = z
  .object({ lines: z.array(lineSchema) })
  .meta({ id: 'LineList' }) satisfies z.ZodType<LineList>;

export const lineDetailSchema = z
  .object({
    line: lineSchema,
    directions: z.array(lineDirectionSchema).meta({
      description:
        'One for each direction and branch. Empty for a line that serves on-demand zones only.',
    }),
  })
  .meta({ id: 'LineDetail' }) satisfies z.ZodType<LineDetail>;

export const vehicleListSchema = z
  .object({ vehicles: z.array(vehicleSchema) })
  .meta({ id: 'VehicleList' }) satisfies z.ZodType<VehicleList>;

export const tripDetailSchema = z
  .object({
    line: lineSchema,
    headsign: z.string(),
    cancelled: z.boolean(),
    headwayMin: z.int().nullable().meta({
      description:
        'Set when the line has no exact times. stopTimes are then those of the first vehicle of a period.',
    }),
    stopTimes: z.array(tripStopTimeSchema),
    geometry: geometrySchema,
    vehicle: vehicleSchema.nullable(),
    isRealtimeUnavailable: z.boolean(),
  })
  .meta({ id: 'TripDetail' }) satisfies z.ZodType<TripDetail>;

export const idPathSchema = z.object({ id: feedScopedIdSchema });
export const lineQuerySchema = z.object({
  dateTime: instantParameter.optional(),
});
export const vehiclesQuerySchema = z.object({
  tripId: feedScopedIdSchema.optional(),
});
export const tripQuerySchema = z.object({ serviceDate: z.iso.date() });
