import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import type { LanguageSetting } from '../constants/languages';

export interface Settings {
  hasCompletedOnboarding: boolean;
  stepFreeDefault: boolean;
  /** Multiple of the normal speed, from 0.5 to 2. */
  speechRate: number;
  alertsEnabled: boolean;
  language: LanguageSetting;
}

export const DEFAULT_SETTINGS: Settings = {
  hasCompletedOnboarding: false,
  stepFreeDefault: false,
  speechRate: 1,
  alertsEnabled: true,
  language: 'system',
};

export const useSettingsStore = create<Settings>()(
  persist(() => DEFAULT_SETTINGS, {
    name: 'settings',
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);

export function updateSettings(changes: Partial<Settings>): void {
  useSettingsStore.setState(changes);
}
