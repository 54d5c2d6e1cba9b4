import { getProblemCode } from '../../../api/errors';
import { createOrder } from '../../../api/orders';
import type { Schemas } from '../../../api/types';
import { getCurrentTimeMs } from '../../../store/clock';
import { useSessionStore } from '../../../store/session';
import { createRecordStorage } from './recordStorage';
import { storeUnpaidOrder } from './unpaidOrders';

interface OrderRequest {
  userId: string | null;
  productId: string;
  qty: number;
  idempotencyKey: string;
}

interface OrderRequestTracker {
  placeOrder(productId: string, qty: number): Promise<Schemas['Order']>;
  /** Stores the orders whose response was lost as unpaid, so that they get cancelled. Never rejects. */
  recoverLostOrders(): Promise<void>;
}

const requestStorage = createRecordStorage<OrderRequest>('orderRequest:');

/** Needs to be unique among one user's orders only. */
function createIdempotencyKey(): string {
  return `${getCurrentTimeMs()}-${Math.random().toString(36).slice(2)}`;
}

/**
 * Without a response the device does not know the id of the order that the server may have
 * created. A request is therefore stored until it is answered, and repeating it returns that order.
 */
export function createOrderRequestTracker(): OrderRequestTracker {
  const inFlightKeys = new Set<string>();

  async function listLostRequests(): Promise<OrderRequest[]> {
    const requests = await requestStorage.listRecords();
    const { userId } = useSessionStore.getState();

    return requests.filter(
      request =>
        request.userId === userId && !inFlightKeys.has(request.idempotencyKey),
    );
  }

  async function sendRequest(request: OrderRequest): Promise<Schemas['Order']> {
    const { productId, qty, idempotencyKey } = request;

    inFlightKeys.add(idempotencyKey);
    try {
      await requestStorage.storeRecord(idempotencyKey, request);
      const order = await createOrder(productId, qty, idempotencyKey);
      await requestStorage.removeRecord(idempotencyKey);
      return order;
    } catch (error) {
      if (getProblemCode(error) === 'product_not_found') {
        await requestStorage.removeRecord(idempotencyKey);
      }
      throw error;
    } finally {
      inFlightKeys.delete(idempotencyKey);
    }
  }

  async function recoverOrder(request: OrderRequest): Promise<void> {
    const { id: orderId } = await sendRequest(request);
    await storeUnpaidOrder({ orderId, reason: 'cancelled' });
  }

  return {
    async placeOrder(productId, qty) {
      const lostRequest = (await listLostRequests()).find(
        request => request.productId === productId && request.qty === qty,
      );

      return sendRequest({
        userId: useSessionStore.getState().userId,
        productId,
        qty,
        idempotencyKey: lostRequest?.idempotencyKey ?? createIdempotencyKey(),
      });
    },
    async recoverLostOrders() {
      await Promise.allSettled((await listLostRequests()).map(recoverOrder));
    },
  };
}
