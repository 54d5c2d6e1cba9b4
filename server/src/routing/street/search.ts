import { getVectorLength, type Point } from '../../geometry/planar.js';
import {
  getLinkSeconds,
  getPartialEdgeSeconds,
  queueNodeTargets,
  queueRootEdgeTargets,
} from './arrivals.js';
import {
  type Arrival,
  NO_NODE,
  resetSearchLabels,
  type Search,
  type SearchLabels,
} from './searchState.js';
import {
  getArcEdge,
  getArcEndNode,
  getArcEndOffset,
  listEdgeArcs,
  type StreetGraph,
} from './streetGraph.js';
import type { TreeQuery } from './types.js';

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

  queueNodeTargets(search, node);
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
