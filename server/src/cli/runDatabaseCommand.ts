import { pino } from 'pino';
import { parseDatabaseUrl } from '../config.js';
import { checkConnection } from '../db/connectivity.js';
import {
  assertMigrated,
  createDatabase,
  type Database,
} from '../db/database.js';
import { runCommand } from './runCommand.js';

/** Runs a command's body with a connection pool for DATABASE_URL. */
export function runDatabaseCommand(
  command: (database: Database) => Promise<void>,
): Promise<void> {
  return runCommand(async () => {
    const databaseUrl = parseDatabaseUrl(process.env);
    await checkConnection(databaseUrl);

    const database = createDatabase(databaseUrl, pino());
    try {
      await command(database);
    } finally {
      await database.$client.end();
    }
  });
}

/** Like runDatabaseCommand, but refuses a database with pending migrations. */
export function runMigratedDatabaseCommand(
  command: (database: Database) => Promise<void>,
): Promise<void> {
  return runDatabaseCommand(async database => {
    await assertMigrated(database);
    await command(database);
  });
}
