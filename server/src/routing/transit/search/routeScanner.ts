import { canEnter, canExit, isRouteAllowed } from './callRules.js';
import type { LowerBounds } from './lowerBounds.js';
import {
  getBoardingPenalty,
  getNodePenalty,
  type SearchPass,
} from './searchPass.js';
import type { RouteRun } from './searchRoute.js';
import type { Boarding, SearchState } from './searchState.js';
import type { SearchTables } from './searchTables.js';
import { NEVER } from './timeAxis.js';

export interface RouteScanner {
  /** Turns the ready labels of the previous round into the arrivals of `round`. */
  scanRoutes(pass: SearchPass, round: number): void;
}

/**
 * Unlike textbook RAPTOR, it follows a run only as far as no user with as few legs has been on a
 * better one.
 */
export function createRouteScanner(
  { calls }: SearchTables,
  bounds: LowerBounds,
  state: SearchState,
): RouteScanner {
  const {
    nodes,
    flags,
    routeIndexes,
    minHopSeconds,
    lastEntryTimes,
    nodeOffsets,
    entryCalls,
  } = calls;
  const { callSeconds, callBoardingCounts, arrivalSeconds } = bounds;
  const { ready, arrivals, bestRunScores, target } = state;

  function canBeatTarget(call: number, score: number, round: number): boolean {
    return (
      score + callSeconds[call] <
      target.scores[round + callBoardingCounts[call]]
    );
  }

  function scanRoutes(pass: SearchPass, round: number): void {
    arrivals.startRound(round);
    bestRunScores.selectRound(round);

    for (let index = 0; index < ready.count; index++) {
      const node = ready.nodes[index];
      const time = ready.times[node];
      const score = ready.scores[node];
      const endOffset = nodeOffsets[node + 1];

      for (let offset = nodeOffsets[node]; offset < endOffset; offset++) {
        const call = entryCalls[offset];
        if (
          score <= bestRunScores.getScore(call + 1) &&
          time <= lastEntryTimes[call] &&
          canBeatTarget(call + 1, score + minHopSeconds[call + 1], round) &&
          (flags[call] & pass.blockingFlags) === 0
        ) {
          enterRoute(pass, node, call, round);
        }
      }
    }
  }

  function enterRoute(
    pass: SearchPass,
    node: number,
    call: number,
    round: number,
  ): void {
    const { routes, times } = pass.network;
    const route = routes[routeIndexes[call]];
    const position = call - route.firstCall;
    const readyTime = ready.times[node];

    let runIndex = times.findFirstRun(route, position, readyTime);
    while (
      route.hasOnDemandCalls &&
      runIndex < route.runCount &&
      !canEnter(pass, route, runIndex, position)
    ) {
      runIndex += 1;
    }
    if (runIndex === route.runCount) {
      return;
    }

    const shiftSeconds =
      route.maxShiftSeconds > 0
        ? Math.max(0, readyTime - times.getEntryTime(route, runIndex, position))
        : 0;
    const penalty =
      ready.scores[node] -
      readyTime +
      (pass.hasAccessibilityPenalties
        ? getBoardingPenalty(pass, route, node)
        : 0);
    const boarding = state.allocateBoarding(
      route,
      runIndex,
      shiftSeconds,
      position,
      penalty,
    );
    boarding.previousIndex = ready.boardingIndexes[node];
    boarding.previousExit = ready.exits[node];
    followRun(pass, boarding, round);
  }

  function followRun(
    pass: SearchPass,
    boarding: Boarding,
    round: number,
  ): void {
    const { route, runIndex, shiftSeconds, entryPosition, penalty } = boarding;
    const { startTimes, exitIndexes, offsets } = pass.network.times;
    const run = route.firstRun + runIndex;
    const startTime = startTimes[run] + shiftSeconds;
    const exitIndex = exitIndexes[run];

    // Where only time counts, a user must catch an earlier run to do better. So a run is scored
    // by the one before it, and scanRoutes rejects most labels without looking up their run.
    const scoredRun =
      pass.isWeighted || route.headwaySeconds > 0 ? run : run - 1;
    const scoredExitIndex = exitIndexes[Math.max(scoredRun, route.firstRun)];
    const startScore =
      scoredRun < route.firstRun
        ? -NEVER
        : startTimes[scoredRun] + shiftSeconds + penalty;

    for (
      let position = entryPosition + 1;
      position < route.stopCount;
      position++
    ) {
      const call = route.firstCall + position;
      const runScore =
        startScore + offsets[scoredExitIndex + position] - minHopSeconds[call];
      if (runScore >= bestRunScores.getScore(call)) {
        return;
      }
      bestRunScores.setScore(call, runScore);

      const time = startTime + offsets[exitIndex + position];
      if (!canBeatTarget(call, time + penalty, round)) {
        return;
      }

      const node = nodes[call];
      const score =
        time +
        penalty +
        (pass.hasAccessibilityPenalties ? getNodePenalty(pass, node) : 0);
      if (
        score < arrivals.best.getScore(node) &&
        score + arrivalSeconds[node] < target.scores[round] &&
        canExit(pass, route, runIndex, position)
      ) {
        arrivals.setLabel(node, time, score, boarding.index, position);
        target.tightenScores(node, score, round);
      }
    }

    for (const nextRun of route.nextRuns.get(runIndex) ?? []) {
      stayAboard(pass, boarding, nextRun, round);
    }
  }

  /** Staying aboard is no transfer, so the vehicle's next trip is followed in the same round. */
  function stayAboard(
    pass: SearchPass,
    previous: Boarding,
    { route, runIndex }: RouteRun,
    round: number,
  ): void {
    if (isRouteAllowed(pass, route)) {
      const boarding = state.allocateBoarding(
        route,
        runIndex,
        0,
        0,
        previous.penalty,
      );
      boarding.previousIndex = previous.index;
      boarding.previousExit = previous.route.stopCount - 1;
      boarding.isInSeat = true;
      followRun(pass, boarding, round);
    }
  }

  return { scanRoutes };
}
