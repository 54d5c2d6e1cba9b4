import {
  keepPreviousData,
  useQuery,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useState } from 'react';
import { evictOldestQueries } from '../../../api/queryEviction';
import { PERSISTED_QUERY_OPTIONS } from '../../../api/queryPersistence';
import { fetchStopTimetable } from '../../../api/stops';
import type { Schemas } from '../../../api/types';
import { MINUTE_MS } from '../../../constants/time';
import { usePollingOptions } from '../../../hooks/usePollingOptions';
import { moment } from '../../../i18n/moment';
import { toServiceDate } from '../utils/serviceDate';
import { hasServiceAfter, resolveSelection } from '../utils/timetable';

const QUERY_KEY_PREFIX = ['timetable'];
const POLL_INTERVAL_MS = MINUTE_MS;
/** A day at a busy stop takes about 200 kB. */
const MAX_CACHED_TIMETABLE_COUNT = 2;
/** No service date is expected to run past this hour of the next morning. */
const NIGHT_SERVICE_END_HOUR = 6;

function getTimetableQueryOptions(
  stopId: string,
  serviceDate: string,
): UseQueryOptions<Schemas['StopTimetable']> {
  return {
    ...PERSISTED_QUERY_OPTIONS,
    queryKey: [...QUERY_KEY_PREFIX, stopId, serviceDate],
    queryFn: async () => {
      const timetable = await fetchStopTimetable(stopId, serviceDate);

      evictOldestQueries(QUERY_KEY_PREFIX, MAX_CACHED_TIMETABLE_COUNT);
      return timetable;
    },
  };
}

export function useStopTimetable(
  stopId: string,
  serviceDate: string,
): UseQueryResult<Schemas['StopTimetable']> {
  return useQuery({
    ...getTimetableQueryOptions(stopId, serviceDate),
    ...usePollingOptions(POLL_INTERVAL_MS),
    placeholderData: keepPreviousData,
  });
}

/** Today, or yesterday if the line's trips of that service date were still running on mount. */
export function useInitialServiceDate(
  stopId: string,
  lineId: string | undefined,
): string {
  const [mountedAt] = useState(() => new Date());
  const previousDate = toServiceDate(mountedAt, -1);
  const { data: previousTimetable } = useQuery({
    ...getTimetableQueryOptions(stopId, previousDate),
    enabled: moment(mountedAt).hour() < NIGHT_SERVICE_END_HOUR,
  });

  const directions = previousTimetable
    ? resolveSelection(previousTimetable, lineId, undefined).directions
    : [];

  return directions.some(direction => hasServiceAfter(direction, mountedAt))
    ? previousDate
    : toServiceDate(mountedAt);
}
