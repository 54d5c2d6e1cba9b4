import type { KeyObject } from 'node:crypto';
import { eq } from 'drizzle-orm';
import type { Database } from '../../db/database.js';
import {
  issuedTickets,
  orders,
  ticketRefunds,
} from '../../db/schema/orders.js';
import { revokedDeviceKeys, ticketKeys } from '../../db/schema/tickets.js';
import { createTicketSigner, type TicketSigner } from './code/ticketSigner.js';
import type { TicketKeyList } from './schemas.js';

/** Publishes the public key and returns its signer. Earlier keys stay published, so their tickets stay valid. */
export async function registerSigningKey(
  database: Database,
  privateKey: KeyObject,
): Promise<TicketSigner> {
  const ticketSigner = createTicketSigner(privateKey);
  await database
    .insert(ticketKeys)
    .values({ id: ticketSigner.keyId, publicKey: ticketSigner.publicKey })
    .onConflictDoNothing();

  return ticketSigner;
}

export async function listTicketKeys(
  database: Database,
): Promise<TicketKeyList> {
  const [keys, revokedKeys, refundedTickets] = await Promise.all([
    database.select().from(ticketKeys),
    database.select().from(revokedDeviceKeys),
    database
      .select({ id: issuedTickets.ticketId })
      .from(issuedTickets)
      .innerJoin(orders, eq(orders.id, issuedTickets.orderId))
      .where(eq(orders.status, 'refunded'))
      .union(
        database.select({ id: ticketRefunds.ticketId }).from(ticketRefunds),
      ),
  ]);

  return {
    keys,
    revokedDeviceKeys: revokedKeys.map(key => key.publicKey),
    refundedTicketIds: refundedTickets.map(ticket => ticket.id),
  };
}
