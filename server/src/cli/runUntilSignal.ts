import { runCommand } from './runCommand.js';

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
      for (const cleanup of cleanups.toReversed()) {
        await cleanup();
      }
    }
  });

  // A signal during startup leaves `start` pending.
  process.exit();
}
