import type { Schemas } from '../../api/types';
import type { Unsubscribe } from './device';

export interface PurchaseRequest {
  orderId: string;
  /** With the price of the order. */
  product: Schemas['Product'];
  qty: number;
}

/** A completed payment. The store keeps it, across restarts, until it is finished. */
export interface BillingTransaction {
  id: string;
  orderId: string;
  receipt: string;
}

/**
 * `pending`: the store is waiting for a bank or a parent, and may complete the payment later.
 * `unavailable`: the store does not sell the product at its `priceCents`.
 */
export type PurchaseResult =
  | { status: 'purchased'; transaction: BillingTransaction }
  | { status: 'pending' | Schemas['OrderFailureReason'] };

/** The device's side of a payment provider. */
export interface BillingClient {
  /** Opens the provider's payment sheet. */
  purchase(request: PurchaseRequest): Promise<PurchaseResult>;
  listUnfinishedTransactions(): Promise<BillingTransaction[]>;
  finishTransaction(transactionId: string): Promise<void>;
  /** Calls `listener` when a payment completes outside `purchase`. */
  onTransactionUpdate(listener: () => void): Unsubscribe;
}

export type PaymentOutcome = 'paid' | 'failed' | 'cancelled';

export interface PaymentGateway {
  /** False on a device without a BillingClient. */
  isSupported: boolean;
  /**
   * Calls `onPending` if it has to poll the order. Rejects with an ApiError before any
   * payment, or with a PaymentError.
   */
  buy(
    productId: string,
    qty: number,
    onPending?: () => void,
  ): Promise<PaymentOutcome>;
  /** A transaction that the server does not settle stays unfinished for the next call. */
  submitUnfinishedTransactions(): Promise<void>;
  /**
   * Cancels the unpaid orders whose sheet was open when the app stopped, or whose cancellation
   * was lost. The server still accepts a later receipt for them.
   */
  cancelAbandonedOrders(): Promise<void>;
  onTransactionUpdate(listener: () => void): Unsubscribe;
}
