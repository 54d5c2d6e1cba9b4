import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect, useState } from 'react';
import { focusManager } from '@tanstack/react-query';
import {
  getCurrentTime,
  getCurrentTimeMs,
  useClockStore,
} from '../store/clock';
import { useIsForeground } from './useIsForeground';

/**
 * The app's time, updated every `intervalMs` while the calling screen is visible, and at once when it is
 * visible again and when the clock offset changes. Call it in the smallest component that shows the time.
 */
export function useCurrentTime(intervalMs: number): Date {
  const [now, setNow] = useState(getCurrentTime);
  const isForeground = useIsForeground();
  // Not useIsFocused, which would render every countdown again during the transition that hides it.
  const navigation = useContext(NavigationContext);

  useEffect(() => focusManager.subscribe(() => setNow(getCurrentTime())), []);
  useEffect(() => useClockStore.subscribe(() => setNow(getCurrentTime())), []);
  useEffect(
    () => navigation?.addListener('focus', () => setNow(getCurrentTime())),
    [navigation],
  );

  useEffect(() => {
    if (!isForeground) {
      return;
    }

    let timeoutId: ReturnType<typeof setTimeout>;

    // Ticks fall on multiples of intervalMs, so that all countdowns change together.
    function scheduleTick(): void {
      timeoutId = setTimeout(
        () => {
          if (navigation?.isFocused() ?? true) {
            setNow(getCurrentTime());
          }
          scheduleTick();
        },
        intervalMs - (getCurrentTimeMs() % intervalMs),
      );
    }

    scheduleTick();
    return () => clearTimeout(timeoutId);
  }, [intervalMs, isForeground, navigation]);

  return now;
}
