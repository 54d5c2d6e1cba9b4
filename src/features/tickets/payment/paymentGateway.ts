import { fetchProducts } from '../../../api/orders';
import type { Schemas } from '../../../api/types';
import type { BillingClient, PaymentGateway } from '../../../services';
import { createOrderRequestTracker } from './orderRequestTracker';
import { settleOrder } from './orderSettlement';
import { PaymentError } from './paymentError';
import { createPurchaseTracker } from './purchaseTracker';
import { createTransactionSubmitter } from './transactionSubmitter';

const UNSUPPORTED_GATEWAY: PaymentGateway = {
  isSupported: false,
  buy: () => Promise.reject(new PaymentError('unavailable')),
  submitUnfinishedTransactions: async () => {},
  cancelAbandonedOrders: async () => {},
  onTransactionUpdate: () => () => {},
};

export function createPaymentGateway(
  billingClient: BillingClient | null,
): PaymentGateway {
  if (!billingClient) {
    return UNSUPPORTED_GATEWAY;
  }

  const submitter = createTransactionSubmitter(billingClient);
  const orderRequestTracker = createOrderRequestTracker();
  const purchaseTracker = createPurchaseTracker(billingClient);

  return {
    isSupported: true,
    async buy(productId, qty, onPending) {
      const product = await fetchProductOnSale(productId);
      // StoreKit answers a purchase with the product's unfinished transaction, if there is one.
      await submitter.submitUnfinishedTransactions();

      const order = await orderRequestTracker.placeOrder(productId, qty);
      const { priceCents } = order.items[0];
      const result = await purchaseTracker.purchase({
        orderId: order.id,
        product: { ...product, priceCents },
        qty,
      });
      return settleOrder(submitter, order.id, result, onPending);
    },
    async cancelAbandonedOrders() {
      await orderRequestTracker.recoverLostOrders();
      await purchaseTracker.cancelAbandonedOrders();
    },
    submitUnfinishedTransactions: submitter.submitUnfinishedTransactions,
    onTransactionUpdate: submitter.onTransactionUpdate,
  };
}

async function fetchProductOnSale(
  productId: string,
): Promise<Schemas['Product']> {
  const { products, isPaymentAvailable } = await fetchProducts();
  const product = products.find(({ id }) => id === productId);

  if (!product || !isPaymentAvailable) {
    throw new PaymentError('unavailable');
  }
  return product;
}
