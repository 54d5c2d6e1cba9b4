import { pino } from 'pino';
import { runUntilSignal } from './cli/runUntilSignal.js';
import { systemClock } from './clock.js';
import { parseServerConfig } from './config.js';
import { checkConnection } from './db/connectivity.js';
import { assertMigrated, createRequestDatabase } from './db/database.js';
import { startListener } from './http/drainableListener.js';
import { createAppStoreReceiptVerifier } from './modules/orders/app-store/appStoreReceiptVerifier.js';
import { createServer } from './server.js';

await runUntilSignal(async registerCleanup => {
  const config = parseServerConfig(process.env);
  const logger = pino();

  await checkConnection(config.databaseUrl);
  const database = createRequestDatabase(config.databaseUrl, logger);
  registerCleanup(() => database.$client.end());
  await assertMigrated(database);

  const server = await createServer({
    config,
    database,
    logger,
    clock: systemClock,
    receiptVerifier:
      config.appStore && createAppStoreReceiptVerifier(config.appStore),
    plannerWorkerUrl: new URL('runtime/plannerWorker.js', import.meta.url),
  });
  registerCleanup(server.close);

  if (config.metrics) {
    const metricsListener = await startListener(
      server.metricsApp,
      config.metrics.port,
      config.metrics.host,
    );
    registerCleanup(metricsListener.drainConnections);
  }

  const apiListener = await startListener(server.app, config.port, config.host);
  registerCleanup(apiListener.drainConnections);
  logger.info({ port: apiListener.port }, 'listening');
});
