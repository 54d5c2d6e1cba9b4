import {
  cancelOrder,
  createOrder,
  fetchOrder,
  fetchProducts,
  submitReceipt,
} from '../api/orders';
import type { Schemas } from '../api/types';
import { MINUTE_MS, SECOND_MS } from '../constants/time';
import type {
  BillingClient,
  BillingTransaction,
  PaymentGateway,
  PaymentOutcome,
  PurchaseRequest,
} from './interfaces';

const POLL_INTERVAL_MS = 2 * SECOND_MS;
const POLL_TIMEOUT_MS = 2 * MINUTE_MS;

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
  onTransactionUpdate: () => () => {},
};

export function createPaymentGateway(
  billingClient: BillingClient | null,
): PaymentGateway {
  if (!billingClient) {
    return UNSUPPORTED_GATEWAY;
  }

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
      const request = {
        orderId: order.id,
        product: { ...product, priceCents },
        qty,
      };
      return payOrder(billingClient, request, onPending);
    },
    submitUnfinishedTransactions: () =>
      submitUnfinishedTransactions(billingClient),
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

async function payOrder(
  billingClient: BillingClient,
  request: PurchaseRequest,
  onPending?: () => void,
): Promise<PaymentOutcome> {
  const result = await billingClient.purchase(request);

  if (result.status === 'purchased') {
    if (await trySubmitTransaction(billingClient, result.transaction)) {
      return 'paid';
    }
  } else if (result.status !== 'pending') {
    return failOrder(request.orderId, result.status);
  }

  onPending?.();
  return pollOrder(billingClient, request.orderId);
}

async function failOrder(
  orderId: string,
  reason: Schemas['OrderFailureReason'],
): Promise<PaymentOutcome> {
  // If the request is lost, the order stays pending and unpaid.
  await Promise.allSettled([cancelOrder(orderId, reason)]);

  if (reason === 'unavailable') {
    throw new PaymentError('unavailable');
  }
  return reason === 'cancelled' ? 'cancelled' : 'failed';
}

/** Finishing discards the receipt, so it happens only after the server has issued the tickets. */
async function trySubmitTransaction(
  billingClient: BillingClient,
  { id, orderId, receipt }: BillingTransaction,
): Promise<boolean> {
  try {
    await submitReceipt(orderId, receipt);
    await billingClient.finishTransaction(id);
    return true;
  } catch {
    return false;
  }
}

async function submitUnfinishedTransactions(
  billingClient: BillingClient,
): Promise<void> {
  for (const transaction of await billingClient.listUnfinishedTransactions()) {
    await trySubmitTransaction(billingClient, transaction);
  }
}

/** The user may have been charged, so an error counts as pending and never as failed. */
async function checkOrderStatus(
  billingClient: BillingClient,
  orderId: string,
): Promise<Schemas['Order']['status']> {
  try {
    await submitUnfinishedTransactions(billingClient);
    const order = await fetchOrder(orderId);
    return order.status;
  } catch {
    return 'pending';
  }
}

async function pollOrder(
  billingClient: BillingClient,
  orderId: string,
): Promise<PaymentOutcome> {
  const deadlineMs = Date.now() + POLL_TIMEOUT_MS;

  while (Date.now() < deadlineMs) {
    await new Promise<void>(resolve => setTimeout(resolve, POLL_INTERVAL_MS));

    const status = await checkOrderStatus(billingClient, orderId);
    if (status !== 'pending') {
      return status === 'paid' ? 'paid' : 'failed';
    }
  }
  throw new PaymentError('stillPending');
}
