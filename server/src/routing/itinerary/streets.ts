import { getOrCreate } from '../../utils/collections.js';
import type {
  StreetLocation,
  StreetPath,
  StreetProfile,
  TargetSet,
} from '../street/types.js';
import type { RequestContext } from './context.js';
import type { LegSpan, RouteLeg } from './legs.js';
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
    .map(({ targetIndex, durationSeconds, distanceMeters }) => {
      const target = targets[targetIndex];
      const [from, to] = isAccess ? [root, target] : [target, root];
      return {
        targetIndex,
        target,
        span: { from, to, durationSeconds, distanceMeters },
      };
    });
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

export function findStreetPath(
  { network, streetPaths }: RequestContext,
  { from, to }: Pick<LegSpan, 'from' | 'to'>,
  profile: StreetProfile,
  maxDurationSeconds = Infinity,
): StreetPath | null {
  const knownPath = streetPaths.find(
    known =>
      known.from === from && known.to === to && known.profile === profile,
  )?.path;
  if (knownPath) {
    return knownPath.durationSeconds <= maxDurationSeconds ? knownPath : null;
  }

  const start = snapWaypoint(network, from, profile);
  const end = snapWaypoint(network, to, profile);
  const path =
    start &&
    end &&
    network.streetRouter.findPath(start, end, maxDurationSeconds);
  if (path) {
    streetPaths.push({ from, to, profile, path });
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
