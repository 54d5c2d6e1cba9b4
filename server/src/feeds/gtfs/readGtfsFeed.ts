import { InputError } from '../../InputError.js';
import { listSkipCauses } from '../skippedRows.js';
import { openGtfsArchive } from './archive.js';
import { readFrequencies } from './readFrequencies.js';
import { readAgencies, readRoutes } from './readRoutes.js';
import { readServices } from './readServices.js';
import { readShapes } from './readShapes.js';
import { readStops } from './readStops.js';
import { readStopTimes } from './readStopTimes.js';
import { readTransfers } from './readTransfers.js';
import { readTrips } from './readTrips.js';
import { TableReader } from './tableReader.js';
import type { GtfsFeed, GtfsProgress, RouteOptions } from './types.js';

/** A feed needs one file of each list. */
const REQUIRED_FILES = [
  ['agency.txt'],
  ['stops.txt', 'locations.geojson'],
  ['routes.txt'],
  ['trips.txt'],
  ['stop_times.txt'],
  ['calendar.txt', 'calendar_dates.txt'],
];

export interface GtfsOptions extends RouteOptions {
  onProgress?: (progress: GtfsProgress) => void;
}

function assertRequiredFiles(reader: TableReader): void {
  for (const fileNames of REQUIRED_FILES) {
    if (!fileNames.some(fileName => reader.hasFile(fileName))) {
      throw new InputError(`missing required file ${fileNames.join(' or ')}`);
    }
  }
}

/** Keeps an emptied or mangled export from replacing a working timetable. */
function assertHasTrips({ trips, flexTrips, report }: GtfsFeed): void {
  if (trips.length > 0 || flexTrips.length > 0) {
    return;
  }

  const emptyFiles = REQUIRED_FILES.flat().filter(
    fileName => report.rowCounts[fileName] === 0,
  );
  const causes = [
    ...emptyFiles.map(fileName => `${fileName} has no rows`),
    ...listSkipCauses(report.skipped),
  ];
  throw new InputError(`the feed has no usable trip: ${causes.join('; ')}`);
}

async function readTables(
  reader: TableReader,
  options: RouteOptions,
): Promise<GtfsFeed> {
  const { agencies, timeZone } = await readAgencies(reader);
  const stops = await readStops(reader);
  const routes = await readRoutes(reader, agencies, options);
  const services = await readServices(reader);
  const trips = await readTrips(reader, { routes, services }, options);
  await readFrequencies(reader, trips);

  return {
    timeZone,
    stops,
    routes,
    services,
    transfers: await readTransfers(reader, { stops, routes, trips }),
    shapes: await readShapes(reader),
    ...(await readStopTimes(reader, trips, stops)),
    report: reader.report,
  };
}

/** Reads a GTFS zip file or directory. Throws InputError if the feed as a whole is unusable. */
export async function readGtfsFeed(
  path: string,
  { onProgress, ...routeOptions }: GtfsOptions = {},
): Promise<GtfsFeed> {
  const archive = await openGtfsArchive(path);

  try {
    const reader = new TableReader(archive, onProgress);
    assertRequiredFiles(reader);

    const feed = await readTables(reader, routeOptions);
    assertHasTrips(feed);
    return feed;
  } finally {
    archive.close();
  }
}
