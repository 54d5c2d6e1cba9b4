import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { SECOND_MS } from '../constants/time';

/** The Date header is truncated to seconds, so a smaller correction is noise. */
const OFFSET_TOLERANCE_MS = 2 * SECOND_MS;

interface Clock {
  /** The device's time minus the server's, as last measured. */
  clockOffsetMs: number;
}

export const useClockStore = create<Clock>()(
  persist(() => ({ clockOffsetMs: 0 }), {
    name: 'serverTime',
    storage: createJSONStorage(() => AsyncStorage),
    partialize: ({ clockOffsetMs }) => ({ clockOffsetMs }),
    skipHydration: true,
  }),
);

/** Uncorrected. For comparison with timestamps that a library or the system took from the device's clock. */
export function getDeviceTimeMs(): number {
  return Date.now();
}

export function getClockOffsetMs(): number {
  return useClockStore.getState().clockOffsetMs;
}

/** Converts a timestamp of the device's clock, such as a query's `dataUpdatedAt`, to the app's time. */
export function correctDeviceTimeMs(deviceTimeMs: number): number {
  return deviceTimeMs - getClockOffsetMs();
}

/** The app's time: the device's, corrected by the last measured offset to the server. */
export function getCurrentTimeMs(): number {
  return correctDeviceTimeMs(getDeviceTimeMs());
}

export function getCurrentTime(): Date {
  return new Date(getCurrentTimeMs());
}

/**
 * The server read `serverTimeMs` between the device times `sentAtMs` and now, which bounds the
 * offset. It moves only as far as the nearest bound, so a slow response cannot make it worse.
 */
export function recordServerTime(serverTimeMs: number, sentAtMs: number): void {
  const clockOffsetMs = getClockOffsetMs();
  const minOffsetMs = sentAtMs - serverTimeMs;
  const maxOffsetMs = getDeviceTimeMs() - serverTimeMs;
  const boundedOffsetMs = Math.min(
    Math.max(clockOffsetMs, minOffsetMs),
    maxOffsetMs,
  );

  if (Math.abs(boundedOffsetMs - clockOffsetMs) > OFFSET_TOLERANCE_MS) {
    useClockStore.setState({ clockOffsetMs: boundedOffsetMs });
  }
}
