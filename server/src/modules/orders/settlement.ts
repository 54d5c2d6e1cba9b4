import { and, eq } from 'drizzle-orm';
import type { Database, Transaction } from '../../db/database.js';
import { orders, payments } from '../../db/schema/orders.js';
import type { Language } from '../../model/language.js';
import { lockUser } from '../auth/authentication.js';
import type { Session } from '../auth/sessions.js';
import type { Catalogue } from '../products/routes.js';
import { enqueueReceiptMail } from '../receipt-mails/receiptOutbox.js';
import type { TicketSigner } from '../tickets/code/ticketSigner.js';
import {
  issueTickets,
  type TicketDependencies,
} from '../tickets/ticketService.js';
import { lockOrder, selectOrders, type OrderRecord } from './orderQueries.js';
import {
  getOwnerId,
  matchPayment,
  type MatchContext,
  type Recipient,
} from './paymentMatching.js';
import { lockPayment, recordPayment } from './paymentRecords.js';
import type { ReceiptVerifier, VerifiedPayment } from './receiptVerifier.js';

interface SettlementDependencies extends TicketDependencies {
  getRegion: () => Catalogue;
  receiptVerifier: ReceiptVerifier;
}

export async function findSettledOrder(
  database: Database | Transaction,
  paymentRef: string,
): Promise<OrderRecord | undefined> {
  const [order] = await selectOrders(
    database,
    eq(orders.paymentRef, paymentRef),
  );
  return order;
}

export async function findReceiptOrder(
  transaction: Transaction,
  orderId: string | null,
): Promise<OrderRecord | undefined> {
  const [order] = orderId
    ? await selectOrders(transaction, eq(orders.id, orderId))
    : [];
  return order;
}

/** Locks the owner, then the payment, then the order that it names. */
async function lockSettlementRows(
  transaction: Transaction,
  { orderId, paymentRef }: VerifiedPayment,
  session: Session | null,
): Promise<Pick<MatchContext, 'payment' | 'receiptOrder'>> {
  const unlockedOrder = await findReceiptOrder(transaction, orderId);
  const ownerId = getOwnerId(unlockedOrder, session);

  if (ownerId) {
    await lockUser(transaction, ownerId);
  }
  const payment = await lockPayment(transaction, paymentRef);
  if (orderId) {
    await lockOrder(transaction, orderId);
  }

  return {
    payment,
    receiptOrder: await findReceiptOrder(transaction, orderId),
  };
}

interface Settlement {
  order: OrderRecord;
  recipient: Recipient;
  paymentRef: string;
  /** Of the receipt mail. */
  language: Language;
}

/** Marks the order paid, issues its tickets and queues its receipt mail. */
export async function settleOrder(
  transaction: Transaction,
  ticketSigner: TicketSigner,
  { order, recipient, paymentRef, language }: Settlement,
  now: Date,
): Promise<void> {
  await transaction
    .update(orders)
    .set({ status: 'paid', failureReason: null, paymentRef, paidAt: now })
    .where(eq(orders.id, order.id));
  await transaction
    .update(payments)
    .set({ unmatchedReason: null })
    .where(eq(payments.paymentRef, paymentRef));
  await issueTickets(transaction, ticketSigner, recipient, order.items);
  await enqueueReceiptMail(
    transaction,
    { orderId: order.id, userId: recipient.userId, language },
    now,
  );
}

async function applyPayment(
  transaction: Transaction,
  ticketSigner: TicketSigner,
  context: MatchContext,
  requestLanguage: Language,
): Promise<void> {
  const { payment, receiptOrder, now } = context;
  const { paymentRef } = payment;
  const match = await matchPayment(transaction, context);

  if ('order' in match) {
    const language = receiptOrder?.language ?? requestLanguage;
    await settleOrder(
      transaction,
      ticketSigner,
      { ...match, paymentRef, language },
      now,
    );
    return;
  }

  if (receiptOrder) {
    // No other payment will arrive for this order.
    await transaction
      .update(orders)
      .set({ status: 'failed', failureReason: 'refused' })
      .where(and(eq(orders.id, receiptOrder.id), eq(orders.status, 'pending')));
  }
  await transaction
    .update(payments)
    .set({ unmatchedReason: match.unmatchedReason })
    .where(eq(payments.paymentRef, paymentRef));
}

/**
 * Stores the payment, then marks an order paid, issues its tickets and queues its receipt mail, in
 * one transaction and at most once. A failed order is settled too, because a verified payment means
 * a charge.
 *
 * @param session Null for a provider's notification.
 * @param requestLanguage The receipt mail's language, unless the order has one.
 * @returns The order that the payment has settled, or undefined if it is kept for support.
 */
export async function settlePayment(
  dependencies: SettlementDependencies,
  verifiedPayment: VerifiedPayment,
  session: Session | null,
  requestLanguage: Language = 'en',
): Promise<OrderRecord | undefined> {
  const { database, clock, ticketSigner, receiptVerifier } = dependencies;
  const { paymentRef } = verifiedPayment;
  const now = clock.getCurrentTime();

  await recordPayment(database, verifiedPayment, session?.userId ?? null, now);

  await database.transaction(async transaction => {
    const { payment, receiptOrder } = await lockSettlementRows(
      transaction,
      verifiedPayment,
      session,
    );
    if (await findSettledOrder(transaction, paymentRef)) {
      return;
    }

    await applyPayment(
      transaction,
      ticketSigner,
      {
        payment,
        receiptOrder,
        session,
        catalogue: dependencies.getRegion(),
        receiptVerifier,
        now,
      },
      requestLanguage,
    );
  });

  return findSettledOrder(database, paymentRef);
}
