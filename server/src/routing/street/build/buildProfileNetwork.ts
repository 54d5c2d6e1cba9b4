import { findMainComponent } from './mainComponent.js';
import {
  type Adjacency,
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
  getSpeedMps: (arc: number) => number,
): Adjacency {
  const { arcStartNodes, edgeLengths, nodeXs } = geometry;
  const adjacency: Adjacency = {
    offsets: new Int32Array(nodeXs.length + 1),
    arcs: new Int32Array(arcs.length),
    endNodes: new Int32Array(arcs.length),
    durations: new Float32Array(arcs.length),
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
    adjacency.durations[entry] =
      edgeLengths[getArcEdge(arc)] / getSpeedMps(arc);
  }
  return adjacency;
}

export function buildAdjacencies(
  geometry: StreetGeometry,
  arcSpeeds: Float32Array,
  isNodeIncluded: (node: number) => boolean,
): Pick<ProfileNetwork, 'forward' | 'reverse'> {
  const arcs = [...arcSpeeds.keys()].filter(
    arc =>
      arcSpeeds[arc] > 0 &&
      isNodeIncluded(geometry.arcStartNodes[arc]) &&
      isNodeIncluded(getArcEndNode(geometry, arc)),
  );

  return {
    forward: buildAdjacency(geometry, arcs, arc => arcSpeeds[arc]),
    reverse: buildAdjacency(
      geometry,
      arcs.map(getOppositeArc),
      arc => arcSpeeds[getOppositeArc(arc)],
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

export function buildProfileNetwork(
  geometry: StreetGeometry,
  arcSpeeds: Float32Array,
  blockedNodes: Set<number>,
): ProfileNetwork {
  const { forward, reverse } = buildAdjacencies(
    geometry,
    arcSpeeds,
    node => !blockedNodes.has(node),
  );
  const component = findMainComponent(forward, reverse);

  return {
    arcSpeeds: closeIsolatedEdges(geometry, arcSpeeds, component),
    maxSpeedMps: arcSpeeds.reduce((max, speed) => Math.max(max, speed), 0),
    ...buildAdjacencies(geometry, arcSpeeds, node => component.has(node)),
  };
}
