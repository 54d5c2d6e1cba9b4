import { fileURLToPath } from 'node:url';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import type pg from 'pg';
import type { Logger } from 'pino';
import { InputError } from '../InputError.js';
import { connectPool, type Database } from './pool.js';

const BEST_EFFORT_TIMEOUT_MS = 500;
const MIGRATION_LOCK_ID = 1;
// Resolved through package.json, because this module is bundled into files at different depths.
const MIGRATIONS_DIRECTORY = fileURLToPath(import.meta.resolve('#migrations'));

export type { Database };
export type Transaction = Parameters<Parameters<Database['transaction']>[0]>[0];

/** For commands, whose statements may be as long as a migration or an import needs. */
export function createDatabase(databaseUrl: string, logger: Logger): Database {
  return connectPool(databaseUrl, logger);
}

// PostgreSQL enforces statement_timeout. query_timeout is the client's, for when PostgreSQL is frozen.

export function createRequestDatabase(
  databaseUrl: string,
  logger: Logger,
): Database {
  return connectPool(databaseUrl, logger, {
    max: 10,
    lock_timeout: 2000,
    statement_timeout: 4000,
    query_timeout: 5000,
    // Releases the locks of a server process that has frozen or lost its network.
    idle_in_transaction_session_timeout: 15_000,
  });
}

/** For loading datasets and deleting expired rows, which take longer than a request may. */
export function createBackgroundDatabase(
  databaseUrl: string,
  logger: Logger,
): Database {
  return connectPool(databaseUrl, logger, {
    max: 2,
    lock_timeout: 10_000,
    statement_timeout: 60_000,
    query_timeout: 65_000,
  });
}

/** One connection, whose transaction stays open during an SMTP exchange. */
export function createMailDatabase(
  databaseUrl: string,
  logger: Logger,
): Database {
  return connectPool(databaseUrl, logger, {
    max: 1,
    statement_timeout: 4000,
    query_timeout: 5000,
    // Above the sum of the mailer's timeouts. Releases the row of a process that has frozen.
    idle_in_transaction_session_timeout: 5 * 60_000,
  });
}

/**
 * A separate pool for queries that public routes can do without, such as counting a session's requests. It
 * times out quickly, so a slow PostgreSQL does not stall them, and its commits are not flushed.
 */
export function createBestEffortDatabase(
  databaseUrl: string,
  logger: Logger,
): Database {
  return connectPool(databaseUrl, logger, {
    max: 4,
    connectionTimeoutMillis: BEST_EFFORT_TIMEOUT_MS,
    statement_timeout: BEST_EFFORT_TIMEOUT_MS,
    query_timeout: BEST_EFFORT_TIMEOUT_MS,
    options: '-c synchronous_commit=off',
  });
}

/** Applies pending migrations and returns their count. The advisory lock serializes concurrent callers. */
export async function migrateDatabase(database: Database): Promise<number> {
  const client = await database.$client.connect();
  try {
    await client.query('select pg_advisory_lock($1)', [MIGRATION_LOCK_ID]);
    const previousCount = await countAppliedMigrations(client);
    await migrate(drizzle(client), { migrationsFolder: MIGRATIONS_DIRECTORY });
    return (await countAppliedMigrations(client)) - previousCount;
  } finally {
    // Destroying the connection releases the lock.
    client.release(true);
  }
}

async function countAppliedMigrations(
  client: pg.Pool | pg.PoolClient,
): Promise<number> {
  const { rowCount } = await client.query(
    "select where to_regclass('drizzle.__drizzle_migrations') is not null",
  );
  return rowCount
    ? (await client.query('select from drizzle.__drizzle_migrations')).rows
        .length
    : 0;
}

export async function assertMigrated(database: Database): Promise<void> {
  const migrationCount = readMigrationFiles({
    migrationsFolder: MIGRATIONS_DIRECTORY,
  }).length;
  if ((await countAppliedMigrations(database.$client)) < migrationCount) {
    throw new InputError(
      'The database has pending migrations. Run `npm run migrate` first.',
    );
  }
}
