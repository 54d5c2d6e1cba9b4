import { MAX_RIDE_COUNT } from './bestScores.js';
import { isRouteAllowed } from './callRules.js';
import type { SearchPass } from './searchPass.js';
import { toSearchTime } from './timeAxis.js';

const TOO_MANY_RIDES = MAX_RIDE_COUNT + 1;

/** The depth of each node in a breadth-first search, and the nodes still to expand. */
class NodeLevels {
  /** By node. */
  readonly rideCounts: Uint8Array;
  private readonly frontier: Int32Array;
  private frontierSize = 0;

  constructor(nodeCount: number) {
    this.rideCounts = new Uint8Array(nodeCount);
    this.frontier = new Int32Array(nodeCount);
  }

  reset(): void {
    this.rideCounts.fill(TOO_MANY_RIDES);
    this.frontierSize = 0;
  }

  discoverNode(node: number, rideCount: number): void {
    if (this.rideCounts[node] === TOO_MANY_RIDES) {
      this.rideCounts[node] = rideCount;
      this.frontier[this.frontierSize++] = node;
    }
  }

  hasNextNode(): boolean {
    return this.frontierSize > 0;
  }

  takeNextNode(): number {
    return this.frontier[--this.frontierSize];
  }
}

/** Lower bounds on the rides to the destination, on the allowed routes that have runs left. */
export class RideBounds {
  /** For a rider who is about to board at a node. */
  readonly ready: NodeLevels;
  /** By call, for a rider who is aboard on the way to it. Counts the current ride. */
  readonly callRideCounts: Uint8Array;
  private readonly arrivals: NodeLevels;
  private startTime = 0;

  constructor(nodeCount: number, callCount: number) {
    this.ready = new NodeLevels(nodeCount);
    this.callRideCounts = new Uint8Array(callCount);
    this.arrivals = new NodeLevels(nodeCount);
  }

  compute(pass: SearchPass): void {
    this.startTime = toSearchTime(pass.network.axis, pass.query.timeSeconds);
    this.ready.reset();
    this.arrivals.reset();
    this.callRideCounts.fill(TOO_MANY_RIDES);
    for (const { node } of pass.targets) {
      this.arrivals.discoverNode(node, 0);
    }

    for (let rideCount = 1; rideCount <= pass.query.maxRideCount; rideCount++) {
      this.followRoutes(pass, rideCount);
      this.followTransfers(pass, rideCount);
    }
  }

  private followRoutes(pass: SearchPass, rideCount: number): void {
    const { nodeOffsets, nodeCalls } = pass.network.calls;
    const { arrivals, callRideCounts } = this;

    while (arrivals.hasNextNode()) {
      const node = arrivals.takeNextNode();
      const endIndex = nodeOffsets[node + 1];

      for (let index = nodeOffsets[node]; index < endIndex; index++) {
        if (callRideCounts[nodeCalls[index]] === TOO_MANY_RIDES) {
          this.visitCallsUpTo(pass, nodeCalls[index], rideCount);
        }
      }
    }
  }

  private visitCallsUpTo(
    pass: SearchPass,
    lastCall: number,
    rideCount: number,
  ): void {
    const { nodes, routes, lastEntryTimes } = pass.network.calls;
    const { ready, callRideCounts } = this;
    const route = routes[lastCall];
    if (!isRouteAllowed(pass, route)) {
      return;
    }

    for (let call = lastCall; call >= route.firstCall; call--) {
      if (callRideCounts[call] !== TOO_MANY_RIDES) {
        return;
      }
      callRideCounts[call] = rideCount;
      if (
        call > route.firstCall &&
        lastEntryTimes[call - 1] >= this.startTime
      ) {
        ready.discoverNode(nodes[call - 1], rideCount);
      }
    }

    for (const { firstCall, stopCount } of route.previousRoutes) {
      this.visitCallsUpTo(pass, firstCall + stopCount - 1, rideCount);
    }
  }

  private followTransfers(
    { reverseTransfers: { edgeOffsets, targetNodes } }: SearchPass,
    rideCount: number,
  ): void {
    const { ready, arrivals } = this;

    while (ready.hasNextNode()) {
      const node = ready.takeNextNode();
      const endEdge = edgeOffsets[node + 1];

      for (let edge = edgeOffsets[node]; edge < endEdge; edge++) {
        arrivals.discoverNode(targetNodes[edge], rideCount);
      }
    }
  }
}
