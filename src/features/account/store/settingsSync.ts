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
   * A guest's baseline is the defaults, so signing in sends only what the guest changed.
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
  }),
);

export function hasUnsyncedSettings(): boolean {
  return Object.keys(getUnsyncedChanges()).length > 0;
}

export function recordChangeTimes(previousSettings: Settings): void {
  if (useSessionStore.getState().userId === null) {
    return;
  }

  const changes = diffPreferences(
    readPreferences(),
    toPreferences(previousSettings),
  );
  const changeTimesMs = { ...useSyncStore.getState().changeTimesMs };
  for (const name of Object.keys(changes)) {
    changeTimesMs[name] = getCurrentTimeMs();
  }
  useSyncStore.setState({ changeTimesMs });
}

/** Sends the unsynced settings that no later change has superseded, and adopts the server's value for the others. */
export async function syncSettings(): Promise<void> {
  const { token } = useSessionStore.getState();

  const serverSettings = await fetchSettings();
  if (useSessionStore.getState().token !== token) {
    return;
  }
  adoptSettings(serverSettings, getChangesToKeep(serverSettings));

  while (hasUnsyncedSettings()) {
    const sentPreferences = readPreferences();

    const updatedSettings = await sendChanges();
    if (useSessionStore.getState().token !== token) {
      return;
    }
    adoptSettings(
      updatedSettings,
      diffPreferences(readPreferences(), sentPreferences),
    );
  }
}

export function resetAccountSettings(): void {
  useSyncStore.setState(GUEST_STATE);
  writePreferences(DEFAULT_PREFERENCES);
}

/** Omits a change when the server's value has left the baseline and `updatedAt` is after that change. */
function getChangesToKeep(
  serverSettings: Schemas['Settings'],
): Partial<Preferences> {
  const { baseline, changeTimesMs } = useSyncStore.getState();
  const { updatedAt } = serverSettings;
  const outdatedBaseline = diffPreferences(baseline, serverSettings);

  function isSuperseded(name: string): boolean {
    const changeTimeMs = changeTimesMs[name];

    return (
      name in outdatedBaseline &&
      changeTimeMs !== undefined &&
      updatedAt !== null &&
      Date.parse(updatedAt) > changeTimeMs
    );
  }

  return Object.fromEntries(
    Object.entries(getUnsyncedChanges()).filter(
      ([name]) => !isSuperseded(name),
    ),
  );
}

function adoptSettings(
  { stepFreeDefault, speechRate, alertsEnabled, language }: Schemas['Settings'],
  localChanges: Partial<Preferences>,
): void {
  const baseline = { stepFreeDefault, speechRate, alertsEnabled, language };

  useSyncStore.setState({ baseline });
  writePreferences({ ...baseline, ...localChanges });
}

function sendChanges(): Promise<Schemas['Settings']> {
  const changes = getUnsyncedChanges();

  // If the response is lost, the server's value is unknown. Without a baseline
  // value a setting stays unsynced, even if the user changes it back.
  useSyncStore.setState(({ baseline }) => ({
    baseline: Object.fromEntries(
      Object.entries(baseline).filter(([name]) => !(name in changes)),
    ),
  }));

  return patchSettings(changes);
}

function getUnsyncedChanges(): Partial<Preferences> {
  return diffPreferences(readPreferences(), useSyncStore.getState().baseline);
}
