import { getDistanceMeters } from '../../geometry.js';
import { getVectorLength, type Point } from '../planar.js';
import {
  NO_NODE,
  resetSearchLabels,
  type SearchLabels,
} from './searchLabels.js';
import { getLinkSpeedMps } from './speeds.js';
import {
  type Adjacency,
  getArcEdge,
  getArcEndNode,
  getArcEndOffset,
  getArcStartOffset,
  getBackwardArc,
  getForwardArc,
  listEdgeArcs,
  type ProfileNetwork,
  type StreetGraph,
} from './streetGraph.js';
import type { StreetLocation, TargetApproach, TreeQuery } from './types.js';

// Closer than this, two positions are the same: no edge is travelled and no one-way rule applies.
const SAME_POSITION_METERS = 0.5;

/** One way of reaching a target. Its cost is not rounded. */
export interface Arrival {
  approach: TargetApproach;
  /** The last node before the target, or NO_NODE when the path stays on the root's edge. */
  lastNode: number;
  seconds: number;
  meters: number;
}

interface Search {
  graph: StreetGraph;
  labels: SearchLabels;
  query: TreeQuery;
  goal: Point | null;
  network: ProfileNetwork;
  adjacency: Adjacency;
  /** Arrival `i` is queued with the id `nodeCount + i`. */
  arrivals: Arrival[];
}

export function isSamePosition(a: StreetLocation, b: StreetLocation): boolean {
  return getDistanceMeters(a.coordinate, b.coordinate) < SAME_POSITION_METERS;
}

function getLinkSeconds({
  snapDistanceMeters,
  profile,
}: StreetLocation): number {
  return snapDistanceMeters / getLinkSpeedMps(profile);
}

/** The cost of extending the search along part of an edge; Infinity against a one-way edge. */
function getPartialEdgeSeconds(
  { network, query }: Search,
  edgeIndex: number,
  offsetDelta: number,
): number {
  const isForward =
    query.direction === 'forward' ? offsetDelta > 0 : offsetDelta < 0;
  const arc = isForward ? getForwardArc(edgeIndex) : getBackwardArc(edgeIndex);
  const meters = Math.abs(offsetDelta);
  return meters < SAME_POSITION_METERS ? 0 : meters / network.arcSpeeds[arc];
}

/** The A* heuristic: a lower bound of the seconds from `node` to the goal. */
function estimateSeconds(
  { graph, goal, network }: Search,
  node: number,
): number {
  if (goal === null) {
    return 0;
  }
  const meters = getVectorLength(
    graph.nodeXs[node] - goal.x,
    graph.nodeYs[node] - goal.y,
  );
  return meters / network.maxSpeedMps;
}

function relaxNode(
  search: Search,
  node: number,
  parentNode: number,
  parentArc: number,
  seconds: number,
  meters: number,
): void {
  const { labels } = search;
  const isReached = labels.reachedStamps[node] === labels.generation;
  if (isReached && labels.durations[node] <= seconds) {
    return;
  }

  labels.reachedStamps[node] = labels.generation;
  labels.durations[node] = seconds;
  labels.distances[node] = meters;
  labels.parentNodes[node] = parentNode;
  labels.parentArcs[node] = parentArc;
  labels.queue.push(node, seconds + estimateSeconds(search, node));
}

function queueArrival(search: Search, arrival: Arrival): void {
  if (Number.isFinite(arrival.seconds)) {
    const id = search.graph.nodeXs.length + search.arrivals.length;
    search.arrivals.push(arrival);
    search.labels.queue.push(id, arrival.seconds);
  }
}

/** Completes `partial`, which ends on the target's edge at `offsetMeters`, and queues it. */
function approachTarget(
  search: Search,
  partial: Arrival,
  offsetMeters: number,
): void {
  const { location } = partial.approach;
  const offsetDelta = location.offsetMeters - offsetMeters;
  const edgeSeconds = getPartialEdgeSeconds(
    search,
    location.edgeIndex,
    offsetDelta,
  );

  partial.seconds += edgeSeconds + getLinkSeconds(location);
  partial.meters += Math.abs(offsetDelta) + location.snapDistanceMeters;
  queueArrival(search, partial);
}

