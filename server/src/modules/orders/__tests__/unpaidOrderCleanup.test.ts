import { eq } from 'drizzle-orm';
import { expect, it } from 'vitest';
import { createTestDatabase } from '../../../../test/testDatabase.js';
import { createTicketingApi } from '../../../../test/ticketingApi.js';
import { orders } from '../../../db/schema/orders.js';

const { database } = await createTestDatabase();
const DAY_MS = 24 * 60 * 60_000;

it("keeps a user's 100 newest unpaid orders", async () => {
  const api = await createTicketingApi(database);
  const { userId } = api.user;
  const createdAt = new Date('2027-01-11T06:00:00Z');
  await database
    .insert(orders)
    .values(
      Array(100).fill({ userId, totalCents: 150, currency: 'EUR', createdAt }),
    );

  const { order } = await api.createOrder();

  await api.get(`/orders/${order.id}`).expect(200);
  expect(await database.$count(orders, eq(orders.userId, userId))).toBe(100);
});

it("deletes another user's unpaid order after 30 days, and keeps a paid one", async () => {
  const api = await createTicketingApi(database);
  await api.createOrder();
  const { orderId } = await api.buyTicket();
  const otherApi = await createTicketingApi(database);
  otherApi.clock.advanceTime(30 * DAY_MS + 1);

  await otherApi.createOrder();

  const { body } = await api.get('/orders');
  expect(body.orders).toMatchObject([{ id: orderId }]);
});

it('settles a receipt whose order was deleted', async () => {
  const api = await createTicketingApi(database);
  const { order, receipt } = await api.createOrder();
  api.clock.advanceTime(31 * DAY_MS);
  await api.createOrder();

  await api.submitReceipt(order.id, receipt).expect(200);

  expect(await api.listTickets()).toHaveLength(1);
});
