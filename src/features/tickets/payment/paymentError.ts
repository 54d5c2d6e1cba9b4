/**
 * `unavailable`: the product cannot be sold, and nothing was charged.
 * `earlierPayment`: the store returned an unfinished transaction instead of charging again.
 * `stillPending`: polling timed out, and the order may be paid later.
 * `sessionEnded`: the user may have been charged, and must sign in for the order to be settled.
 * `unmatched`: the server has stored the payment, but issued no tickets for it.
 * `refunded`: the order was paid, and refunded before the app learned of the payment.
 */
export type PaymentErrorReason =
  | 'unavailable'
  | 'earlierPayment'
  | 'stillPending'
  | 'sessionEnded'
  | 'unmatched'
  | 'refunded';

export class PaymentError extends Error {
  readonly reason: PaymentErrorReason;
  /** The order that the user may have been charged for. */
  readonly orderId?: string;

  constructor(reason: PaymentErrorReason, orderId?: string) {
    super(`Payment has no outcome: ${reason}`);
    this.name = 'PaymentError';
    this.reason = reason;
    this.orderId = orderId;
  }
}
