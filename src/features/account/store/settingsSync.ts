import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { fetchSettings, patchSettings } from '../../../api/account';
import type { Schemas } from '../../../api/types';
import { getCurrentTimeMs } from '../../../store/clock';
import { useSessionStore } from '../../../store/session';
import type { Settings } from '../../../store/settings';
import {
  DEFAULT_PREFERENCES,
  diffPreferences,
  readPreferences,
  toPreferences,
  writePreferences,
  type Preferences,
} from '../utils/preferences';

interface SyncState {
  /**
   * The values that the server last confirmed; a local value that differs from them is unsynced.
   * A guest's baseline is the defaults, so signing in offers only what the guest changed.
   */
  baseline: Partial<Preferences>;
  /** By setting name, the server time of the last change on this device. A guest's changes have none. */
  changeTimesMs: Partial<Record<string, number>>;
}

const GUEST_STATE: SyncState = {
  baseline: DEFAULT_PREFERENCES,
  changeTimesMs: {},
};

export const useSyncStore = create<SyncState>()(
  persist(() => GUEST_STATE, {
    name: 'settingsBaseline',
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);

export function hasUnsyncedSettings(): boolean {
  return getSettingsUpdate() !== null;
}

/** The unsynced settings and their change times, from which the server resolves conflicts. Null if there are none. */
export function getSettingsUpdate(): Schemas['SettingsUpdate'] | null {
  const { baseline, changeTimesMs } = useSyncStore.getState();
  const changes = diffPreferences(readPreferences(), baseline);
  const changeTimes = Object.keys(changes).map(name => {
    const timeMs = changeTimesMs[name];
    return [name, timeMs === undefined ? null : new Date(timeMs).toISOString()];
  });

  return changeTimes.length > 0
    ? { ...changes, changedAt: Object.fromEntries(changeTimes) }
    : null;
}

export function recordChangeTimes(previousSettings: Settings): void {
  if (useSessionStore.getState().userId === null) {
    return;
  }

  // A value that was adopted from the server equals the baseline, and is not the user's change.
  const { baseline, changeTimesMs } = useSyncStore.getState();
  const changes = diffPreferences(
    diffPreferences(readPreferences(), toPreferences(previousSettings)),
    baseline,
  );
  const newTimesMs = Object.fromEntries(
    Object.keys(changes).map(name => [name, getCurrentTimeMs()]),
  );

  useSyncStore.setState({ changeTimesMs: { ...changeTimesMs, ...newTimesMs } });
  removeFromBaseline(changes);
}

/** Sends the unsynced settings and adopts the server's values, until none is unsynced. */
export async function syncSettings(): Promise<void> {
  const { token } = useSessionStore.getState();
  if (token === null) {
    return;
  }

  do {
    const sentPreferences = readPreferences();

    const serverSettings = await exchangeSettings(token);
    if (useSessionStore.getState().token !== token) {
      return;
    }
    adoptSettings(
      serverSettings,
      diffPreferences(readPreferences(), sentPreferences),
    );
  } while (hasUnsyncedSettings());
}

export function resetAccountSettings(): void {
  useSyncStore.setState(GUEST_STATE);
  writePreferences(DEFAULT_PREFERENCES);
}

function exchangeSettings(token: string): Promise<Schemas['Settings']> {
  const update = getSettingsUpdate();
  if (!update) {
    return fetchSettings();
  }

  // If the response is lost, the server's values are unknown.
  removeFromBaseline(update);
  return patchSettings(update, token);
}

function adoptSettings(
  { stepFreeDefault, speechRate, alertsEnabled, language }: Schemas['Settings'],
  localChanges: Partial<Preferences>,
): void {
  const baseline = { stepFreeDefault, speechRate, alertsEnabled, language };

  useSyncStore.setState({ baseline });
  writePreferences({ ...baseline, ...localChanges });
}

/** Without a baseline value a setting stays unsynced, even if the user changes it back. */
function removeFromBaseline(changes: Partial<Preferences>): void {
  useSyncStore.setState(({ baseline }) => ({
    baseline: Object.fromEntries(
      Object.entries(baseline).filter(([name]) => !(name in changes)),
    ),
  }));
}
