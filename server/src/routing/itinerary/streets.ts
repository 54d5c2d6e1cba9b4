import { getOrCreate } from '../../utils/collections.js';
import type {
  StreetLocation,
  StreetProfile,
  TargetSet,
} from '../street/types.js';
import type { LegSpan } from './legs.js';
import type { Network } from './network.js';
import { isTripEnd, type Waypoint } from './waypoints.js';

/** `access` leads away from the origin; `egress` leads to the destination. */
export type Side = 'access' | 'egress';

export interface ReachQuery {
  root: Waypoint;
  side: Side;
  profile: StreetProfile;
  maxDurationSeconds: number;
  maxTargetCount?: number;
}

export interface Reach {
  targetIndex: number;
  target: Waypoint;
  /** In travel order: from the root on the access side, to the root on the egress side. */
  span: LegSpan;
}

export function getWalkProfile(isStepFree: boolean): 'walk' | 'wheelchair' {
  return isStepFree ? 'wheelchair' : 'walk';
}

export function snapWaypoint(
  { streetRouter, streetLocations }: Network,
  waypoint: Waypoint,
  profile: StreetProfile,
): StreetLocation | null {
  const locations = getOrCreate(streetLocations, waypoint, () => new Map());
  return getOrCreate(locations, profile, () =>
    streetRouter.snapCoordinate(waypoint, profile),
  );
}

function findTargets(
  network: Network,
  query: ReachQuery,
  targets: Waypoint[],
  targetSet: TargetSet,
): Reach[] {
  const { root, profile, maxDurationSeconds, maxTargetCount } = query;
  const rootLocation = snapWaypoint(network, root, profile);
  if (!rootLocation) {
    return [];
  }

  // Only the origin and the destination may lie behind an obstacle.
  const { streetRouter } = network;
  const roots = isTripEnd(root)
    ? streetRouter.listComponentEntries(rootLocation)
    : [rootLocation];
  const isAccess = query.side === 'access';
  const reachedTargets = roots.flatMap(location =>
    streetRouter.findTargets({
      root: location,
      targetSet,
      direction: isAccess ? 'forward' : 'reverse',
      maxDurationSeconds,
      maxTargetCount,
    }),
  );

  return reachedTargets
    .slice(0, maxTargetCount)
    .map(
      ({
        targetIndex,
        durationSeconds,
        distanceMeters,
        slopePenaltySeconds,
      }) => {
        const target = targets[targetIndex];
        const span = {
          from: isAccess ? root : target,
          to: isAccess ? target : root,
          durationSeconds,
          distanceMeters,
          slopePenaltySeconds,
        };
        return { targetIndex, target, span };
      },
    );
}

/**
 * The timetable's stops within reach: those behind fewer obstacles first, then the nearest.
 * `targetIndex` is the stop index.
 */
export function findReachableStops(
  network: Network,
  query: ReachQuery,
): Reach[] {
  return findTargets(
    network,
    query,
    network.stopWaypoints,
    network.getStopTargets(query.profile),
  );
}

/** Those of `waypoints` that are within reach, in the order of findReachableStops. */
export function findReachableWaypoints(
  network: Network,
  query: ReachQuery,
  waypoints: Waypoint[],
): Reach[] {
  const targetSet = network.streetRouter.createTargetSet(
    waypoints,
    query.profile,
  );
  return findTargets(network, query, waypoints, targetSet);
}
