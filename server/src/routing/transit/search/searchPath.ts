import type { SearchEndpoint, SearchPass } from './searchPass.js';
import { type Boarding, NO_BOARDING, type SearchState } from './searchState.js';

export interface PathLeg extends Boarding {
  exitPosition: number;
}

/** A journey in the order of the search's time axis. */
export interface SearchPath {
  source: SearchEndpoint;
  legs: PathLeg[];
  target: SearchEndpoint;
}

/** Copies the path to the current arrival at `target` out of the reusable buffers. */
export function tracePath(
  { sources }: SearchPass,
  { arrivals, boardings }: SearchState,
  target: SearchEndpoint,
): SearchPath {
  const legs: PathLeg[] = [];
  let boardingIndex = arrivals.boardingIndexes[target.node];
  let exit = arrivals.exits[target.node];

  while (boardingIndex !== NO_BOARDING) {
    const boarding = boardings[boardingIndex];
    legs.unshift({ exitPosition: exit, ...boarding });
    boardingIndex = boarding.previousIndex;
    exit = boarding.previousExit;
  }
  return { source: sources[exit], legs, target };
}
