import { Router } from 'express';
import type { ActiveRegion } from '../../runtime/activeRegion.js';
import type { Health } from './schemas.js';

export function createHealthRouter({ getRuntime }: ActiveRegion): Router {
  return Router().get('/health', (_request, response) => {
    const { id, importedAt, dataset, liveFeeds } = getRuntime();

    response.json({
      dataset: { id, importedAt: importedAt.toISOString() },
      timetables: dataset.timetable.feeds.map(feed => ({
        id: feed.id,
        lastServiceDate: feed.lastServiceDate,
      })),
      feeds: liveFeeds.listFeedHealth(),
    } satisfies Health);
  });
}
