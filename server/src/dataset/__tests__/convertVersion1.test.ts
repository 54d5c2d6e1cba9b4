// datasetVersion1.json holds, in base64, the dataset_chunks that the first release stored for this
// map. Numbers are meters east of the grid origin, and every stop and trip is marked accessible.
//
//                 end of a footway          H, 80 m north
//                 raised kerb               steps
//   A 0 --------- 3000 --------- F 3900 --- 4000 --------- C 8000        Lyon 80,000
//
// Line 1 runs A 08:10, H 08:20. Line 2 runs F 08:30, C 08:40, Lyon 10:00.
import { readFile } from 'node:fs/promises';
import { pino } from 'pino';
import supertest from 'supertest';
import { afterAll, describe, expect, it } from 'vitest';
import { fakeReceiptVerifier } from '../../../dev/billing/fakeReceipts.js';
import { DEVELOPMENT_ENVIRONMENT } from '../../../dev/environments.js';
import { DEVELOPMENT_PLANNER_WORKER_URL } from '../../../dev/plannerWorkerUrl.js';
import { loadSigningKey } from '../../../dev/signingKey.js';
import { createFakeClock } from '../../../test/fakeClock.js';
import { toCoordinate } from '../../../test/gridPlanner.js';
import { createTemporaryDirectory } from '../../../test/temporaryDirectory.js';
import { createTestDatabase } from '../../../test/testDatabase.js';
import { restoreRelease1Database } from '../../../test/upgrade/release1Database.js';
import { parseServerConfig } from '../../config.js';
import { createServer } from '../../server.js';

async function storeVersion1Dataset(database) {
  const chunks = JSON.parse(
    await readFile(new URL('datasetVersion1.json', import.meta.url), 'utf8'),
  );

  await restoreRelease1Database(database);
  await database.$client.query('delete from dataset_chunks');
  await database.$client.query(
    `insert into dataset_chunks (dataset_id, chunk_index, content)
     select id, position - 1, decode(content, 'base64')
     from datasets, unnest($1::text[]) with ordinality as chunk (content, position)`,
    [chunks],
  );
}

const { database, databaseUrl } =
  await createTestDatabase(storeVersion1Dataset);
const server = await createServer({
  config: parseServerConfig({
    ...DEVELOPMENT_ENVIRONMENT,
    DATABASE_URL: databaseUrl,
    SMTP_URL: 'smtp://127.0.0.1',
    TICKET_SIGNING_KEY: await loadSigningKey(
      createTemporaryDirectory(afterAll),
    ),
  }),
  database,
  clock: createFakeClock('2027-01-11T08:00:00+01:00'),
  logger: pino({ enabled: false }),
  receiptVerifier: fakeReceiptVerifier,
  plannerWorkerUrl: DEVELOPMENT_PLANNER_WORKER_URL,
});
afterAll(() => server.close());

async function requestBody(path, query) {
  return (await supertest(server.app).get(path).query(query).expect(200)).body;
}

async function planTrip(from, to, stepFree) {
  const { lat: fromLat, lon: fromLon } = toCoordinate(from);
  const { lat: toLat, lon: toLon } = toCoordinate(to);
  const query = { fromLat, fromLon, toLat, toLon, stepFree };
  return (await requestBody('/plan', query)).itineraries;
}

function listLineNames({ legs }) {
  return legs.flatMap(leg => leg.line?.shortName ?? []);
}

describe('a dataset of format version 1, after the migrations', () => {
  it('plans a trip with a transfer', async () => {
    const [itinerary] = await planTrip(0, 8000, false);

    expect(listLineNames(itinerary)).toEqual(['1', '2']);
    expect(itinerary.arriveAt).toBe('2027-01-11T07:40:00.000Z');
  });

  it('loses the step-free transfer that it stored over the steps', async () => {
    const itineraries = await planTrip(0, 8000, true);

    expect(itineraries.flatMap(listLineNames)).not.toContain('1');
  });

  it('names the steps to a point', async () => {
    expect(await planTrip(3750, [4000, 80], true)).toMatchObject([
      {
        stepFree: false,
        legs: [{ obstacles: [{ kind: 'steps', lengthMeters: 80 }] }],
      },
    ]);
  });

  it('reports an obstacle whose kind it did not store', async () => {
    expect(await planTrip(2900, [3000, 60], true)).toMatchObject([
      {
        stepFree: false,
        legs: [
          {
            obstacles: expect.arrayContaining([
              { kind: 'other', lengthMeters: null },
            ]),
          },
        ],
      },
    ]);
  });

  it('keeps a walk along the street step-free', async () => {
    expect(await planTrip(2900, 3100, true)).toMatchObject([
      { stepFree: true },
    ]);
  });

  it.each([
    ['Plage', true],
    ['Lyon', false],
  ])(
    'finds the stop %s with isInServiceArea=%s',
    async (name, isInServiceArea) => {
      const { places } = await requestBody('/places', { query: name });

      expect(places).toMatchObject([{ name, kind: 'stop', isInServiceArea }]);
    },
  );
});

it('serves no support contact for a dataset that was stored without one', async () => {
  const { support } = await requestBody('/region', {});

  expect(support).toEqual({ phone: null, email: null, url: null });
});
