import cors from 'cors';
import express, { type Express } from 'express';
import { LOOPBACK_HOST } from './httpListener.js';

/** Lets the browser preview at `host`:`previewPort` call `app`. Phones do not apply CORS. */
export function allowPreviewOrigin(
  app: Express,
  host: string,
  previewPort: number,
): Express {
  const origin = ['localhost', LOOPBACK_HOST, host].map(
    hostName => `http://${hostName}:${previewPort}`,
  );

  return express().use(
    cors({ origin, exposedHeaders: ['Date', 'ETag', 'Retry-After'] }),
    app,
  );
}
