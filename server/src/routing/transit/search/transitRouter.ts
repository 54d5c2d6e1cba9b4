import { LRUCache } from 'lru-cache';
import { SECONDS_PER_DAY } from '../../../model/serviceDay.js';
import { sumBy } from '../../../utils/aggregates.js';
import { groupBy } from '../../../utils/collections.js';
import type { Timetable } from '../timetable/types.js';
import type { Transfers } from '../transfers/types.js';
import { MAX_BOARDING_COUNT } from './bestScores.js';
import { createJourneySearch, type JourneySearch } from './journeySearch.js';
import { buildSearchNetwork, type SearchNetwork } from './searchNetwork.js';
import { createTimeAxis } from './timeAxis.js';
import { buildTransferGraph, type TransferGraph } from './transferGraph.js';
import type {
  NetworkQuery,
  TransitQuery,
  TransitResult,
  TransitRouter,
} from './types.js';

/** Today and two other days, in both directions. */
const MAX_NETWORK_COUNT = 6;
/** One for each recent combination of direction and walking options. */
const MAX_TRANSFER_GRAPH_COUNT = 32;
/** Leaves room for added trips, and for the patterns that overtaking splits into several routes. */
const CALL_CAPACITY_FACTOR = 4;

function assertValidQuery({
  windowSeconds,
  maxBoardingCount,
}: TransitQuery): void {
  if (windowSeconds > SECONDS_PER_DAY) {
    throw new RangeError(
      `windowSeconds must be at most ${SECONDS_PER_DAY}, got ${windowSeconds}`,
    );
  }
  if (maxBoardingCount > MAX_BOARDING_COUNT) {
    throw new RangeError(
      `maxBoardingCount must be at most ${MAX_BOARDING_COUNT}, got ${maxBoardingCount}`,
    );
  }
}

/** The router owns reusable buffers and indexes, so each thread creates one and keeps it. */
export function createTransitRouter(
  timetable: Timetable,
  { walk, stepFree }: Transfers,
): TransitRouter {
  const nodesByStop = groupBy(
    timetable.nodes.keys(),
    node => timetable.nodes[node].stopIndex,
  );
  const networks = new LRUCache<string, SearchNetwork>({
    max: MAX_NETWORK_COUNT,
  });
  const transferGraphs = new LRUCache<string, TransferGraph>({
    max: MAX_TRANSFER_GRAPH_COUNT,
  });
  let search = allocateSearch(
    sumBy(timetable.patterns, pattern => pattern.stops.length),
  );

  function allocateSearch(callCount: number): JourneySearch {
    return createJourneySearch({
      nodeCount: timetable.nodes.length,
      callCount: callCount * CALL_CAPACITY_FACTOR,
      edgeCount: Math.max(
        walk.forward.targetNodes.length,
        stepFree.forward.targetNodes.length,
      ),
    });
  }

  function getNetwork({
    timeSeconds,
    isArriveBy,
    overlay,
  }: NetworkQuery): SearchNetwork {
    const axis = createTimeAxis(timeSeconds, isArriveBy);
    const key = `${axis.originSeconds} ${axis.isBackward}`;

    let network = networks.get(key);
    if (network?.data.overlay !== overlay) {
      network = buildSearchNetwork({ timetable, overlay }, axis);
      networks.set(key, network);
    }
    return network;
  }

  function getTransferGraph({
    isStepFree,
    isArriveBy,
    transferSlackSeconds,
    walkTimeFactor = 1,
    maxWalkSeconds = Infinity,
  }: TransitQuery): TransferGraph {
    const tables = isStepFree ? stepFree : walk;
    const key = `${isStepFree} ${isArriveBy} ${transferSlackSeconds} ${walkTimeFactor} ${maxWalkSeconds}`;

    const graph =
      transferGraphs.get(key) ??
      buildTransferGraph(isArriveBy ? tables.backward : tables.forward, {
        transferSlackSeconds,
        walkTimeFactor,
        maxWalkSeconds,
      });
    transferGraphs.set(key, graph);
    return graph;
  }

  function findJourneys(query: TransitQuery): TransitResult {
    assertValidQuery(query);
    const network = getNetwork(query);
    const callCount = network.calls.nodes.length;
    if (callCount > search.capacity.callCount) {
      search = allocateSearch(callCount);
    }

    return search.findJourneys({
      query,
      network,
      transfers: getTransferGraph(query),
      nodesByStop,
    });
  }

  return { findJourneys, prepareNetwork: getNetwork };
}
