import { deduplicateBy, sortBy } from '../../../utils/aggregates.js';
import type { LegMode } from '../../../model/leg.js';
import {
  type Candidate,
  clampToWindow,
  getDurationSeconds,
  getScore,
  isDirect,
  isTaxiFree,
} from './candidate.js';
import { isRegularMode } from './cost.js';

/** A costlier itinerary is kept only if it gains one second for this many seconds of extra cost. */
const MAX_COST_PER_GAINED_SECOND = 4;
const MIN_TRANSFER_GAIN_SECONDS = 3 * 60;
const MAX_SIMPLER_COST_RATIO = 1.4;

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

/** Whether a user who can make `candidate` can also use `mode`. A taxi is the last resort. */
function isModeAcceptable(candidate: Candidate, mode: LegMode): boolean {
  const isPublicMode = mode === 'ondemand' || mode === 'carpool';
  return (
    isRegularMode(mode) ||
    candidate.modes.includes(mode) ||
    (isPublicMode && !isTaxiFree(candidate))
  );
}

/** Some users accept a much longer trip to avoid a transfer. */
function isSimplerThan(candidate: Candidate, rival: Candidate): boolean {
  return (
    candidate.boardingCount < rival.boardingCount &&
    (isDirect(candidate) ||
      candidate.costSeconds <= MAX_SIMPLER_COST_RATIO * rival.costSeconds)
  );
}

function isDominatedBy(candidate: Candidate, rival: Candidate): boolean {
  const extraCost = candidate.costSeconds - rival.costSeconds;
  const extraTransferCount = Math.max(
    0,
    candidate.boardingCount - Math.max(1, rival.boardingCount),
  );
  const netGainSeconds =
    getGainSeconds(candidate, rival) -
    extraTransferCount * MIN_TRANSFER_GAIN_SECONDS;

  return (
    extraCost > Math.max(0, netGainSeconds) * MAX_COST_PER_GAINED_SECOND &&
    rival.key !== candidate.key &&
    !isSimplerThan(candidate, rival) &&
    rival.modes.every(mode => isModeAcceptable(candidate, mode))
  );
}

/** Keeps the best way to use each set of vehicles, unless a cheaper candidate or rival is about as quick. */
export function removeDominated(
  candidates: Candidate[],
  otherRivals: Candidate[] = [],
): Candidate[] {
  const rivals = [...candidates, ...otherRivals];

  return deduplicateBy(sortBy(candidates, getScore), ({ key }) => key).filter(
    candidate => !rivals.some(rival => isDominatedBy(candidate, rival)),
  );
}
