import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import type { NearbyType } from '../utils/nearbyTypes';

interface Filters {
  hiddenTypes: NearbyType[];
}

export const useFilterStore = create<Filters>()(
  persist((): Filters => ({ hiddenTypes: [] }), {
    name: 'nearbyFilters',
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);

export function toggleType(type: NearbyType): void {
  useFilterStore.setState(({ hiddenTypes }) => ({
    hiddenTypes: hiddenTypes.includes(type)
      ? hiddenTypes.filter(hiddenType => hiddenType !== type)
      : [...hiddenTypes, type],
  }));
}

export function showAllTypes(): void {
  useFilterStore.setState({ hiddenTypes: [] });
}
