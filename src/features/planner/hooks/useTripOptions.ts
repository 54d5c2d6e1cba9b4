import { useSettingsStore } from '../../../store/settings';
import { updatePlanForm, usePlanFormStore } from '../store/planForm';
import { useRememberedOptionsStore } from '../store/rememberedOptions';
import type { TripOptions } from '../types';

export function useStepFreeDefault(): boolean {
  return useSettingsStore(settings => settings.stepFreeDefault);
}

export function useTripOptions(): TripOptions {
  const journeyOptions = usePlanFormStore(form => form.journeyOptions);
  const rememberedOptions = useRememberedOptionsStore();
  const stepFreeDefault = useStepFreeDefault();

  return (
    journeyOptions ?? {
      ...rememberedOptions,
      stepFree: rememberedOptions.stepFree ?? stepFreeDefault,
    }
  );
}

export function updateTripOptions(changes: Partial<TripOptions>): void {
  const { journeyOptions } = usePlanFormStore.getState();

  if (journeyOptions) {
    updatePlanForm({ journeyOptions: { ...journeyOptions, ...changes } });
  } else {
    useRememberedOptionsStore.setState(changes);
  }
}
