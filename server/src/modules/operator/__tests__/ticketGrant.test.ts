import { generateKeyPairSync } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { createAppStoreApi } from '../../../../test/appStoreApi.js';
import { dumpDatabase } from '../../../../test/databaseDump.js';
import {
  createSignedInDevice,
  createSignedInUser,
} from '../../../../test/signedInUser.js';
import { createTestDatabase } from '../../../../test/testDatabase.js';
import { createGrantContext } from '../../../../test/grantContext.js';
import { devices } from '../../../db/schema/devices.js';
import { receiptMails } from '../../../db/schema/receiptMails.js';
import { refundOrder } from '../../orders/refund.js';
import { getPublishedSigner } from '../../tickets/signingKeys.js';
import { resetTransferLimit, revokeSessions } from '../accountActions.js';
import { settleUnmatchedPayment } from '../paymentSettlement.js';
import { grantTickets } from '../ticketGrant.js';

const { database } = await createTestDatabase();
const DAY_MS = 24 * 60 * 60_000;
const REVOCATION = { revocationDate: Date.parse('2021-05-01T00:00:00Z') };

function grantProduct(api, productId = 'single', qty = 1) {
  return grantTickets(createGrantContext(api), api.user.userId, {
    productId,
    qty,
  });
}

async function settleTestPayment(
  api,
  userId = api.user.userId,
  requestedItem?,
) {
  const { paymentRef } = await api.findPayment();
  return settleUnmatchedPayment(
    createGrantContext(api),
    userId,
    paymentRef,
    requestedItem,
  );
}

describe('grantTickets', () => {
  it('queues no receipt mail', async () => {
    const { id } = await grantProduct(await createAppStoreApi(database));

    expect(
      await database.$count(receiptMails, eq(receiptMails.orderId, id)),
    ).toBe(0);
  });

  it("puts the tickets in the wallet, bound to the rider's device", async () => {
    const api = await createAppStoreApi(database);

    await grantProduct(api, 'MULTI', 2);

    const expectedTicket = {
      productId: 'multi',
      state: 'unused',
      tripsLeft: 10,
      devicePublicKey: api.user.publicKey,
    };
    expect(await api.listTickets()).toMatchObject([
      expectedTicket,
      expectedTicket,
    ]);
  });

  it('shows a free order in the purchase history', async () => {
    const api = await createAppStoreApi(database);

    const { id } = await grantProduct(api);

    expect((await api.get(`/orders/${id}`)).body).toMatchObject({
      status: 'paid',
      isGranted: true,
      totalCents: 0,
    });
  });

  it('chooses the device that was used last', async () => {
    const api = await createAppStoreApi(database);
    api.clock.advanceTime(DAY_MS);
    const newDevice = await createSignedInDevice(api, api.user.userId);

    await grantProduct(api);

    expect(await api.listTickets()).toMatchObject([
      { devicePublicKey: newDevice.publicKey },
    ]);
  });

  it('refuses an account whose only device is signed out', async () => {
    const api = await createAppStoreApi(database);
    await revokeSessions(database, api.user.userId, api.clock.getCurrentTime());

    await expect(grantProduct(api)).rejects.toThrow('has no signed-in phone');
  });

  it('lists the products for an unknown id', async () => {
    const api = await createAppStoreApi(database);

    await expect(grantProduct(api, 'week')).rejects.toThrow(
      'No product has the id "week". Products: single, multi.',
    );
  });

  it('outlives the cleanup of unpaid orders', async () => {
    const api = await createAppStoreApi(database);
    await grantProduct(api);
    api.clock.advanceTime(31 * DAY_MS);

    await api.createOrder();

    expect(await api.listTickets()).toHaveLength(1);
  });

  it('makes an order that no receipt can settle', async () => {
    const api = await createAppStoreApi(database);
    const { id } = await grantProduct(api);

    await api
      .submitReceipt(id, await api.signTransaction({ appAccountToken: id }))
      .expect(202);

    expect((await api.get(`/orders/${id}`)).body).toMatchObject({
      status: 'paid',
      paymentRef: null,
    });
  });

  it('is undone by a refund of nothing', async () => {
    const api = await createAppStoreApi(database);
    const { id } = await grantProduct(api);

    const refund = await refundOrder(database, id, api.clock.getCurrentTime());

    expect(refund.amountCents).toBe(0);
    expect(await api.listTickets()).toMatchObject([{ state: 'refunded' }]);
  });
});

describe('getPublishedSigner', () => {
  it('refuses a key that no server has published', async () => {
    const { privateKey } = generateKeyPairSync('ed25519');

    await expect(getPublishedSigner(database, privateKey)).rejects.toThrow(
      'not among the published keys',
    );
  });
});

