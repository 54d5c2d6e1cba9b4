import { MINUTE_MS } from '../constants/time';
import { getDeviceTimeMs } from '../store/clock';
import { useSessionStore } from '../store/session';

/** Longer than every polling interval. */
const MAX_IDLE_TIME_MS = 15 * MINUTE_MS;
const MAX_ENTRY_COUNT = 40;

export interface MemoryCache<Value> {
  get(key: string): Value | undefined;
  set(key: string, value: Value): void;
}

/** Holds the most recently set responses. It is never stored, and is emptied when a session ends. */
export function createMemoryCache<Value>(): MemoryCache<Value> {
  // In the order in which they were set.
  const entries = new Map<string, { value: Value; setAtMs: number }>();

  useSessionStore.subscribe((session, previousSession) => {
    if (previousSession.token && session.token !== previousSession.token) {
      entries.clear();
    }
  });

  return {
    get: key => entries.get(key)?.value,

    set(key, value) {
      const nowMs = getDeviceTimeMs();
      entries.delete(key);
      entries.set(key, { value, setAtMs: nowMs });

      for (const [entryKey, { setAtMs }] of entries) {
        if (
          entries.size > MAX_ENTRY_COUNT ||
          nowMs - setAtMs > MAX_IDLE_TIME_MS
        ) {
          entries.delete(entryKey);
        }
      }
    },
  };
}
