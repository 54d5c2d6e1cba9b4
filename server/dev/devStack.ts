import { join } from 'node:path';
import type { Express } from 'express';
import { pino } from 'pino';
import { createProgressDisplay } from '../src/cli/progressDisplay.js';
import type { RegisterCleanup } from '../src/cli/runUntilSignal.js';
import type { Clock } from '../src/clock.js';
import { parseServerConfig } from '../src/config.js';
import { importRegion } from '../src/dataset/importRegion.js';
import { formatImportReport } from '../src/dataset/importReport.js';
import {
  createDatabase,
  createRequestDatabase,
  migrateDatabase,
  type Database,
} from '../src/db/database.js';
import { createHttpApp } from '../src/http/httpApp.js';
import { readRegionFile } from '../src/region/readRegionFile.js';
import { createServer } from '../src/server.js';
import { addDateHeader, createAdjustableClock } from './adjustableClock.js';
import { fakeReceiptVerifier } from './billing/fakeReceipts.js';
import { createClockRouter } from './clockRoutes.js';
import { createControlRouter } from './controlRoutes.js';
import { parseDevSettings } from './devSettings.js';
import { DEVELOPMENT_ENVIRONMENT } from './environments.js';
import { startFeedSimulator } from './feed-simulator/feedSimulator.js';
import { startHttpListener } from './httpListener.js';
import { startMailInbox } from './mailInbox.js';
import { DEVELOPMENT_PLANNER_WORKER_URL } from './plannerWorkerUrl.js';
import { allowPreviewOrigin } from './previewCors.js';
import { generateSampleRegion } from './sample-region/generateSampleRegion.js';
import { loadSigningKey } from './signingKey.js';

interface DevStackOptions {
  /** The database must exist. */
  databaseUrl: string;
  outputDirectory: string;
  environment: NodeJS.ProcessEnv;
  registerCleanup: RegisterCleanup;
}

async function importWithProgress(
  database: Database,
  clock: Clock,
  regionFilePath: string,
): Promise<void> {
  const { onProgress, clearLine } = createProgressDisplay();
  const report = await importRegion({
    database,
    clock,
    regionFilePath,
    onProgress,
  }).finally(clearLine);
  console.log(formatImportReport(report));
}

/** Starts the API with local feeds, mail and billing. The control API listens last, so it signals readiness. */
export async function startDevStack({
  databaseUrl,
  outputDirectory,
  environment,
  registerCleanup,
}: DevStackOptions): Promise<void> {
  const settings = parseDevSettings(environment);
  const logger = pino({ level: 'warn' });
  const clock = createAdjustableClock();
  clock.setTime(settings.startTime);

  async function serveApp(
    name: string,
    app: Express,
    port: number,
  ): Promise<void> {
    const { host, previewPort } = settings;
    const listener = await startHttpListener(
      allowPreviewOrigin(app, host, previewPort),
      port,
      host,
    );
    registerCleanup(listener.close);
    console.log(`${name}: ${listener.baseUrl}`);
  }

  const simulator = await startFeedSimulator(clock);
  registerCleanup(simulator.close);
  const inbox = await startMailInbox(clock, ({ to, subject }) =>
    console.log(`Mail to ${to}: ${subject}`),
  );
  registerCleanup(inbox.close);

  const config = parseServerConfig({
    ...DEVELOPMENT_ENVIRONMENT,
    TICKET_SIGNING_KEY: await loadSigningKey(outputDirectory),
    ...environment,
    DATABASE_URL: databaseUrl,
    SMTP_URL: inbox.smtpUrl,
  });

  const database = createDatabase(databaseUrl, logger);
  registerCleanup(() => database.$client.end());
  await migrateDatabase(database);

  const regionFilePath =
    settings.regionFilePath ??
    (await generateSampleRegion({
      outputDirectory: join(
        outputDirectory,
        `sample-region-${settings.apiPort}`,
      ),
      today: clock.getCurrentTime(),
      feedBaseUrl: simulator.baseUrl,
      hasAlertFeeds: settings.hasAlertFeeds,
    }));
  await importWithProgress(database, clock, regionFilePath);

  const requestDatabase = createRequestDatabase(databaseUrl, logger);
  registerCleanup(() => requestDatabase.$client.end());
  const { app, pollFeeds, close } = await createServer({
    config,
    database: requestDatabase,
    clock,
    logger,
    receiptVerifier: fakeReceiptVerifier,
    plannerWorkerUrl: DEVELOPMENT_PLANNER_WORKER_URL,
  });
  registerCleanup(close);
  await pollFeeds();
  await serveApp('API', addDateHeader(app, clock), settings.apiPort);

  const region = await readRegionFile(regionFilePath);
  const controlRouter = createControlRouter({
    region,
    inbox,
    simulator,
    pollFeeds,
  });
  const clockRouter = createClockRouter({
    clock,
    timeZone: region.timeZone,
    pollFeeds,
  });
  await serveApp(
    'Control API',
    createHttpApp(logger, [controlRouter, clockRouter]),
    settings.controlPort,
  );
}
