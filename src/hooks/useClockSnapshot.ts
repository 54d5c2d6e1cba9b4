import { useCallback, useSyncExternalStore } from 'react';
import { SECOND_MS } from '../constants/time';

/**
 * Calls `getSnapshot` every second while `isEnabled`, and re-renders only when its result changes.
 * An interval, unlike a timeout until a deadline, also detects a change of the device's clock.
 */
export function useClockSnapshot<Snapshot>(
  getSnapshot: () => Snapshot,
  isEnabled: boolean,
): Snapshot {
  const subscribeToClock = useCallback(
    (onTick: () => void) => {
      const intervalId = isEnabled ? setInterval(onTick, SECOND_MS) : undefined;
      return () => clearInterval(intervalId);
    },
    [isEnabled],
  );

  return useSyncExternalStore(subscribeToClock, getSnapshot);
}
