import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import type { TripOptions } from '../types';

type StoredOptions = Omit<TripOptions, 'stepFree'>;

export interface RememberedOptions extends StoredOptions {
  /** Null follows the `stepFreeDefault` setting. It is not stored, so that the setting decides every launch. */
  stepFree: boolean | null;
}

export const useRememberedOptionsStore = create<RememberedOptions>()(
  persist<RememberedOptions, [], [], StoredOptions>(
    () => ({
      modeChoices: {},
      hasOwnBike: false,
      preferences: {},
      stepFree: null,
    }),
    {
      name: 'tripOptions',
      storage: createJSONStorage(() => AsyncStorage),
      skipHydration: true,
      partialize: ({ modeChoices, hasOwnBike, preferences }) => ({
        modeChoices,
        hasOwnBike,
        preferences,
      }),
      version: 1,
      migrate: stored => convertVersion0(stored as StoredOptions),
    },
  ),
);

/** Version 0 had no `preferences`. It also stored `stepFree`, and `true` for a mode that was only switched back on. */
function convertVersion0({
  modeChoices,
  hasOwnBike,
}: StoredOptions): StoredOptions {
  const exclusions = Object.entries(modeChoices).filter(
    ([, isEnabled]) => !isEnabled,
  );

  return {
    modeChoices: Object.fromEntries(exclusions),
    hasOwnBike,
    preferences: {},
  };
}
