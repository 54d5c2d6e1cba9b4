import type { OsmStreets, RoutableWay } from '../../../feeds/osm/types.js';
import { InputError } from '../../../InputError.js';
import { isBarrierPassable } from './barrierRules.js';
import { buildProfileNetwork } from './buildProfileNetwork.js';
import { buildStreetGeometry, listArcStarts } from './buildStreetGeometry.js';
import { buildWheelchairNetwork } from './buildWheelchairNetwork.js';
import { inferEdgeNames } from './inferEdgeNames.js';
import {
  encodeObstacleKind,
  findObstacleKind,
  NO_OBSTACLE,
} from '../obstacles.js';
import { splitWays } from './splitWays.js';
import {
  getBackwardArc,
  getForwardArc,
  type ProfileNetwork,
  type StreetGraph,
} from '../streetGraph.js';
import type { StreetProfile } from '../types.js';
import { getWaySpeeds } from './wayRules.js';

function buildArcSpeeds(
  edges: RoutableWay[],
  profile: StreetProfile,
): Float32Array {
  const arcSpeeds = new Float32Array(edges.length * 2);
  edges.forEach(({ tags }, edgeIndex) => {
    const { forward, backward } = getWaySpeeds(tags, profile);
    arcSpeeds[getForwardArc(edgeIndex)] = forward;
    arcSpeeds[getBackwardArc(edgeIndex)] = backward;
  });
  return arcSpeeds;
}

export function buildStreetGraph(streets: OsmStreets): StreetGraph {
  const edges = splitWays(streets);
  if (edges.length === 0) {
    throw new InputError(
      `osmSource has no routable way among its ${streets.ways.length} highways`,
    );
  }

  const geometry = buildStreetGeometry(edges);
  const barriers = listArcStarts(edges).flatMap(({ id }, arc) => {
    const tags = streets.barrierTagsByNodeId.get(id);
    return tags ? [{ node: geometry.arcStartNodes[arc], tags }] : [];
  });

  const listBlockedNodes = (profile: StreetProfile): Set<number> =>
    new Set(
      barriers
        .filter(({ tags }) => !isBarrierPassable(tags, profile))
        .map(({ node }) => node),
    );
  const buildNetwork = (profile: StreetProfile): ProfileNetwork =>
    buildProfileNetwork(
      geometry,
      buildArcSpeeds(edges, profile),
      listBlockedNodes(profile),
    );

  const nodeObstacles = new Int8Array(geometry.nodeXs.length).fill(NO_OBSTACLE);
  for (const { node, tags } of barriers) {
    nodeObstacles[node] = encodeObstacleKind(findObstacleKind(tags));
  }
  const walk = buildNetwork('walk');

  return {
    ...geometry,
    edgeNameIndexes: inferEdgeNames(geometry),
    edgeObstacles: Int8Array.from(edges, ({ tags }) =>
      encodeObstacleKind(findObstacleKind(tags)),
    ),
    nodeObstacles,
    networks: {
      walk,
      wheelchair: buildWheelchairNetwork(
        geometry,
        buildArcSpeeds(edges, 'wheelchair'),
        listBlockedNodes('wheelchair'),
        walk,
      ),
      bike: buildNetwork('bike'),
      car: buildNetwork('car'),
    },
  };
}
