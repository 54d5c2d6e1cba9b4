import { sortBy } from '../../../utils/aggregates.js';
import { getBoardingCall, isWalk, type TimedLeg } from '../legs.js';
import type { TripSearch } from '../tripSearch.js';
import { type Candidate, hasDeparted } from './candidate.js';

const MAX_OTHER_RUN_COUNT = 3;

/** One result: an itinerary, and the same one at other times. */
export interface RunGroup extends Candidate {
  /** By departure. */
  otherRuns: Candidate[];
}

function getLineKey(leg: TimedLeg): string {
  return leg.kind === 'transit' ? leg.run.route.line.id : leg.kind;
}

/** Equal for itineraries that take the same lines from the same stop, and have or have not left. */
function getGroupKey(search: TripSearch, candidate: Candidate): string {
  const vehicleLegs = candidate.legs.filter(leg => !isWalk(leg));
  const firstLeg = vehicleLegs.find(leg => leg.kind === 'transit');

  return [
    hasDeparted(candidate, search),
    firstLeg && getBoardingCall(firstLeg).stop.groupIndex,
    ...vehicleLegs.map(getLineKey),
  ].join();
}

function createRunGroup(
  { isArriveBy, cursor }: TripSearch,
  runs: Candidate[],
): RunGroup {
  const shownRuns = sortBy(runs, run => run.offsetSeconds).slice(
    0,
    1 + MAX_OTHER_RUN_COUNT,
  );
  // Offsets decrease with time on such a page, whose other runs must still be the later ones.
  const isReversed = !isArriveBy && cursor.direction === 'earlier';
  const [firstRun, ...otherRuns] = isReversed
    ? shownRuns.toReversed()
    : shownRuns;

  return {
    ...firstRun,
    otherRuns: sortBy(otherRuns, run => run.departureSeconds),
  };
}

/**
 * A run joins a better one that precedes it on the page, so that no run hides behind a worse one.
 * Runs beyond MAX_OTHER_RUN_COUNT are left out.
 */
export function groupRuns(
  search: TripSearch,
  candidatesByScore: Candidate[],
): RunGroup[] {
  if (!search.shouldGroupRuns) {
    return candidatesByScore.map(candidate => ({
      ...candidate,
      otherRuns: [],
    }));
  }

  const groups: { key: string; runs: Candidate[] }[] = [];
  for (const candidate of candidatesByScore) {
    const key = getGroupKey(search, candidate);
    const group = groups.find(
      other =>
        other.key === key &&
        other.runs[0].offsetSeconds <= candidate.offsetSeconds,
    );
    if (group) {
      group.runs.push(candidate);
    } else {
      groups.push({ key, runs: [candidate] });
    }
  }

  return groups.map(({ runs }) => createRunGroup(search, runs));
}

export function listRuns(groups: RunGroup[]): Candidate[] {
  return groups.flatMap(group => [group, ...group.otherRuns]);
}
