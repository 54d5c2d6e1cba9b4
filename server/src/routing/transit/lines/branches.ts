import { sortBy, sumBy } from '../../../utils/aggregates.js';
import { groupBy } from '../../../utils/collections.js';
import type { Run } from '../timetable/run.js';
import type { Pattern, Timetable } from '../timetable/types.js';

/** A rarer extension, such as a depot run, does not absorb the usual route. */
const MIN_EXTENSION_TRIP_RATIO = 0.5;

/** A pattern with its runs on one service day. */
export interface PatternRuns {
  pattern: Pattern;
  runs: Run[];
}

/** One sequence of stops in one direction. */
export interface Branch {
  /** The most frequent pattern that calls at all its stops. */
  pattern: Pattern;
  groupIndexes: number[];
  /** The runs from its first to its last stop. */
  runs: Run[];
  /** Of the patterns that call at all its stops. */
  tripCount: number;
}

function countTrips({ pattern, runs }: PatternRuns): number {
  return runs.length || pattern.tripIndexes.length;
}

function isSubsequence(part: number[], whole: number[]): boolean {
  let matchedCount = 0;
  for (const value of whole) {
    if (value === part[matchedCount]) {
      matchedCount += 1;
    }
  }
  return matchedCount === part.length;
}

function canAbsorb(branch: Branch, variant: Branch): boolean {
  return (
    branch.pattern.directionId === variant.pattern.directionId &&
    branch.tripCount >= variant.tripCount * MIN_EXTENSION_TRIP_RATIO &&
    isSubsequence(variant.groupIndexes, branch.groupIndexes)
  );
}

function hasSameTermini(first: Branch, second: Branch): boolean {
  return (
    first.groupIndexes[0] === second.groupIndexes[0] &&
    first.groupIndexes.at(-1) === second.groupIndexes.at(-1)
  );
}

/** One for each direction and sequence of stop groups. */
function listVariants({ stops }: Timetable, patterns: PatternRuns[]): Branch[] {
  const listGroupIndexes = (pattern: Pattern): number[] =>
    pattern.stops.map(({ stopIndex }) => stops[stopIndex].groupIndex);
  const patternsBySequence = groupBy(
    sortBy(patterns, member => -countTrips(member)),
    ({ pattern }) => `${pattern.directionId} ${listGroupIndexes(pattern)}`,
  );

  return [...patternsBySequence.values()].map(members => ({
    pattern: members[0].pattern,
    groupIndexes: listGroupIndexes(members[0].pattern),
    runs: members.flatMap(member => member.runs),
    tripCount: sumBy(members, countTrips),
  }));
}

/**
 * The branches of a line's patterns that have runs, or of all if none has, by direction and the most
 * frequent first. Short turns and express trips belong to the branch that contains their stops.
 */
export function listBranches(
  timetable: Timetable,
  patterns: PatternRuns[],
): Branch[] {
  const runningPatterns = patterns.filter(({ runs }) => runs.length > 0);
  const variants = listVariants(
    timetable,
    runningPatterns.length > 0 ? runningPatterns : patterns,
  );
  const branches: Branch[] = [];

  for (const variant of sortBy(variants, item => -item.groupIndexes.length)) {
    const branch = branches.find(candidate => canAbsorb(candidate, variant));
    if (!branch) {
      branches.push(variant);
    } else if (hasSameTermini(branch, variant)) {
      branch.runs.push(...variant.runs);
    }
  }

  return branches.sort(
    (first, second) =>
      (first.pattern.directionId ?? 0) - (second.pattern.directionId ?? 0) ||
      second.tripCount - first.tripCount,
  );
}
