import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { evictOldestQueries } from '../../../api/queryEviction';
import { PERSISTED_QUERY_OPTIONS } from '../../../api/queryPersistence';
import { fetchStopTimetable } from '../../../api/stops';
import type { Schemas } from '../../../api/types';
import { MINUTE_MS } from '../../../constants/time';
import { useLastError } from '../../../hooks/useLastError';
import { usePollingOptions } from '../../../hooks/usePollingOptions';
import { correctDeviceTimeMs } from '../../../store/clock';
import { createScheduledTimetable } from '../offline/scheduledTimetable';
import { useStopSchedules } from '../offline/stopSchedules';

const QUERY_KEY_PREFIX = ['timetable'];
const POLL_INTERVAL_MS = MINUTE_MS;
/** A day at a busy stop takes about 200 kB. */
const MAX_CACHED_TIMETABLE_COUNT = 2;

interface StopTimetableQuery {
  /** While `isLoading`, that of the previous date. */
  data: Schemas['StopTimetable'] | undefined;
  /** Set when `data` comes from the stored schedules, which know only these lines. */
  storedLineIds?: string[];
  updatedAtMs: number;
  isLoading: boolean;
  error: Error | null;
  refetch: () => Promise<unknown>;
}

/** Falls back to the stored schedules once a request for `serviceDate` has failed. */
export function useStopTimetable(
  stopId: string,
  serviceDate: string,
): StopTimetableQuery {
  const query = useQuery({
    ...PERSISTED_QUERY_OPTIONS,
    ...usePollingOptions(POLL_INTERVAL_MS),
    queryKey: [...QUERY_KEY_PREFIX, stopId, serviceDate],
    queryFn: async () => {
      const timetable = await fetchStopTimetable(stopId, serviceDate);

      evictOldestQueries(QUERY_KEY_PREFIX, MAX_CACHED_TIMETABLE_COUNT);
      return timetable;
    },
    placeholderData: keepPreviousData,
  });
  const { data, dataUpdatedAt, error, refetch } = query;
  const isLoading = query.isPending || query.isPlaceholderData;
  const lastError = useLastError({ error, isPending: isLoading });
  const schedules = useStopSchedules(stopId);

  const stored =
    lastError && (isLoading || !data)
      ? createScheduledTimetable(schedules, serviceDate)
      : undefined;
  if (stored) {
    return {
      data: stored.timetable,
      storedLineIds: stored.knownLineIds,
      updatedAtMs: stored.updatedAtMs,
      isLoading: false,
      error: lastError,
      refetch,
    };
  }

  const updatedAtMs = correctDeviceTimeMs(dataUpdatedAt);
  return { data, updatedAtMs, isLoading, error, refetch };
}
