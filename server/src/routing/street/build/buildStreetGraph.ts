import type { OsmStreets } from '../../../feeds/osm/types.js';
import { InputError } from '../../../InputError.js';
import { isBarrierPassable } from './barrierRules.js';
import { buildArcWeights } from './buildArcWeights.js';
import { buildEdgeElevations } from './buildEdgeElevations.js';
import { buildProfileNetwork } from './buildProfileNetwork.js';
import { buildStreetGeometry, listArcStarts } from './buildStreetGeometry.js';
import { buildWheelchairNetwork } from './buildWheelchairNetwork.js';
import { addAreaWays } from './crossAreas.js';
import { inferEdgeNames } from './inferEdgeNames.js';
import {
  encodeObstacleKind,
  findObstacleKind,
  NO_OBSTACLE,
} from '../obstacles.js';
import { splitWays } from './splitWays.js';
import type { ProfileNetwork, StreetGraph } from '../streetGraph.js';
import type { ElevationModel, StreetProfile } from '../types.js';

export function buildStreetGraph(
  streets: OsmStreets,
  getElevation?: ElevationModel,
): StreetGraph {
  const edges = splitWays({ ...streets, ways: addAreaWays(streets) });
  if (edges.length === 0) {
    throw new InputError(
      `osmSource has no routable way among its ${streets.ways.length} highways`,
    );
  }

  const planarGeometry = buildStreetGeometry(edges);
  const geometry = {
    ...planarGeometry,
    edgeElevations: getElevation
      ? buildEdgeElevations(planarGeometry, edges, getElevation)
      : null,
  };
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
      buildArcWeights(geometry, edges, profile),
      listBlockedNodes(profile),
    );

  const nodeObstacles = new Int8Array(geometry.nodeXs.length).fill(NO_OBSTACLE);
  for (const { node, tags } of barriers) {
    nodeObstacles[node] = encodeObstacleKind(findObstacleKind(tags));
  }
  const walk = buildNetwork('walk');
  const bike = buildNetwork('bike');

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
        buildArcWeights(geometry, edges, 'wheelchair'),
        listBlockedNodes('wheelchair'),
        walk,
      ),
      bike,
      // The two differ only on slopes.
      electricBike: getElevation ? buildNetwork('electricBike') : bike,
      car: buildNetwork('car'),
    },
  };
}
