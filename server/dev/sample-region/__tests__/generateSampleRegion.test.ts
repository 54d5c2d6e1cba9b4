import { createHash } from 'node:crypto';
import { mkdtemp, readdir, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import Papa from 'papaparse';
import { afterAll, describe, expect, it } from 'vitest';
import { readBoundaryFile } from '../../../src/feeds/boundary/readBoundaryFile.js';
import { readOsmFile } from '../../../src/feeds/osm/readOsmFile.js';
import { getDistanceMeters } from '../../../src/geometry/coordinate.js';
import { readRegionFile } from '../../../src/region/readRegionFile.js';
import { BIKE_STATIONS, CAR_STATIONS } from '../description/rentals.js';
import { generateSampleRegion } from '../generateSampleRegion.js';
import { toCoordinate } from '../geometry/point.js';

const temporaryDirectory = await mkdtemp(join(tmpdir(), 'rivelac-sample-'));
afterAll(() => rm(temporaryDirectory, { recursive: true }));

const outputDirectory = join(temporaryDirectory, 'first');
const options = {
  outputDirectory,
  today: new Date('2027-01-11T07:00:00Z'),
  feedBaseUrl: 'https://feeds.example.org',
};
const region = await readRegionFile(await generateSampleRegion(options));
const { addresses, bikeParkings } = await readOsmFile(region.osmSource);

async function readRows(relativePath) {
  const text = await readFile(join(outputDirectory, relativePath), 'utf8');
  return Papa.parse(text, {
    header: true,
    dynamicTyping: true,
    skipEmptyLines: true,
  }).data;
}

async function readCoordinates(relativePath, latColumn, lonColumn) {
  const rows = await readRows(relativePath);
  return rows.map(row => ({ lat: row[latColumn], lon: row[lonColumn] }));
}

async function hashFiles(directory) {
  const entries = await readdir(directory, {
    recursive: true,
    withFileTypes: true,
  });
  const hash = createHash('sha256');
  for (const file of entries.filter(entry => entry.isFile())) {
    hash.update(await readFile(join(file.parentPath, file.name)));
  }
  return hash.digest('hex');
}

it('writes the same bytes on every run', async () => {
  const secondDirectory = join(temporaryDirectory, 'second');

  await generateSampleRegion({ ...options, outputDirectory: secondDirectory });

  expect(await hashFiles(secondDirectory)).toBe(
    await hashFiles(outputDirectory),
  );
});

it('sells the four products', () => {
  expect(
    region.products.map(({ id, priceCents }) => `${id} ${priceCents}`),
  ).toEqual(['single 150', 'multi 1200', 'day 400', 'month 3200']);
});

it('has 28 municipalities', async () => {
  expect(await readBoundaryFile(region.boundarySource)).toHaveLength(28);
});

it('dates the calendars relative to today', async () => {
  const [service] = await readRows('bus/calendar.txt');

  expect(service).toMatchObject({ start_date: 20270104, end_date: 20270511 });
});

it('numbers the houses', () => {
  expect(addresses).toContainEqual(
    expect.objectContaining({ houseNumber: '12', streetName: 'Avenue du Lac' }),
  );
});

it.each([
  ['thermes', 1],
  ['les-roselieres', 2],
  ['ruffieux-mairie', 0],
])('gives stop %s wheelchair_boarding %i', async (stopId, expectedValue) => {
  const stops = await readRows('bus/stops.txt');

  expect(stops.find(stop => stop.stop_id === stopId).wheelchair_boarding).toBe(
    expectedValue,
  );
});

describe('within 500 m of the default position', async () => {
  const coordinatesByType = {
    'bus stop': await readCoordinates('bus/stops.txt', 'stop_lat', 'stop_lon'),
    'railway station': await readCoordinates(
      'train/stops.txt',
      'stop_lat',
      'stop_lon',
    ),
    'carpool stop': await readCoordinates(
      'carpool/stops.txt',
      'stop_lat',
      'stop_lon',
    ),
    'ticket outlet': await readCoordinates('outlets.csv', 'lat', 'lon'),
    'bike rack': bikeParkings.filter(({ type }) => type === 'rack'),
    'bike box': bikeParkings.filter(({ type }) => type === 'box'),
    'bike station': BIKE_STATIONS.map(([, point]) => toCoordinate(point)),
    'shared car': CAR_STATIONS.map(([, point]) => toCoordinate(point)),
  };

  it.each(Object.entries(coordinatesByType))(
    'has a %s',
    (_type, coordinates) => {
      const distances = coordinates.map(coordinate =>
        getDistanceMeters({ lat: 45.69, lon: 5.912 }, coordinate),
      );

      expect(Math.min(...distances)).toBeLessThan(500);
    },
  );
});
