import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { onTestFinished } from 'vitest';

/** Returns the path of a file that is deleted when the current test ends. */
export async function writeTemporaryFile(
  fileName: string,
  content: string | Uint8Array,
) {
  const directory = await mkdtemp(join(tmpdir(), 'rivelac-test-'));
  onTestFinished(() => rm(directory, { recursive: true }));

  const filePath = join(directory, fileName);
  await writeFile(filePath, content);
  return filePath;
}
