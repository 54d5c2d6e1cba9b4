import { createFakeServices } from '../../../../../dev/fakes';
import { createFakeDatabase } from '../../../../../dev/fakes/database';
import { buildTicket } from '../../../../../dev/fixtures/tickets';
import {
  privateApiMock,
  signInTestUser,
  TEST_SESSION,
} from '../../../../../dev/testing';
import {
  ACTIVATION_URL_PATTERN,
  listRegisteredKeys,
  mockEndedSession,
  mockTicketApi,
} from '../../../../../dev/testing/ticketApiMock';
import type { Services } from '../../../../services';
import { startSession } from '../../../../store/session';
import { activateTicket } from '../activateTicket';
import { clearWallet, syncWallet } from '../syncWallet';
import { readWallet } from '../walletStore';

const ONE_TRAVELLER = { travellerCount: 1, activeTravellerCount: 0 };
const { userId } = TEST_SESSION;
const OTHER_SESSION = { token: 'other-token', userId: 'other-user' };
const ticket = buildTicket({ id: 'a' });

let services: Services;

async function listTickets(ownerId = userId) {
  return (await readWallet(services.database, ownerId)).tickets;
}

beforeEach(async () => {
  services = createFakeServices();
  signInTestUser();
  mockTicketApi([ticket]);
  await syncWallet(services);
});

describe('with an unsynced activation', () => {
  beforeEach(() =>
    activateTicket(services.database, userId, 'a', ONE_TRAVELLER),
  );

  it('sends it once', async () => {
    await Promise.all([syncWallet(services), syncWallet(services)]);

    expect(privateApiMock.history.post).toMatchObject([
      {
        url: '/tickets/a/activate',
        data: JSON.stringify({
          activationIndex: 0,
          activatedAt: '2027-01-11T07:12:00.000Z',
          devicePublicKey: listRegisteredKeys()[0],
        }),
      },
    ]);
  });

  it.each([401, 404, 503])(
    'keeps it after status %i, although the server lists the ticket as unused',
    async status => {
      privateApiMock.onPost(ACTIVATION_URL_PATTERN).reply(status);

      await syncWallet(services);

      expect(await listTickets()).toMatchObject([
        { activations: [{ isSynced: false }] },
      ]);
    },
  );

  it("sends it at its user's next sign-in, not another user's", async () => {
    startSession(OTHER_SESSION);
    mockTicketApi([]);
    await syncWallet(services);

    signInTestUser();
    await syncWallet(services);

    expect(privateApiMock.history.post).toMatchObject([
      { headers: { Authorization: 'Bearer test-token' } },
    ]);
  });

  function mockServerActivation(activatedAt: string) {
    mockTicketApi([
      { ...ticket, activations: [{ activationIndex: 0, activatedAt }] },
    ]);
  }

  async function getActivatedAt() {
    const [{ activations }] = await listTickets();
    return new Date(activations[0].activatedAtMs).toISOString();
  }

  it('keeps its time when a previous device has reported the same trip', async () => {
    mockServerActivation('2027-01-04T07:00:00Z');
    privateApiMock.onPost(ACTIVATION_URL_PATTERN).reply(503);

    await syncWallet(services);

    expect(await getActivatedAt()).toBe('2027-01-11T07:12:00.000Z');
  });

  it.each([
    ['2027-01-11T05:12:00Z', '2027-01-11T05:12:00.000Z'],
    ['2027-01-11T07:11:58Z', '2027-01-11T07:12:00.000Z'],
  ])(
    'once the server has clamped its time to %s, has the time %s',
    async (serverTime, expectedTime) => {
      mockServerActivation(serverTime);

      await syncWallet(services);

      expect(await getActivatedAt()).toBe(expectedTime);
    },
  );

  it('deletes it when its key was revoked first', async () => {
    privateApiMock
      .onPost(ACTIVATION_URL_PATTERN)
      .reply(409, { code: 'device_key_revoked' });

    await syncWallet(services);

    expect(await listTickets()).toMatchObject([{ activations: [] }]);
  });

  it('sends it with an ended session', async () => {
    mockEndedSession({ isKeyRevoked: true });

    await Promise.allSettled([syncWallet(services)]);

    expect(privateApiMock.history.post).toMatchObject([
      { headers: { Authorization: 'Bearer test-token' } },
    ]);
  });
});

