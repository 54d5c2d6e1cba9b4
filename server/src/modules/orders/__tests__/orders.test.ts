import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { sendConcurrentRequests } from '../../../../test/concurrentRequests.js';
import { createSignedInUser } from '../../../../test/signedInUser.js';
import { createTestClient } from '../../../../test/testClient.js';
import { createTestDatabase } from '../../../../test/testDatabase.js';
import { createTicketingApi } from '../../../../test/ticketingApi.js';
import { orders } from '../../../db/schema/orders.js';
import { tickets } from '../../../db/schema/tickets.js';
import { createAccountRouter } from '../../account/routes.js';
import { selectOrders } from '../orderQueries.js';

const { database } = await createTestDatabase();

describe('POST /orders', () => {
  it('prices the items on the server', async () => {
    const api = await createTicketingApi(database);

    const { body } = await api.post('/orders', {
      items: [
        { productId: 'single', qty: 2, priceCents: 1 },
        { productId: 'multi', qty: 1 },
      ],
      totalCents: 1,
    });

    expect(body).toMatchObject({
      status: 'pending',
      totalCents: 1500,
      currency: 'EUR',
      paymentRef: null,
    });
  });

  it('issues no ticket before the payment', async () => {
    const api = await createTicketingApi(database);

    await api.createOrder();

    expect(await api.listTickets()).toEqual([]);
  });

  it.each([0, 11, 1.5, '2'])('refuses the qty %j', async qty => {
    const api = await createTicketingApi(database);

    const { body } = await api.post('/orders', {
      items: [{ productId: 'single', qty }],
    });

    expect(body).toMatchObject({
      status: 400,
      detail: expect.stringContaining('items.0.qty'),
    });
  });

  it('refuses a product that is listed twice', async () => {
    const api = await createTicketingApi(database);
    const item = { productId: 'single', qty: 10 };

    const { body } = await api.post('/orders', { items: [item, item] });

    expect(body.detail).toBe('items: each productId must appear once');
  });

  it('refuses an unknown product', async () => {
    const api = await createTicketingApi(database);

    const { body } = await api.post('/orders', {
      items: [{ productId: 'annual', qty: 1 }],
    });

    expect(body).toMatchObject({ status: 422, code: 'product_not_found' });
  });

  it('creates one order for concurrent requests with the same Idempotency-Key', async () => {
    const api = await createTicketingApi(database);
    const items = [{ productId: 'single', qty: 1 }];

    const statusCounts = await sendConcurrentRequests(database, 5, () =>
      api.post('/orders', { items }).set('Idempotency-Key', 'key-1'),
    );

    expect(statusCounts).toEqual({ 201: 5 });
    expect((await api.get('/orders')).body.orders).toHaveLength(1);
  });

  it('refuses an Idempotency-Key that was used with other items', async () => {
    const api = await createTicketingApi(database);
    const postOrder = (qty: number) =>
      api
        .post('/orders', { items: [{ productId: 'single', qty }] })
        .set('Idempotency-Key', 'key-1');
    await postOrder(1);

    const { body } = await postOrder(2);

    expect(body.code).toBe('idempotency_key_reused');
  });
});

describe('GET /orders', () => {
  it('lists every order once across pages, newest first', async () => {
    const api = await createTicketingApi(database);
    const expectedIds: string[] = [];
    for (let orderIndex = 0; orderIndex < 52; orderIndex++) {
      api.clock.advanceTime(1000);
      expectedIds.unshift((await api.createOrder()).order.id);
    }

    const { body: firstPage } = await api.get('/orders');
    const { body: lastPage } = await api.get(
      `/orders?cursor=${firstPage.nextCursor}`,
    );

    expect(
      [...firstPage.orders, ...lastPage.orders].map(order => order.id),
    ).toEqual(expectedIds);
    expect(lastPage.nextCursor).toBeNull();
  });

  it("hides another user's order", async () => {
    const api = await createTicketingApi(database);
    const { order } = await api.createOrder();
    const otherUser = api.createSessionClient(await createSignedInUser(api));

    expect((await otherUser.get('/orders')).body.orders).toEqual([]);
    expect((await otherUser.get(`/orders/${order.id}`)).body.code).toBe(
      'order_not_found',
    );
  });
});

describe('POST /orders/:id/cancel', () => {
  it('stores a pending order as failed, with the reason', async () => {
    const api = await createTicketingApi(database);
    const { order } = await api.createOrder();

    const { body } = await api.post(`/orders/${order.id}/cancel`, {
      reason: 'refused',
    });

    expect(body).toMatchObject({ status: 'failed', failureReason: 'refused' });
  });

  it('leaves a paid order unchanged', async () => {
    const api = await createTicketingApi(database);
    const { orderId } = await api.buyTicket();

    const { body } = await api.post(`/orders/${orderId}/cancel`);

    expect(body).toMatchObject({ status: 'paid', failureReason: null });
  });

  it("leaves another user's order unchanged", async () => {
    const api = await createTicketingApi(database);
    const { order } = await api.createOrder();
    const otherUser = api.createSessionClient(await createSignedInUser(api));

    await otherUser.post(`/orders/${order.id}/cancel`).expect(404);

    expect((await api.get(`/orders/${order.id}`)).body.status).toBe('pending');
  });
});

describe('account deletion', () => {
  it('keeps the order and its total, with no link to the user', async () => {
    const api = await createTicketingApi(database);
    const ticket = await api.buyTicket('multi');
    await api.activateTicket(ticket.id);

    await createTestClient(createAccountRouter(api))
      .delete('/account')
      .set(api.user.headers)
      .expect(204);

    expect(
      await selectOrders(database, eq(orders.id, ticket.orderId)),
    ).toMatchObject([
      {
        userId: null,
        status: 'paid',
        totalCents: 1200,
        items: [{ productId: 'multi', qty: 1 }],
      },
    ]);
    expect(
      await database.$count(tickets, eq(tickets.orderId, ticket.orderId)),
    ).toBe(0);
  });
});
