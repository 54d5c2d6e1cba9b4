import { deduplicateBy, sortBy } from '../../../aggregates.js';
import {
  type Candidate,
  clampToWindow,
  getDurationSeconds,
  getScore,
} from './candidate.js';
import { isRegularMode } from './cost.js';

/** A costlier itinerary is kept only if it gains one second for this many seconds of extra cost. */
const MAX_COST_PER_GAINED_SECOND = 4;

/** How much later `candidate` leaves than `rival`, plus how much earlier it arrives. */
function getGainSeconds(candidate: Candidate, rival: Candidate): number {
  const rivalDeparture = rival.window
    ? clampToWindow(candidate.departureSeconds, rival.window)
    : rival.departureSeconds;
  const rivalArrival = rivalDeparture + getDurationSeconds(rival);

  return (
    Math.max(0, candidate.departureSeconds - rivalDeparture) +
    Math.max(0, rivalArrival - candidate.arrivalSeconds)
  );
}

/** A rival that needs a bike, a booking or a car cannot replace an itinerary that does not. */
function isDominatedBy(candidate: Candidate, rival: Candidate): boolean {
  const extraCost = candidate.costSeconds - rival.costSeconds;

  return (
    extraCost >=
      getGainSeconds(candidate, rival) * MAX_COST_PER_GAINED_SECOND &&
    rival.modes.every(
      mode => isRegularMode(mode) || candidate.modes.includes(mode),
    )
  );
}

/** Keeps the best way to use each set of vehicles, unless a cheaper candidate or rival is about as quick. */
export function removeDominated(
  candidates: Candidate[],
  rivals: Candidate[],
): Candidate[] {
  const distinctCandidates = deduplicateBy(
    sortBy(candidates, getScore),
    ({ key }) => key,
  );
  const kept: Candidate[] = [];

  for (const candidate of sortBy(
    distinctCandidates,
    ({ costSeconds }) => costSeconds,
  )) {
    if (![...kept, ...rivals].some(rival => isDominatedBy(candidate, rival))) {
      kept.push(candidate);
    }
  }

  return kept;
}
