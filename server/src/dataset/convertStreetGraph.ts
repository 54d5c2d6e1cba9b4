import { getWeightBounds } from '../routing/street/build/buildProfileNetwork.js';
import { buildWheelchairNetwork } from '../routing/street/build/buildWheelchairNetwork.js';
import { encodeObstacleKind } from '../routing/street/obstacles.js';
import {
  type Adjacency,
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

interface NetworkVersion1 extends Pick<
  ProfileNetwork,
  'arcSpeeds' | 'maxSpeedMps'
> {
  forward: Omit<Adjacency, 'costs'>;
  reverse: Omit<Adjacency, 'costs'>;
}

/** Its wheelchair network has only the main component. */
export interface StreetGraphVersion1 extends StreetGeometry {
  networks: Record<Exclude<StreetProfile, 'electricBike'>, NetworkVersion1>;
}

/** Version 1 stored neither slopes nor road types, so each cost is the duration. */
function convertNetwork(
  { arcSpeeds, forward, reverse }: NetworkVersion1,
  arcCostFactors: Float32Array,
): ProfileNetwork {
  const weights = { arcSpeeds, arcCostFactors };
  return {
    ...weights,
    ...getWeightBounds(weights),
    forward: { ...forward, costs: forward.durations },
    reverse: { ...reverse, costs: reverse.durations },
  };
}

/**
 * Version 1 marks steps but no other obstacle. So whatever else a pedestrian can use and its
 * wheelchair network lacks becomes an obstacle of the kind `other`.
 */
export function convertStreetGraph(graph: StreetGraphVersion1): StreetGraph {
  const { networks } = graph;
  const arcCostFactors = new Float32Array(graph.arcStartNodes.length).fill(1);
  const [walk, wheelchair, bike, car] = [
    networks.walk,
    networks.wheelchair,
    networks.bike,
    networks.car,
  ].map(network => convertNetwork(network, arcCostFactors));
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
    edgeElevations: null,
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
      walk,
      bike,
      electricBike: bike,
      car,
      wheelchair: buildWheelchairNetwork(graph, wheelchair, blockedNodes, walk),
    },
  };
}
