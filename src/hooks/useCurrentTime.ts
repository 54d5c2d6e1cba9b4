import { useEffect, useState } from 'react';
import { focusManager } from '@tanstack/react-query';
import {
  getCurrentTime,
  getCurrentTimeMs,
  useClockStore,
} from '../store/clock';
import { useIsForeground } from './useIsForeground';

/**
 * The app's time, updated every `intervalMs` in the foreground, and at once on resume
 * and when the clock offset changes. Call it in the smallest component that shows the time.
 */
export function useCurrentTime(intervalMs: number): Date {
  const [now, setNow] = useState(getCurrentTime);
  const isForeground = useIsForeground();

  useEffect(() => focusManager.subscribe(() => setNow(getCurrentTime())), []);
  useEffect(() => useClockStore.subscribe(() => setNow(getCurrentTime())), []);

  useEffect(() => {
    if (!isForeground) {
      return;
    }

    let timeoutId: ReturnType<typeof setTimeout>;

    // Ticks fall on multiples of intervalMs, so that all countdowns change together.
    function scheduleTick(): void {
      timeoutId = setTimeout(
        () => {
          setNow(getCurrentTime());
          scheduleTick();
        },
        intervalMs - (getCurrentTimeMs() % intervalMs),
      );
    }

    scheduleTick();
    return () => clearTimeout(timeoutId);
  }, [intervalMs, isForeground]);

  return now;
}
