import {
  skipToken,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { fetchLine, fetchTrip, linesQueryOptions } from '../../../api/lines';
import { evictOldestQueries } from '../../../api/queryEviction';
import { PERSISTED_QUERY_OPTIONS } from '../../../api/queryPersistence';
import type { Schemas } from '../../../api/types';
import { MINUTE_MS } from '../../../constants/time';
import { usePollingOptions } from '../../../hooks/usePollingOptions';
import type { SelectedTrip } from '../../../types/navigation';
import { DEPARTURE_POLL_INTERVAL_MS } from '../../stops';
import type { Line } from '../types';
import { matchLines } from '../utils/matchLines';

const LINE_POLL_INTERVAL_MS = 10 * MINUTE_MS;
const MAX_CACHED_LINE_COUNT = 8;
const MAX_CACHED_TRIP_COUNT = 3;

export function useLine(lineId: string): UseQueryResult<Schemas['LineDetail']> {
  return useQuery({
    ...PERSISTED_QUERY_OPTIONS,
    ...usePollingOptions(LINE_POLL_INTERVAL_MS),
    queryKey: ['line', lineId],
    queryFn: async () => {
      const line = await fetchLine(lineId);

      evictOldestQueries(['line'], MAX_CACHED_LINE_COUNT);
      return line;
    },
  });
}

export function useTrip(
  trip: SelectedTrip | undefined,
): UseQueryResult<Schemas['TripDetail']> {
  return useQuery({
    ...PERSISTED_QUERY_OPTIONS,
    ...usePollingOptions(DEPARTURE_POLL_INTERVAL_MS),
    queryKey: ['trip', trip?.id, trip?.serviceDate],
    queryFn: trip
      ? async () => {
          const detail = await fetchTrip(trip.id, trip.serviceDate);

          evictOldestQueries(['trip'], MAX_CACHED_TRIP_COUNT);
          return detail;
        }
      : skipToken,
  });
}

/** The lines that a search text names. */
export function useLineMatches(text: string): Line[] {
  const { data } = useQuery({
    ...linesQueryOptions,
    enabled: text !== '',
  });

  return matchLines(data?.lines ?? [], text);
}
