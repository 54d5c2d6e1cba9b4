import { createFakeServices } from '../../../../../dev/fakes';
import {
  buildTicket,
  productFixtures,
} from '../../../../../dev/fixtures/tickets';
import { signInTestUser, TEST_SESSION } from '../../../../../dev/testing';
import { mockTicketApi } from '../../../../../dev/testing/ticketApiMock';
import type { Schemas } from '../../../../api/types';
import { useClockStore } from '../../../../store/clock';
import { activateTicket } from '../activateTicket';
import { syncWallet } from '../syncWallet';
import { readWallet } from '../walletStore';

const { userId } = TEST_SESSION;
const ONE_TRAVELLER = { travellerCount: 1, activeTravellerCount: 0 };

async function createWallet(tickets: Schemas['Ticket'][]) {
  const services = createFakeServices();
  const { database } = services;
  signInTestUser();
  mockTicketApi(tickets);
  await syncWallet(services);

  return {
    database,
    activateTicket: (ticketId: string, request = ONE_TRAVELLER) =>
      activateTicket(database, userId, ticketId, request),
    listActivations: async () =>
      (await readWallet(database, userId)).tickets.flatMap(
        ticket => ticket.activations,
      ),
  };
}

it('stores an unsynced activation at the current time', async () => {
  const wallet = await createWallet([buildTicket({ id: 'a' })]);

  await wallet.activateTicket('a');

  expect(await wallet.listActivations()).toEqual([
    {
      ticketId: 'a',
      activationIndex: 0,
      activatedAtMs: Date.parse('2027-01-11T07:12:00Z'),
      clockOffsetMs: 0,
      isSynced: false,
    },
  ]);
});

it('uses the server time when the device clock is behind it', async () => {
  const wallet = await createWallet([buildTicket({ id: 'a' })]);
  const serverTimeMs = Date.parse('2027-01-11T10:00:00Z');
  useClockStore.setState({ clockOffsetMs: Date.now() - serverTimeMs });

  await wallet.activateTicket('a');

  expect(await wallet.listActivations()).toMatchObject([
    { activatedAtMs: serverTimeMs },
  ]);
});

it('uses one trip for two concurrent calls', async () => {
  const wallet = await createWallet([
    buildTicket({ id: 'a', product: productFixtures.multi }),
  ]);

  await Promise.allSettled([
    wallet.activateTicket('a'),
    wallet.activateTicket('a'),
  ]);

  expect(await wallet.listActivations()).toHaveLength(1);
});

it('refuses a second active ticket of the same product', async () => {
  const wallet = await createWallet([
    buildTicket({ id: 'a' }),
    buildTicket({ id: 'b' }),
  ]);
  await wallet.activateTicket('a');

  await expect(wallet.activateTicket('b')).rejects.toThrow('got blocked');
});

it('refuses a pass while another device has one active', async () => {
  const product = productFixtures.day;
  const wallet = await createWallet([
    buildTicket({ id: 'a', product }),
    buildTicket({
      id: 'b',
      product,
      devicePublicKey: 'other',
      activations: [
        { activationIndex: 0, activatedAt: '2027-01-11T06:00:00Z' },
      ],
    }),
  ]);

  await expect(wallet.activateTicket('a')).rejects.toThrow('got blocked');
});

describe('after an activation with a clock that was a year ahead', () => {
  async function createPostdatedWallet(tickets: Schemas['Ticket'][]) {
    const wallet = await createWallet(tickets);

    jest.setSystemTime(new Date('2028-01-11T07:12:00Z'));
    await wallet.activateTicket('a');
    jest.setSystemTime(new Date('2027-01-11T07:15:00Z'));
    return wallet;
  }

  it('activates another ticket of the product', async () => {
    const wallet = await createPostdatedWallet([
      buildTicket({ id: 'a' }),
      buildTicket({ id: 'b' }),
    ]);

    await wallet.activateTicket('b');

    expect(await wallet.listActivations()).toHaveLength(2);
  });

  it("activates the ticket's next trip", async () => {
    const wallet = await createPostdatedWallet([
      buildTicket({ id: 'a', product: productFixtures.multi }),
    ]);

    await wallet.activateTicket('a');

    expect(await wallet.listActivations()).toHaveLength(2);
  });
});

