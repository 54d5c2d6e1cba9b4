import { HttpStatusCode } from 'axios';
import { privateClient, publicClient } from './clients';
import type { Schemas } from './types';

type Order = Schemas['Order'];

export async function fetchProducts(): Promise<Schemas['ProductList']> {
  const response = await publicClient.get<Schemas['ProductList']>('/products');
  return response.data;
}

export async function createOrder(
  productId: string,
  qty: number,
  idempotencyKey: string,
): Promise<Order> {
  const response = await privateClient.post<Order>(
    '/orders',
    { items: [{ productId, qty }] },
    { headers: { 'Idempotency-Key': idempotencyKey } },
  );
  return response.data;
}

export async function fetchOrder(orderId: string): Promise<Order> {
  const response = await privateClient.get<Order>(`/orders/${orderId}`);
  return response.data;
}

export async function fetchOrders(
  cursor: string | null,
): Promise<Schemas['OrderList']> {
  const response = await privateClient.get<Schemas['OrderList']>('/orders', {
    params: { cursor },
  });
  return response.data;
}

/** Resolves to false if the server has stored the payment without issuing tickets to this user. */
export async function submitReceipt(
  orderId: string,
  receipt: string,
): Promise<boolean> {
  const response = await privateClient.post(`/orders/${orderId}/payment`, {
    receipt,
  });
  return response.status !== HttpStatusCode.Accepted;
}

export async function cancelOrder(
  orderId: string,
  reason: Schemas['OrderFailureReason'],
): Promise<void> {
  await privateClient.post(`/orders/${orderId}/cancel`, { reason });
}
