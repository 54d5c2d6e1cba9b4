import { serialize } from 'node:v8';
import { Piscina } from 'piscina';
import type { EncodedDataset } from '../dataset/datasetCodec.js';
import { HttpProblem } from '../http/problem.js';
import type { PlanQuery } from '../model/itinerary.js';
import { memoizeLastCall } from '../utils/memoizeLastCall.js';
import type { ResolvedAlert } from '../routing/transit/alerts/resolveAlerts.js';
import type { PlanResponse, ResponseFormat } from './planResponse.js';
import type { LiveState } from '../routing/itinerary/types.js';
import type {
  PlannerTask,
  SharedLiveState,
  SharedValue,
} from './plannerWorker.js';
import { copyToSharedMemory } from '../utils/sharedMemory.js';

const MAX_PENDING_TASKS_PER_THREAD = 64;
const RETRY_AFTER_SECONDS = 1;
/** Lowers the workers' scheduling priority, so that searches do not starve the other routes. */
const WORKER_NICE_INCREMENT = 10;
/** A search allocates little, so V8's default of 48 MB per thread gains no speed. */
const WORKER_YOUNG_GENERATION_MB = 12;
const WARM_UP_FORMAT: ResponseFormat = { language: 'en', isGzipped: true };

export interface PlannerPoolOptions {
  workerUrl: URL;
  threadCount: number;
  /** How long each new thread searches before it serves. */
  warmUpMs: number;
}

/** Each object must stay identical until its content changes. */
export interface PoolLiveState extends LiveState {
  alerts: ResolvedAlert[];
}

export interface PlannerPool {
  planTrip(query: PlanQuery, format: ResponseFormat): Promise<PlanResponse>;
  refreshItinerary(id: string, format: ResponseFormat): Promise<PlanResponse>;
  /** If the pool is idle, has its threads index new live data, so that no search waits for that. */
  prepareThreads(): Promise<void>;
  getPendingTaskCount(): number;
  /** Waits for pending tasks, then stops the threads. */
  close(): Promise<void>;
}

function createSharedValueWriter(): (value: object) => SharedValue {
  let version = 0;
  return memoizeLastCall(value => ({
    version: ++version,
    bytes: copyToSharedMemory(serialize(value)),
  }));
}

export function spawnPlannerThreads(
  encodedDataset: EncodedDataset,
  { workerUrl, threadCount }: Omit<PlannerPoolOptions, 'warmUpMs'>,
): Piscina {
  return new Piscina({
    filename: workerUrl.href,
    name: 'warmUpPlanner',
    workerData: encodedDataset,
    resourceLimits: { maxYoungGenerationSizeMb: WORKER_YOUNG_GENERATION_MB },
    recordTiming: false,
    // By default Piscina moves every other waiting task to the back of the queue.
    stricterFIFO: true,
    minThreads: threadCount,
    maxThreads: threadCount,
    niceIncrement: process.platform === 'linux' ? WORKER_NICE_INCREMENT : 0,
  });
}

/** Resolves once `pool` can run a search. */
export async function startPlannerPool(
  pool: Piscina,
  getLiveState: () => PoolLiveState,
  warmUpMs: number,
): Promise<PlannerPool> {
  const threadCount = pool.maxThreads;
  const shareOverlay = createSharedValueWriter();
  const shareRentals = createSharedValueWriter();
  const shareAlerts = createSharedValueWriter();
  const maxPendingTaskCount = threadCount * MAX_PENDING_TASKS_PER_THREAD;
  let pendingTaskCount = 0;

  function shareLiveState(): SharedLiveState {
    const { nowSeconds, overlay, unavailableFeedIds, rentals, alerts } =
      getLiveState();
    return {
      nowSeconds,
      unavailableFeedIds,
      overlay: shareOverlay(overlay),
      rentals: shareRentals(rentals),
      alerts: shareAlerts(alerts),
    };
  }

  async function prepareThreads(): Promise<void> {
    if (pendingTaskCount > 0) {
      return;
    }

    const state = shareLiveState();
    await Promise.all(
      Array.from({ length: threadCount }, () =>
        pool.run(state, { name: 'prepareSearches' }),
      ),
    );
  }

  async function runTask(
    name: 'planTrip' | 'refreshItinerary',
    input: unknown,
    format: ResponseFormat,
  ): Promise<PlanResponse> {
    if (pendingTaskCount >= maxPendingTaskCount) {
      throw new HttpProblem(
        503,
        'planner_busy',
        `${maxPendingTaskCount} searches are already pending`,
        RETRY_AFTER_SECONDS,
      );
    }

    const task: PlannerTask<unknown> = { input, format, ...shareLiveState() };
    pendingTaskCount += 1;
    try {
      return await pool.run(task, { name });
    } finally {
      pendingTaskCount -= 1;
    }
  }

  const warmUpTask: PlannerTask<number> = {
    input: warmUpMs,
    format: WARM_UP_FORMAT,
    ...shareLiveState(),
  };
  await Promise.all(
    Array.from({ length: threadCount }, () => pool.run(warmUpTask)),
  );

  return {
    planTrip: (query, format) => runTask('planTrip', query, format),
    refreshItinerary: (id, format) => runTask('refreshItinerary', id, format),
    prepareThreads,
    getPendingTaskCount: () => pendingTaskCount,
    close: () => pool.close(),
  };
}
