import type { Point } from '../../../geometry/planar.js';
import type { Adjacency, ProfileNetwork, StreetGraph } from '../streetGraph.js';
import type { TargetApproach, TreeQuery } from '../types.js';

export const NO_NODE = -1;

/** One way of reaching a target. Its values are not rounded. */
export interface Arrival {
  approach: TargetApproach;
  /** The last node before the target, or NO_NODE when the path stays on the root's edge. */
  lastNode: number;
  /** See ArcWeights. */
  cost: number;
  seconds: number;
  meters: number;
}

export interface Search {
  graph: StreetGraph;
  query: TreeQuery;
  /** Set for A*. */
  goal: Point | null;
  network: ProfileNetwork;
  adjacency: Adjacency;
}
