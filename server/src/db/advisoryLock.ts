import { sql } from 'drizzle-orm';
import type { Transaction } from './database.js';

/** Serializes, across processes, the transactions that pass the same `key`. */
export async function acquireAdvisoryLock(
  transaction: Transaction,
  key: string,
): Promise<void> {
  await transaction.execute(
    sql`select pg_advisory_xact_lock(hashtextextended(${key}, 0))`,
  );
}
