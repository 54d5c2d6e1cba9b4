import { describe, expect, it } from 'vitest';
import { sendConcurrentRequests } from '../../../../test/concurrentRequests.js';
import {
  createSignedInUser,
  createTestSession,
} from '../../../../test/signedInUser.js';
import { createTestDatabase } from '../../../../test/testDatabase.js';
import { createTicketingApi } from '../../../../test/ticketingApi.js';

const { database } = await createTestDatabase();

describe('POST /tickets/:id/activate', () => {
  it("starts the validity at the device's activatedAt", async () => {
    const api = await createTicketingApi(database);
    const ticket = await api.buyTicket();
    api.clock.setTime('2027-01-11T07:30:00Z');

    const { body } = await api.post(`/tickets/${ticket.id}/activate`, {
      activationIndex: 0,
      activatedAt: '2027-01-11T08:04:00+01:00',
    });

    expect(body).toMatchObject({
      state: 'active',
      tripsLeft: 0,
      activatedAt: '2027-01-11T07:04:00.000Z',
      expiresAt: '2027-01-11T08:04:00.000Z',
    });
  });

  it.each([
    ['2001-01-01T00:00:00Z', '2027-01-11T07:00:00.000Z'],
    ['2027-01-11T09:30:00Z', '2027-01-11T07:30:00.000Z'],
  ])(
    'clamps the activatedAt %s of a ticket paid at 07:00 and reported at 07:30 to %s',
    async (activatedAt, expectedActivatedAt) => {
      const api = await createTicketingApi(database);
      const ticket = await api.buyTicket();
      api.clock.setTime('2027-01-11T07:30:00Z');

      await api.post(`/tickets/${ticket.id}/activate`, {
        activationIndex: 0,
        activatedAt,
      });

      expect(await api.listTickets()).toMatchObject([
        { state: 'active', activatedAt: expectedActivatedAt },
      ]);
    },
  );

  it('keeps a multi-trip ticket unused while trips remain', async () => {
    const api = await createTicketingApi(database);
    const ticket = await api.buyTicket('multi');

    const { body } = await api.activateTicket(ticket.id);

    expect(body).toMatchObject({ state: 'unused', tripsLeft: 9 });
  });

  it('makes a multi-trip ticket active with its last trip', async () => {
    const api = await createTicketingApi(database);
    const ticket = await api.buyTicket('multi');

    for (let activationIndex = 0; activationIndex < 10; activationIndex++) {
      api.clock.advanceTime(2 * 60 * 60_000);
      await api.activateTicket(ticket.id, activationIndex);
    }

    expect(await api.listTickets()).toMatchObject([
      { state: 'active', tripsLeft: 0 },
    ]);
  });

  it('uses one trip for concurrent requests with the same activationIndex', async () => {
    const api = await createTicketingApi(database);
    const ticket = await api.buyTicket('multi');

    const statusCounts = await sendConcurrentRequests(database, 10, () =>
      api.activateTicket(ticket.id, 0),
    );

    expect(statusCounts).toEqual({ 200: 10 });
    expect(await api.listTickets()).toMatchObject([{ tripsLeft: 9 }]);
  });

  it('does not restart an activation that is sent again with a later time', async () => {
    const api = await createTicketingApi(database);
    const ticket = await api.buyTicket();
    await api.activateTicket(ticket.id);
    api.clock.setTime('2027-01-11T12:00:00Z');

    const { body } = await api.activateTicket(ticket.id);

    expect(body).toMatchObject({
      state: 'expired',
      activatedAt: '2027-01-11T07:00:00.000Z',
    });
  });

  it("refuses an activationIndex beyond the ticket's trips", async () => {
    const api = await createTicketingApi(database);
    const ticket = await api.buyTicket();

    const { body } = await api.activateTicket(ticket.id, 1);

    expect(body).toMatchObject({
      status: 422,
      detail: 'activationIndex must be less than 1, got 1',
    });
  });

  it("refuses another user's ticket", async () => {
    const api = await createTicketingApi(database);
    const ticket = await api.buyTicket();
    const otherUser = api.createSessionClient(await createSignedInUser(api));

    const { body } = await otherUser.activateTicket(ticket.id);

    expect(body.code).toBe('ticket_not_found');
  });
});

describe('GET /tickets', () => {
  it.each([
    ['2027-01-11T07:59:59Z', ['active']],
    ['2027-01-11T08:00:00Z', ['expired']],
    ['2027-04-11T07:59:59Z', ['expired']],
    ['2027-04-11T08:00:00Z', []],
  ])(
    'lists a ticket activated at 07:00 on 11 January, at %s, as %j',
    async (time, expectedStates) => {
      const api = await createTicketingApi(database);
      await api.activateTicket((await api.buyTicket()).id);
      api.clock.setTime(time);
      const laterSession = api.createSessionClient(
        await createTestSession(api, api.user.userId),
      );

      const tickets = await laterSession.listTickets();

      expect(tickets.map(ticket => ticket.state)).toEqual(expectedStates);
    },
  );

  it('lists an unused ticket years after its purchase', async () => {
    const api = await createTicketingApi(database);
    await api.buyTicket();
    api.clock.setTime('2032-01-11T07:00:00Z');
    const laterSession = api.createSessionClient(
      await createTestSession(api, api.user.userId),
    );

    expect(await laterSession.listTickets()).toMatchObject([
      { state: 'unused' },
    ]);
  });
});

describe('a group on a 10-trip ticket', () => {
  it('has one activation for each traveller, however often they are reported', async () => {
    const api = await createTicketingApi(database);
    const ticket = await api.buyTicket('multi');

    await Promise.all(
      [0, 1, 2, 2, 1, 0].map(index =>
        api.activateTicket(ticket.id, index).expect(200),
      ),
    );

    expect(await api.listTickets()).toMatchObject([{ tripsLeft: 7 }]);
  });
});

it("names the network of each of the wallet's products", async () => {
  const api = await createTicketingApi(database);
  await api.buyTicket('multi');

  const { body } = await api.get('/tickets');

  expect(body.networkNames).toEqual({ multi: 'Bus du Lac' });
});
