import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  check,
  foreignKey,
  index,
  integer,
  jsonb,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  timestamp,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import type { Language } from '../../model/language.js';
import { devices } from './devices.js';
import { languageEnum, users } from './users.js';

export const orderStatusEnum = pgEnum('order_status', [
  'pending',
  'paid',
  'failed',
  'refunded',
]);
export const failureReasonEnum = pgEnum('order_failure_reason', [
  'cancelled',
  'refused',
  'unavailable',
]);
export const unmatchedReasonEnum = pgEnum('payment_unmatched_reason', [
  'owner_not_found',
  'device_not_found',
  'product_not_found',
  'items_mismatch',
  'sandbox_not_allowed',
  'refunded',
]);
export const productTypeEnum = pgEnum('product_type', [
  'single',
  'multi',
  'day',
  'month',
]);

export const orders = pgTable(
  'orders',
  {
    id: uuid().primaryKey().defaultRandom(),
    /** Null once the account has been deleted. */
    userId: uuid().references(() => users.id, { onDelete: 'set null' }),
    /** The device that placed the order. */
    deviceId: uuid().references(() => devices.id, { onDelete: 'set null' }),
    idempotencyKey: text(),
    /** The app's language when it placed the order. Null if unknown. */
    language: languageEnum(),
    totalCents: integer().notNull(),
    currency: text().notNull(),
    status: orderStatusEnum().notNull().default('pending'),
    failureReason: failureReasonEnum(),
    paymentRef: text().unique('orders_payment_ref_unique'),
    /** Given free by an operator: paid from its creation, with no payment and every price 0. */
    isGranted: boolean().notNull().default(false),
    createdAt: timestamp({ withTimezone: true }).notNull(),
    paidAt: timestamp({ withTimezone: true }),
    refundedAt: timestamp({ withTimezone: true }),
  },
  table => [
    unique('orders_user_idempotency_key_unique').on(
      table.userId,
      table.idempotencyKey,
    ),
    index('orders_user_created_index').on(table.userId, table.createdAt),
    index('orders_device_index').on(table.deviceId),
    index('orders_unpaid_index')
      .on(table.createdAt)
      .where(sql`${table.paymentRef} is null`),
    index('orders_refunded_index')
      .on(table.id)
      .where(sql`${table.status} = 'refunded'`),
    check(
      'orders_paid_has_payment_ref',
      sql`(${table.status} in ('paid', 'refunded')) = (${table.paymentRef} is not null or ${table.isGranted})`,
    ),
    check(
      'orders_failed_has_reason',
      sql`(${table.status} = 'failed') = (${table.failureReason} is not null)`,
    ),
  ],
);

/** A copy of the product as it was sold, which later region files do not change. */
export const orderItems = pgTable(
  'order_items',
  {
    orderId: uuid()
      .notNull()
      .references(() => orders.id, { onDelete: 'cascade' }),
    productId: text().notNull(),
    storeProductId: text().notNull(),
    name: jsonb().$type<Record<Language, string>>().notNull(),
    type: productTypeEnum().notNull(),
    priceCents: integer().notNull(),
    trips: integer().notNull(),
    validityMin: integer().notNull(),
    qty: integer().notNull(),
  },
  table => [primaryKey({ columns: [table.orderId, table.productId] })],
);

/** Every verified payment. One that has settled an order is that order's `paymentRef`. */
export const payments = pgTable(
  'payments',
  {
    paymentRef: text().primaryKey(),
    /** The order id in the receipt. Not a foreign key, because that order may not exist. */
    receiptOrderId: uuid(),
    /** The first user to submit the receipt. Null if none has, or after account deletion. */
    userId: uuid().references(() => users.id, { onDelete: 'set null' }),
    items: jsonb().$type<{ storeProductId: string; qty: number }[]>().notNull(),
    /** The total charged, in thousandths of `currency`. Null if the receipt has no price. */
    priceMilliunits: bigint({ mode: 'number' }),
    currency: text(),
    isSandbox: boolean().notNull(),
    receivedAt: timestamp({ withTimezone: true }).notNull(),
    /** The provider's latest refund. It stands unless `refundReversedAt` is later. */
    refundedAt: timestamp({ withTimezone: true }),
    refundReversedAt: timestamp({ withTimezone: true }),
    /** Why the last settlement attempt issued no tickets. */
    unmatchedReason: unmatchedReasonEnum(),
  },
  table => [
    index('payments_user_index').on(table.userId),
    index('payments_unmatched_index')
      .on(table.receiptOrderId)
      .where(sql`${table.unmatchedReason} is not null`),
  ],
);

/** Has no user id and outlives the ticket's row, so that a refund applies after account deletion. */
export const issuedTickets = pgTable(
  'issued_tickets',
  {
    ticketId: uuid().primaryKey(),
    orderId: uuid()
      .notNull()
      .references(() => orders.id),
  },
  table => [index('issued_tickets_order_index').on(table.orderId)],
);

/** The tickets of a partial refund, whose order stays paid. A refund of a whole order has no rows here. */
export const ticketRefunds = pgTable(
  'ticket_refunds',
  {
    ticketId: uuid()
      .primaryKey()
      .references(() => issuedTickets.ticketId),
    orderId: uuid().notNull(),
    productId: text().notNull(),
    refundedAt: timestamp({ withTimezone: true }).notNull(),
  },
  table => [
    foreignKey({
      name: 'ticket_refunds_order_item_fk',
      columns: [table.orderId, table.productId],
      foreignColumns: [orderItems.orderId, orderItems.productId],
    }),
    index('ticket_refunds_order_index').on(table.orderId),
  ],
);
