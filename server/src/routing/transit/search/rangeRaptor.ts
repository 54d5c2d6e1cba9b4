// Range RAPTOR: Delling, Pajor and Werneck, "Round-Based Public Transit Routing", 2012.
import type { LowerBounds } from './lowerBounds.js';
import { createRouteScanner } from './routeScanner.js';
import type { SearchPass } from './searchPass.js';
import { type SearchPath, tracePath } from './searchPath.js';
import { NO_BOARDING, SearchState } from './searchState.js';
import type { SearchTables } from './searchTables.js';
import type { StartEvent, Starts } from './startEvents.js';

export interface PassResult {
  paths: SearchPath[];
  pathsBeyondWindow: SearchPath[];
}

export interface RangeRaptor {
  findPaths(pass: SearchPass, starts: Starts): PassResult;
}

export function createRangeRaptor(
  tables: SearchTables,
  bounds: LowerBounds,
): RangeRaptor {
  const state = new SearchState(tables);
  const scanRoutes = createRouteScanner(tables, bounds, state);
  const { ready, arrivals, target } = state;
  const { edgeOffsets, targetNodes, walkSeconds, totalSeconds } =
    tables.transfers;
  const { arrivalSeconds, readySeconds, readyBoardingCounts } = bounds;

  function labelSources({ sources }: SearchPass, events: StartEvent[]): void {
    ready.startRound(0);

    for (const { sourceIndex, startTime } of events) {
      const { node, durationSeconds, penalty } = sources[sourceIndex];
      const time = startTime + durationSeconds;
      if (canImproveNode(node, time + penalty, 0)) {
        ready.setLabel(node, time, time + penalty, NO_BOARDING, sourceIndex);
      }
    }
  }

  /** Node dominance and the target bound, for a ready label. */
  function canImproveNode(node: number, score: number, round: number): boolean {
    return (
      score < ready.best.getScore(node) &&
      score + readySeconds[node] <
        target.scores[round + readyBoardingCounts[node]]
    );
  }

  /** The second half of a round: it turns the arrivals into ready labels. */
  function relaxTransfers({ isWeighted }: SearchPass, round: number): void {
    ready.startRound(round);

    for (let index = 0; index < arrivals.count; index++) {
      const fromNode = arrivals.nodes[index];
      const arrivalScore = arrivals.scores[fromNode];
      if (arrivalScore + arrivalSeconds[fromNode] >= target.scores[round + 1]) {
        continue;
      }

      const endEdge = edgeOffsets[fromNode + 1];
      for (let edge = edgeOffsets[fromNode]; edge < endEdge; edge++) {
        const node = targetNodes[edge];
        // A weighted pass counts walking twice.
        const score =
          arrivalScore +
          totalSeconds[edge] +
          (isWeighted ? walkSeconds[edge] : 0);

        if (canImproveNode(node, score, round)) {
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

  /** One RAPTOR search. Returns the paths that beat those of all later starts. */
  function runRounds(pass: SearchPass, events: StartEvent[]): SearchPath[] {
    const paths: SearchPath[] = [];
    state.boardings = [];
    labelSources(pass, events);

    for (let round = 1; ready.count > 0; round++) {
      scanRoutes(pass, round);
      if (arrivals.count === 0) {
        break;
      }

      const bestTarget = target.relaxTargets(pass, arrivals, round);
      if (bestTarget) {
        paths.push(tracePath(pass, state, bestTarget));
      }

      relaxTransfers(pass, round);
    }
    return paths;
  }

  function findPaths(pass: SearchPass, starts: Starts): PassResult {
    state.startPass(pass);

    // These come first so that they rule out the journeys in the window that arrive no sooner.
    const pathsBeyondWindow = runRounds(pass, starts.eventsBeyondWindow);
    // The weighted pass is the last one, so it may tighten the bounds for its own scores.
    if (pass.isWeighted) {
      bounds.excludeIdleRoutes(pass, target.scores[1]);
    }

    const paths = starts.windowEventGroups.flatMap(events =>
      runRounds(pass, events),
    );
    return { paths, pathsBeyondWindow };
  }

  return { findPaths };
}
