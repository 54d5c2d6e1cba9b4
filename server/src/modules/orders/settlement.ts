import { eq } from 'drizzle-orm';
import type { Transaction } from '../../db/database.js';
import { isUniqueViolation } from '../../db/errors.js';
import {
  orders,
  UNIQUE_PAYMENT_REF_CONSTRAINT,
} from '../../db/schema/orders.js';
import { HttpProblem } from '../../http/problem.js';
import { lockUser } from '../auth/authentication.js';
import type { Session } from '../auth/sessions.js';
import {
  issueTickets,
  type TicketDependencies,
} from '../tickets/ticketService.js';
import { getOrder, type OrderRecord } from './orderQueries.js';
import { hasSameQuantities } from './orderService.js';
import {
  InvalidReceiptError,
  type VerifiedPayment,
} from './receiptVerifier.js';

function assertPaymentMatchesOrder(
  payment: VerifiedPayment,
  order: OrderRecord,
): void {
  if (payment.orderId !== order.id) {
    throw new InvalidReceiptError('it pays for another order');
  }
  if (!hasSameQuantities(order.items, payment.items, 'storeProductId')) {
    throw new InvalidReceiptError(
      "its products or quantities differ from the order's",
    );
  }
  if (order.paymentRef !== null && order.paymentRef !== payment.paymentRef) {
    throw new HttpProblem(
      409,
      'order_already_paid',
      `Order ${order.id} was settled by another payment`,
    );
  }
}

async function markOrderPaid(
  transaction: Transaction,
  { orderId, paymentRef }: VerifiedPayment,
  paidAt: Date,
): Promise<void> {
  try {
    await transaction
      .update(orders)
      .set({ status: 'paid', failureReason: null, paymentRef, paidAt })
      .where(eq(orders.id, orderId));
  } catch (error) {
    if (isUniqueViolation(error, UNIQUE_PAYMENT_REF_CONSTRAINT)) {
      throw new HttpProblem(
        409,
        'receipt_already_used',
        `Payment ${paymentRef} has settled another order`,
      );
    }
    throw error;
  }
}

/**
 * Marks the order paid and issues its tickets, in one transaction and at most once.
 * A failed order is settled too, because a verified payment means that the user was charged.
 */
export function settleOrder(
  { database, clock, ticketSigner }: TicketDependencies,
  session: Session,
  orderId: string,
  payment: VerifiedPayment,
): Promise<OrderRecord> {
  return database.transaction(async transaction => {
    await lockUser(transaction, session.userId);

    const order = await getOrder(transaction, session.userId, orderId);
    assertPaymentMatchesOrder(payment, order);
    if (order.paymentRef === payment.paymentRef) {
      return order;
    }

    await markOrderPaid(transaction, payment, clock.getCurrentTime());
    await issueTickets(transaction, ticketSigner, session, order.items);

    return getOrder(transaction, session.userId, orderId);
  });
}
