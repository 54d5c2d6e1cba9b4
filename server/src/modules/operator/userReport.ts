import { and, eq, inArray, notExists, or } from 'drizzle-orm';
import type { Database } from '../../db/database.js';
import { auditEvents } from '../../db/schema/auditEvents.js';
import { orders, payments } from '../../db/schema/orders.js';
import { tickets } from '../../db/schema/tickets.js';
import { listCurrentSessions, type Session } from '../auth/sessions.js';
import { selectOrders, type OrderRecord } from '../orders/orderQueries.js';
import type { PaymentRecord } from '../orders/paymentRecords.js';
import { selectTickets, type TicketRecord } from '../tickets/ticketQueries.js';
import { getTransferBlockedUntil } from '../tickets/transferLimit.js';
import type { ReferenceMatch } from './referenceSearch.js';

export interface AccountReport {
  email: string;
  sessions: Session[];
  transferBlockedUntil: Date | null;
  tickets: TicketRecord[];
  auditEvents: (typeof auditEvents.$inferSelect)[];
}

export interface UserReport {
  /** Null for an order or a payment that has no account. */
  account: AccountReport | null;
  /** Oldest first. */
  orders: OrderRecord[];
  /** The payments that have settled no order, oldest first. */
  unmatchedPayments: PaymentRecord[];
}

async function getAccountReport(
  database: Database,
  { id, email }: { id: string; email: string },
  now: Date,
): Promise<AccountReport> {
  return {
    email,
    sessions: await listCurrentSessions(database, id, now),
    transferBlockedUntil: await getTransferBlockedUntil(database, id, now),
    tickets: await selectTickets(database, eq(tickets.userId, id)),
    auditEvents: await database
      .select()
      .from(auditEvents)
      .where(eq(auditEvents.userId, id))
      .orderBy(auditEvents.id),
  };
}

async function listMatchedOrders(
  database: Database,
  { user, orderId }: ReferenceMatch,
): Promise<OrderRecord[]> {
  if (user) {
    const isOwned = eq(orders.userId, user.id);
    const orderCount = await database.$count(orders, isOwned);
    return (await selectOrders(database, isOwned, orderCount)).toReversed();
  }
  return orderId ? selectOrders(database, eq(orders.id, orderId)) : [];
}

export async function getUserReport(
  database: Database,
  match: ReferenceMatch,
  now: Date,
): Promise<UserReport> {
  const { user } = match;
  const matchedOrders = await listMatchedOrders(database, match);

  const isRelated = or(
    eq(payments.paymentRef, match.id),
    inArray(
      payments.receiptOrderId,
      matchedOrders.map(order => order.id),
    ),
    user ? eq(payments.userId, user.id) : undefined,
  );
  const isUnmatched = notExists(
    database
      .select()
      .from(orders)
      .where(eq(orders.paymentRef, payments.paymentRef)),
  );

  return {
    account: user && (await getAccountReport(database, user, now)),
    orders: matchedOrders,
    unmatchedPayments: await database
      .select()
      .from(payments)
      .where(and(isRelated, isUnmatched))
      .orderBy(payments.receivedAt),
  };
}
