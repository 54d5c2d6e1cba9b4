import * as z from 'zod';
import { DATABASE_STATES } from '../../db/databaseMonitor.js';
import { instantSchema } from '../../http/schemas.js';

const liveFeedHealthSchema = z.object({
  id: z.string(),
  kind: z.enum(['tripUpdates', 'vehiclePositions', 'alerts', 'gbfs']),
  state: z.enum(['pending', 'ok', 'stale', 'failing']),
  ageSeconds: z.int().nullable(),
  lastError: z.string().nullable(),
  matchRate: z.number().nullable().meta({
    description: 'Share of trip updates that match a trip, from 0 to 1.',
  }),
});

const databaseHealthSchema = z.object({
  state: z.enum(DATABASE_STATES),
  pool: z.object({
    maxCount: z.int(),
    busyCount: z.int(),
    idleCount: z.int(),
    waitingCount: z
      .int()
      .meta({ description: 'Queries that wait for a connection.' }),
  }),
});

export const healthSchema = z
  .object({
    dataset: z.object({ id: z.int(), importedAt: instantSchema }),
    database: databaseHealthSchema,
    timetables: z.array(
      z.object({ id: z.string(), lastServiceDate: z.string().nullable() }),
    ),
    feeds: z.array(liveFeedHealthSchema),
  })
  .meta({ id: 'Health' });

export type Health = z.infer<typeof healthSchema>;
