import * as z from 'zod';
import {
  MAX_TRANSFER_SLACK_MIN,
  MAX_WALK_SPEED_MPS,
  MIN_WALK_SPEED_MPS,
} from '../../../model/itinerary.js';
import { POI_TYPES } from '../../../model/poi.js';
import { SECONDS_PER_DAY } from '../../../model/serviceDay.js';

const MAX_LEG_COUNT = 24;
/** One before transit and one after it. With MAX_LEG_COUNT, this bounds the street searches of a refresh. */
const MAX_STREET_VEHICLE_COUNT = 2;
/** A day in the year 2298, past any time that a search can reach. */
const MAX_SERVICE_DAY = 120_000;
const MAX_LEG_SECONDS = 30 * SECONDS_PER_DAY;
const MAX_LEG_METERS = 2_000_000;

const fullWaypointSchema = z.object({
  name: z.string(),
  lat: z.number().min(-90).max(90),
  lon: z.number().min(-180).max(180),
  stopId: z.string().nullable(),
  platformCode: z.string().nullable(),
  wheelchairBoarding: z.enum(['unknown', 'yes', 'no']).nullable(),
  poiId: z.string().nullable(),
  poiType: z.enum(POI_TYPES).nullable(),
});

/** A string is the id of a stop of the timetable. */
const waypointSchema = z.union([z.string(), fullWaypointSchema]);

const spanSchema = z.object({
  from: waypointSchema,
  to: waypointSchema,
  durationSeconds: z.int().min(0).max(MAX_LEG_SECONDS),
  distanceMeters: z.int().min(0).max(MAX_LEG_METERS),
});

const startSeconds = z
  .int()
  .min(0)
  .max(MAX_SERVICE_DAY * SECONDS_PER_DAY);
const runShape = {
  startSeconds,
  tripId: z.string(),
  serviceDay: z.int().min(0).max(MAX_SERVICE_DAY),
};

const transitRecordSchema = z
  .object({
    kind: z.literal('transit'),
    ...runShape,
    fromStopId: z.string().nullable(),
    toStopId: z.string().nullable(),
    boardPosition: z.int().min(0),
    alightPosition: z.int(),
    staysAboard: z.boolean(),
  })
  .refine(leg => leg.boardPosition < leg.alightPosition);

const flexRecordSchema = z.object({
  kind: z.literal('flex'),
  ...runShape,
  span: spanSchema,
  pickupSequence: z.number(),
  dropOffSequence: z.number(),
});

const streetRecordSchema = z.object({
  kind: z.enum(['walk', 'link', 'ownBike', 'sharedBike', 'carshare', 'taxi']),
  startSeconds,
  span: spanSchema,
});

const legRecordSchema = z.discriminatedUnion('kind', [
  transitRecordSchema,
  flexRecordSchema,
  streetRecordSchema,
]);

function countStreetVehicles(legs: LegRecord[]): number {
  return legs.filter(({ kind }) => !['walk', 'link', 'transit'].includes(kind))
    .length;
}

/** The content of an itinerary id. Clients can forge one, so every value is bounded. */
export const itineraryRecordSchema = z.object({
  isStepFree: z.boolean(),
  walkSpeedMps: z
    .number()
    .min(MIN_WALK_SPEED_MPS)
    .max(MAX_WALK_SPEED_MPS)
    .optional(),
  transferSlackMin: z.int().min(0).max(MAX_TRANSFER_SLACK_MIN).optional(),
  legs: z
    .array(legRecordSchema)
    .min(1)
    .max(MAX_LEG_COUNT)
    .refine(legs => countStreetVehicles(legs) <= MAX_STREET_VEHICLE_COUNT),
});

export type FlexRecord = z.infer<typeof flexRecordSchema>;
export type ItineraryRecord = z.infer<typeof itineraryRecordSchema>;
export type LegRecord = z.infer<typeof legRecordSchema>;
export type SpanRecord = z.infer<typeof spanSchema>;
export type WaypointRecord = z.infer<typeof waypointSchema>;
export type TransitRecord = z.infer<typeof transitRecordSchema>;
