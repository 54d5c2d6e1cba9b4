import { Router } from 'express';
import type { Clock } from '../../clock.js';
import { sendCompressedJson } from '../../http/jsonBody.js';
import type { ActiveRegion } from '../../runtime/activeRegion.js';
import { buildRegionSettings } from './regionSettings.js';

export function createRegionRouter(
  { getRuntime }: ActiveRegion,
  clock: Clock,
): Router {
  return Router().get('/region', (_request, response) => {
    const runtime = getRuntime();
    const { linesById, liveFeeds } = runtime;
    sendCompressedJson(
      response,
      buildRegionSettings(
        runtime,
        [...linesById.values()],
        liveFeeds.getRentalSnapshot(),
        clock.getCurrentTime(),
      ),
    );
  });
}
