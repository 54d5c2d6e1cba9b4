import { getProblemCode } from '../../../api/errors';
import { cancelOrder } from '../../../api/orders';
import type { Schemas } from '../../../api/types';
import { createRecordStorage } from './recordStorage';

/** An order for which the store has reported neither a payment nor a deferred one. */
interface UnpaidOrder {
  orderId: string;
  reason: Schemas['OrderFailureReason'];
}

const orderStorage = createRecordStorage<UnpaidOrder>('unpaidOrder:');

export const listUnpaidOrders = orderStorage.listRecords;
export const removeUnpaidOrder = orderStorage.removeRecord;

export function storeUnpaidOrder(order: UnpaidOrder): Promise<void> {
  return orderStorage.storeRecord(order.orderId, order);
}

/** Never rejects. If the request fails, the order stays stored for another attempt. */
export async function cancelUnpaidOrder({
  orderId,
  reason,
}: UnpaidOrder): Promise<void> {
  try {
    await cancelOrder(orderId, reason);
  } catch (error) {
    if (getProblemCode(error) !== 'order_not_found') {
      return;
    }
  }
  await removeUnpaidOrder(orderId);
}
