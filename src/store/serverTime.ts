import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

interface ServerTime {
  /** The Date header of the last successful response, or 0 before the first. */
  lastServerTimeMs: number;
}

export const useServerTimeStore = create<ServerTime>()(
  persist(() => ({ lastServerTimeMs: 0 }), {
    name: 'serverTime',
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);
