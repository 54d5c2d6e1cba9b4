/** A header for the requests to `origin`, whose value is in the environment variable `valueVariable`. */
export interface RequestHeader {
  origin: string;
  name: string;
  valueVariable: string;
}

/** fetch refuses an invalid value too, but quotes it in its error message. */
function readHeaderValue({ name, valueVariable }: RequestHeader): string {
  const value = process.env[valueVariable]?.trim() ?? '';
  if (!/^[\x20-\x7e]+$/.test(value)) {
    throw new Error(
      `the environment variable ${valueVariable} must hold the ${name} header, as one line of ASCII text`,
    );
  }
  return value;
}

/** The values of the headers whose origin is that of `url`, by name. */
export function resolveRequestHeaders(
  requestHeaders: RequestHeader[],
  url: URL,
): Record<string, string> {
  return Object.fromEntries(
    requestHeaders
      .filter(header => header.origin === url.origin)
      .map(header => [header.name, readHeaderValue(header)]),
  );
}
