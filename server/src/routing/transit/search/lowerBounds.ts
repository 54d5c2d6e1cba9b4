import { isRouteAllowed } from './callRules.js';
import type { SearchPass } from './searchPass.js';
import type { SearchRoute } from './searchRoute.js';
import type { SearchTables } from './searchTables.js';
import { NEVER, toSearchTime } from './timeAxis.js';

/**
 * What is left of a journey at best: the time to the destination without any wait, or NEVER, and
 * the number of boardings still to come.
 */
export interface LowerBounds {
  /** By node, for a path that leaves a vehicle there. */
  arrivalSeconds: Int32Array;
  /** By node, for a path that is about to board there. */
  readySeconds: Int32Array;
  readyBoardingCounts: Uint8Array;
  /** By call, for a path that is aboard when the vehicle reaches it. */
  callSeconds: Int32Array;
  callBoardingCounts: Uint8Array;
  /** The result holds for every pass of the same query. */
  computeBounds(pass: SearchPass): void;
  /** Rules out the routes that have no run between the query's time and `endTime`. */
  excludeIdleRoutes(pass: SearchPass, endTime: number): void;
}

function listUsableRoutes(pass: SearchPass): SearchRoute[] {
  const { routes, calls, axis } = pass.network;
  const startTime = toSearchTime(axis, pass.query.timeSeconds);

  return routes.filter(
    route =>
      isRouteAllowed(pass, route) &&
      calls.lastEntryTimes[route.lastCall] >= startTime,
  );
}

/** The Bellman-Ford algorithm from the targets, with one sweep for each boarding. */
export function createLowerBounds({
  calls,
  transfers,
  nodeCount,
}: SearchTables): LowerBounds {
  const { nodes, minHopSeconds } = calls;
  const { sourceNodes, targetNodes, totalSeconds } = transfers;
  const arrivalSeconds = new Int32Array(nodeCount);
  const readySeconds = new Int32Array(nodeCount);
  const readyBoardingCounts = new Uint8Array(nodeCount);
  const callSeconds = new Int32Array(nodes.length);
  const callBoardingCounts = new Uint8Array(nodes.length);

  function resetBounds(callCount: number, seconds: number): void {
    arrivalSeconds.fill(seconds);
    readySeconds.fill(seconds);
    readyBoardingCounts.fill(1);
    callSeconds.fill(seconds, 0, callCount);
    callBoardingCounts.fill(0, 0, callCount);
  }

  function sweepTransfers(edgeCount: number): void {
    for (let edge = 0; edge < edgeCount; edge++) {
      const node = sourceNodes[edge];
      arrivalSeconds[node] = Math.min(
        arrivalSeconds[node],
        readySeconds[targetNodes[edge]] + totalSeconds[edge],
      );
    }
  }

  function sweepRoute(
    { firstCall, lastCall, previousRoutes }: SearchRoute,
    boardingCount: number,
    inSeatSeconds: number,
  ): void {
    let seconds = Math.min(callSeconds[lastCall], inSeatSeconds);
    let node = nodes[lastCall];

    for (let call = lastCall; call > firstCall; call--) {
      seconds = Math.min(seconds, arrivalSeconds[node]);
      if (callSeconds[call] === NEVER) {
        callBoardingCounts[call] = boardingCount - 1;
      }
      callSeconds[call] = seconds;

      seconds += minHopSeconds[call];
      node = nodes[call - 1];
      readySeconds[node] = Math.min(readySeconds[node], seconds);
    }

    // Staying aboard is not a further boarding, so it is followed in the same sweep.
    for (const previousRoute of previousRoutes) {
      if (seconds < callSeconds[previousRoute.lastCall]) {
        sweepRoute(previousRoute, boardingCount, seconds);
      }
    }
  }

  function raiseBoardingCounts(boardingCount: number): void {
    for (let node = 0; node < nodeCount; node++) {
      if (readySeconds[node] === NEVER) {
        readyBoardingCounts[node] = boardingCount + 1;
      }
    }
  }

  function computeBounds(pass: SearchPass): void {
    const { windowSeconds, maxBoardingCount } = pass.query;
    const callCount = pass.network.calls.nodes.length;
    // Without a window there is one search only, which does not repay the sweeps.
    if (windowSeconds === 0) {
      resetBounds(callCount, 0);
      return;
    }

    resetBounds(callCount, NEVER);
    for (const { node, durationSeconds } of pass.targets) {
      arrivalSeconds[node] = Math.min(arrivalSeconds[node], durationSeconds);
    }

    const routes = listUsableRoutes(pass);
    for (
      let boardingCount = 1;
      boardingCount <= maxBoardingCount;
      boardingCount++
    ) {
      if (boardingCount > 1) {
        sweepTransfers(pass.transfers.targetNodes.length);
      }
      routes.forEach(route => sweepRoute(route, boardingCount, NEVER));
      raiseBoardingCounts(boardingCount);
    }
  }

  function excludeIdleRoutes(
    { network, query }: SearchPass,
    endTime: number,
  ): void {
    const startTime = toSearchTime(network.axis, query.timeSeconds);

    for (const route of network.routes) {
      if (!network.times.hasRunBetween(route, startTime, endTime)) {
        callSeconds.fill(NEVER, route.firstCall, route.lastCall + 1);
      }
    }
  }

  return {
    arrivalSeconds,
    readySeconds,
    readyBoardingCounts,
    callSeconds,
    callBoardingCounts,
    computeBounds,
    excludeIdleRoutes,
  };
}
