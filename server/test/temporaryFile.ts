import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { createTemporaryDirectory } from './temporaryDirectory.js';

/** Returns the path of a file that is deleted when the current test ends. */
export async function writeTemporaryFile(
  fileName: string,
  content: string | Uint8Array,
) {
  const filePath = join(createTemporaryDirectory(), fileName);
  await writeFile(filePath, content);
  return filePath;
}
