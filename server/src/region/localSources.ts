import { createWriteStream, existsSync } from 'node:fs';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { basename, join, resolve } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { streamDownload, type DownloadLimits } from '../utils/download.js';
import type { RequestHeader } from '../utils/requestHeaders.js';
import { getErrorMessage, InputError } from '../InputError.js';

const SOURCE_DOWNLOAD_LIMITS: DownloadLimits = {
  timeoutMs: 15 * 60_000,
  maxBytes: 1024 ** 3,
};

export function isUrlSource(source: string): boolean {
  return /^https?:\/\//i.test(source) && URL.canParse(source);
}

/** Returns a URL unchanged, or the absolute path of an existing file. `label` starts the error message. */
export function resolveSource(
  source: string,
  baseDirectory: string,
  label: string,
): string {
  if (isUrlSource(source)) {
    return source;
  }

  const path = resolve(baseDirectory, source);
  if (!existsSync(path)) {
    throw new InputError(
      `${label}: "${source}" is not a valid http(s) URL, and ${path} does not exist`,
    );
  }
  return path;
}

async function downloadFile(
  url: string,
  outputPath: string,
  requestHeaders?: RequestHeader[],
): Promise<void> {
  try {
    await pipeline(
      streamDownload(url, { ...SOURCE_DOWNLOAD_LIMITS, requestHeaders }),
      createWriteStream(outputPath),
    );
  } catch (error) {
    throw new InputError(`${outputPath}: ${getErrorMessage(error)}`);
  }
}

/** Calls `readPath` with a local path. A URL is downloaded to a file that exists until the call ends. */
export async function readSource<Result>(
  source: string,
  readPath: (localPath: string) => Promise<Result>,
  requestHeaders?: RequestHeader[],
): Promise<Result> {
  if (!isUrlSource(source)) {
    return readPath(source);
  }

  const { origin, pathname } = new URL(source);
  const temporaryDirectory = await mkdtemp(join(tmpdir(), 'rivelac-source-'));
  const localPath = join(temporaryDirectory, basename(pathname) || 'download');

  try {
    await downloadFile(source, localPath, requestHeaders);
    return await readPath(localPath);
  } catch (error) {
    // The message names the URL, without its query string, which may contain an API key.
    throw error instanceof InputError
      ? new InputError(error.message.replace(localPath, `${origin}${pathname}`))
      : error;
  } finally {
    await rm(temporaryDirectory, { recursive: true });
  }
}
