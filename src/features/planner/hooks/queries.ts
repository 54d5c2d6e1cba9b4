import {
  hashKey,
  skipToken,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import {
  fetchItinerary,
  fetchTripPlan,
  type PlanParameters,
} from '../../../api/plan';
import { queryClient } from '../../../api/queryClient';
import { PERSISTED_QUERY_OPTIONS } from '../../../api/queryPersistence';
import type { Schemas } from '../../../api/types';
import { MINUTE_MS, SECOND_MS } from '../../../constants/time';
import { usePollingOptions } from '../../../hooks/usePollingOptions';
import { getDeviceTimeMs } from '../../../store/clock';
import { useSearchHistoryStore } from '../store/searchHistory';
import type { Itinerary, TripSearch } from '../types';

const PLAN_KEY = 'plan';
const ITINERARY_KEY = 'itinerary';
const PLAN_REFRESH_INTERVAL_MS = MINUTE_MS;
const ITINERARY_REFRESH_INTERVAL_MS = 30 * SECOND_MS;

// As defaults, these also apply to an itinerary that `cacheItinerary` adds without a fetch.
queryClient.setQueryDefaults([ITINERARY_KEY], PERSISTED_QUERY_OPTIONS);

/** Carries its own timestamp, because a query's `dataUpdatedAt` is 0 for placeholder data. */
type TimestampedPlan = Schemas['TripPlan'] & { deviceUpdatedAt: number };

/** Idle while `parameters` is null. A new position for the same search keeps the previous results meanwhile. */
export function useTripPlan(
  search: TripSearch,
  parameters: PlanParameters | null,
): UseQueryResult<TimestampedPlan> {
  const pageKey = hashKey([search, parameters?.cursor]);

  return useQuery({
    ...usePollingOptions(PLAN_REFRESH_INTERVAL_MS),
    queryKey: [PLAN_KEY, pageKey, parameters],
    queryFn: parameters
      ? async ({ signal }) => ({
          ...(await fetchTripPlan(parameters, signal)),
          deviceUpdatedAt: getDeviceTimeMs(),
        })
      : skipToken,
    placeholderData: (previousPlan, previousQuery) =>
      previousQuery?.queryKey[1] === pageKey ? previousPlan : undefined,
  });
}

export function useLiveItinerary(
  itineraryId: string,
): UseQueryResult<Itinerary> {
  return useQuery({
    ...usePollingOptions(ITINERARY_REFRESH_INTERVAL_MS),
    queryKey: [ITINERARY_KEY, itineraryId],
    queryFn: () => fetchItinerary(itineraryId),
  });
}

/** Fetches only an itinerary that is missing, as after an app update, which empties the cache. */
export function useCachedItinerary(itineraryId: string): Itinerary | undefined {
  return useQuery({
    queryKey: [ITINERARY_KEY, itineraryId],
    queryFn: () => fetchItinerary(itineraryId),
    enabled: query => query.state.data === undefined,
  }).data;
}

/** Lets the detail of a result open at once, and offline. `updatedAt` is on the device's clock. */
export function cacheItinerary(itinerary: Itinerary, updatedAt: number): void {
  const queryKey = [ITINERARY_KEY, itinerary.id];
  const cachedAt = queryClient.getQueryState(queryKey)?.dataUpdatedAt ?? 0;

  if (updatedAt >= cachedAt) {
    queryClient.setQueryData(queryKey, itinerary, { updatedAt });
  }
}

export function removeCachedPlans(): void {
  queryClient.removeQueries({ queryKey: [PLAN_KEY] });
}

/** Keeps the itineraries of the opened trips, which are the only ones that Plan leads back to. */
export function pruneCachedItineraries(): void {
  const { openedTrips } = useSearchHistoryStore.getState();

  queryClient.removeQueries({
    queryKey: [ITINERARY_KEY],
    predicate: ({ queryKey }) =>
      !openedTrips.some(({ itineraryId }) => itineraryId === queryKey[1]),
  });
}
