import {
  keepPreviousData,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { evictOldestQueries } from '../../../api/queryEviction';
import { PERSISTED_QUERY_OPTIONS } from '../../../api/queryPersistence';
import { fetchStopTimetable } from '../../../api/stops';
import type { Schemas } from '../../../api/types';
import { MINUTE_MS } from '../../../constants/time';
import { usePollingOptions } from '../../../hooks/usePollingOptions';

const QUERY_KEY_PREFIX = ['timetable'];
const POLL_INTERVAL_MS = MINUTE_MS;
/** A day at a busy stop takes about 200 kB. */
const MAX_CACHED_TIMETABLE_COUNT = 2;

export function useStopTimetable(
  stopId: string,
  serviceDate: string,
): UseQueryResult<Schemas['StopTimetable']> {
  return useQuery({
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
}
