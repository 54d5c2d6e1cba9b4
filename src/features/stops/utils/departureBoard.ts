import type { Schemas } from '../../../api/types';
import { DAY_MS, HOUR_MS } from '../../../constants/time';
import {
  getCompleteUntilMs,
  getCoverageEndMs,
  isSameDestination,
  mergeCoverages,
  type Coverage,
} from './coverage';

/** How far ahead the API lists departures. */
export const DEPARTURE_HORIZON_MS = DAY_MS;
/** A coverage this long counts as the whole horizon, so that the age of a recent response is not reported as a gap. */
export const FULL_COVERAGE_MS = DEPARTURE_HORIZON_MS - HOUR_MS;
/** The API does not give the end of a headway period, so a stored one is assumed to last this long. */
const HEADWAY_VALIDITY_MS = HOUR_MS;

export interface DepartureLimits {
  /** Any departure after this many is the only one of its destination. */
  maxCount: number;
  maxCountPerDestination: number;
}

/** What GET /stops/nearby lists for each stop. */
export const NEARBY_LIMITS: DepartureLimits = {
  maxCount: 12,
  maxCountPerDestination: 2,
};

/** What it lists for a stop with `isTruncated`. */
export const TRUNCATED_LIMITS: DepartureLimits = {
  ...NEARBY_LIMITS,
  maxCount: 1,
};

/** More than any screen shows, so that a stored board outlasts its first departures. */
export const STOP_LIMITS: DepartureLimits = {
  maxCount: 30,
  maxCountPerDestination: Infinity,
};

/** A response of the API, as it was at `updatedAtMs`. */
export type DepartureSnapshot = Schemas['DepartureList'] & {
  updatedAtMs: number;
};

/** A departure as it was at `updatedAtMs`. */
export type BoardDeparture = Schemas['Departure'] & {
  updatedAtMs: number;
  /** When its headway period ends. Only a stored schedule knows. */
  headwayEndMs?: number;
};

/** What one source, or several merged, say about a stop's departures from `updatedAtMs` on. */
export interface DepartureBoard extends DepartureSnapshot {
  departures: BoardDeparture[];
  coverage: Coverage;
  /** Set when departures come from a stored schedule: the instant from which they were listed. */
  scheduleReadAtMs?: number;
}

/** `limits` are those of the request, from which the coverage follows. */
export function createBoard(
  snapshot: DepartureSnapshot,
  limits: DepartureLimits,
): DepartureBoard {
  const { updatedAtMs } = snapshot;
  const departures = snapshot.departures.map(departure => ({
    ...departure,
    updatedAtMs,
  }));

  return {
    ...snapshot,
    departures,
    coverage: computeCoverage(departures, updatedAtMs, limits),
  };
}

/** A board that says nothing about the stop's departures. */
export function createUnknownBoard(
  stop: Schemas['Stop'],
  updatedAtMs: number,
): DepartureBoard {
  return {
    stop,
    departures: [],
    isRealtimeUnavailable: false,
    updatedAtMs,
    coverage: { untilMs: 0, destinations: [] },
  };
}

/** The most recent board decides as far as it is complete, and older ones extend it. */
export function mergeBoards(
  boards: DepartureBoard[],
): DepartureBoard | undefined {
  const newestFirst = [...boards].sort((a, b) => b.updatedAtMs - a.updatedAtMs);

  return newestFirst.length > 0 ? newestFirst.reduce(extendBoard) : undefined;
}

/** True when a departure may be leaving that `board` does not list. */
export function isCoverageExpired(
  { coverage }: DepartureBoard,
  now: Date,
): boolean {
  return getCompleteUntilMs(coverage) <= now.getTime();
}

export function getHeadwayExpiryMs({
  scheduledAt,
  updatedAtMs,
  headwayEndMs,
}: BoardDeparture): number {
  return (
    headwayEndMs ??
    Math.max(Date.parse(scheduledAt), updatedAtMs) + HEADWAY_VALIDITY_MS
  );
}

export function getListedTimeMs({
  expectedAt,
  scheduledAt,
}: BoardDeparture): number {
  return Date.parse(expectedAt ?? scheduledAt);
}

/** `departures` are sorted by time. A list that reaches a limit is complete only up to the departure that reached it. */
function computeCoverage(
  departures: BoardDeparture[],
  updatedAtMs: number,
  { maxCount, maxCountPerDestination }: DepartureLimits,
): Coverage {
  const untilMs =
    departures.length < maxCount
      ? updatedAtMs + DEPARTURE_HORIZON_MS
      : getListedTimeMs(departures[maxCount - 1]);

  const destinations = departures.flatMap((departure, index) => {
    const { lineId, headsign, headwayMin } = departure;
    const destinationDepartures = departures.filter(other =>
      isSameDestination(other, departure),
    );

    if (headwayMin !== null) {
      return { lineId, headsign, untilMs: getHeadwayExpiryMs(departure) };
    }
    return index >= maxCount ||
      destinationDepartures[maxCountPerDestination - 1] === departure
      ? { lineId, headsign, untilMs: getListedTimeMs(departure) }
      : [];
  });

  return { untilMs, destinations };
}

/** `newerBoard` decides as far as it is complete. */
export function extendBoard(
  newerBoard: DepartureBoard,
  olderBoard: DepartureBoard,
): DepartureBoard {
  const newerIds = new Set(newerBoard.departures.map(({ id }) => id));
  const laterDepartures = olderBoard.departures.filter(
    departure =>
      !newerIds.has(departure.id) &&
      getListedTimeMs(departure) >=
        getCoverageEndMs(newerBoard.coverage, departure),
  );
  const newerDepartures = newerBoard.isRealtimeUnavailable
    ? keepCancellations(newerBoard.departures, olderBoard)
    : newerBoard.departures;

  return {
    ...newerBoard,
    departures: [...newerDepartures, ...laterDepartures],
    coverage: mergeCoverages(newerBoard.coverage, olderBoard.coverage),
  };
}

/** A scheduled time does not revoke a cancellation. */
function keepCancellations(
  departures: BoardDeparture[],
  olderBoard: DepartureBoard,
): BoardDeparture[] {
  const cancelledIds = new Set(
    olderBoard.departures.flatMap(({ id, cancelled }) => (cancelled ? id : [])),
  );

  return departures.map(departure =>
    !departure.realtime && cancelledIds.has(departure.id)
      ? { ...departure, cancelled: true }
      : departure,
  );
}