function queueRootEdgeTargets(search: Search): void {
  const { root, targetSet } = search.query;
  const rootArc = getForwardArc(root.edgeIndex);
  const startNode = search.graph.arcStartNodes[rootArc];
  const approaches = targetSet.approachesByNode.get(startNode) ?? [];

  for (const approach of approaches.filter(({ arc }) => arc === rootArc)) {
    const arrival = { approach, lastNode: NO_NODE, seconds: 0, meters: 0 };
    if (isSamePosition(root, approach.location)) {
      queueArrival(search, arrival);
    } else {
      arrival.seconds = getLinkSeconds(root);
      arrival.meters = root.snapDistanceMeters;
      approachTarget(search, arrival, root.offsetMeters);
    }
  }
}

function queueRootEdgeNodes(search: Search): void {
  const { graph, adjacency } = search;
  const { root } = search.query;

  for (const arc of listEdgeArcs(root.edgeIndex)) {
    const node = getArcEndNode(graph, arc);
    const offsetDelta = getArcEndOffset(graph, arc) - root.offsetMeters;
    const seconds =
      getLinkSeconds(root) +
      getPartialEdgeSeconds(search, root.edgeIndex, offsetDelta);
    const meters = root.snapDistanceMeters + Math.abs(offsetDelta);
    // A barrier has no arcs, and must not connect the edges on its two sides.
    const isPassable = adjacency.offsets[node] < adjacency.offsets[node + 1];

    if (isPassable && Number.isFinite(seconds)) {
      relaxNode(search, node, NO_NODE, arc, seconds, meters);
    }
  }
}

function settleNode(search: Search, node: number): void {
  const { labels, graph } = search;
  const { offsets, arcs, endNodes, durations } = search.adjacency;
  const seconds = labels.durations[node];
  const meters = labels.distances[node];
  labels.settledStamps[node] = labels.generation;

  for (let entry = offsets[node]; entry < offsets[node + 1]; entry++) {
    const endNode = endNodes[entry];
    if (labels.settledStamps[endNode] !== labels.generation) {
      const arc = arcs[entry];
      const endSeconds = seconds + durations[entry];
      const endMeters = meters + graph.edgeLengths[getArcEdge(arc)];
      relaxNode(search, endNode, node, arc, endSeconds, endMeters);
    }
  }

  const approaches = search.query.targetSet.approachesByNode.get(node);
  if (approaches) {
    for (const approach of approaches) {
      const partial = { approach, lastNode: node, seconds, meters };
      approachTarget(search, partial, getArcStartOffset(graph, approach.arc));
    }
  }
}

/**
 * Dijkstra's algorithm, or A* towards `goal` when there is a single target. Returns the best
 * arrival by target index, in ascending order of duration.
 */
export function runSearch(
  graph: StreetGraph,
  labels: SearchLabels,
  query: TreeQuery,
  goal: Point | null,
): Map<number, Arrival> {
  const {
    root,
    direction,
    maxDurationSeconds,
    maxTargetCount = Infinity,
  } = query;
  const network = graph.networks[root.profile];
  const adjacency = network[direction];
  const search: Search = {
    graph,
    labels,
    query,
    goal,
    network,
    adjacency,
    arrivals: [],
  };
  const nodeCount = graph.nodeXs.length;
  const targetCount = Math.min(maxTargetCount, query.targetSet.snappedCount);
  const bestArrivals = new Map<number, Arrival>();

  resetSearchLabels(labels);
  queueRootEdgeTargets(search);
  queueRootEdgeNodes(search);

  while (bestArrivals.size < targetCount) {
    const minSeconds = labels.queue.peekValue() ?? Infinity;
    const id = labels.queue.pop();
    if (id === undefined || Math.round(minSeconds) > maxDurationSeconds) {
      break;
    }

    if (id >= nodeCount) {
      const arrival = search.arrivals[id - nodeCount];
      if (!bestArrivals.has(arrival.approach.targetIndex)) {
        bestArrivals.set(arrival.approach.targetIndex, arrival);
      }
    } else if (labels.settledStamps[id] !== labels.generation) {
      settleNode(search, id);
    }
  }
  return bestArrivals;
}
