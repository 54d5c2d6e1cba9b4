import type { TripPreferences } from '../types';
import { t, type TextFormat } from './translate';

export type PreferenceName = keyof TripPreferences;

export interface PreferenceChoice {
  /** Undefined leaves the value to the planner's default. */
  value: TripPreferences[PreferenceName];
  label: string;
}

export const PREFERENCE_NAMES: PreferenceName[] = [
  'preference',
  'walkSpeedMetersPerSecond',
  'maxWalkMin',
  'transferSlackMin',
];

/** The planner's defaults, which the app shows but does not send. */
export const DEFAULT_TRANSFER_SLACK_MIN = 2;
const STEP_FREE_MAX_WALK_MIN = 20;

export function listPreferenceChoices(
  name: PreferenceName,
  stepFree: boolean,
  format: TextFormat,
): PreferenceChoice[] {
  function toDurationChoice(durationMin: number): PreferenceChoice {
    return { value: durationMin, label: format.formatDuration(durationMin) };
  }

  switch (name) {
    case 'preference':
      return [
        { value: undefined, label: t('options.balanced') },
        { value: 'fastest', label: t('options.fastest') },
        { value: 'fewestTransfers', label: t('options.fewestTransfers') },
        { value: 'leastWalking', label: t('options.leastWalking') },
      ];
    case 'walkSpeedMetersPerSecond':
      return [
        { value: 0.6, label: t('options.verySlow') },
        { value: 0.9, label: t('options.slow') },
        { value: undefined, label: t('options.normal') },
        { value: 1.65, label: t('options.brisk') },
      ];
    case 'maxWalkMin':
      return [
        ...[5, 10, 15, 30].map(toDurationChoice),
        {
          value: undefined,
          label: stepFree
            ? t('options.stepFreeMaxWalk', {
                duration: format.formatDuration(STEP_FREE_MAX_WALK_MIN),
              })
            : t('options.noLimit'),
        },
      ];
    case 'transferSlackMin':
      return [
        { ...toDurationChoice(DEFAULT_TRANSFER_SLACK_MIN), value: undefined },
        ...[5, 10, 15].map(toDurationChoice),
      ];
  }
}

/** An undefined `value` removes the key, so that the result equals its stored copy. */
export function setPreference(
  preferences: TripPreferences,
  name: PreferenceName,
  value: PreferenceChoice['value'],
): TripPreferences {
  const nextPreferences = { ...preferences, [name]: value };

  if (value === undefined) {
    delete nextPreferences[name];
  }
  return nextPreferences;
}
