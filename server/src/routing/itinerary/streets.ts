import type { Coordinate } from '../../geometry/coordinate.js';
import type { StreetPath, StreetProfile, TargetSet } from '../street/types.js';
import type { RequestContext } from './context.js';
import type { LegSpan, RouteLeg } from './legs.js';
import type { Network } from './network.js';
import type { Waypoint } from './waypoints.js';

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

function findTargets(
  network: Network,
  query: ReachQuery,
  targets: Waypoint[],
  targetSet: TargetSet,
): Reach[] {
  const { root, profile, maxDurationSeconds, maxTargetCount } = query;
  const rootLocation = network.streetRouter.snapCoordinate(root, profile);
  if (!rootLocation) {
    return [];
  }

  const isAccess = query.side === 'access';
  const tree = network.streetSearch.findTargets({
    root: rootLocation,
    targetSet,
    direction: isAccess ? 'forward' : 'reverse',
    maxDurationSeconds,
    maxTargetCount,
  });

  return tree.targets.map(
    ({ targetIndex, durationSeconds, distanceMeters }) => {
      const target = targets[targetIndex];
      const [from, to] = isAccess ? [root, target] : [target, root];
      return {
        targetIndex,
        target,
        span: { from, to, durationSeconds, distanceMeters },
      };
    },
  );
}

/** The timetable's stops within reach, nearest first. `targetIndex` is the stop index. */
export function findReachableStops(
  network: Network,
  query: ReachQuery,
): Reach[] {
  return findTargets(
    network,
    query,
    network.stopWaypoints,
    network.stopTargets[query.profile],
  );
}

/** Those of `waypoints` that are within reach, nearest first. */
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

export function findStreetPath(
  { network: { streetRouter }, pathsByKey }: RequestContext,
  { from, to }: { from: Coordinate; to: Coordinate },
  profile: StreetProfile,
  maxDurationSeconds = Infinity,
): StreetPath | null {
  const key = [profile, from.lat, from.lon, to.lat, to.lon].join();
  const knownPath = pathsByKey.get(key);
  if (knownPath) {
    return knownPath.durationSeconds <= maxDurationSeconds ? knownPath : null;
  }

  const start = streetRouter.snapCoordinate(from, profile);
  const end = streetRouter.snapCoordinate(to, profile);
  const path =
    start && end && streetRouter.findPath(start, end, maxDurationSeconds);
  if (path) {
    pathsByKey.set(key, path);
  }
  return path;
}

export function findStreetSpan(
  context: RequestContext,
  ends: Pick<LegSpan, 'from' | 'to'>,
  profile: StreetProfile,
  maxDurationSeconds: number,
): LegSpan | null {
  const path = findStreetPath(context, ends, profile, maxDurationSeconds);
  return (
    path && {
      ...ends,
      durationSeconds: path.durationSeconds,
      distanceMeters: path.distanceMeters,
    }
  );
}

/** Null for a leg that is not routed on streets. */
export function getStreetProfile(
  context: RequestContext,
  kind: RouteLeg['kind'],
): StreetProfile | null {
  switch (kind) {
    case 'walk':
      return context.walkProfile;
    case 'ownBike':
    case 'sharedBike':
      return 'bike';
    case 'carshare':
    case 'taxi':
    case 'flex':
      return 'car';
    case 'link':
    case 'transit':
      return null;
  }
}
