import { and, desc, eq, inArray, isNotNull, sql, type SQL } from 'drizzle-orm';
import type { Database, Transaction } from '../../db/database.js';
import {
  orderItems,
  orders,
  payments,
  ticketRefunds,
} from '../../db/schema/orders.js';
import { HttpProblem } from '../../http/problem.js';
import type { Language } from '../../model/language.js';
import { sumBy } from '../../utils/aggregates.js';
import { isPaymentRefunded, type PaymentRecord } from './paymentRecords.js';
import type { Order } from './schemas.js';

const PAGE_SIZE = 50;

export type OrderItemRecord = typeof orderItems.$inferSelect;
export type OrderRecord = typeof orders.$inferSelect & {
  items: OrderItemRecord[];
  payment: PaymentRecord | null;
  ticketRefunds: (typeof ticketRefunds.$inferSelect)[];
  /** Of a payment that names this order, has issued no tickets and is not refunded. */
  unmatchedPaymentRef?: string;
};

/** Newest first. */
export async function selectOrders(
  database: Database | Transaction,
  condition: SQL | undefined,
  limit = 1,
): Promise<OrderRecord[]> {
  const orderRows = await database
    .select({ order: orders, payment: payments })
    .from(orders)
    .leftJoin(payments, eq(payments.paymentRef, orders.paymentRef))
    .where(condition)
    .orderBy(desc(orders.createdAt), desc(orders.id))
    .limit(limit);
  const orderIds = orderRows.map(({ order }) => order.id);
  const itemRows = await database
    .select()
    .from(orderItems)
    .where(inArray(orderItems.orderId, orderIds))
    .orderBy(orderItems.productId);
  const refundRows = await database
    .select()
    .from(ticketRefunds)
    .where(inArray(ticketRefunds.orderId, orderIds));
  const unmatchedPayments = await database
    .select()
    .from(payments)
    .where(
      and(
        inArray(payments.receiptOrderId, orderIds),
        isNotNull(payments.unmatchedReason),
      ),
    );

  return orderRows.map(({ order, payment }) => ({
    ...order,
    payment,
    unmatchedPaymentRef: unmatchedPayments.find(
      unmatched =>
        unmatched.receiptOrderId === order.id && !isPaymentRefunded(unmatched),
    )?.paymentRef,
    items: itemRows.filter(item => item.orderId === order.id),
    ticketRefunds: refundRows.filter(refund => refund.orderId === order.id),
  }));
}

/** Serializes the changes of an order's status until `transaction` ends. */
export async function lockOrder(
  transaction: Transaction,
  orderId: string,
): Promise<void> {
  await transaction
    .select({ id: orders.id })
    .from(orders)
    .where(eq(orders.id, orderId))
    .for('update');
}

export async function getOrder(
  database: Database | Transaction,
  userId: string,
  orderId: string,
): Promise<OrderRecord> {
  const [order] = await selectOrders(
    database,
    and(eq(orders.userId, userId), eq(orders.id, orderId)),
  );
  if (!order) {
    throw new HttpProblem(
      404,
      'order_not_found',
      `The user has no order with the id ${orderId}`,
    );
  }
  return order;
}

/** @param cursor The id of the last order of the previous page. */
export async function listOrders(
  database: Database,
  userId: string,
  cursor: string | undefined,
): Promise<{ page: OrderRecord[]; nextCursor: string | null }> {
  const isAfterCursor = cursor
    ? sql`(${orders.createdAt}, ${orders.id}) < (select created_at, id from ${orders} where id = ${cursor})`
    : undefined;
  const records = await selectOrders(
    database,
    and(eq(orders.userId, userId), isAfterCursor),
    PAGE_SIZE + 1,
  );

  return {
    page: records.slice(0, PAGE_SIZE),
    nextCursor: records.length > PAGE_SIZE ? records[PAGE_SIZE - 1].id : null,
  };
}

/** The amount of the order's partial refund. */
export function computeTicketRefundCents(order: OrderRecord): number {
  return sumBy(
    order.items,
    ({ productId, priceCents }) =>
      priceCents *
      order.ticketRefunds.filter(refund => refund.productId === productId)
        .length,
  );
}

export function serializeCharge(
  payment: PaymentRecord | null,
): Order['charge'] {
  return payment?.currency && payment.priceMilliunits !== null
    ? {
        totalCents: Math.round(payment.priceMilliunits / 10),
        currency: payment.currency,
      }
    : undefined;
}

export function serializeOrder(order: OrderRecord, language: Language): Order {
  return {
    id: order.id,
    userId: order.userId,
    items: order.items.map(item => ({
      productId: item.productId,
      productName: item.name[language],
      productType: item.type,
      priceCents: item.priceCents,
      qty: item.qty,
    })),
    totalCents: order.totalCents,
    currency: order.currency,
    charge: serializeCharge(order.payment),
    refundedCents:
      order.status === 'refunded'
        ? order.totalCents
        : computeTicketRefundCents(order),
    isGranted: order.isGranted,
    status: order.status,
    failureReason: order.failureReason,
    paymentRef: order.paymentRef,
    unmatchedPaymentRef: order.unmatchedPaymentRef,
    createdAt: order.createdAt.toISOString(),
  };
}
