import { useEffect, useEffectEvent, useMemo, useRef } from 'react';
import { fetchNearbyPois, POI_QUERY_KEY } from '../../../api/pois';
import { fetchNearbyStops, NEARBY_STOPS_QUERY_KEY } from '../../../api/stops';
import { getCurrentTimeMs } from '../../../store/clock';
import type { NearbyStopList } from '../../stops';
import { fetchPoiUpdate, fetchStopUpdate } from '../utils/areaUpdates';
import {
  listNearbyItems,
  rankTransportFirst,
  type NearbyItem,
} from '../utils/nearbyItems';
import { isStopType, type NearbyType } from '../utils/nearbyTypes';
import { getPartialRadiusMeters, type SearchArea } from '../utils/searchArea';
import {
  isPrefetchDue,
  listDueStopIds,
  type VisibleRange,
} from '../utils/stopPrefetch';
import { useAreaQuery, type AreaQuery } from './useAreaQuery';
import { useStoredStops } from './useStoredStops';

export interface NearbyResults {
  items: NearbyItem[];
  /** True while there are no `items` and a response is awaited. */
  isLoading: boolean;
  /** Why the latest request failed, unless `unavailableTypes` accounts for it. */
  error: Error | null;
  /** When the oldest of the data in `items` was received. */
  updatedAtMs: number;
  /** The types that have had neither a response nor a failure yet. */
  pendingTypes: NearbyType[];
  unavailableTypes: NearbyType[];
  /** How far `items` are complete, when they come from a smaller area than the requested one. */
  partialRadiusMeters: number | null;
  isRealtimeUnavailable: boolean;
  refetch: () => Promise<unknown>;
  /** Tells which of `items` are on screen. Of a long list, only the stops around them are kept current. */
  setVisibleRange: (range: VisibleRange) => void;
}

/** Stops and points of interest are separate requests, so that either renders without the other. */
export function useNearbyResults(
  area: SearchArea | null,
  types: NearbyType[],
  isListCovered: boolean,
): NearbyResults {
  // Not state: scrolling must not render the screen and its map again.
  const visibleRangeRef = useRef<VisibleRange>({ firstIndex: 0, lastIndex: 0 });
  const stopsQuery = useAreaQuery<NearbyStopList>({
    keyPrefix: [NEARBY_STOPS_QUERY_KEY],
    area,
    isShown: !isListCovered && types.some(isStopType),
    fetchAll: fetchNearbyStops,
    fetchUpdate: (parameters, snapshot) =>
      fetchStopUpdate(
        parameters,
        snapshot,
        listDueStopIds(items, visibleRangeRef.current, getCurrentTimeMs()),
      ),
  });
  const poisQuery = useAreaQuery({
    keyPrefix: [POI_QUERY_KEY, 'nearby'],
    area,
    isShown: !isListCovered && !types.every(isStopType),
    fetchAll: fetchNearbyPois,
    fetchUpdate: fetchPoiUpdate,
  });
  const stops = stopsQuery.snapshot;
  const pois = poisQuery.snapshot;
  const storedStops = useStoredStops(stopsQuery.error && !stops ? area : null);
  const listedStopsQuery = { ...stopsQuery, snapshot: stops ?? storedStops };

  const items: NearbyItem[] = useMemo(
    () =>
      area
        ? rankTransportFirst(
            listNearbyItems({ stops, storedStops, pois }, area, types),
          )
        : [],
    [area, pois, stops, storedStops, types],
  );

  function prefetchStops(): void {
    if (isPrefetchDue(items, visibleRangeRef.current, getCurrentTimeMs())) {
      stopsQuery.advancePoll();
    }
  }

  // The user may have scrolled on during a request.
  const handleItemsChange = useEffectEvent(prefetchStops);
  useEffect(() => handleItemsChange(), [items]);

  function getQuery(type: NearbyType): AreaQuery<unknown> {
    return isStopType(type) ? listedStopsQuery : poisQuery;
  }

  function isPending(type: NearbyType): boolean {
    const { snapshot, isFetched } = getQuery(type);

    return !isFetched && !snapshot;
  }

  function isUnavailable(type: NearbyType): boolean {
    const { snapshot, isFetched } = getQuery(type);
    const isFeedDown = pois?.data.unavailableTypes.some(
      poiType => poiType === type,
    );

    return isFeedDown || (isFetched && !snapshot);
  }

  // A request whose types are all filtered out says nothing about the list.
  const queries = [...new Set(types.map(getQuery))];
  const snapshots = queries.flatMap(({ snapshot }) => snapshot ?? []);

  return {
    items,
    isLoading: items.length === 0 && queries.some(query => query.isPending),
    error:
      queries.find(
        ({ error, snapshot }) => error && (snapshot || items.length === 0),
      )?.error ?? null,
    updatedAtMs: Math.min(
      getCurrentTimeMs(),
      ...snapshots.map(({ updatedAtMs }) => updatedAtMs),
    ),
    pendingTypes: types.filter(isPending),
    unavailableTypes: types.filter(isUnavailable),
    partialRadiusMeters: area && getPartialRadiusMeters(snapshots, area),
    isRealtimeUnavailable:
      types.includes('stop') && stops?.data.isRealtimeUnavailable === true,
    refetch: () => Promise.all([stopsQuery.refetch(), poisQuery.refetch()]),
    setVisibleRange(range) {
      visibleRangeRef.current = range;
      prefetchStops();
    },
  };
}
