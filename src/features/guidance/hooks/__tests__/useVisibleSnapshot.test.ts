import { focusManager } from '@tanstack/react-query';
import { act } from '@testing-library/react-native';
import { buildSnapshot } from '../../../../../dev/fixtures/guidance';
import { buildBusItinerary } from '../../../../../dev/fixtures/itineraries';
import { renderHookWithProviders } from '../../../../../dev/testing';
import { clearSnapshot, useSnapshotStore } from '../../store/guidanceStore';
import { useVisibleSnapshot } from '../useVisibleSnapshot';

const snapshot = buildSnapshot(buildBusItinerary(), '08:30');

beforeEach(clearSnapshot);

async function publishInBackground() {
  const { result } = renderHookWithProviders(useVisibleSnapshot);

  await act(async () => focusManager.setFocused(false));
  await act(async () => useSnapshotStore.setState({ snapshot }));
  return result;
}

it('renders no snapshot in the background', async () => {
  const result = await publishInBackground();

  expect(result.current).toBeNull();
});

it('renders the latest snapshot on resume', async () => {
  const result = await publishInBackground();

  await act(async () => focusManager.setFocused(true));

  expect(result.current).toBe(snapshot);
});
