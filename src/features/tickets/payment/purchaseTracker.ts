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

    if (result.status === 'purchased' || result.status === 'pending') {
      await removeUnpaidOrder(orderId);
    } else {
      await storeUnpaidOrder({ orderId, reason: result.status });
      activeOrderIds.delete(orderId);
    }
    return result;
  }

  async function hasTransaction(orderId: string): Promise<boolean> {
    const transactions = await billingClient.listUnfinishedTransactions();
    return transactions.some(transaction => transaction.orderId === orderId);
  }

  async function cancelAbandonedOrders(): Promise<void> {
    // Unreadable storage must not fail the wallet's sync.
    const unpaidOrders = await listUnpaidOrders().catch(() => []);

    for (const order of unpaidOrders) {
      const { orderId } = order;

      if (!activeOrderIds.has(orderId) && !(await hasTransaction(orderId))) {
        await cancelUnpaidOrder(order);
      }
    }
  }

  return { purchase: trackPurchase, cancelAbandonedOrders };
}
