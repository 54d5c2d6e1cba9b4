import { useSettingsStore } from '../../../store/settings';
import { updatePlanForm, usePlanFormStore } from '../store/planForm';
import { useRememberedOptionsStore } from '../store/rememberedOptions';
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

export function useTripOptions(): TripOptions {
  const journeyOptions = usePlanFormStore(form => form.journeyOptions);
  const rememberedOptions = useRememberedOptionsStore();
  const stepFreeDefault = useStepFreeDefault();

  return {
    ...rememberedOptions,
    stepFree: rememberedOptions.stepFree ?? stepFreeDefault,
    ...journeyOptions,
    preferences: rememberedOptions.preferences,
  };
}

export function updateTripOptions(changes: Partial<JourneyOptions>): void {
  const { journeyOptions } = usePlanFormStore.getState();

  if (journeyOptions) {
    updatePlanForm({ journeyOptions: { ...journeyOptions, ...changes } });
  } else {
    useRememberedOptionsStore.setState(changes);
  }
}
