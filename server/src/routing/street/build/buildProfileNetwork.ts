import { findMainComponent } from './mainComponent.js';
import {
  type Adjacency,
  type ArcWeights,
  getArcEdge,
  getArcEndNode,
  getOppositeArc,
  listEdgeArcs,
  type ProfileNetwork,
  type StreetGeometry,
} from '../streetGraph.js';

/** Groups `arcs` by start node with a counting sort. */
function buildAdjacency(
  geometry: StreetGeometry,
  arcs: number[],
  { arcSpeeds, arcCostFactors }: ArcWeights,
  getTravelledArc: (arc: number) => number,
): Adjacency {
  const { arcStartNodes, edgeLengths, nodeXs } = geometry;
  const adjacency: Adjacency = {
    offsets: new Int32Array(nodeXs.length + 1),
    arcs: new Int32Array(arcs.length),
    endNodes: new Int32Array(arcs.length),
    durations: new Float32Array(arcs.length),
    costs: new Float32Array(arcs.length),
  };

  for (const arc of arcs) {
    adjacency.offsets[arcStartNodes[arc] + 1] += 1;
  }
  for (let node = 0; node < nodeXs.length; node++) {
    adjacency.offsets[node + 1] += adjacency.offsets[node];
  }

  const nextEntries = adjacency.offsets.slice();
  for (const arc of arcs) {
    const entry = nextEntries[arcStartNodes[arc]]++;
    adjacency.arcs[entry] = arc;
    adjacency.endNodes[entry] = getArcEndNode(geometry, arc);
    const travelledArc = getTravelledArc(arc);
    adjacency.durations[entry] =
      edgeLengths[getArcEdge(arc)] / arcSpeeds[travelledArc];
    adjacency.costs[entry] =
      adjacency.durations[entry] * arcCostFactors[travelledArc];
  }
  return adjacency;
}

export function buildAdjacencies(
  geometry: StreetGeometry,
  weights: ArcWeights,
  isNodeIncluded: (node: number) => boolean,
): Pick<ProfileNetwork, 'forward' | 'reverse'> {
  const { arcSpeeds } = weights;
  const arcs = [...arcSpeeds.keys()].filter(
    arc =>
      arcSpeeds[arc] > 0 &&
      isNodeIncluded(geometry.arcStartNodes[arc]) &&
      isNodeIncluded(getArcEndNode(geometry, arc)),
  );

  return {
    forward: buildAdjacency(geometry, arcs, weights, arc => arc),
    reverse: buildAdjacency(
      geometry,
      arcs.map(getOppositeArc),
      weights,
      getOppositeArc,
    ),
  };
}

/**
 * Keeps the edges that can be both entered from and left to the component. A two-way edge that
 * ends at a barrier is therefore kept for snapping, although no path runs through it.
 */
function closeIsolatedEdges(
  geometry: StreetGeometry,
  arcSpeeds: Float32Array,
  component: Set<number>,
): Float32Array {
  const connectedSpeeds = new Float32Array(arcSpeeds.length);

  for (const edgeIndex of geometry.edgeLengths.keys()) {
    const openArcs = listEdgeArcs(edgeIndex).filter(arc => arcSpeeds[arc] > 0);
    const isConnected =
      openArcs.some(arc => component.has(geometry.arcStartNodes[arc])) &&
      openArcs.some(arc => component.has(getArcEndNode(geometry, arc)));

    if (isConnected) {
      for (const arc of openArcs) {
        connectedSpeeds[arc] = arcSpeeds[arc];
      }
    }
  }
  return connectedSpeeds;
}

/** The bounds on which the A* heuristic relies. */
export function getWeightBounds({
  arcSpeeds,
  arcCostFactors,
}: ArcWeights): Pick<ProfileNetwork, 'maxSpeedMps' | 'minCostPerMeter'> {
  return {
    maxSpeedMps: arcSpeeds.reduce((max, speed) => Math.max(max, speed), 0),
    minCostPerMeter: arcSpeeds.reduce(
      (min, speed, arc) => Math.min(min, arcCostFactors[arc] / speed),
      Infinity,
    ),
  };
}

export function buildProfileNetwork(
  geometry: StreetGeometry,
  weights: ArcWeights,
  blockedNodes: Set<number>,
): ProfileNetwork {
  const { forward, reverse } = buildAdjacencies(
    geometry,
    weights,
    node => !blockedNodes.has(node),
  );
  const component = findMainComponent(forward, reverse);

  return {
    arcSpeeds: closeIsolatedEdges(geometry, weights.arcSpeeds, component),
    arcCostFactors: weights.arcCostFactors,
    ...getWeightBounds(weights),
    ...buildAdjacencies(geometry, weights, node => component.has(node)),
  };
}
