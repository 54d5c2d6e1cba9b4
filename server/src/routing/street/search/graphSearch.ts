import FlatQueue from 'flatqueue';
import { getVectorLength } from '../../../geometry/planar.js';
import {
  extendLabel,
  getLinkLabel,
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
   * index, in ascending order of cost.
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
  // search clears nothing. Costs, durations and distances count from the root.
  let generation = 0;
  const stamps = new Int32Array(nodeCount);
  const costs = new Float64Array(nodeCount);
  const durations = new Float64Array(nodeCount);
  const distances = new Float64Array(nodeCount);
  /** NO_NODE for the ends of the root's edge. */
  const parentNodes = new Int32Array(nodeCount);
  /** They point away from the root in both directions of search. */
  const parentArcs = new Int32Array(nodeCount);
  /** Holds nodes, and `nodeCount + i` for `queuedArrivals[i]`. */
  const queue = new FlatQueue<number>();
  const queuedArrivals: Arrival[] = [];
  // The greatest priority of an entry within the duration limit. Entries beyond the limit are
  // searched up to it, so that the limit never changes which path reaches a target.
  let maxPriority = 0;

  function resetLabels(): void {
    if (generation === MAX_GENERATION) {
      generation = 0;
      stamps.fill(0);
    }
    generation += 2;
    maxPriority = 0;
    queue.clear();
    queuedArrivals.length = 0;
  }

  /** For the A* heuristic: a lower bound of the meters from `node` to the goal. */
  function estimateMeters({ goal }: Search, node: number): number {
    return goal === null
      ? 0
      : getVectorLength(nodeXs[node] - goal.x, nodeYs[node] - goal.y);
  }

  function isImprovement(node: number, cost: number): boolean {
    const stamp = stamps[node];
    return stamp < generation || (stamp === generation && cost < costs[node]);
  }

  function queueEntry(
    search: Search,
    id: number,
    priority: number,
    minSeconds: number,
  ): void {
    if (priority === Infinity) {
      return;
    }
    queue.push(id, priority);
    if (priority > maxPriority && isWithinLimit(search, minSeconds)) {
      maxPriority = priority;
    }
  }

  /** The cost, duration and distance of `node` must be set. */
  function queueNode(
    search: Search,
    node: number,
    parentNode: number,
    parentArc: number,
  ): void {
    stamps[node] = generation;
    parentNodes[node] = parentNode;
    parentArcs[node] = parentArc;

    const { minCostPerMeter, maxSpeedMps } = search.network;
    const remainingMeters = estimateMeters(search, node);
    queueEntry(
      search,
      node,
      costs[node] + remainingMeters * minCostPerMeter,
      durations[node] + remainingMeters / maxSpeedMps,
    );
  }

  function queueArrivals(search: Search, arrivals: Arrival[]): void {
    for (const arrival of arrivals) {
      if (isSameComponent(search.query.root, arrival.approach.location)) {
        const id = nodeCount + queuedArrivals.length;
        queueEntry(search, id, arrival.cost, arrival.seconds);
        queuedArrivals.push(arrival);
      }
    }
  }

  function queueRootEdgeNodes(search: Search): void {
    const { root } = search.query;

    for (const arc of listEdgeArcs(root.edgeIndex)) {
      const node = getArcEndNode(graph, arc);
      const offsetDelta = getArcEndOffset(graph, arc) - root.offsetMeters;
      const { cost, seconds, meters } = extendLabel(
        search,
        getLinkLabel(root),
        root.edgeIndex,
        offsetDelta,
      );
      // A barrier has no arcs, and must not connect the edges on its two sides.
      const isPassable = countNodeArcs(search.adjacency, node) > 0;

      if (isPassable && isImprovement(node, cost)) {
        costs[node] = cost;
        durations[node] = seconds;
        distances[node] = meters;
        queueNode(search, node, NO_NODE, arc);
      }
    }
  }

  function settleNode(search: Search, node: number): void {
    const {
      offsets,
      arcs,
      endNodes,
      durations: arcDurations,
      costs: arcCosts,
    } = search.adjacency;
    const endEntry = offsets[node + 1];
    stamps[node] = generation + 1;

    for (let entry = offsets[node]; entry < endEntry; entry++) {
      const endNode = endNodes[entry];
      const cost = costs[node] + arcCosts[entry];
      if (isImprovement(endNode, cost) && !isDeadEnd(search, endNode, node)) {
        const arc = arcs[entry];
        costs[endNode] = cost;
        durations[endNode] = durations[node] + arcDurations[entry];
        distances[endNode] = distances[node] + edgeLengths[getArcEdge(arc)];
        queueNode(search, endNode, node, arc);
      }
    }

    if (isTargetNode(search.query.targetSet, node)) {
      queueArrivals(
        search,
        listNodeArrivals(search, node, {
          cost: costs[node],
          seconds: durations[node],
          meters: distances[node],
        }),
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
      const priority = queue.peekValue() ?? Infinity;
      const id = queue.pop();
      if (id === undefined || priority > maxPriority) {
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

    for (const [targetIndex, { seconds }] of bestArrivals) {
      if (!isWithinLimit(search, seconds)) {
        bestArrivals.delete(targetIndex);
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
