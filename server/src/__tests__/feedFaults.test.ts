import { get, type RequestListener } from 'node:http';
import { afterAll, afterEach, describe, expect, it } from 'vitest';
import { createTestServer } from '../../test/testServer.js';
import { activateDataset } from '../dataset/datasetStorage.js';
import { startListener } from '../http/drainableListener.js';

const DEFAULT_POSITION = { lat: 45.69, lon: 5.912 };
const PLAN_QUERY = {
  fromLat: 45.69,
  fromLon: 5.912,
  toLat: 45.6446,
  toLon: 5.869,
};

/** Keeps the Host header, so that the URLs in gbfs.json lead through this server too. */
const forwardRequest: RequestListener = ({ url, headers }, response) =>
  get(simulator.baseUrl + url, { headers }, upstream =>
    upstream.pipe(response.writeHead(upstream.statusCode, upstream.headers)),
  );

// Feed requests pass through this server, which forwards them to the simulator unless a test sets a fault.
let faultListener: RequestListener | null = (_request, response) =>
  response.writeHead(503).end();
const feedListener = await startListener(
  (request, response) => (faultListener ?? forwardRequest)(request, response),
  0,
  '127.0.0.1',
);
afterAll(feedListener.drainConnections);

const { client, clock, database, dataset, simulator, pollFeeds } =
  await createTestServer({
    feedBaseUrl: `http://127.0.0.1:${feedListener.port}`,
  });

async function pollWithFault(listener: RequestListener | null) {
  faultListener = listener;
  await pollFeeds();
  await pollFeeds();
}

async function listFeedStates() {
  const { body } = await client.get('/health').expect(200);
  return [...new Set(body.feeds.map(feed => feed.state))];
}

async function listRequestStatuses() {
  const responses = await Promise.all([
    client.get('/plan').query(PLAN_QUERY),
    client.get('/stops/nearby').query(DEFAULT_POSITION),
    client.get('/pois').query(DEFAULT_POSITION),
    client.get('/alerts'),
  ]);
  return responses.map(response => response.status);
}

async function hasRealtimeDeparture() {
  const { body } = await client.get('/stops/bus:thermes/departures');
  return body.departures.some(departure => departure.realtime);
}

await pollWithFault(null);
afterEach(async () => {
  simulator.setFeedAvailability('bikes', true);
  await pollWithFault(null);
});

describe.each<[string, RequestListener]>([
  [
    'HTML',
    (_request, response) =>
      response.end('<html><body>Maintenance</body></html>'),
  ],
  ['an empty body', (_request, response) => response.end()],
  ['status 500', (_request, response) => response.writeHead(500).end()],
])('feeds that return %s', (_name, listener) => {
  it('are reported as failing', async () => {
    await pollWithFault(listener);

    expect(await listFeedStates()).toEqual(['failing']);
  });

  it('fail no request', async () => {
    await pollWithFault(listener);

    expect(await listRequestStatuses()).toEqual([200, 200, 200, 200]);
  });

  it('do not erase the last predictions', async () => {
    await pollWithFault(listener);

    expect(await hasRealtimeDeparture()).toBe(true);
  });
});

it.each([true, false])(
  'sets isFeedUnavailable to %s in GET /alerts',
  async isFeedUnavailable => {
    await pollWithFault(
      isFeedUnavailable ? (_request, response) => response.end() : null,
    );

    const { body } = await client.get('/alerts');

    expect(body.isFeedUnavailable).toBe(isFeedUnavailable);
  },
);

it.each([true, false])(
  'sets isRealtimeUnavailable to %s on departures, timetables and itineraries',
  async isRealtimeUnavailable => {
    await pollWithFault(
      isRealtimeUnavailable ? (_request, response) => response.end() : null,
    );

    const [departures, timetable, plan] = await Promise.all([
      client.get('/stops/bus:thermes/departures'),
      client.get('/stops/bus:thermes/timetable'),
      client.get('/plan').query({ ...PLAN_QUERY, modes: 'bus' }),
    ]);

    expect([
      departures.body,
      timetable.body,
      plan.body.itineraries[0],
    ]).toMatchObject(Array(3).fill({ isRealtimeUnavailable }));
  },
);

it('does not call an alert unknown while its feed is failing', async () => {
  await pollWithFault((_request, response) => response.end());

  const { body } = await client.get('/alerts/bus:strike');

  expect(body).toMatchObject({ status: 503, code: 'alerts_unavailable' });
});

it('keeps the known alerts across an import while their feed is failing', async () => {
  await pollWithFault((_request, response) => response.writeHead(503).end());
  const { body: previousBody } = await client.get('/alerts');

  const id = await activateDataset(database, dataset, clock.getCurrentTime());
  await expect
    .poll(async () => (await client.get('/health')).body.dataset.id, {
      timeout: 60_000,
    })
    .toBe(id);

  expect(previousBody.alerts).not.toEqual([]);
  expect((await client.get('/alerts')).body).toEqual(previousBody);
});

it('answers requests before a hanging poll ends', async () => {
  const hangingResponses = [];
  faultListener = (_request, response) => hangingResponses.push(response);

  const firstResult = await Promise.race([pollFeeds(), listRequestStatuses()]);
  faultListener = null;
  hangingResponses.forEach(response => response.end());

  expect(firstResult).toEqual([200, 200, 200, 200]);
});

it('drops predictions that are older than 180 s', async () => {
  await pollWithFault((_request, response) => response.end());

  clock.advanceTime(181_000);

  expect(await hasRealtimeDeparture()).toBe(false);
});

it('marks stale rental data as unavailable', async () => {
  faultListener = (_request, response) => response.end();

  clock.advanceTime(11 * 60_000);

  const { body } = await client.get('/pois').query(DEFAULT_POSITION);
  expect(body.unavailableTypes).toEqual(['bikeStation', 'sharedCar']);
});

it('marks only the layer of the feed that is down', async () => {
  simulator.setFeedAvailability('bikes', false);
  await pollWithFault(null);

  const { body } = await client.get('/pois').query(DEFAULT_POSITION);

  expect(body.unavailableTypes).toEqual(['bikeStation']);
  expect(new Set(body.pois.map(poi => poi.type))).toEqual(
    new Set(['rack', 'box', 'sharedCar', 'outlet']),
  );
});
