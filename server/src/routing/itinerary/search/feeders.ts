import { sumBy } from '../../../utils/aggregates.js';
import type { StopAccess } from '../../transit/search/types.js';
import { isStopUsable, type SearchContext } from '../context.js';
import { type RouteLeg, sumDurations } from '../legs.js';
import { getEffortCost } from '../ranking/cost.js';
import {
  findReachableStops,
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
  context: SearchContext,
  query: ReachQuery,
): Reach[] {
  const { network, lineModes } = context;

  return findReachableStops(network, query).filter(
    ({ target, targetIndex }) =>
      isStopUsable(context, target) &&
      lineModes.some(mode => network.stopModes[targetIndex].has(mode)),
  );
}

function findWalkableStops(
  context: SearchContext,
  side: Side,
  walkSeconds: number,
): Reach[] {
  const query = {
    root: getTripEnd(context, side),
    side,
    profile: context.walkProfile,
  };
  const nearStops = findUsableStops(context, {
    ...query,
    maxDurationSeconds: walkSeconds,
  });
  if (nearStops.length >= MIN_STOP_COUNT) {
    return nearStops;
  }

  const stops = findUsableStops(context, {
    ...query,
    maxDurationSeconds: MAX_FEEDER_WALK_SECONDS,
  });
  return stops.slice(0, EXTENDED_STOP_COUNT);
}

export function listWalkFeeders(
  context: SearchContext,
  side: Side,
  walkSeconds: number,
): Feeder[] {
  return findWalkableStops(context, side, walkSeconds).map(
    ({ targetIndex, span }) => {
      const legs = listWalkLegs(span);
      return {
        stopIndex: targetIndex,
        durationSeconds: sumDurations(legs),
        costSeconds:
          sumDurations(legs) + sumBy(legs, leg => getEffortCost(context, leg)),
        legs,
      };
    },
  );
}
