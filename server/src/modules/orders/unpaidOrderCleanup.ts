import { and, desc, eq, inArray, isNull, lt } from 'drizzle-orm';
import type { Transaction } from '../../db/database.js';
import { orders } from '../../db/schema/orders.js';

const UNPAID_ORDER_RETENTION_MS = 30 * 24 * 60 * 60_000;
const MAX_UNPAID_ORDER_COUNT = 100;
const DELETION_BATCH_SIZE = 1000;

/**
 * Deletes the unpaid orders of `userId` beyond the newest MAX_UNPAID_ORDER_COUNT, and a batch of
 * any user's that are past retention. A later receipt recreates its order.
 */
export async function deleteStaleUnpaidOrders(
  transaction: Transaction,
  userId: string,
  now: Date,
): Promise<void> {
  const isUnpaid = and(isNull(orders.paymentRef), eq(orders.isGranted, false));
  const retentionStart = new Date(now.getTime() - UNPAID_ORDER_RETENTION_MS);

  const excessOrderIds = transaction
    .select({ id: orders.id })
    .from(orders)
    .where(and(isUnpaid, eq(orders.userId, userId)))
    .orderBy(desc(orders.createdAt))
    .offset(MAX_UNPAID_ORDER_COUNT);
  await transaction.delete(orders).where(inArray(orders.id, excessOrderIds));

  // A locked order is being settled, or deleted by another request.
  const expiredOrderIds = transaction
    .select({ id: orders.id })
    .from(orders)
    .where(and(isUnpaid, lt(orders.createdAt, retentionStart)))
    .limit(DELETION_BATCH_SIZE)
    .for('update', { skipLocked: true });
  await transaction.delete(orders).where(inArray(orders.id, expiredOrderIds));
}
