import FlatQueue from 'flatqueue';
import type { SearchPass } from './searchPass.js';
import { NEVER } from './timeAxis.js';

/** A lower bound on the time from each node to the destination: that of a rider who never waits. */
export class TimeBounds {
  /** By node; NEVER if no way leads to a target. */
  readonly minSeconds: Int32Array;
  private readonly queue = new FlatQueue<number>();

  constructor(nodeCount: number) {
    this.minSeconds = new Int32Array(nodeCount);
  }

  /** Dijkstra's algorithm, from the targets against the search's direction. */
  compute({ network: { hops }, reverseTransfers, targets }: SearchPass): void {
    const { minSeconds, queue } = this;
    minSeconds.fill(NEVER);
    for (const { node, durationSeconds } of targets) {
      this.relaxNode(node, durationSeconds);
    }

    while (queue.length > 0) {
      const seconds = queue.peekValue();
      const node = queue.pop();

      if (node !== undefined && seconds === minSeconds[node]) {
        this.relaxEdges(
          node,
          hops.edgeOffsets,
          hops.previousNodes,
          hops.minSeconds,
        );
        this.relaxEdges(
          node,
          reverseTransfers.edgeOffsets,
          reverseTransfers.targetNodes,
          reverseTransfers.totalSeconds,
        );
      }
    }
  }

  private relaxEdges(
    node: number,
    edgeOffsets: Int32Array,
    edgeNodes: Int32Array,
    edgeSeconds: Int32Array,
  ): void {
    const seconds = this.minSeconds[node];
    for (let edge = edgeOffsets[node]; edge < edgeOffsets[node + 1]; edge++) {
      this.relaxNode(edgeNodes[edge], seconds + edgeSeconds[edge]);
    }
  }

  private relaxNode(node: number, seconds: number): void {
    if (seconds < this.minSeconds[node]) {
      this.minSeconds[node] = seconds;
      this.queue.push(node, seconds);
    }
  }
}
