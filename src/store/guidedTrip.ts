import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import type { Schemas } from '../api/types';
import type { TripSearch } from '../types/trip';

export interface GuidedTrip {
  /** The search that found `itinerary`; alternatives keep its options and deadline. */
  search: TripSearch;
  itinerary: Schemas['Itinerary'];
  /** When `itinerary` was fetched, on the app's clock. */
  updatedAtMs: number;
  /** After a switch made on board: the first `legCount` legs of `itinerary` are those of an earlier one. */
  retained?: { itineraryId: string; legCount: number };
}

/** The guidance feature follows this store, so that any feature can start a trip without importing it. */
export const useGuidedTripStore = create<{ trip: GuidedTrip | null }>()(
  persist((): { trip: GuidedTrip | null } => ({ trip: null }), {
    name: 'guidedTrip',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

/** Replaces any other guided trip. The same itinerary keeps its progress. */
export function setGuidedTrip(trip: GuidedTrip): void {
  useGuidedTripStore.setState({ trip });
}

export function clearGuidedTrip(): void {
  useGuidedTripStore.setState({ trip: null });
}
