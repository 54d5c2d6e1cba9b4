import type { Schemas } from '../../../api/types';
import { i18n } from '../../../i18n';
import type { JourneyOptions, VehicleMode } from '../types';
import { t } from './translate';

export const VEHICLE_MODES: VehicleMode[] = [
  'bus',
  'train',
  'bike',
  'ondemand',
  'carpool',
  'carshare',
  'taxi',
];
const MODES_OFF_WITH_STEP_FREE: VehicleMode[] = ['bike', 'carshare', 'carpool'];

/** The modes that exist in `region`; every mode until it has loaded. */
export function listOfferedModes(
  region: Schemas['Region'] | undefined,
): VehicleMode[] {
  return VEHICLE_MODES.filter(mode => region?.modes[mode] !== 'absent');
}

function isEnabledByDefault(mode: VehicleMode, stepFree: boolean): boolean {
  return !(stepFree && MODES_OFF_WITH_STEP_FREE.includes(mode));
}

export function isModeEnabled(
  mode: VehicleMode,
  { modeChoices, stepFree, hasOwnBike }: JourneyOptions,
): boolean {
  if (mode === 'bike' && hasOwnBike) {
    return true;
  }
  return modeChoices[mode] ?? isEnabledByDefault(mode, stepFree);
}

/** A mode that returns to its default keeps no choice, so that it follows a later change of `stepFree`. */
export function setModeEnabled(
  options: JourneyOptions,
  mode: VehicleMode,
  isEnabled: boolean,
): JourneyOptions {
  const modeChoices = { ...options.modeChoices, [mode]: isEnabled };

  if (isEnabled === isEnabledByDefault(mode, options.stepFree)) {
    delete modeChoices[mode];
  }
  return {
    ...options,
    modeChoices,
    hasOwnBike: options.hasOwnBike && (mode !== 'bike' || isEnabled),
  };
}

/** The modes to send to the planner, or null when its default applies. */
export function listRequestedModes(
  options: JourneyOptions,
): Schemas['LegMode'][] | null {
  if (Object.keys(options.modeChoices).length === 0 && !options.hasOwnBike) {
    return null;
  }
  return [
    'walk',
    ...VEHICLE_MODES.filter(mode => isModeEnabled(mode, options)),
  ];
}

export function hasExcludedMode(
  options: JourneyOptions,
  offeredModes: VehicleMode[],
): boolean {
  return offeredModes.some(
    mode =>
      options.modeChoices[mode] === false && !isModeEnabled(mode, options),
  );
}

export function describeModes(
  options: JourneyOptions,
  offeredModes: VehicleMode[],
): string {
  if (!hasExcludedMode(options, offeredModes)) {
    return t('modes.all');
  }

  const enabledModes = offeredModes.filter(mode =>
    isModeEnabled(mode, options),
  );

  if (enabledModes.length === 0) {
    return t('modes.walkOnly');
  }
  return enabledModes.length === 1
    ? i18n.t(`modes.${enabledModes[0]}`)
    : t('modes.count', { count: enabledModes.length });
}
