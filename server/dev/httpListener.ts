import type { RequestListener } from 'node:http';
import { startListener } from '../src/http/drainableListener.js';

export const LOOPBACK_HOST = '127.0.0.1';

export interface HttpListener {
  baseUrl: string;
  close(): Promise<void>;
}

/** Serves `handler`, by default on a free loopback port. */
export async function startHttpListener(
  handler: RequestListener,
  port = 0,
  host = LOOPBACK_HOST,
): Promise<HttpListener> {
  const listener = await startListener(handler, port, host);
  return {
    baseUrl: `http://${host}:${listener.port}`,
    close: listener.drainConnections,
  };
}
