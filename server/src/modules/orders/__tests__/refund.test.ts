import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { createTestDatabase } from '../../../../test/testDatabase.js';
import { createTicketingApi } from '../../../../test/ticketingApi.js';
import { users } from '../../../db/schema/users.js';
import { refundOrder } from '../refund.js';

const { database } = await createTestDatabase();
const NOW = new Date('2027-01-12T07:00:00Z');

describe('refundOrder', () => {
  it('marks an unused order and its tickets as refunded', async () => {
    const api = await createTicketingApi(database);
    const { orderId } = await api.buyTicket();

    const { order } = await refundOrder(database, orderId, NOW);

    expect(order.status).toBe('refunded');
    expect(await api.listTickets()).toMatchObject([{ state: 'refunded' }]);
  });

  it('lists the tickets for verifiers', async () => {
    const api = await createTicketingApi(database);
    const ticket = await api.buyTicket();

    await refundOrder(database, ticket.orderId, NOW);

    expect((await api.get('/ticket-keys')).body.refundedTicketIds).toContain(
      ticket.id,
    );
  });

  it('still lists the tickets after the account is deleted', async () => {
    const api = await createTicketingApi(database);
    const ticket = await api.buyTicket();
    await refundOrder(database, ticket.orderId, NOW);

    await database.delete(users).where(eq(users.id, api.user.userId));

    expect((await api.get('/ticket-keys')).body.refundedTicketIds).toContain(
      ticket.id,
    );
  });

  it('is not undone by submitting the receipt again', async () => {
    const api = await createTicketingApi(database);
    const { order, receipt } = await api.createOrder();
    await api.submitReceipt(order.id, receipt);
    await refundOrder(database, order.id, NOW);

    await api.submitReceipt(order.id, receipt).expect(200);

    expect(await api.listTickets()).toMatchObject([{ state: 'refunded' }]);
  });

  it('refuses an order with one trip used', async () => {
    const api = await createTicketingApi(database);
    const ticket = await api.buyTicket('multi');
    await api.activateTicket(ticket.id);

    await expect(refundOrder(database, ticket.orderId, NOW)).rejects.toThrow(
      'has an activated ticket',
    );
  });

  it('refuses a second refund', async () => {
    const api = await createTicketingApi(database);
    const { orderId } = await api.buyTicket();
    await refundOrder(database, orderId, NOW);

    await expect(refundOrder(database, orderId, NOW)).rejects.toThrow(
      'has the status "refunded"',
    );
  });

  it('refuses an unknown id', async () => {
    const orderId = '00000000-0000-4000-8000-000000000000';

    await expect(refundOrder(database, orderId, NOW)).rejects.toThrow(
      'No order has the id',
    );
  });
});
