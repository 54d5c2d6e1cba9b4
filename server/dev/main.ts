import { runUntilSignal } from '../src/cli/runUntilSignal.js';
import {
  createDatabaseIfMissing,
  getDevelopmentDatabaseUrl,
} from './databaseAdmin.js';
import { startDevStack } from './devStack.js';
import { OUTPUT_DIRECTORY } from './outputDirectory.js';

await runUntilSignal(async registerCleanup => {
  const databaseUrl = getDevelopmentDatabaseUrl();
  await createDatabaseIfMissing(databaseUrl);

  await startDevStack({
    databaseUrl,
    outputDirectory: OUTPUT_DIRECTORY,
    environment: process.env,
    registerCleanup,
  });
});
