import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { onTestFinished } from 'vitest';

/** Creates a directory and deletes it after the current test, or in the hook that `registerCleanup` adds. */
export function createTemporaryDirectory(
  registerCleanup: (cleanup: () => void) => void = onTestFinished,
) {
  const directory = mkdtempSync(join(tmpdir(), 'rivelac-test-'));
  registerCleanup(() => rmSync(directory, { recursive: true }));
  return directory;
}
