import { recordAuditEvent } from '../../db/auditLog.js';
import type { Transaction } from '../../db/database.js';
import { InputError } from '../../InputError.js';
import { lockUser } from '../auth/authentication.js';
import { lockOrder, type OrderRecord } from '../orders/orderQueries.js';
import {
  hasSameQuantities,
  insertOrder,
  type PricedItem,
} from '../orders/orderService.js';
import { priceStoreItems } from '../orders/paymentMatching.js';
import {
  isPaymentRefunded,
  lockPayment,
  type PaymentRecord,
} from '../orders/paymentRecords.js';
import { SANDBOX_PROVIDER_SUFFIX } from '../orders/receiptVerifier.js';
import type { RequestedItem } from '../orders/schemas.js';
import {
  findReceiptOrder,
  findSettledOrder,
  settleOrder,
} from '../orders/settlement.js';
import type { Catalogue } from '../products/routes.js';
import {
  getRecipientSession,
  priceRequestedItem,
  type GrantContext,
} from './ticketGrant.js';

async function assertPaymentIsSettleable(
  transaction: Transaction,
  payment: PaymentRecord,
  receiptOrder: OrderRecord | undefined,
  userId: string,
): Promise<void> {
  const { paymentRef } = payment;
  const settledOrder = await findSettledOrder(transaction, paymentRef);
  if (settledOrder) {
    throw new InputError(
      `The payment ${paymentRef} has already issued the tickets of order ${settledOrder.id}.`,
    );
  }
  if (isPaymentRefunded(payment)) {
    throw new InputError(`The store has refunded the payment ${paymentRef}.`);
  }
  if (paymentRef.includes(`${SANDBOX_PROVIDER_SUFFIX}:`)) {
    throw new InputError(
      `The payment ${paymentRef} is a test purchase, which charged nothing. To give free tickets, pass --product without --payment.`,
    );
  }

  const ownerId = receiptOrder?.userId ?? payment.userId;
  if (ownerId && ownerId !== userId) {
    throw new InputError(
      `The payment ${paymentRef} belongs to another account. Look it up with find-user.`,
    );
  }
}

/** At the prices of the receipt's order if that order has the paid items, else at today's. */
function listPaidItems(
  payment: PaymentRecord,
  receiptOrder: OrderRecord | undefined,
  catalogue: Catalogue,
): PricedItem[] {
  const items =
    receiptOrder &&
    hasSameQuantities(receiptOrder.items, payment.items, 'storeProductId')
      ? receiptOrder.items
      : priceStoreItems(payment.items, catalogue);
  if (!items) {
    throw new InputError(
      `The region does not sell ${payment.items.map(item => item.storeProductId).join(', ')}. Add --product to choose what to issue.`,
    );
  }
  return items;
}

/**
 * Settles a payment that issued no tickets, with `requestedItem` or else what it paid for. The order
 * is then like any other sale: the same receipt issues nothing more, and a store refund voids it.
 */
export function settleUnmatchedPayment(
  { database, ticketSigner, catalogue, now }: GrantContext,
  userId: string,
  paymentRef: string,
  requestedItem?: RequestedItem,
): Promise<OrderRecord> {
  return database.transaction(async transaction => {
    await lockUser(transaction, userId);
    const payment = await lockPayment(transaction, paymentRef);
    if (payment.receiptOrderId) {
      await lockOrder(transaction, payment.receiptOrderId);
    }

    const receiptOrder = await findReceiptOrder(
      transaction,
      payment.receiptOrderId,
    );
    await assertPaymentIsSettleable(transaction, payment, receiptOrder, userId);
    const recipient = await getRecipientSession(transaction, userId, now);

    const items = requestedItem
      ? [priceRequestedItem(requestedItem, catalogue)]
      : listPaidItems(payment, receiptOrder, catalogue);
    const isReceiptOrderPayable =
      receiptOrder?.userId === userId &&
      receiptOrder.paidAt === null &&
      hasSameQuantities(receiptOrder.items, items, 'productId');
    const order = isReceiptOrderPayable
      ? receiptOrder
      : await insertOrder(
          transaction,
          { userId, currency: catalogue.currency, createdAt: now },
          items,
        );

    const language = receiptOrder?.language ?? 'en';
    await settleOrder(
      transaction,
      ticketSigner,
      { order, recipient, paymentRef, language },
      now,
    );
    await recordAuditEvent(transaction, {
      command: 'grant-ticket',
      occurredAt: now,
      userId,
      details: { orderId: order.id, paymentRef },
    });

    return {
      ...order,
      status: 'paid',
      failureReason: null,
      paymentRef,
      paidAt: now,
    };
  });
}
