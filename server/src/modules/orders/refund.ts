import { eq } from 'drizzle-orm';
import * as z from 'zod';
import type { Database, Transaction } from '../../db/database.js';
import { orders } from '../../db/schema/orders.js';
import { tickets } from '../../db/schema/tickets.js';
import { InputError } from '../../InputError.js';
import { lockUser } from '../auth/authentication.js';
import { selectTickets } from '../tickets/ticketQueries.js';
import { getOrder, selectOrders, type OrderRecord } from './orderQueries.js';

async function getOrderOwnerId(
  database: Database,
  orderId: string,
): Promise<string> {
  if (!z.guid().safeParse(orderId).success) {
    throw new InputError(`The order id must be a UUID, got "${orderId}".`);
  }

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

async function assertOrderIsRefundable(
  transaction: Transaction,
  order: OrderRecord,
): Promise<void> {
  if (order.status !== 'paid') {
    throw new InputError(
      `Order ${order.id} has the status "${order.status}". Only a paid order can be refunded.`,
    );
  }

  const orderTickets = await selectTickets(
    transaction,
    eq(tickets.orderId, order.id),
  );
  if (orderTickets.some(ticket => ticket.activations.length > 0)) {
    throw new InputError(
      `Order ${order.id} has an activated ticket. Only an unused order can be refunded.`,
    );
  }
}

/** Records the refund of an unused order, which voids its tickets. It transfers no money. */
export async function refundOrder(
  database: Database,
  orderId: string,
  now: Date,
): Promise<OrderRecord> {
  const userId = await getOrderOwnerId(database, orderId);

  return database.transaction(async transaction => {
    await lockUser(transaction, userId);

    const order = await getOrder(transaction, userId, orderId);
    await assertOrderIsRefundable(transaction, order);
    await transaction
      .update(orders)
      .set({ status: 'refunded', refundedAt: now })
      .where(eq(orders.id, orderId));

    return getOrder(transaction, userId, orderId);
  });
}
