import type { Schemas } from '../../../api/types';
import { isSameDestination } from './coverage';
import { FULL_COVERAGE_MS, type DepartureBoard } from './departureBoard';
import {
  listUpcomingDepartures,
  type UpcomingDeparture,
} from './departureRules';

/** How many departures a stop's sheet shows and speaks. */
export const NEXT_DEPARTURE_COUNT = 5;

/** The point of a list from which departures may be missing. */
export interface CoverageGap {
  /** The number of departures before it. */
  index: number;
  /** The lines whose departures may be missing. Empty when that can be any line. */
  lines: Schemas['Line'][];
}

export interface NextDepartureList {
  departures: UpcomingDeparture[];
  gap: CoverageGap | null;
}

export function listNextDepartures(
  board: DepartureBoard,
  now: Date,
  maxCount = NEXT_DEPARTURE_COUNT,
): NextDepartureList {
  const departures = listUpcomingDepartures(board, now).slice(0, maxCount);

  return { departures, gap: findGap(board, departures, maxCount, now) };
}

function findGap(
  { stop, coverage, updatedAtMs, scheduleReadAtMs }: DepartureBoard,
  departures: UpcomingDeparture[],
  maxCount: number,
  now: Date,
): CoverageGap | null {
  // A list that is not full claims that nothing else leaves.
  const listEndMs =
    departures.length < maxCount
      ? (scheduleReadAtMs ?? updatedAtMs) + FULL_COVERAGE_MS
      : departures[maxCount - 1].departAtMs;
  // A headway stands for all the departures of its destination.
  const headways = departures.filter(({ headwayMin }) => headwayMin !== null);
  const incompleteDestinations = coverage.destinations.filter(
    destination =>
      destination.untilMs < listEndMs &&
      !headways.some(headway => isSameDestination(headway, destination)),
  );
  const gapStartMs = Math.min(
    coverage.untilMs,
    ...incompleteDestinations.map(({ untilMs }) => untilMs),
  );
  if (departures.length === 0 || gapStartMs >= listEndMs) {
    return null;
  }

  const index = departures.filter(
    ({ departAtMs }) => Math.max(departAtMs, now.getTime()) <= gapStartMs,
  ).length;
  const lines = stop.lines.filter(({ id }) =>
    incompleteDestinations.some(({ lineId }) => lineId === id),
  );

  return { index, lines: coverage.untilMs < listEndMs ? [] : lines };
}
