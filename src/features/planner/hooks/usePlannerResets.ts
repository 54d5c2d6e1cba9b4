import { focusManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useSignOutEffect } from '../../../hooks/useSignOutEffect';
import { useSettingsStore } from '../../../store/settings';
import { clearRecentPlaces } from '../../places';
import { resetExpiredTime, resetPlanForm } from '../store/planForm';
import { useRememberedOptionsStore } from '../store/rememberedOptions';
import { clearSearchHistory } from '../store/searchHistory';
import { pruneCachedItineraries, removeCachedPlans } from './queries';
import { updateTripOptions } from './useTripOptions';

/**
 * Erases searches when their user signs out, resets a past search time on resume,
 * and applies a changed `stepFreeDefault` to the toggle.
 */
export function usePlannerResets(): void {
  useSignOutEffect(clearPlannerData);

  useEffect(() => focusManager.subscribe(resetExpiredTime), []);

  useEffect(
    () =>
      useSettingsStore.subscribe((settings, previousSettings) => {
        if (settings.stepFreeDefault !== previousSettings.stepFreeDefault) {
          updateTripOptions({ stepFree: settings.stepFreeDefault });
          useRememberedOptionsStore.setState({ stepFree: null });
        }
      }),
    [],
  );
}

export function clearPlannerData(): void {
  resetPlanForm();
  clearSearchHistory();
  clearRecentPlaces();
  removeCachedPlans();
  pruneCachedItineraries();
  useRememberedOptionsStore.setState(
    useRememberedOptionsStore.getInitialState(),
  );
}
