import { eq, lte } from 'drizzle-orm';
import type { Clock } from '../../clock.js';
import type { Database, Transaction } from '../../db/database.js';
import { orders } from '../../db/schema/orders.js';
import { receiptMails } from '../../db/schema/receiptMails.js';
import { users } from '../../db/schema/users.js';
import type { Mailer } from '../../mail/mailer.js';
import { selectOrders } from '../orders/orderQueries.js';
import { buildReceiptMail, type ReceiptRegion } from './receiptMail.js';

const FIRST_RETRY_DELAY_MS = 30_000;
const MAX_RETRY_DELAY_MS = 6 * 60 * 60_000;

type QueuedReceipt = typeof receiptMails.$inferSelect;

interface OutboxDependencies {
  database: Database;
  clock: Clock;
  mailer: Mailer;
  region: ReceiptRegion;
}

/** Call it in the transaction that marks the order paid, so that both commit or neither does. */
export async function enqueueReceiptMail(
  transaction: Transaction,
  receipt: Pick<QueuedReceipt, 'orderId' | 'userId' | 'language'>,
  now: Date,
): Promise<void> {
  await transaction
    .insert(receiptMails)
    .values({ ...receipt, nextAttemptAt: now });
}

async function postponeReceipt(
  transaction: Transaction,
  { orderId, failedAttemptCount }: QueuedReceipt,
  now: Date,
): Promise<void> {
  const delayMs = Math.min(
    FIRST_RETRY_DELAY_MS * 2 ** failedAttemptCount,
    MAX_RETRY_DELAY_MS,
  );

  await transaction
    .update(receiptMails)
    .set({
      failedAttemptCount: failedAttemptCount + 1,
      nextAttemptAt: new Date(now.getTime() + delayMs),
    })
    .where(eq(receiptMails.orderId, orderId));
}

/**
 * The row stays locked during the SMTP exchange: other processes skip it, the deletion of its
 * account waits for it, and it is released at once if this process is killed.
 *
 * @returns False if no receipt is due, or if the mailer failed.
 */
async function sendNextReceipt(
  transaction: Transaction,
  { clock, mailer, region }: OutboxDependencies,
): Promise<boolean> {
  const [receipt] = await transaction
    .select()
    .from(receiptMails)
    .where(lte(receiptMails.nextAttemptAt, clock.getCurrentTime()))
    .orderBy(receiptMails.nextAttemptAt)
    .limit(1)
    .for('update', { skipLocked: true });
  if (!receipt) {
    return false;
  }

  const { orderId, userId, language } = receipt;
  const [order] = await selectOrders(transaction, eq(orders.id, orderId));
  const [user] = await transaction
    .select()
    .from(users)
    .where(eq(users.id, userId));
  const mail = buildReceiptMail({ order, user, region, language });

  try {
    await mailer.sendMail(mail);
  } catch {
    // The mailer logs the cause. An unconfirmed mail is retried too, with the same Message-ID.
    await postponeReceipt(transaction, receipt, clock.getCurrentTime());
    return false;
  }

  await transaction
    .delete(receiptMails)
    .where(eq(receiptMails.orderId, orderId));
  return true;
}

/** Sends the receipts that are due, until none is left, one fails or `signal` aborts. */
export async function sendDueReceiptMails(
  dependencies: OutboxDependencies,
  signal?: AbortSignal,
): Promise<void> {
  let isSent = true;

  while (isSent && !signal?.aborted) {
    isSent = await dependencies.database.transaction(transaction =>
      sendNextReceipt(transaction, dependencies),
    );
  }
}
