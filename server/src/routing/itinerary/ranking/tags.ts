import type { Itinerary } from '../../../model/itinerary.js';
import { sortBy } from '../../../utils/aggregates.js';
import type { TripSearch } from '../tripSearch.js';
import {
  type Candidate,
  getDurationSeconds,
  hasDeparted,
} from './candidate.js';

/** How much later than the first arrival, or earlier than the last departure, "fastest" may be. */
const MAX_FASTEST_LAG_SECONDS = 15 * 60;
/** "fastest" would read as false beside an itinerary that is this much shorter. */
const MIN_VISIBLE_GAIN_SECONDS = 5 * 60;

/** A short trip is not fast for a user who must wait long before it, or after it for the deadline. */
function findFastest(
  { isArriveBy }: TripSearch,
  candidates: Candidate[],
): Candidate | null {
  const getLag = (candidate: Candidate): number =>
    isArriveBy ? -candidate.departureSeconds : candidate.arrivalSeconds;
  const maxLag = Math.min(...candidates.map(getLag)) + MAX_FASTEST_LAG_SECONDS;

  const [fastest] = sortBy(
    candidates.filter(candidate => getLag(candidate) <= maxLag),
    getDurationSeconds,
  );
  const minDurationSeconds = Math.min(...candidates.map(getDurationSeconds));

  return getDurationSeconds(fastest) - minDurationSeconds <
    MIN_VISIBLE_GAIN_SECONDS
    ? fastest
    : null;
}

/** `pageCandidates` has the best first. Only an itinerary that the user can still make is recommended. */
export function listTags(
  search: TripSearch,
  pageCandidates: Candidate[],
  candidate: Candidate,
): Itinerary['tags'] {
  const candidates = pageCandidates.filter(
    other => !hasDeparted(other, search),
  );
  const tags: Itinerary['tags'] = [];
  if (candidate === candidates[0]) {
    tags.push('best');
  }
  if (candidates.length > 1 && candidate === findFastest(search, candidates)) {
    tags.push('fastest');
  }
  return tags;
}
