import { getErrorMessage } from '../InputError.js';
import { resolveRequestHeaders, type RequestHeader } from './requestHeaders.js';

const REDIRECT_STATUSES = [301, 302, 303, 307, 308];
const MAX_REDIRECT_COUNT = 20;
/** For status 429 without a usable Retry-After header. */
const DEFAULT_RETRY_AFTER_MS = 60_000;

export interface DownloadLimits {
  timeoutMs: number;
  maxBytes: number;
}

export interface DownloadOptions extends DownloadLimits {
  requestHeaders?: RequestHeader[];
  /** Makes the request conditional, so that the response may have status 304 and no body. */
  conditionalHeaders?: Record<string, string>;
}

export interface Download {
  status: number;
  headers: Headers;
  body: AsyncGenerator<Uint8Array>;
}

class HttpStatusError extends Error {
  constructor(
    status: number,
    readonly retryAfterMs: number,
  ) {
    super(`HTTP status ${status}`);
  }
}

/** The delay that a server asked for in the response that caused `error`; 0 without one. */
export function findRetryAfterMs(error: unknown): number {
  if (error instanceof HttpStatusError) {
    return error.retryAfterMs;
  }
  return error instanceof Error ? findRetryAfterMs(error.cause) : 0;
}

/** RFC 9110, section 10.2.3: Retry-After is a number of seconds or a date. */
function parseRetryAfterMs({ status, headers }: Response): number {
  const value = headers.get('Retry-After') ?? '';
  const delayMs = /^\d+$/.test(value)
    ? Number(value) * 1000
    : Date.parse(value) - Date.now();
  if (delayMs > 0) {
    return delayMs;
  }
  return status === 429 ? DEFAULT_RETRY_AFTER_MS : 0;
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

/** fetch refuses a URL with credentials too, but quotes it in its error message. */
function parseDownloadUrl(text: string, baseUrl?: URL): URL {
  const url = URL.parse(text, baseUrl?.href);
  if (!url || url.username || url.password) {
    throw new Error(
      'the URL must be absolute, without a user name or password',
    );
  }
  if (!/^https?:$/.test(url.protocol)) {
    throw new Error('the URL must start with http:// or https://');
  }
  return url;
}

/** Follows redirects itself, because fetch would forward a header such as X-Api-Key to any origin. */
async function fetchFinalResponse(
  firstUrl: string,
  { timeoutMs, requestHeaders = [], conditionalHeaders }: DownloadOptions,
): Promise<Response> {
  const signal = AbortSignal.timeout(timeoutMs);
  let url = parseDownloadUrl(firstUrl);

  for (let count = 0; count <= MAX_REDIRECT_COUNT; count++) {
    const response = await fetch(url, {
      signal,
      redirect: 'manual',
      headers: {
        ...conditionalHeaders,
        ...resolveRequestHeaders(requestHeaders, url),
      },
    });
    const location = response.headers.get('Location');
    if (!location || !REDIRECT_STATUSES.includes(response.status)) {
      return response;
    }
    await response.body?.cancel();
    url = parseDownloadUrl(location, url);
  }
  throw new Error(`more than ${MAX_REDIRECT_COUNT} redirects`);
}

async function* streamBody(
  response: Response,
  { timeoutMs, maxBytes }: DownloadLimits,
): AsyncGenerator<Uint8Array> {
  try {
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

/** Sends a GET request. Error messages omit the URL and the headers, which may contain an API key. */
export async function startDownload(
  url: string,
  options: DownloadOptions,
): Promise<Download> {
  const response = await fetchFinalResponse(url, options).catch(
    (error: unknown) => {
      throw new Error(describeFetchError(error, options.timeoutMs), {
        cause: error,
      });
    },
  );

  const { ok, status, headers } = response;
  if (!ok && !(status === 304 && options.conditionalHeaders)) {
    await response.body?.cancel();
    throw new HttpStatusError(status, parseRetryAfterMs(response));
  }
  return { status, headers, body: streamBody(response, options) };
}

export async function* streamDownload(
  url: string,
  options: DownloadOptions,
): AsyncGenerator<Uint8Array> {
  yield* (await startDownload(url, options)).body;
}
