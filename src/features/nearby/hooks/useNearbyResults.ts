import { useMemo } from 'react';
import { fetchNearbyPois, POI_QUERY_KEY } from '../../../api/pois';
import { fetchNearbyStops } from '../../../api/stops';
import {
  listNearbyItems,
  promoteNearestTransport,
  type NearbyItem,
} from '../utils/nearbyItems';
import { isStopType, type NearbyType } from '../utils/nearbyTypes';
import type { SearchArea } from '../utils/searchArea';
import { useAreaQuery } from './useAreaQuery';

export interface NearbyResults {
  items: NearbyItem[];
  isLoading: boolean;
  /** Why the latest request failed, unless `unavailableTypes` accounts for it. */
  error: Error | null;
  /** When the oldest of the data in `items` was received. */
  updatedAtMs: number;
  unavailableTypes: NearbyType[];
  isRealtimeUnavailable: boolean;
  refetch: () => Promise<unknown>;
}

/** Stops and points of interest are separate requests, so that either renders without the other. */
export function useNearbyResults(
  area: SearchArea | null,
  types: NearbyType[],
): NearbyResults {
  const stopsQuery = useAreaQuery(['nearbyStops'], area, fetchNearbyStops);
  const poisQuery = useAreaQuery(
    [POI_QUERY_KEY, 'nearby'],
    area,
    fetchNearbyPois,
  );
  const queries = [stopsQuery, poisQuery];
  const stops = stopsQuery.snapshot;
  const pois = poisQuery.snapshot;

  const items = useMemo(
    () =>
      area
        ? promoteNearestTransport(listNearbyItems({ stops, pois }, area, types))
        : [],
    [area, pois, stops, types],
  );

  function isUnavailable(type: NearbyType): boolean {
    const { snapshot, isFetched } = isStopType(type) ? stopsQuery : poisQuery;
    const isFeedDown = pois?.data.unavailableTypes.some(
      poiType => poiType === type,
    );

    return isFeedDown || (isFetched && !snapshot);
  }

  return {
    items,
    isLoading: queries.some(({ isPending, isFetched, snapshot }) =>
      items.length === 0 ? isPending : !isFetched && !snapshot,
    ),
    error:
      queries.find(
        ({ error, snapshot }) => error && (snapshot || items.length === 0),
      )?.error ?? null,
    updatedAtMs: Math.min(
      Date.now(),
      ...queries.flatMap(({ snapshot }) => snapshot?.updatedAtMs ?? []),
    ),
    unavailableTypes: types.filter(isUnavailable),
    isRealtimeUnavailable:
      types.includes('stop') && stops?.data.isRealtimeUnavailable === true,
    refetch: () => Promise.all(queries.map(query => query.refetch())),
  };
}
