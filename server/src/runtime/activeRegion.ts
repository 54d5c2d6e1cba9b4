import { loadNewDataset } from '../dataset/datasetStorage.js';
import type { Database } from '../db/database.js';
import { HttpProblem } from '../http/problem.js';
import type { HeldMessageStore } from '../live/heldMessages.js';
import {
  startRegionRuntime,
  type RegionRuntime,
  type RuntimeDependencies,
} from './regionRuntime.js';

const RETRY_AFTER_SECONDS = 10;

/** Holds the runtime of the active dataset and replaces it after an import. */
export interface ActiveRegion {
  findRuntime(): RegionRuntime | undefined;
  /** Throws a 503 problem until a dataset is loaded. */
  getRuntime(): RegionRuntime;
  /** Must not be called again before it settles. */
  loadActiveDataset(): Promise<void>;
}

export function createActiveRegion(
  database: Database,
  heldMessages: HeldMessageStore,
  dependencies: RuntimeDependencies,
): ActiveRegion {
  let runtime: RegionRuntime | undefined;

  function getRuntime(): RegionRuntime {
    if (!runtime) {
      throw new HttpProblem(
        503,
        'dataset_unavailable',
        'No dataset is loaded. Run `npm run import`.',
        RETRY_AFTER_SECONDS,
      );
    }
    return runtime;
  }

  async function loadActiveDataset(): Promise<void> {
    const previous = runtime;
    const stored = await loadNewDataset(database, previous?.id);
    if (!stored) {
      return;
    }

    const messages = previous ? [] : await heldMessages.loadMessages();
    const next = await startRegionRuntime(stored, dependencies);
    for (const [feedKey, message] of messages) {
      next.liveFeeds.messagePollersByFeedKey
        .get(feedKey)
        ?.restoreMessage(message);
    }

    const firstPoll = next.liveFeeds.startPolling(previous?.liveFeeds);
    if (previous) {
      // The previous runtime serves until the next one has live data. At startup nothing waits for a feed.
      await firstPoll;
    }

    runtime = next;
    dependencies.logger.info({ datasetId: stored.id }, 'dataset loaded');
    await previous?.close();
  }

  return { findRuntime: () => runtime, getRuntime, loadActiveDataset };
}
