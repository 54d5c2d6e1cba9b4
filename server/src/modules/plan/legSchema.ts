import * as z from 'zod';
import { instantSchema } from '../../http/schemas.js';
import {
  HEADINGS,
  OBSTACLE_KINDS,
  STEP_DIRECTIONS,
  WAY_KINDS,
} from '../../model/directions.js';
import { LEG_MODES, type Leg } from '../../model/leg.js';
import { MAX_LEG_ALERT_COUNT } from '../../model/alert.js';
import { alertSummarySchema } from '../alerts/schemas.js';
import { operatorSchema, poiTypeSchema } from '../pois/schemas.js';
import {
  accessibilitySchema,
  lineSchema,
  platformChangeSchema,
} from '../stops/schemas.js';

export const legModeSchema = z.enum(LEG_MODES).meta({ id: 'LegMode' });

const legEndpointSchema = z
  .object({
    lat: z.number(),
    lon: z.number(),
    stopId: z.string().nullable(),
    platformCode: z.string().nullable(),
    isPlatformChanged: platformChangeSchema,
    wheelchairBoarding: accessibilitySchema.nullable(),
    poiId: z.string().nullable(),
    poiType: poiTypeSchema.nullable(),
  })
  .meta({
    id: 'LegEndpoint',
    description:
      'A stop (stopId), a point of interest (poiId), or else the origin or the destination.',
  });

const stepSchema = z
  .object({
    direction: z.enum(STEP_DIRECTIONS),
    heading: z.enum(HEADINGS),
    streetName: z.string().nullable(),
    wayKind: z.enum(WAY_KINDS),
    distanceMeters: z.int(),
  })
  .meta({ id: 'Step' });

const obstacleSchema = z
  .object({
    kind: z.enum(OBSTACLE_KINDS).meta({
      description:
        '`other` is not passable in a wheelchair for a reason that the map does not give.',
    }),
    lengthMeters: z.int().nullable().meta({
      description: 'Null for an obstacle at one point, such as a kerb.',
    }),
  })
  .meta({ id: 'Obstacle' });

const intermediateStopSchema = z
  .object({
    stopId: z.string(),
    name: z.string(),
    lat: z.number(),
    lon: z.number(),
    offsetMeters: z
      .int()
      .meta({ description: "Along the leg's geometry, from its start." }),
    arriveAt: instantSchema,
    cancelled: z.boolean(),
  })
  .meta({ id: 'IntermediateStop' });

const legTripSchema = z
  .object({
    id: z.string(),
    serviceDate: z.string().meta({ format: 'date' }),
    headsign: z
      .string()
      .meta({ description: 'Empty for a leg within an on-demand zone.' }),
    scheduledStartAt: instantSchema,
    scheduledEndAt: instantSchema,
    realtime: z.boolean(),
    cancelled: z.boolean().meta({
      description:
        'The trip is cancelled, or skips the boarding or the alighting stop.',
    }),
    staysAboard: z.boolean().meta({
      description: "The previous leg's vehicle continues as this trip.",
    }),
    headwayMin: z.int().nullable().meta({
      description:
        'Set when the line has no exact times: its headway, or the usual wait of a carpool line. startAt is then the end of that wait.',
    }),
    wheelchairAccessible: accessibilitySchema,
    intermediateStops: z.array(intermediateStopSchema),
  })
  .meta({ id: 'LegTrip' });

const legRentalSchema = z
  .object({
    bikesAvailable: z.int().nullable().meta({
      description:
        'At from.poiId. Null for a car, and for an itinerary that starts more than an hour from now.',
    }),
    docksAvailable: z.int().nullable().meta({
      description:
        'At to.poiId. Null when bikesAvailable is null or docks are unlimited.',
    }),
    isAvailable: z.boolean().meta({
      description:
        'False when a refresh finds no vehicle to take or no dock to return it to.',
    }),
    isAvailabilityKnown: z.boolean().meta({
      description:
        "False for an itinerary that starts more than an hour from now, and while the operator's feed is failing.",
    }),
    returnStationName: z
      .string()
      .nullable()
      .meta({ description: 'Set for a round-trip car.' }),
  })
  .meta({ id: 'LegRental' });

const legBookingSchema = z
  .object({
    deadlineAt: instantSchema.nullable().meta({
      description: 'The last time to book. Null when no notice is published.',
    }),
    opensAt: instantSchema.nullable().meta({
      description: 'The first time to book. Null when booking is already open.',
    }),
    phone: z.string().nullable(),
    url: z.string().nullable(),
    message: z.string().nullable(),
  })
  .meta({ id: 'LegBooking' });

const legFareSchema = z
  .object({
    cents: z.int().nullable().meta({
      description: 'What this leg adds to the total. Null when unknown.',
    }),
    productId: z.string().nullable().meta({
      description:
        "The product that covers this leg. With cents 0, an earlier leg's ticket is still valid.",
    }),
  })
  .meta({ id: 'LegFare' });

const connectionSchema = z
  .object({
    state: z.enum(['ok', 'tight', 'missed']),
    waitMin: z.int().meta({ description: 'Negative when missed.' }),
  })
  .meta({
    id: 'Connection',
    description: 'The transfer from an earlier vehicle to this leg.',
  });

const endpointNameSchema = z.string().meta({
  description:
    'Empty for the origin, the destination and an unnamed point of interest.',
});

export const legSchema = z
  .object({
    mode: legModeSchema,
    fromName: endpointNameSchema,
    toName: endpointNameSchema,
    from: legEndpointSchema,
    to: legEndpointSchema,
    startAt: instantSchema,
    endAt: instantSchema,
    durationMin: z.int(),
    distanceMeters: z.int(),
    geometry: z
      .string()
      .meta({ description: 'Encoded polyline, precision 5.' }),
    steps: z
      .array(stepSchema)
      .meta({ description: 'Directions of a walk or bike leg.' }),
    obstacles: z.array(obstacleSchema).meta({
      description:
        'What stops a wheelchair on a walk, or between a taxi, car or zone vehicle and the ends of its leg, in travel order. A step-free search has them only where the origin or the destination cannot be reached otherwise.',
    }),
    ascentMeters: z.int().nullable().meta({
      description:
        'The total climb of a walk or bike leg. Null on other legs and without elevation data.',
    }),
    descentMeters: z
      .int()
      .nullable()
      .meta({ description: 'The total descent, likewise.' }),
    elevationProfile: z.array(z.int()).nullable().meta({
      description:
        'The elevations of a bike leg in meters, at 2 to 40 evenly spaced points from its start to its end. Null on other legs and without elevation data.',
    }),
    lineId: z.string().nullable(),
    line: lineSchema.nullable(),
    delayMin: z
      .int()
      .nullable()
      .meta({ description: 'At boarding. Null without realtime.' }),
    trip: legTripSchema.nullable(),
    connection: connectionSchema.nullable(),
    rental: legRentalSchema.nullable(),
    booking: legBookingSchema.nullable(),
    operator: operatorSchema.nullable(),
    fare: legFareSchema,
    alerts: z.array(alertSummarySchema).max(MAX_LEG_ALERT_COUNT).meta({
      description:
        'The most severe first, then those that name the fewest lines.',
    }),
    otherAlertCount: z.int().optional().meta({
      description:
        'How many more alerts affect the leg; absent if none. GET /alerts lists them among those of its line.',
    }),
  })
  .meta({
    id: 'Leg',
    description:
      "startAt and endAt include realtime delays. A bike leg without rental uses the user's own bike.",
  }) satisfies z.ZodType<Leg>;
