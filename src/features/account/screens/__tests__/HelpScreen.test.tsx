import { act, screen } from '@testing-library/react-native';
import { listDeviceEvents, updateFakeDevice } from '../../../../../dev/fakes';
import { regionFixture } from '../../../../../dev/fixtures/region';
import { publicApiMock } from '../../../../../dev/testing';
import { pressControl } from '../../../../../dev/testing/pressControl';
import { queryClient } from '../../../../api/queryClient';
import {
  enterText,
  mockAccountApi,
  renderAccountTab,
} from './renderAccountTab';

beforeEach(mockAccountApi);

function cacheSupport(support: object | undefined) {
  queryClient.setQueryData(['region'], { ...regionFixture, support });
}

async function openHelp({ isSignedIn = false } = {}) {
  const app = await renderAccountTab({ isSignedIn });
  await pressControl('Help');
  return app;
}

it('lets a guest call the customer service', async () => {
  await openHelp();

  await pressControl('Call, +33 4 65 71 00 00');

  expect(listDeviceEvents('link')).toEqual(['tel:+33465710000']);
});

it('shares the address of a signed-in user as the reference', async () => {
  await openHelp({ isSignedIn: true });

  await pressControl('Share the reference');

  expect(listDeviceEvents('share')).toEqual(['rider@example.org']);
});

it('puts the address that received no code in the subject of the mail', async () => {
  await renderAccountTab({ isSignedIn: false });
  await pressControl('Sign in');
  await enterText('E-mail address', 'rider+bus@example.org');
  await pressControl('Send code');
  await pressControl('Get help');

  await pressControl('Send an e-mail, help@example.org');

  expect(listDeviceEvents('link')).toEqual([
    'mailto:help@example.org?subject=Rivelac%20-%20No%20code%20received%20-%20rider%2Bbus%40example.org',
  ]);
});

it('lists the contacts after a restart without a connection', async () => {
  const app = await renderAccountTab({ isSignedIn: false });
  publicApiMock.onGet('/region').networkError();
  act(() => updateFakeDevice({ isAirplaneMode: true }));
  await app.restart();
  await pressControl(/^Account/, 'tab');

  await pressControl('Help');

  expect(screen.getByText('+33 4 65 71 00 00')).toBeOnTheScreen();
  expect(screen.getByText(/^You can still call/)).toBeOnTheScreen();
});

it('says whom to ask in a region without contacts', async () => {
  cacheSupport({ phone: null, email: null, url: null });

  await openHelp();

  expect(screen.getByText('No contact listed yet')).toBeOnTheScreen();
});

it('does not take a stored response of an older shape for a region without contacts', async () => {
  cacheSupport(undefined);

  await openHelp();

  expect(screen.getByText('Common questions')).toBeOnTheScreen();
  expect(screen.queryByText('No contact listed yet')).toBeNull();
});

it('gives the address when no mail app opens', async () => {
  const { services } = await openHelp();
  jest.spyOn(services.links, 'openUrl').mockRejectedValue(new Error('no app'));

  await pressControl('Send an e-mail, help@example.org');

  expect(
    screen.getByText('Write to help@example.org from your usual mailbox.'),
  ).toBeOnTheScreen();
});
