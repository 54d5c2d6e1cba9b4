import { buildAdjacencies } from './buildProfileNetwork.js';
import { findReachableNodes } from './mainComponent.js';
import { PROFILE_SPEEDS_MPS } from '../speeds.js';
import {
  type Adjacency,
  type ArcWeights,
  countNodeArcs,
  getForwardArc,
  listEdgeArcs,
  MAIN_COMPONENT,
  NO_COMPONENT,
  type ProfileNetwork,
  type StreetGeometry,
  type WheelchairNetwork,
} from '../streetGraph.js';

/** By node: the first node of its component, or NO_COMPONENT for a node without arcs. */
function labelNodes(adjacency: Adjacency): Int32Array {
  const labels = new Int32Array(adjacency.offsets.length - 1).fill(
    NO_COMPONENT,
  );

  for (const firstNode of labels.keys()) {
    if (
      labels[firstNode] === NO_COMPONENT &&
      countNodeArcs(adjacency, firstNode) > 0
    ) {
      for (const node of findReachableNodes(adjacency, firstNode, () => true)) {
        labels[node] = firstNode;
      }
    }
  }
  return labels;
}

/** Numbers the components in descending order of length, from MAIN_COMPONENT. */
function listEdgeComponents(
  { arcStartNodes, edgeLengths }: StreetGeometry,
  arcSpeeds: Float32Array,
  adjacency: Adjacency,
): Int32Array {
  const nodeLabels = labelNodes(adjacency);
  const edgeLabels = Array.from(edgeLengths.keys(), edgeIndex => {
    if (arcSpeeds[getForwardArc(edgeIndex)] === 0) {
      return NO_COMPONENT;
    }
    const endLabel = listEdgeArcs(edgeIndex)
      .map(arc => nodeLabels[arcStartNodes[arc]])
      .find(label => label !== NO_COMPONENT);
    // An edge that is connected at neither end is a component of its own.
    return endLabel ?? nodeLabels.length + edgeIndex;
  });

  const metersByLabel = new Map<number, number>();
  edgeLabels.forEach((label, edgeIndex) =>
    metersByLabel.set(
      label,
      (metersByLabel.get(label) ?? 0) + edgeLengths[edgeIndex],
    ),
  );
  metersByLabel.delete(NO_COMPONENT);

  const componentsByLabel = new Map(
    [...metersByLabel]
      .sort(([, firstMeters], [, secondMeters]) => secondMeters - firstMeters)
      .map(([label], rank) => [label, MAIN_COMPONENT + rank]),
  );
  return Int32Array.from(
    edgeLabels,
    label => componentsByLabel.get(label) ?? NO_COMPONENT,
  );
}

/** The walk network less its obstacles, which cut it into components. */
export function buildWheelchairNetwork(
  geometry: StreetGeometry,
  { arcSpeeds: openArcSpeeds, arcCostFactors }: ArcWeights,
  blockedNodes: Set<number>,
  walk: ProfileNetwork,
): WheelchairNetwork {
  const arcSpeeds = openArcSpeeds.map((speedMps, arc) =>
    walk.arcSpeeds[arc] > 0 ? speedMps : 0,
  );
  const adjacencies = buildAdjacencies(
    geometry,
    { arcSpeeds, arcCostFactors },
    node => countNodeArcs(walk.forward, node) > 0 && !blockedNodes.has(node),
  );

  return {
    arcSpeeds,
    arcCostFactors,
    maxSpeedMps: PROFILE_SPEEDS_MPS.wheelchair,
    minCostPerMeter: 1 / PROFILE_SPEEDS_MPS.wheelchair,
    ...adjacencies,
    edgeComponents: listEdgeComponents(
      geometry,
      arcSpeeds,
      adjacencies.forward,
    ),
  };
}
