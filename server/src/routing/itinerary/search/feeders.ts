import type { StopAccess } from '../../transit/search/types.js';
import type { Network } from '../network.js';
import {
  isStopUsable,
  limitWalkSeconds,
  type TripSearch,
} from '../tripSearch.js';
import { type RouteLeg, sumDurations } from '../legs.js';
import { getEffortCost } from '../ranking/cost.js';
import {
  findReachableStops,
  getWalkProfile,
  type Reach,
  type ReachQuery,
  type Side,
} from '../streets.js';
import { getTripEnd, listWalkLegs } from './streetRoutes.js';

export const MAX_FEEDER_WALK_SECONDS = 45 * 60;
/** With fewer platforms than this within `walkSeconds`, the walk is extended. */
const MIN_STOP_COUNT = 5;
const EXTENDED_STOP_COUNT = 24;

/** The legs between one end of the trip and a stop, as the transit search takes them. */
export interface Feeder extends StopAccess {
  legs: RouteLeg[];
}

/** The stops within reach at which this search may board or alight. */
export function findUsableStops(
  network: Network,
  { lineModes, isStepFree }: TripSearch,
  query: ReachQuery,
): Reach[] {
  return findReachableStops(network, query).filter(
    ({ target, targetIndex }) =>
      isStopUsable(target, isStepFree) &&
      lineModes.some(mode => network.stopModes[targetIndex].has(mode)),
  );
}

export function listWalkFeeders(
  network: Network,
  search: TripSearch,
  side: Side,
  walkSeconds: number,
): Feeder[] {
  const findStops = (maxDurationSeconds: number): Reach[] =>
    findUsableStops(network, search, {
      root: getTripEnd(search, side),
      side,
      profile: getWalkProfile(search.isStepFree),
      maxDurationSeconds: limitWalkSeconds(search, maxDurationSeconds),
    });
  const nearStops = findStops(walkSeconds);
  const stops =
    nearStops.length >= MIN_STOP_COUNT
      ? nearStops
      : findStops(MAX_FEEDER_WALK_SECONDS).slice(0, EXTENDED_STOP_COUNT);

  return stops.map(({ targetIndex, span }) => {
    const legs = listWalkLegs(search, span);
    const durationSeconds = sumDurations(legs);
    const costSeconds = durationSeconds + getEffortCost(network, legs, search);
    return { stopIndex: targetIndex, durationSeconds, costSeconds, legs };
  });
}
