import * as z from 'zod';
import {
  ALERT_EFFECTS,
  ALERT_SEVERITIES,
  MAX_SUMMARY_TITLE_LENGTH,
  type Alert,
} from '../../model/alert.js';
import { feedScopedIdSchema } from '../../model/ids.js';
import { instantSchema } from '../../http/schemas.js';
import { lineSchema } from '../stops/schemas.js';

const MAX_LINE_ID_COUNT = 200;
/** A source id may contain commas, so a separator is a comma that precedes `<feed id>:`. */
const ID_SEPARATOR_PATTERN = /,(?=[\w-]+:)/;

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
      description:
        'Start of the current period, else of the next one. The last midnight UTC if the period has no start.',
    }),
    activeTo: instantSchema.nullable(),
    severity: z.enum(ALERT_SEVERITIES),
    effect: z.enum(ALERT_EFFECTS),
  })
  .meta({ id: 'Alert' }) satisfies z.ZodType<Alert>;

export const alertSummarySchema = alertSchema
  .pick({ id: true, title: true, severity: true })
  .meta({
    id: 'AlertSummary',
    description: `The title is cut at ${MAX_SUMMARY_TITLE_LENGTH} characters. GET /alerts/{id} has the full alert.`,
  });

export const alertListSchema = z
  .object({
    alerts: z.array(alertSchema),
    isFeedUnavailable: z.boolean().meta({
      description:
        'An alert feed is failing or has not loaded yet, so alerts may be missing.',
    }),
  })
  .meta({ id: 'AlertList' });

export const alertsQuerySchema = z.object({
  lineIds: z
    .string()
    .transform(value => value.split(ID_SEPARATOR_PATTERN))
    .pipe(z.array(feedScopedIdSchema).max(MAX_LINE_ID_COUNT))
    .optional(),
});

export const alertPathSchema = z.object({ id: feedScopedIdSchema });

export type AlertList = z.infer<typeof alertListSchema>;
