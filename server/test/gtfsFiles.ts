import { createWriteStream } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import yazl from 'yazl';
import { readGtfsFeed } from '../src/feeds/gtfs/readGtfsFeed.js';
import { createTemporaryDirectory } from './temporaryDirectory.js';

/** Trip T1 of bus line L1 calls at A, B and C, daily in 2027. */
const MINIMAL_FEED = {
  'agency.txt': `
    agency_id,agency_name,agency_timezone
    lake,Lake Transit,Europe/Paris`,
  'stops.txt': `
    stop_id,stop_name,stop_lat,stop_lon
    A,Gare,45.70,5.90
    B,Mairie,45.71,5.90
    C,Plage,45.74,5.90`,
  'routes.txt': `
    route_id,route_short_name,route_type
    L1,1,3`,
  'calendar.txt': `
    service_id,monday,tuesday,wednesday,thursday,friday,saturday,sunday,start_date,end_date
    S,1,1,1,1,1,1,1,20270101,20271231`,
  'trips.txt': `
    route_id,service_id,trip_id
    L1,S,T1`,
  'stop_times.txt': `
    trip_id,arrival_time,departure_time,stop_id,stop_sequence
    T1,08:00:00,08:00:00,A,1
    T1,08:10:00,08:10:00,B,2
    T1,08:20:00,08:20:00,C,3`,
};

/** `overrides` replaces files of the minimal feed; null removes one. Indentation is dropped. */
function listFiles(overrides) {
  return Object.entries({ ...MINIMAL_FEED, ...overrides })
    .filter(([, text]) => text !== null)
    .map(([name, text]) => [
      name,
      text.replace(/^\n/, '').replace(/^ +/gm, ''),
    ]);
}

export async function writeGtfsDirectory(overrides = {}) {
  const directory = createTemporaryDirectory();
  for (const [name, text] of listFiles(overrides)) {
    await writeFile(join(directory, name), text);
  }
  return directory;
}

export async function writeGtfsZip(pathPrefix = '') {
  const zipPath = join(createTemporaryDirectory(), 'gtfs.zip');
  const zip = new yazl.ZipFile();
  for (const [name, text] of listFiles({})) {
    zip.addBuffer(Buffer.from(text), pathPrefix + name);
  }

  zip.end();
  await pipeline(zip.outputStream, createWriteStream(zipPath));
  return zipPath;
}

export async function readTestFeed(overrides = {}, options = {}) {
  return readGtfsFeed(await writeGtfsDirectory(overrides), options);
}
