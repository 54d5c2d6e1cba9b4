import { mkdir, writeFile } from 'node:fs/promises';
import { join, resolve } from 'node:path';
import { buildBoundary } from './files/boundary.js';
import { buildElevationFile } from './files/elevation.js';
import type { FileSet } from './files/fileSet.js';
import { buildHeadwayFeed, buildTimetableFeed } from './files/gtfs.js';
import { buildFlexFeed } from './files/gtfsFlex.js';
import { formatOverpassJson } from './files/overpass.js';
import { formatCarpoolStopsCsv, formatOutletsCsv } from './files/pointFiles.js';
import { buildRegion } from './files/regionFile.js';
import { buildTown } from './town/buildTown.js';
import { buildPatterns } from './transit/patterns.js';

const REGION_FILE_NAME = 'region.json';

interface SampleRegionOptions {
  outputDirectory: string;
  /** The calendars cover a period around this instant. */
  today: Date;
  /** The feed simulator's URL, without a trailing slash. */
  feedBaseUrl: string;
  hasAlertFeeds?: boolean;
}

async function writeFileSet(directory: string, files: FileSet): Promise<void> {
  await mkdir(directory, { recursive: true });
  await Promise.all(
    Object.entries(files).map(([name, content]) =>
      writeFile(join(directory, name), content),
    ),
  );
}

/** Writes the sample region's source files and returns the absolute path of its region file. */
export async function generateSampleRegion({
  outputDirectory,
  today,
  feedBaseUrl,
  hasAlertFeeds = true,
}: SampleRegionOptions): Promise<string> {
  const patterns = buildPatterns();
  const gtfsFeeds = {
    bus: buildTimetableFeed('bus', patterns.bus, today),
    train: buildTimetableFeed('train', patterns.train, today),
    carpool: buildHeadwayFeed('carpool', patterns.carpool, today),
    ondemand: buildFlexFeed(today),
  };
  for (const [feedId, files] of Object.entries(gtfsFeeds)) {
    await writeFileSet(join(outputDirectory, feedId), files);
  }

  await writeFileSet(outputDirectory, {
    [REGION_FILE_NAME]: JSON.stringify(
      buildRegion(feedBaseUrl, hasAlertFeeds),
      null,
      2,
    ),
    'municipalities.geojson': JSON.stringify(buildBoundary()),
    'streets.osm.json': formatOverpassJson(buildTown()),
    'carpool-stops.csv': formatCarpoolStopsCsv(),
    'outlets.csv': formatOutletsCsv(),
  });
  await writeFile(join(outputDirectory, 'elevation.tif'), buildElevationFile());

  return resolve(outputDirectory, REGION_FILE_NAME);
}
