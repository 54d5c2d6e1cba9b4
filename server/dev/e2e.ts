// The development stack for end-to-end tests. Its database and files are removed at exit.
import { randomBytes } from 'node:crypto';
import { rm } from 'node:fs/promises';
import { join } from 'node:path';
import * as z from 'zod';
import { runUntilSignal } from '../src/cli/runUntilSignal.js';
import {
  createDatabaseIfMissing,
  dropDatabase,
  getDevelopmentDatabaseUrl,
  replaceDatabaseName,
} from './databaseAdmin.js';
import { startDevStack } from './devStack.js';
import { UNTHROTTLED_ENVIRONMENT } from './environments.js';
import { OUTPUT_DIRECTORY } from './outputDirectory.js';

await runUntilSignal(async registerCleanup => {
  // A process with the E2E_RUN_ID of a killed one takes over its database and files.
  const runId = z
    .hex()
    .min(1)
    .parse(process.env.E2E_RUN_ID ?? randomBytes(6).toString('hex'));
  const runName = `rivelac_e2e_${runId}`;

  const databaseUrl = replaceDatabaseName(getDevelopmentDatabaseUrl(), runName);
  await createDatabaseIfMissing(databaseUrl);
  registerCleanup(() => dropDatabase(databaseUrl));

  const outputDirectory = join(OUTPUT_DIRECTORY, runName);
  registerCleanup(() => rm(outputDirectory, { recursive: true, force: true }));

  await startDevStack({
    databaseUrl,
    outputDirectory,
    environment: { ...UNTHROTTLED_ENVIRONMENT, ...process.env },
    registerCleanup,
  });
});
