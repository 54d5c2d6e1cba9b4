import { buffer } from 'node:stream/consumers';
import { LRUCache } from 'lru-cache';
import { startDownload, type DownloadLimits } from '../utils/download.js';
import type { RequestHeader } from '../utils/requestHeaders.js';

const LIVE_FEED_LIMITS: DownloadLimits = {
  timeoutMs: 10_000,
  maxBytes: 16 * 1024 ** 2,
};
/** Enough for the files of a GBFS system, whose discovery file may list new URLs each time. */
const MAX_CACHED_FILE_COUNT = 8;

interface CachedFile {
  etag: string;
  bytes: Buffer;
}

/** Downloads the files of one feed. A file whose ETag has not changed is not transferred again. */
export function createFeedDownloader(
  requestHeaders?: RequestHeader[],
): (url: string) => Promise<Buffer> {
  const filesByUrl = new LRUCache<string, CachedFile>({
    max: MAX_CACHED_FILE_COUNT,
  });

  return async url => {
    const cachedFile = filesByUrl.get(url);
    const { status, headers, body } = await startDownload(url, {
      ...LIVE_FEED_LIMITS,
      requestHeaders,
      conditionalHeaders: cachedFile && {
        'If-None-Match': cachedFile.etag,
        // By default fetch adds "no-cache", to which some servers never answer 304.
        'Cache-Control': 'max-age=0',
      },
    });
    if (cachedFile && status === 304) {
      return cachedFile.bytes;
    }

    const bytes = await buffer(body);
    const etag = headers.get('ETag');
    if (etag) {
      filesByUrl.set(url, { etag, bytes });
    }
    return bytes;
  };
}
