import { deduplicateBy, sortBy } from '../../../utils/aggregates.js';
import type { Itinerary } from '../../../model/itinerary.js';
import type { Cursor } from '../search/cursor.js';
import type { TripSearch } from '../tripSearch.js';
import {
  type Candidate,
  getDurationSeconds,
  getScore,
  hasDeparted,
  isDirect,
  isTaxiFree,
} from './candidate.js';
import { isRegularMode } from './cost.js';

const MAX_ITINERARY_COUNT = 6;
/** How many of the next departures take precedence over variety. */
const NEXT_DEPARTURE_COUNT = 2;

export interface Page {
  /** The best first. */
  candidates: Candidate[];
  /** The offset of the first departure that did not fit; null when all did. */
  nextOffsetSeconds: number | null;
}

/** What makes itineraries differ to a user. Beside another mode, bus and train count as one. */
function getCombination(candidate: Candidate): string {
  const { modes } = candidate;
  if (modes.every(isRegularMode) || isDirect(candidate)) {
    return modes.join();
  }
  if (!isTaxiFree(candidate)) {
    return 'taxi,transit';
  }

  const otherModes = modes.filter(mode => !isRegularMode(mode));
  return modes.some(isRegularMode)
    ? `${otherModes.join()},transit`
    : otherModes.join();
}

function listBestCombination(candidatesByScore: Candidate[]): Candidate[] {
  return candidatesByScore.filter(
    candidate =>
      getCombination(candidate) === getCombination(candidatesByScore[0]),
  );
}

/**
 * The itineraries that successive pages list in full, in time order: those by bus and train, or
 * else those of the best combination of modes.
 */
function listPagedCandidates(candidatesByScore: Candidate[]): Candidate[] {
  const timetabled = candidatesByScore.filter(
    candidate => !isDirect(candidate),
  );
  const regular = timetabled.filter(({ modes }) => modes.every(isRegularMode));
  const paged = regular.length > 0 ? regular : listBestCombination(timetabled);

  return sortBy(paged, candidate => candidate.offsetSeconds);
}

export function selectPage(cursor: Cursor, candidates: Candidate[]): Page {
  const candidatesByScore = sortBy(candidates, getScore);
  const paged = listPagedCandidates(candidatesByScore);
  const pagedBySpeed = sortBy(paged, ({ arrivalSeconds, departureSeconds }) =>
    cursor.direction === 'later' ? arrivalSeconds : -departureSeconds,
  );

  const candidatesByPriority = new Set([
    ...candidatesByScore.slice(0, 1),
    ...pagedBySpeed.slice(0, 1),
    ...paged.slice(0, NEXT_DEPARTURE_COUNT),
    ...deduplicateBy(candidatesByScore, getCombination),
    ...paged,
    ...listBestCombination(candidatesByScore),
  ]);
  const selected = [...candidatesByPriority].slice(0, MAX_ITINERARY_COUNT);

  return {
    candidates: sortBy(selected, getScore),
    nextOffsetSeconds:
      paged.find(candidate => !selected.includes(candidate))?.offsetSeconds ??
      null,
  };
}

/** Only an itinerary that the user can still make is recommended. */
export function listTags(
  search: TripSearch,
  page: Page,
  candidate: Candidate,
): Itinerary['tags'] {
  const candidates = page.candidates.filter(
    other => !hasDeparted(other, search),
  );
  const tags: Itinerary['tags'] = [];
  if (candidate === candidates[0]) {
    tags.push('best');
  }
  if (
    candidates.length > 1 &&
    candidate === sortBy(candidates, getDurationSeconds)[0]
  ) {
    tags.push('fastest');
  }
  return tags;
}
