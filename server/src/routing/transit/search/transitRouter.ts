import { LRUCache } from 'lru-cache';
import { groupBy } from '../../../collections.js';
import { SECONDS_PER_DAY } from '../../../feeds/gtfs/serviceDay.js';
import type { Timetable } from '../timetable/types.js';
import type { Transfers, TransferTable } from '../transfers/types.js';
import { buildJourney } from './buildJourney.js';
import { RangeRaptor } from './rangeRaptor.js';
import { SearchNetwork } from './searchNetwork.js';
import {
  createSearchPass,
  getAccessPenalty,
  type SearchContext,
} from './searchPass.js';
import { MAX_RIDE_COUNT, SearchState } from './searchState.js';
import { selectJourneys } from './selectJourneys.js';
import { createTimeAxis } from './timeAxis.js';
import type { TransitQuery, TransitResult, TransitRouter } from './types.js';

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

function computeTransferSeconds(
  { walkSeconds, minSeconds, timedFlags }: TransferTable,
  slackSeconds: number,
): Int32Array {
  return walkSeconds.map((seconds, edge) =>
    Math.max(
      minSeconds[edge],
      timedFlags[edge] ? seconds : seconds + slackSeconds,
    ),
  );
}

function runPass(
  context: SearchContext,
  state: SearchState,
  isWeighted: boolean,
): TransitResult {
  const pass = createSearchPass(context, isWeighted);
  const { paths, pathsBeyondWindow } = new RangeRaptor(pass, state).findPaths();

  return {
    journeys: paths.map(path => buildJourney(pass, path)),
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
  const state = new SearchState(timetable.nodes.length);
  const nodesByStop = groupBy(
    timetable.nodes.keys(),
    node => timetable.nodes[node].stopIndex,
  );
  const networks = new LRUCache<string, SearchNetwork>({
    max: MAX_NETWORK_COUNT,
  });
  const transferTimes = new LRUCache<string, Int32Array>({
    max: TRANSFER_TABLE_COUNT,
  });

  function getNetwork({
    timeSeconds,
    isArriveBy,
    overlay,
  }: TransitQuery): SearchNetwork {
    const axis = createTimeAxis(timeSeconds, isArriveBy);
    const key = `${axis.originSeconds} ${axis.isBackward}`;

    let network = networks.get(key);
    if (network?.data.overlay !== overlay) {
      network = new SearchNetwork({ timetable, overlay }, axis);
      networks.set(key, network);
    }
    return network;
  }

  function createContext(query: TransitQuery): SearchContext {
    const variant = query.isStepFree ? 'stepFree' : 'walk';
    const direction = query.isArriveBy ? 'backward' : 'forward';
    const transfers = transferVariants[variant][direction];

    const key = `${variant} ${direction} ${query.transferSlackSeconds}`;
    const transferSeconds =
      transferTimes.get(key) ??
      computeTransferSeconds(transfers, query.transferSlackSeconds);
    transferTimes.set(key, transferSeconds);

    return {
      query,
      network: getNetwork(query),
      transfers,
      transferSeconds,
      nodesByStop,
    };
  }

  function findJourneys(query: TransitQuery): TransitResult {
    assertValidQuery(query);
    const context = createContext(query);

    const results = [runPass(context, state, false)];
    if (hasPenalties(query)) {
      results.push(runPass(context, state, true));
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
