import { createReadStream } from 'node:fs';
import { dirname } from 'node:path';
import { readJson } from '../feeds/readJson.js';
import { resolveSource } from './localSources.js';
import { regionSchema, type Region } from './regionSchema.js';

function mapSources(
  region: Region,
  mapSource: (source: string, label: string) => string,
): Region {
  const { elevationSource, carpoolStopsSource, ticketOutletsSource } = region;

  return {
    ...region,
    boundarySource: mapSource(region.boundarySource, 'boundarySource'),
    osmSource: mapSource(region.osmSource, 'osmSource'),
    elevationSource:
      elevationSource && mapSource(elevationSource, 'elevationSource'),
    transitFeeds: region.transitFeeds.map(feed => ({
      ...feed,
      gtfsSource: mapSource(feed.gtfsSource, `Transit feed "${feed.id}"`),
    })),
    carpoolStopsSource:
      carpoolStopsSource && mapSource(carpoolStopsSource, 'carpoolStopsSource'),
    ticketOutletsSource:
      ticketOutletsSource &&
      mapSource(ticketOutletsSource, 'ticketOutletsSource'),
  };
}

/** Reads and validates a region file. Each source in the result is a URL or an absolute path that exists. */
export async function readRegionFile(path: string): Promise<Region> {
  const region = await readJson(createReadStream(path), path, regionSchema);

  return mapSources(region, (source, label) =>
    resolveSource(source, dirname(path), label),
  );
}
