import { useCallback, useState } from 'react';
import type { Schemas } from '../../../api/types';
import { useSignOutEffect } from '../../../hooks/useSignOutEffect';
import type { HomeTabScreenProps } from '../../../types/navigation';
import {
  useDepartureBoard,
  useRecentStop,
  type DepartureBoardQuery,
} from '../../stops';
import type { NearbyItem, PoiItem } from '../utils/nearbyItems';
import { isWithinArea, type SearchArea } from '../utils/searchArea';
import type { NearbyResults } from './useNearbyResults';

export interface StopSelection extends DepartureBoardQuery {
  kind: 'stop';
}

export interface PoiSelection {
  kind: 'poi';
  poi: Schemas['Poi'];
  /** Every car at the station of `poi`. Empty for another type. */
  cars: Schemas['Poi'][];
  /** `removed`: it has left the results, as a car does when it is taken. `unknown`: its feed is down. */
  availability: 'available' | 'removed' | 'unknown';
}

export type Selection = StopSelection | PoiSelection;

interface SelectionState {
  selection: Selection | null;
  /** Null closes the sheet. */
  selectItem: (item: NearbyItem | null) => void;
}

/** The selected stop is the `stopId` route parameter, so that other screens and links can set it. */
export function useSelection(
  { route, navigation }: HomeTabScreenProps<'Nearby'>,
  area: SearchArea | null,
  results: NearbyResults,
): SelectionState {
  const stopId = route.params?.stopId;
  const [poiItem, setPoiItem] = useState<PoiItem | null>(null);
  const boardQuery = useDepartureBoard(stopId);

  const selectItem = useCallback(
    (item: NearbyItem | null) => {
      navigation.setParams({ stopId: item?.board?.stop.id });
      setPoiItem(item && !item.board ? item : null);
    },
    [navigation],
  );

  useRecentStop(boardQuery.board?.stop.id);
  useSignOutEffect(() => selectItem(null));

  if (stopId) {
    return { selection: { kind: 'stop', ...boardQuery }, selectItem };
  }
  if (poiItem && area && isWithinArea(area, poiItem.point)) {
    return { selection: buildPoiSelection(poiItem, results), selectItem };
  }
  return { selection: null, selectItem };
}

function buildPoiSelection(
  { key, type, point, cars }: PoiItem,
  { items, pendingTypes, unavailableTypes }: NearbyResults,
): PoiSelection {
  const listedItem = items.find(item => item.key === key);

  if (listedItem && !listedItem.board) {
    return {
      kind: 'poi',
      poi: listedItem.point,
      cars: listedItem.cars,
      availability: 'available',
    };
  }

  const isUnknown = [...pendingTypes, ...unavailableTypes].includes(type);
  return {
    kind: 'poi',
    poi: point,
    cars,
    availability: isUnknown ? 'unknown' : 'removed',
  };
}
