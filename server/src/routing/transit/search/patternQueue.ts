import type { SearchNetwork } from './searchNetwork.js';
import type { RoundLabels } from './searchState.js';

const NOT_QUEUED = 0x7fffffff;

/** The patterns that a round scans, each from the first position that has a label. */
export class PatternQueue {
  /** The first `count` entries are queued. */
  readonly patternIndexes: Int32Array;
  count = 0;
  /** By pattern. */
  readonly firstPositions: Int32Array;

  constructor(private readonly network: SearchNetwork) {
    this.patternIndexes = new Int32Array(network.patterns.length);
    this.firstPositions = new Int32Array(network.patterns.length).fill(
      NOT_QUEUED,
    );
  }

  /** Replaces the queue's content with the patterns that call at the labelled nodes. */
  collectPatterns(labels: RoundLabels): void {
    const { patternIndexes, firstPositions } = this;
    const { callOffsets, callPatterns, callPositions } = this.network;
    while (this.count > 0) {
      firstPositions[patternIndexes[--this.count]] = NOT_QUEUED;
    }

    for (let index = 0; index < labels.count; index++) {
      const node = labels.nodes[index];

      for (let call = callOffsets[node]; call < callOffsets[node + 1]; call++) {
        const patternIndex = callPatterns[call];
        if (firstPositions[patternIndex] === NOT_QUEUED) {
          patternIndexes[this.count++] = patternIndex;
        }
        firstPositions[patternIndex] = Math.min(
          firstPositions[patternIndex],
          callPositions[call],
        );
      }
    }
  }
}
