import type { OsmStreets, RoutableWay } from '../../feeds/osm/types.js';
import { InputError } from '../../InputError.js';
import { isBarrierPassable } from './barrierRules.js';
import { buildProfileNetwork } from './buildProfileNetwork.js';
import { buildStreetGeometry, listArcStarts } from './buildStreetGeometry.js';
import { inferEdgeNames } from './inferEdgeNames.js';
import { splitWays } from './splitWays.js';
import {
  getBackwardArc,
  getForwardArc,
  type ProfileNetwork,
  type StreetGraph,
} from './streetGraph.js';
import type { StreetProfile } from './types.js';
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

  function buildNetwork(profile: StreetProfile): ProfileNetwork {
    const blockedNodes = barriers
      .filter(({ tags }) => !isBarrierPassable(tags, profile))
      .map(({ node }) => node);
    const arcSpeeds = buildArcSpeeds(edges, profile);
    return buildProfileNetwork(geometry, arcSpeeds, new Set(blockedNodes));
  }

  return {
    ...geometry,
    edgeNameIndexes: inferEdgeNames(geometry),
    networks: {
      walk: buildNetwork('walk'),
      wheelchair: buildNetwork('wheelchair'),
      bike: buildNetwork('bike'),
      car: buildNetwork('car'),
    },
  };
}
