import * as z from 'zod';
import {
  createNumberParameter,
  instantParameter,
  instantSchema,
  latitudeParameter,
  longitudeParameter,
} from '../../http/schemas.js';
import { feedScopedIdSchema } from '../../model/ids.js';
import type {
  DepartureList,
  NearbyStopList,
  StopTimetable,
} from '../../model/transit.js';

const MAX_STOP_ID_COUNT = 50;

export const accessibilitySchema = z
  .enum(['unknown', 'yes', 'no'])
  .meta({ id: 'Accessibility' });

export const lineSchema = z
  .object({
    id: z.string(),
    shortName: z.string(),
    longName: z.string(),
    mode: z.enum(['bus', 'train', 'ondemand', 'carpool']),
    color: z.string().meta({ description: '#RRGGBB' }),
    textColor: z.string().meta({
      description: '#RRGGBB, with a contrast of at least 4.5:1 on color.',
    }),
  })
  .meta({ id: 'Line' });

export const stopSchema = z
  .object({
    id: z.string(),
    name: z.string(),
    lat: z.number(),
    lon: z.number(),
    locality: z.string().nullable(),
    wheelchairBoarding: accessibilitySchema,
    kind: z.enum(['bus', 'train', 'carpool']),
    railCategory: z
      .enum(['trainStation', 'metroStation', 'tramStop'])
      .optional()
      .meta({
        description: 'Only for the kind train, which covers every rail mode.',
      }),
    lines: z.array(lineSchema),
  })
  .meta({
    id: 'Stop',
    description: "A group of platforms. A platform's id resolves to its group.",
  });

export const platformChangeSchema = z.boolean().meta({
  description:
    'Live data moved the call to another platform of its station. stopId and platformCode are those of the new one.',
});

const realtimeOutageSchema = z.boolean().meta({
  description: "The stop's trip-update feed is failing or stale.",
});

const departureTimeShape = {
  id: z
    .string()
    .meta({ description: 'Unique for each trip, service date and visit.' }),
  tripId: z.string(),
  serviceDate: z.string().meta({ format: 'date' }),
  headsign: z.string(),
  scheduledAt: instantSchema,
  expectedAt: instantSchema.nullable(),
  realtime: z.boolean(),
  cancelled: z.boolean(),
};

const departureSchema = z
  .object({
    ...departureTimeShape,
    stopId: z.string(),
    lineId: z.string(),
    platformCode: z.string().nullable(),
    isPlatformChanged: platformChangeSchema,
    headwayMin: z.int().nullable().meta({
      description:
        'Set when the line runs on a headway from scheduledAt onwards and has no exact times.',
    }),
  })
  .meta({ id: 'Departure' });

const nearbyStopSchema = z
  .object({
    ...stopSchema.shape,
    distanceMeters: z.int(),
    departures: z.array(departureSchema).meta({
      description:
        'The next 2 of each line and headsign within 24 hours, up to 12 in all, then the next of every other line and headsign that leaves within 2 hours.',
    }),
    isTruncated: z.boolean().meta({
      description:
        'departures has only the first one, as at the farther stops of a long list. Request the rest with stopIds.',
    }),
    isRealtimeUnavailable: z
      .boolean()
      .meta({ description: "This stop's trip-update feed is failing." }),
  })
  .meta({ id: 'NearbyStop' });

const timetableDirectionSchema = z
  .object({
    headsign: z.string(),
    departures: z.array(
      z.object(departureTimeShape).meta({ id: 'TimetableDeparture' }),
    ),
    headwayPeriods: z.array(
      z
        .object({
          startAt: instantSchema,
          endAt: instantSchema,
          headwayMin: z.int(),
        })
        .meta({ id: 'HeadwayPeriod' }),
    ),
  })
  .meta({ id: 'TimetableDirection' });

export const stopTimetableSchema = z
  .object({
    stop: stopSchema,
    date: z.string().meta({ format: 'date' }),
    lines: z.array(
      z
        .object({
          line: lineSchema,
          directions: z.array(timetableDirectionSchema),
        })
        .meta({ id: 'LineTimetable' }),
    ),
    isRealtimeUnavailable: realtimeOutageSchema,
  })
  .meta({ id: 'StopTimetable' }) satisfies z.ZodType<StopTimetable>;

export const nearbyStopListSchema = z
  .object({
    stops: z.array(nearbyStopSchema),
    isRealtimeUnavailable: z
      .boolean()
      .meta({ description: 'A trip-update feed of these stops is failing.' }),
  })
  .meta({ id: 'NearbyStopList' }) satisfies z.ZodType<NearbyStopList>;

export const departureListSchema = z
  .object({
    stop: stopSchema,
    departures: z.array(departureSchema),
    isRealtimeUnavailable: realtimeOutageSchema,
  })
  .meta({ id: 'DepartureList' }) satisfies z.ZodType<DepartureList>;

export const stopPathSchema = z.object({ id: feedScopedIdSchema });

export const nearbyQuerySchema = z.object({
  lat: latitudeParameter,
  lon: longitudeParameter,
  radiusMeters: createNumberParameter(z.int().min(100).max(2000)).default(500),
});

export const nearbyStopsQuerySchema = nearbyQuerySchema.extend({
  dateTime: instantParameter.optional(),
  // Repeated and not comma-separated, because a GTFS id can contain a comma.
  stopIds: z
    .preprocess(
      value => [value].flat(),
      z.array(feedScopedIdSchema).max(MAX_STOP_ID_COUNT),
    )
    .optional()
    .meta({
      description:
        'Lists only these stops, none of them truncated. An id that is not within radiusMeters is ignored.',
    }),
});

export const departuresQuerySchema = z.object({
  dateTime: instantParameter.optional(),
  limit: createNumberParameter(z.int().min(1).max(50)).default(5),
  lineId: feedScopedIdSchema
    .optional()
    .meta({ description: 'Lists only the departures of this line.' }),
});

export const timetableQuerySchema = z.object({ date: z.iso.date().optional() });
