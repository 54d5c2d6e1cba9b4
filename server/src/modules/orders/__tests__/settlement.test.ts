import { describe, expect, it } from 'vitest';
import {
  createFakeReceipt,
  fakeReceiptVerifier,
} from '../../../../dev/billing/fakeReceipts.js';
import { sendConcurrentRequests } from '../../../../test/concurrentRequests.js';
import {
  createSignedInUser,
  createTestSession,
} from '../../../../test/signedInUser.js';
import { createTestDatabase } from '../../../../test/testDatabase.js';
import { createTicketingApi } from '../../../../test/ticketingApi.js';

const { database } = await createTestDatabase();

describe('POST /orders/:id/payment', () => {
  it('marks the order paid and issues qty unused tickets', async () => {
    const api = await createTicketingApi(database);
    const { order, receipt } = await api.createOrder('single', 2);

    const { body } = await api.submitReceipt(order.id, receipt);

    const expectedTicket = {
      state: 'unused',
      tripsLeft: 1,
      devicePublicKey: api.user.publicKey,
    };
    expect(body.status).toBe('paid');
    expect(await api.listTickets()).toMatchObject([
      expectedTicket,
      expectedTicket,
    ]);
  });

  it('issues the tickets once for 20 concurrent submissions', async () => {
    const api = await createTicketingApi(database);
    const { order, receipt } = await api.createOrder('single', 2);

    const statusCounts = await sendConcurrentRequests(database, 20, () =>
      api.submitReceipt(order.id, receipt),
    );

    expect(statusCounts).toEqual({ 200: 20 });
    expect(await api.listTickets()).toHaveLength(2);
  });

  it('refuses a receipt that is submitted for another order', async () => {
    const api = await createTicketingApi(database);
    const { receipt } = await api.createOrder();
    const { order } = await api.createOrder();

    const { body } = await api.submitReceipt(order.id, receipt);

    expect(body).toMatchObject({ status: 422, code: 'invalid_receipt' });
    expect(await api.listTickets()).toEqual([]);
  });

  it.each([
    ['product', { storeProductId: 'app.rivelac.single' }],
    ['quantity', { qty: 1 }],
  ])(
    'issues no ticket for a receipt of another %s',
    async (_field, overrides) => {
      const api = await createTicketingApi(database);
      const { order } = await api.createOrder('multi', 2);
      const receipt = createFakeReceipt({
        orderId: order.id,
        storeProductId: 'app.rivelac.multi',
        qty: 2,
        ...overrides,
      });

      await api.submitReceipt(order.id, receipt).expect(202);

      expect(await api.listTickets()).toEqual([]);
    },
  );

  it('issues no ticket for a receipt that covers one of two items', async () => {
    const api = await createTicketingApi(database);
    const { body: order } = await api.post('/orders', {
      items: [
        { productId: 'single', qty: 1 },
        { productId: 'multi', qty: 1 },
      ],
    });
    const receipt = createFakeReceipt({
      orderId: order.id,
      storeProductId: 'app.rivelac.single',
      qty: 1,
    });

    await api.submitReceipt(order.id, receipt).expect(202);

    expect(await api.listTickets()).toEqual([]);
  });

  it('refuses a payment that has settled another order', async () => {
    const api = await createTicketingApi(database, {
      ...fakeReceiptVerifier,
      verifyReceipt: async receipt => ({
        ...(await fakeReceiptVerifier.verifyReceipt(receipt)),
        paymentRef: 'constant',
      }),
    });
    await api.buyTicket();
    const { order, receipt } = await api.createOrder();

    const { body } = await api.submitReceipt(order.id, receipt);

    expect(body.code).toBe('receipt_already_used');
    expect(await api.listTickets()).toHaveLength(1);
  });

  it('issues the tickets of a second payment under a new order', async () => {
    const api = await createTicketingApi(database);
    const { orderId } = await api.buyTicket();
    const receipt = createFakeReceipt({
      orderId,
      storeProductId: 'app.rivelac.single',
      qty: 1,
    });

    const { body } = await api.submitReceipt(orderId, receipt);
    await api.submitReceipt(orderId, receipt).expect(200);

    expect(body).toMatchObject({ status: 'paid', totalCents: 150 });
    expect(body.id).not.toBe(orderId);
    expect(await api.listTickets()).toHaveLength(2);
  });

  it("issues the tickets to the order's owner when another user submits the receipt", async () => {
    const api = await createTicketingApi(database);
    const { order, receipt } = await api.createOrder();
    const otherUser = api.createSessionClient(await createSignedInUser(api));

    await otherUser.submitReceipt(order.id, receipt).expect(202);

    expect(await otherUser.listTickets()).toEqual([]);
    expect(await api.listTickets()).toMatchObject([
      { orderId: order.id, devicePublicKey: api.user.publicKey },
    ]);
  });

  it('settles a cancelled order when its receipt arrives days later', async () => {
    const api = await createTicketingApi(database);
    const { order, receipt } = await api.createOrder();
    await api.post(`/orders/${order.id}/cancel`);
    api.clock.setTime('2027-01-20T07:00:00Z');

    const { body } = await api.submitReceipt(order.id, receipt);

    expect(body).toMatchObject({ status: 'paid', failureReason: null });
    expect(await api.listTickets()).toHaveLength(1);
  });

  it('leaves the order pending when the tickets cannot be issued', async () => {
    const api = await createTicketingApi(database);
    const { order, receipt } = await api.createOrder();
    const keylessSession = api.createSessionClient(
      await createTestSession(api, api.user.userId),
    );

    const { body } = await keylessSession.submitReceipt(order.id, receipt);

    expect(body.code).toBe('device_not_registered');
    expect((await api.get(`/orders/${order.id}`)).body.status).toBe('pending');
  });

  it('issues the product as it was ordered after the region has changed it', async () => {
    const api = await createTicketingApi(database);
    const { order, receipt } = await api.createOrder('multi');
    Object.assign(api.region.products[1], {
      name: { en: '5 trips', fr: '5 voyages' },
      priceCents: 900,
      trips: 5,
      validityMin: 30,
    });

    const { body } = await api.submitReceipt(order.id, receipt);

    expect(body.items).toMatchObject([
      { productName: '10-trip ticket', priceCents: 1200 },
    ]);
    expect(await api.listTickets()).toMatchObject([
      { productName: '10-trip ticket', trips: 10, validityMin: 60 },
    ]);
  });

  it('refuses every receipt when no verifier is configured', async () => {
    const api = await createTicketingApi(database, null);
    const { order, receipt } = await api.createOrder();

    const { body } = await api.submitReceipt(order.id, receipt);

    expect(body.detail).toBe(
      'receipt is not valid: no payment provider is configured',
    );
  });
});
