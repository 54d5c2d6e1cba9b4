import { eq } from 'drizzle-orm';
import type { Transaction } from '../../db/database.js';
import { devices } from '../../db/schema/devices.js';
import { users } from '../../db/schema/users.js';
import type { Session } from '../auth/sessions.js';
import type { Catalogue } from '../products/routes.js';
import { findDeviceKey } from '../tickets/deviceKeys.js';
import type { OrderRecord } from './orderQueries.js';
import {
  hasSameQuantities,
  insertOrder,
  type PricedItem,
} from './orderService.js';
import {
  isPaymentRefunded,
  type PaymentRecord,
  type UnmatchedReason,
} from './paymentRecords.js';
import type { ReceiptVerifier } from './receiptVerifier.js';

/** The account and the device that receive a payment's tickets. */
export type Recipient = Pick<Session, 'userId' | 'deviceId'>;

export interface MatchContext {
  payment: PaymentRecord;
  /** The order that the receipt names, if it exists. */
  receiptOrder: OrderRecord | undefined;
  /** Null for a provider's notification. */
  session: Session | null;
  catalogue: Catalogue;
  receiptVerifier: ReceiptVerifier;
  now: Date;
}

type PaymentMatch =
  | { order: OrderRecord; recipient: Recipient }
  | { unmatchedReason: UnmatchedReason };

/** The order's user. If the order or its account is gone, the user who holds the receipt. */
export function getOwnerId(
  receiptOrder: OrderRecord | undefined,
  session: Session | null,
): string | null {
  return receiptOrder?.userId ?? session?.userId ?? null;
}

/** The owner's session, else the device that placed the order, else another device of the owner. */
async function findRecipient(
  transaction: Transaction,
  userId: string,
  { session, receiptOrder }: MatchContext,
): Promise<Recipient | undefined> {
  if (session?.userId === userId) {
    return session;
  }

  const ownerDevices = await transaction
    .select({ id: devices.id })
    .from(devices)
    .where(eq(devices.userId, userId));
  const deviceIds = [
    receiptOrder?.deviceId ?? null,
    ...ownerDevices.map(device => device.id),
  ];

  for (const deviceId of deviceIds) {
    const deviceKey = await findDeviceKey(transaction, { userId, deviceId });
    if (deviceKey?.isUsable) {
      return { userId, deviceId };
    }
  }
  return undefined;
}

/** Undefined if the catalogue lacks one of the store's products. */
export function priceStoreItems(
  storeItems: PaymentRecord['items'],
  catalogue: Catalogue,
): PricedItem[] | undefined {
  const items = storeItems.flatMap(({ storeProductId, qty }) => {
    const product = catalogue.products.find(
      candidate => candidate.storeProductId === storeProductId,
    );
    return product ? { ...product, productId: product.id, qty } : [];
  });
  return items.length === storeItems.length ? items : undefined;
}

/** The named order if it is the recipient's and unpaid, else a new one. Undefined for an unknown product. */
async function findOrCreateOrder(
  transaction: Transaction,
  { userId, deviceId }: Recipient,
  { payment, receiptOrder, catalogue, now }: MatchContext,
): Promise<OrderRecord | undefined> {
  const fields = { userId, deviceId, createdAt: now };

  if (receiptOrder) {
    const { currency, items, paymentRef } = receiptOrder;
    return receiptOrder.userId === userId && paymentRef === null
      ? receiptOrder
      : insertOrder(transaction, { ...fields, currency }, items);
  }

  const items = priceStoreItems(payment.items, catalogue);
  if (!items) {
    return undefined;
  }

  // The order keeps the receipt's id, which the app may be polling.
  const id = payment.receiptOrderId ?? undefined;
  const { currency } = catalogue;
  return insertOrder(transaction, { ...fields, id, currency }, items);
}

async function isSandboxAllowed(
  transaction: Transaction,
  userId: string,
  receiptVerifier: ReceiptVerifier,
): Promise<boolean> {
  const [{ email }] = await transaction
    .select({ email: users.email })
    .from(users)
    .where(eq(users.id, userId));
  return receiptVerifier.isSandboxAllowed(email);
}

/** Finds the unpaid order that a payment settles and the recipient of its tickets. */
export async function matchPayment(
  transaction: Transaction,
  context: MatchContext,
): Promise<PaymentMatch> {
  const { payment, receiptOrder, session, receiptVerifier } = context;
  const ownerId = getOwnerId(receiptOrder, session);

  if (isPaymentRefunded(payment)) {
    return { unmatchedReason: 'refunded' };
  }
  if (!ownerId) {
    return { unmatchedReason: 'owner_not_found' };
  }
  if (
    payment.isSandbox &&
    !(await isSandboxAllowed(transaction, ownerId, receiptVerifier))
  ) {
    return { unmatchedReason: 'sandbox_not_allowed' };
  }
  if (
    receiptOrder &&
    (receiptOrder.isGranted ||
      !hasSameQuantities(receiptOrder.items, payment.items, 'storeProductId'))
  ) {
    return { unmatchedReason: 'items_mismatch' };
  }

  const recipient = await findRecipient(transaction, ownerId, context);
  if (!recipient) {
    return { unmatchedReason: 'device_not_found' };
  }

  const order = await findOrCreateOrder(transaction, recipient, context);
  return order
    ? { order, recipient }
    : { unmatchedReason: 'product_not_found' };
}
