import { buildJourney } from './buildJourney.js';
import { createLowerBounds } from './lowerBounds.js';
import { createRangeRaptor } from './rangeRaptor.js';
import {
  createSearchPass,
  getAccessPenalty,
  type SearchInput,
  type SearchPass,
} from './searchPass.js';
import { createSearchTables, type TableCapacity } from './searchTables.js';
import { selectJourneys } from './selectJourneys.js';
import { listStarts, type Starts } from './startEvents.js';
import type { Journey, TransitQuery, TransitResult } from './types.js';

export interface JourneySearch {
  capacity: TableCapacity;
  /** The network and the transfers of `input` must fit `capacity`. */
  findJourneys(input: SearchInput): TransitResult;
}

/** False when the caller prices nothing but time. */
function hasPenalties({
  accesses,
  egresses,
  isStepFree,
}: TransitQuery): boolean {
  return (
    isStepFree ||
    [...accesses, ...egresses].some(entry => getAccessPenalty(entry) > 0)
  );
}

function isInWindow(
  { timeSeconds, windowSeconds, isArriveBy }: TransitQuery,
  journey: Journey,
): boolean {
  const offsetSeconds = isArriveBy
    ? timeSeconds - journey.arrivalSeconds
    : journey.departureSeconds - timeSeconds;
  return offsetSeconds < windowSeconds;
}

export function createJourneySearch(capacity: TableCapacity): JourneySearch {
  const tables = createSearchTables(capacity);
  const bounds = createLowerBounds(tables);
  const raptor = createRangeRaptor(tables, bounds);

  function runPass(pass: SearchPass, starts: Starts): TransitResult {
    const { paths, pathsBeyondWindow } = raptor.findPaths(pass, starts);

    return {
      // From an early start, the weighted pass can wait for a run that belongs to the next window.
      journeys: paths
        .map(path => buildJourney(pass, path))
        .filter(journey => isInWindow(pass.query, journey)),
      journeysBeyondWindow: pathsBeyondWindow.map(path =>
        buildJourney(pass, path),
      ),
    };
  }

  function findJourneys(input: SearchInput): TransitResult {
    const exactPass = createSearchPass(input, false);
    tables.loadTables(input);
    bounds.computeBounds(exactPass);

    const starts = listStarts(exactPass);
    const results = [runPass(exactPass, starts)];
    if (hasPenalties(input.query)) {
      results.push(runPass(createSearchPass(input, true), starts));
    }

    return {
      journeys: selectJourneys(
        input,
        results.flatMap(result => result.journeys),
      ),
      journeysBeyondWindow: selectJourneys(
        input,
        results.flatMap(result => result.journeysBeyondWindow),
      ),
    };
  }

  return { capacity, findJourneys };
}
