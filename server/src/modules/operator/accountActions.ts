import { eq } from 'drizzle-orm';
import { recordAuditEvent } from '../../db/auditLog.js';
import type { Database } from '../../db/database.js';
import { sessions } from '../../db/schema/sessions.js';
import { ticketTransfers } from '../../db/schema/tickets.js';
import { lockUser } from '../auth/authentication.js';

/** @returns The number of deleted rows. Deleting none is not audited. */
function deleteUserRows(
  database: Database,
  table: typeof sessions | typeof ticketTransfers,
  event: { command: string; userId: string; occurredAt: Date },
): Promise<number> {
  return database.transaction(async transaction => {
    await lockUser(transaction, event.userId);

    const { length: rowCount } = await transaction
      .delete(table)
      .where(eq(table.userId, event.userId))
      .returning({ id: table.id });
    if (rowCount > 0) {
      await recordAuditEvent(transaction, { ...event, details: { rowCount } });
    }
    return rowCount;
  });
}

/**
 * Deletes the sessions, because one that is only ended can still report activations, which would
 * let a stolen device use up the user's trips.
 *
 * @returns The number of deleted sessions.
 */
export function revokeSessions(
  database: Database,
  userId: string,
  now: Date,
): Promise<number> {
  return deleteUserRows(database, sessions, {
    command: 'revoke-sessions',
    userId,
    occurredAt: now,
  });
}

/** @returns The number of transfers that no longer count towards the limit. */
export function resetTransferLimit(
  database: Database,
  userId: string,
  now: Date,
): Promise<number> {
  return deleteUserRows(database, ticketTransfers, {
    command: 'reset-transfer-limit',
    userId,
    occurredAt: now,
  });
}
