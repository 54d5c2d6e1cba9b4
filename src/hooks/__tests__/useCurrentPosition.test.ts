import { focusManager } from '@tanstack/react-query';
import { act } from '@testing-library/react-native';
import {
  listDeviceEvents,
  setFakePermission,
  updateFakeDevice,
} from '../../../dev/fakes';
import { advanceTime, renderHookWithProviders } from '../../../dev/testing';
import { useCurrentPosition } from '../useCurrentPosition';

/** The permission is read first, and the position after the render that follows. */
async function flushQueries() {
  await advanceTime(10);
  await advanceTime(10);
}

async function renderPosition() {
  const { result } = renderHookWithProviders(useCurrentPosition);
  await flushQueries();
  return result;
}

it('goes from locating to available without passing through unavailable', async () => {
  const statuses = new Set<string>();

  renderHookWithProviders(() => statuses.add(useCurrentPosition().status));
  await flushQueries();

  expect([...statuses]).toEqual(['locating', 'available']);
});

it('is unavailable when location is switched off', async () => {
  updateFakeDevice({ position: null });

  expect((await renderPosition()).current.status).toBe('unavailable');
});

it('does not prompt by itself', async () => {
  setFakePermission('location', 'requestable');

  expect((await renderPosition()).current.status).toBe('unavailable');
});

it('has the position after a granted request', async () => {
  setFakePermission('location', 'requestable');
  const result = await renderPosition();

  await act(() => result.current.request());
  await flushQueries();

  expect(result.current.coordinate).toEqual({ lat: 45.69, lon: 5.912 });
});

it('opens the system settings for a blocked permission', async () => {
  setFakePermission('location', 'blocked');
  const result = await renderPosition();

  await act(() => result.current.request());

  expect(listDeviceEvents('link')).toEqual(['app-settings:']);
});

it('notices on resume a permission granted in the system settings', async () => {
  setFakePermission('location', 'blocked');
  const result = await renderPosition();

  setFakePermission('location', 'granted');
  focusManager.onFocus();
  await flushQueries();

  expect(result.current.status).toBe('available');
});
