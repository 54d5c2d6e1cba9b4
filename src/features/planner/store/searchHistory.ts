import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { isSameJourney } from '../../../utils/endpoints';
import type { Journey, OpenedTrip } from '../types';

const MAX_SEARCH_COUNT = 5;
/** An outward trip and its return. */
const MAX_OPENED_TRIP_COUNT = 2;

/** Both lists have one entry per journey, most recent first. */
interface SearchHistory {
  searches: Journey[];
  openedTrips: OpenedTrip[];
}

const EMPTY_HISTORY: SearchHistory = { searches: [], openedTrips: [] };

export const useSearchHistoryStore = create<SearchHistory>()(
  persist(() => EMPTY_HISTORY, {
    name: 'searchHistory',
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);

export function addRecentSearch(journey: Journey): void {
  useSearchHistoryStore.setState(({ searches }) => ({
    searches: moveToFront(searches, journey).slice(0, MAX_SEARCH_COUNT),
  }));
}

export function addOpenedTrip(trip: OpenedTrip): void {
  useSearchHistoryStore.setState(({ openedTrips }) => ({
    openedTrips: moveToFront(openedTrips, trip).slice(0, MAX_OPENED_TRIP_COUNT),
  }));
}

export function clearSearchHistory(): void {
  useSearchHistoryStore.setState(EMPTY_HISTORY);
}

function moveToFront<Entry extends Journey>(
  entries: Entry[],
  entry: Entry,
): Entry[] {
  return [entry, ...entries.filter(other => !isSameJourney(other, entry))];
}