describe('settleUnmatchedPayment', () => {
  async function createApiWithMismatchedPayment() {
    const api = await createAppStoreApi(database);
    await api.submitTransaction({ quantity: 2 });
    return api;
  }

  it('issues what was paid for, as a sale', async () => {
    const api = await createApiWithMismatchedPayment();

    const { id } = await settleTestPayment(api);

    expect(await api.listTickets()).toHaveLength(2);
    expect((await api.get(`/orders/${id}`)).body).toMatchObject({
      status: 'paid',
      totalCents: 300,
      isGranted: false,
    });
    expect(await api.findPayment()).toMatchObject({ unmatchedReason: null });
  });

  it('queues a receipt mail', async () => {
    const { id } = await settleTestPayment(
      await createApiWithMismatchedPayment(),
    );

    expect(
      await database.$count(receiptMails, eq(receiptMails.orderId, id)),
    ).toBe(1);
  });

  it("pays the receipt's own order when it has the paid items", async () => {
    const api = await createAppStoreApi(database);
    await database.delete(devices).where(eq(devices.userId, api.user.userId));
    await api.sendNotification('ONE_TIME_CHARGE');
    await createSignedInDevice(api, api.user.userId);

    expect((await settleTestPayment(api)).id).toBe(api.order.id);
  });

  it('refuses a test purchase on a production server', async () => {
    const api = await createAppStoreApi(database);
    await api.submitTransaction({ environment: 'Sandbox' });

    await expect(settleTestPayment(api)).rejects.toThrow('is a test purchase');
  });

  it("gives a deleted account's payment to a new account", async () => {
    const api = await createAppStoreApi(database);
    await api.deleteAccount();
    await api.sendNotification('ONE_TIME_CHARGE');
    const newUser = await createSignedInUser(api);

    await settleTestPayment(api, newUser.userId);

    expect(await api.createSessionClient(newUser).listTickets()).toHaveLength(
      1,
    );
  });

  it('issues nothing more when the receipt arrives again', async () => {
    const api = await createApiWithMismatchedPayment();
    await settleTestPayment(api);

    await api.submitTransaction({ quantity: 2 });

    expect(await api.listTickets()).toHaveLength(2);
  });

  it('settles once when two operators run it together', async () => {
    const api = await createApiWithMismatchedPayment();

    const results = await Promise.allSettled([
      settleTestPayment(api),
      settleTestPayment(api),
    ]);

    expect(results.map(result => result.status).sort()).toEqual([
      'fulfilled',
      'rejected',
    ]);
    expect(await api.listTickets()).toHaveLength(2);
  });

  it('lets a later store refund void the tickets', async () => {
    const api = await createApiWithMismatchedPayment();
    await settleTestPayment(api);

    await api.sendNotification('REFUND', { quantity: 2, ...REVOCATION });

    expect(await api.listTickets()).toMatchObject([
      { state: 'refunded' },
      { state: 'refunded' },
    ]);
  });

  it('refuses a payment that the store has refunded', async () => {
    const api = await createAppStoreApi(database);
    await api.sendNotification('REFUND', REVOCATION);

    await expect(settleTestPayment(api)).rejects.toThrow(
      'The store has refunded',
    );
  });

  it("refuses another account's payment", async () => {
    const api = await createApiWithMismatchedPayment();
    const otherUser = await createSignedInUser(api);

    await expect(settleTestPayment(api, otherUser.userId)).rejects.toThrow(
      'belongs to another account',
    );
  });

  it('asks for a product when the paid one is not sold', async () => {
    const api = await createAppStoreApi(database);
    await api.submitTransaction({ productId: 'app.rivelac.week' });

    await expect(settleTestPayment(api)).rejects.toThrow(
      'does not sell app.rivelac.week',
    );
  });

  it('issues the requested product in place of the paid one', async () => {
    const api = await createAppStoreApi(database);
    await api.submitTransaction({ productId: 'app.rivelac.week' });

    await settleTestPayment(api, api.user.userId, {
      productId: 'multi',
      qty: 1,
    });

    expect(await api.listTickets()).toMatchObject([{ productId: 'multi' }]);
  });
});

it('keeps the audit events of a deleted account without its data', async () => {
  const api = await createAppStoreApi(database);
  const { userId, email, publicKey } = api.user;
  const now = api.clock.getCurrentTime();
  await api.submitTransaction({ quantity: 2 });
  await settleTestPayment(api);
  const { id: orderId } = await grantProduct(api);
  await refundOrder(database, orderId, now);
  await resetTransferLimit(database, userId, now);
  await revokeSessions(database, userId, now);

  await api.deleteAccount();

  const dump = await dumpDatabase(database);
  expect(
    [userId, email, publicKey].filter(value =>
      JSON.stringify(dump).includes(value),
    ),
  ).toEqual([]);
  expect(dump.audit_events).toContainEqual(
    expect.objectContaining({
      command: 'refund-order',
      details: { orderId, amountCents: 0, ticketCount: 1 },
    }),
  );
});
