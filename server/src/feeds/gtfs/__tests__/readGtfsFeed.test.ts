import { appendFile, truncate } from 'node:fs/promises';
import { join } from 'node:path';
import { describe, expect, it, vi } from 'vitest';
import {
  readTestFeed,
  writeGtfsDirectory,
  writeGtfsZip,
} from '../../../../test/gtfsFiles.js';
import { readGtfsFeed } from '../readGtfsFeed.js';
import { getRouteMode } from '../routeTypes.js';

describe('archives', () => {
  it('reads a zip whose files are in one directory', async () => {
    const feed = await readGtfsFeed(await writeGtfsZip('export/'));

    expect(feed.trips.map(trip => trip.id)).toEqual(['T1']);
  });

  it('reads a zip that has trailing bytes', async () => {
    const zipPath = await writeGtfsZip();
    await appendFile(zipPath, '<!DOCTYPE html>');

    expect((await readGtfsFeed(zipPath)).trips).toHaveLength(1);
  });

  it('ignores an unknown file', async () => {
    expect(
      (await readTestFeed({ 'notes.txt': '"unclosed' })).trips,
    ).toHaveLength(1);
  });

  it('reports progress up to the whole feed', async () => {
    const onProgress = vi.fn();

    await readTestFeed({}, { onProgress });

    expect(onProgress).toHaveBeenLastCalledWith({
      fileName: 'stop_times.txt',
      fraction: 1,
    });
  });

  it('refuses a truncated zip', async () => {
    const zipPath = await writeGtfsZip();
    await truncate(zipPath, 300);

    await expect(readGtfsFeed(zipPath)).rejects.toThrow(
      /gtfs\.zip is not a readable zip.*truncated/,
    );
  });

  it('refuses a feed over the size limit', async () => {
    const directory = await writeGtfsDirectory();
    await truncate(join(directory, 'stop_times.txt'), 2 * 1024 ** 3);

    await expect(readGtfsFeed(directory)).rejects.toThrow(
      'unzipped size must be at most 2147483648 bytes',
    );
  });

  it.each([
    ['missing required file routes.txt', { 'routes.txt': null }],
    [
      'missing required file calendar.txt or calendar_dates.txt',
      { 'calendar.txt': null },
    ],
    [
      'trips.txt: missing required column service_id',
      { 'trips.txt': 'route_id,trip_id\nL1,T1' },
    ],
    [
      'agency_timezone must be an IANA time zone, got "Lake"',
      { 'agency.txt': 'agency_name,agency_timezone\nX,Lake' },
    ],
    ['no usable trip: stop_times.txt has no rows', { 'stop_times.txt': '' }],
  ])('fails with "%s"', async (expectedMessage, files) => {
    await expect(readTestFeed(files)).rejects.toMatchObject({
      name: 'InputError',
      message: expect.stringContaining(expectedMessage),
    });
  });
});

describe('stops', () => {
  const stops = `
    stop_id,stop_name,stop_lat,stop_lon,location_type,parent_station,wheelchair_boarding
    A,Gare,45.70,5.90,0,station,
    B,Gare,45.70,5.90,0,station,0
    C,Gare,45.70,5.90,0,station,2
    station,Gare,45.70,5.90,1,,1
    node,,,,3,station,`;

  it('inherits a blank or 0 wheelchair_boarding from the station', async () => {
    const feed = await readTestFeed({ 'stops.txt': stops });

    expect(
      ['A', 'B', 'C'].map(id => feed.stops.get(id).wheelchairBoarding),
    ).toEqual(['yes', 'yes', 'no']);
  });

  it('accepts a node without a name or coordinates', async () => {
    expect((await readTestFeed({ 'stops.txt': stops })).report.skipped).toEqual(
      [],
    );
  });

  it('skips and reports a stop at 0, 0', async () => {
    const feed = await readTestFeed({
      'stops.txt': `${stops}\nD,Nowhere,0,0,0,,`,
    });

    expect(feed.report.skipped).toEqual([
      {
        fileName: 'stops.txt',
        reason: 'invalid stop_lat or stop_lon',
        count: 1,
        firstLineNumbers: [7],
      },
    ]);
  });
});

describe('routes', () => {
  it.each([
    ['train', [0, 1, 2, 7, 100, 199, 401, 900, 1400]],
    ['bus', [3, 200, 299, 700, 899]],
    ['ondemand', [715]],
    ['carpool', [1550, 1560]],
  ])('maps route types to %s', (expectedMode, routeTypes) => {
    expect(new Set(routeTypes.map(getRouteMode))).toEqual(
      new Set([expectedMode]),
    );
  });

  it('skips and reports a ferry', async () => {
    const feed = await readTestFeed({
      'routes.txt': 'route_id,route_type\nL1,3\nferry,4',
    });

    expect(feed.report.skipped).toEqual([
      {
        fileName: 'routes.txt',
        reason: 'unsupported route_type',
        count: 1,
        firstLineNumbers: [3],
      },
    ]);
  });

  it('lets the mode option override route_type', async () => {
    expect(
      (await readTestFeed({}, { mode: 'carpool' })).routes.get('L1').mode,
    ).toBe('carpool');
  });
});

describe('transfers', () => {
  const header =
    'from_stop_id,to_stop_id,from_trip_id,to_trip_id,transfer_type,min_transfer_time';

  it.each([
    ['A,B,,,,', 'recommended', 0],
    ['A,B,,,1,', 'timed', 0],
    ['A,B,,,2,180', 'minimumTime', 180],
    ['A,B,,,3,', 'forbidden', 0],
    [',,T1,T1,4,', 'inSeat', 0],
  ])('reads "%s" as %s', async (row, type, minTransferSeconds) => {
    const feed = await readTestFeed({ 'transfers.txt': `${header}\n${row}` });

    expect(feed.transfers).toMatchObject([{ type, minTransferSeconds }]);
  });
});

describe.each([712, 713])('a school service of route type %i', routeType => {
  const files = {
    'routes.txt': `
      route_id,route_short_name,route_type
      L1,1,3
      S1,Collège,${routeType}`,
  };

  it('is left out and counted in the report', async () => {
    const feed = await readTestFeed(files);

    expect([...feed.routes.keys()]).toEqual(['L1']);
    expect(feed.report.skipped).toMatchObject([
      { reason: 'school service (includeSchoolRoutes keeps it)', count: 1 },
    ]);
  });

  it('is kept with includeSchoolRoutes', async () => {
    const feed = await readTestFeed(files, { includeSchoolRoutes: true });

    expect([...feed.routes.keys()]).toEqual(['L1', 'S1']);
  });
});

it('loads a stop whose quoted name has bare quotes inside', async () => {
  const feed = await readTestFeed({
    'stops.txt': `
      stop_id,stop_name,stop_lat,stop_lon
      A,Gare,45.70,5.90
      B,"Lycée "Marlioz" nord",45.71,5.90
      C,Plage,45.74,5.90`,
  });

  expect(feed.stops.get('B').name).toBe('Lycée "Marlioz" nord');
});
