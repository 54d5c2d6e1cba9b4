import { describe, expect, it } from 'vitest';
import { createSignedInUser } from '../../test/signedInUser.js';
import { createTestServer } from '../../test/testServer.js';

const DEFAULT_POSITION = { lat: 45.69, lon: 5.912 };

const server = await createTestServer();
const { client } = server;

async function getBody(path: string, query = {}) {
  return (await client.get(path).query(query).expect(200)).body;
}

it('reports every live feed in GET /health', async () => {
  const { feeds } = await getBody('/health');

  expect(feeds).toContainEqual({
    id: 'bus',
    kind: 'tripUpdates',
    state: 'ok',
    ageSeconds: 0,
    lastError: null,
    matchRate: 1,
  });
  expect(feeds.map(feed => feed.state)).toEqual(Array(7).fill('ok'));
});

it('describes the region in GET /region', async () => {
  const region = await getBody('/region');

  expect(region).toMatchObject({
    timeZone: 'Europe/Paris',
    currency: 'EUR',
    municipalityCount: 28,
    support: {
      phone: '+33 4 65 71 00 00',
      email: 'help@example.org',
      url: 'https://help.example.org',
    },
  });
  expect(Object.values(region.modes)).toEqual(Array(7).fill('available'));
});

it.each([
  ['bus:1', false],
  ['train:vions', true],
])('lists a vehicle of %s with isEstimated %s', async (lineId, isEstimated) => {
  const { vehicles } = await getBody(`/lines/${lineId}/vehicles`);

  expect(vehicles).toContainEqual(expect.objectContaining({ isEstimated }));
});

describe('GET /itineraries/:id', async () => {
  const { itineraries } = await getBody('/plan', {
    fromLat: 45.69,
    fromLon: 5.912,
    toLat: 45.65,
    toLon: 5.865,
    modes: 'bus',
  });
  const path = `/itineraries/${itineraries[0].id}`;
  const itinerary = await getBody(path, { pathVersion: '' });

  it('omits only the paths while pathVersion is current', async () => {
    const body = await getBody(path, { pathVersion: itinerary.pathVersion });

    expect(body).toEqual({
      ...itinerary,
      legs: itinerary.legs.map(leg => ({
        ...leg,
        geometry: '',
        steps: [],
        elevationProfile: null,
      })),
    });
  });

  it('sends the paths when pathVersion is outdated', async () => {
    const { legs } = await getBody(path, { pathVersion: 'outdated' });

    expect(legs[0].geometry).toBe(itineraries[0].legs[0].geometry);
  });
});

describe('GET /stops/nearby', () => {
  it('lists the nearest stop first, with its departures', async () => {
    const { stops } = await getBody('/stops/nearby', DEFAULT_POSITION);

    expect(stops[0]).toMatchObject({
      id: 'bus:thermes',
      name: 'Thermes',
      locality: 'Aix-les-Bains',
    });
    expect(stops[0].departures).toContainEqual(
      expect.objectContaining({ lineId: 'bus:1', realtime: true }),
    );
  });

  it('lists no stop beyond radiusMeters', async () => {
    const { stops } = await getBody('/stops/nearby', {
      ...DEFAULT_POSITION,
      radiusMeters: 100,
    });

    expect(stops).toEqual([]);
  });

  it.each([
    [
      { radiusMeters: 5000 },
      'radiusMeters: Too big: expected number to be <=2000',
    ],
    [{ lat: '' }, 'lat: must be a decimal number'],
  ])('refuses %o with a problem document', async (query, detail) => {
    const response = await client
      .get('/stops/nearby')
      .query({ ...DEFAULT_POSITION, ...query });

    expect(response.type).toBe('application/problem+json');
    expect(response.body).toEqual({
      title: 'Bad Request',
      status: 400,
      code: 'invalid_request',
      detail,
    });
  });
});

describe('GET /stops/:id', () => {
  it("resolves a platform's id to its stop", async () => {
    expect(await getBody('/stops/bus:thermes-a')).toMatchObject({
      id: 'bus:thermes',
    });
  });

  it('answers 404 for an unknown id with a slash and a space', async () => {
    const response = await client.get(
      `/stops/${encodeURIComponent('bus:a/b c')}/departures`,
    );

    expect(response.body).toMatchObject({
      status: 404,
      code: 'stop_not_found',
      detail: 'No stop has the id bus:a/b c',
    });
  });

  it('gives 5 departures by default', async () => {
    expect(
      (await getBody('/stops/bus:thermes/departures')).departures,
    ).toHaveLength(5);
  });

  it("gives today's timetable by line and direction", async () => {
    const { date, lines } = await getBody('/stops/bus:thermes/timetable');

    expect(date).toBe('2027-01-11');
    expect(
      lines[0].directions.map(direction => direction.headsign).sort(),
    ).toEqual(['Plage du Bourget', 'Pont Rouge']);
  });
});

describe('GET /pois', () => {
  it('lists every type by default', async () => {
    const { pois } = await getBody('/pois', DEFAULT_POSITION);

    expect(new Set(pois.map(poi => poi.type))).toEqual(
      new Set(['rack', 'box', 'bikeStation', 'sharedCar', 'outlet']),
    );
  });

  it('filters by types', async () => {
    const { pois } = await getBody('/pois', {
      ...DEFAULT_POSITION,
      types: 'box,outlet',
    });

    expect(new Set(pois.map(poi => poi.type))).toEqual(
      new Set(['box', 'outlet']),
    );
  });

  it('subtracts a held booking from bikesAvailable', async () => {
    const { headers } = await createSignedInUser(server);

    await client
      .post('/bookings')
      .set(headers)
      .send({ stationId: 'bikes:hotel-de-ville' })
      .expect(201);

    expect((await getBody('/pois/bikes:hotel-de-ville')).bikesAvailable).toBe(
      2,
    );
  });
});
