import { createOrder, fetchProducts } from '../../../api/orders';
import type { Schemas } from '../../../api/types';
import type {
  BillingClient,
  PaymentGateway,
  PaymentOutcome,
  PurchaseResult,
} from '../../../services';
import {
  pollOrder,
  submitUnfinishedTransactions,
  trySubmitTransaction,
} from './orderSettlement';
import { createPurchaseTracker } from './purchaseTracker';
import { cancelUnpaidOrder } from './unpaidOrders';

/**
 * `unavailable`: the product cannot be sold, and nothing was charged.
 * `stillPending`: polling timed out, and the order may be paid later.
 */
export type PaymentErrorReason = 'unavailable' | 'stillPending';

export class PaymentError extends Error {
  readonly reason: PaymentErrorReason;

  constructor(reason: PaymentErrorReason) {
    super(`Payment has no outcome: ${reason}`);
    this.name = 'PaymentError';
    this.reason = reason;
  }
}

const UNSUPPORTED_GATEWAY: PaymentGateway = {
  isSupported: false,
  buy: () => Promise.reject(new PaymentError('unavailable')),
  submitUnfinishedTransactions: async () => {},
  cancelAbandonedOrders: async () => {},
  onTransactionUpdate: () => () => {},
};

export function createPaymentGateway(
  billingClient: BillingClient | null,
): PaymentGateway {
  if (!billingClient) {
    return UNSUPPORTED_GATEWAY;
  }

  const { purchase, cancelAbandonedOrders } =
    createPurchaseTracker(billingClient);
  // Renewed only after a response, so that a retry after a lost one gets the same order.
  let orderNonce = createNonce();

  return {
    isSupported: true,
    async buy(productId, qty, onPending) {
      const product = await fetchProductOnSale(productId);
      const order = await createOrder(
        productId,
        qty,
        `${orderNonce}:${productId}:${qty}`,
      );
      orderNonce = createNonce();

      const { priceCents } = order.items[0];
      const result = await purchase({
        orderId: order.id,
        product: { ...product, priceCents },
        qty,
      });
      return settleOrder(billingClient, order.id, result, onPending);
    },
    submitUnfinishedTransactions: () =>
      submitUnfinishedTransactions(billingClient),
    cancelAbandonedOrders,
    onTransactionUpdate: listener =>
      billingClient.onTransactionUpdate(listener),
  };
}

/** Needs to be unique among one user's orders only. */
function createNonce(): string {
  return `${Date.now()}-${Math.random().toString(36).slice(2)}`;
}

async function fetchProductOnSale(
  productId: string,
): Promise<Schemas['Product']> {
  const { products, isPaymentAvailable } = await fetchProducts();
  const product = products.find(({ id }) => id === productId);

  if (!product || !isPaymentAvailable) {
    throw new PaymentError('unavailable');
  }
  return product;
}

async function settleOrder(
  billingClient: BillingClient,
  orderId: string,
  result: PurchaseResult,
  onPending?: () => void,
): Promise<PaymentOutcome> {
  if (result.status === 'purchased') {
    if (await trySubmitTransaction(billingClient, result.transaction)) {
      return 'paid';
    }
  } else if (result.status !== 'pending') {
    return failOrder(orderId, result.status);
  }

  onPending?.();
  const status = await pollOrder(billingClient, orderId);
  if (status === 'pending') {
    throw new PaymentError('stillPending');
  }
  return status;
}

async function failOrder(
  orderId: string,
  reason: Schemas['OrderFailureReason'],
): Promise<PaymentOutcome> {
  await cancelUnpaidOrder({ orderId, reason });

  if (reason === 'unavailable') {
    throw new PaymentError('unavailable');
  }
  return reason === 'cancelled' ? 'cancelled' : 'failed';
}
