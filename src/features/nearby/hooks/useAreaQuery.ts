import {
  skipToken,
  useQuery,
  useQueryClient,
  type QueryKey,
} from '@tanstack/react-query';
import { evictOldestQueries } from '../../../api/queryEviction';
import { PERSISTED_QUERY_OPTIONS } from '../../../api/queryPersistence';
import { HOUR_MS } from '../../../constants/time';
import { useLastError } from '../../../hooks/useLastError';
import { usePollingOptions } from '../../../hooks/usePollingOptions';
import { getCurrentTimeMs } from '../../../store/clock';
import { DEPARTURE_POLL_INTERVAL_MS } from '../../stops';
import {
  findCoveringSnapshot,
  findLatestSnapshot,
  roundArea,
  type AreaParameters,
  type AreaSnapshot,
  type SearchArea,
} from '../utils/searchArea';

const MAX_CACHED_AREA_COUNT = 4;
/** After this time everything is requested again, because an import can add a stop or a facility. */
const MAX_LIST_AGE_MS = HOUR_MS;

export interface AreaQuery<Data> {
  snapshot: AreaSnapshot<Data> | undefined;
  /** True while a request is running for an area that has had no response, retries included. */
  isPending: boolean;
  /** True once a request for this area has succeeded or failed. */
  isFetched: boolean;
  /** Why the last finished request failed. */
  error: Error | null;
  refetch: () => Promise<unknown>;
  /** Starts the next poll now, unless one is running, polling is paused or the last one failed. */
  advancePoll: () => void;
}

interface AreaQueryOptions<Data> {
  keyPrefix: QueryKey;
  area: SearchArea | null;
  /** False while nothing on screen shows the data, which is then not requested. */
  isShown: boolean;
  fetchAll: (parameters: AreaParameters) => Promise<Data>;
  /** Returns the data of `snapshot` with its changing part requested again. */
  fetchUpdate: (
    parameters: AreaParameters,
    snapshot: AreaSnapshot<Data>,
  ) => Promise<Data>;
}

/**
 * Polls the data of `area`. Until it arrives, `snapshot` is a cached one that
 * contains the centre: two readings of a position are rarely equal, so the
 * query key alone would find nothing offline.
 */
export function useAreaQuery<Data>({
  keyPrefix,
  area,
  isShown,
  fetchAll,
  fetchUpdate,
}: AreaQueryOptions<Data>): AreaQuery<Data> {
  const queryClient = useQueryClient();
  const { refetchInterval, subscribed } = usePollingOptions(
    DEPARTURE_POLL_INTERVAL_MS,
  );
  const isActive = subscribed && isShown;
  const roundedArea = area && roundArea(area);
  const queryKey = [...keyPrefix, roundedArea];

  async function fetchSnapshot({
    center,
    radiusMeters,
  }: SearchArea): Promise<AreaSnapshot<Data>> {
    const parameters = { ...center, radiusMeters };
    const previous = queryClient.getQueryData<AreaSnapshot<Data>>(queryKey);
    const isUpdate =
      previous?.listedAtMs !== undefined &&
      getCurrentTimeMs() - previous.listedAtMs < MAX_LIST_AGE_MS;
    const data = await (isUpdate
      ? fetchUpdate(parameters, previous)
      : fetchAll(parameters));
    const updatedAtMs = getCurrentTimeMs();

    evictOldestQueries(keyPrefix, MAX_CACHED_AREA_COUNT);
    return {
      area: { center, radiusMeters },
      data,
      updatedAtMs,
      listedAtMs: isUpdate ? previous.listedAtMs : updatedAtMs,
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
    refetchInterval,
    subscribed: isActive,
    queryKey,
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
    advancePoll() {
      if (isActive && !lastError) {
        refetch({ cancelRefetch: false });
      }
    },
  };
}
