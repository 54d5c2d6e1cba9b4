import type { LineMode } from '../../feeds/gtfs/types.js';
import { createStreetRouter } from '../street/streetRouter.js';
import type {
  StreetProfile,
  StreetRouter,
  StreetSearch,
  TargetSet,
} from '../street/types.js';
import { createTransitRouter } from '../transit/search/transitRouter.js';
import type { TransitRouter } from '../transit/search/types.js';
import type { Timetable } from '../transit/timetable/types.js';
import type { PlannerData } from './types.js';
import { createStopWaypoint, type Waypoint } from './waypoints.js';

/** The dataset, with the routers and indexes that every request of one thread shares. */
export interface Network extends PlannerData {
  streetRouter: StreetRouter;
  streetSearch: StreetSearch;
  transitRouter: TransitRouter;
  /** Target indexes are stop indexes. */
  stopTargets: Record<StreetProfile, TargetSet>;
  /** By stop index. */
  stopWaypoints: Waypoint[];
  /** By stop index. */
  stopModes: Set<LineMode>[];
  timetableModes: LineMode[];
}

function listStopModes({
  stops,
  patterns,
  routes,
}: Timetable): Set<LineMode>[] {
  const stopModes = stops.map(() => new Set<LineMode>());

  for (const pattern of patterns) {
    const hasBookedStop = pattern.stops.some(stop => stop.isOnDemand);
    for (const { stopIndex } of pattern.stops) {
      stopModes[stopIndex].add(routes[pattern.routeIndex].line.mode);
      if (hasBookedStop) {
        stopModes[stopIndex].add('ondemand');
      }
    }
  }

  return stopModes;
}

export function createNetwork(data: PlannerData): Network {
  const { stops } = data.timetable;
  const streetRouter = createStreetRouter(data.streetGraph);
  const stopModes = listStopModes(data.timetable);

  return {
    ...data,
    streetRouter,
    streetSearch: streetRouter.createSearch(),
    transitRouter: createTransitRouter(data.timetable, data.transfers),
    stopTargets: {
      walk: streetRouter.createTargetSet(stops, 'walk'),
      wheelchair: streetRouter.createTargetSet(stops, 'wheelchair'),
      bike: streetRouter.createTargetSet(stops, 'bike'),
      car: streetRouter.createTargetSet(stops, 'car'),
    },
    stopWaypoints: stops.map(createStopWaypoint),
    stopModes,
    timetableModes: [...new Set(stopModes.flatMap(modes => [...modes]))],
  };
}
