import { focusManager } from '@tanstack/react-query';
import { act } from '@testing-library/react-native';
import { listDeviceEvents, setFakePermission } from '../../../../dev/fakes';
import { createFakePushGateway } from '../../../../dev/fakes/pushGateway';
import { detourAlertFixture } from '../../../../dev/fixtures/alerts';
import {
  advanceTime,
  renderHookWithProviders,
  signInTestUser,
} from '../../../../dev/testing';
import { clearSession } from '../../../store/session';
import { updateSettings } from '../../../store/settings';
import { useAlertNotifications } from '../hooks/useAlertNotifications';

async function renderAlertNotifications() {
  const pushGateway = createFakePushGateway();
  const mockPoll = jest.spyOn(pushGateway, 'pollAlerts');
  const mockRegister = jest.spyOn(pushGateway, 'register');

  renderHookWithProviders(useAlertNotifications, { services: { pushGateway } });
  await advanceTime(0);
  return { pushGateway, mockPoll, mockRegister };
}

beforeEach(signInTestUser);

it('displays one notification for an alert id that is injected twice', async () => {
  const { pushGateway } = await renderAlertNotifications();

  await pushGateway.injectAlert(detourAlertFixture);
  await pushGateway.injectAlert(detourAlertFixture);

  expect(listDeviceEvents('notification')).toEqual([
    'Line 2 diverted until Friday',
  ]);
});

it('polls at once and then every 30 seconds', async () => {
  const { mockPoll } = await renderAlertNotifications();

  await advanceTime(61_000);

  expect(mockPoll).toHaveBeenCalledTimes(3);
});

it('does not poll in the background', async () => {
  const { mockPoll } = await renderAlertNotifications();

  act(() => focusManager.setFocused(false));
  await advanceTime(61_000);

  expect(mockPoll).toHaveBeenCalledTimes(1);
});

it('polls on resume', async () => {
  const { mockPoll } = await renderAlertNotifications();

  act(() => focusManager.setFocused(false));
  act(() => focusManager.setFocused(true));
  await advanceTime(0);

  expect(mockPoll).toHaveBeenCalledTimes(2);
});

it('keeps the installation token between polls', async () => {
  const { mockRegister } = await renderAlertNotifications();

  await advanceTime(31_000);

  const [[firstToken], [secondToken]] = mockRegister.mock.calls;
  expect(secondToken).toBe(firstToken);
});

it.each([
  ['for a guest', clearSession],
  [
    'while alertsEnabled is off',
    () => updateSettings({ alertsEnabled: false }),
  ],
  [
    'without the permission',
    () => setFakePermission('notifications', 'blocked'),
  ],
])('does not poll %s', async (_condition, applyCondition) => {
  applyCondition();

  const { mockPoll } = await renderAlertNotifications();

  expect(mockPoll).not.toHaveBeenCalled();
});
