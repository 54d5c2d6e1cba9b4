import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import {
  accountSettingsFixture,
  userFixture,
} from '../../../../../dev/fixtures/account';
import {
  advanceTime,
  privateApiMock,
  publicApiMock,
  TEST_SESSION,
} from '../../../../../dev/testing';
import { renderApp } from '../../../../../dev/testing/renderApp';
import { mockTicketApi } from '../../../../../dev/testing/ticketApiMock';
import { setDeletionNoticeVisible } from '../../store/deletionNotice';
import { resetAccountSettings } from '../../store/settingsSync';

export function mockAccountApi() {
  let settings = accountSettingsFixture;

  mockTicketApi([]);
  publicApiMock.onPost('/auth/code').reply(204);
  publicApiMock
    .onPost('/auth/verify')
    .reply(200, { token: TEST_SESSION.token, user: userFixture });
  publicApiMock
    .onPost('/account/deletion-status')
    .reply(200, { isDeleted: false });
  privateApiMock.onDelete('/auth/session').reply(204);
  privateApiMock.onGet('/account').reply(200, userFixture);
  privateApiMock.onAny('/account/settings').reply(({ data = '{}' }) => {
    settings = { ...settings, ...JSON.parse(data) };
    return [200, settings];
  });
}

async function openAccountTab() {
  await userEvent.press(screen.getByLabelText(/^Account/));
  await advanceTime(0);
}

export async function renderAccountTab({ isSignedIn = true } = {}) {
  resetAccountSettings();
  setDeletionNoticeVisible(false);
  const app = await renderApp({ isSignedIn });

  await openAccountTab();
  return app;
}

export async function enterText(label: string | RegExp, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await advanceTime(0);
}
