import { useSignOutEffect } from '../../../hooks/useSignOutEffect';
import { clearGuidedTrip } from '../../../store/guidedTrip';
import { clearSnapshot, useStoredGuidanceStore } from '../store/guidanceStore';

/** Ends guidance when its user signs out, because the trip shows where they are going. */
export function useGuidanceReset(): void {
  useSignOutEffect(() => {
    clearGuidedTrip();
    clearSnapshot();
    useStoredGuidanceStore.setState({ isSpeechEnabled: null });
  });
}
