import { spawn } from 'node:child_process';
import { once } from 'node:events';
import supertest from 'supertest';
import { expect, it, onTestFailed } from 'vitest';
import {
  readListeningPort,
  spawnCompiledModule,
} from '../../dev/compiledServer.js';
import { activateDataset } from '../../src/dataset/datasetStorage.js';
import { datasets } from '../../src/db/schema/datasets.js';
import {
  createProductionDeployment,
  DEPARTURES_PATH,
  PLAN_PATH,
  SINGLE_TICKET_ORDER,
} from './productionDeployment.js';

const {
  database,
  dataset,
  environment,
  regionFilePath,
  startServer,
  createUser,
  lockTable,
} = await createProductionDeployment();

function spawnImport() {
  return spawnCompiledModule('cli/import.js', [regionFilePath], environment);
}

it('switches to a new dataset under load without a failed request', async () => {
  const { client } = await startServer();
  const getDatasetId = async () =>
    (await client.get('/health')).body.dataset.id;
  const previousId = await getDatasetId();
  const statuses = new Set();

  async function requestUntilSwitch(path: string) {
    let datasetId;
    do {
      datasetId = await getDatasetId();
      statuses.add((await client.get(path)).status);
    } while (datasetId === previousId);
  }
  await Promise.all([
    once(spawnImport(), 'exit'),
    ...[PLAN_PATH, PLAN_PATH, PLAN_PATH, DEPARTURES_PATH].map(
      requestUntilSwitch,
    ),
  ]);

  expect(statuses).toEqual(new Set([200]));
});

it('returns to the previous dataset without a restart', async () => {
  const previousId = await activateDataset(database, dataset, new Date());
  await activateDataset(database, dataset, new Date());
  const { client } = await startServer();

  await once(
    spawnCompiledModule('cli/activateDataset.js', [], environment),
    'exit',
  );

  await expect
    .poll(async () => (await client.get('/health')).body.dataset.id)
    .toBe(previousId);
  await client.get(PLAN_PATH).expect(200);
});

it('changes nothing when an import is killed while it stores its dataset', async () => {
  const expectedRows = await database
    .select()
    .from(datasets)
    .orderBy(datasets.id);
  const lock = await lockTable('dataset_chunks');
  const importProcess = spawnImport();
  await lock.waitForBlockedQuery();

  importProcess.kill('SIGKILL');
  await once(importProcess, 'exit');
  lock.releaseLock();

  // FOR SHARE waits until the killed transaction has ended.
  expect(
    await database.select().from(datasets).orderBy(datasets.id).for('share'),
  ).toEqual(expectedRows);
});

it('completes a request in progress after SIGTERM', async () => {
  const { client, stopProcess } = await startServer();
  const { headers } = await createUser();
  const lock = await lockTable('orders');
  const status = client
    .post('/orders')
    .set(headers)
    .send(SINGLE_TICKET_ORDER)
    .then(response => response.status);
  await lock.waitForBlockedQuery();

  const exitCode = stopProcess('SIGTERM');
  await expect
    .poll(() => client.get('/health').catch(error => error.message))
    .toMatch('ECONNREFUSED');
  lock.releaseLock();

  expect(await status).toBe(201);
  expect(await exitCode).toBe(0);
});

it('stops when `npm start` receives SIGTERM', async () => {
  const npm = spawn('npm', ['start', '--silent'], {
    env: {
      ...process.env,
      ...environment,
      LISTEN_HOST: '127.0.0.1',
      PORT: '0',
    },
    // Its own process group, so that a server that outlives npm can be killed.
    detached: true,
  });
  const port = await readListeningPort(npm.stdout);
  npm.stdout.resume();
  onTestFailed(() => {
    process.kill(-npm.pid, 'SIGKILL');
  });

  npm.kill('SIGTERM');
  await once(npm, 'exit');

  await expect(
    supertest(`http://127.0.0.1:${port}`).get('/health'),
  ).rejects.toThrow('ECONNREFUSED');
});
