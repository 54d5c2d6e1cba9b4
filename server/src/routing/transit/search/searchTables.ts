// V8 compiles a typed array that a closure captures to a plain memory access, but only while that
// closure has a single instance. So a router creates its search loops once, over these tables, and
// copies each query's network into them. With loops created for each query, the router benchmarks
// take about 30 % more CPU time.
import { memoizeLastCall } from '../../../utils/memoizeLastCall.js';
import { allocateCallTable, type CallTable } from './callTable.js';
import type { SearchInput } from './searchPass.js';
import { allocateTransferEdges, type TransferEdges } from './transferGraph.js';

export interface TableCapacity {
  nodeCount: number;
  callCount: number;
  edgeCount: number;
}

export interface SearchTables {
  nodeCount: number;
  calls: CallTable;
  transfers: TransferEdges;
  loadTables(input: SearchInput): void;
}

function createTableLoader<Column extends string>(
  table: Record<Column, Int32Array | Uint8Array>,
): (source: Record<Column, ArrayLike<number>>) => void {
  return memoizeLastCall(source => {
    for (const column in table) {
      table[column].set(source[column]);
    }
  });
}

export function createSearchTables({
  nodeCount,
  callCount,
  edgeCount,
}: TableCapacity): SearchTables {
  const calls = allocateCallTable(nodeCount, callCount);
  const transfers = allocateTransferEdges(nodeCount, edgeCount);
  const loadCalls = createTableLoader(calls);
  const loadTransfers = createTableLoader(transfers);

  return {
    nodeCount,
    calls,
    transfers,
    loadTables(input) {
      loadCalls(input.network.calls);
      loadTransfers(input.transfers);
    },
  };
}
