import { getErrorMessage } from '../InputError.js';

export interface DownloadLimits {
  timeoutMs: number;
  maxBytes: number;
}

function describeFetchError(error: unknown, timeoutMs: number): string {
  if (error instanceof DOMException && error.name === 'TimeoutError') {
    return `no complete response within ${timeoutMs} ms`;
  }
  // fetch reports every network failure as "fetch failed", with the reason in `cause`.
  return getErrorMessage(
    error instanceof Error && error.cause ? error.cause : error,
  );
}

/** fetch refuses the same URLs, but quotes them in its error message. */
function assertFetchableUrl(url: string): void {
  const parsedUrl = URL.parse(url);
  if (!parsedUrl || parsedUrl.username || parsedUrl.password) {
    throw new Error(
      'the URL must be absolute, without a user name or password',
    );
  }
}

/** Streams the body of a GET request. Error messages omit the URL, which may contain an API key. */
export async function* streamDownload(
  url: string,
  { timeoutMs, maxBytes }: DownloadLimits,
): AsyncGenerator<Uint8Array> {
  assertFetchableUrl(url);

  try {
    const response = await fetch(url, {
      signal: AbortSignal.timeout(timeoutMs),
    });
    if (!response.ok) {
      await response.body?.cancel();
      throw new Error(`HTTP status ${response.status}`);
    }

    let byteCount = 0;
    for await (const chunk of response.body ?? []) {
      byteCount += chunk.length;
      if (byteCount > maxBytes) {
        throw new Error(`response exceeds the limit of ${maxBytes} bytes`);
      }
      yield chunk;
    }
  } catch (error) {
    throw new Error(describeFetchError(error, timeoutMs), { cause: error });
  }
}