it("refuses a ticket that is bound to another device's key", async () => {
  const wallet = await createWallet([
    buildTicket({ id: 'a', devicePublicKey: 'other' }),
  ]);

  await expect(wallet.activateTicket('a')).rejects.toThrow(
    'got notOnThisDevice',
  );
});

it('takes the lowest activationIndex that no device has used', async () => {
  const activations = [0, 2].map(activationIndex => ({
    activationIndex,
    activatedAt: '2027-01-05T08:00:00Z',
  }));
  const wallet = await createWallet([
    buildTicket({ id: 'a', product: productFixtures.multi, activations }),
  ]);

  await wallet.activateTicket('a');

  expect(await wallet.listActivations()).toContainEqual(
    expect.objectContaining({ activationIndex: 1, isSynced: false }),
  );
});

it('uses no trip when the outbox row cannot be written', async () => {
  const wallet = await createWallet([buildTicket({ id: 'a' })]);
  await wallet.database.runTransaction(connection =>
    connection.executeScript(
      "CREATE TRIGGER failInsert BEFORE INSERT ON outbox BEGIN SELECT RAISE(ABORT, 'disk full'); END",
    ),
  );

  await expect(wallet.activateTicket('a')).rejects.toThrow('disk full');

  expect(await wallet.listActivations()).toEqual([]);
});

describe('a group on a 10-trip ticket', () => {
  const THREE_TRAVELLERS = { travellerCount: 3, activeTravellerCount: 0 };

  function createGroupWallet() {
    return createWallet(
      ['a', 'b'].map(id => buildTicket({ id, product: productFixtures.multi })),
    );
  }

  it('gets one unsynced activation for each traveller', async () => {
    const wallet = await createGroupWallet();

    await wallet.activateTicket('a', THREE_TRAVELLERS);

    expect(await wallet.listActivations()).toMatchObject([
      { activationIndex: 0, isSynced: false },
      { activationIndex: 1, isSynced: false },
      { activationIndex: 2, isSynced: false },
    ]);
  });

  it.each([11, 0])('uses no trip for %i travellers', async travellerCount => {
    const wallet = await createGroupWallet();

    await expect(
      wallet.activateTicket('a', { travellerCount, activeTravellerCount: 0 }),
    ).rejects.toThrow(
      `travellerCount must be between 1 and 10, got ${travellerCount}`,
    );

    expect(await wallet.listActivations()).toEqual([]);
  });

  it('times an added traveller from their own validation', async () => {
    const wallet = await createGroupWallet();
    await wallet.activateTicket('a');
    jest.setSystemTime(new Date('2027-01-11T07:30:00Z'));

    await wallet.activateTicket('a', {
      travellerCount: 1,
      activeTravellerCount: 1,
    });

    expect(await wallet.listActivations()).toMatchObject([
      { activatedAtMs: Date.parse('2027-01-11T07:12:00Z') },
      { activatedAtMs: Date.parse('2027-01-11T07:30:00Z') },
    ]);
  });

  it('adds one traveller for a repeated request', async () => {
    const wallet = await createGroupWallet();
    await wallet.activateTicket('a', THREE_TRAVELLERS);
    const request = { travellerCount: 1, activeTravellerCount: 3 };

    await Promise.allSettled([
      wallet.activateTicket('a', request),
      wallet.activateTicket('a', request),
    ]);

    expect(await wallet.listActivations()).toHaveLength(4);
  });

  it('cannot spread over a second ticket of the product', async () => {
    const wallet = await createGroupWallet();
    await wallet.activateTicket('a', THREE_TRAVELLERS);

    await expect(wallet.activateTicket('b')).rejects.toThrow('got blocked');
  });

  it("uses no trip when the last traveller's row cannot be written", async () => {
    const wallet = await createGroupWallet();
    await wallet.database.runTransaction(connection =>
      connection.executeScript(
        "CREATE TRIGGER failInsert BEFORE INSERT ON outbox WHEN new.activationIndex = 2 BEGIN SELECT RAISE(ABORT, 'disk full'); END",
      ),
    );

    await expect(wallet.activateTicket('a', THREE_TRAVELLERS)).rejects.toThrow(
      'disk full',
    );

    expect(await wallet.listActivations()).toEqual([]);
  });
});
