import { join } from 'node:path';
import { pino } from 'pino';
import supertest from 'supertest';
import { afterAll } from 'vitest';
import { fakeReceiptVerifier } from '../dev/billing/fakeReceipts.js';
import {
  DEVELOPMENT_ENVIRONMENT,
  UNTHROTTLED_ENVIRONMENT,
} from '../dev/environments.js';
import { startFeedSimulator } from '../dev/feed-simulator/feedSimulator.js';
import { startMailInbox } from '../dev/mailInbox.js';
import { DEVELOPMENT_PLANNER_WORKER_URL } from '../dev/plannerWorkerUrl.js';
import { generateSampleRegion } from '../dev/sample-region/generateSampleRegion.js';
import { loadSigningKey } from '../dev/signingKey.js';
import type { Clock } from '../src/clock.js';
import { parseServerConfig } from '../src/config.js';
import { compileDataset } from '../src/dataset/compileDataset.js';
import { activateDataset } from '../src/dataset/datasetStorage.js';
import { createServer } from '../src/server.js';
import { createFakeClock } from './fakeClock.js';
import { createTemporaryDirectory } from './temporaryDirectory.js';
import { createTestDatabase } from './testDatabase.js';

interface DeploymentOptions {
  /** Defaults to the sample region. */
  regionFilePath?: string;
  /** Defaults to the feed simulator. */
  feedBaseUrl?: string;
  /** Runs before the migrations. */
  prepareDatabase?: Parameters<typeof createTestDatabase>[0];
}

/** Everything that a server needs: a database with a dataset, feeds, an inbox and settings. Call it at the top level. */
export async function createTestDeployment(
  clock: Clock,
  options: DeploymentOptions = {},
) {
  const { database, databaseUrl } = await createTestDatabase(
    options.prepareDatabase,
  );
  const outputDirectory = createTemporaryDirectory(afterAll);
  const simulator = await startFeedSimulator(clock);
  const inbox = await startMailInbox(clock, () => {});
  afterAll(async () => {
    await Promise.all([simulator.close(), inbox.close()]);
  });

  const regionFilePath =
    options.regionFilePath ??
    (await generateSampleRegion({
      outputDirectory: join(outputDirectory, 'region'),
      today: clock.getCurrentTime(),
      feedBaseUrl: options.feedBaseUrl ?? simulator.baseUrl,
    }));
  const { dataset } = await compileDataset(regionFilePath);
  await activateDataset(database, dataset, clock.getCurrentTime());

  const environment = {
    ...DEVELOPMENT_ENVIRONMENT,
    ...UNTHROTTLED_ENVIRONMENT,
    DATABASE_URL: databaseUrl,
    SMTP_URL: inbox.smtpUrl,
    TICKET_SIGNING_KEY: await loadSigningKey(outputDirectory),
  };
  return { database, dataset, regionFilePath, simulator, inbox, environment };
}

/** The whole server in this process, on a fake clock, after one poll of its feeds. Call it at the top level. */
export async function createTestServer({
  clock = createFakeClock(),
  ...options
}: DeploymentOptions & { clock? } = {}) {
  const deployment = await createTestDeployment(clock, options);
  const logLines: string[] = [];

  const startServer = () =>
    createServer({
      config: parseServerConfig(deployment.environment),
      database: deployment.database,
      clock,
      logger: pino({}, { write: line => logLines.push(line) }),
      receiptVerifier: fakeReceiptVerifier,
      plannerWorkerUrl: DEVELOPMENT_PLANNER_WORKER_URL,
    });
  const server = await startServer();
  afterAll(() => server.close());
  await server.pollFeeds();

  return {
    ...deployment,
    ...server,
    clock,
    logLines,
    /** Starts another server on the same database, which the caller closes. */
    startServer,
    client: supertest(server.app),
  };
}
