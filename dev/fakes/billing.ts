import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { SECOND_MS } from '../../src/constants/time';
import type {
  BillingClient,
  BillingTransaction,
  PurchaseRequest,
} from '../../src/services';

const LATE_SETTLEMENT_DELAY_MS = 10 * SECOND_MS;

export const FAKE_PAYMENT_OUTCOMES = [
  { value: 'succeed', label: 'Succeed' },
  { value: 'refuse', label: 'Refuse' },
  { value: 'cancel', label: 'Cancel' },
  { value: 'settleLate', label: 'Settle late' },
] as const;

export type FakePaymentOutcome =
  (typeof FAKE_PAYMENT_OUTCOMES)[number]['value'];

interface FakeTransaction extends BillingTransaction {
  settlesAtMs: number;
}

interface FakeBillingState {
  outcome: FakePaymentOutcome;
  unfinishedTransactions: FakeTransaction[];
}

interface FakeBillingOptions {
  createReceipt?: (request: PurchaseRequest) => Promise<string>;
  /** Resolves to false when the user closes the payment sheet. */
  confirmPurchase?: (request: PurchaseRequest) => Promise<boolean>;
}

/** Persisted, because a real store keeps unfinished transactions across restarts. */
export const useFakeBillingStore = create<FakeBillingState>()(
  persist(
    (): FakeBillingState => ({
      outcome: 'succeed',
      unfinishedTransactions: [],
    }),
    {
      name: 'fakeBilling',
      storage: createJSONStorage(() => AsyncStorage),
    },
  ),
);

export function setFakePaymentOutcome(outcome: FakePaymentOutcome): void {
  useFakeBillingStore.setState({ outcome });
}

function addTransaction(
  orderId: string,
  receipt: string,
  delayMs: number,
): FakeTransaction {
  const transaction = {
    id: `transaction-${orderId}`,
    orderId,
    receipt,
    settlesAtMs: Date.now() + delayMs,
  };

  useFakeBillingStore.setState(state => ({
    unfinishedTransactions: [...state.unfinishedTransactions, transaction],
  }));
  return transaction;
}

export function createFakeBillingClient({
  createReceipt = async ({ orderId }) => `receipt-${orderId}`,
  confirmPurchase = async () => true,
}: FakeBillingOptions = {}): BillingClient {
  const listeners = new Set<() => void>();

  return {
    async purchase(request) {
      const isConfirmed = await confirmPurchase(request);
      const { outcome } = useFakeBillingStore.getState();
      if (!isConfirmed || outcome === 'cancel') {
        return { status: 'cancelled' };
      }
      if (outcome === 'refuse') {
        return { status: 'refused' };
      }

      const receipt = await createReceipt(request);
      if (outcome === 'succeed') {
        return {
          status: 'purchased',
          transaction: addTransaction(request.orderId, receipt, 0),
        };
      }

      addTransaction(request.orderId, receipt, LATE_SETTLEMENT_DELAY_MS);
      setTimeout(
        () => listeners.forEach(listener => listener()),
        LATE_SETTLEMENT_DELAY_MS,
      );
      return { status: 'pending' };
    },
    async listUnfinishedTransactions() {
      const { unfinishedTransactions } = useFakeBillingStore.getState();
      return unfinishedTransactions.filter(
        ({ settlesAtMs }) => settlesAtMs <= Date.now(),
      );
    },
    async finishTransaction(transactionId) {
      useFakeBillingStore.setState(state => ({
        unfinishedTransactions: state.unfinishedTransactions.filter(
          ({ id }) => id !== transactionId,
        ),
      }));
    },
    onTransactionUpdate(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
