import type { Transfer } from '../search/types.js';

export const TRANSFER_KINDS = [
  'sameStop',
  'street',
  'direct',
] as const satisfies Transfer['kind'][];

/**
 * The transfer graph in compressed sparse rows: the edges of node n are those from
 * edgeOffsets[n] up to edgeOffsets[n + 1]. The other arrays are indexed by edge.
 */
export interface TransferTable {
  edgeOffsets: Int32Array;
  targetNodes: Int32Array;
  /** Index into TRANSFER_KINDS. */
  kinds: Uint8Array;
  walkSeconds: Int32Array;
  distancesMeters: Int32Array;
  /** From transfers.txt, else 0. */
  minSeconds: Int32Array;
  /** 1 where the second vehicle waits for the first, so that no slack is needed. */
  timedFlags: Uint8Array;
}

/** `backward` holds the edges of `forward`, reversed. */
export interface TransferTables {
  forward: TransferTable;
  backward: TransferTable;
}

export interface Transfers {
  walk: TransferTables;
  stepFree: TransferTables;
}
