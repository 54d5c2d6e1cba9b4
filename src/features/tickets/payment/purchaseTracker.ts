import type { Schemas } from '../../../api/types';
import type {
  BillingClient,
  PaymentGateway,
  PurchaseRequest,
  PurchaseResult,
} from '../../../services';
import {
  cancelUnpaidOrder,
  listUnpaidOrders,
  removeUnpaidOrder,
  storeUnpaidOrder,
} from './unpaidOrders';

type PurchaseTracker = Pick<BillingClient, 'purchase'> &
  Pick<PaymentGateway, 'cancelAbandonedOrders'>;

/** Null if the store has charged for `orderId`, or may do so later. */
function getFailureReason(
  result: PurchaseResult,
  orderId: string,
): Schemas['OrderFailureReason'] | null {
  if (result.status === 'purchased') {
    return result.transaction.orderId === orderId ? null : 'cancelled';
  }
  return result.status === 'pending' ? null : result.status;
}

/**
 * After a restart the store lists neither an abandoned payment nor a deferred one. To tell them
 * apart, an order is stored as unpaid from before its sheet opens until it is paid or deferred.
 */
export function createPurchaseTracker(
  billingClient: BillingClient,
): PurchaseTracker {
  // The purchases of this process that have not failed.
  const activeOrderIds = new Set<string>();

  async function trackPurchase(
    request: PurchaseRequest,
  ): Promise<PurchaseResult> {
    const { orderId } = request;

    activeOrderIds.add(orderId);
    await storeUnpaidOrder({ orderId, reason: 'cancelled' });
    const result = await billingClient.purchase(request);

    const reason = getFailureReason(result, orderId);
    if (reason) {
      await storeUnpaidOrder({ orderId, reason });
      activeOrderIds.delete(orderId);
    } else {
      await removeUnpaidOrder(orderId);
    }
    return result;
  }

  async function hasTransaction(orderId: string): Promise<boolean> {
    const transactions = await billingClient.listUnfinishedTransactions();
    return transactions.some(transaction => transaction.orderId === orderId);
  }

  async function cancelAbandonedOrders(): Promise<void> {
    for (const order of await listUnpaidOrders()) {
      const { orderId } = order;

      if (!activeOrderIds.has(orderId) && !(await hasTransaction(orderId))) {
        await cancelUnpaidOrder(order);
      }
    }
  }

  return { purchase: trackPurchase, cancelAbandonedOrders };
}
