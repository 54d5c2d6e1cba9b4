import { SECONDS_PER_DAY } from '../../../model/serviceDay.js';
import type { TransferTable } from '../transfers/types.js';
import type { TransitQuery } from './types.js';

/** Longer than the span of a search network, so that no run can be boarded after it. */
const EXCLUDED_TRANSFER_SECONDS = 7 * SECONDS_PER_DAY;

type TransferOptions = Required<
  Pick<
    TransitQuery,
    'transferSlackSeconds' | 'walkTimeFactor' | 'maxWalkSeconds'
  >
>;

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
  { transferSlackSeconds, walkTimeFactor, maxWalkSeconds }: TransferOptions,
): TransferGraph {
  const { edgeOffsets, minSeconds, timedFlags } = table;
  const walkSeconds = table.walkSeconds.map(seconds =>
    Math.ceil(seconds * walkTimeFactor),
  );
  const totalSeconds = walkSeconds.map((seconds, edge) =>
    seconds > maxWalkSeconds
      ? EXCLUDED_TRANSFER_SECONDS
      : Math.max(
          minSeconds[edge],
          timedFlags[edge] ? seconds : seconds + transferSlackSeconds,
        ),
  );

  const sourceNodes = new Int32Array(walkSeconds.length);
  for (let node = 0; node < edgeOffsets.length - 1; node++) {
    sourceNodes.fill(node, edgeOffsets[node], edgeOffsets[node + 1]);
  }

  return { ...table, sourceNodes, walkSeconds, totalSeconds };
}
