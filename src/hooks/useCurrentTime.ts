import { useEffect, useState } from 'react';
import { focusManager } from '@tanstack/react-query';
import { useIsForeground } from './useIsForeground';

/**
 * The device's time, updated every `intervalMs` in the foreground and at once
 * on resume. Call it in the smallest component that shows the time.
 */
export function useCurrentTime(intervalMs: number): Date {
  const [now, setNow] = useState(() => new Date());
  const isForeground = useIsForeground();

  useEffect(() => focusManager.subscribe(() => setNow(new Date())), []);

  useEffect(() => {
    if (!isForeground) {
      return;
    }

    let timeoutId: ReturnType<typeof setTimeout>;

    // Ticks fall on multiples of intervalMs, so that all countdowns change together.
    function scheduleTick(): void {
      timeoutId = setTimeout(
        () => {
          setNow(new Date());
          scheduleTick();
        },
        intervalMs - (Date.now() % intervalMs),
      );
    }

    scheduleTick();
    return () => clearTimeout(timeoutId);
  }, [intervalMs, isForeground]);

  return now;
}
