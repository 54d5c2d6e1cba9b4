import { eq } from 'drizzle-orm';
import type { Database } from '../../db/database.js';
import {
  issuedTickets,
  orders,
  ticketRefunds,
} from '../../db/schema/orders.js';
import { revokedDeviceKeys } from '../../db/schema/tickets.js';
import type { TicketKeyList } from './schemas.js';
import { listPublishedKeys } from './signingKeys.js';

export async function listTicketKeys(
  database: Database,
): Promise<TicketKeyList> {
  const [keys, revokedKeys, refundedTickets] = await Promise.all([
    listPublishedKeys(database),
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
