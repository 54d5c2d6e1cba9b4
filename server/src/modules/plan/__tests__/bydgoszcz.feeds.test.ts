import { readFile } from 'node:fs/promises';
import { beforeAll, describe, expect, it } from 'vitest';
import { getFeedDataPath } from '../../../../dev/feedData.js';
import {
  measureAccuracy,
  readBydgoszczPlaceQueries,
} from '../../../../dev/placeQueries.js';
import { createTestClient } from '../../../../test/testClient.js';
import { createValidatedPlanner } from '../../../../test/validatedPlanner.js';
import { loadBydgoszczDataset } from '../../../../test/realDatasets.js';
import { createGeocoder } from '../../../geocoding/geocoder.js';
import { getDistanceMeters } from '../../../geometry/coordinate.js';
import { createTerritory } from '../../../routing/territory/territory.js';
import { encodePlanResponse } from '../../../runtime/planResponse.js';
import { createPlanRouter } from '../routes.js';

const dataset = await loadBydgoszczDataset();
const references = JSON.parse(
  await readFile(getFeedDataPath('bydgoszcz/plan-queries.json'), 'utf8'),
);
const planner = createValidatedPlanner(dataset, {
  nowSeconds: Date.parse('2020-05-13T00:00:00Z') / 1000,
});
const alerts = { listLegAlerts: () => [] };
const plannerPool = {
  planTrip: (query, format) =>
    encodePlanResponse(planner.planTrip(query), alerts, format),
};
const client = createTestClient(createPlanRouter(() => plannerPool));

async function requestPlan(
  { peerTravelSeconds, peerWalkMeters, ...query },
  options = {},
) {
  const { body } = await client
    .get('/plan')
    .query({ ...query, ...options })
    .expect(200);
  return body;
}

async function planAllQueries(options = {}) {
  const results = [];
  for (const reference of references) {
    results.push({ ...reference, ...(await requestPlan(reference, options)) });
  }
  return results;
}

function getShare(results, isCounted) {
  return results.filter(isCounted).length / results.length;
}

function getTravelTimeRatio({ itineraries, dateTime, peerTravelSeconds }) {
  const earliestArrivalMs = Math.min(
    ...itineraries.map(({ arriveAt }) => Date.parse(arriveAt)),
  );
  return (earliestArrivalMs - Date.parse(dateTime)) / 1000 / peerTravelSeconds;
}

describe("GET /plan on Bydgoszcz's 300 queries", () => {
  let departAtResults;

  beforeAll(async () => {
    departAtResults = await planAllQueries();
  });

  it.each([false, true])(
    'answers at least 97 percent with arriveBy=%s',
    async arriveBy => {
      const results = arriveBy
        ? await planAllQueries({ arriveBy })
        : departAtResults;

      expect(
        getShare(results, ({ itineraries }) => itineraries.length > 0),
      ).toBeGreaterThanOrEqual(0.97);
    },
  );

  it("takes at most 1.05 times Valhalla's time to the earliest arrival, at the median", () => {
    const ratios = departAtResults
      .map(getTravelTimeRatio)
      .sort((first, second) => first - second);

    expect(ratios[ratios.length / 2]).toBeLessThanOrEqual(1.05);
  });

  it("walks within 15 percent of Valhalla's distance", async () => {
    const results = await planAllQueries({ modes: 'walk' });

    const ratios = results.map(
      ({ itineraries, peerWalkMeters }) =>
        itineraries[0].legs[0].distanceMeters / peerWalkMeters,
    );
    expect(Math.min(...ratios)).toBeGreaterThanOrEqual(0.85);
    expect(Math.max(...ratios)).toBeLessThanOrEqual(1.15);
  });

  it('repeats no itinerary on the earlier and later pages', async () => {
    for (const {
      itineraries,
      earlierCursor,
      laterCursor,
      unavailableModes,
      ...reference
    } of departAtResults) {
      const cursors = [earlierCursor, laterCursor].filter(
        cursor => cursor !== null,
      );
      const pages = await Promise.all(
        cursors.map(cursor => requestPlan(reference, { cursor })),
      );

      const ids = [...itineraries, ...pages.flatMap(page => page.itineraries)]
        .flatMap(itinerary => [itinerary, ...itinerary.otherRuns])
        .map(({ id }) => id);
      expect(new Set(ids).size).toBe(ids.length);
    }
  });
});

describe('place search in Bydgoszcz', () => {
  const geocoder = createGeocoder(
    dataset.placeIndex,
    createTerritory(dataset.territoryData),
  );

  it('gives the right first result for at least 95 percent of its 300 queries', () => {
    expect(
      measureAccuracy(geocoder, readBydgoszczPlaceQueries()),
    ).toBeGreaterThanOrEqual(0.95);
  });

  it("locates the airport beside its terminal's bus stop", () => {
    const [airport] = geocoder.searchPlaces({ query: 'aéroport', limit: 1 });

    const stopDistancesMeters = dataset.timetable.stops.map(stop =>
      getDistanceMeters(airport, stop),
    );

    expect(Math.min(...stopDistancesMeters)).toBeLessThan(200);
  });
});

describe('the ranking in Bydgoszcz', () => {
  it('recommends the first arrival across the city with an own bike', async () => {
    const { itineraries } = await requestPlan({
      fromLat: 53.144,
      fromLon: 17.92,
      toLat: 53.1505,
      toLon: 18.17,
      dateTime: '2020-05-13T08:00:00+02:00',
      hasOwnBike: true,
    });

    const [firstArriveAt] = itineraries.map(({ arriveAt }) => arriveAt).sort();
    expect(itineraries[0].arriveAt).toBe(firstArriveAt);
  });

  it('tags as fastest a trip that arrives near the deadline', async () => {
    const dateTime = '2020-05-13T07:00:00+02:00';
    const { itineraries } = await requestPlan({
      fromLat: 53.115,
      fromLon: 17.96,
      toLat: 53.1265,
      toLon: 18.037,
      dateTime,
      arriveBy: true,
    });

    const { arriveAt } = itineraries.find(({ tags }) =>
      tags.includes('fastest'),
    );
    expect(Date.parse(dateTime) - Date.parse(arriveAt)).toBeLessThanOrEqual(
      15 * 60_000,
    );
  });
});
