import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import type { Schemas } from '../../../api/types';
import { isSameCoordinate } from '../../../utils/endpoints';

const MAX_PLACE_COUNT = 8;

interface RecentPlaces {
  /** Most recent first. */
  places: Schemas['Place'][];
}

export const useRecentPlacesStore = create<RecentPlaces>()(
  persist((): RecentPlaces => ({ places: [] }), {
    name: 'recentPlaces',
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
    version: 1,
    // Version 0 has no address or isInServiceArea, so its places stay unmarked.
    migrate: stored => ({
      places: (stored as RecentPlaces).places.map(place => ({
        ...place,
        address: null,
        isInServiceArea: true,
      })),
    }),
  }),
);

export function addRecentPlace(place: Schemas['Place']): void {
  useRecentPlacesStore.setState(({ places }) => ({
    places: [
      place,
      ...places.filter(other => !isSameCoordinate(other, place)),
    ].slice(0, MAX_PLACE_COUNT),
  }));
}

export function clearRecentPlaces(): void {
  useRecentPlacesStore.setState({ places: [] });
}
