import {
  hashKey,
  skipToken,
  useQueries,
  useQuery,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import { getErrorKind } from '../../../api/errors';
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
import {
  correctDeviceTimeMs,
  getCurrentTimeMs,
  getDeviceTimeMs,
} from '../../../store/clock';
import { useSearchHistoryStore } from '../store/searchHistory';
import type { Itinerary, TripSearch } from '../types';

const PLAN_KEY = 'plan';
const ITINERARY_KEY = 'itinerary';
const PLAN_REFRESH_INTERVAL_MS = MINUTE_MS;
const ITINERARY_REFRESH_INTERVAL_MS = 30 * SECOND_MS;
/** How long a commute's search without a result is not repeated. */
const COMMUTE_SEARCH_STALE_TIME_MS = 30 * MINUTE_MS;

// As defaults, these also apply to an itinerary that `cacheItinerary` adds without a fetch.
queryClient.setQueryDefaults([ITINERARY_KEY], PERSISTED_QUERY_OPTIONS);

/** Carries its own timestamp, because a query's `dataUpdatedAt` is 0 for placeholder data. */
type TimestampedPlan = Schemas['TripPlan'] & { deviceUpdatedAt: number };

function getPlanQueryOptions(
  search: TripSearch,
  parameters: PlanParameters | null,
): UseQueryOptions<TimestampedPlan> {
  const pageKey = hashKey([search, parameters?.cursor]);

  return {
    queryKey: [PLAN_KEY, pageKey, parameters],
    queryFn: parameters
      ? async ({ signal }) => ({
          ...(await fetchTripPlan(parameters, signal)),
          deviceUpdatedAt: getDeviceTimeMs(),
        })
      : skipToken,
    placeholderData: (previousPlan, previousQuery) =>
      previousQuery?.queryKey[1] === pageKey ? previousPlan : undefined,
  };
}

/** Idle while `parameters` is null. A new position for the same search keeps the previous results meanwhile. */
export function useTripPlan(
  search: TripSearch,
  parameters: PlanParameters | null,
): UseQueryResult<TimestampedPlan> {
  return useQuery({
    ...usePollingOptions(PLAN_REFRESH_INTERVAL_MS),
    ...getPlanQueryOptions(search, parameters),
  });
}

export function prefetchTripPlan(
  search: TripSearch,
  parameters: PlanParameters,
): void {
  queryClient.prefetchQuery(getPlanQueryOptions(search, parameters));
}

function getItineraryQueryOptions(itineraryId: string): {
  queryKey: string[];
  queryFn: () => Promise<Itinerary>;
} {
  return {
    queryKey: [ITINERARY_KEY, itineraryId],
    queryFn: () => fetchItinerary(itineraryId),
  };
}

export function useLiveItinerary(
  itineraryId: string,
): UseQueryResult<Itinerary> {
  return useQuery({
    ...usePollingOptions(ITINERARY_REFRESH_INTERVAL_MS),
    ...getItineraryQueryOptions(itineraryId),
  });
}

/** Fetches only an itinerary that is missing, as after an app update, which empties the cache. */
export function useCachedItineraries(
  itineraryIds: string[],
): (Itinerary | undefined)[] {
  return useQueries({
    queries: itineraryIds.map(itineraryId => ({
      ...getItineraryQueryOptions(itineraryId),
      enabled:
        queryClient.getQueryData([ITINERARY_KEY, itineraryId]) === undefined,
    })),
  }).map(query => query.data);
}

/** Shares its response with the detail screen. `updatedAtMs` is on the app's clock. */
export async function fetchRecentItinerary(
  itineraryId: string,
): Promise<{ itinerary: Itinerary; updatedAtMs: number }> {
  const options = getItineraryQueryOptions(itineraryId);
  const itinerary = await queryClient.fetchQuery(options);
  const deviceUpdatedAt =
    queryClient.getQueryState(options.queryKey)?.dataUpdatedAt ?? 0;

  return { itinerary, updatedAtMs: correctDeviceTimeMs(deviceUpdatedAt) };
}

/** A search that the server refuses has no itineraries. Another `replacedItineraryId` forces a new request. */
export function fetchCommuteItineraries(
  parameters: PlanParameters,
  replacedItineraryId: string | undefined,
): Promise<{ itineraries: Itinerary[]; updatedAtMs: number }> {
  return queryClient.fetchQuery({
    queryKey: [PLAN_KEY, 'commute', parameters, replacedItineraryId],
    queryFn: async ({ signal }) => {
      const { itineraries } = await fetchTripPlan(
        { ...parameters, groupRuns: false },
        signal,
      ).catch(error => {
        if (getErrorKind(error) !== 'problem') {
          throw error;
        }
        return { itineraries: [] };
      });
      return { itineraries, updatedAtMs: getCurrentTimeMs() };
    },
    staleTime: COMMUTE_SEARCH_STALE_TIME_MS,
    gcTime: COMMUTE_SEARCH_STALE_TIME_MS,
  });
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

/** Keeps the itineraries of the opened trips, which Recent leads back to. Reminders and guidance store their own. */
export function pruneCachedItineraries(): void {
  const { openedTrips } = useSearchHistoryStore.getState();

  queryClient.removeQueries({
    queryKey: [ITINERARY_KEY],
    predicate: ({ queryKey }) =>
      !openedTrips.some(({ itineraryId }) => itineraryId === queryKey[1]),
  });
}
