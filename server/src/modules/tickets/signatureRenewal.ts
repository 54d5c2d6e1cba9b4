import { and, eq } from 'drizzle-orm';
import type { Database } from '../../db/database.js';
import { tickets } from '../../db/schema/tickets.js';
import { readKeyId } from './code/format.js';
import type { TicketSigner } from './code/ticketSigner.js';
import { listPublishedKeys } from './signingKeys.js';
import type { TicketRecord } from './ticketQueries.js';
import { isTicketUsable } from './ticketState.js';

/**
 * Signs again, for the same device, the unused and active tickets whose key is no longer
 * published. A process whose own key is withdrawn signs nothing.
 *
 * @returns `records` with their current signatures.
 */
export async function renewWithdrawnSignatures(
  database: Database,
  ticketSigner: TicketSigner,
  records: TicketRecord[],
  now: Date,
): Promise<TicketRecord[]> {
  const publishedKeys = await listPublishedKeys(database);
  const publishedKeyIds = new Set(publishedKeys.map(key => key.id));
  if (!publishedKeyIds.has(ticketSigner.keyId)) {
    return records;
  }

  async function renewSignature(ticket: TicketRecord): Promise<TicketRecord> {
    const signature = ticketSigner.signTicket({
      ...ticket.item,
      ticketId: ticket.id,
      devicePublicKey: ticket.devicePublicKey,
    });
    // The condition on the signature keeps that of a concurrent transfer.
    await database
      .update(tickets)
      .set({ signature })
      .where(
        and(eq(tickets.id, ticket.id), eq(tickets.signature, ticket.signature)),
      );
    return { ...ticket, signature };
  }

  const currentRecords: TicketRecord[] = [];
  for (const ticket of records) {
    const needsRenewal =
      !publishedKeyIds.has(readKeyId(ticket.signature)) &&
      isTicketUsable(ticket, now);
    currentRecords.push(needsRenewal ? await renewSignature(ticket) : ticket);
  }
  return currentRecords;
}
