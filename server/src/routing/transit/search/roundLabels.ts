import { BestScores } from './bestScores.js';
import { NEVER } from './timeAxis.js';

/** The best label of each node that the current round has improved. */
export class RoundLabels {
  readonly best: BestScores;
  /** The first `count` entries are the labelled nodes. */
  readonly nodes: Int32Array;
  count = 0;
  /** By node; NEVER for a node without a label. */
  readonly scores: Int32Array;
  readonly times: Int32Array;
  /** What the next boarding takes as its previousIndex and previousExit. */
  readonly boardingIndexes: Int32Array;
  readonly exits: Int32Array;

  constructor(nodeCount: number) {
    this.best = new BestScores(nodeCount);
    this.nodes = new Int32Array(nodeCount);
    this.scores = new Int32Array(nodeCount).fill(NEVER);
    this.times = new Int32Array(nodeCount);
    this.boardingIndexes = new Int32Array(nodeCount);
    this.exits = new Int32Array(nodeCount);
  }

  /** Removes the labels of the previous round. */
  startRound(round: number): void {
    for (let index = 0; index < this.count; index++) {
      this.scores[this.nodes[index]] = NEVER;
    }
    this.count = 0;
    this.best.selectRound(round);
  }

  setLabel(
    node: number,
    time: number,
    score: number,
    boardingIndex: number,
    exit: number,
  ): void {
    if (this.scores[node] === NEVER) {
      this.nodes[this.count++] = node;
    }

    this.best.setScore(node, score);
    this.scores[node] = score;
    this.times[node] = time;
    this.boardingIndexes[node] = boardingIndex;
    this.exits[node] = exit;
  }
}
