import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import type { TripOptions } from '../types';

interface RememberedOptions extends Omit<TripOptions, 'stepFree'> {
  /** Null follows the `stepFreeDefault` setting. */
  stepFree: boolean | null;
}

export const useRememberedOptionsStore = create<RememberedOptions>()(
  persist(
    (): RememberedOptions => ({
      modeChoices: {},
      hasOwnBike: false,
      stepFree: null,
    }),
    {
      name: 'tripOptions',
      storage: createJSONStorage(() => AsyncStorage),
    },
  ),
);
