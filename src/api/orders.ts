import { HttpStatusCode } from 'axios';
import { privateApi, publicApi } from './clients';
import type { Schemas } from './types';

type Order = Schemas['Order'];

export async function fetchProducts(): Promise<Schemas['ProductList']> {
  const response = await publicApi.get('/products');
  return response.data;
}

export async function createOrder(
  productId: string,
  qty: number,
  idempotencyKey: string,
): Promise<Order> {
  const response = await privateApi.post('/orders', {
    body: { items: [{ productId, qty }] },
    header: { 'idempotency-key': idempotencyKey },
  });
  return response.data;
}

export async function fetchOrder(orderId: string): Promise<Order> {
  const response = await privateApi.get('/orders/{id}', {
    path: { id: orderId },
  });
  return response.data;
}

export async function fetchOrders(
  cursor: string | null,
): Promise<Schemas['OrderList']> {
  const response = await privateApi.get('/orders', {
    query: { cursor: cursor ?? undefined },
  });
  return response.data;
}

/** Resolves to false if the server has stored the payment without issuing tickets to this user. */
export async function submitReceipt(
  orderId: string,
  receipt: string,
): Promise<boolean> {
  const response = await privateApi.post('/orders/{id}/payment', {
    path: { id: orderId },
    body: { receipt },
  });
  return response.status !== HttpStatusCode.Accepted;
}

export async function cancelOrder(
  orderId: string,
  reason: Schemas['OrderFailureReason'],
): Promise<void> {
  await privateApi.post('/orders/{id}/cancel', {
    path: { id: orderId },
    body: { reason },
  });
}
