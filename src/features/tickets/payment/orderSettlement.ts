import { fetchOrder, submitReceipt } from '../../../api/orders';
import type { Schemas } from '../../../api/types';
import { MINUTE_MS, SECOND_MS } from '../../../constants/time';
import type { BillingClient, BillingTransaction } from '../../../services';

const POLL_INTERVAL_MS = 2 * SECOND_MS;
const POLL_TIMEOUT_MS = 2 * MINUTE_MS;

/** Finishing discards the receipt, so it happens only after the server has issued the tickets. */
export async function trySubmitTransaction(
  billingClient: BillingClient,
  { id, orderId, receipt }: BillingTransaction,
): Promise<boolean> {
  try {
    await submitReceipt(orderId, receipt);
    await billingClient.finishTransaction(id);
    return true;
  } catch {
    return false;
  }
}

export async function submitUnfinishedTransactions(
  billingClient: BillingClient,
): Promise<void> {
  for (const transaction of await billingClient.listUnfinishedTransactions()) {
    await trySubmitTransaction(billingClient, transaction);
  }
}

/** The user may have been charged, so an error counts as pending and never as failed. */
async function checkOrderStatus(
  billingClient: BillingClient,
  orderId: string,
): Promise<Schemas['Order']['status']> {
  try {
    await submitUnfinishedTransactions(billingClient);
    const order = await fetchOrder(orderId);
    return order.status;
  } catch {
    return 'pending';
  }
}

/** Resolves to `pending` after POLL_TIMEOUT_MS without an outcome. */
export async function pollOrder(
  billingClient: BillingClient,
  orderId: string,
): Promise<'paid' | 'failed' | 'pending'> {
  const deadlineMs = Date.now() + POLL_TIMEOUT_MS;

  while (Date.now() < deadlineMs) {
    await new Promise<void>(resolve => setTimeout(resolve, POLL_INTERVAL_MS));

    const status = await checkOrderStatus(billingClient, orderId);
    if (status !== 'pending') {
      return status === 'paid' ? 'paid' : 'failed';
    }
  }
  return 'pending';
}
