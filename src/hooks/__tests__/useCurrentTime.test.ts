import { focusManager } from '@tanstack/react-query';
import { act, renderHook } from '@testing-library/react-native';
import { advanceTime } from '../../../dev/testing';
import { useClockStore } from '../../store/clock';
import { useCurrentTime } from '../useCurrentTime';

function renderClock() {
  return renderHook(() => useCurrentTime(10_000).toISOString()).result;
}

it('ticks on multiples of the interval', async () => {
  await advanceTime(3000);
  const result = renderClock();

  await advanceTime(7000);

  expect(result.current).toBe('2027-01-11T07:12:10.000Z');
});

it('does not tick in the background', async () => {
  const result = renderClock();

  act(() => focusManager.setFocused(false));
  await advanceTime(65_000);

  expect(result.current).toBe('2027-01-11T07:12:00.000Z');
});

it('updates at once when the clock offset changes', async () => {
  const result = renderClock();

  await act(async () => useClockStore.setState({ clockOffsetMs: 240_000 }));

  expect(result.current).toBe('2027-01-11T07:08:00.000Z');
});

it('updates at once on resume', async () => {
  const result = renderClock();
  act(() => focusManager.setFocused(false));
  await advanceTime(65_000);

  act(() => focusManager.setFocused(true));

  expect(result.current).toBe('2027-01-11T07:13:05.000Z');
});
