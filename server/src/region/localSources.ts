import { createWriteStream } from 'node:fs';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { basename, join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { streamDownload, type DownloadLimits } from '../download.js';
import { getErrorMessage, InputError } from '../InputError.js';

const SOURCE_DOWNLOAD_LIMITS: DownloadLimits = {
  timeoutMs: 15 * 60_000,
  maxBytes: 1024 ** 3,
};

export function isUrlSource(source: string): boolean {
  return /^https?:\/\//i.test(source);
}

async function downloadFile(url: string, outputPath: string): Promise<void> {
  try {
    await pipeline(
      streamDownload(url, SOURCE_DOWNLOAD_LIMITS),
      createWriteStream(outputPath),
    );
  } catch (error) {
    const { origin, pathname } = new URL(url);
    throw new InputError(`${origin}${pathname}: ${getErrorMessage(error)}`);
  }
}

/** Calls `readPath` with a local path. A URL is downloaded to a file that exists until the call ends. */
export async function readSource<Result>(
  source: string,
  readPath: (localPath: string) => Promise<Result>,
): Promise<Result> {
  if (!isUrlSource(source)) {
    return readPath(source);
  }

  const temporaryDirectory = await mkdtemp(join(tmpdir(), 'rivelac-source-'));
  try {
    const localPath = join(
      temporaryDirectory,
      basename(new URL(source).pathname) || 'download',
    );
    await downloadFile(source, localPath);
    return await readPath(localPath);
  } finally {
    await rm(temporaryDirectory, { recursive: true });
  }
}
