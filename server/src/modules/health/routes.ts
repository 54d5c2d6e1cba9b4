import { Router } from 'express';
import { listFeedValidities } from '../../dataset/feedValidity.js';
import type { DatabaseMonitor } from '../../db/databaseMonitor.js';
import type { ActiveRegion } from '../../runtime/activeRegion.js';
import type { Health } from './schemas.js';

/** The status is 200 while PostgreSQL is down: public routes still work, so a load balancer must keep the process. */
export function createHealthRouter(
  { getRuntime }: ActiveRegion,
  databaseMonitor: DatabaseMonitor,
): Router {
  return Router().get('/health', (_request, response) => {
    const { id, importedAt, dataset, liveFeeds } = getRuntime();

    response.json({
      dataset: { id, importedAt: importedAt.toISOString() },
      database: {
        state: databaseMonitor.getState(),
        pool: databaseMonitor.getPoolUsage(),
      },
      timetables: listFeedValidities(dataset),
      feeds: liveFeeds.listFeedHealth(),
    } satisfies Health);
  });
}
