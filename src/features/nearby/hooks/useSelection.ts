import { useCallback, useState } from 'react';
import type { Schemas } from '../../../api/types';
import { useSignOutEffect } from '../../../hooks/useSignOutEffect';
import type { HomeTabScreenProps } from '../../../types/navigation';
import {
  DEPARTURE_POLL_INTERVAL_MS,
  useDepartureBoard,
  type DepartureBoard,
} from '../../stops';
import type { NearbyItem } from '../utils/nearbyItems';
import { isWithinArea, type SearchArea } from '../utils/searchArea';

export interface StopSelection {
  kind: 'stop';
  /** Undefined until a stop that is not in the list has loaded. */
  board: DepartureBoard | undefined;
  error: Error | null;
  refetch: () => void;
}

export interface PoiSelection {
  kind: 'poi';
  poi: Schemas['Poi'];
  /** False once it has left the results, as a car does when it is taken. */
  isAvailable: boolean;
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
  items: NearbyItem[],
): SelectionState {
  const stopId = route.params?.stopId;
  const [selectedPoi, setSelectedPoi] = useState<Schemas['Poi'] | null>(null);
  const { data: fetchedBoard, error, refetch } = useDepartureBoard(stopId);

  const selectItem = useCallback(
    (item: NearbyItem | null) => {
      navigation.setParams({ stopId: item?.board?.stop.id });
      setSelectedPoi(item && !item.board ? item.point : null);
    },
    [navigation],
  );

  useSignOutEffect(() => selectItem(null));

  if (stopId) {
    const board = chooseBoard(stopId, fetchedBoard, items);
    return { selection: { kind: 'stop', board, error, refetch }, selectItem };
  }
  if (selectedPoi && area && isWithinArea(area, selectedPoi)) {
    return { selection: buildPoiSelection(selectedPoi, items), selectItem };
  }
  return { selection: null, selectItem };
}

/** The list has fewer departures, so its board is used only when the stop's own is missing or has missed a poll. */
function chooseBoard(
  stopId: string,
  fetchedBoard: DepartureBoard | undefined,
  items: NearbyItem[],
): DepartureBoard | undefined {
  const listedBoard = items.find(
    ({ board }) => board?.stop.id === stopId,
  )?.board;
  const nextPollAtMs =
    (fetchedBoard?.updatedAtMs ?? 0) + DEPARTURE_POLL_INTERVAL_MS;

  return listedBoard && listedBoard.updatedAtMs > nextPollAtMs
    ? listedBoard
    : fetchedBoard;
}

function buildPoiSelection(
  selectedPoi: Schemas['Poi'],
  items: NearbyItem[],
): PoiSelection {
  const listedPoi = items
    .flatMap(item => (item.board ? [] : item.point))
    .find(({ id }) => id === selectedPoi.id);

  return {
    kind: 'poi',
    poi: listedPoi ?? selectedPoi,
    isAvailable: listedPoi !== undefined,
  };
}
