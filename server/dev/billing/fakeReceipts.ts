import { randomUUID } from 'node:crypto';
import * as z from 'zod';
import {
  InvalidReceiptError,
  type ReceiptVerifier,
  type VerifiedPayment,
} from '../../src/modules/orders/receiptVerifier.js';

interface FakePurchase {
  orderId: string;
  storeProductId: string;
  qty: number;
}

const paymentSchema = z.object({
  paymentRef: z.templateLiteral(['fake:', z.uuid()]),
  orderId: z.string(),
  items: z.array(z.object({ storeProductId: z.string(), qty: z.int() })),
});

/** An unsigned receipt for a new payment: JSON in base64url. */
export function createFakeReceipt({
  orderId,
  storeProductId,
  qty,
}: FakePurchase): string {
  const payment: z.infer<typeof paymentSchema> = {
    paymentRef: `fake:${randomUUID()}`,
    orderId,
    items: [{ storeProductId, qty }],
  };
  return Buffer.from(JSON.stringify(payment)).toString('base64url');
}

async function verifyFakeReceipt(receipt: string): Promise<VerifiedPayment> {
  try {
    return {
      ...paymentSchema.parse(
        JSON.parse(Buffer.from(receipt, 'base64url').toString()),
      ),
      priceMilliunits: null,
      currency: null,
      isSandbox: true,
      refundedAt: null,
      refundReversedAt: null,
    };
  } catch {
    throw new InvalidReceiptError('it was not made by createFakeReceipt');
  }
}

/** A notification of the fake provider is a receipt. */
export const fakeReceiptVerifier: ReceiptVerifier = {
  verifyReceipt: verifyFakeReceipt,
  verifyNotification: verifyFakeReceipt,
  isSandboxAllowed: () => true,
};
