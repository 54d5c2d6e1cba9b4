import { and, eq, type SQL } from 'drizzle-orm';
import type { Database, Transaction } from '../../db/database.js';
import { orderItems, orders, ticketRefunds } from '../../db/schema/orders.js';
import { ticketActivations, tickets } from '../../db/schema/tickets.js';
import type { OrderItemRecord } from '../orders/orderQueries.js';

export type TicketRecord = typeof tickets.$inferSelect & {
  item: OrderItemRecord;
  paidAt: Date | null;
  isRefunded: boolean;
  /** Oldest first. */
  activations: (typeof ticketActivations.$inferSelect)[];
};

/** Oldest purchase first. */
export async function selectTickets(
  database: Database | Transaction,
  condition: SQL | undefined,
): Promise<TicketRecord[]> {
  const rows = await database
    .select({
      ticket: tickets,
      item: orderItems,
      paidAt: orders.paidAt,
      orderStatus: orders.status,
      refundedTicketId: ticketRefunds.ticketId,
      activation: ticketActivations,
    })
    .from(tickets)
    .innerJoin(orders, eq(orders.id, tickets.orderId))
    .innerJoin(
      orderItems,
      and(
        eq(orderItems.orderId, tickets.orderId),
        eq(orderItems.productId, tickets.productId),
      ),
    )
    .leftJoin(ticketRefunds, eq(ticketRefunds.ticketId, tickets.id))
    .leftJoin(ticketActivations, eq(ticketActivations.ticketId, tickets.id))
    .where(condition)
    .orderBy(orders.paidAt, tickets.id, ticketActivations.activatedAt);

  const recordsById = new Map<string, TicketRecord>();
  for (const {
    ticket,
    item,
    paidAt,
    orderStatus,
    refundedTicketId,
    activation,
  } of rows) {
    const record: TicketRecord = recordsById.get(ticket.id) ?? {
      ...ticket,
      item,
      paidAt,
      isRefunded: orderStatus === 'refunded' || refundedTicketId !== null,
      activations: [],
    };
    if (activation) {
      record.activations.push(activation);
    }
    recordsById.set(ticket.id, record);
  }
  return [...recordsById.values()];
}
