import { buildWheelchairNetwork } from '../routing/street/build/buildWheelchairNetwork.js';
import { encodeObstacleKind } from '../routing/street/obstacles.js';
import {
  countNodeArcs,
  getEdgeKind,
  getForwardArc,
  listEdgeArcs,
  type ProfileNetwork,
  type StreetGeometry,
  type StreetGraph,
} from '../routing/street/streetGraph.js';
import type { ObstacleKind } from '../model/directions.js';
import type { StreetProfile } from '../routing/street/types.js';

/** Its wheelchair network has only the main component. */
export interface StreetGraphVersion1 extends StreetGeometry {
  networks: Record<StreetProfile, ProfileNetwork>;
}

/**
 * Version 1 marks steps but no other obstacle. So whatever else a pedestrian can use and its
 * wheelchair network lacks becomes an obstacle of the kind `other`.
 */
export function convertStreetGraph(graph: StreetGraphVersion1): StreetGraph {
  const { walk, wheelchair } = graph.networks;
  const isOpen = (network: ProfileNetwork, edgeIndex: number): boolean =>
    network.arcSpeeds[getForwardArc(edgeIndex)] > 0;

  function findEdgeObstacle(edgeIndex: number): ObstacleKind | null {
    if (getEdgeKind(graph, edgeIndex) === 'steps') {
      return 'steps';
    }
    return isOpen(walk, edgeIndex) && !isOpen(wheelchair, edgeIndex)
      ? 'other'
      : null;
  }

  const edgeIndexes = [...graph.edgeLengths.keys()];
  const blockedNodes = new Set(
    edgeIndexes
      .filter(edgeIndex => isOpen(wheelchair, edgeIndex))
      .flatMap(listEdgeArcs)
      .map(arc => graph.arcStartNodes[arc])
      .filter(node => countNodeArcs(wheelchair.forward, node) === 0),
  );

  return {
    ...graph,
    edgeObstacles: Int8Array.from(edgeIndexes, edgeIndex =>
      encodeObstacleKind(findEdgeObstacle(edgeIndex)),
    ),
    nodeObstacles: Int8Array.from(graph.nodeXs.keys(), node =>
      encodeObstacleKind(
        blockedNodes.has(node) && countNodeArcs(walk.forward, node) > 0
          ? 'other'
          : null,
      ),
    ),
    networks: {
      ...graph.networks,
      wheelchair: buildWheelchairNetwork(
        graph,
        wheelchair.arcSpeeds,
        blockedNodes,
        walk,
      ),
    },
  };
}
