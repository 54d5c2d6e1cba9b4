import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { createAppStoreApi } from '../../../../test/appStoreApi.js';
import { createTestDatabase } from '../../../../test/testDatabase.js';
import { createTicketingApi } from '../../../../test/ticketingApi.js';
import { orders } from '../../../db/schema/orders.js';
import {
  resolveOrderId,
  resolveReference,
  resolveUser,
} from '../referenceResolution.js';
import { getUserReport } from '../userReport.js';

const { database } = await createTestDatabase();
const NOW = new Date('2027-01-11T08:00:00Z');

const buyer = await createAppStoreApi(database);
await buyer.submitTransaction({ transactionId: '2000000123456789' });
const [ticket] = await buyer.listTickets();

async function findReport(reference: string) {
  return getUserReport(
    database,
    await resolveReference(database, reference),
    NOW,
  );
}

async function insertPendingOrder(id: string) {
  const { user } = await createTicketingApi(database);
  await database.insert(orders).values({
    id,
    userId: user.userId,
    totalCents: 150,
    currency: 'EUR',
    createdAt: NOW,
  });
  return user;
}

describe('resolveUser', () => {
  it.each([
    ['an address in capitals', ` ${buyer.user.email.toUpperCase()} `],
    ['an address copied from a mail header', `<${buyer.user.email}>`],
    ['an order reference in capitals', ticket.orderId.toUpperCase()],
    ['the start of an order reference', ticket.orderId.slice(0, 8)],
    ['a ticket id', ticket.id],
    [
      'a dictated ticket number',
      `#${ticket.id.slice(0, 3)} ${ticket.id.slice(3, 6)}`.toUpperCase(),
    ],
    ['a store transaction', '2000 0001 2345 6789'],
    ['a store transaction with its provider', 'app-store:2000000123456789'],
  ])('accepts %s', async (_, reference) => {
    expect(await resolveUser(database, reference)).toEqual({
      id: buyer.user.userId,
      email: buyer.user.email,
    });
  });

  it.each([
    ['nobody@example.org', 'No account has the address'],
    ['%@example.org', 'No account has the address'],
    [ticket.orderId.slice(0, 5), 'Nothing matches'],
    ["'; drop table users; --", 'Nothing matches'],
    [' ', 'Nothing matches'],
  ])('refuses "%s"', async (reference, expectedMessage) => {
    await expect(resolveUser(database, reference)).rejects.toThrow(
      expectedMessage,
    );
  });

  it('lists every match of a short reference that two accounts share', async () => {
    const first = await insertPendingOrder(
      'abcdef00-0000-4000-8000-000000000000',
    );
    const second = await insertPendingOrder(
      'abcdefff-ffff-4fff-8fff-ffffffffffff',
    );

    const { message } = await resolveUser(database, 'ABCDEF').catch(
      error => error,
    );

    expect(message).toContain(
      `order abcdef00-0000-4000-8000-000000000000 (${first.email})`,
    );
    expect(message).toContain(
      `order abcdefff-ffff-4fff-8fff-ffffffffffff (${second.email})`,
    );
  });

  it('refuses the order of a deleted account', async () => {
    const api = await createAppStoreApi(database);
    await api.deleteAccount();

    await expect(resolveUser(database, api.order.id)).rejects.toThrow(
      'has no account',
    );
  });
});

describe('resolveOrderId', () => {
  it('accepts a store transaction', async () => {
    expect(await resolveOrderId(database, '2000000123456789')).toBe(
      ticket.orderId,
    );
  });

  it.each(['42', ticket.id])(
    'refuses %s, which is not an order',
    async reference => {
      await expect(resolveOrderId(database, reference)).rejects.toThrow(
        'No order has the reference',
      );
    },
  );

  it('refuses an unmatched second payment of a paid order', async () => {
    const api = await createAppStoreApi(database);
    await api.submitTransaction();
    await api.submitTransaction({ transactionId: '2000000222', quantity: 2 });

    await expect(resolveOrderId(database, '2000000222')).rejects.toThrow(
      'is unmatched',
    );
  });

  it('refuses a short reference that two orders of one account share', async () => {
    const { userId } = await insertPendingOrder(
      '123abc00-0000-4000-8000-000000000000',
    );
    await database.insert(orders).values({
      id: '123abc11-0000-4000-8000-000000000000',
      userId,
      totalCents: 150,
      currency: 'EUR',
      createdAt: NOW,
    });

    await expect(resolveOrderId(database, '123abc')).rejects.toThrow(
      'is ambiguous',
    );
  });
});

describe('getUserReport', () => {
  it("has only the account's orders and tickets", async () => {
    expect(await findReport(buyer.user.email)).toMatchObject({
      account: { tickets: [{ id: ticket.id }] },
      orders: [{ id: ticket.orderId }],
      unmatchedPayments: [],
    });
  });

  it('has a payment that only the store has reported', async () => {
    const api = await createAppStoreApi(database);
    await api.sendNotification('ONE_TIME_CHARGE', { quantity: 2 });

    expect((await findReport(api.user.email)).unmatchedPayments).toMatchObject([
      { unmatchedReason: 'items_mismatch' },
    ]);
  });

  it("finds a deleted account's order by a ticket number", async () => {
    const api = await createAppStoreApi(database);
    await api.submitTransaction();
    const [{ id }] = await api.listTickets();
    await api.deleteAccount();

    expect(await findReport(id.slice(0, 6))).toMatchObject({
      account: null,
      orders: [{ id: api.order.id, status: 'paid' }],
    });
  });

  it("finds a deleted account's unmatched payment by its order reference", async () => {
    const api = await createAppStoreApi(database);
    await api.deleteAccount();
    await api.sendNotification('ONE_TIME_CHARGE');

    expect(await findReport(api.order.id)).toMatchObject({
      account: null,
      unmatchedPayments: [{ unmatchedReason: 'owner_not_found' }],
    });
  });

  it('finds a payment by the reference of an order that no longer exists', async () => {
    const api = await createAppStoreApi(database);
    await database.delete(orders).where(eq(orders.id, api.order.id));
    await api.sendNotification('ONE_TIME_CHARGE');

    expect(await findReport(api.order.id)).toMatchObject({
      orders: [],
      unmatchedPayments: [{ receiptOrderId: api.order.id }],
    });
  });
});
