import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import pg from 'pg';
import type { Logger } from 'pino';
import { isDatabaseUnavailable } from './errors.js';

export const CONNECTION_TIMEOUT_MS = 5000;

const DRIZZLE_CONFIG = { casing: 'snake_case' } as const;

export type Database = NodePgDatabase & { $client: pg.Pool };

/**
 * Replaces drizzle's checkout, which never releases a connection whose `begin` fails, and which
 * returns to the pool a connection that is still waiting for a query that timed out.
 */
function createTransactionRunner(pool: pg.Pool): Database['transaction'] {
  return async (runQueries, config) => {
    const client = await pool.connect();
    try {
      const result = await drizzle(client, DRIZZLE_CONFIG).transaction(
        runQueries,
        config,
      );
      client.release();
      return result;
    } catch (error) {
      const shouldDestroy = isDatabaseUnavailable(error);
      client.release(shouldDestroy);
      throw error;
    }
  };
}

export function connectPool(
  databaseUrl: string,
  logger: Logger,
  limits: pg.PoolConfig = {},
): Database {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    ...limits,
  });

  // A lost connection emits 'error' on the pool while idle and on the client while checked out.
  // Either event terminates the process unless it has a listener.
  const logConnectionError = (error: Error): void =>
    logger.warn({ reason: error.message }, 'database connection lost');
  pool.on('error', logConnectionError);
  pool.on('connect', client => client.on('error', logConnectionError));

  return Object.assign(drizzle(pool, DRIZZLE_CONFIG), {
    transaction: createTransactionRunner(pool),
  });
}
