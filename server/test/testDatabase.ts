import { randomBytes } from 'node:crypto';
import { pino } from 'pino';
import { afterAll } from 'vitest';
import {
  createDatabaseIfMissing,
  dropDatabase,
  getDevelopmentDatabaseUrl,
  replaceDatabaseName,
} from '../dev/databaseAdmin.js';
import {
  createDatabase,
  migrateDatabase,
  type Database,
} from '../src/db/database.js';

/**
 * Creates a migrated temporary database and drops it after the test file. Call it at the top level.
 * @param prepareDatabase Runs before the migrations.
 */
export async function createTestDatabase(
  prepareDatabase?: (database: Database) => Promise<void>,
) {
  const databaseName = `rivelac_test_${randomBytes(6).toString('hex')}`;
  const databaseUrl = replaceDatabaseName(
    getDevelopmentDatabaseUrl(),
    databaseName,
  );
  await createDatabaseIfMissing(databaseUrl);
  const database = createDatabase(databaseUrl, pino({ enabled: false }));

  afterAll(async () => {
    await database.$client.end();
    await dropDatabase(databaseUrl);
  });

  await prepareDatabase?.(database);
  await migrateDatabase(database);
  return { database, databaseUrl };
}
