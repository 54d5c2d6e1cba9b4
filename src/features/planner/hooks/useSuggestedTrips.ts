import type { ResultsState, TripSearch } from '../types';
import { excludeHiredCars } from '../utils/commutes';
import { useTripResults } from './useTripResults';

/** The results of a search that Plan runs by itself. */
export function useSuggestedTrips(search: TripSearch): ResultsState {
  return useTripResults({
    ...search,
    options: excludeHiredCars(search.options),
  }).state;
}
