import supertest from 'supertest';
import { afterAll, expect, onTestFinished } from 'vitest';
import { createSandboxStore } from '../../dev/billing/sandboxStore.js';
import { startServerProcess } from '../../dev/compiledServer.js';
import { systemClock as clock } from '../../src/clock.js';
import { createSignedInUser } from '../signedInUser.js';
import { createTemporaryDirectory } from '../temporaryDirectory.js';
import { createTestDeployment } from '../testServer.js';

export const PLAN_PATH =
  '/plan?fromLat=45.69&fromLon=5.912&toLat=45.6446&toLon=5.869';
export const DEPARTURES_PATH = '/stops/bus:thermes/departures';
export const SINGLE_TICKET_ORDER = { items: [{ productId: 'single', qty: 1 }] };

/** The sample region for compiled server processes, which trust a test App Store root. Call it at the top level. */
export async function createProductionDeployment() {
  const deployment = await createTestDeployment(clock);
  const { database } = deployment;
  const store = await createSandboxStore(createTemporaryDirectory(afterAll));

  /** The process is killed when the current test ends. */
  async function startServer(environment = {}) {
    const server = await startServerProcess({
      ...deployment.environment,
      ...store.environment,
      ...environment,
    });
    onTestFinished(async () => {
      await server.stopProcess('SIGKILL');
    });

    const client = supertest(server.baseUrl);
    await expect
      .poll(async () =>
        (await client.get('/health')).body.feeds.every(
          feed => feed.state === 'ok',
        ),
      )
      .toBe(true);
    return { ...server, client };
  }

  /** Holds the locks that `statement` takes, so that a test can interrupt a process at a known point. */
  async function holdLocks(statement: string) {
    const connection = await database.$client.connect();
    await connection.query(`begin; ${statement}`);
    const countWaiters = async () =>
      (
        await connection.query(
          'select from pg_locks where not granted and pg_backend_pid() = any(pg_blocking_pids(pid))',
        )
      ).rowCount;

    return {
      waitForBlockedQuery: async () =>
        await expect.poll(countWaiters).toBeGreaterThan(0),
      releaseLock: () => connection.release(true),
    };
  }

  return {
    ...deployment,
    startServer,
    signReceipt: store.signReceipt,
    holdLocks,
    lockTable: (tableName: string) => holdLocks(`lock table ${tableName}`),
    createUser: () => createSignedInUser({ database, clock }),
  };
}
