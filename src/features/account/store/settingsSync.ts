import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { fetchSettings, patchSettings } from '../../../api/account';
import type { Schemas } from '../../../api/types';
import { useSessionStore } from '../../../store/session';
import {
  DEFAULT_SETTINGS,
  updateSettings,
  useSettingsStore,
  type Settings,
} from '../../../store/settings';

/** The settings that belong to an account, in the API's format. */
type Preferences = Required<Schemas['SettingsUpdate']>;

const DEFAULT_PREFERENCES = toPreferences(DEFAULT_SETTINGS);

/**
 * `baseline` holds the values that the server last confirmed; a local value that differs from it
 * is unsynced. A guest's baseline is the defaults, so signing in sends only what the guest changed.
 */
const useBaselineStore = create<{ baseline: Partial<Preferences> }>()(
  persist(
    (): { baseline: Partial<Preferences> } => ({
      baseline: DEFAULT_PREFERENCES,
    }),
    {
      name: 'settingsBaseline',
      storage: createJSONStorage(() => AsyncStorage),
    },
  ),
);

export function hasUnsyncedSettings(): boolean {
  return Object.keys(getUnsyncedChanges()).length > 0;
}

/** Sends the unsynced settings and adopts the server's value for the others. */
export async function syncSettings(): Promise<void> {
  const { token } = useSessionStore.getState();
  const initialPreferences = readPreferences();

  const { stepFreeDefault, speechRate, alertsEnabled, language } =
    hasUnsyncedSettings() ? await sendChanges() : await fetchSettings();
  if (useSessionStore.getState().token !== token) {
    return;
  }

  const baseline = { stepFreeDefault, speechRate, alertsEnabled, language };
  const concurrentChanges = diffPreferences(
    readPreferences(),
    initialPreferences,
  );
  useBaselineStore.setState({ baseline });
  writePreferences({ ...baseline, ...concurrentChanges });

  if (hasUnsyncedSettings()) {
    await syncSettings();
  }
}

export function resetAccountSettings(): void {
  useBaselineStore.setState({ baseline: DEFAULT_PREFERENCES });
  writePreferences(DEFAULT_PREFERENCES);
}

function sendChanges(): Promise<Schemas['Settings']> {
  const changes = getUnsyncedChanges();

  // If the response is lost, the server's value is unknown. Without a baseline
  // value a setting stays unsynced, even if the user changes it back.
  useBaselineStore.setState(({ baseline }) => ({
    baseline: Object.fromEntries(
      Object.entries(baseline).filter(([name]) => !(name in changes)),
    ),
  }));

  return patchSettings(changes);
}

function getUnsyncedChanges(): Partial<Preferences> {
  return diffPreferences(
    readPreferences(),
    useBaselineStore.getState().baseline,
  );
}

function diffPreferences(
  preferences: Preferences,
  reference: Record<string, unknown>,
): Partial<Preferences> {
  return Object.fromEntries(
    Object.entries(preferences).filter(
      ([name, value]) => value !== reference[name],
    ),
  );
}

function toPreferences({
  stepFreeDefault,
  speechRate,
  alertsEnabled,
  language,
}: Settings): Preferences {
  return {
    stepFreeDefault,
    speechRate,
    alertsEnabled,
    language: language === 'system' ? null : language,
  };
}

function readPreferences(): Preferences {
  return toPreferences(useSettingsStore.getState());
}

function writePreferences(preferences: Preferences): void {
  updateSettings({
    ...preferences,
    language: preferences.language ?? 'system',
  });
}
