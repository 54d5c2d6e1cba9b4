import {
  and,
  between,
  eq,
  isNull,
  or,
  sql,
  type Column,
  type SQL,
} from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { Database } from '../../db/database.js';
import { issuedTickets, orders, payments } from '../../db/schema/orders.js';
import { users } from '../../db/schema/users.js';

const UUID_DIGIT_COUNT = 32;
/** From the length of a ticket number. */
const UUID_PREFIX_PATTERN = /^[0-9a-f]{6,32}$/;

export interface ReferenceMatch {
  kind: 'account' | 'order' | 'ticket' | 'payment';
  /** A UUID, or a payment's paymentRef. */
  id: string;
  /** For a payment, the order that it settled, else the one that its receipt names. */
  orderId: string | null;
  /** Null after account deletion, and for a payment that no account has claimed. */
  user: { id: string; email: string } | null;
}

const USER_COLUMNS = { id: users.id, email: users.email };

/** Removes what dictation and copying add: capitals, spaces, "#", "mailto:" and angle brackets. */
function normalizeReference(reference: string): string {
  return reference
    .toLowerCase()
    .replace(/[\s<>]/g, '')
    .replace(/^(#|mailto:)/, '');
}

/** A range, because LIKE does not apply to a uuid column. */
function hasUuidPrefix(column: Column, text: string): SQL {
  const prefix = text.replaceAll('-', '');
  return UUID_PREFIX_PATTERN.test(prefix)
    ? between(
        column,
        prefix.padEnd(UUID_DIGIT_COUNT, '0'),
        prefix.padEnd(UUID_DIGIT_COUNT, 'f'),
      )
    : sql`false`;
}

/** With or without its provider. */
function hasPaymentRef(column: Column, text: string): SQL | undefined {
  return or(
    eq(sql`lower(${column})`, text),
    eq(sql`lower(split_part(${column}, ':', 2))`, text),
  );
}

async function findAccounts(
  database: Database,
  text: string,
): Promise<ReferenceMatch[]> {
  const rows = await database
    .select(USER_COLUMNS)
    .from(users)
    .where(or(eq(users.email, text), hasUuidPrefix(users.id, text)));
  return rows.map(user => ({
    kind: 'account',
    id: user.id,
    orderId: null,
    user,
  }));
}

/** By id, or by paymentRef if the order was paid before the payments table existed. */
async function findOrders(
  database: Database,
  text: string,
): Promise<ReferenceMatch[]> {
  const rows = await database
    .select({ id: orders.id, user: USER_COLUMNS })
    .from(orders)
    .leftJoin(users, eq(users.id, orders.userId))
    .leftJoin(payments, eq(payments.paymentRef, orders.paymentRef))
    .where(
      or(
        hasUuidPrefix(orders.id, text),
        and(
          hasPaymentRef(orders.paymentRef, text),
          isNull(payments.paymentRef),
        ),
      ),
    );
  return rows.map(row => ({ ...row, kind: 'order', orderId: row.id }));
}

async function findTickets(
  database: Database,
  text: string,
): Promise<ReferenceMatch[]> {
  const rows = await database
    .select({
      id: issuedTickets.ticketId,
      orderId: orders.id,
      user: USER_COLUMNS,
    })
    .from(issuedTickets)
    .innerJoin(orders, eq(orders.id, issuedTickets.orderId))
    .leftJoin(users, eq(users.id, orders.userId))
    .where(hasUuidPrefix(issuedTickets.ticketId, text));
  return rows.map(row => ({ ...row, kind: 'ticket' }));
}

/** By paymentRef, or by the receipt's order id if that order does not exist. */
async function findPayments(
  database: Database,
  text: string,
): Promise<ReferenceMatch[]> {
  const receiptOrders = alias(orders, 'receipt_orders');
  const ownerId = sql`case when ${orders.id} is null
    then coalesce(${receiptOrders.userId}, ${payments.userId})
    else ${orders.userId} end`;

  const rows = await database
    .select({
      id: payments.paymentRef,
      orderId: sql<string | null>`coalesce(${orders.id}, ${receiptOrders.id})`,
      user: USER_COLUMNS,
    })
    .from(payments)
    .leftJoin(orders, eq(orders.paymentRef, payments.paymentRef))
    .leftJoin(receiptOrders, eq(receiptOrders.id, payments.receiptOrderId))
    .leftJoin(users, eq(users.id, ownerId))
    .where(
      or(
        hasPaymentRef(payments.paymentRef, text),
        and(
          hasUuidPrefix(payments.receiptOrderId, text),
          isNull(receiptOrders.id),
        ),
      ),
    );
  return rows.map(row => ({ ...row, kind: 'payment' }));
}

/** Everything that an address, a store transaction, a UUID or its first digits designates. */
export async function findReferenceMatches(
  database: Database,
  reference: string,
): Promise<ReferenceMatch[]> {
  const text = normalizeReference(reference);
  if (text === '') {
    return [];
  }

  return [
    ...(await findAccounts(database, text)),
    ...(await findOrders(database, text)),
    ...(await findTickets(database, text)),
    ...(await findPayments(database, text)),
  ];
}
