import FlatQueue from 'flatqueue';
import type { Point } from '../../geometry/planar.js';
import type { Adjacency, ProfileNetwork, StreetGraph } from './streetGraph.js';
import type { TargetApproach, TreeQuery } from './types.js';

export const NO_NODE = -1;

const MAX_GENERATION = 2 ** 30;

/**
 * The reusable buffers of a search, by node. An entry counts only while its stamp equals
 * `generation`, so a new search clears nothing. Arcs point away from the root in both directions.
 */
export interface SearchLabels {
  generation: number;
  reachedStamps: Int32Array;
  settledStamps: Int32Array;
  /** Seconds from the root. */
  durations: Float64Array;
  /** Meters from the root. */
  distances: Float64Array;
  /** NO_NODE for the ends of the root's edge. */
  parentNodes: Int32Array;
  parentArcs: Int32Array;
  queue: FlatQueue<number>;
}

/** One way of reaching a target. Its cost is not rounded. */
export interface Arrival {
  approach: TargetApproach;
  /** The last node before the target, or NO_NODE when the path stays on the root's edge. */
  lastNode: number;
  seconds: number;
  meters: number;
}

export interface Search {
  graph: StreetGraph;
  labels: SearchLabels;
  query: TreeQuery;
  /** Set for A*. */
  goal: Point | null;
  network: ProfileNetwork;
  adjacency: Adjacency;
  /** Arrival `i` is queued with the id `nodeCount + i`. */
  arrivals: Arrival[];
}

export function createSearchLabels(nodeCount: number): SearchLabels {
  return {
    generation: 0,
    reachedStamps: new Int32Array(nodeCount),
    settledStamps: new Int32Array(nodeCount),
    durations: new Float64Array(nodeCount),
    distances: new Float64Array(nodeCount),
    parentNodes: new Int32Array(nodeCount),
    parentArcs: new Int32Array(nodeCount),
    queue: new FlatQueue(),
  };
}

export function resetSearchLabels(labels: SearchLabels): void {
  if (labels.generation === MAX_GENERATION) {
    labels.generation = 0;
    labels.reachedStamps.fill(0);
    labels.settledStamps.fill(0);
  }
  labels.generation += 1;
  labels.queue.clear();
}

/** The arcs from the root to `lastNode`; the first one starts at the root, part-way along its edge. */
export function listTreeArcs(labels: SearchLabels, lastNode: number): number[] {
  const arcs: number[] = [];
  for (let node = lastNode; node !== NO_NODE; node = labels.parentNodes[node]) {
    arcs.push(labels.parentArcs[node]);
  }
  return arcs.reverse();
}
