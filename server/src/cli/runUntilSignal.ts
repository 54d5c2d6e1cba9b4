import { runCommand } from './runCommand.js';

/** Longer than the draining of requests. A cleanup may wait for a database that is frozen. */
const SHUTDOWN_TIMEOUT_MS = 25_000;

type Cleanup = () => Promise<void>;

export type RegisterCleanup = (cleanup: Cleanup) => void;

function waitForSignal(): Promise<unknown> {
  // The listeners stay registered, because npm forwards a signal that the terminal also sends.
  return new Promise(resolve =>
    process.on('SIGINT', resolve).on('SIGTERM', resolve),
  );
}

/** Runs `start`. On SIGINT, SIGTERM or an error, runs its cleanups in reverse order and exits. */
export async function runUntilSignal(
  start: (registerCleanup: RegisterCleanup) => Promise<void>,
): Promise<never> {
  const cleanups: Cleanup[] = [];
  const signal = waitForSignal();

  await runCommand(async () => {
    try {
      await Promise.race([start(cleanup => cleanups.push(cleanup)), signal]);
      await signal;
    } finally {
      setTimeout(() => process.exit(1), SHUTDOWN_TIMEOUT_MS);
      for (const cleanup of cleanups.toReversed()) {
        await cleanup();
      }
    }
  });

  // A signal during startup leaves `start` pending.
  process.exit();
}
