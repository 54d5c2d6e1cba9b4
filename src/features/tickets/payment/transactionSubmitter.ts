import { isSessionError } from '../../../api/errors';
import { submitReceipt } from '../../../api/orders';
import { SECOND_MS } from '../../../constants/time';
import type {
  BillingClient,
  BillingTransaction,
  PaymentGateway,
} from '../../../services';

const RETRY_DELAY_MS = 30 * SECOND_MS;

/** After `sessionEnded` and `pending` the transaction is still unfinished. */
export type SubmissionResult =
  'paid' | 'unmatched' | 'sessionEnded' | 'pending';

export interface TransactionSubmitter extends Pick<
  PaymentGateway,
  'submitUnfinishedTransactions' | 'onTransactionUpdate'
> {
  /** Never rejects. */
  submitTransaction(transaction: BillingTransaction): Promise<SubmissionResult>;
}

export function createTransactionSubmitter(
  billingClient: BillingClient,
): TransactionSubmitter {
  const listeners = new Set<() => void>();
  let retryTimeoutId: ReturnType<typeof setTimeout> | undefined;

  function scheduleRetry(): void {
    clearTimeout(retryTimeoutId);

    if (listeners.size > 0) {
      retryTimeoutId = setTimeout(
        () => listeners.forEach(listener => listener()),
        RETRY_DELAY_MS,
      );
    }
  }

  async function submitTransaction({
    id,
    orderId,
    receipt,
  }: BillingTransaction): Promise<SubmissionResult> {
    try {
      const hasIssuedTickets = await submitReceipt(orderId, receipt);
      // Finishing discards the receipt, so it happens only after the server has stored the payment.
      await billingClient.finishTransaction(id);
      return hasIssuedTickets ? 'paid' : 'unmatched';
    } catch (error) {
      scheduleRetry();
      return isSessionError(error) ? 'sessionEnded' : 'pending';
    }
  }

  return {
    submitTransaction,
    async submitUnfinishedTransactions() {
      for (const transaction of await billingClient.listUnfinishedTransactions()) {
        await submitTransaction(transaction);
      }
    },
    onTransactionUpdate(listener) {
      const unsubscribe = billingClient.onTransactionUpdate(listener);
      listeners.add(listener);

      return () => {
        unsubscribe();
        listeners.delete(listener);
      };
    },
  };
}
