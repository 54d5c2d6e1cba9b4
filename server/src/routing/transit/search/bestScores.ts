import { NEVER } from './timeAxis.js';

export const MAX_BOARDING_COUNT = 8;

/**
 * For each key and round, the best score with at most that many boardings. Range RAPTOR keeps
 * these from one departure to the next, earlier one.
 */
export class BestScores {
  /** One row of keyCount scores for each round. A row is initialised when it is first used. */
  private readonly scores: Int32Array;
  private keyCount = 0;
  private lastRound = 0;
  private rowOffset = 0;
  private usedLength = 0;

  constructor(maxKeyCount: number) {
    this.scores = new Int32Array(maxKeyCount * (MAX_BOARDING_COUNT + 1));
  }

  /** With a single departure no round is visited twice, so all of them share one row. */
  resetScores(keyCount: number, isSingleDeparture: boolean): void {
    this.scores.fill(NEVER, 0, keyCount);
    this.keyCount = keyCount;
    this.lastRound = isSingleDeparture ? 0 : MAX_BOARDING_COUNT;
    this.usedLength = keyCount;
  }

  /** `round` is at most one more than any since the last reset. */
  selectRound(round: number): void {
    this.rowOffset = Math.min(round, this.lastRound) * this.keyCount;
    if (this.rowOffset === this.usedLength) {
      this.scores.copyWithin(
        this.rowOffset,
        this.rowOffset - this.keyCount,
        this.rowOffset,
      );
      this.usedLength += this.keyCount;
    }
  }

  getScore(key: number): number {
    return this.scores[this.rowOffset + key];
  }

  setScore(key: number, score: number): void {
    const { scores, keyCount, usedLength } = this;
    for (
      let index = this.rowOffset + key;
      index < usedLength && score < scores[index];
      index += keyCount
    ) {
      scores[index] = score;
    }
  }
}
