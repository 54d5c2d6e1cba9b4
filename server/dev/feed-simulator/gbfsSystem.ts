import { Router } from 'express';
import type { Clock } from '../../src/clock.js';

const TTL_SECONDS = 15;

export interface GbfsSystem {
  version: string;
  formatTime(instant: Date): number | string;
  buildDiscovery(feeds: { name: string; url: string }[]): object;
  /** The `data` of each file, by feed name. */
  buildFiles(lastReported: number | string): Record<string, object>;
}

export function createGbfsRouter(system: GbfsSystem, clock: Clock): Router {
  return Router().get('/:name.json', (request, response) => {
    const lastUpdated = system.formatTime(clock.getCurrentTime());
    const files = new Map(Object.entries(system.buildFiles(lastUpdated)));
    const feeds = [...files.keys()].map(name => ({
      name,
      url: `http://${request.host}${request.baseUrl}/${name}.json`,
    }));
    files.set('gbfs', system.buildDiscovery(feeds));

    const data = files.get(request.params.name);
    if (data) {
      response.json({
        last_updated: lastUpdated,
        ttl: TTL_SECONDS,
        version: system.version,
        data,
      });
    } else {
      response.sendStatus(404);
    }
  });
}
