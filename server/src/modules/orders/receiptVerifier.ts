import { HttpProblem } from '../../http/problem.js';

/** Ends the provider's name in the paymentRef of a test purchase on a production server, which is not a sale. */
export const SANDBOX_PROVIDER_SUFFIX = '-sandbox';

/** What a payment provider attests. Settlement compares it with the order. */
export interface VerifiedPayment {
  /** The provider's id of the payment. It can settle one order only. */
  paymentRef: string;
  /** Null for a purchase that the app did not start, such as a redeemed promotional code. */
  orderId: string | null;
  items: { storeProductId: string; qty: number }[];
  /** The total charged, in thousandths of `currency`. */
  priceMilliunits: number | null;
  currency: string | null;
  /** True for a test purchase, which moves no money. */
  isSandbox: boolean;
  refundedAt: Date | null;
  refundReversedAt: Date | null;
}

export interface ReceiptVerifier {
  /** @throws InvalidReceiptError unless `receipt` proves a completed payment. */
  verifyReceipt(receipt: string): Promise<VerifiedPayment>;
  /**
   * @returns Null unless the provider's notification reports a payment, a refund or its reversal.
   * @throws InvalidReceiptError unless the provider signed `signedPayload`.
   */
  verifyNotification(signedPayload: string): Promise<VerifiedPayment | null>;
  /** Whether the account with the address `email` gets tickets for a sandbox payment. */
  isSandboxAllowed(email: string): boolean;
}

export class InvalidReceiptError extends HttpProblem {
  constructor(reason: string) {
    super(422, 'invalid_receipt', `receipt is not valid: ${reason}`);
  }
}
