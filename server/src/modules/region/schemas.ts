import * as z from 'zod';
import { instantSchema } from '../../http/schemas.js';
import { poiTypeSchema } from '../pois/schemas.js';
import { stopSchema } from '../stops/schemas.js';

const serviceStateSchema = z.enum(['available', 'unavailable', 'absent']).meta({
  id: 'ServiceState',
  description:
    'absent: the region has no such service. unavailable: its feed is failing.',
});

const supportContactsSchema = z
  .object({
    phone: z.string().nullable(),
    email: z.string().nullable(),
    url: z.string().nullable(),
  })
  .meta({
    id: 'SupportContacts',
    description: 'The customer service. All null if the region lists none.',
  });

export const regionSettingsSchema = z
  .object({
    name: z.string(),
    timeZone: z.string(),
    timeZoneRules: z.string().meta({
      description:
        "The offsets of timeZone for the next 20 years, in Moment Timezone's packed format.",
    }),
    currency: z.string(),
    center: z.object({ lat: z.number(), lon: z.number() }),
    bounds: z.object({
      minLat: z.number(),
      minLon: z.number(),
      maxLat: z.number(),
      maxLon: z.number(),
    }),
    municipalityCount: z.int(),
    lastServiceDate: z
      .string()
      .nullable()
      .meta({ description: 'Last date of any timetable, as YYYY-MM-DD.' }),
    importedAt: instantSchema.meta({
      description: 'Changes with the dataset.',
    }),
    modes: z.object({
      bus: serviceStateSchema,
      train: serviceStateSchema,
      bike: serviceStateSchema,
      ondemand: serviceStateSchema,
      carshare: serviceStateSchema,
      carpool: serviceStateSchema,
      taxi: serviceStateSchema,
    }),
    stopKinds: z.array(stopSchema.shape.kind),
    poiTypes: z.array(poiTypeSchema),
    support: supportContactsSchema,
    attributions: z.array(
      z
        .object({
          name: z.string(),
          licence: z.string().nullable(),
          url: z.string().nullable(),
        })
        .meta({ id: 'Attribution' }),
    ),
  })
  .meta({ id: 'Region' });

export type RegionSettings = z.infer<typeof regionSettingsSchema>;
