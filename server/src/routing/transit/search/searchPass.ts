import type { Accessibility } from '../../../model/transit.js';
import type { SearchNetwork } from './searchNetwork.js';
import { getBlockingFlags } from './callTable.js';
import type { SearchRoute } from './searchRoute.js';
import { NEVER, toSearchTime } from './timeAxis.js';
import type { TransferGraph } from './transferGraph.js';
import type { StopAccess, TransitQuery } from './types.js';

const UNKNOWN_ACCESSIBILITY_PENALTY_SECONDS = 600;

/** An access or egress on the search's time axis. */
export interface SearchEndpoint {
  /** Index into the query's accesses or egresses. */
  entryIndex: number;
  node: number;
  durationSeconds: number;
  penalty: number;
  earliestStart: number;
  latestStart: number;
}

export interface SearchInput {
  query: TransitQuery;
  network: SearchNetwork;
  transfers: TransferGraph;
  nodesByStop: Map<number, number[]>;
}

/**
 * One run of range RAPTOR. Its labels are compared by score: time plus the penalties so far.
 * Unweighted, every penalty is 0 and the result is the exact Pareto set. Weighted, it is a
 * heuristic that finds the journeys that are a little slower but cost much less.
 */
export interface SearchPass extends SearchInput {
  isWeighted: boolean;
  hasAccessibilityPenalties: boolean;
  sources: SearchEndpoint[];
  targets: SearchEndpoint[];
  /** The call flags that rule a call out. */
  blockingFlags: number;
}

export function getAccessibilityPenalty(
  query: TransitQuery,
  accessibility: Accessibility,
): number {
  return query.isStepFree && accessibility === 'unknown'
    ? UNKNOWN_ACCESSIBILITY_PENALTY_SECONDS
    : 0;
}

export function getNodePenalty(
  { query, network }: SearchInput,
  node: number,
): number {
  const { stops, nodes } = network.data.timetable;
  return getAccessibilityPenalty(
    query,
    stops[nodes[node].stopIndex].wheelchairBoarding,
  );
}

export function getBoardingPenalty(
  input: SearchInput,
  { pattern }: SearchRoute,
  node: number,
): number {
  return (
    getNodePenalty(input, node) +
    getAccessibilityPenalty(input.query, pattern.wheelchairAccessible)
  );
}

/** The part of an access's cost that is not its duration. */
export function getAccessPenalty({
  costSeconds,
  durationSeconds,
}: StopAccess): number {
  return Math.max(0, Math.round(costSeconds - durationSeconds));
}

function listEndpoints(
  { network, nodesByStop }: SearchInput,
  entries: StopAccess[],
  isWeighted: boolean,
): SearchEndpoint[] {
  const { axis } = network;
  // Penalties are relative to the cheapest entry, which keeps the time bounds tight.
  const minPenalty = entries.reduce(
    (min, entry) => Math.min(min, getAccessPenalty(entry)),
    NEVER,
  );
  const endpoints: SearchEndpoint[] = [];

  entries.forEach((entry, entryIndex) => {
    const { stopIndex, durationSeconds, window } = entry;
    const penalty = isWeighted ? getAccessPenalty(entry) - minPenalty : 0;
    // A backward search meets a leg at its end.
    const offsetSeconds = axis.isBackward ? durationSeconds : 0;
    const firstBound = window
      ? toSearchTime(axis, window.earliestStartSeconds + offsetSeconds)
      : -NEVER;
    const secondBound = window
      ? toSearchTime(axis, window.latestStartSeconds + offsetSeconds)
      : NEVER;
    const earliestStart = Math.min(firstBound, secondBound);
    const latestStart = Math.max(firstBound, secondBound);

    for (const node of nodesByStop.get(stopIndex) ?? []) {
      endpoints.push({
        entryIndex,
        node,
        durationSeconds,
        penalty,
        earliestStart,
        latestStart,
      });
    }
  });

  return endpoints;
}

export function createSearchPass(
  input: SearchInput,
  isWeighted: boolean,
): SearchPass {
  const { query, network, transfers, nodesByStop } = input;
  const accesses = listEndpoints(input, query.accesses, isWeighted);
  const egresses = listEndpoints(input, query.egresses, isWeighted);

  return {
    query,
    network,
    transfers,
    nodesByStop,
    isWeighted,
    hasAccessibilityPenalties: isWeighted && query.isStepFree,
    sources: query.isArriveBy ? egresses : accesses,
    targets: query.isArriveBy ? accesses : egresses,
    blockingFlags: getBlockingFlags(query),
  };
}
