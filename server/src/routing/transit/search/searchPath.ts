import type { SearchEndpoint, SearchPass } from './searchPass.js';
import type { SearchRoute } from './searchRoute.js';
import { NO_BOARDING, type SearchState } from './searchState.js';

export interface PathLeg {
  route: SearchRoute;
  runIndex: number;
  shiftSeconds: number;
  entryPosition: number;
  exitPosition: number;
  /** The user stays aboard from the previous leg. */
  isInSeat: boolean;
}

/** A journey in the order of the search's time axis. */
export interface SearchPath {
  source: SearchEndpoint;
  legs: PathLeg[];
  target: SearchEndpoint;
}

/** Copies the path to the current arrival at `target` out of the reusable buffers. */
export function tracePath(
  pass: SearchPass,
  { arrivals, boardings }: SearchState,
  target: SearchEndpoint,
): SearchPath {
  const legs: PathLeg[] = [];
  let boardingIndex = arrivals.boardingIndexes[target.node];
  let exit = arrivals.exits[target.node];

  while (boardingIndex !== NO_BOARDING) {
    const {
      route,
      runIndex,
      shiftSeconds,
      entryPosition,
      isInSeat,
      previousIndex,
      previousExit,
    } = boardings[boardingIndex];
    legs.unshift({
      route,
      runIndex,
      shiftSeconds,
      entryPosition,
      exitPosition: exit,
      isInSeat,
    });
    boardingIndex = previousIndex;
    exit = previousExit;
  }

  return { source: pass.sources[exit], legs, target };
}
