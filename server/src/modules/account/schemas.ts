import * as z from 'zod';
import { createTextSchema, instantSchema } from '../../http/schemas.js';
import { LANGUAGES } from '../../model/language.js';

const MAX_DISPLAY_NAME_LENGTH = 100;
const MAX_PHONE_LENGTH = 30;
const PHONE_SEPARATOR_PATTERN = /[\s()./-]/g;
// E.164 allows at most 15 digits.
const PHONE_DIGITS_PATTERN = /^\+?\d{6,15}$/;

const phoneSchema = createTextSchema(1, MAX_PHONE_LENGTH).refine(
  phone =>
    PHONE_DIGITS_PATTERN.test(phone.replace(PHONE_SEPARATOR_PATTERN, '')),
  'must be 6 to 15 digits, with optional separators and a leading +',
);

export const userSchema = z
  .object({
    id: z.string(),
    email: z.string(),
    displayName: z
      .string()
      .meta({ description: 'Empty until the user sets it.' }),
    phone: z.string().nullable(),
    createdAt: instantSchema,
  })
  .meta({ id: 'User' });

export const userUpdateSchema = z
  .strictObject({
    displayName: createTextSchema(0, MAX_DISPLAY_NAME_LENGTH),
    phone: phoneSchema.nullable(),
  })
  .partial()
  .refine(
    update => Object.keys(update).length > 0,
    'displayName or phone is required',
  )
  .meta({ id: 'UserUpdate', minProperties: 1 });

export const deletionStatusRequestSchema = z
  .object({ userId: z.uuid().toLowerCase() })
  .meta({ id: 'DeletionStatusRequest' });

export const deletionStatusSchema = z
  .object({ isDeleted: z.boolean() })
  .meta({ id: 'DeletionStatus' });

export const preferencesSchema = z.object({
  stepFreeDefault: z.boolean(),
  speechRate: z.number().min(0.5).max(2),
  alertsEnabled: z.boolean(),
  language: z
    .enum(LANGUAGES)
    .nullable()
    .meta({ description: "Null follows the device's language." }),
});

export const settingsSchema = z
  .object({
    userId: z.string(),
    ...preferencesSchema.shape,
    pushToken: z
      .string()
      .nullable()
      .meta({ description: 'What this session sent to PUT /device.' }),
    updatedAt: instantSchema.nullable().meta({
      description: 'Null until the first update; the values are then defaults.',
    }),
  })
  .meta({ id: 'Settings' });

const changeTimeSchema = z.iso.datetime({ offset: true }).nullish();

export const settingsUpdateSchema = preferencesSchema
  .partial()
  .extend({
    changedAt: z
      .object({
        stepFreeDefault: changeTimeSchema,
        speechRate: changeTimeSchema,
        alertsEnabled: changeTimeSchema,
        language: changeTimeSchema,
      })
      .optional()
      .meta({
        description:
          'When the user changed each setting; now by default. A setting that was changed later is kept. Null marks the choice of a guest, which applies only if the account has never set it.',
      }),
  })
  .meta({ id: 'SettingsUpdate' });

export type Preferences = z.infer<typeof preferencesSchema>;
export type Settings = z.infer<typeof settingsSchema>;
export type SettingsUpdate = z.infer<typeof settingsUpdateSchema>;
export type User = z.infer<typeof userSchema>;
export type UserUpdate = z.infer<typeof userUpdateSchema>;
