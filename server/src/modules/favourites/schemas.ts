import * as z from 'zod';
import {
  createTextSchema,
  latitudeSchema,
  longitudeSchema,
} from '../../http/schemas.js';
import { feedScopedIdSchema } from '../../model/ids.js';
import { legModeSchema } from '../plan/legSchema.js';
import { lineSchema, stopSchema } from '../stops/schemas.js';

export const MAX_FAVOURITE_COUNT = 100;
const MAX_TEXT_LENGTH = 300;

function areDistinct(values: unknown[]): boolean {
  return new Set(values).size === values.length;
}

// PostgreSQL returns a uuid in lower case, and ids are compared as strings.
const favouriteIdSchema = z.uuid().toLowerCase();
const textSchema = createTextSchema(1, MAX_TEXT_LENGTH);
const placeIconSchema = z.enum(['home', 'work']).meta({ id: 'PlaceIcon' });

const endpointSchema = z.discriminatedUnion('kind', [
  // Unknown keys are stripped, so coordinates sent with this marker are never stored.
  z.object({ kind: z.literal('currentPosition') }),
  z.object({
    kind: z.literal('place'),
    name: textSchema,
    locality: textSchema.nullable(),
    lat: latitudeSchema,
    lon: longitudeSchema,
  }),
]);

const placeTargetSchema = z.object({
  kind: z.literal('place'),
  lat: latitudeSchema,
  lon: longitudeSchema,
  name: textSchema
    .nullable()
    .default(null)
    .meta({ description: "The place's own name, which a rename keeps." }),
  locality: textSchema.nullable().default(null),
  icon: placeIconSchema.nullable().default(null),
});

const stopTargetSchema = z.object({
  kind: z.literal('stop'),
  refId: feedScopedIdSchema,
});

const lineTargetSchema = z.object({
  kind: z.literal('line'),
  refId: feedScopedIdSchema,
});

const journeyScheduleSchema = z
  .object({
    weekdays: z
      .array(z.int().min(1).max(7))
      .min(1)
      .refine(areDistinct, 'must be distinct')
      .meta({ description: 'ISO 8601: 1 is Monday and 7 is Sunday.' }),
    kind: z.enum(['arriveBy', 'departAt']),
    time: z.iso
      .time({ precision: -1 })
      .meta({ description: "HH:mm in the region's time zone." }),
  })
  .meta({ id: 'JourneySchedule' });

const journeyTargetSchema = z.object({
  kind: z.literal('journey'),
  journeyQuery: z.object({
    origin: endpointSchema,
    destination: endpointSchema,
    modes: z
      .array(legModeSchema)
      .max(legModeSchema.options.length)
      .nullable()
      .meta({ description: "Null selects the planner's default modes." }),
    stepFree: z.boolean(),
    hasOwnBike: z.boolean(),
  }),
  schedule: journeyScheduleSchema
    .nullish()
    .meta({ description: 'Null or absent unless the journey is a commute.' }),
});

const creationShape = {
  id: favouriteIdSchema.optional(),
  label: textSchema,
  alertOn: z.boolean().optional(),
  order: z
    .int()
    .min(0)
    .optional()
    .meta({ description: 'The index to insert at. The default is the end.' }),
};

export const favouriteCreationSchema = z
  .discriminatedUnion('kind', [
    placeTargetSchema.extend(creationShape),
    stopTargetSchema.extend(creationShape),
    lineTargetSchema.extend(creationShape),
    journeyTargetSchema.extend(creationShape),
  ])
  .meta({
    id: 'FavouriteCreation',
    description: 'Posting a deleted Favourite unchanged restores it.',
  });

const favouriteShape = {
  id: z.string(),
  userId: z.string(),
  label: z.string(),
  alertOn: z.boolean().meta({ description: 'True only for a line.' }),
  order: z.int().meta({ description: 'Index in the list of all kinds.' }),
  isAvailable: z.boolean().meta({
    description: 'False when the stop or line has left the timetable.',
  }),
};

export const favouriteSchema = z
  .discriminatedUnion('kind', [
    placeTargetSchema.extend(favouriteShape).meta({ id: 'PlaceFavourite' }),
    stopTargetSchema
      .extend({ ...favouriteShape, stop: stopSchema.nullable() })
      .meta({ id: 'StopFavourite' }),
    lineTargetSchema
      .extend({ ...favouriteShape, line: lineSchema.nullable() })
      .meta({ id: 'LineFavourite' }),
    journeyTargetSchema.extend(favouriteShape).meta({ id: 'JourneyFavourite' }),
  ])
  .meta({ id: 'Favourite' });

export const favouriteListSchema = z
  .object({ favourites: z.array(favouriteSchema) })
  .meta({ id: 'FavouriteList' });

export const favouriteUpdateSchema = z
  .strictObject({
    label: textSchema,
    alertOn: z.boolean(),
    icon: placeIconSchema.nullable(),
    schedule: journeyScheduleSchema.nullable(),
  })
  .partial()
  .refine(
    update => Object.keys(update).length > 0,
    'label, alertOn, icon or schedule is required',
  )
  .meta({ id: 'FavouriteUpdate', minProperties: 1 });

export const favouriteOrderSchema = z
  .object({
    ids: z
      .array(favouriteIdSchema)
      .max(MAX_FAVOURITE_COUNT)
      .refine(areDistinct, 'must be distinct'),
  })
  .meta({
    id: 'FavouriteOrder',
    description:
      'The listed favourites are permuted among the indexes that they occupy. Unknown ids are ignored.',
  });

export const favouritePathSchema = z.object({ id: favouriteIdSchema });

export type Favourite = z.infer<typeof favouriteSchema>;
export type FavouriteCreation = z.infer<typeof favouriteCreationSchema>;
export type FavouriteUpdate = z.infer<typeof favouriteUpdateSchema>;
