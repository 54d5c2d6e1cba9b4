import type { Network } from '../network.js';
import type { TripSearch } from '../tripSearch.js';
import type { VehicleService } from '../modes/types.js';
import {
  type Candidate,
  isTaxiFree,
  isWalkOnly,
} from '../ranking/candidate.js';
import { removeDominated } from '../ranking/dominance.js';
import { hasLongWait, isTooLateToLeave } from '../ranking/filters.js';
import type { LiveState } from '../types.js';
import { wasShown } from './cursor.js';
import {
  createSliceSearcher,
  createWalkingSearch,
  listOtherSearches,
  type SliceResult,
} from './transitSearches.js';

const SECONDS_PER_HOUR = 3600;
const WINDOW_HOURS = [1, 2, 4, 6, 9, 12, 16, 20, 24];
/** The window grows to this length in order to offer several departures, and further only to find one. */
const CHOICE_WINDOW_SECONDS = 4 * SECONDS_PER_HOUR;
const CHOICE_COUNT = 3;
const USUAL_WALK_SECONDS = 15 * 60;
const LONG_WALK_SECONDS = 30 * 60;

interface WindowSlice extends SliceResult {
  /** The length of the window that ends with this slice. */
  windowSeconds: number;
}

export interface WindowResult {
  /** Filtered, and without the itineraries of previous pages. */
  candidates: Candidate[];
  windowSeconds: number;
  /** Whether a page past the window may have itineraries. */
  hasServiceBeyond: boolean;
}

function hasEnoughCandidates({
  candidates,
  windowSeconds,
}: WindowResult): boolean {
  const minCount = windowSeconds < CHOICE_WINDOW_SECONDS ? CHOICE_COUNT : 1;
  return candidates.filter(isTaxiFree).length >= minCount;
}

/** The transit search looks past a slice in one direction only: later, or earlier for arrive-by. */
function isBeyondKnown({ isArriveBy, cursor }: TripSearch): boolean {
  return isArriveBy === (cursor.direction === 'earlier');
}

function shouldExtendWindow(
  search: TripSearch,
  result: WindowResult,
  slice: SliceResult,
  directCandidates: Candidate[],
): boolean {
  const isWalkable = directCandidates.some(isWalkOnly);
  const needsTaxiAllDay =
    isBeyondKnown(search) &&
    result.candidates.length > 0 &&
    !slice.candidatesBeyond.some(isTaxiFree);

  return (
    result.hasServiceBeyond &&
    !hasEnoughCandidates(result) &&
    !needsTaxiAllDay &&
    // Lines are running, and later departures would lose to the walk as these did.
    !(
      isWalkable &&
      slice.candidates.some(isTaxiFree) &&
      result.candidates.length === 0
    )
  );
}

/** Searches each slice only when it is asked for. */
export function* searchSlices(
  network: Network,
  live: LiveState,
  search: TripSearch,
  servicesByProvider: VehicleService[][],
): Generator<WindowSlice> {
  if (search.lineModes.length === 0) {
    return;
  }

  const searchSlice = createSliceSearcher(network, live, search);
  let walkingSearch = createWalkingSearch(network, search, USUAL_WALK_SECONDS);
  const otherSearches = listOtherSearches(
    network,
    search,
    walkingSearch,
    servicesByProvider,
  );
  let startOffsetSeconds = 0;

  for (const hourCount of WINDOW_HOURS) {
    const slice = {
      startOffsetSeconds,
      endOffsetSeconds: hourCount * SECONDS_PER_HOUR,
    };
    let walkingResult = searchSlice(walkingSearch, slice);

    // When the nearby stops are not served, as at night, a farther one may be.
    if (
      startOffsetSeconds === 0 &&
      walkingResult.candidates.every(hasLongWait)
    ) {
      walkingSearch = createWalkingSearch(network, search, LONG_WALK_SECONDS);
      walkingResult = searchSlice(walkingSearch, slice);
    }

    const results = [
      walkingResult,
      ...otherSearches.map(otherSearch => searchSlice(otherSearch, slice)),
    ];
    yield {
      windowSeconds: slice.endOffsetSeconds,
      candidates: results.flatMap(result => result.candidates),
      candidatesBeyond: results.flatMap(result => result.candidatesBeyond),
    };
    startOffsetSeconds = slice.endOffsetSeconds;
  }
}

/** Takes the first hour of `slices`, then further ones until it finds service. */
export function searchWindow(
  search: TripSearch,
  slices: Iterable<WindowSlice>,
  directCandidates: Candidate[],
  isViable: (candidate: Candidate) => boolean,
): WindowResult {
  const found: Candidate[] = [];
  let result: WindowResult = {
    candidates: [],
    windowSeconds: 0,
    hasServiceBeyond: false,
  };

  for (const slice of slices) {
    found.push(...slice.candidates.filter(isViable));

    const rivals = [
      ...directCandidates,
      ...slice.candidatesBeyond.filter(isViable),
    ];
    result = {
      candidates: removeDominated(found, rivals).filter(
        ({ key }) => !wasShown(search.cursor, key),
      ),
      windowSeconds: slice.windowSeconds,
      hasServiceBeyond:
        !isBeyondKnown(search) ||
        slice.candidatesBeyond.some(
          candidate => !isTooLateToLeave(candidate, search),
        ),
    };
    if (!shouldExtendWindow(search, result, slice, directCandidates)) {
      break;
    }
  }

  return result;
}
