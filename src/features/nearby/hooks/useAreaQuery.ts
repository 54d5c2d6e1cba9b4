import {
  skipToken,
  useQuery,
  useQueryClient,
  type QueryKey,
} from '@tanstack/react-query';
import { evictOldestQueries } from '../../../api/queryEviction';
import { PERSISTED_QUERY_OPTIONS } from '../../../api/queryPersistence';
import { useLastError } from '../../../hooks/useLastError';
import { usePollingOptions } from '../../../hooks/usePollingOptions';
import { getCurrentTimeMs } from '../../../store/clock';
import type { Coordinate } from '../../../types/geometry';
import { DEPARTURE_POLL_INTERVAL_MS } from '../../stops';
import {
  findCoveringSnapshot,
  findLatestSnapshot,
  roundArea,
  type AreaSnapshot,
  type SearchArea,
} from '../utils/searchArea';

const MAX_CACHED_AREA_COUNT = 4;

export interface AreaQuery<Data> {
  snapshot: AreaSnapshot<Data> | undefined;
  /** True while a request is running for an area that has had no response, retries included. */
  isPending: boolean;
  /** True once a request for this area has succeeded or failed. */
  isFetched: boolean;
  /** Why the last finished request failed. */
  error: Error | null;
  refetch: () => Promise<unknown>;
}

/**
 * Polls `fetchData` for `area`. Until it answers, `snapshot` is a cached one
 * that contains the centre: two readings of a position are rarely equal, so the
 * query key alone would find nothing offline.
 */
export function useAreaQuery<Data>(
  keyPrefix: QueryKey,
  area: SearchArea | null,
  fetchData: (
    parameters: Coordinate & { radiusMeters: number },
  ) => Promise<Data>,
): AreaQuery<Data> {
  const queryClient = useQueryClient();
  const roundedArea = area && roundArea(area);

  async function fetchSnapshot({
    center,
    radiusMeters,
  }: SearchArea): Promise<AreaSnapshot<Data>> {
    const data = await fetchData({ ...center, radiusMeters });

    evictOldestQueries(keyPrefix, MAX_CACHED_AREA_COUNT);
    return {
      area: { center, radiusMeters },
      data,
      updatedAtMs: getCurrentTimeMs(),
    };
  }

  const {
    data: ownSnapshot,
    isPending,
    isFetched,
    error,
    refetch,
  } = useQuery({
    ...PERSISTED_QUERY_OPTIONS,
    ...usePollingOptions(DEPARTURE_POLL_INTERVAL_MS),
    queryKey: [...keyPrefix, roundedArea],
    queryFn: roundedArea ? () => fetchSnapshot(roundedArea) : skipToken,
  });

  const lastError = useLastError({ error, isPending });

  const cachedSnapshots = queryClient
    .getQueriesData<AreaSnapshot<Data>>({ queryKey: keyPrefix })
    .map(([, snapshot]) => snapshot);
  const snapshots = [ownSnapshot, ...cachedSnapshots].filter(
    snapshot => snapshot !== undefined,
  );

  const latestSnapshot = area
    ? findLatestSnapshot(snapshots, area.center)
    : undefined;
  // When no response is coming, complete results are worth more than recent ones.
  const coveringSnapshot =
    area && lastError ? findCoveringSnapshot(snapshots, area) : undefined;

  return {
    snapshot: coveringSnapshot ?? latestSnapshot,
    isPending,
    isFetched,
    error: lastError,
    refetch,
  };
}
