import { useIsScreenVisible } from './useIsScreenVisible';

interface PollingOptions {
  refetchInterval: number;
  subscribed: boolean;
}

/**
 * Spread into a query's options. The query polls only while its screen is
 * visible, and refetches stale data as soon as it is visible again.
 */
export function usePollingOptions(intervalMs: number): PollingOptions {
  return { refetchInterval: intervalMs, subscribed: useIsScreenVisible() };
}
