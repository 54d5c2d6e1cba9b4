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
 * `unavailable`: the store does not sell the product, or has another price in the same currency.
 */
export type PurchaseResult =
  | { status: 'purchased'; transaction: BillingTransaction }
  | { status: 'pending' | Schemas['OrderFailureReason'] };

/** The device's side of a payment provider. */
export interface BillingClient {
  /** Opens the provider's payment sheet, or returns the unfinished transaction of an earlier order. */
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
  /** A transaction that the server has not stored stays unfinished for the next call. */
  submitUnfinishedTransactions(): Promise<void>;
  /**
   * Cancels the unpaid orders whose sheet was open when the app stopped, or whose creation or
   * cancellation got no response. The server still accepts a later receipt for them.
   */
  cancelAbandonedOrders(): Promise<void>;
  /** Calls `listener` when there is a transaction to submit: a new one, or 30 s after a failed submission. */
  onTransactionUpdate(listener: () => void): Unsubscribe;
}
