import axios from 'axios';
import { create } from 'zustand';
import type { BillingClient, PurchaseRequest } from '../../src/services';
import { createFakeBillingClient } from './billing';

interface PurchasePrompt {
  request: PurchaseRequest;
  resolve: (isConfirmed: boolean) => void;
}

/** The purchase that FakePaymentSheet shows, if any. */
export const usePurchasePromptStore = create<{ prompt: PurchasePrompt | null }>(
  () => ({ prompt: null }),
);

async function confirmPurchase(request: PurchaseRequest): Promise<boolean> {
  const isConfirmed = await new Promise<boolean>(resolve =>
    usePurchasePromptStore.setState({ prompt: { request, resolve } }),
  );

  usePurchasePromptStore.setState({ prompt: null });
  return isConfirmed;
}

/** Opens FakePaymentSheet, and gets its receipts from the development server's control API. */
export function createDevBillingClient(controlApiUrl: string): BillingClient {
  async function createReceipt({
    orderId,
    product,
    qty,
  }: PurchaseRequest): Promise<string> {
    const response = await axios.post<{ receipt: string }>(
      `${controlApiUrl}/receipts`,
      { orderId, productId: product.id, qty },
    );
    return response.data.receipt;
  }

  return createFakeBillingClient({ createReceipt, confirmPurchase });
}
