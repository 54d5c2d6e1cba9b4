// The first half of a RAPTOR round. docs/transit-search.md gives the data layout, and why each
// pruning rule that is named below is safe.
import { canEnter, canExit, isRouteAllowed } from './callRules.js';
import type { LowerBounds } from './lowerBounds.js';
import {
  getBoardingPenalty,
  getNodePenalty,
  type SearchPass,
} from './searchPass.js';
import type { Boarding, SearchState } from './searchState.js';
import type { SearchTables } from './searchTables.js';
import { NEVER } from './timeAxis.js';

/** Turns the ready labels of the previous round into the arrivals of `round`. */
export type RouteScanner = (pass: SearchPass, round: number) => void;

export function createRouteScanner(
  { calls }: SearchTables,
  { callSeconds, callBoardingCounts, arrivalSeconds }: LowerBounds,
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
  const { ready, arrivals, thresholds, target } = state;

  /** The target bound, for a path that is aboard at `call` with `score`. */
  function canBeatTarget(call: number, score: number, round: number): boolean {
    return (
      score + callSeconds[call] <
      target.scores[round + callBoardingCounts[call]]
    );
  }

  function scanRoutes(pass: SearchPass, round: number): void {
    arrivals.startRound(round);
    thresholds.selectRound(round);

    for (let index = 0; index < ready.count; index++) {
      const node = ready.nodes[index];
      const time = ready.times[node];
      const score = ready.scores[node];
      const endOffset = nodeOffsets[node + 1];

      for (let offset = nodeOffsets[node]; offset < endOffset; offset++) {
        const call = entryCalls[offset];
        // Run dominance and the target bound, before the run is looked up.
        if (
          score <= thresholds.getScore(call + 1) &&
          time <= lastEntryTimes[call] &&
          canBeatTarget(call + 1, score + minHopSeconds[call + 1], round) &&
          (flags[call] & pass.blockingFlags) === 0
        ) {
          enterRoute(pass, node, call, round);
        }
      }
    }
  }

  /** Boards the first run that the ready label of `node` can catch at `call`. */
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
      runIndex < route.runCount &&
      !canEnter(pass, route, runIndex, position)
    ) {
      runIndex += 1;
    }
    if (runIndex === route.runCount) {
      return;
    }

    const entryTime = times.getEntryTime(route, runIndex, position);
    const boardingPenalty = pass.hasAccessibilityPenalties
      ? getBoardingPenalty(pass, route, node)
      : 0;
    const boarding: Boarding = {
      route,
      runIndex,
      shiftSeconds: Math.max(0, readyTime - entryTime),
      entryPosition: position,
      isInSeat: false,
      penalty: ready.scores[node] - readyTime + boardingPenalty,
      previousIndex: ready.boardingIndexes[node],
      previousExit: ready.exits[node],
    };
    followRun(pass, boarding, round);
  }

  /** Labels the calls after the entry, until a rule ends the scan. */
  function followRun(
    pass: SearchPass,
    boarding: Boarding,
    round: number,
  ): void {
    const { route, runIndex, shiftSeconds, entryPosition, penalty } = boarding;
    const boardingIndex = state.boardings.push(boarding) - 1;
    const { startTimes, exitIndexes, offsets } = pass.network.times;
    const run = route.firstRun + runIndex;
    const startTime = startTimes[run] + shiftSeconds;
    const exitIndex = exitIndexes[run];

    // Where only time counts, a path must catch the run before this one to do better, so that run
    // sets the thresholds. Nothing beats a route's first run.
    const thresholdRun =
      pass.isWeighted || route.headwaySeconds > 0 ? run : run - 1;
    const hasThresholdRun = thresholdRun >= route.firstRun;
    const thresholdStart = hasThresholdRun
      ? startTimes[thresholdRun] + shiftSeconds + penalty
      : -NEVER;
    const thresholdExitIndex = hasThresholdRun
      ? exitIndexes[thresholdRun]
      : exitIndex;

    for (
      let position = entryPosition + 1;
      position < route.stopCount;
      position++
    ) {
      const call = route.firstCall + position;

      // Run dominance.
      const threshold =
        thresholdStart +
        offsets[thresholdExitIndex + position] -
        minHopSeconds[call];
      if (threshold >= thresholds.getScore(call)) {
        return;
      }
      thresholds.setScore(call, threshold);

      const time = startTime + offsets[exitIndex + position];
      if (!canBeatTarget(call, time + penalty, round)) {
        return;
      }

      // Node dominance and the target bound.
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
        arrivals.setLabel(node, time, score, boardingIndex, position);
        target.tightenScores(node, score, round);
      }
    }

    stayAboard(pass, boardingIndex, round);
  }

  /** Staying aboard is no transfer, so the vehicle's next runs are followed in the same round. */
  function stayAboard(
    pass: SearchPass,
    previousIndex: number,
    round: number,
  ): void {
    const previous = state.boardings[previousIndex];
    const { nextRuns, stopCount } = previous.route;

    for (const { route, runIndex } of nextRuns.get(previous.runIndex) ?? []) {
      if (isRouteAllowed(pass, route)) {
        const boarding: Boarding = {
          route,
          runIndex,
          shiftSeconds: 0,
          entryPosition: 0,
          isInSeat: true,
          penalty: previous.penalty,
          previousIndex,
          previousExit: stopCount - 1,
        };
        followRun(pass, boarding, round);
      }
    }
  }

  return scanRoutes;
}
