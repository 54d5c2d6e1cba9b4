import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, userEvent } from '@testing-library/react-native';
import { updateFakeDevice } from '../../../../../dev/fakes';
import { userFixture } from '../../../../../dev/fixtures/account';
import { buildOrder, buildTicket } from '../../../../../dev/fixtures/tickets';
import {
  advanceTime,
  privateApiMock,
  publicApiMock,
  TEST_SESSION,
} from '../../../../../dev/testing';
import { pressControl } from '../../../../../dev/testing/pressControl';
import { mockTicketApi } from '../../../../../dev/testing/ticketApiMock';
import { queryClient } from '../../../../api/queryClient';
import { PERSISTED_QUERY_OPTIONS } from '../../../../api/queryPersistence';
import type { Services } from '../../../../services';
import { expireSession, useSessionStore } from '../../../../store/session';
import { updateSettings, useSettingsStore } from '../../../../store/settings';
import {
  enterText,
  mockAccountApi,
  renderAccountTab,
} from './renderAccountTab';

const GUEST_SESSION = { token: null, userId: null };

let services: Services;
let restart: () => Promise<void>;

beforeEach(async () => {
  mockAccountApi();
  mockTicketApi([buildTicket({ id: 'a' }), buildTicket({ id: 'b' })]);
  ({ services, restart } = await renderAccountTab());
});

function listStoredTickets() {
  return services.database.runTransaction(connection =>
    connection.execute('SELECT id FROM tickets'),
  );
}

async function signOut() {
  await pressControl('Sign out');

  const [, confirmButton] = screen.getAllByRole('button', { name: 'Sign out' });
  await userEvent.press(confirmButton);
  await advanceTime(0);
}

async function deleteAccount() {
  await pressControl('Delete account');
  await pressControl('Delete for good');
}

describe('sign-out', () => {
  it('revokes the token on the server', async () => {
    await signOut();

    expect(privateApiMock.history.delete).toMatchObject([
      { url: '/auth/session', headers: { Authorization: 'Bearer test-token' } },
    ]);
  });

  it('sends an offline sign-out and its settings on reconnection, even after a restart', async () => {
    act(() => updateFakeDevice({ isAirplaneMode: true }));
    act(() => updateSettings({ speechRate: 2 }));
    await signOut();

    await restart();
    privateApiMock.resetHistory();
    act(() => updateFakeDevice({ isAirplaneMode: false }));
    await advanceTime(0);

    const headers = { Authorization: 'Bearer test-token' };
    expect([...privateApiMock.history]).toMatchObject([
      {
        method: 'patch',
        headers,
        data: expect.stringContaining('"speechRate":2'),
      },
      { method: 'delete', headers, url: '/auth/session' },
    ]);
  });

  it('erases the token once the server refuses it', async () => {
    privateApiMock
      .onDelete('/auth/session')
      .reply(401, { code: 'unauthenticated' });

    await signOut();

    expect(await services.secureStorage.getItem('pendingSignOuts')).toBe('[]');
  });

  it('waits at most 3 s for an unresponsive server', async () => {
    privateApiMock.reset();
    privateApiMock.onAny().reply(async ({ timeout }) => {
      await new Promise<void>(resolve => setTimeout(resolve, timeout));
      return [504];
    });

    await signOut();
    await advanceTime(3000);

    expect(useSessionStore.getState()).toEqual(GUEST_SESSION);
    // Wallet syncs are serialized, so a pending one would block the next test's.
    await advanceTime(10_000);
  });

  it('keeps the wallet on the device', async () => {
    await signOut();

    expect(await listStoredTickets()).toHaveLength(2);
  });

  it('resets the settings on the device only', async () => {
    act(() => updateSettings({ stepFreeDefault: true }));

    await signOut();

    expect(useSettingsStore.getState().stepFreeDefault).toBe(false);
    expect(privateApiMock.history.patch).toMatchObject([
      { data: expect.stringContaining('"stepFreeDefault":true') },
    ]);
  });

  it('erases every stored response but the region', async () => {
    await queryClient.fetchQuery({
      ...PERSISTED_QUERY_OPTIONS,
      queryKey: ['departures', 'bus:1'],
      queryFn: () => [],
    });

    await signOut();
    await advanceTime(2000);

    const { clientState } = JSON.parse(
      `${await AsyncStorage.getItem('queries')}`,
    );
    expect(clientState.queries).toMatchObject([{ queryKey: ['region'] }]);
  });
});

