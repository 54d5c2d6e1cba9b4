import {
  skipToken,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { evictOldestQueries } from '../../../api/queryEviction';
import { PERSISTED_QUERY_OPTIONS } from '../../../api/queryPersistence';
import { fetchDepartures } from '../../../api/stops';
import { usePollingOptions } from '../../../hooks/usePollingOptions';
import {
  DEPARTURE_POLL_INTERVAL_MS,
  type DepartureBoard,
} from '../utils/departureRules';

const QUERY_KEY_PREFIX = ['departures'];
const MAX_CACHED_STOP_COUNT = 20;
/** More than any screen shows, so that a cached board outlasts its first departures. */
const FETCHED_DEPARTURE_COUNT = 30;

async function fetchDepartureBoard(stopId: string): Promise<DepartureBoard> {
  const departureList = await fetchDepartures(stopId, FETCHED_DEPARTURE_COUNT);

  evictOldestQueries(QUERY_KEY_PREFIX, MAX_CACHED_STOP_COUNT);
  return { ...departureList, updatedAtMs: Date.now() };
}

/** Polled while the screen is visible, and kept across restarts. Idle without `stopId`. */
export function useDepartureBoard(
  stopId: string | undefined,
): UseQueryResult<DepartureBoard> {
  return useQuery({
    ...PERSISTED_QUERY_OPTIONS,
    ...usePollingOptions(DEPARTURE_POLL_INTERVAL_MS),
    queryKey: [...QUERY_KEY_PREFIX, stopId],
    queryFn: stopId ? () => fetchDepartureBoard(stopId) : skipToken,
  });
}
