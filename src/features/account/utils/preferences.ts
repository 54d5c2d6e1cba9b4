import type { Schemas } from '../../../api/types';
import {
  DEFAULT_SETTINGS,
  updateSettings,
  useSettingsStore,
  type Settings,
} from '../../../store/settings';

/** The settings that belong to an account, in the API's format. */
export type Preferences = Required<
  Omit<Schemas['SettingsUpdate'], 'changedAt'>
>;

export const DEFAULT_PREFERENCES = toPreferences(DEFAULT_SETTINGS);

/** The entries of `preferences` whose value differs in `reference`. */
export function diffPreferences(
  preferences: Partial<Preferences>,
  reference: Record<string, unknown>,
): Partial<Preferences> {
  return Object.fromEntries(
    Object.entries(preferences).filter(
      ([name, value]) => value !== reference[name],
    ),
  );
}

export function toPreferences({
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

export function readPreferences(): Preferences {
  return toPreferences(useSettingsStore.getState());
}

export function writePreferences(preferences: Preferences): void {
  updateSettings({
    ...preferences,
    language: preferences.language ?? 'system',
  });
}
