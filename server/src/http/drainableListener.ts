import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import { bindServer } from './bindServer.js';

const DRAIN_TIMEOUT_MS = 20_000;
const IDLE_CHECK_INTERVAL_MS = 100;
/** Longer than the 60 s for which common load balancers reuse an idle connection. */
const KEEP_ALIVE_TIMEOUT_MS = 65_000;
const REQUEST_TIMEOUT_MS = 30_000;

export interface DrainableListener {
  port: number;
  /** Stops accepting connections and resolves once every request in progress has its response. */
  drainConnections(): Promise<void>;
}

export async function startListener(
  handler: RequestListener,
  port: number,
  host: string | undefined,
): Promise<DrainableListener> {
  const server = createServer(
    {
      keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS,
      requestTimeout: REQUEST_TIMEOUT_MS,
    },
    handler,
  );

  async function drainConnections(): Promise<void> {
    server.prependListener('request', (_request, response) =>
      response.setHeader('Connection', 'close'),
    );
    const idleTimer = setInterval(
      () => server.closeIdleConnections(),
      IDLE_CHECK_INTERVAL_MS,
    );
    const deadlineTimer = setTimeout(
      () => server.closeAllConnections(),
      DRAIN_TIMEOUT_MS,
    );

    await once(server.close(), 'close');
    clearInterval(idleTimer);
    clearTimeout(deadlineTimer);
  }

  return { port: await bindServer(server, port, host), drainConnections };
}
