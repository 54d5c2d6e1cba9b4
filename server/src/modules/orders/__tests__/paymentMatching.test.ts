import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { createAppStoreApi } from '../../../../test/appStoreApi.js';
import { createSignedInUser } from '../../../../test/signedInUser.js';
import { createTestDatabase } from '../../../../test/testDatabase.js';
import { orders } from '../../../db/schema/orders.js';
import { users } from '../../../db/schema/users.js';

const { database } = await createTestDatabase();

it("stores the price and currency of another country's store", async () => {
  const api = await createAppStoreApi(database);

  const { body } = await api.submitTransaction({
    price: 1600,
    currency: 'CHF',
  });

  expect(body).toMatchObject({
    status: 'paid',
    charge: { totalCents: 160, currency: 'CHF' },
  });
});

it('issues the tickets of a transaction without an order id', async () => {
  const api = await createAppStoreApi(database);

  await api.submitTransaction({ appAccountToken: undefined });

  expect(await api.listTickets()).toHaveLength(1);
});

it('names on its order a payment that is kept for support', async () => {
  const api = await createAppStoreApi(database);
  const { body: payment } = await api.submitTransaction({ quantity: 2 });

  const { body } = await api.get(`/orders/${api.order.id}`);

  expect(body).toMatchObject({
    status: 'failed',
    unmatchedPaymentRef: payment.paymentRef,
  });
});

it('no longer names an unmatched payment once the store has refunded it', async () => {
  const api = await createAppStoreApi(database);
  await api.submitTransaction({ quantity: 2 });

  await api.sendNotification('REFUND', {
    quantity: 2,
    revocationDate: Date.parse('2021-05-01'),
  });

  expect((await api.get(`/orders/${api.order.id}`)).body).not.toHaveProperty(
    'unmatchedPaymentRef',
  );
});

describe('a receipt whose order is missing after a restore', () => {
  it('recreates the order under the same id', async () => {
    const api = await createAppStoreApi(database);
    await database.delete(orders).where(eq(orders.id, api.order.id));

    const { body } = await api.submitTransaction({ quantity: 2 });

    expect(body).toMatchObject({ id: api.order.id, totalCents: 300 });
    expect(await api.listTickets()).toHaveLength(2);
  });

  it('is kept for support when its product is unknown', async () => {
    const api = await createAppStoreApi(database);
    await database.delete(orders).where(eq(orders.id, api.order.id));

    const { status } = await api.submitTransaction({ productId: 'annual' });

    expect(status).toBe(202);
    expect(await api.findPayment()).toMatchObject({
      userId: api.user.userId,
      items: [{ storeProductId: 'annual', qty: 1 }],
      priceMilliunits: 1500,
      currency: 'EUR',
      unmatchedReason: 'product_not_found',
    });
  });
});

describe('a payment of a deleted account', () => {
  it('gives its tickets to the account that submits the receipt', async () => {
    const api = await createAppStoreApi(database);
    await api.deleteAccount();
    const newUser = api.createSessionClient(await createSignedInUser(api));

    await newUser.submitReceipt(api.order.id, await api.signTransaction());

    expect(await newUser.listTickets()).toHaveLength(1);
  });

  it('gives no tickets again once it has settled an order', async () => {
    const api = await createAppStoreApi(database);
    await api.submitTransaction();
    await api.deleteAccount();
    const newUser = api.createSessionClient(await createSignedInUser(api));

    await newUser
      .submitReceipt(api.order.id, await api.signTransaction())
      .expect(202);

    expect(await newUser.listTickets()).toEqual([]);
  });

  it('is kept for support when only the provider reports it', async () => {
    const api = await createAppStoreApi(database);
    await api.deleteAccount();

    await api.sendNotification('ONE_TIME_CHARGE');

    expect(await api.findPayment()).toMatchObject({
      unmatchedReason: 'owner_not_found',
    });
  });
});

describe('a sandbox payment on a Production server', () => {
  it('issues tickets to a listed account', async () => {
    const api = await createAppStoreApi(database, ['review@example.org']);
    await database
      .update(users)
      .set({ email: 'review@example.org' })
      .where(eq(users.id, api.user.userId));

    await api.submitTransaction({ environment: 'Sandbox' });

    expect(await api.listTickets()).toHaveLength(1);
  });

  it('issues no ticket to another account', async () => {
    const api = await createAppStoreApi(database, ['review@example.org']);

    const { status } = await api.submitTransaction({ environment: 'Sandbox' });

    expect(status).toBe(202);
    expect(await api.listTickets()).toEqual([]);
  });

  it("ends the other account's pending order", async () => {
    const api = await createAppStoreApi(database);

    await api.submitTransaction({ environment: 'Sandbox' });

    const { body } = await api.get(`/orders/${api.order.id}`);
    expect(body.status).toBe('failed');
  });
});
