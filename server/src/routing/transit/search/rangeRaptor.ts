// Range RAPTOR: Delling, Pajor and Werneck, "Round-Based Public Transit Routing", 2012.
import { groupBy } from '../../../collections.js';
import { PatternQueue } from './patternQueue.js';
import { RouteScanner } from './routeScanner.js';
import type { Endpoint, SearchPass } from './searchPass.js';
import { type SearchPath, tracePath } from './searchPath.js';
import { NO_BOARDING, type SearchState } from './searchState.js';
import {
  listEventsBeyondWindow,
  listWindowEvents,
  type StartEvent,
} from './startEvents.js';
import { NEVER, toSearchTime } from './timeAxis.js';

export interface PassResult {
  paths: SearchPath[];
  pathsBeyondWindow: SearchPath[];
}

export class RangeRaptor {
  private readonly queue: PatternQueue;
  private readonly scanner: RouteScanner;
  /** The least that a target adds to an arrival's score. */
  private readonly minTargetCost: number;

  constructor(
    private readonly pass: SearchPass,
    private readonly state: SearchState,
  ) {
    this.queue = new PatternQueue(pass.network);
    this.scanner = new RouteScanner(pass, state);
    this.minTargetCost = pass.targets.reduce(
      (min, target) => Math.min(min, target.durationSeconds + target.penalty),
      NEVER,
    );
  }

  findPaths(): PassResult {
    const { query, network } = this.pass;
    const windowStart = toSearchTime(network.axis, query.timeSeconds);
    const windowEnd = windowStart + query.windowSeconds;
    this.state.reset();

    // These come first so that they rule out the journeys in the window that arrive no sooner.
    const pathsBeyondWindow = this.searchFrom(
      listEventsBeyondWindow(this.pass, windowEnd),
    );
    const eventsByTime = groupBy(
      listWindowEvents(this.pass, windowStart, windowEnd),
      event => event.startTime,
    );
    const paths = [...eventsByTime.values()].flatMap(events =>
      this.searchFrom(events),
    );

    return { paths, pathsBeyondWindow };
  }

  /** One RAPTOR search. Returns the paths that beat those of all later starts. */
  private searchFrom(events: StartEvent[]): SearchPath[] {
    const { pass, state } = this;
    const paths: SearchPath[] = [];
    state.boardingCount = 0;
    state.ready.clearRound();
    this.labelSources(events);

    for (
      let round = 1;
      round <= pass.query.maxRideCount && state.ready.count > 0;
      round++
    ) {
      this.scanRoutes(round);
      state.ready.clearRound();

      const target = this.relaxTargets(round);
      if (target) {
        paths.push(tracePath(pass, state, target));
      }

      this.relaxTransfers(round);
      state.arrivals.clearRound();
    }

    return paths;
  }

  private labelSources(events: StartEvent[]): void {
    const { ready } = this.state;

    for (const { sourceIndex, startTime } of events) {
      const { node, durationSeconds, penalty } = this.pass.sources[sourceIndex];
      const time = startTime + durationSeconds;
      if (ready.isImprovement(0, node, time + penalty)) {
        ready.setLabel(0, node, time, time + penalty, NO_BOARDING, sourceIndex);
      }
    }
  }

  private getMaxScore(round: number): number {
    return this.state.targetScores[round] - this.minTargetCost;
  }

  private scanRoutes(round: number): void {
    const { queue, scanner } = this;
    const maxScore = this.getMaxScore(round);
    queue.collectPatterns(this.state.ready);

    for (let index = 0; index < queue.count; index++) {
      const patternIndex = queue.patternIndexes[index];
      scanner.scanPattern(
        patternIndex,
        queue.firstPositions[patternIndex],
        round,
        maxScore,
      );
    }
  }

  /** Returns the target, if any, through which this round improves the best score. */
  private relaxTargets(round: number): Endpoint | null {
    const { arrivals, targetScores } = this.state;
    let bestTarget: Endpoint | null = null;
    let bestScore = targetScores[round];

    for (const target of this.pass.targets) {
      const { node } = target;
      if (
        arrivals.scores[node] === NEVER ||
        arrivals.times[node] > target.latestStart
      ) {
        continue;
      }

      const waitSeconds = Math.max(
        0,
        target.earliestStart - arrivals.times[node],
      );
      const score =
        arrivals.scores[node] +
        waitSeconds +
        target.durationSeconds +
        target.penalty;
      if (score < bestScore) {
        bestTarget = target;
        bestScore = score;
      }
    }

    for (
      let laterRound = round;
      laterRound < targetScores.length;
      laterRound++
    ) {
      targetScores[laterRound] = Math.min(targetScores[laterRound], bestScore);
    }
    return bestTarget;
  }

  private relaxTransfers(round: number): void {
    const { arrivals, ready } = this.state;
    const { transferSeconds, isWeighted } = this.pass;
    const { edgeOffsets, targetNodes, walkSeconds } = this.pass.transfers;
    const maxScore = this.getMaxScore(round);

    for (let index = 0; index < arrivals.count; index++) {
      const node = arrivals.nodes[index];
      const arrivalScore = arrivals.scores[node];

      for (let edge = edgeOffsets[node]; edge < edgeOffsets[node + 1]; edge++) {
        // A weighted pass counts walking twice.
        const score =
          arrivalScore +
          transferSeconds[edge] +
          (isWeighted ? walkSeconds[edge] : 0);
        if (
          score < maxScore &&
          ready.isImprovement(round, targetNodes[edge], score)
        ) {
          const time = arrivals.times[node] + transferSeconds[edge];
          ready.setLabel(
            round,
            targetNodes[edge],
            time,
            score,
            arrivals.boardingIndexes[node],
            arrivals.exits[node],
          );
        }
      }
    }
  }
}
