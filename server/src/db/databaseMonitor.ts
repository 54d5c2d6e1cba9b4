import { sql } from 'drizzle-orm';
import type { Logger } from 'pino';
import { getErrorMessage } from '../InputError.js';
import type { Database } from './database.js';
import { getDriverError, isReadOnlyViolation } from './errors.js';
import { connectPool } from './pool.js';
import { rateLimits } from './schema/rateLimits.js';

const PROBE_TIMEOUT_MS = 2000;

export const DATABASE_STATES = ['ok', 'readOnly', 'unavailable'] as const;

export type DatabaseState = (typeof DATABASE_STATES)[number];

export interface PoolUsage {
  maxCount: number;
  busyCount: number;
  idleCount: number;
  /** Queries that wait for a connection. */
  waitingCount: number;
}

export interface DatabaseMonitor {
  /** The result of the last probe, so that no reader waits for PostgreSQL. */
  getState(): DatabaseState;
  getPoolUsage(): PoolUsage;
  probeDatabase(): Promise<void>;
  close(): Promise<void>;
}

/** Reports the usage of the first argument's pool. */
export function createDatabaseMonitor(
  { $client: pool }: Database,
  databaseUrl: string,
  logger: Logger,
): DatabaseMonitor {
  // Probes have their own connection, so that a busy pool is not taken for an outage.
  const probedDatabase = connectPool(databaseUrl, logger, {
    max: 1,
    statement_timeout: PROBE_TIMEOUT_MS,
    query_timeout: PROBE_TIMEOUT_MS,
  });
  let state: DatabaseState = 'ok';

  function setState(nextState: DatabaseState, reason?: string): void {
    if (nextState !== state) {
      state = nextState;
      logger.warn({ state, reason }, 'database state changed');
    }
  }

  return {
    getState: () => state,
    close: () => probedDatabase.$client.end(),

    getPoolUsage: () => ({
      maxCount: pool.options.max,
      busyCount: pool.totalCount - pool.idleCount,
      idleCount: pool.idleCount,
      waitingCount: pool.waitingCount,
    }),

    async probeDatabase() {
      try {
        // Unlike SHOW transaction_read_only, a refused write makes the pool drop its connection,
        // which after a failover may lead to the former primary.
        await probedDatabase.delete(rateLimits).where(sql`false`);
        setState('ok');
      } catch (error) {
        setState(
          isReadOnlyViolation(error) ? 'readOnly' : 'unavailable',
          getErrorMessage(getDriverError(error)),
        );
      }
    },
  };
}
