import { sql } from 'drizzle-orm';
import {
  check,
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
import type { Language } from '../../language.js';
import { users } from './users.js';

export const UNIQUE_PAYMENT_REF_CONSTRAINT = 'orders_payment_ref_unique';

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
    idempotencyKey: text(),
    totalCents: integer().notNull(),
    currency: text().notNull(),
    status: orderStatusEnum().notNull().default('pending'),
    failureReason: failureReasonEnum(),
    paymentRef: text().unique(UNIQUE_PAYMENT_REF_CONSTRAINT),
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
    index('orders_refunded_index')
      .on(table.id)
      .where(sql`${table.status} = 'refunded'`),
    check(
      'orders_paid_has_payment_ref',
      sql`(${table.status} in ('paid', 'refunded')) = (${table.paymentRef} is not null)`,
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
      .references(() => orders.id),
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
