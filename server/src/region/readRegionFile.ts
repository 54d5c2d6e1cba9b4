import { createReadStream } from 'node:fs';
import { dirname, resolve } from 'node:path';
import { json } from 'node:stream/consumers';
import { formatZodError } from '../formatZodError.js';
import { getErrorMessage, InputError } from '../InputError.js';
import { isUrlSource } from './localSources.js';
import { regionSchema, type Region } from './regionSchema.js';

function resolveSources(region: Region, baseDirectory: string): Region {
  const resolveSource = (source: string): string =>
    isUrlSource(source) ? source : resolve(baseDirectory, source);

  return {
    ...region,
    boundarySource: resolveSource(region.boundarySource),
    osmSource: resolveSource(region.osmSource),
    transitFeeds: region.transitFeeds.map(feed => ({
      ...feed,
      gtfsSource: resolveSource(feed.gtfsSource),
    })),
    carpoolStopsSource:
      region.carpoolStopsSource && resolveSource(region.carpoolStopsSource),
    ticketOutletsSource:
      region.ticketOutletsSource && resolveSource(region.ticketOutletsSource),
  };
}

/** Reads and validates a region file. Each source in the result is a URL or an absolute path. */
export async function readRegionFile(path: string): Promise<Region> {
  const content = await json(createReadStream(path)).catch((error: unknown) => {
    throw new InputError(`${path}: ${getErrorMessage(error)}`);
  });

  const result = regionSchema.safeParse(content);
  if (!result.success) {
    throw new InputError(`${path}: ${formatZodError(result.error)}`);
  }
  return resolveSources(result.data, dirname(path));
}
