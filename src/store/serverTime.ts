import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

interface ServerTime {
  /** The Date header of the last successful response, or 0 before the first. */
  lastServerTimeMs: number;
  /** The device's time minus lastServerTimeMs, when that response arrived. */
  clockOffsetMs: number;
}

export const useServerTimeStore = create<ServerTime>()(
  persist(() => ({ lastServerTimeMs: 0, clockOffsetMs: 0 }), {
    name: 'serverTime',
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);
