import type { KeyObject } from 'node:crypto';
import { isNull } from 'drizzle-orm';
import type { Database } from '../../db/database.js';
import { ticketKeys } from '../../db/schema/tickets.js';
import { InputError } from '../../InputError.js';
import { createTicketSigner, type TicketSigner } from './code/ticketSigner.js';
import type { TicketKeyList } from './schemas.js';

/** How often each server process calls registerSigningKey. */
export const KEY_REGISTRATION_INTERVAL_MS = 10_000;

/**
 * Publishes the public key, records that a process signs with it, and returns its signer. Earlier
 * keys stay published, so their tickets stay valid.
 *
 * @throws InputError if the key is withdrawn.
 */
export async function registerSigningKey(
  database: Database,
  privateKey: KeyObject,
  now: Date,
): Promise<TicketSigner> {
  const ticketSigner = createTicketSigner(privateKey);
  const { keyId, publicKey } = ticketSigner;

  const registeredKeys = await database
    .insert(ticketKeys)
    .values({ id: keyId, publicKey, lastRegisteredAt: now })
    .onConflictDoUpdate({
      target: ticketKeys.id,
      set: { lastRegisteredAt: now },
      setWhere: isNull(ticketKeys.withdrawnAt),
    })
    .returning();
  if (registeredKeys.length === 0) {
    throw new InputError(
      `TICKET_SIGNING_KEY is the withdrawn key ${keyId}, whose tickets readers reject. Set the key that replaced it.`,
    );
  }
  return ticketSigner;
}

export function listPublishedKeys(
  database: Database,
): Promise<TicketKeyList['keys']> {
  return database
    .select({ id: ticketKeys.id, publicKey: ticketKeys.publicKey })
    .from(ticketKeys)
    .where(isNull(ticketKeys.withdrawnAt));
}

/** Unlike a server, a command never publishes its key, which may be another deployment's. */
export async function getPublishedSigner(
  database: Database,
  privateKey: KeyObject,
): Promise<TicketSigner> {
  const ticketSigner = createTicketSigner(privateKey);
  const publishedKeys = await listPublishedKeys(database);
  if (!publishedKeys.some(({ id }) => id === ticketSigner.keyId)) {
    throw new InputError(
      'TICKET_SIGNING_KEY is not among the published keys, so readers would reject the ticket. Use the value that the server runs with.',
    );
  }
  return ticketSigner;
}
