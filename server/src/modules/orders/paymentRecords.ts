import { and, eq, sql } from 'drizzle-orm';
import type { Database, Transaction } from '../../db/database.js';
import { orders, payments } from '../../db/schema/orders.js';
import { HttpProblem } from '../../http/problem.js';
import type { VerifiedPayment } from './receiptVerifier.js';

export type PaymentRecord = typeof payments.$inferSelect;
export type UnmatchedReason = NonNullable<PaymentRecord['unmatchedReason']>;

export function isPaymentRefunded({
  refundedAt,
  refundReversedAt,
}: PaymentRecord): boolean {
  return (
    refundedAt !== null &&
    (refundReversedAt === null || refundReversedAt < refundedAt)
  );
}

/** Makes the status of the order that `payment` settled follow the provider's refund or reversal. */
async function applyProviderRefund(
  transaction: Transaction,
  payment: PaymentRecord,
): Promise<void> {
  const { paymentRef, refundedAt } = payment;
  const isSettledOrder = eq(orders.paymentRef, paymentRef);

  if (isPaymentRefunded(payment)) {
    await transaction
      .update(orders)
      .set({ status: 'refunded', refundedAt })
      .where(and(isSettledOrder, eq(orders.status, 'paid')));
  } else if (refundedAt) {
    // An operator's refund has another refundedAt, and stays.
    await transaction
      .update(orders)
      .set({ status: 'paid', refundedAt: null })
      .where(and(isSettledOrder, eq(orders.refundedAt, refundedAt)));
  }
}

/**
 * Commits the payment before any settlement, so that no later failure loses it. The result is the
 * same whatever the order in which its receipts and notifications arrive.
 */
export function recordPayment(
  database: Database,
  { orderId, ...payment }: VerifiedPayment,
  userId: string | null,
  now: Date,
): Promise<void> {
  return database.transaction(async transaction => {
    const [record] = await transaction
      .insert(payments)
      .values({ ...payment, receiptOrderId: orderId, userId, receivedAt: now })
      .onConflictDoUpdate({
        target: payments.paymentRef,
        // greatest() ignores nulls.
        set: {
          userId: sql`coalesce(${payments.userId}, excluded.user_id)`,
          refundedAt: sql`greatest(${payments.refundedAt}, excluded.refunded_at)`,
          refundReversedAt: sql`greatest(${payments.refundReversedAt}, excluded.refund_reversed_at)`,
        },
      })
      .returning();
    if (record.receiptOrderId !== orderId) {
      throw new HttpProblem(
        409,
        'receipt_already_used',
        `Payment ${payment.paymentRef} was made for another order`,
      );
    }

    await applyProviderRefund(transaction, record);
  });
}

/** Serializes the settlements and refunds of one payment until `transaction` ends. */
export async function lockPayment(
  transaction: Transaction,
  paymentRef: string,
): Promise<PaymentRecord> {
  const [payment] = await transaction
    .select()
    .from(payments)
    .where(eq(payments.paymentRef, paymentRef))
    .for('update');
  return payment;
}
