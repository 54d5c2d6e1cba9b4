import type { SearchRoute } from './searchRoute.js';
import { NEVER } from './timeAxis.js';

export const MAX_RIDE_COUNT = 8;
export const NO_BOARDING = -1;

/** An entry into a run. Following previousIndex gives the path back to a source. */
export interface Boarding {
  route: SearchRoute;
  runIndex: number;
  shiftSeconds: number;
  entryPosition: number;
  /** Index into SearchState.boardings, or NO_BOARDING on the first ride. */
  previousIndex: number;
  /** Where the previous run was left or, on the first ride, the index of the source. */
  previousExit: number;
  isInSeat: boolean;
  /** The sum of the path's penalties, this entry included. */
  penalty: number;
}

/** The best label of each node that the current round has improved. */
export class RoundLabels {
  /** The first `count` entries are the labelled nodes. */
  readonly nodes: Int32Array;
  count = 0;
  /** By node; NEVER for a node without a label. */
  readonly scores: Int32Array;
  readonly times: Int32Array;
  /** What the next boarding takes as its previousIndex and previousExit. */
  readonly boardingIndexes: Int32Array;
  readonly exits: Int32Array;
  /**
   * By round * nodeCount + node, the best score with at most that many rides. Range RAPTOR
   * keeps these from one departure to the next, earlier one.
   */
  readonly bestScores: Int32Array;

  constructor(private readonly nodeCount: number) {
    this.nodes = new Int32Array(nodeCount);
    this.scores = new Int32Array(nodeCount).fill(NEVER);
    this.times = new Int32Array(nodeCount);
    this.boardingIndexes = new Int32Array(nodeCount);
    this.exits = new Int32Array(nodeCount);
    this.bestScores = new Int32Array(nodeCount * (MAX_RIDE_COUNT + 1));
  }

  isImprovement(round: number, node: number, score: number): boolean {
    return score < this.bestScores[round * this.nodeCount + node];
  }

  setLabel(
    round: number,
    node: number,
    time: number,
    score: number,
    boardingIndex: number,
    exit: number,
  ): void {
    const { bestScores, nodeCount } = this;
    for (
      let index = round * nodeCount + node;
      index < bestScores.length && score < bestScores[index];
      index += nodeCount
    ) {
      bestScores[index] = score;
    }

    if (this.scores[node] === NEVER) {
      this.nodes[this.count++] = node;
    }
    this.scores[node] = score;
    this.times[node] = time;
    this.boardingIndexes[node] = boardingIndex;
    this.exits[node] = exit;
  }

  clearRound(): void {
    for (let index = 0; index < this.count; index++) {
      this.scores[this.nodes[index]] = NEVER;
    }
    this.count = 0;
  }

  reset(): void {
    this.clearRound();
    this.bestScores.fill(NEVER);
  }
}

/** The buffers that all searches of one router reuse. */
export class SearchState {
  /** When the rider is ready to board at a node. */
  readonly ready: RoundLabels;
  /**
   * When the rider leaves a vehicle at a node. Footpaths are not chained, so an arrival by
   * vehicle is kept even where a walk gets there sooner.
   */
  readonly arrivals: RoundLabels;
  /** By round, the best score at the target with at most that many rides. */
  readonly targetScores = new Int32Array(MAX_RIDE_COUNT + 1);
  /** A pool: only the first boardingCount entries are in use. */
  readonly boardings: Boarding[] = [];
  boardingCount = 0;

  constructor(nodeCount: number) {
    this.ready = new RoundLabels(nodeCount);
    this.arrivals = new RoundLabels(nodeCount);
  }

  /** Returns the index of a pooled boarding, whose other fields the caller must set. */
  allocateBoarding(route: SearchRoute): number {
    if (this.boardingCount === this.boardings.length) {
      this.boardings.push({
        route,
        runIndex: 0,
        shiftSeconds: 0,
        entryPosition: 0,
        previousIndex: NO_BOARDING,
        previousExit: 0,
        isInSeat: false,
        penalty: 0,
      });
    }

    this.boardings[this.boardingCount].route = route;
    return this.boardingCount++;
  }

  reset(): void {
    this.ready.reset();
    this.arrivals.reset();
    this.targetScores.fill(NEVER);
  }
}
