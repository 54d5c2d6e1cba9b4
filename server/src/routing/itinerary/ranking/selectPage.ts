import { deduplicateBy, sortBy } from '../../../utils/aggregates.js';
import type { TripSearch } from '../tripSearch.js';
import { type Candidate, getScore, isDirect, isTaxiFree } from './candidate.js';
import { isRegularMode } from './cost.js';
import { groupRuns, listRuns, type RunGroup } from './runGroups.js';

const MAX_ITINERARY_COUNT = 6;
/** How many of the next departures take precedence over variety. */
const NEXT_DEPARTURE_COUNT = 2;

export interface Page {
  /** The best first. */
  groups: RunGroup[];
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

function listBestCombination<Item extends Candidate>(
  candidatesByScore: Item[],
): Item[] {
  return candidatesByScore.filter(
    candidate =>
      getCombination(candidate) === getCombination(candidatesByScore[0]),
  );
}

/**
 * The itineraries that successive pages list in full, in time order: those by bus and train, or
 * else those of the best combination of modes.
 */
function listPagedCandidates<Item extends Candidate>(
  candidatesByScore: Item[],
): Item[] {
  const timetabled = candidatesByScore.filter(
    candidate => !isDirect(candidate),
  );
  const regular = timetabled.filter(({ modes }) => modes.every(isRegularMode));
  const paged = regular.length > 0 ? regular : listBestCombination(timetabled);

  return sortBy(paged, candidate => candidate.offsetSeconds);
}

export function selectPage(search: TripSearch, candidates: Candidate[]): Page {
  const candidatesByScore = sortBy(candidates, getScore);
  const groups = groupRuns(search, candidatesByScore);
  const paged = listPagedCandidates(groups);
  const pagedBySpeed = sortBy(paged, ({ arrivalSeconds, departureSeconds }) =>
    search.cursor.direction === 'later' ? arrivalSeconds : -departureSeconds,
  );

  const groupsByPriority = new Set([
    ...groups.slice(0, 1),
    ...pagedBySpeed.slice(0, 1),
    ...paged.slice(0, NEXT_DEPARTURE_COUNT),
    ...deduplicateBy(groups, getCombination),
    ...paged,
    ...listBestCombination(groups),
  ]);
  const selected = [...groupsByPriority].slice(0, MAX_ITINERARY_COUNT);
  const shownKeys = new Set(listRuns(selected).map(({ key }) => key));

  return {
    groups: groups.filter(group => selected.includes(group)),
    nextOffsetSeconds:
      listPagedCandidates(candidatesByScore).find(
        ({ key }) => !shownKeys.has(key),
      )?.offsetSeconds ?? null,
  };
}
