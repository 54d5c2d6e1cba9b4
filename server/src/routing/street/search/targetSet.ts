import { getOrCreate } from '../../../utils/collections.js';
import { listEdgeArcs, type StreetGraph } from '../streetGraph.js';
import type { StreetLocation, TargetSet } from '../types.js';

export function isTargetNode({ nodeBits }: TargetSet, node: number): boolean {
  return (nodeBits[node >> 3] & (1 << (node & 7))) !== 0;
}

export function buildTargetSet(
  graph: StreetGraph,
  locations: (StreetLocation | null)[],
): TargetSet {
  const approachesByNode: TargetSet['approachesByNode'] = new Map();
  const nodeBits = new Uint8Array(Math.ceil(graph.nodeXs.length / 8));

  locations.forEach((location, targetIndex) => {
    if (!location) {
      return;
    }
    for (const arc of listEdgeArcs(location.edgeIndex)) {
      const node = graph.arcStartNodes[arc];
      nodeBits[node >> 3] |= 1 << (node & 7);
      getOrCreate(approachesByNode, node, () => []).push({
        targetIndex,
        location,
        arc,
      });
    }
  });

  const snappedCount = locations.filter(location => location !== null).length;
  return { locations, snappedCount, approachesByNode, nodeBits };
}
