import { queryClient } from '../../../api/queryClient';
import {
  DEPARTURES_QUERY_KEY,
  NEARBY_STOPS_QUERY_KEY,
} from '../../../api/stops';
import type { Schemas } from '../../../api/types';
import { getCurrentTimeMs } from '../../../store/clock';
import {
  createScheduledBoard,
  extendWithSchedule,
} from '../offline/scheduledBoard';
import { readStopSchedules } from '../offline/stopSchedules';
import {
  createBoard,
  mergeBoards,
  NEARBY_LIMITS,
  STOP_LIMITS,
  TRUNCATED_LIMITS,
  type DepartureBoard,
  type DepartureSnapshot,
} from './departureBoard';
import { REALTIME_MAX_AGE_MS } from './departureRules';

export type NearbyStop = Schemas['NearbyStop'] & {
  /** Set when the stop is older than its list, of which a poll renews only a part. */
  updatedAtMs?: number;
};

export interface NearbyStopList {
  stops: NearbyStop[];
  isRealtimeUnavailable: boolean;
}

interface NearbySnapshot {
  data: NearbyStopList;
  updatedAtMs: number;
}

/** Merges the cached responses about `stopId`. Unless one is recent, its loaded schedules extend them. */
export function readStoredBoard(stopId: string): DepartureBoard | undefined {
  const nowMs = getCurrentTimeMs();
  const board = mergeBoards([
    ...readStopBoards(stopId),
    ...readNearbyBoards(stopId),
  ]);
  if (board && nowMs - board.updatedAtMs <= REALTIME_MAX_AGE_MS) {
    return board;
  }

  const scheduledBoard = mergeBoards(
    readStopSchedules(stopId).map(schedule =>
      createScheduledBoard(schedule, nowMs),
    ),
  );
  return board && scheduledBoard
    ? extendWithSchedule(board, scheduledBoard, nowMs)
    : (board ?? scheduledBoard);
}

export function createNearbyBoard(
  stop: NearbyStop,
  listUpdatedAtMs: number,
): DepartureBoard {
  const {
    departures,
    isRealtimeUnavailable,
    updatedAtMs = listUpdatedAtMs,
  } = stop;

  return createBoard(
    { stop, departures, isRealtimeUnavailable, updatedAtMs },
    stop.isTruncated ? TRUNCATED_LIMITS : NEARBY_LIMITS,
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
