import { eq } from 'drizzle-orm';
import { recordAuditEvent } from '../../db/auditLog.js';
import type { Database } from '../../db/database.js';
import { ticketKeys } from '../../db/schema/tickets.js';
import { InputError } from '../../InputError.js';
import { KEY_REGISTRATION_INTERVAL_MS } from '../tickets/signingKeys.js';

/** A running process can miss two registrations before its key counts as unused. */
const KEY_USE_TIMEOUT_MS = 3 * KEY_REGISTRATION_INTERVAL_MS;

type KeyRecord = typeof ticketKeys.$inferSelect;

function isKeyInUse({ lastRegisteredAt }: KeyRecord, now: Date): boolean {
  return (
    lastRegisteredAt !== null &&
    now.getTime() - lastRegisteredAt.getTime() < KEY_USE_TIMEOUT_MS
  );
}

function formatKeyState(key: KeyRecord, now: Date): string {
  if (key.withdrawnAt) {
    return `withdrawn ${key.withdrawnAt.toISOString()}`;
  }
  if (isKeyInUse(key, now)) {
    return 'published, in use';
  }
  return key.lastRegisteredAt
    ? `published, last in use ${key.lastRegisteredAt.toISOString()}`
    : 'published';
}

/** One row for each key that a server has started with. */
export async function describeSigningKeys(
  database: Database,
  now: Date,
): Promise<string> {
  const keys = await database.select().from(ticketKeys).orderBy(ticketKeys.id);
  const rows = keys.map(key => `  ${key.id}  ${formatKeyState(key, now)}`);

  return rows.length > 0
    ? ['Signing keys:', ...rows].join('\n')
    : 'No server has published a signing key.';
}

/** Keeps the key's row, so that a process that starts with the key cannot publish it again. */
export function withdrawSigningKey(
  database: Database,
  keyId: string,
  now: Date,
): Promise<void> {
  return database.transaction(async transaction => {
    const hasKeyId = eq(ticketKeys.id, keyId);
    const [key] = await transaction
      .select()
      .from(ticketKeys)
      .where(hasKeyId)
      .for('update');
    if (!key) {
      throw new InputError(
        `No signing key has the id ${keyId}. ${await describeSigningKeys(database, now)}`,
      );
    }
    if (key.withdrawnAt) {
      throw new InputError(`The key ${keyId} is already withdrawn.`);
    }
    if (isKeyInUse(key, now)) {
      throw new InputError(
        `A server process still signs with the key ${keyId}. Restart every process with a new TICKET_SIGNING_KEY, wait ${KEY_USE_TIMEOUT_MS / 1000} s, then run the command again.`,
      );
    }

    await transaction
      .update(ticketKeys)
      .set({ withdrawnAt: now })
      .where(hasKeyId);
    await recordAuditEvent(transaction, {
      command: 'withdraw-key',
      occurredAt: now,
      details: { keyId },
    });
  });
}
