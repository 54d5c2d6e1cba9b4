import { constants, gzipSync } from 'node:zlib';
import type { Response } from 'express';

export const GZIP_OPTIONS = { level: constants.Z_BEST_SPEED };

/** A response body that a worker thread has serialized. */
export interface JsonBody {
  bytes: Uint8Array;
  isGzipped: boolean;
}

export function encodeJsonBody(value: object, isGzipped: boolean): JsonBody {
  const json = Buffer.from(JSON.stringify(value));
  return { bytes: isGzipped ? gzipSync(json, GZIP_OPTIONS) : json, isGzipped };
}

export function sendJsonBody(
  response: Response,
  { bytes, isGzipped }: JsonBody,
): void {
  if (isGzipped) {
    response.set('Content-Encoding', 'gzip');
  }
  response.type('application/json; charset=utf-8').send(bytes);
}
