import type { ChildProcess } from 'node:child_process';
import { setTimeout as delay } from 'node:timers/promises';

const POLL_INTERVAL_MS = 250;

/** Resolves to true once `url` responds, or to false if `server` exits first. */
export async function waitForServer(
  server: ChildProcess,
  url: string,
): Promise<boolean> {
  while (server.exitCode === null && server.signalCode === null) {
    const response = await fetch(url, { method: 'HEAD' }).catch(() => null);
    if (response) {
      return true;
    }
    await delay(POLL_INTERVAL_MS);
  }
  return false;
}
