import { screen } from '@testing-library/react-native';
import {
  listDeviceEvents,
  setFakePermission,
  updateFakeDevice,
} from '../../../../dev/fakes';
import { advanceTime, renderWithProviders } from '../../../../dev/testing';
import { pressControl } from '../../../../dev/testing/pressControl';
import { useSettingsStore } from '../../../store/settings';
import { OnboardingScreen } from '../screens/OnboardingScreen';

async function renderOnboarding() {
  const { services } = renderWithProviders(<OnboardingScreen />);
  await advanceTime(0);
  return services.permissions;
}

beforeEach(() =>
  updateFakeDevice({
    permissions: { location: 'requestable', notifications: 'requestable' },
  }),
);

it('requests location, then notifications, then completes', async () => {
  const permissions = await renderOnboarding();

  await pressControl('Allow location');
  await pressControl('Allow notifications');

  expect(await permissions.getStatus('location')).toBe('granted');
  expect(await permissions.getStatus('notifications')).toBe('granted');
  expect(useSettingsStore.getState().hasCompletedOnboarding).toBe(true);
});

it('completes without a prompt when both steps are skipped', async () => {
  const permissions = await renderOnboarding();

  await pressControl('Not now');
  await pressControl('Not now');

  expect(await permissions.getStatus('location')).toBe('requestable');
  expect(await permissions.getStatus('notifications')).toBe('requestable');
  expect(useSettingsStore.getState().hasCompletedOnboarding).toBe(true);
});

it('moves on without opening the settings when location is blocked', async () => {
  setFakePermission('location', 'blocked');
  await renderOnboarding();

  await pressControl('Allow location');

  expect(
    screen.getByRole('heading', { name: 'Hear about disruptions' }),
  ).toBeOnTheScreen();
  expect(listDeviceEvents('link')).toEqual([]);
});
