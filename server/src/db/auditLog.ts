import type { Database, Transaction } from './database.js';
import { auditEvents } from './schema/auditEvents.js';

type AuditEvent = Omit<typeof auditEvents.$inferInsert, 'databaseRole'>;

/** Pass the transaction that makes the change, so that both commit or neither does. */
export async function recordAuditEvent(
  transaction: Database | Transaction,
  event: AuditEvent,
): Promise<void> {
  await transaction.insert(auditEvents).values(event);
}
