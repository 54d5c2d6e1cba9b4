import FlatQueue from 'flatqueue';
import { getVectorLength } from '../../../geometry/planar.js';
import {
  getLinkMeters,
  getLinkSeconds,
  getPartialEdgeSeconds,
  isSameComponent,
  listNodeArrivals,
  listRootEdgeArrivals,
} from './arrivals.js';
import { type Arrival, NO_NODE, type Search } from './types.js';
import {
  countNodeArcs,
  getArcEdge,
  getArcEndNode,
  getArcEndOffset,
  listEdgeArcs,
  type StreetGraph,
} from '../streetGraph.js';
import { isTargetNode } from './targetSet.js';

const MAX_GENERATION = 2 ** 30;

export interface GraphSearch {
  /**
   * Dijkstra's algorithm, or A* when `search` has a goal. Returns the best arrival by target
   * index, in ascending order of duration.
   */
  findArrivals(search: Search): Map<number, Arrival>;
  /** The arcs from the last search's root to `lastNode`. The first starts part-way along its edge. */
  listTreeArcs(lastNode: number): number[];
}

function isWithinLimit({ query }: Search, seconds: number): boolean {
  // Durations are rounded to the nearest second.
  return seconds < query.maxDurationSeconds + 0.5;
}

/** Whether `node` leads only back to `parentNode` and has no target beside it. */
function isDeadEnd(
  { adjacency: { offsets, endNodes }, query }: Search,
  node: number,
  parentNode: number,
): boolean {
  const entry = offsets[node];
  return (
    offsets[node + 1] === entry + 1 &&
    endNodes[entry] === parentNode &&
    !isTargetNode(query.targetSet, node)
  );
}

/** Create one for each thread: V8 addresses the buffers directly while these closures are unique. */
export function createGraphSearch(graph: StreetGraph): GraphSearch {
  const { nodeXs, nodeYs, edgeLengths } = graph;
  const nodeCount = nodeXs.length;

  // A node is reached while its stamp is `generation` and settled while it is one more, so a new
  // search clears nothing. Durations and distances count from the root.
  let generation = 0;
  const stamps = new Int32Array(nodeCount);
  const durations = new Float64Array(nodeCount);
  const distances = new Float64Array(nodeCount);
  /** NO_NODE for the ends of the root's edge. */
  const parentNodes = new Int32Array(nodeCount);
  /** They point away from the root in both directions of search. */
  const parentArcs = new Int32Array(nodeCount);
  /** Holds nodes, and `nodeCount + i` for `queuedArrivals[i]`. */
  const queue = new FlatQueue<number>();
  const queuedArrivals: Arrival[] = [];

  function resetLabels(): void {
    if (generation === MAX_GENERATION) {
      generation = 0;
      stamps.fill(0);
    }
    generation += 2;
    queue.clear();
    queuedArrivals.length = 0;
  }

  /** The A* heuristic: a lower bound of the seconds from `node` to the goal. */
  function estimateSeconds({ goal, network }: Search, node: number): number {
    return goal === null
      ? 0
      : getVectorLength(nodeXs[node] - goal.x, nodeYs[node] - goal.y) /
          network.maxSpeedMps;
  }

  function isImprovement(node: number, seconds: number): boolean {
    const stamp = stamps[node];
    return (
      stamp < generation || (stamp === generation && seconds < durations[node])
    );
  }

  function queueNode(
    search: Search,
    node: number,
    parentNode: number,
    parentArc: number,
    seconds: number,
    meters: number,
  ): void {
    stamps[node] = generation;
    durations[node] = seconds;
    distances[node] = meters;
    parentNodes[node] = parentNode;
    parentArcs[node] = parentArc;

    const minSeconds = seconds + estimateSeconds(search, node);
    if (isWithinLimit(search, minSeconds)) {
      queue.push(node, minSeconds);
    }
  }

  function queueArrivals(search: Search, arrivals: Arrival[]): void {
    for (const arrival of arrivals) {
      if (
        isSameComponent(search.query.root, arrival.approach.location) &&
        isWithinLimit(search, arrival.seconds)
      ) {
        queue.push(nodeCount + queuedArrivals.length, arrival.seconds);
        queuedArrivals.push(arrival);
      }
    }
  }

  function queueRootEdgeNodes(search: Search): void {
    const { root } = search.query;

    for (const arc of listEdgeArcs(root.edgeIndex)) {
      const node = getArcEndNode(graph, arc);
      const offsetDelta = getArcEndOffset(graph, arc) - root.offsetMeters;
      const seconds =
        getLinkSeconds(root) +
        getPartialEdgeSeconds(search, root.edgeIndex, offsetDelta);
      const meters = getLinkMeters(root) + Math.abs(offsetDelta);
      // A barrier has no arcs, and must not connect the edges on its two sides.
      const isPassable = countNodeArcs(search.adjacency, node) > 0;

      if (isPassable && isImprovement(node, seconds)) {
        queueNode(search, node, NO_NODE, arc, seconds, meters);
      }
    }
  }

  function settleNode(search: Search, node: number): void {
    const {
      offsets,
      arcs,
      endNodes,
      durations: arcDurations,
    } = search.adjacency;
    const endEntry = offsets[node + 1];
    stamps[node] = generation + 1;

    for (let entry = offsets[node]; entry < endEntry; entry++) {
      const endNode = endNodes[entry];
      const seconds = durations[node] + arcDurations[entry];
      if (
        isImprovement(endNode, seconds) &&
        !isDeadEnd(search, endNode, node)
      ) {
        const arc = arcs[entry];
        const meters = distances[node] + edgeLengths[getArcEdge(arc)];
        queueNode(search, endNode, node, arc, seconds, meters);
      }
    }

    if (isTargetNode(search.query.targetSet, node)) {
      queueArrivals(
        search,
        listNodeArrivals(search, node, durations[node], distances[node]),
      );
    }
  }

  function findArrivals(search: Search): Map<number, Arrival> {
    const { targetSet, maxTargetCount = Infinity } = search.query;
    const targetCount = Math.min(maxTargetCount, targetSet.snappedCount);
    const bestArrivals = new Map<number, Arrival>();

    resetLabels();
    queueArrivals(search, listRootEdgeArrivals(search));
    queueRootEdgeNodes(search);

    while (bestArrivals.size < targetCount) {
      const id = queue.pop();
      if (id === undefined) {
        break;
      }

      if (id >= nodeCount) {
        const arrival = queuedArrivals[id - nodeCount];
        if (!bestArrivals.has(arrival.approach.targetIndex)) {
          bestArrivals.set(arrival.approach.targetIndex, arrival);
        }
      } else if (stamps[id] === generation) {
        settleNode(search, id);
      }
    }
    return bestArrivals;
  }

  function listTreeArcs(lastNode: number): number[] {
    const arcs: number[] = [];
    for (let node = lastNode; node !== NO_NODE; node = parentNodes[node]) {
      arcs.push(parentArcs[node]);
    }
    return arcs.reverse();
  }

  return { findArrivals, listTreeArcs };
}
