import { act, screen } from '@testing-library/react-native';
import { useFakeNotificationStore } from '../../../../../dev/fakes/notifications';
import { buildTicket } from '../../../../../dev/fixtures/tickets';
import {
  advanceTime,
  privateApiMock,
  publicApiMock,
} from '../../../../../dev/testing';
import type { RenderedApp } from '../../../../../dev/testing/renderApp';
import { mockTicketApi } from '../../../../../dev/testing/ticketApiMock';
import { fetchUser } from '../../../../api/account';
import { useSessionStore } from '../../../../store/session';
import { mockAccountApi, renderAccountTab } from './renderAccountTab';

let app: RenderedApp;

beforeEach(async () => {
  mockAccountApi();
  mockTicketApi([buildTicket()]);
  app = await renderAccountTab();
});

async function refuseToken(code = 'unauthenticated') {
  privateApiMock.onGet('/account').reply(401, { code });
  await act(() => Promise.allSettled([fetchUser()]));
  await advanceTime(0);
}

function listStoredTickets() {
  return app.services.database.runTransaction(connection =>
    connection.execute('SELECT id FROM tickets'),
  );
}

it('keeps the tickets of an account that still exists', async () => {
  await refuseToken();

  expect(await listStoredTickets()).toHaveLength(1);
});

it('says that another phone ended the session', async () => {
  await refuseToken('session_ended');

  expect(screen.getByText('This phone was signed out')).toBeOnTheScreen();
});

it('learns of a deletion that follows the end of the session', async () => {
  await refuseToken('session_ended');
  publicApiMock
    .onPost('/account/deletion-status')
    .reply(200, { isDeleted: true });

  await app.restart();

  expect(
    await screen.findByText('Your account has been deleted'),
  ).toBeOnTheScreen();
});

describe('of a deleted account', () => {
  beforeEach(() => {
    publicApiMock
      .onPost('/account/deletion-status')
      .reply(200, { isDeleted: true });
  });

  it('says so', async () => {
    await refuseToken();

    expect(screen.getByText('Your account has been deleted')).toBeOnTheScreen();
  });

  it('erases the session and the wallet', async () => {
    await refuseToken();

    expect(useSessionStore.getState()).toEqual({ token: null, userId: null });
    expect(await listStoredTickets()).toEqual([]);
  });

  it('removes the notifications on display', async () => {
    useFakeNotificationStore.setState({
      latestNotification: { id: 'flood', title: 'Flood', body: '', url: '' },
    });

    await refuseToken();

    expect(useFakeNotificationStore.getState().latestNotification).toBeNull();
  });
});
