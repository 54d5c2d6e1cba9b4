import { unprojectPoint } from '../../geometry/planar.js';
import { getOrCreate } from '../../utils/collections.js';
import { isSeparated } from '../street/search/arrivals.js';
import type { Obstacle } from '../../model/directions.js';
import type { StreetLocation } from '../street/types.js';
import { isWalk, type RouteLeg, VEHICLE_PROFILES } from './legs.js';
import type { Network } from './network.js';
import { snapWaypoint } from './streets.js';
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

/** What stops a wheelchair on a link, or between a car and the two ends of its leg. */
export function listOffPathObstacles(
  network: Network,
  leg: RouteLeg,
): Obstacle[] {
  if (leg.kind === 'link') {
    return listSeparatingObstacles(
      network,
      snapWaypoint(network, leg.from, 'wheelchair'),
      snapWaypoint(network, leg.to, 'wheelchair'),
    );
  }
  return VEHICLE_PROFILES[leg.kind] === 'car'
    ? [
        ...listRoadsideObstacles(network, leg.from),
        ...listRoadsideObstacles(network, leg.to).toReversed(),
      ]
    : [];
}

/** Whether a wheelchair cannot avoid an obstacle on `leg`. It routes no walk. */
export function hasUnavoidableObstacle(
  network: Network,
  leg: RouteLeg,
): boolean {
  return isWalk(leg)
    ? isSeparated(
        snapWaypoint(network, leg.from, 'wheelchair'),
        snapWaypoint(network, leg.to, 'wheelchair'),
      )
    : listOffPathObstacles(network, leg).length > 0;
}
