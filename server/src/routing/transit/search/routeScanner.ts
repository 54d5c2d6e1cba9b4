import { canEnter, canExit, isRouteAllowed } from './callRules.js';
import {
  getAccessibilityPenalty,
  getNodePenalty,
  type SearchPass,
} from './searchPass.js';
import { findFirstRun, type SearchRoute } from './searchRoute.js';
import { NO_BOARDING, type SearchState } from './searchState.js';
import { NEVER } from './timeAxis.js';

/** A continuation that leaves later than this is another day's vehicle. */
const MAX_LAYOVER_SECONDS = 2 * 3600;

/** RAPTOR's route scan: turns the ready labels of one round into the arrivals of the next. */
export class RouteScanner {
  private readonly hasAccessibilityPenalties: boolean;
  private round = 0;
  private maxScore = NEVER;

  constructor(
    private readonly pass: SearchPass,
    private readonly state: SearchState,
  ) {
    this.hasAccessibilityPenalties = pass.isWeighted && pass.query.isStepFree;
  }

  /** Arrivals whose score is `maxScore` or more cannot improve on the target's. */
  scanPattern(
    patternIndex: number,
    firstPosition: number,
    round: number,
    maxScore: number,
  ): void {
    this.round = round;
    this.maxScore = maxScore;

    for (const route of this.pass.network.getRoutes(patternIndex)) {
      if (isRouteAllowed(this.pass, route)) {
        this.scanRoute(route, firstPosition, NO_BOARDING);
      }
    }
  }

  private scanRoute(
    route: SearchRoute,
    firstPosition: number,
    initialBoardingIndex: number,
  ): void {
    const { nodes, entryTimes, exitTimes, stopCount } = route;
    const { ready, arrivals, boardings } = this.state;
    const { round, maxScore } = this;
    let boardingIndex = initialBoardingIndex;
    let boarding =
      boardingIndex === NO_BOARDING ? null : boardings[boardingIndex];

    for (let position = firstPosition; position < stopCount; position++) {
      const node = nodes[position];
      let scoreToBeat = maxScore;

      if (boarding) {
        const timeIndex = boarding.runIndex * stopCount + position;
        const scoreOffset = boarding.shiftSeconds + boarding.penalty;
        const exitScore = exitTimes[timeIndex] + scoreOffset;
        if (
          exitScore < maxScore &&
          arrivals.isImprovement(round, node, exitScore)
        ) {
          this.tryExit(boardingIndex, position);
        }
        scoreToBeat = Math.min(maxScore, entryTimes[timeIndex] + scoreOffset);
      }

      if (
        ready.scores[node] < scoreToBeat &&
        this.tryEnter(route, position, boarding?.runIndex ?? 0, scoreToBeat)
      ) {
        boardingIndex = this.state.boardingCount - 1;
        boarding = boardings[boardingIndex];
      }
    }

    if (boarding) {
      this.scanContinuations(boardingIndex);
    }
  }

  private tryExit(boardingIndex: number, position: number): void {
    const { arrivals, boardings } = this.state;
    const { route, runIndex, shiftSeconds, penalty } = boardings[boardingIndex];
    const node = route.nodes[position];
    const time =
      route.exitTimes[runIndex * route.stopCount + position] + shiftSeconds;
    const score =
      time +
      penalty +
      (this.hasAccessibilityPenalties ? getNodePenalty(this.pass, node) : 0);

    if (
      arrivals.isImprovement(this.round, node, score) &&
      canExit(this.pass, route, runIndex, position)
    ) {
      arrivals.setLabel(this.round, node, time, score, boardingIndex, position);
    }
  }

  /** Allocates a boarding if the label at `position` catches a run with a score below `scoreToBeat`. */
  private tryEnter(
    route: SearchRoute,
    position: number,
    currentRunIndex: number,
    scoreToBeat: number,
  ): boolean {
    const { pass, state } = this;
    const { ready } = state;
    const { entryTimes, stopCount, runs } = route;
    const node = route.nodes[position];
    const readyTime = ready.times[node];

    // Most labels catch the run that the rider is already on, which needs no search.
    const currentIndex = currentRunIndex * stopCount + position;
    const catchesCurrentRun =
      entryTimes[currentIndex] >= readyTime &&
      (currentRunIndex === 0 ||
        entryTimes[currentIndex - stopCount] < readyTime);
    let runIndex = catchesCurrentRun
      ? currentRunIndex
      : findFirstRun(route, position, readyTime);
    const penalty =
      ready.scores[node] - readyTime + this.getEntryPenalty(route, node);

    for (; runIndex < runs.length; runIndex++) {
      const runTime = entryTimes[runIndex * stopCount + position];
      const entryTime = Math.max(runTime, readyTime);
      if (entryTime + penalty >= scoreToBeat) {
        return false;
      }

      if (canEnter(pass, route, runIndex, position)) {
        const boarding = state.boardings[state.allocateBoarding(route)];
        boarding.runIndex = runIndex;
        boarding.shiftSeconds = entryTime - runTime;
        boarding.entryPosition = position;
        boarding.previousIndex = ready.boardingIndexes[node];
        boarding.previousExit = ready.exits[node];
        boarding.isInSeat = false;
        boarding.penalty = penalty;
        return true;
      }
    }
    return false;
  }

  private getEntryPenalty(route: SearchRoute, node: number): number {
    return this.hasAccessibilityPenalties
      ? getNodePenalty(this.pass, node) +
          getAccessibilityPenalty(this.pass.query, route.wheelchairAccessible)
      : 0;
  }

  /** Staying aboard is no transfer, so the vehicle's next trips are scanned in the same round. */
  private scanContinuations(boardingIndex: number): void {
    const { network } = this.pass;

    for (const patternIndex of network.continuations[
      this.state.boardings[boardingIndex].route.patternIndex
    ]) {
      for (const nextRoute of network.getRoutes(patternIndex)) {
        if (
          isRouteAllowed(this.pass, nextRoute) &&
          this.tryStayAboard(boardingIndex, nextRoute)
        ) {
          this.scanRoute(nextRoute, 1, this.state.boardingCount - 1);
        }
      }
    }
  }

  private tryStayAboard(
    previousIndex: number,
    nextRoute: SearchRoute,
  ): boolean {
    const { state } = this;
    const { route, runIndex, shiftSeconds, penalty } =
      state.boardings[previousIndex];
    const startTime =
      route.entryTimes[runIndex * route.stopCount] + shiftSeconds;
    const endTime =
      route.exitTimes[(runIndex + 1) * route.stopCount - 1] + shiftSeconds;
    const nextRunIndex = findFirstRun(nextRoute, 0, endTime);
    // Trips that take no time could continue as one another without end.
    if (nextRunIndex === nextRoute.runs.length || endTime === startTime) {
      return false;
    }

    const layoverSeconds =
      nextRoute.entryTimes[nextRunIndex * nextRoute.stopCount] - endTime;
    if (
      layoverSeconds > MAX_LAYOVER_SECONDS ||
      endTime + penalty >= this.maxScore
    ) {
      return false;
    }

    const boarding = state.boardings[state.allocateBoarding(nextRoute)];
    boarding.runIndex = nextRunIndex;
    boarding.shiftSeconds = Math.max(0, -layoverSeconds);
    boarding.entryPosition = 0;
    boarding.previousIndex = previousIndex;
    boarding.previousExit = route.stopCount - 1;
    boarding.isInSeat = true;
    boarding.penalty = penalty;
    return true;
  }
}
