// Range RAPTOR: Delling, Pajor and Werneck, "Round-Based Public Transit Routing", 2012.
import { groupBy } from '../../../utils/collections.js';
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

const RIDE_PENALTY_SECONDS = 600;

export interface PassResult {
  paths: SearchPath[];
  pathsBeyondWindow: SearchPath[];
}

export class RangeRaptor {
  private readonly scanner: RouteScanner;

  constructor(
    private readonly pass: SearchPass,
    private readonly state: SearchState,
  ) {
    this.scanner = new RouteScanner(pass, state);
  }

  findPaths(): PassResult {
    const { query, network } = this.pass;
    const windowStart = toSearchTime(network.axis, query.timeSeconds);
    const windowEnd = windowStart + query.windowSeconds;
    this.state.reset(query.maxRideCount);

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
    this.labelSources(events);

    for (
      let round = 1;
      round <= pass.query.maxRideCount && state.ready.count > 0;
      round++
    ) {
      this.scanner.scanRoutes(round);
      if (state.arrivals.count === 0) {
        break;
      }

      const target = this.relaxTargets(round);
      if (target) {
        paths.push(tracePath(pass, state, target));
      }

      this.relaxTransfers(round);
    }

    return paths;
  }

  private labelSources(events: StartEvent[]): void {
    const { ready } = this.state;
    ready.startRound(0);

    for (const { sourceIndex, startTime } of events) {
      const { node, durationSeconds, penalty } = this.pass.sources[sourceIndex];
      const time = startTime + durationSeconds;
      if (time + penalty < ready.best.getScore(node)) {
        ready.setLabel(node, time, time + penalty, NO_BOARDING, sourceIndex);
      }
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

    if (bestTarget) {
      this.lowerTargetScores(round, bestScore);
    }
    return bestTarget;
  }

  /** A weighted pass trades rides against score; the exact one keeps both as criteria. */
  private lowerTargetScores(round: number, score: number): void {
    const { targetScores } = this.state;
    const { isWeighted } = this.pass;

    for (
      let rideCount = isWeighted ? 1 : round;
      rideCount < targetScores.length;
      rideCount++
    ) {
      const ridePenalty = isWeighted
        ? (rideCount - round) * RIDE_PENALTY_SECONDS
        : 0;
      targetScores[rideCount] = Math.min(
        targetScores[rideCount],
        score - ridePenalty,
      );
    }
  }

  private relaxTransfers(round: number): void {
    const { arrivals, ready, targetScores, timeBounds, rideBounds } =
      this.state;
    const { transfers, isWeighted } = this.pass;
    const { edgeOffsets, targetNodes, walkSeconds, totalSeconds } = transfers;
    ready.startRound(round);

    for (let index = 0; index < arrivals.count; index++) {
      const fromNode = arrivals.nodes[index];
      const arrivalScore = arrivals.scores[fromNode];
      const endEdge = edgeOffsets[fromNode + 1];
      if (
        arrivalScore + timeBounds.minSeconds[fromNode] >=
        targetScores[round + 1]
      ) {
        continue;
      }

      for (let edge = edgeOffsets[fromNode]; edge < endEdge; edge++) {
        const node = targetNodes[edge];
        // A weighted pass counts walking twice.
        const score =
          arrivalScore +
          totalSeconds[edge] +
          (isWeighted ? walkSeconds[edge] : 0);

        if (
          score < ready.best.getScore(node) &&
          score + timeBounds.minSeconds[node] <
            targetScores[round + rideBounds.ready.rideCounts[node]]
        ) {
          const time = arrivals.times[fromNode] + totalSeconds[edge];
          ready.setLabel(
            node,
            time,
            score,
            arrivals.boardingIndexes[fromNode],
            arrivals.exits[fromNode],
          );
        }
      }
    }
  }
}
