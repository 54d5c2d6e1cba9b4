import { z } from 'zod';
import {
  createListParameter,
  feedScopedIdSchema,
  instantSchema,
} from '../../http/schemas.js';
import { lineSchema } from '../stops/schemas.js';

const MAX_LINE_ID_COUNT = 200;

export const alertSchema = z
  .object({
    id: z.string(),
    lineIds: z.array(z.string()),
    lines: z.array(lineSchema),
    stopIds: z.array(z.string()),
    title: z.string(),
    body: z.string(),
    url: z.string().nullable(),
    activeFrom: instantSchema.meta({
      description: 'Start of the current period, else of the next one.',
    }),
    activeTo: instantSchema.nullable(),
    severity: z.enum(['info', 'warning', 'severe']),
    effect: z.enum([
      'noService',
      'reducedService',
      'delays',
      'detour',
      'modifiedService',
      'stopMoved',
      'accessibility',
      'information',
    ]),
  })
  .meta({ id: 'Alert' });

export const alertListSchema = z
  .object({ alerts: z.array(alertSchema) })
  .meta({ id: 'AlertList' });

export const alertsQuerySchema = z.object({
  lineIds: createListParameter(
    feedScopedIdSchema,
    MAX_LINE_ID_COUNT,
  ).optional(),
});

export const alertPathSchema = z.object({ id: feedScopedIdSchema });

export type Alert = z.infer<typeof alertSchema>;
