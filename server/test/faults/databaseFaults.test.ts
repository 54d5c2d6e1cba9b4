import { sql } from 'drizzle-orm';
import { pino } from 'pino';
import { afterAll, describe, expect, it, onTestFinished, vi } from 'vitest';
import { createDatabase } from '../../src/db/database.js';
import {
  createProductionDeployment,
  DEPARTURES_PATH,
  PLAN_PATH,
} from './productionDeployment.js';
import { startTemporaryCluster } from './temporaryCluster.js';

const cluster = await startTemporaryCluster();
vi.stubEnv('DATABASE_URL', cluster.url);
afterAll(() => vi.unstubAllEnvs());
const { startServer, createUser, holdLocks } =
  await createProductionDeployment();

/** A write whose transaction locks the user's row. */
function addFavourite(client, { headers }) {
  return client
    .post('/favourites')
    .set(headers)
    .send({ kind: 'line', refId: 'bus:2', label: '2', alertOn: true });
}

async function getDatabaseHealth(client) {
  return (await client.get('/health').expect(200)).body.database;
}

function waitForDatabaseState(client, state: string) {
  return expect.poll(() => getDatabaseHealth(client)).toMatchObject({ state });
}

describe('a restart', () => {
  it('between checkout and `begin` leaks no connection', async () => {
    const database = createDatabase(cluster.url, pino({ enabled: false }));
    const connection = await database.$client.connect();
    await cluster.restartServer();
    vi.spyOn(database.$client, 'connect').mockResolvedValue(connection);

    await expect(
      database.transaction(transaction => transaction.execute(sql`select`)),
    ).rejects.toThrow('begin');

    expect(database.$client.totalCount).toBe(0);
  });

  it('eight times under load gives only 503 and leaves no connection busy', async () => {
    const { client } = await startServer();
    const users = await Promise.all(Array.from({ length: 12 }, createUser));
    const errorStatuses = new Set();
    let isRestarting = true;

    const load = users.map(async user => {
      while (isRestarting) {
        const response = await addFavourite(client, user);
        if (response.serverError) {
          errorStatuses.add(response.status);
        }
      }
    });
    for (let restartCount = 0; restartCount < 8; restartCount++) {
      await cluster.restartServer();
      await expect
        .poll(async () => (await addFavourite(client, users[0])).serverError)
        .toBe(false);
    }
    isRestarting = false;
    await Promise.all(load);

    expect(errorStatuses).toEqual(new Set([503]));
    await expect
      .poll(() => getDatabaseHealth(client))
      .toMatchObject({ state: 'ok', pool: { busyCount: 0 } });
  });
});

describe('a locked user row', () => {
  async function createLockedUser() {
    const user = await createUser();
    const lock = await holdLocks(
      `select from users where id = '${user.userId}' for update`,
    );
    onTestFinished(lock.releaseLock);
    return { user, lock };
  }

  it("makes that user's write answer 503", async () => {
    const { client } = await startServer();
    const { user } = await createLockedUser();

    const { body } = await addFavourite(client, user);

    expect(body).toMatchObject({ status: 503, code: 'database_unavailable' });
  });

  it("leaves connections for others, however many of that user's writes wait", async () => {
    const { client } = await startServer();
    const { user, lock } = await createLockedUser();
    // They end when the server is killed.
    void Promise.allSettled(
      Array.from({ length: 60 }, () => addFavourite(client, user)),
    );
    await lock.waitForBlockedQuery();

    const response = await addFavourite(client, await createUser());

    expect(response.status).toBe(201);
    expect((await getDatabaseHealth(client)).pool.waitingCount).toBe(0);
  });
});

describe('a frozen database', () => {
  it('makes private routes answer 503 until it resumes', async () => {
    const { client } = await startServer();
    const user = await createUser();
    await client.get('/tickets').set(user.headers).expect(200);

    const resumeServer = await cluster.freezeServer();
    const whileFrozen = await addFavourite(client, user);
    resumeServer();
    const afterResuming = await addFavourite(client, user);

    expect([whileFrozen.status, afterResuming.status]).toEqual([503, 201]);
  });

  it('is reported in /health, and public routes keep answering', async () => {
    const { client } = await startServer();

    await cluster.freezeServer();
    await waitForDatabaseState(client, 'unavailable');

    const paths = [PLAN_PATH, DEPARTURES_PATH, '/pois?lat=45.69&lon=5.912'];
    const responses = await Promise.all(paths.map(path => client.get(path)));
    expect(responses.map(response => response.status)).toEqual([200, 200, 200]);
  });
});

it('refuses writes with 503, and serves reads, while the database is read-only', async () => {
  const { client } = await startServer();
  const user = await createUser();

  await cluster.setReadOnly(true);
  onTestFinished(() => cluster.setReadOnly(false));
  await waitForDatabaseState(client, 'readOnly');

  const write = await addFavourite(client, user);
  const read = await client.get('/tickets').set(user.headers);
  expect([write.status, read.status]).toEqual([503, 200]);
});
