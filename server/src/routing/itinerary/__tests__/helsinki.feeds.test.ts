import { text } from 'node:stream/consumers';
import Papa from 'papaparse';
import { describe, expect, it } from 'vitest';
import { getFeedDataPath } from '../../../../dev/feedData.js';
import {
  drawHelsinkiPlaceQueries,
  measureAccuracy,
} from '../../../../dev/placeQueries.js';
import { createRandom } from '../../../../dev/sample-region/random.js';
import { drawTripQuery } from '../../../../dev/randomQueries.js';
import { createValidatedPlanner } from '../../../../test/validatedPlanner.js';
import { compileDataset } from '../../../dataset/compileDataset.js';
import { openGtfsArchive } from '../../../feeds/gtfs/archive.js';
import { readOsmElements } from '../../../feeds/osm/readOsmElements.js';
import { createGeocoder } from '../../../geocoding/geocoder.js';
import { decodePolyline, encodePolyline } from '../../../geometry/polyline.js';
import { createStreetRouter } from '../../street/streetRouter.js';
import { createTerritory } from '../../territory/territory.js';

const NOT_ACCESSIBLE = '2';

async function readRawRows(fileName) {
  const archive = await openGtfsArchive(getFeedDataPath('helsinki/gtfs.zip'));
  const content = await text(await archive.files.get(fileName).openStream());
  archive.close();
  return Papa.parse(content, { header: true, skipEmptyLines: true }).data;
}

async function readInaccessibleIds(fileName, idColumn, accessibilityColumn) {
  const rows = await readRawRows(fileName);
  return new Set(
    rows
      .filter(row => row[accessibilityColumn] === NOT_ACCESSIBLE)
      .map(row => `city:${row[idColumn]}`),
  );
}

/** Pairs of consecutive points, each as an encoded polyline. */
function listSegments(coordinates) {
  return coordinates
    .slice(1)
    .map((end, startIndex) => encodePolyline([coordinates[startIndex], end]));
}

/** Leg.geometry is rounded to about 1 m, so a segment that another way shares proves no step. */
async function readStepSegments() {
  const nodesById = new Map();
  const stepSegments = [];
  const otherSegments = [];

  for await (const elements of readOsmElements(
    getFeedDataPath('helsinki/streets.osm.pbf'),
  )) {
    for (const element of elements) {
      if (element.type === 'node') {
        nodesById.set(element.id, element);
      } else if (element.type === 'way' && element.tags?.highway) {
        const nodes = element.refs.map(id => nodesById.get(id)).filter(Boolean);
        const segments =
          element.tags.highway === 'steps' ? stepSegments : otherSegments;
        segments.push(
          ...listSegments(nodes),
          ...listSegments(nodes.toReversed()),
        );
      }
    }
  }

  const sharedSegments = new Set(otherSegments);
  return new Set(stepSegments.filter(segment => !sharedSegments.has(segment)));
}

const { dataset } = await compileDataset(
  getFeedDataPath('helsinki/region.json'),
);
const { planTrip } = createValidatedPlanner(dataset, {
  nowSeconds: Date.parse('2022-03-09T00:00:00Z') / 1000,
});
const streetRouter = createStreetRouter(dataset.streetGraph);
/** The street extract covers only the inner city. */
const innerCityStops = dataset.timetable.stops.filter(
  stop => streetRouter.snapCoordinate(stop, 'walk')?.snapDistanceMeters < 30,
);

function planLegs(stepFree) {
  const random = createRandom();
  const queries = Array.from({ length: 500 }, () =>
    drawTripQuery(
      random,
      innerCityStops,
      '2022-03-09T05:00:00Z',
      '2022-03-09T20:00:00Z',
    ),
  );
  return queries
    .flatMap(query => planTrip({ ...query, stepFree }).itineraries)
    .flatMap(({ legs }) => legs);
}

const stepFreeLegs = planLegs(true);
const ordinaryLegs = planLegs(false);

// The ordinary searches show that the queries meet each obstacle, and that the check detects it.
describe('500 seeded step-free searches in Helsinki', () => {
  it('use transit', () => {
    expect(stepFreeLegs.filter(leg => leg.trip).length).toBeGreaterThan(500);
  });

  it('never board or alight at a stop with wheelchair_boarding=2', async () => {
    const stopIds = await readInaccessibleIds(
      'stops.txt',
      'stop_id',
      'wheelchair_boarding',
    );
    const usesSuchStop = leg =>
      leg.trip && (stopIds.has(leg.from.stopId) || stopIds.has(leg.to.stopId));

    expect(ordinaryLegs.some(usesSuchStop)).toBe(true);
    expect(stepFreeLegs.find(usesSuchStop)).toBeUndefined();
  });

  it('never use a trip with wheelchair_accessible=2', async () => {
    const tripIds = await readInaccessibleIds(
      'trips.txt',
      'trip_id',
      'wheelchair_accessible',
    );
    const usesSuchTrip = leg => tripIds.has(leg.trip?.id);

    expect(ordinaryLegs.some(usesSuchTrip)).toBe(true);
    expect(stepFreeLegs.find(usesSuchTrip)).toBeUndefined();
  });

  it('follow a way tagged highway=steps only at an end of the trip, and name it', async () => {
    const stepSegments = await readStepSegments();
    const takesSteps = leg =>
      leg.mode === 'walk' &&
      listSegments(decodePolyline(leg.geometry)).some(segment =>
        stepSegments.has(segment),
      );

    expect(ordinaryLegs.some(takesSteps)).toBe(true);
    for (const { from, to, obstacles } of stepFreeLegs.filter(takesSteps)) {
      expect([from.stopId, to.stopId]).toContain(null);
      expect(obstacles.map(({ kind }) => kind)).toContain('steps');
    }
  });
});

it('gives the right first result for at least 95 percent of 300 seeded place searches', async () => {
  const geocoder = createGeocoder(
    dataset.placeIndex,
    createTerritory(dataset.territoryData),
  );
  const queries = await drawHelsinkiPlaceQueries(createRandom());

  expect(measureAccuracy(geocoder, queries)).toBeGreaterThanOrEqual(0.95);
});
