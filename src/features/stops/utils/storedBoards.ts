import { queryClient } from '../../../api/queryClient';
import {
  DEPARTURES_QUERY_KEY,
  NEARBY_STOPS_QUERY_KEY,
} from '../../../api/stops';
import type { Schemas } from '../../../api/types';
import {
  createBoard,
  mergeBoards,
  NEARBY_LIMITS,
  STOP_LIMITS,
  type DepartureBoard,
  type DepartureSnapshot,
} from './departureBoard';

interface NearbySnapshot {
  data: Schemas['NearbyStopList'];
  updatedAtMs: number;
}

/** Merges everything that the query cache holds about `stopId`. */
export function readStoredBoard(stopId: string): DepartureBoard | undefined {
  return mergeBoards([...readStopBoards(stopId), ...readNearbyBoards(stopId)]);
}

export function createNearbyBoard(
  stop: Schemas['NearbyStop'],
  updatedAtMs: number,
): DepartureBoard {
  const { departures, isRealtimeUnavailable } = stop;

  return createBoard(
    { stop, departures, isRealtimeUnavailable, updatedAtMs },
    NEARBY_LIMITS,
  );
}

function readStopBoards(stopId: string): DepartureBoard[] {
  const snapshot = queryClient.getQueryData<DepartureSnapshot>([
    DEPARTURES_QUERY_KEY,
    stopId,
  ]);

  return snapshot ? [createBoard(snapshot, STOP_LIMITS)] : [];
}

function readNearbyBoards(stopId: string): DepartureBoard[] {
  return queryClient
    .getQueriesData<NearbySnapshot>({ queryKey: [NEARBY_STOPS_QUERY_KEY] })
    .flatMap(([, snapshot]) => {
      const stop = snapshot?.data.stops.find(({ id }) => id === stopId);

      return snapshot && stop
        ? createNearbyBoard(stop, snapshot.updatedAtMs)
        : [];
    });
}
