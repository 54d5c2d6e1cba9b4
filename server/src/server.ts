import type { Express } from 'express';
import { createApp, type AppDependencies } from './app.js';
import type { ServerConfig } from './config.js';
import {
  createBackgroundDatabase,
  createBestEffortDatabase,
  createMailDatabase,
} from './db/database.js';
import { createDatabaseMonitor } from './db/databaseMonitor.js';
import { createRateLimiter } from './http/rateLimiter.js';
import { createHeldMessageStore } from './live/heldMessages.js';
import { createHoldCounts } from './live/holdCounts.js';
import {
  createOperatorAlertCache,
  OPERATOR_ALERT_REFRESH_INTERVAL_MS,
} from './live/operatorAlerts.js';
import { createSmtpMailer } from './mail/smtpMailer.js';
import { createMetrics } from './metrics.js';
import { findSession } from './modules/auth/sessions.js';
import { sendDueReceiptMails } from './modules/receipt-mails/receiptOutbox.js';
import type { TicketSigner } from './modules/tickets/code/ticketSigner.js';
import {
  KEY_REGISTRATION_INTERVAL_MS,
  registerSigningKey,
} from './modules/tickets/signingKeys.js';
import { createActiveRegion } from './runtime/activeRegion.js';
import { deleteExpiredRows } from './modules/expiredRows.js';
import { runPeriodically } from './runtime/periodicTask.js';

export interface ServerDependencies extends Pick<
  AppDependencies,
  'database' | 'clock' | 'logger' | 'receiptVerifier'
> {
  config: ServerConfig;
  /** The module that planner threads load: plannerWorker, compiled or behind a TypeScript loader. */
  plannerWorkerUrl: URL;
}

export interface Server {
  app: Express;
  metricsApp: Express;
  /** Polls every live feed now, without waiting for its interval. */
  pollFeeds(): Promise<void>;
  close(): Promise<void>;
}

/** Loads the active dataset and starts the background work. The caller listens, and owns `database`. */
export async function createServer(
  dependencies: ServerDependencies,
): Promise<Server> {
  const { config, database, clock, logger } = dependencies;
  const registerOwnKey = (): Promise<TicketSigner> =>
    registerSigningKey(
      database,
      config.ticketSigningKey,
      clock.getCurrentTime(),
    );
  const ticketSigner = await registerOwnKey();
  const operatorAlerts = createOperatorAlertCache(database, clock);
  await operatorAlerts.refreshAlerts();
  const bestEffortDatabase = createBestEffortDatabase(
    config.databaseUrl,
    logger,
  );
  const backgroundDatabase = createBackgroundDatabase(
    config.databaseUrl,
    logger,
  );
  const mailDatabase = createMailDatabase(config.databaseUrl, logger);
  const databaseMonitor = createDatabaseMonitor(
    database,
    config.databaseUrl,
    logger,
  );
  const holdCounts = createHoldCounts(bestEffortDatabase, clock);

  const plannerPool = {
    workerUrl: dependencies.plannerWorkerUrl,
    threadCount: config.plannerThreadCount,
    warmUpMs: config.plannerWarmUpMs,
  };
  const heldMessages = createHeldMessageStore(backgroundDatabase);
  const activeRegion = createActiveRegion(backgroundDatabase, heldMessages, {
    clock,
    logger,
    holdCounts,
    operatorAlerts,
    plannerPool,
  });
  await activeRegion.loadActiveDataset();

  const { measureRequest, metricsApp } = createMetrics(
    activeRegion,
    databaseMonitor,
  );
  const mailer = createSmtpMailer({
    smtpUrl: config.smtpUrl,
    from: config.mailFrom,
    logger,
  });
  const app = createApp({
    ...dependencies,
    ...config,
    ticketSigner,
    activeRegion,
    databaseMonitor,
    holdCounts,
    measureRequest,
    mailer,
    limitRequestRate: createRateLimiter({
      ...config,
      database: bestEffortDatabase,
      isDatabaseWritable: () => databaseMonitor.getState() === 'ok',
      isSessionToken: async token =>
        Boolean(
          await findSession(bestEffortDatabase, token, clock.getCurrentTime()),
        ),
    }),
  });

  const shutdownController = new AbortController();
  const periodicRuns = [
    {
      name: 'probeDatabase',
      intervalMs: 1000,
      runTask: databaseMonitor.probeDatabase,
    },
    {
      name: 'loadActiveDataset',
      intervalMs: 5000,
      runTask: activeRegion.loadActiveDataset,
    },
    {
      name: 'preparePlannerThreads',
      intervalMs: 1000,
      runTask: async () => activeRegion.findRuntime()?.planner.prepareThreads(),
    },
    {
      name: 'refreshHoldCounts',
      intervalMs: 5000,
      runTask: holdCounts.refreshCounts,
    },
    {
      name: 'sendDueReceiptMails',
      intervalMs: 3000,
      async runTask() {
        const region = activeRegion.findRuntime()?.dataset.region;
        if (region) {
          await sendDueReceiptMails(
            { database: mailDatabase, clock, mailer, region },
            shutdownController.signal,
          );
        }
      },
    },
    {
      name: 'refreshOperatorAlerts',
      intervalMs: OPERATOR_ALERT_REFRESH_INTERVAL_MS,
      runTask: operatorAlerts.refreshAlerts,
    },
    {
      name: 'saveHeldMessages',
      intervalMs: 1000,
      async runTask() {
        const runtime = activeRegion.findRuntime();
        if (runtime) {
          await heldMessages.saveMessages(runtime.liveFeeds);
        }
      },
    },
    {
      name: 'registerSigningKey',
      intervalMs: KEY_REGISTRATION_INTERVAL_MS,
      runTask: registerOwnKey,
    },
    {
      name: 'deleteExpiredRows',
      intervalMs: 10 * 60_000,
      runTask: () =>
        deleteExpiredRows(backgroundDatabase, clock.getCurrentTime()),
    },
  ].map(task => runPeriodically(task, logger, shutdownController.signal));

  return {
    app,
    metricsApp,
    pollFeeds: () => activeRegion.getRuntime().liveFeeds.pollFeeds(),

    async close() {
      shutdownController.abort();
      await Promise.all(periodicRuns);
      await activeRegion.findRuntime()?.close();
      await databaseMonitor.close();
      await bestEffortDatabase.$client.end();
      await backgroundDatabase.$client.end();
      await mailDatabase.$client.end();
    },
  };
}
