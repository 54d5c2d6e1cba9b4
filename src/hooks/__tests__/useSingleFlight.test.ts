import { act, renderHook } from '@testing-library/react-native';
import { useSingleFlight } from '../useSingleFlight';

it('ignores a second call made before the next render', async () => {
  const task = jest.fn().mockResolvedValue(undefined);
  const { runTask } = renderHook(() => useSingleFlight(task)).result.current;

  await act(() => Promise.all([runTask(), runTask()]));

  expect(task).toHaveBeenCalledTimes(1);
});

it('runs again after a failure', async () => {
  const task = jest.fn().mockRejectedValueOnce(new Error('Request failed'));
  const { runTask } = renderHook(() => useSingleFlight(task)).result.current;

  await act(() => Promise.allSettled([runTask()]));
  await act(() => runTask());

  expect(task).toHaveBeenCalledTimes(2);
});