it.each([true, false])(
  'with an ended session and isKeyRevoked %s, gives up the tickets only of a revoked key',
  async isKeyRevoked => {
    mockEndedSession({ isKeyRevoked });

    await Promise.allSettled([syncWallet(services)]);

    expect(await listTickets()).toMatchObject([
      { isOnThisDevice: !isKeyRevoked },
    ]);
  },
);

it('removes a refunded ticket', async () => {
  mockTicketApi([{ ...ticket, state: 'refunded' }]);

  await syncWallet(services);

  expect(await listTickets()).toEqual([]);
});

it('stores nothing when another user signs in during the sync', async () => {
  mockTicketApi([buildTicket({ id: 'other-ticket' })]);
  privateApiMock.onPut('/device').reply(() => {
    startSession(OTHER_SESSION);
    return [204];
  });

  await expect(syncWallet(services)).rejects.toThrow('userId changed');

  expect(await listTickets()).toMatchObject([{ id: 'a' }]);
});

it('registers a new key after the server has revoked the current one', async () => {
  mockTicketApi([{ ...ticket, devicePublicKey: 'other' }], {
    isDeviceKeyUsable: false,
  });

  await syncWallet(services);

  expect(listRegisteredKeys()).toHaveLength(2);
  expect(await listTickets()).toMatchObject([{ isOnThisDevice: false }]);
});

it('keeps the key when its user signs in again during the sync', async () => {
  mockTicketApi([ticket], { isDeviceKeyUsable: false });
  privateApiMock.onPut('/device').reply(() => {
    startSession({ token: 'second-token', userId });
    return [204];
  });

  await syncWallet(services);

  expect(await listTickets()).toMatchObject([{ isOnThisDevice: true }]);
});

it('ignores a keychain item that has outlived its database', async () => {
  services = { ...services, database: createFakeDatabase() };

  await syncWallet(services);

  expect(await listTickets()).toMatchObject([{ isOnThisDevice: false }]);
});

it('keeps the key when the keychain is temporarily unreadable', async () => {
  jest
    .spyOn(services.secureStorage, 'getItem')
    .mockRejectedValueOnce(new Error('locked'));
  await expect(syncWallet(services)).rejects.toThrow('locked');

  await syncWallet(services);

  expect(await listTickets()).toMatchObject([{ isOnThisDevice: true }]);
});

it("clears one user's tickets and key, and no other user's", async () => {
  startSession(OTHER_SESSION);
  mockTicketApi([buildTicket({ id: 'other-ticket' })]);
  await syncWallet(services);

  await clearWallet(services, userId);

  expect(await listTickets()).toEqual([]);
  expect(
    await services.secureStorage.getItem(`deviceKey.${userId}`),
  ).toBeNull();
  expect(await listTickets('other-user')).toHaveLength(1);
});

it("leaves no trace of a cleared user's id in the database file", async () => {
  const mockOnCommit = jest.fn();
  services = {
    ...services,
    database: createFakeDatabase({ onCommit: mockOnCommit }),
  };
  await syncWallet(services);

  await clearWallet(services, userId);

  const [databaseFile] = mockOnCommit.mock.lastCall;
  expect(Buffer.from(databaseFile).includes(userId)).toBe(false);
});

it('takes the new signature of an active ticket, and keeps its activation', async () => {
  await activateTicket(services.database, userId, 'a', ONE_TRAVELLER);
  mockTicketApi([{ ...ticket, signature: 'renewed' }]);

  await syncWallet(services);

  expect(await listTickets()).toMatchObject([
    { signature: 'renewed', activations: [{ activationIndex: 0 }] },
  ]);
});

it("stores 450 tickets in the server's order", async () => {
  const ids = Array.from({ length: 450 }, (_, index) => `t${450 - index}`);
  mockTicketApi(ids.map(id => buildTicket({ id })));

  await syncWallet(services);

  expect((await listTickets()).map(({ id }) => id)).toEqual(ids);
});
