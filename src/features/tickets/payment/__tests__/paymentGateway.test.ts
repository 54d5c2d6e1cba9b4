import {
  createFakeBillingClient,
  setFakePaymentOutcome,
} from '../../../../../dev/fakes/billing';
import {
  buildOrder,
  productListFixture,
} from '../../../../../dev/fixtures/tickets';
import { privateApiMock, publicApiMock } from '../../../../../dev/testing';
import { startSession } from '../../../../store/session';
import { createPaymentGateway } from '../paymentGateway';

const pendingOrder = buildOrder({ id: 'o1', status: 'pending' });

function listPostedBodies(url: string) {
  return privateApiMock.history.post
    .filter(request => request.url === url)
    .map(request => JSON.parse(request.data));
}

/** The mocked server reports the order as paid once it has accepted a receipt. */
function createGateway() {
  const server = { status: 'pending', paymentHttpStatus: 200 };
  publicApiMock.onGet('/products').reply(200, productListFixture);
  privateApiMock.onPost('/orders').reply(201, pendingOrder);
  privateApiMock.onPost('/orders/o1/cancel').reply(200);
  privateApiMock
    .onGet('/orders/o1')
    .reply(() => [200, { ...pendingOrder, status: server.status }]);
  privateApiMock.onPost('/orders/o1/payment').reply(() => {
    server.status = server.paymentHttpStatus === 200 ? 'paid' : 'pending';
    return [server.paymentHttpStatus];
  });

  const billingClient = createFakeBillingClient();
  const mockPurchase = jest.spyOn(billingClient, 'purchase');
  return {
    gateway: createPaymentGateway(billingClient),
    billingClient,
    mockPurchase,
    server,
  };
}

describe('buy', () => {
  it('submits the receipt and finishes the transaction', async () => {
    const { gateway, billingClient } = createGateway();

    expect(await gateway.buy('single', 2)).toBe('paid');

    expect(listPostedBodies('/orders/o1/payment')).toEqual([
      { receipt: 'receipt-o1' },
    ]);
    expect(await billingClient.listUnfinishedTransactions()).toEqual([]);
  });

  it.each([
    ['refuse', 'failed', 'refused'],
    ['cancel', 'cancelled', 'cancelled'],
  ] as const)(
    'reports the outcome "%s" as %s',
    async (outcome, expectedOutcome, expectedReason) => {
      const { gateway } = createGateway();
      setFakePaymentOutcome(outcome);

      expect(await gateway.buy('single', 2)).toBe(expectedOutcome);

      expect(listPostedBodies('/orders/o1/cancel')).toEqual([
        { reason: expectedReason },
      ]);
    },
  );

  it('polls until a late payment is settled', async () => {
    const { gateway } = createGateway();
    const mockOnPending = jest.fn();
    setFakePaymentOutcome('settleLate');

    const outcome = gateway.buy('single', 2, mockOnPending);
    await jest.advanceTimersByTimeAsync(12_000);

    expect(mockOnPending).toHaveBeenCalledTimes(1);
    expect(await outcome).toBe('paid');
  });

  it('stops polling after 2 minutes, and keeps the receipt', async () => {
    const { gateway, billingClient, server } = createGateway();
    const mockOnRejected = jest.fn();
    server.paymentHttpStatus = 503;

    gateway.buy('single', 2).catch(mockOnRejected);
    await jest.advanceTimersByTimeAsync(119_000);
    expect(mockOnRejected).not.toHaveBeenCalled();
    await jest.advanceTimersByTimeAsync(1000);

    expect(mockOnRejected.mock.calls[0][0].reason).toBe('stillPending');
    expect(await billingClient.listUnfinishedTransactions()).toHaveLength(1);
  });

  it('finishes a transaction that the server keeps for support', async () => {
    const { gateway, billingClient, server } = createGateway();
    server.paymentHttpStatus = 202;

    await expect(gateway.buy('single', 2)).rejects.toMatchObject({
      reason: 'unmatched',
    });

    expect(await billingClient.listUnfinishedTransactions()).toEqual([]);
  });

  it.each([
    [
      'unmatched',
      { status: 'failed', failureReason: 'refused', unmatchedPaymentRef: 't1' },
    ],
    ['refunded', { status: 'refunded' }],
  ])(
    'does not report as refused a payment that polling finds %s',
    async (expectedReason, order) => {
      const { gateway, server } = createGateway();
      server.paymentHttpStatus = 503;
      privateApiMock
        .onGet('/orders/o1')
        .reply(200, { ...pendingOrder, ...order });

      const outcome = gateway.buy('single', 2).catch(error => error);
      await jest.advanceTimersByTimeAsync(2000);

      expect(await outcome).toMatchObject({ reason: expectedReason });
    },
  );

  it('submits an unfinished transaction before it creates the order', async () => {
    const { gateway, billingClient } = createGateway();
    const [product] = productListFixture.products;
    await billingClient.purchase({ orderId: 'o0', product, qty: 1 });

    await gateway.buy('single', 2);

    expect(privateApiMock.history.post.map(({ url }) => url)).toEqual([
      '/orders/o0/payment',
      '/orders',
      '/orders/o1/payment',
    ]);
  });

  it("cancels the order when the store returns an earlier order's transaction", async () => {
    const { gateway, mockPurchase } = createGateway();
    privateApiMock.onPost('/orders/o0/payment').reply(200);
    mockPurchase.mockResolvedValue({
      status: 'purchased',
      transaction: { id: 't0', orderId: 'o0', receipt: 'receipt-o0' },
    });

    await expect(gateway.buy('single', 2)).rejects.toMatchObject({
      reason: 'earlierPayment',
      orderId: 'o0',
    });

    expect(listPostedBodies('/orders/o1/cancel')).toHaveLength(1);
  });

  it('takes no payment when the server cannot verify receipts', async () => {
    const { gateway, mockPurchase } = createGateway();
    publicApiMock
      .onGet('/products')
      .reply(200, { ...productListFixture, isPaymentAvailable: false });

    await expect(gateway.buy('single', 2)).rejects.toMatchObject({
      reason: 'unavailable',
    });

    expect(mockPurchase).not.toHaveBeenCalled();
  });

  it('repeats the Idempotency-Key only after a lost response', async () => {
    const { gateway } = createGateway();
    privateApiMock.onPost('/orders').timeout();
    await expect(gateway.buy('single', 2)).rejects.toMatchObject({
      kind: 'timeout',
    });
    privateApiMock.onPost('/orders').reply(201, pendingOrder);

    await gateway.buy('single', 2);
    await gateway.buy('single', 2);

    const [lostKey, retriedKey, nextKey] = privateApiMock.history.post
      .filter(request => request.url === '/orders')
      .map(request => request.headers?.['idempotency-key']);
    expect(retriedKey).toBe(lostKey);
    expect(nextKey).not.toBe(lostKey);
  });
});

