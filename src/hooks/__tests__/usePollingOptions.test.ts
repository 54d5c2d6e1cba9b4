import { focusManager, useQuery } from '@tanstack/react-query';
import { act } from '@testing-library/react-native';
import { advanceTime, renderHookWithProviders } from '../../../dev/testing';
import { usePollingOptions } from '../usePollingOptions';

const mockFetch = jest.fn(async () => []);

beforeEach(async () => {
  renderHookWithProviders(() =>
    useQuery({
      queryKey: ['departures'],
      queryFn: mockFetch,
      ...usePollingOptions(30_000),
    }),
  );
  await advanceTime(0);
});

it('polls while the screen is visible', async () => {
  await advanceTime(65_000);

  expect(mockFetch).toHaveBeenCalledTimes(3);
});

it('pauses in the background and refetches once on resume', async () => {
  act(() => focusManager.setFocused(false));
  await advanceTime(125_000);

  act(() => focusManager.setFocused(true));
  await advanceTime(0);

  expect(mockFetch).toHaveBeenCalledTimes(2);
});