it("does not pass an expired session's settings to another user", async () => {
  publicApiMock.onPost('/auth/verify').reply(200, {
    token: 'other-token',
    user: { ...userFixture, id: 'other-user' },
  });
  act(expireSession);
  act(() => updateSettings({ stepFreeDefault: true }));

  await pressControl('Sign in');
  await enterText('E-mail address', 'other@example.org');
  await pressControl('Send code');
  await enterText('6-digit code', '123456');

  expect(
    await screen.findByRole('switch', { name: 'Step-free by default' }),
  ).not.toBeChecked();
  expect(privateApiMock.history.patch).toHaveLength(0);
});

it('signs out the other phones and stays signed in', async () => {
  privateApiMock.onDelete('/auth/other-sessions').reply(204);

  await pressControl('Sign out other phones');
  await pressControl('Sign them out');

  expect(
    screen.getByText('Your other phones are signed out'),
  ).toBeOnTheScreen();
  expect(useSessionStore.getState()).toEqual(TEST_SESSION);
});

describe('deletion', () => {
  it('counts a ticket that another phone has just bought', async () => {
    mockTicketApi(['a', 'b', 'c'].map(id => buildTicket({ id })));

    await pressControl('Delete account');

    expect(
      await screen.findByText('You have 3 unused or active tickets'),
    ).toBeOnTheScreen();
  });

  it('says when the tickets could not be counted', async () => {
    privateApiMock.onGet('/tickets').networkError();

    await pressControl('Delete account');

    expect(
      await screen.findByText('We couldn’t check your tickets'),
    ).toBeOnTheScreen();
  });

  it('succeeds when the response to the first request was lost', async () => {
    privateApiMock.onDelete('/account').reply(401, { code: 'unauthenticated' });
    publicApiMock
      .onPost('/account/deletion-status')
      .reply(200, { isDeleted: true });

    await deleteAccount();

    expect(screen.getByText('Your account has been deleted')).toBeOnTheScreen();
    expect(await listStoredTickets()).toEqual([]);
  });

  it('warns about unused tickets first', async () => {
    await pressControl('Delete account');

    expect(
      screen.getByText('You have 2 unused or active tickets'),
    ).toBeOnTheScreen();
    expect(privateApiMock.history.delete).toHaveLength(0);
  });

  it.each([
    ['pending', 1],
    ['paid', 0],
  ] as const)(
    'with a %s order shows %d payment warning',
    async (status, expectedCount) => {
      privateApiMock
        .onGet('/orders')
        .reply(200, { orders: [buildOrder({ status })], nextCursor: null });

      await pressControl('Delete account');

      expect(screen.queryAllByText('A payment is still pending')).toHaveLength(
        expectedCount,
      );
    },
  );

  it('cannot be confirmed while the orders are loading', async () => {
    privateApiMock
      .onGet('/orders')
      .withDelayInMs(3000)
      .reply(200, { orders: [], nextCursor: null });

    await deleteAccount();

    expect(privateApiMock.history.delete).toHaveLength(0);
  });

  it('erases the session and the wallet', async () => {
    privateApiMock.onDelete('/account').reply(204);

    await deleteAccount();

    expect(useSessionStore.getState()).toEqual(GUEST_SESSION);
    expect(await listStoredTickets()).toEqual([]);
  });

  it('erases nothing when the request fails', async () => {
    privateApiMock.onDelete('/account').networkError();

    await deleteAccount();

    expect(screen.getByText('No connection')).toBeOnTheScreen();
    expect(useSessionStore.getState()).toEqual(TEST_SESSION);
    expect(await listStoredTickets()).toHaveLength(2);
  });

  it('asks for a new sign-in when the token is refused', async () => {
    privateApiMock.onDelete('/account').reply(401, { code: 'unauthenticated' });

    await deleteAccount();

    expect(
      screen.getByText('Sign in again to delete your account'),
    ).toBeOnTheScreen();
  });
});
