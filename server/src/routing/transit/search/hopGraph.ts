import { getOrCreate } from '../../../utils/collections.js';
import { indexByNode } from '../indexByNode.js';
import type { CallTable } from './callTable.js';
import type { SearchRoute } from './searchRoute.js';
import { NEVER } from './timeAxis.js';

/** The fastest ride to each node from each node before it, in compressed sparse rows. */
export interface HopGraph {
  edgeOffsets: Int32Array;
  previousNodes: Int32Array;
  minSeconds: Int32Array;
}

interface Hop {
  previousNode: number;
  node: number;
  minSeconds: number;
}

function findMinHopSeconds(
  calls: CallTable,
  route: SearchRoute,
  position: number,
): number {
  let minSeconds = NEVER;
  for (let runIndex = 0; runIndex < route.runCount; runIndex++) {
    const seconds =
      calls.getExitTime(route, runIndex, position) -
      calls.getEntryTime(route, runIndex, position - 1);
    minSeconds = Math.min(minSeconds, seconds);
  }
  // A ride's times include one headway of waiting, however many hops it has.
  return minSeconds - route.headwaySeconds;
}

export function buildHopGraph(
  routes: SearchRoute[],
  calls: CallTable,
  nodeCount: number,
): HopGraph {
  const hopByKey = new Map<number, Hop>();

  function addHop(
    previousNode: number,
    node: number,
    minSeconds: number,
  ): void {
    const hop = getOrCreate(hopByKey, node * nodeCount + previousNode, () => ({
      previousNode,
      node,
      minSeconds,
    }));
    hop.minSeconds = Math.min(hop.minSeconds, minSeconds);
  }

  for (const route of routes) {
    const nodes = calls.nodes.subarray(route.firstCall);

    for (let position = 1; position < route.stopCount; position++) {
      addHop(
        nodes[position - 1],
        nodes[position],
        findMinHopSeconds(calls, route, position),
      );
    }
    for (const nextRoute of route.nextRoutes) {
      addHop(nodes[route.stopCount - 1], calls.nodes[nextRoute.firstCall], 0);
    }
  }

  const hops = [...hopByKey.values()];
  const edgeOffsets = indexByNode(hops, nodeCount, hop => hop.node);
  return {
    edgeOffsets,
    previousNodes: new Int32Array(hops.map(hop => hop.previousNode)),
    minSeconds: new Int32Array(hops.map(hop => hop.minSeconds)),
  };
}
