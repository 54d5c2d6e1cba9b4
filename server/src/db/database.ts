import { fileURLToPath } from 'node:url';
import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import pg from 'pg';
import type { Logger } from 'pino';
import { InputError } from '../InputError.js';

export const CONNECTION_TIMEOUT_MS = 5000;

const BEST_EFFORT_TIMEOUT_MS = 500;
const MIGRATION_LOCK_ID = 1;
// Resolved through package.json, because this module is bundled into files at different depths.
const MIGRATIONS_DIRECTORY = fileURLToPath(import.meta.resolve('#migrations'));

export type Database = NodePgDatabase & { $client: pg.Pool };
export type Transaction = Parameters<Parameters<Database['transaction']>[0]>[0];

function connectPool(poolConfig: pg.PoolConfig, logger: Logger): Database {
  const pool = new pg.Pool(poolConfig);

  // A lost connection emits 'error' on the pool while idle and on the client while checked out.
  // Either event terminates the process unless it has a listener.
  const logConnectionError = (error: Error): void =>
    logger.warn({ reason: error.message }, 'database connection lost');
  pool.on('error', logConnectionError);
  pool.on('connect', client => client.on('error', logConnectionError));

  return drizzle(pool, { casing: 'snake_case' });
}

export function createDatabase(databaseUrl: string, logger: Logger): Database {
  return connectPool(
    {
      connectionString: databaseUrl,
      connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    },
    logger,
  );
}

/**
 * A separate pool for queries that public routes can do without, such as request counting. It
 * times out quickly, so a slow PostgreSQL does not stall them, and its commits are not flushed.
 */
export function createBestEffortDatabase(
  databaseUrl: string,
  logger: Logger,
): Database {
  return connectPool(
    {
      connectionString: databaseUrl,
      max: 4,
      connectionTimeoutMillis: BEST_EFFORT_TIMEOUT_MS,
      query_timeout: BEST_EFFORT_TIMEOUT_MS,
      options: '-c synchronous_commit=off',
    },
    logger,
  );
}

/** Applies pending migrations. The advisory lock serializes concurrent callers. */
export async function migrateDatabase(database: Database): Promise<void> {
  const client = await database.$client.connect();
  try {
    await client.query('select pg_advisory_lock($1)', [MIGRATION_LOCK_ID]);
    await migrate(drizzle(client), { migrationsFolder: MIGRATIONS_DIRECTORY });
  } finally {
    // Destroying the connection releases the lock.
    client.release(true);
  }
}

async function countAppliedMigrations({
  $client: pool,
}: Database): Promise<number> {
  const { rowCount } = await pool.query(
    "select where to_regclass('drizzle.__drizzle_migrations') is not null",
  );
  return rowCount
    ? (await pool.query('select from drizzle.__drizzle_migrations')).rows.length
    : 0;
}

export async function assertMigrated(database: Database): Promise<void> {
  const migrationCount = readMigrationFiles({
    migrationsFolder: MIGRATIONS_DIRECTORY,
  }).length;
  if ((await countAppliedMigrations(database)) < migrationCount) {
    throw new InputError(
      'The database has pending migrations. Run `npm run migrate` first.',
    );
  }
}
