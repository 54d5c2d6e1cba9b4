import type { LineMode } from '../../model/transit.js';
import { getOrCreate } from '../../utils/collections.js';
import { createStreetRouter } from '../street/streetRouter.js';
import type { Obstacle } from '../../model/directions.js';
import type {
  StreetLocation,
  StreetProfile,
  StreetRouter,
  TargetSet,
} from '../street/types.js';
import { createTransitRouter } from '../transit/search/transitRouter.js';
import type { TransitRouter } from '../transit/search/types.js';
import {
  createLegGeometries,
  type LegGeometries,
} from '../transit/timetable/legGeometry.js';
import type { Timetable } from '../transit/timetable/types.js';
import type { PlannerData } from './types.js';
import { createStopWaypoint, type Waypoint } from './waypoints.js';

/** The dataset, with the routers and indexes that every request of one thread shares. */
export interface Network extends PlannerData {
  streetRouter: StreetRouter;
  transitRouter: TransitRouter;
  legGeometries: LegGeometries;
  /** Snaps the stops on the first use of `profile`. Target indexes are stop indexes. */
  getStopTargets(profile: StreetProfile): TargetSet;
  /** Where each waypoint meets the streets, by profile, once a search has needed it. */
  streetLocations: WeakMap<Waypoint, Map<StreetProfile, StreetLocation | null>>;
  /** The results of listRoadsideObstacles. */
  roadsideObstacles: WeakMap<Waypoint, Obstacle[]>;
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
  // Live data can move a trip to any platform of its station.
  const modesByStation = new Map<string, Set<LineMode>>();
  const stopModes = stops.map(({ id, stationId }) =>
    getOrCreate(modesByStation, stationId ?? id, () => new Set<LineMode>()),
  );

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

  const stopTargets = new Map<StreetProfile, TargetSet>([
    // Nearly every search walks, so that profile is ready from the start.
    ['walk', streetRouter.createTargetSet(stops, 'walk')],
  ]);
  const getStopTargets = (profile: StreetProfile): TargetSet =>
    getOrCreate(stopTargets, profile, () =>
      streetRouter.createTargetSet(stops, profile),
    );

  return {
    ...data,
    streetRouter,
    legGeometries: createLegGeometries(data.timetable),
    transitRouter: createTransitRouter(data.timetable, data.transfers),
    getStopTargets,
    streetLocations: new WeakMap(),
    roadsideObstacles: new WeakMap(),
    stopWaypoints: stops.map(createStopWaypoint),
    stopModes,
    timetableModes: [...new Set(stopModes.flatMap(modes => [...modes]))],
  };
}
