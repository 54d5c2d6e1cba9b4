import { X509Certificate } from 'node:crypto';
import { decodeProtectedHeader, jwtVerify } from 'jose';
import * as z from 'zod';
import { formatZodError } from '../../../utils/formatZodError.js';
import { getErrorMessage } from '../../../InputError.js';
import {
  InvalidReceiptError,
  type ReceiptVerifier,
  type VerifiedPayment,
} from '../receiptVerifier.js';
import { assertAppStoreChain } from './certificateChain.js';

export interface AppStoreSettings {
  bundleId: string;
  environment: 'Production' | 'Sandbox';
  rootCertificate: X509Certificate;
}

const headerSchema = z.object({
  x5c: z.tuple([z.base64(), z.base64(), z.base64()]),
});

/** The fields that are used of Apple's JWSTransactionDecodedPayload. Dates are epoch milliseconds. */
const transactionSchema = z.object({
  transactionId: z.string().min(1),
  appAccountToken: z.guid(),
  bundleId: z.string(),
  environment: z.string(),
  productId: z.string(),
  quantity: z.int(),
  signedDate: z.number(),
  revocationDate: z.number().optional(),
});

async function decodeSignedTransaction(
  receipt: string,
  root: X509Certificate,
): Promise<z.infer<typeof transactionSchema>> {
  // The third certificate is the sender's copy of the root, and is not trusted.
  const [leaf, intermediate] = headerSchema
    .parse(decodeProtectedHeader(receipt))
    .x5c.map(base64 => new X509Certificate(Buffer.from(base64, 'base64')));

  const { payload } = await jwtVerify(receipt, leaf.publicKey, {
    algorithms: ['ES256'],
  });
  const transaction = transactionSchema.parse(payload);

  // Checking at signedDate keeps a late receipt valid after its certificate has expired.
  assertAppStoreChain(
    { leaf, intermediate, root },
    new Date(transaction.signedDate),
  );
  return transaction;
}

async function verifySignedTransaction(
  receipt: string,
  settings: AppStoreSettings,
): Promise<VerifiedPayment> {
  const transaction = await decodeSignedTransaction(
    receipt,
    settings.rootCertificate,
  );

  for (const field of ['bundleId', 'environment'] as const) {
    if (transaction[field] !== settings[field]) {
      throw new Error(
        `${field} must be ${settings[field]}, got ${transaction[field]}`,
      );
    }
  }
  if (transaction.revocationDate !== undefined) {
    throw new Error('the transaction has a revocationDate');
  }

  return {
    paymentRef: `app-store:${transaction.transactionId}`,
    orderId: transaction.appAccountToken.toLowerCase(),
    items: [
      { storeProductId: transaction.productId, qty: transaction.quantity },
    ],
  };
}

/** Verifies StoreKit 2 signed transactions (JWS) without contacting Apple. */
export function createAppStoreReceiptVerifier(
  settings: AppStoreSettings,
): ReceiptVerifier {
  return {
    async verifyReceipt(receipt) {
      try {
        return await verifySignedTransaction(receipt, settings);
      } catch (error) {
        // Verification does no I/O, so the receipt is the cause of every failure.
        throw new InvalidReceiptError(
          error instanceof z.ZodError
            ? formatZodError(error)
            : getErrorMessage(error),
        );
      }
    },
  };
}
