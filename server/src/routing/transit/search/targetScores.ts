import { findArrivalLimit } from './arrivalLimit.js';
import { MAX_BOARDING_COUNT } from './bestScores.js';
import type { RoundLabels } from './roundLabels.js';
import type { SearchEndpoint, SearchPass } from './searchPass.js';
import { NEVER } from './timeAxis.js';

const BOARDING_PENALTY_SECONDS = 600;

/** The scores at the destination that a new journey must beat. */
export class TargetScores {
  /**
   * By boarding count, for at most that many. It is -NEVER, which nothing beats, for every count
   * above the query's limit that a lower bound can give.
   */
  readonly scores = new Int32Array(2 * (MAX_BOARDING_COUNT + 1));
  /** By node, the score that its best target without a time window adds; else NEVER. */
  private readonly finalLegScores: Int32Array;
  private isWeighted = false;

  constructor(nodeCount: number) {
    this.finalLegScores = new Int32Array(nodeCount);
  }

  resetScores({ query, targets, isWeighted }: SearchPass): void {
    const { finalLegScores } = this;
    this.isWeighted = isWeighted;
    this.scores.fill(NEVER).fill(-NEVER, query.maxBoardingCount + 1);
    finalLegScores.fill(NEVER);

    for (const {
      node,
      durationSeconds,
      penalty,
      earliestStart,
      latestStart,
    } of targets) {
      if (earliestStart === -NEVER && latestStart === NEVER) {
        finalLegScores[node] = Math.min(
          finalLegScores[node],
          durationSeconds + penalty,
        );
      }
    }
  }

  /**
   * Prunes the rest of the round. It leaves one second, so that relaxTargets still settles ties.
   * Without this and excludeIdleRoutes, planning a trip takes about 15 % more CPU time.
   */
  tightenScores(node: number, score: number, round: number): void {
    const maxScore = score + this.finalLegScores[node] + 1;
    if (maxScore < this.scores[round]) {
      this.lowerScores(round, maxScore);
    }
  }

  /** Returns the target, if any, through which this round improves the best score. */
  relaxTargets(
    pass: SearchPass,
    arrivals: RoundLabels,
    round: number,
  ): SearchEndpoint | null {
    let bestTarget: SearchEndpoint | null = null;
    let bestScore = this.scores[round];

    for (const target of pass.targets) {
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
      this.lowerScores(
        round,
        pass.isWeighted ? bestScore : findArrivalLimit(pass, bestScore),
      );
    }
    return bestTarget;
  }

  /** A weighted pass trades boardings against score; the exact one keeps both as criteria. */
  private lowerScores(round: number, score: number): void {
    const { scores, isWeighted } = this;

    for (
      let boardingCount = isWeighted ? 1 : round;
      boardingCount < scores.length;
      boardingCount++
    ) {
      const boardingPenalty = isWeighted
        ? (boardingCount - round) * BOARDING_PENALTY_SECONDS
        : 0;
      scores[boardingCount] = Math.min(
        scores[boardingCount],
        score - boardingPenalty,
      );
    }
  }
}
