import AsyncStorage from '@react-native-async-storage/async-storage';
import { getProblemCode } from '../../../api/errors';
import { cancelOrder } from '../../../api/orders';
import type { Schemas } from '../../../api/types';

const KEY_PREFIX = 'unpaidOrder:';

/** An order for which the store has reported neither a payment nor a deferred one. */
interface UnpaidOrder {
  orderId: string;
  reason: Schemas['OrderFailureReason'];
}

/** Never rejects, because a storage error must not interrupt a payment. */
export async function storeUnpaidOrder(order: UnpaidOrder): Promise<void> {
  await Promise.allSettled([
    AsyncStorage.setItem(KEY_PREFIX + order.orderId, JSON.stringify(order)),
  ]);
}

/** Never rejects, like storeUnpaidOrder. */
export async function removeUnpaidOrder(orderId: string): Promise<void> {
  await Promise.allSettled([AsyncStorage.removeItem(KEY_PREFIX + orderId)]);
}

export async function listUnpaidOrders(): Promise<UnpaidOrder[]> {
  const keys = await AsyncStorage.getAllKeys();
  const values = await Promise.all(
    keys
      .filter(key => key.startsWith(KEY_PREFIX))
      .map(key => AsyncStorage.getItem(key)),
  );

  return values.flatMap(json => (json === null ? [] : JSON.parse(json)));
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
