import { requireNativeModule } from 'expo';
import { Platform } from 'react-native';
import type {
  BillingClient,
  BillingTransaction,
  PurchaseRequest,
  PurchaseResult,
} from '../interfaces';

/** Implemented by modules/store-billing/ios/StoreBillingModule.swift. */
interface StoreBillingModule {
  /** `amount` is a decimal number, such as "1.5". */
  getPrice(
    storeProductId: string,
  ): Promise<{ amount: string; currency: string }>;
  purchase(
    storeProductId: string,
    quantity: number,
    orderId: string,
  ): Promise<
    | ({ status: 'purchased' } & BillingTransaction)
    | { status: 'pending' | 'cancelled' }
  >;
  listUnfinishedTransactions(): Promise<BillingTransaction[]>;
  finishTransaction(transactionId: string): Promise<void>;
  addListener(
    eventName: 'onTransactionUpdate',
    listener: () => void,
  ): { remove(): void };
}

/** Null on Android, where Google Play billing is reachable only through Google's billing library. */
export function createNativeBillingClient(): BillingClient | null {
  if (Platform.OS !== 'ios') {
    return null;
  }

  const storeBilling = requireNativeModule<StoreBillingModule>('StoreBilling');

  return {
    purchase: request => purchaseProduct(storeBilling, request),
    listUnfinishedTransactions: () => storeBilling.listUnfinishedTransactions(),
    finishTransaction: transactionId =>
      storeBilling.finishTransaction(transactionId),
    onTransactionUpdate(listener) {
      const subscription = storeBilling.addListener(
        'onTransactionUpdate',
        listener,
      );
      return () => subscription.remove();
    },
  };
}

/** An account of another country pays the store's price in its own currency, which the sheet shows. */
async function isStorePriceAcceptable(
  storeBilling: StoreBillingModule,
  product: PurchaseRequest['product'],
): Promise<boolean> {
  try {
    const { amount, currency } = await storeBilling.getPrice(
      product.storeProductId,
    );
    const storePriceCents = Math.round(Number(amount) * 100);

    return (
      currency !== product.currency || storePriceCents === product.priceCents
    );
  } catch {
    return false;
  }
}

async function purchaseProduct(
  storeBilling: StoreBillingModule,
  { orderId, product, qty }: PurchaseRequest,
): Promise<PurchaseResult> {
  if (!(await isStorePriceAcceptable(storeBilling, product))) {
    return { status: 'unavailable' };
  }

  try {
    const result = await storeBilling.purchase(
      product.storeProductId,
      qty,
      orderId,
    );
    return result.status === 'purchased'
      ? { status: 'purchased', transaction: result }
      : result;
  } catch {
    // If StoreKit charged despite the error, it delivers the transaction as an update.
    return { status: 'refused' };
  }
}
