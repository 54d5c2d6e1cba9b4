import type { SearchContext } from '../context.js';
import type { VehicleService } from '../modes/types.js';
import {
  type Candidate,
  isTaxiFree,
  isWalkOnly,
} from '../ranking/candidate.js';
import { removeDominated } from '../ranking/dominance.js';
import {
  hasLongWait,
  isTooLateToLeave,
  removePointless,
} from '../ranking/filters.js';
import { wasShown } from './cursor.js';
import {
  createWalkingSearch,
  listOtherSearches,
  mergeResults,
  searchSlice,
  type SliceResult,
} from './transitSearches.js';

const SECONDS_PER_HOUR = 3600;
const WINDOW_HOURS = [1, 2, 4, 6, 9, 12, 16, 20, 24];
/** The window grows to this length in order to offer several departures, and further only to find one. */
const CHOICE_WINDOW_SECONDS = 4 * SECONDS_PER_HOUR;
const CHOICE_COUNT = 3;
const USUAL_WALK_SECONDS = 15 * 60;
const LONG_WALK_SECONDS = 30 * 60;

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
function isBeyondKnown({ isArriveBy, cursor }: SearchContext): boolean {
  return isArriveBy === (cursor.direction === 'earlier');
}

function isWideningUseful(
  context: SearchContext,
  result: WindowResult,
  slice: SliceResult,
  directCandidates: Candidate[],
): boolean {
  const isWalkable = directCandidates.some(isWalkOnly);
  const needsTaxiAllDay =
    isBeyondKnown(context) &&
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

/** Yields each length of the window with the result of the slice that it adds. */
function* searchSlices(
  context: SearchContext,
  servicesByProvider: VehicleService[][],
): Generator<[number, SliceResult]> {
  if (context.lineModes.length === 0) {
    return;
  }

  let walkingSearch = createWalkingSearch(context, USUAL_WALK_SECONDS);
  const otherSearches = listOtherSearches(
    context,
    walkingSearch,
    servicesByProvider,
  );
  let startOffsetSeconds = 0;

  for (const hourCount of WINDOW_HOURS) {
    const slice = {
      startOffsetSeconds,
      endOffsetSeconds: hourCount * SECONDS_PER_HOUR,
    };
    let walkingResult = searchSlice(context, [walkingSearch], slice);

    // When the nearby stops are not served, as at night, a farther one may be.
    if (
      startOffsetSeconds === 0 &&
      walkingResult.candidates.every(hasLongWait)
    ) {
      walkingSearch = createWalkingSearch(context, LONG_WALK_SECONDS);
      walkingResult = searchSlice(context, [walkingSearch], slice);
    }

    const otherResult = searchSlice(context, otherSearches, slice);
    yield [slice.endOffsetSeconds, mergeResults([walkingResult, otherResult])];
    startOffsetSeconds = slice.endOffsetSeconds;
  }
}

/** Searches the timetable over one hour, then over further slices until it finds service. */
export function searchWindow(
  context: SearchContext,
  servicesByProvider: VehicleService[][],
  directCandidates: Candidate[],
): WindowResult {
  const found: Candidate[] = [];
  let result: WindowResult = {
    candidates: [],
    windowSeconds: 0,
    hasServiceBeyond: false,
  };

  for (const [windowSeconds, slice] of searchSlices(
    context,
    servicesByProvider,
  )) {
    found.push(...removePointless(context, slice.candidates));

    const rivals = [
      ...directCandidates,
      ...removePointless(context, slice.candidatesBeyond),
    ];
    result = {
      candidates: removeDominated(found, rivals).filter(
        ({ key }) => !wasShown(context.cursor, key),
      ),
      windowSeconds,
      hasServiceBeyond:
        !isBeyondKnown(context) ||
        slice.candidatesBeyond.some(
          candidate => !isTooLateToLeave(candidate, context),
        ),
    };
    if (!isWideningUseful(context, result, slice, directCandidates)) {
      break;
    }
  }

  return result;
}
