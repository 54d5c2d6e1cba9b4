import { isSessionError } from '../../../api/errors';
import { fetchOrder } from '../../../api/orders';
import type { Schemas } from '../../../api/types';
import { MINUTE_MS, SECOND_MS } from '../../../constants/time';
import type { PaymentOutcome, PurchaseResult } from '../../../services';
import { getCurrentTimeMs } from '../../../store/clock';
import { PaymentError } from './paymentError';
import type {
  SubmissionResult,
  TransactionSubmitter,
} from './transactionSubmitter';
import { cancelUnpaidOrder } from './unpaidOrders';

const POLL_INTERVAL_MS = 2 * SECOND_MS;
const POLL_TIMEOUT_MS = 2 * MINUTE_MS;

type SettlementStatus = SubmissionResult | 'failed' | 'refunded';

/** The user may have been charged, so an error never counts as failed. */
async function checkOrderStatus(
  submitter: TransactionSubmitter,
  orderId: string,
): Promise<SettlementStatus> {
  try {
    await submitter.submitUnfinishedTransactions();
    const { status, unmatchedPaymentRef } = await fetchOrder(orderId);
    return status === 'failed' && unmatchedPaymentRef ? 'unmatched' : status;
  } catch (error) {
    return isSessionError(error) ? 'sessionEnded' : 'pending';
  }
}

/** Resolves to `pending` after POLL_TIMEOUT_MS without an outcome. */
async function pollOrder(
  submitter: TransactionSubmitter,
  orderId: string,
): Promise<SettlementStatus> {
  const deadlineMs = getCurrentTimeMs() + POLL_TIMEOUT_MS;

  while (getCurrentTimeMs() < deadlineMs) {
    await new Promise<void>(resolve => setTimeout(resolve, POLL_INTERVAL_MS));

    const status = await checkOrderStatus(submitter, orderId);
    if (status !== 'pending') {
      return status;
    }
  }
  return 'pending';
}

async function failOrder(
  orderId: string,
  reason: Schemas['OrderFailureReason'],
): Promise<PaymentOutcome> {
  await cancelUnpaidOrder({ orderId, reason });

  if (reason === 'unavailable') {
    throw new PaymentError('unavailable');
  }
  return reason === 'cancelled' ? 'cancelled' : 'failed';
}

/** Takes an order from the result of its payment sheet to its outcome. */
export async function settleOrder(
  submitter: TransactionSubmitter,
  orderId: string,
  result: PurchaseResult,
  onPending?: () => void,
): Promise<PaymentOutcome> {
  let status: SettlementStatus = 'pending';

  if (result.status === 'purchased') {
    status = await submitter.submitTransaction(result.transaction);

    if (result.transaction.orderId !== orderId) {
      await cancelUnpaidOrder({ orderId, reason: 'cancelled' });
      throw new PaymentError('earlierPayment', result.transaction.orderId);
    }
  } else if (result.status !== 'pending') {
    return failOrder(orderId, result.status);
  }

  if (status === 'pending') {
    onPending?.();
    status = await pollOrder(submitter, orderId);
  }

  if (status === 'paid' || status === 'failed') {
    return status;
  }
  throw new PaymentError(
    status === 'pending' ? 'stillPending' : status,
    orderId,
  );
}
