import { eq } from 'drizzle-orm';
import { recordAuditEvent } from '../../db/auditLog.js';
import type { Database, Transaction } from '../../db/database.js';
import { orders, ticketRefunds } from '../../db/schema/orders.js';
import { tickets } from '../../db/schema/tickets.js';
import { InputError } from '../../InputError.js';
import { sumBy } from '../../utils/aggregates.js';
import { lockUser } from '../auth/authentication.js';
import { selectTickets, type TicketRecord } from '../tickets/ticketQueries.js';
import {
  getOrder,
  lockOrder,
  selectOrders,
  type OrderRecord,
} from './orderQueries.js';

export interface Refund {
  order: OrderRecord;
  amountCents: number;
  refundedTickets: TicketRecord[];
  /** They have an activation, and keep any trips that they have left. */
  keptTickets: TicketRecord[];
}

async function getOrderOwnerId(
  database: Database,
  orderId: string,
): Promise<string> {
  const [order] = await selectOrders(database, eq(orders.id, orderId));
  if (!order) {
    throw new InputError(`No order has the id ${orderId}.`);
  }
  if (!order.userId) {
    throw new InputError(
      `Order ${orderId} belongs to a deleted account, so the use of its tickets is unknown.`,
    );
  }
  return order.userId;
}

async function planRefund(
  transaction: Transaction,
  order: OrderRecord,
  isPartialAllowed: boolean,
): Promise<Omit<Refund, 'order'>> {
  if (order.status !== 'paid') {
    throw new InputError(
      `Order ${order.id} has the status "${order.status}". Only a paid order can be refunded.`,
    );
  }
  if (order.ticketRefunds.length > 0) {
    throw new InputError(
      `The unused tickets of order ${order.id} are already refunded.`,
    );
  }

  const orderTickets = await selectTickets(
    transaction,
    eq(tickets.orderId, order.id),
  );
  const keptTickets = orderTickets.filter(
    ticket => ticket.activations.length > 0,
  );
  const refundedTickets = orderTickets.filter(
    ticket => ticket.activations.length === 0,
  );
  if (refundedTickets.length === 0) {
    throw new InputError(
      `Order ${order.id} has an activated ticket and no unused one. A multi-trip ticket is used from its first trip.`,
    );
  }
  if (keptTickets.length > 0 && !isPartialAllowed) {
    throw new InputError(
      `Order ${order.id} has an activated ticket. Add --unused to refund only its unused tickets (${refundedTickets.length} of ${orderTickets.length}).`,
    );
  }

  const amountCents = sumBy(refundedTickets, ({ item }) => item.priceCents);
  return { amountCents, refundedTickets, keptTickets };
}

/**
 * Records the refund of the order's tickets that have no activation, which voids them. It transfers
 * no money. The order stays paid if it has other tickets, which requires `isPartialAllowed`.
 */
export async function refundOrder(
  database: Database,
  orderId: string,
  now: Date,
  { isPartialAllowed = false } = {},
): Promise<Refund> {
  const userId = await getOrderOwnerId(database, orderId);

  return database.transaction(async transaction => {
    await lockUser(transaction, userId);
    // A provider's refund does not lock the user.
    await lockOrder(transaction, orderId);

    const order = await getOrder(transaction, userId, orderId);
    const refund = await planRefund(transaction, order, isPartialAllowed);
    const { amountCents, refundedTickets, keptTickets } = refund;

    if (keptTickets.length === 0) {
      await transaction
        .update(orders)
        .set({ status: 'refunded', refundedAt: now })
        .where(eq(orders.id, orderId));
    } else {
      await transaction.insert(ticketRefunds).values(
        refundedTickets.map(({ id, productId }) => ({
          ticketId: id,
          orderId,
          productId,
          refundedAt: now,
        })),
      );
    }
    await recordAuditEvent(transaction, {
      command: 'refund-order',
      occurredAt: now,
      userId,
      details: { orderId, amountCents, ticketCount: refundedTickets.length },
    });

    return { ...refund, order: await getOrder(transaction, userId, orderId) };
  });
}
