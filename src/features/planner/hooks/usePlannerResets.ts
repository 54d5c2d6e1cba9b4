import { useEffect } from 'react';
import { useSignOutEffect } from '../../../hooks/useSignOutEffect';
import { useSettingsStore } from '../../../store/settings';
import { clearRecentPlaces } from '../../places';
import { resetPlanForm } from '../store/planForm';
import { useRememberedOptionsStore } from '../store/rememberedOptions';
import { clearSearchHistory } from '../store/searchHistory';
import { removeCachedItineraries, removeCachedPlans } from './queries';

/** Erases searches when their user signs out, and applies a changed `stepFreeDefault` to the toggle. */
export function usePlannerResets(): void {
  useSignOutEffect(clearPlannerData);

  useEffect(
    () =>
      useSettingsStore.subscribe((settings, previousSettings) => {
        if (settings.stepFreeDefault !== previousSettings.stepFreeDefault) {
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
  removeCachedItineraries();
  useRememberedOptionsStore.setState(
    useRememberedOptionsStore.getInitialState(),
  );
}
