import { HttpProblem } from '../../http/problem.js';

/** What a payment provider attests. Settlement compares it with the order. */
export interface VerifiedPayment {
  /** The provider's id of the payment. It can settle one order only. */
  paymentRef: string;
  orderId: string;
  items: { storeProductId: string; qty: number }[];
}

export interface ReceiptVerifier {
  /** @throws InvalidReceiptError unless `receipt` proves a completed payment. */
  verifyReceipt(receipt: string): Promise<VerifiedPayment>;
}

export class InvalidReceiptError extends HttpProblem {
  constructor(reason: string) {
    super(422, 'invalid_receipt', `receipt is not valid: ${reason}`);
  }
}
