import { skipToken, useQuery } from '@tanstack/react-query';
import { evictOldestQueries } from '../../../api/queryEviction';
import { PERSISTED_QUERY_OPTIONS } from '../../../api/queryPersistence';
import { DEPARTURES_QUERY_KEY, fetchDepartures } from '../../../api/stops';
import { useLastError } from '../../../hooks/useLastError';
import { usePollingOptions } from '../../../hooks/usePollingOptions';
import { getCurrentTimeMs } from '../../../store/clock';
import { useStopSchedules } from '../offline/stopSchedules';
import {
  STOP_LIMITS,
  type DepartureBoard,
  type DepartureSnapshot,
} from '../utils/departureBoard';
import { DEPARTURE_POLL_INTERVAL_MS } from '../utils/departureRules';
import { readStoredBoard } from '../utils/storedBoards';

const MAX_CACHED_STOP_COUNT = 20;

export interface DepartureBoardQuery {
  /** Undefined while nothing is stored about the stop. */
  board: DepartureBoard | undefined;
  isFetching: boolean;
  error: Error | null;
  refetch: () => void;
}

async function fetchSnapshot(stopId: string): Promise<DepartureSnapshot> {
  const departureList = await fetchDepartures(stopId, {
    limit: STOP_LIMITS.maxCount,
  });

  evictOldestQueries([DEPARTURES_QUERY_KEY], MAX_CACHED_STOP_COUNT);
  return { ...departureList, updatedAtMs: getCurrentTimeMs() };
}

/** Polled while the screen is visible, and kept across restarts. Idle without `stopId`. */
export function useDepartureBoard(
  stopId: string | undefined,
): DepartureBoardQuery {
  const { isFetching, isPending, isFetched, error, refetch } = useQuery({
    ...PERSISTED_QUERY_OPTIONS,
    ...usePollingOptions(DEPARTURE_POLL_INTERVAL_MS),
    queryKey: [DEPARTURES_QUERY_KEY, stopId],
    queryFn: stopId ? () => fetchSnapshot(stopId) : skipToken,
    // The data is read from the cache, with the stop's other sources.
    notifyOnChangeProps: ['data', 'isFetching', 'error'],
  });
  const lastError = useLastError({ error, isPending });

  useStopSchedules(stopId);
  const board = stopId ? readStoredBoard(stopId) : undefined;

  return {
    board,
    isFetching,
    // A stored board keeps stating its age during the next poll.
    error: board && isFetched ? lastError : error,
    refetch,
  };
}
