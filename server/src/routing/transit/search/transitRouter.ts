import { LRUCache } from 'lru-cache';
import { groupBy } from '../../../utils/collections.js';
import { SECONDS_PER_DAY } from '../../../feeds/gtfs/serviceDay.js';
import type { Timetable } from '../timetable/types.js';
import type { Transfers, TransferTable } from '../transfers/types.js';
import { MAX_RIDE_COUNT } from './bestScores.js';
import { buildJourney } from './buildJourney.js';
import { RangeRaptor } from './rangeRaptor.js';
import { buildSearchNetwork } from './searchNetwork.js';
import {
  createSearchPass,
  getAccessPenalty,
  type SearchContext,
  type SearchPass,
  type TransferGraph,
} from './searchPass.js';
import { SearchState } from './searchState.js';
import { selectJourneys } from './selectJourneys.js';
import { createTimeAxis } from './timeAxis.js';
import type {
  Journey,
  TransitQuery,
  TransitResult,
  TransitRouter,
} from './types.js';

/** Today and two other days, in both directions. */
const MAX_NETWORK_COUNT = 6;
const TRANSFER_TABLE_COUNT = 4;

function assertValidQuery({ windowSeconds, maxRideCount }: TransitQuery): void {
  if (windowSeconds > SECONDS_PER_DAY) {
    throw new RangeError(
      `windowSeconds must be at most ${SECONDS_PER_DAY}, got ${windowSeconds}`,
    );
  }
  if (maxRideCount > MAX_RIDE_COUNT) {
    throw new RangeError(
      `maxRideCount must be at most ${MAX_RIDE_COUNT}, got ${maxRideCount}`,
    );
  }
}

/** False when the caller prices nothing but time. */
function hasPenalties({
  accesses,
  egresses,
  isStepFree,
}: TransitQuery): boolean {
  return (
    isStepFree ||
    [...accesses, ...egresses].some(entry => getAccessPenalty(entry) > 0)
  );
}

function addSlack(table: TransferTable, slackSeconds: number): TransferGraph {
  const totalSeconds = table.walkSeconds.map((seconds, edge) =>
    Math.max(
      table.minSeconds[edge],
      table.timedFlags[edge] ? seconds : seconds + slackSeconds,
    ),
  );
  return { totalSeconds, ...table };
}

function isInWindow(
  { timeSeconds, windowSeconds, isArriveBy }: TransitQuery,
  journey: Journey,
): boolean {
  const offsetSeconds = isArriveBy
    ? timeSeconds - journey.arrivalSeconds
    : journey.departureSeconds - timeSeconds;
  return offsetSeconds < windowSeconds;
}

function runPass(pass: SearchPass, state: SearchState): TransitResult {
  const { paths, pathsBeyondWindow } = new RangeRaptor(pass, state).findPaths();

  return {
    // From an early start, the weighted pass can wait for a run that belongs to the next window.
    journeys: paths
      .map(path => buildJourney(pass, path))
      .filter(journey => isInWindow(pass.query, journey)),
    journeysBeyondWindow: pathsBeyondWindow.map(path =>
      buildJourney(pass, path),
    ),
  };
}

/** The router owns reusable buffers and indexes, so each thread creates one and keeps it. */
export function createTransitRouter(
  timetable: Timetable,
  transferVariants: Transfers,
): TransitRouter {
  const nodesByStop = groupBy(
    timetable.nodes.keys(),
    node => timetable.nodes[node].stopIndex,
  );
  const states = new LRUCache<string, SearchState>({
    max: MAX_NETWORK_COUNT,
  });
  const transferGraphs = new LRUCache<string, TransferGraph>({
    max: TRANSFER_TABLE_COUNT,
  });

  function getState({
    timeSeconds,
    isArriveBy,
    overlay,
  }: TransitQuery): SearchState {
    const axis = createTimeAxis(timeSeconds, isArriveBy);
    const key = `${axis.originSeconds} ${axis.isBackward}`;

    let state = states.get(key);
    if (state?.network.data.overlay !== overlay) {
      state = new SearchState(buildSearchNetwork({ timetable, overlay }, axis));
      states.set(key, state);
    }
    return state;
  }

  function getTransferGraph(
    { isStepFree, transferSlackSeconds }: TransitQuery,
    isBackward: boolean,
  ): TransferGraph {
    const tables = isStepFree
      ? transferVariants.stepFree
      : transferVariants.walk;
    const key = `${isStepFree} ${isBackward} ${transferSlackSeconds}`;

    const graph =
      transferGraphs.get(key) ??
      addSlack(
        isBackward ? tables.backward : tables.forward,
        transferSlackSeconds,
      );
    transferGraphs.set(key, graph);
    return graph;
  }

  function findJourneys(query: TransitQuery): TransitResult {
    assertValidQuery(query);
    const state = getState(query);
    const context: SearchContext = {
      query,
      network: state.network,
      transfers: getTransferGraph(query, query.isArriveBy),
      reverseTransfers: getTransferGraph(query, !query.isArriveBy),
      nodesByStop,
    };

    const exactPass = createSearchPass(context, false);
    state.computeBounds(exactPass);

    const results = [runPass(exactPass, state)];
    if (hasPenalties(query)) {
      results.push(runPass(createSearchPass(context, true), state));
    }

    return {
      journeys: selectJourneys(
        context,
        results.flatMap(result => result.journeys),
      ),
      journeysBeyondWindow: selectJourneys(
        context,
        results.flatMap(result => result.journeysBeyondWindow),
      ),
    };
  }

  return { findJourneys };
}
