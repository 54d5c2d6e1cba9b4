import { unprojectPoint } from '../../geometry/planar.js';
import { getOrCreate } from '../../utils/collections.js';
import { isSeparated } from '../street/search/arrivals.js';
import type { Obstacle } from '../../model/directions.js';
import type { StreetLocation } from '../street/types.js';
import type { RequestContext } from './context.js';
import { isWalk, type RouteLeg } from './legs.js';
import type { Network } from './network.js';
import { findStreetPath, getStreetProfile, snapWaypoint } from './streets.js';
import type { Waypoint } from './waypoints.js';

/** What keeps a wheelchair from making a short move that has no street path of its own. */
function listSeparatingObstacles(
  { streetRouter }: Network,
  from: StreetLocation | null,
  to: StreetLocation | null,
): Obstacle[] {
  return from && to && isSeparated(from, to)
    ? (streetRouter.findPath(from, to)?.obstacles ?? [])
    : [];
}

/** The obstacles from `waypoint` to where a car stops for it. */
export function listRoadsideObstacles(
  network: Network,
  waypoint: Waypoint,
): Obstacle[] {
  const { streetRouter, streetGraph, roadsideObstacles } = network;

  return getOrCreate(roadsideObstacles, waypoint, () => {
    const road = snapWaypoint(network, waypoint, 'car');
    return listSeparatingObstacles(
      network,
      snapWaypoint(network, waypoint, 'wheelchair'),
      road &&
        streetRouter.snapCoordinate(
          unprojectPoint(streetGraph.projection, road.edgePoint),
          'wheelchair',
        ),
    );
  });
}

/** What stops a wheelchair on a walk, or between a car and the two ends of its leg. */
export function listLegObstacles(
  context: RequestContext,
  leg: RouteLeg,
): Obstacle[] {
  const { network, walkProfile } = context;

  if (leg.kind === 'walk') {
    return findStreetPath(context, leg, walkProfile)?.obstacles ?? [];
  }
  if (leg.kind === 'link') {
    return listSeparatingObstacles(
      network,
      snapWaypoint(network, leg.from, 'wheelchair'),
      snapWaypoint(network, leg.to, 'wheelchair'),
    );
  }
  return getStreetProfile(context, leg.kind) === 'car'
    ? [
        ...listRoadsideObstacles(network, leg.from),
        ...listRoadsideObstacles(network, leg.to).toReversed(),
      ]
    : [];
}

/** Whether a wheelchair cannot avoid an obstacle on `leg`. Unlike listLegObstacles, it routes no walk. */
export function hasUnavoidableObstacle(
  context: RequestContext,
  leg: RouteLeg,
): boolean {
  const { network } = context;

  return isWalk(leg)
    ? isSeparated(
        snapWaypoint(network, leg.from, 'wheelchair'),
        snapWaypoint(network, leg.to, 'wheelchair'),
      )
    : listLegObstacles(context, leg).length > 0;
}