describe('submitUnfinishedTransactions', () => {
  it('continues after a transaction that the server refuses', async () => {
    const { gateway, billingClient } = createGateway();
    const [product] = productListFixture.products;
    await billingClient.purchase({ orderId: 'other-user', product, qty: 1 });
    await billingClient.purchase({ orderId: 'o1', product, qty: 2 });

    await gateway.submitUnfinishedTransactions();

    expect(await billingClient.listUnfinishedTransactions()).toMatchObject([
      { orderId: 'other-user' },
    ]);
  });
});

describe('cancelAbandonedOrders', () => {
  async function openPaymentSheet() {
    const context = createGateway();
    context.mockPurchase.mockReturnValueOnce(new Promise(() => {}));

    context.gateway.buy('single', 2);
    await jest.advanceTimersByTimeAsync(0);
    return context;
  }

  function listCancellations() {
    return listPostedBodies('/orders/o1/cancel');
  }

  it('cancels, once, an order whose sheet was open before a restart', async () => {
    const { billingClient } = await openPaymentSheet();
    const restartedGateway = createPaymentGateway(billingClient);

    await restartedGateway.cancelAbandonedOrders();
    await restartedGateway.cancelAbandonedOrders();

    expect(listCancellations()).toEqual([{ reason: 'cancelled' }]);
  });

  it('keeps an order whose sheet is still open', async () => {
    const { gateway } = await openPaymentSheet();

    await gateway.cancelAbandonedOrders();

    expect(listCancellations()).toEqual([]);
  });

  it('keeps an order that was paid while the app was not running', async () => {
    const { billingClient, mockPurchase } = await openPaymentSheet();
    await billingClient.purchase(mockPurchase.mock.calls[0][0]);

    await createPaymentGateway(billingClient).cancelAbandonedOrders();

    expect(listCancellations()).toEqual([]);
  });

  it('keeps an order that the store deferred before a restart', async () => {
    const { gateway, billingClient } = createGateway();
    setFakePaymentOutcome('settleLate');
    gateway.buy('single', 2);
    await jest.advanceTimersByTimeAsync(0);

    await createPaymentGateway(billingClient).cancelAbandonedOrders();

    expect(listCancellations()).toEqual([]);
  });

  it('cancels, after a restart, an order whose response was lost', async () => {
    const { gateway, billingClient } = createGateway();
    privateApiMock.onPost('/orders').timeout();
    await expect(gateway.buy('single', 2)).rejects.toThrow('timeout');
    privateApiMock.onPost('/orders').reply(201, pendingOrder);

    await createPaymentGateway(billingClient).cancelAbandonedOrders();

    expect(listCancellations()).toEqual([{ reason: 'cancelled' }]);
  });

  it("does not repeat another user's lost order request", async () => {
    const { gateway } = createGateway();
    privateApiMock.onPost('/orders').timeout();
    await expect(gateway.buy('single', 2)).rejects.toThrow('timeout');
    startSession({ token: 'other-token', userId: 'other-user' });

    await gateway.cancelAbandonedOrders();

    expect(listPostedBodies('/orders')).toHaveLength(1);
  });

  it('repeats a lost cancellation with its reason', async () => {
    const { gateway } = createGateway();
    setFakePaymentOutcome('refuse');
    privateApiMock.onPost('/orders/o1/cancel').networkError();
    await gateway.buy('single', 2);

    await gateway.cancelAbandonedOrders();

    expect(listCancellations()).toEqual([
      { reason: 'refused' },
      { reason: 'refused' },
    ]);
  });

  it('does not repeat the cancellation of an unknown order', async () => {
    const { gateway } = createGateway();
    setFakePaymentOutcome('cancel');
    privateApiMock
      .onPost('/orders/o1/cancel')
      .reply(404, { code: 'order_not_found' });
    await gateway.buy('single', 2);

    await gateway.cancelAbandonedOrders();

    expect(listCancellations()).toHaveLength(1);
  });
});
