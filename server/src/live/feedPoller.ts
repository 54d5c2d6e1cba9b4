import type { Logger } from 'pino';
import type { Clock } from '../clock.js';
import { getErrorMessage } from '../InputError.js';
import { findRetryAfterMs } from '../utils/download.js';

const MIN_BACKOFF_MS = 15_000;
const MAX_BACKOFF_MS = 120_000;
const MAX_RETRY_AFTER_MS = 3_600_000;
const FAILURE_THRESHOLD = 2;
const MAX_CLOCK_SKEW_HOURS = 24;

export interface PollResult<Value> {
  value: Value;
  /** When the publisher produced the data. */
  updatedAtMs: number;
  /** The data is stale once it is older than this. */
  maxAgeMs: number;
  pollIntervalMs: number;
}

export interface FeedHealth {
  state: 'pending' | 'ok' | 'stale' | 'failing';
  ageSeconds: number | null;
  lastError: string | null;
}

export interface PollerDependencies {
  clock: Clock;
  logger: Logger;
}

function computeBackoffMs(failureCount: number): number {
  return Math.min(MIN_BACKOFF_MS * 2 ** (failureCount - 1), MAX_BACKOFF_MS);
}

/** Polls one feed in the background. Readers get the last good result and never wait for the network. */
export class FeedPoller<Value> {
  private lastResult: PollResult<Value> | null = null;
  private lastError: string | null = null;
  private consecutiveFailureCount = 0;
  /** The end of the publisher's last Retry-After. */
  private retryAtMs = 0;
  private pollQueue = Promise.resolve();
  private timer: NodeJS.Timeout | undefined;
  private isStopped = false;

  constructor(
    private readonly loadFeed: () => Promise<PollResult<Value>>,
    private readonly dependencies: PollerDependencies,
  ) {}

  /** Polls after any poll in progress, then schedules the next one. Never rejects. */
  pollNow(): Promise<void> {
    this.pollQueue = this.pollQueue.then(() => this.runPoll());
    return this.pollQueue;
  }

  /** Polls now, unless the publisher has asked for a delay that has not ended. */
  async startPolling(): Promise<void> {
    const delayMs = this.retryAtMs - Date.now();
    if (delayMs > 0) {
      this.schedulePoll(delayMs);
    } else {
      await this.pollNow();
    }
  }

  /** Continues from the poller that served the same feed before an import. */
  inheritState(previous: FeedPoller<Value>): void {
    this.lastResult = previous.lastResult;
    this.lastError = previous.lastError;
    this.consecutiveFailureCount = previous.consecutiveFailureCount;
    this.retryAtMs = previous.retryAtMs;
  }

  /** Continues from the result that an earlier process held. The feed is failing until a poll succeeds. */
  restoreResult(result: PollResult<Value>): void {
    this.lastResult = result;
    this.consecutiveFailureCount = FAILURE_THRESHOLD;
  }

  stopPolling(): void {
    this.isStopped = true;
    clearTimeout(this.timer);
  }

  /** The last value that was loaded, whatever its age. */
  getLastValue(): Value | null {
    return this.lastResult?.value ?? null;
  }

  getHealth(): FeedHealth {
    return {
      state: this.getState(),
      ageSeconds:
        this.lastResult &&
        Math.max(0, Math.round(this.getAgeMs(this.lastResult) / 1000)),
      lastError: this.lastError,
    };
  }

  getState(): FeedHealth['state'] {
    if (this.consecutiveFailureCount >= FAILURE_THRESHOLD) {
      return 'failing';
    }
    if (!this.lastResult) {
      return 'pending';
    }
    return this.isStale() ? 'stale' : 'ok';
  }

  private getAgeMs(result: PollResult<Value>): number {
    return (
      this.dependencies.clock.getCurrentTime().getTime() - result.updatedAtMs
    );
  }

  private isStale(): boolean {
    return (
      this.lastResult !== null &&
      this.getAgeMs(this.lastResult) > this.lastResult.maxAgeMs
    );
  }

  /** Data from the future would never become stale. The usual cause is a timestamp in milliseconds. */
  private assertPlausibleTimestamp(result: PollResult<Value>): void {
    if (this.getAgeMs(result) < -MAX_CLOCK_SKEW_HOURS * 3_600_000) {
      throw new Error(
        `the feed's timestamp must be at most ${MAX_CLOCK_SKEW_HOURS} h ahead, got ${result.updatedAtMs / 1000} epoch seconds`,
      );
    }
  }

  private schedulePoll(delayMs: number): void {
    if (!this.isStopped) {
      this.timer = setTimeout(() => this.pollNow(), delayMs).unref();
    }
  }

  private async runPoll(): Promise<void> {
    clearTimeout(this.timer);

    try {
      const result = await this.loadFeed();
      this.assertPlausibleTimestamp(result);

      this.lastResult = result;
      this.lastError = null;
      this.consecutiveFailureCount = 0;
      this.schedulePoll(result.pollIntervalMs);
    } catch (error) {
      this.lastError = getErrorMessage(error);
      this.consecutiveFailureCount += 1;
      this.dependencies.logger.warn(
        { reason: this.lastError },
        'feed poll failed',
      );

      const retryAfterMs = Math.min(
        findRetryAfterMs(error),
        MAX_RETRY_AFTER_MS,
      );
      this.retryAtMs = Date.now() + retryAfterMs;
      this.schedulePoll(
        Math.max(retryAfterMs, computeBackoffMs(this.consecutiveFailureCount)),
      );
    }
  }
}
