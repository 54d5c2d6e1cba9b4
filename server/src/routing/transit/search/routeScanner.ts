import { canEnter, canExit, isEntryCall, isRouteAllowed } from './callRules.js';
import {
  getAccessibilityPenalty,
  getNodePenalty,
  type SearchPass,
} from './searchPass.js';
import type { SearchRoute } from './searchRoute.js';
import type { Boarding, SearchState } from './searchState.js';
import { NEVER } from './timeAxis.js';

/** A continuation that leaves later than this is another day's vehicle. */
const MAX_LAYOVER_SECONDS = 2 * 3600;

/**
 * Turns the ready labels of one round into the arrivals of the next. Unlike textbook RAPTOR,
 * it follows a run only as far as no rider with as few rides has been on a better one.
 */
export class RouteScanner {
  private readonly hasAccessibilityPenalties: boolean;

  constructor(
    private readonly pass: SearchPass,
    private readonly state: SearchState,
  ) {
    this.hasAccessibilityPenalties = pass.isWeighted && pass.query.isStepFree;
  }

  scanRoutes(round: number): void {
    const {
      ready,
      arrivals,
      bestRunScores,
      targetScores,
      timeBounds,
      rideBounds,
    } = this.state;
    const { nodeOffsets, nodeCalls, lastEntryTimes } = this.pass.network.calls;
    arrivals.startRound(round);
    bestRunScores.selectRound(round);

    for (let index = 0; index < ready.count; index++) {
      const node = ready.nodes[index];
      const time = ready.times[node];
      const score = ready.scores[node];
      const minFinalScore = score + timeBounds.minSeconds[node];
      const endIndex = nodeOffsets[node + 1];

      for (
        let callIndex = nodeOffsets[node];
        callIndex < endIndex;
        callIndex++
      ) {
        const call = nodeCalls[callIndex];
        if (
          score <= bestRunScores.getScore(call + 1) &&
          time <= lastEntryTimes[call] &&
          minFinalScore <
            targetScores[round - 1 + rideBounds.callRideCounts[call + 1]] &&
          isEntryCall(this.pass, call)
        ) {
          this.enterRoute(node, call, round);
        }
      }
    }
  }

  /**
   * Orders the riders on their way to one call. Where only time counts, a rider must catch an
   * earlier run to do better, so a run is scored by the one before it: scanRoutes then rejects
   * most labels without looking up their run.
   */
  private getRunScore(
    route: SearchRoute,
    runIndex: number,
    position: number,
    scoreOffset: number,
  ): number {
    const { calls } = this.pass.network;
    if (this.pass.isWeighted || route.headwaySeconds > 0) {
      return calls.getExitTime(route, runIndex, position) + scoreOffset;
    }
    return runIndex > 0
      ? calls.getExitTime(route, runIndex - 1, position)
      : -NEVER;
  }

  private enterRoute(node: number, call: number, round: number): void {
    const { pass, state } = this;
    const { ready } = state;
    const { calls } = pass.network;
    const route = calls.routes[call];
    const position = call - route.firstCall;
    const readyTime = ready.times[node];

    let runIndex = calls.findFirstRun(route, position, readyTime);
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

    const shiftSeconds = Math.max(
      0,
      readyTime - calls.getEntryTime(route, runIndex, position),
    );
    const penalty =
      ready.scores[node] - readyTime + this.getEntryPenalty(route, node);
    const boarding = state.allocateBoarding(
      route,
      runIndex,
      shiftSeconds,
      position,
      penalty,
    );
    boarding.previousIndex = ready.boardingIndexes[node];
    boarding.previousExit = ready.exits[node];
    this.followRun(boarding, round);
  }

  private followRun(boarding: Boarding, round: number): void {
    const { route, runIndex, shiftSeconds, entryPosition, penalty } = boarding;
    const { arrivals, bestRunScores, targetScores, timeBounds, rideBounds } =
      this.state;
    const { calls } = this.pass.network;

    for (
      let position = entryPosition + 1;
      position < route.stopCount;
      position++
    ) {
      const call = route.firstCall + position;
      const runScore = this.getRunScore(
        route,
        runIndex,
        position,
        shiftSeconds + penalty,
      );
      if (runScore >= bestRunScores.getScore(call)) {
        return;
      }
      bestRunScores.setScore(call, runScore);

      const node = calls.nodes[call];
      const time = calls.getExitTime(route, runIndex, position) + shiftSeconds;
      if (
        time + penalty + timeBounds.minSeconds[node] >=
        targetScores[round - 1 + rideBounds.callRideCounts[call]]
      ) {
        return;
      }

      const score =
        time +
        penalty +
        (this.hasAccessibilityPenalties ? getNodePenalty(this.pass, node) : 0);
      if (
        score < arrivals.best.getScore(node) &&
        canExit(this.pass, route, runIndex, position)
      ) {
        arrivals.setLabel(node, time, score, boarding.index, position);
      }
    }

    for (const nextRoute of route.nextRoutes) {
      this.stayAboard(boarding, nextRoute, round);
    }
  }

  /** Staying aboard is no transfer, so the vehicle's next trip is followed in the same round. */
  private stayAboard(
    previous: Boarding,
    nextRoute: SearchRoute,
    round: number,
  ): void {
    const { calls } = this.pass.network;
    const lastPosition = previous.route.stopCount - 1;
    const endTime =
      calls.getExitTime(previous.route, previous.runIndex, lastPosition) +
      previous.shiftSeconds;
    const runIndex = calls.findFirstRun(nextRoute, 0, endTime);
    if (
      runIndex === nextRoute.runCount ||
      !isRouteAllowed(this.pass, nextRoute)
    ) {
      return;
    }

    const layoverSeconds = calls.getEntryTime(nextRoute, runIndex, 0) - endTime;
    if (layoverSeconds <= MAX_LAYOVER_SECONDS) {
      const boarding = this.state.allocateBoarding(
        nextRoute,
        runIndex,
        Math.max(0, -layoverSeconds),
        0,
        previous.penalty,
      );
      boarding.previousIndex = previous.index;
      boarding.previousExit = lastPosition;
      boarding.isInSeat = true;
      this.followRun(boarding, round);
    }
  }

  private getEntryPenalty(route: SearchRoute, node: number): number {
    return this.hasAccessibilityPenalties
      ? getNodePenalty(this.pass, node) +
          getAccessibilityPenalty(
            this.pass.query,
            route.pattern.wheelchairAccessible,
          )
      : 0;
  }
}
