import { act } from '@testing-library/react-native';

/** Advances the fake clock and flushes the resulting promises and renders. */
export async function advanceTime(durationMs: number): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}
