import type { X509Certificate } from 'node:crypto';
import * as z from 'zod';
import { formatZodError } from '../../../utils/formatZodError.js';
import { getErrorMessage } from '../../../InputError.js';
import {
  InvalidReceiptError,
  SANDBOX_PROVIDER_SUFFIX,
  type ReceiptVerifier,
  type VerifiedPayment,
} from '../receiptVerifier.js';
import {
  decodeSignedData,
  notificationSchema,
  transactionSchema,
} from './signedData.js';

const PAYMENT_NOTIFICATION_TYPES = [
  'ONE_TIME_CHARGE',
  'REFUND',
  'REFUND_REVERSED',
];

export interface AppStoreSettings {
  bundleId: string;
  environment: 'Production' | 'Sandbox';
  rootCertificate: X509Certificate;
  /** Lower-cased addresses of the accounts that may pay in the sandbox on a Production server. */
  sandboxAccounts: string[];
}

async function verifySignedTransaction(
  signedTransaction: string,
  settings: AppStoreSettings,
): Promise<VerifiedPayment> {
  const transaction = await decodeSignedData(
    signedTransaction,
    transactionSchema,
    settings.rootCertificate,
  );
  const isSandbox = transaction.environment === 'Sandbox';
  const isOwnEnvironment = transaction.environment === settings.environment;

  if (transaction.bundleId !== settings.bundleId) {
    throw new Error(
      `bundleId must be ${settings.bundleId}, got ${transaction.bundleId}`,
    );
  }
  // App Review pays in the sandbox with the production build.
  if (!isOwnEnvironment && !isSandbox) {
    throw new Error(
      `environment must be ${settings.environment}, got ${transaction.environment}`,
    );
  }

  // A transactionId is unique within one environment only.
  const prefix = isOwnEnvironment
    ? 'app-store'
    : `app-store${SANDBOX_PROVIDER_SUFFIX}`;
  return {
    paymentRef: `${prefix}:${transaction.transactionId}`,
    orderId: transaction.appAccountToken?.toLowerCase() ?? null,
    items: [
      { storeProductId: transaction.productId, qty: transaction.quantity },
    ],
    priceMilliunits: transaction.price ?? null,
    currency: transaction.currency ?? null,
    isSandbox,
    refundedAt: transaction.revocationDate ?? null,
    refundReversedAt: null,
  };
}

async function verifySignedNotification(
  signedPayload: string,
  settings: AppStoreSettings,
): Promise<VerifiedPayment | null> {
  const { notificationType, signedDate, data } = await decodeSignedData(
    signedPayload,
    notificationSchema,
    settings.rootCertificate,
  );
  if (
    !PAYMENT_NOTIFICATION_TYPES.includes(notificationType) ||
    !data?.signedTransactionInfo
  ) {
    return null;
  }

  const payment = await verifySignedTransaction(
    data.signedTransactionInfo,
    settings,
  );
  return notificationType === 'REFUND_REVERSED'
    ? { ...payment, refundReversedAt: signedDate }
    : payment;
}

/** Verification does no I/O, so the input is the cause of every failure. */
function throwInvalidReceiptError(error: unknown): never {
  throw new InvalidReceiptError(
    error instanceof z.ZodError
      ? formatZodError(error)
      : getErrorMessage(error),
  );
}

/** Verifies StoreKit 2 transactions and App Store Server Notifications V2 without contacting Apple. */
export function createAppStoreReceiptVerifier(
  settings: AppStoreSettings,
): ReceiptVerifier {
  return {
    verifyReceipt: receipt =>
      verifySignedTransaction(receipt, settings).catch(
        throwInvalidReceiptError,
      ),
    verifyNotification: signedPayload =>
      verifySignedNotification(signedPayload, settings).catch(
        throwInvalidReceiptError,
      ),
    isSandboxAllowed: email =>
      settings.environment === 'Sandbox' ||
      settings.sandboxAccounts.includes(email),
  };
}
