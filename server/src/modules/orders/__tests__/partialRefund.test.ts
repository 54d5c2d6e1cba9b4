import { expect, it } from 'vitest';
import { createAppStoreApi } from '../../../../test/appStoreApi.js';
import { createTestDatabase } from '../../../../test/testDatabase.js';
import { refundOrder } from '../refund.js';

const { database } = await createTestDatabase();
const NOW = new Date('2027-01-12T07:00:00Z');
const REVOCATION = { revocationDate: Date.parse('2021-05-01T00:00:00Z') };

/** A paid order of three tickets, whose first has one activation. */
async function createPartlyUsedOrder(productId = 'single') {
  const api = await createAppStoreApi(database);
  const { order } = await api.createOrder(productId, 3);
  const transaction = {
    appAccountToken: order.id,
    productId: `app.rivelac.${productId}`,
    quantity: 3,
  };
  await api.submitReceipt(order.id, await api.signTransaction(transaction));
  const ticketIds = (await api.listTickets()).map(ticket => ticket.id);
  await api.activateTicket(ticketIds[0]);

  return {
    api,
    orderId: order.id,
    transaction,
    ticketIds,
    refundUnused: () =>
      refundOrder(database, order.id, NOW, { isPartialAllowed: true }),
    listStates: async () =>
      (await api.listTickets()).map(ticket => ticket.state),
    fetchOrder: async () => (await api.get(`/orders/${order.id}`)).body,
  };
}

it('voids the unused tickets and states their price', async () => {
  const { refundUnused, listStates } = await createPartlyUsedOrder();

  const { amountCents } = await refundUnused();

  expect(amountCents).toBe(300);
  expect(await listStates()).toEqual(['active', 'refunded', 'refunded']);
});

it('leaves the order paid, with the refunded amount', async () => {
  const { refundUnused, fetchOrder } = await createPartlyUsedOrder();

  await refundUnused();

  expect(await fetchOrder()).toMatchObject({
    status: 'paid',
    totalCents: 450,
    refundedCents: 300,
  });
});

it('keeps a partly used multi-trip ticket with its trips', async () => {
  const { api, refundUnused } = await createPartlyUsedOrder('multi');

  const { amountCents } = await refundUnused();

  expect(amountCents).toBe(2400);
  expect((await api.listTickets())[0]).toMatchObject({
    state: 'unused',
    tripsLeft: 9,
  });
});

it('lists only the refunded tickets for verifiers, also after the account is deleted', async () => {
  const { api, ticketIds, refundUnused } = await createPartlyUsedOrder();
  await refundUnused();

  await api.deleteAccount();

  const refundedIds = await api.listRefundedTicketIds();
  expect(ticketIds.map(id => refundedIds.includes(id))).toEqual([
    false,
    true,
    true,
  ]);
});

it('is suggested, and not made, without isPartialAllowed', async () => {
  const { orderId, listStates } = await createPartlyUsedOrder();

  await expect(refundOrder(database, orderId, NOW)).rejects.toThrow(
    'Add --unused to refund only its unused tickets (2 of 3).',
  );
  expect(await listStates()).toEqual(['active', 'unused', 'unused']);
});

it('refuses a second run', async () => {
  const { refundUnused } = await createPartlyUsedOrder();
  await refundUnused();

  await expect(refundUnused()).rejects.toThrow('are already refunded');
});

it('refunds the whole order when no ticket is used', async () => {
  const api = await createAppStoreApi(database);
  await api.submitTransaction();

  await refundOrder(database, api.order.id, NOW, { isPartialAllowed: true });

  expect((await api.get(`/orders/${api.order.id}`)).body).toMatchObject({
    status: 'refunded',
    refundedCents: 150,
  });
});

it('records an offline activation that arrives later, and keeps its ticket refunded', async () => {
  const { api, ticketIds, refundUnused } = await createPartlyUsedOrder();
  await refundUnused();

  await api.activateTicket(ticketIds[1]).expect(200);

  expect((await api.listTickets())[1]).toMatchObject({
    state: 'refunded',
    activations: [{ activationIndex: 0 }],
  });
});

it("counts a later store refund as the order's total, once", async () => {
  const { api, transaction, refundUnused, fetchOrder } =
    await createPartlyUsedOrder();
  await refundUnused();

  await api.sendNotification('REFUND', { ...transaction, ...REVOCATION });

  expect(await fetchOrder()).toMatchObject({
    status: 'refunded',
    refundedCents: 450,
  });
});

it('stays when the store reverses its own refund', async () => {
  const { api, transaction, refundUnused, listStates } =
    await createPartlyUsedOrder();
  await refundUnused();
  await api.sendNotification('REFUND', { ...transaction, ...REVOCATION });

  await api.sendNotification('REFUND_REVERSED', transaction);

  expect(await listStates()).toEqual(['active', 'refunded', 'refunded']);
});
