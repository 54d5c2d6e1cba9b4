import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { SECOND_MS } from '../constants/time';

/** The Date header is truncated to seconds and delayed by the network, so a smaller change is noise. */
const OFFSET_TOLERANCE_MS = 2 * SECOND_MS;

interface ServerTime {
  /** The Date header of the last successful response, or 0 before the first. */
  lastServerTimeMs: number;
  /** The device's time minus lastServerTimeMs when that response arrived, within OFFSET_TOLERANCE_MS. */
  clockOffsetMs: number;
}

export const useServerTimeStore = create<ServerTime>()(
  persist(() => ({ lastServerTimeMs: 0, clockOffsetMs: 0 }), {
    name: 'serverTime',
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);

export function setServerTime(serverTimeMs: number): void {
  const measuredOffsetMs = Date.now() - serverTimeMs;

  useServerTimeStore.setState(({ clockOffsetMs }) => ({
    lastServerTimeMs: serverTimeMs,
    clockOffsetMs:
      Math.abs(measuredOffsetMs - clockOffsetMs) > OFFSET_TOLERANCE_MS
        ? measuredOffsetMs
        : clockOffsetMs,
  }));
}

/** Corrects `deviceTime` by the last known clockOffsetMs. */
export function estimateServerTime(deviceTime = new Date()): Date {
  return new Date(
    deviceTime.getTime() - useServerTimeStore.getState().clockOffsetMs,
  );
}
