import type { TransferTable } from '../transfers/types.js';

/** The columns of a transfer graph that the search loops read. */
export interface TransferEdges extends Pick<
  TransferTable,
  'edgeOffsets' | 'targetNodes' | 'walkSeconds'
> {
  sourceNodes: Int32Array;
  /** The least time between the two vehicles, slack included. */
  totalSeconds: Int32Array;
}

export type TransferGraph = TransferTable & TransferEdges;

export function allocateTransferEdges(
  nodeCount: number,
  edgeCount: number,
): TransferEdges {
  return {
    edgeOffsets: new Int32Array(nodeCount + 1),
    sourceNodes: new Int32Array(edgeCount),
    targetNodes: new Int32Array(edgeCount),
    walkSeconds: new Int32Array(edgeCount),
    totalSeconds: new Int32Array(edgeCount),
  };
}

export function buildTransferGraph(
  table: TransferTable,
  slackSeconds: number,
): TransferGraph {
  const { edgeOffsets, walkSeconds, minSeconds, timedFlags } = table;
  const totalSeconds = walkSeconds.map((seconds, edge) =>
    Math.max(
      minSeconds[edge],
      timedFlags[edge] ? seconds : seconds + slackSeconds,
    ),
  );

  const sourceNodes = new Int32Array(walkSeconds.length);
  for (let node = 0; node < edgeOffsets.length - 1; node++) {
    sourceNodes.fill(node, edgeOffsets[node], edgeOffsets[node + 1]);
  }

  return { sourceNodes, totalSeconds, ...table };
}
