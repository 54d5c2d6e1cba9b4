import { and, eq } from 'drizzle-orm';
import type { Database, Transaction } from '../../db/database.js';
import { orderItems, orders } from '../../db/schema/orders.js';
import { HttpProblem } from '../../http/problem.js';
import type { Language } from '../../model/language.js';
import { sumBy } from '../../utils/aggregates.js';
import { lockUser } from '../auth/authentication.js';
import type { Catalogue } from '../products/routes.js';
import {
  getOrder,
  selectOrders,
  type OrderItemRecord,
  type OrderRecord,
} from './orderQueries.js';
import type { OrderFailureReason, RequestedItem } from './schemas.js';
import { deleteStaleUnpaidOrders } from './unpaidOrderCleanup.js';

export type PricedItem = Omit<OrderItemRecord, 'orderId'>;

interface OrderRequest {
  userId: string;
  deviceId: string | null;
  idempotencyKey: string | undefined;
  language: Language;
  items: RequestedItem[];
}

function priceItem(
  { productId, qty }: RequestedItem,
  catalogue: Catalogue,
): PricedItem {
  const product = catalogue.products.find(({ id }) => id === productId);
  if (!product) {
    throw new HttpProblem(
      422,
      'product_not_found',
      `No product has the id "${productId}"`,
    );
  }

  const { id, ...productFields } = product;
  return { ...productFields, productId, qty };
}

async function findRepeatedOrder(
  transaction: Transaction,
  { userId, idempotencyKey, items }: OrderRequest,
): Promise<OrderRecord | undefined> {
  if (!idempotencyKey) {
    return undefined;
  }

  const [order] = await selectOrders(
    transaction,
    and(eq(orders.userId, userId), eq(orders.idempotencyKey, idempotencyKey)),
  );
  if (order && !hasSameQuantities(order.items, items, 'productId')) {
    throw new HttpProblem(
      422,
      'idempotency_key_reused',
      'Idempotency-Key was already used with other items',
    );
  }
  return order;
}

/** Whether `items` has exactly the order's products and quantities, with products compared by `idField`. */
export function hasSameQuantities<
  IdField extends 'productId' | 'storeProductId',
>(
  orderedItems: OrderItemRecord[],
  items: Pick<OrderItemRecord, IdField | 'qty'>[],
  idField: IdField,
): boolean {
  return (
    orderedItems.length === items.length &&
    orderedItems.every(ordered =>
      items.some(
        item => item[idField] === ordered[idField] && item.qty === ordered.qty,
      ),
    )
  );
}

export async function insertOrder(
  transaction: Transaction,
  fields: Omit<typeof orders.$inferInsert, 'totalCents'>,
  pricedItems: PricedItem[],
): Promise<OrderRecord> {
  const totalCents = sumBy(pricedItems, item => item.priceCents * item.qty);

  const [order] = await transaction
    .insert(orders)
    .values({ ...fields, totalCents })
    .returning();
  const items = await transaction
    .insert(orderItems)
    .values(pricedItems.map(item => ({ ...item, orderId: order.id })))
    .returning();

  return { ...order, items, payment: null, ticketRefunds: [] };
}

export function createOrder(
  database: Database,
  request: OrderRequest,
  catalogue: Catalogue,
  now: Date,
): Promise<OrderRecord> {
  return database.transaction(async transaction => {
    await lockUser(transaction, request.userId);

    const repeatedOrder = await findRepeatedOrder(transaction, request);
    if (repeatedOrder) {
      return repeatedOrder;
    }

    const { userId, deviceId, idempotencyKey, language } = request;
    const { currency } = catalogue;
    const order = await insertOrder(
      transaction,
      { userId, deviceId, idempotencyKey, language, currency, createdAt: now },
      request.items.map(item => priceItem(item, catalogue)),
    );

    await deleteStaleUnpaidOrders(transaction, userId, now);
    return order;
  });
}

export async function cancelOrder(
  database: Database,
  userId: string,
  orderId: string,
  failureReason: OrderFailureReason,
): Promise<OrderRecord> {
  await database
    .update(orders)
    .set({ status: 'failed', failureReason })
    .where(
      and(
        eq(orders.id, orderId),
        eq(orders.userId, userId),
        eq(orders.status, 'pending'),
      ),
    );

  return getOrder(database, userId, orderId);
}
