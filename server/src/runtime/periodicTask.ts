import { setTimeout } from 'node:timers/promises';
import type { Logger } from 'pino';
import { getDriverError } from '../db/errors.js';
import { getErrorMessage } from '../InputError.js';

interface PeriodicTask {
  name: string;
  intervalMs: number;
  runTask(): Promise<unknown>;
}

/** Runs `task` after every interval, never concurrently. Resolves once `signal` aborts and no run is in progress. */
export async function runPeriodically(
  { name, intervalMs, runTask }: PeriodicTask,
  logger: Logger,
  signal: AbortSignal,
): Promise<void> {
  const waitForNextRun = (): Promise<boolean> =>
    setTimeout(intervalMs, true, { signal }).catch(() => false);

  while (await waitForNextRun()) {
    try {
      await runTask();
    } catch (error) {
      logger.warn(
        { task: name, reason: getErrorMessage(getDriverError(error)) },
        'periodic task failed',
      );
    }
  }
}
