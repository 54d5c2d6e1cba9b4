import * as z from 'zod';
import { instantSchema } from '../../http/schemas.js';

const liveFeedHealthSchema = z.object({
  id: z.string(),
  kind: z.enum(['tripUpdates', 'alerts', 'gbfs']),
  state: z.enum(['pending', 'ok', 'stale', 'failing']),
  ageSeconds: z.int().nullable(),
  lastError: z.string().nullable(),
  matchRate: z.number().nullable().meta({
    description: 'Share of trip updates that match a trip, from 0 to 1.',
  }),
});

export const healthSchema = z
  .object({
    dataset: z.object({ id: z.int(), importedAt: instantSchema }),
    timetables: z.array(
      z.object({ id: z.string(), lastServiceDate: z.string().nullable() }),
    ),
    feeds: z.array(liveFeedHealthSchema),
  })
  .meta({ id: 'Health' });

export type Health = z.infer<typeof healthSchema>;
export type LiveFeedHealth = z.infer<typeof liveFeedHealthSchema>;
