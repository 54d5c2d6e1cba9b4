import { useSettingsStore } from '../../../store/settings';
import { updatePlanForm, usePlanFormStore } from '../store/planForm';
import {
  useRememberedOptionsStore,
  type RememberedOptions,
} from '../store/rememberedOptions';
import type { JourneyOptions, TripOptions, TripPreferences } from '../types';

export function useStepFreeDefault(): boolean {
  return useSettingsStore(settings => settings.stepFreeDefault);
}

export function useTripPreferences(): TripPreferences {
  return useRememberedOptionsStore(options => options.preferences);
}

/** The preferences are the user's, so they are remembered even while `journeyOptions` is set. */
export function setTripPreferences(preferences: TripPreferences): void {
  useRememberedOptionsStore.setState({ preferences });
}

function mergeOptions(
  journeyOptions: JourneyOptions | null,
  rememberedOptions: RememberedOptions,
  stepFreeDefault: boolean,
): TripOptions {
  return {
    ...rememberedOptions,
    stepFree: rememberedOptions.stepFree ?? stepFreeDefault,
    ...journeyOptions,
    preferences: rememberedOptions.preferences,
  };
}

export function useTripOptions(): TripOptions {
  return mergeOptions(
    usePlanFormStore(form => form.journeyOptions),
    useRememberedOptionsStore(),
    useStepFreeDefault(),
  );
}

export function getTripOptions(): TripOptions {
  return mergeOptions(
    usePlanFormStore.getState().journeyOptions,
    useRememberedOptionsStore.getState(),
    useSettingsStore.getState().stepFreeDefault,
  );
}

export function updateTripOptions(changes: Partial<JourneyOptions>): void {
  const { journeyOptions } = usePlanFormStore.getState();

  if (journeyOptions) {
    updatePlanForm({ journeyOptions: { ...journeyOptions, ...changes } });
  } else {
    useRememberedOptionsStore.setState(changes);
  }
}
