import * as z from 'zod';
import {
  createListParameter,
  instantParameter,
  instantSchema,
  latitudeParameter,
  longitudeParameter,
} from '../../http/schemas.js';
import {
  MAX_CURSOR_LENGTH,
  MAX_TRANSFER_SLACK_MIN,
  MAX_WALK_SPEED_MPS,
  MIN_WALK_SPEED_MPS,
  PLAN_PREFERENCES,
  type PlanQuery,
  type TripPlan,
} from '../../model/itinerary.js';
import { legModeSchema, legSchema } from './legSchema.js';

const MAX_WALK_MIN = 120;
const MAX_PATH_VERSION_LENGTH = 64;
const MAX_ITINERARY_ID_LENGTH = 7000;

const ticketRequirementSchema = z
  .object({
    productId: z.string(),
    qty: z.int(),
    totalCents: z.int(),
    legIndexes: z
      .array(z.int())
      .meta({ description: 'The legs that these tickets cover.' }),
  })
  .meta({ id: 'TicketRequirement' });

const itineraryRunSchema = z
  .object({
    id: z.string().meta({ description: 'For GET /itineraries/{id}.' }),
    departAt: instantSchema,
    arriveAt: instantSchema,
  })
  .meta({ id: 'ItineraryRun' });

export const itinerarySchema = z
  .object({
    id: z.string().meta({
      description:
        'URL-safe. It describes the legs, including the coordinates of both ends.',
    }),
    departAt: instantSchema,
    arriveAt: instantSchema,
    durationMin: z.int(),
    transfers: z.int().meta({ description: 'Changes of vehicle.' }),
    walkMin: z.int(),
    stepFree: z.boolean().meta({
      description:
        'Every stop used is known to be accessible, and no leg has a known obstacle.',
    }),
    isRealtimeUnavailable: z.boolean().meta({
      description: 'The trip-update feed of a leg is failing or stale.',
    }),
    fareEstimateCents: z.int().nullable().meta({
      description: "Null when any leg's price is unknown.",
    }),
    tickets: z.array(ticketRequirementSchema),
    tags: z
      .array(z.enum(['best', 'fastest']).meta({ id: 'ItineraryTag' }))
      .meta({
        description: 'Relative to one page of results; empty after a refresh.',
      }),
    otherRuns: z.array(itineraryRunSchema).meta({
      description:
        'Up to 3 runs of the same lines from the same stop, in time order: later ones or, with arriveBy, earlier ones. Empty after a refresh.',
    }),
    legs: z.array(legSchema),
    pathVersion: z.string().optional().meta({
      description:
        "Set by a refresh whose request has pathVersion: a hash of the legs' geometry, steps and elevationProfile.",
    }),
  })
  .meta({ id: 'Itinerary' });

export const tripPlanSchema = z
  .object({
    itineraries: z.array(itinerarySchema),
    earlierCursor: z.string().nullable(),
    laterCursor: z.string().nullable(),
    earliestArriveAt: instantSchema.nullable().meta({
      description:
        'Set when an arrive-by search has no itinerary because every trip that can still be made arrives after dateTime.',
    }),
    unavailableModes: z.array(legModeSchema).meta({
      description:
        'Requested modes that were left out because their feed is failing.',
    }),
  })
  .meta({ id: 'TripPlan' }) satisfies z.ZodType<TripPlan>;

const flagParameter = z.stringbool().meta({ type: 'boolean' }).default(false);

export const planQuerySchema = z.object({
  fromLat: latitudeParameter,
  fromLon: longitudeParameter,
  toLat: latitudeParameter,
  toLon: longitudeParameter,
  dateTime: instantParameter.optional(),
  arriveBy: flagParameter,
  earliestDepartAt: instantParameter.optional().meta({
    description:
      'With arriveBy: when the user will be at the origin, if later than now.',
  }),
  modes: createListParameter(legModeSchema, legModeSchema.options.length)
    .optional()
    .meta({
      description:
        'Comma-separated leg modes; walking is always allowed. The default is every mode, or with stepFree every mode but bike, carshare and carpool.',
    }),
  stepFree: flagParameter,
  hasOwnBike: flagParameter,
  walkSpeedMetersPerSecond: z.coerce
    .number()
    .min(MIN_WALK_SPEED_MPS)
    .max(MAX_WALK_SPEED_MPS)
    .optional()
    .meta({
      description: 'On level ground. The default is 1.35, or 1 with stepFree.',
    }),
  maxWalkMin: z.coerce.number().int().min(1).max(MAX_WALK_MIN).optional().meta({
    description:
      'The longest single walk; ignored with modes=walk. With stepFree the default is 20, which is lifted when no itinerary meets it.',
  }),
  transferSlackMin: z.coerce
    .number()
    .int()
    .min(0)
    .max(MAX_TRANSFER_SLACK_MIN)
    .optional()
    .meta({
      description:
        'Spare time at each transfer, beyond the walk. The default is 2.',
    }),
  preference: z
    .enum(PLAN_PREFERENCES)
    .meta({ id: 'PlanPreference' })
    .optional()
    .meta({
      description: 'What the ranking favours. The default is balanced.',
    }),
  groupRuns: z.stringbool().meta({ type: 'boolean' }).optional().meta({
    description:
      'With false, each run is an itinerary of its own and otherRuns is empty. The default is true.',
  }),
  cursor: z.string().max(MAX_CURSOR_LENGTH).optional().meta({
    description:
      'earlierCursor or laterCursor of a search with the same other parameters.',
  }),
}) satisfies z.ZodType<PlanQuery>;

export const itineraryPathSchema = z.object({
  id: z.string().max(MAX_ITINERARY_ID_LENGTH),
});

export const itineraryQuerySchema = z.object({
  pathVersion: z.string().max(MAX_PATH_VERSION_LENGTH).optional().meta({
    description:
      "That of an earlier refresh, or empty for the first. While the response has the same one, each leg's geometry, steps and elevationProfile are empty.",
  }),
});
