import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { Server } from 'node:net';
import { getErrorMessage, InputError } from '../src/InputError.js';

export const LOOPBACK_HOST = '127.0.0.1';

export interface HttpListener {
  baseUrl: string;
  close(): Promise<void>;
}

/** Returns the bound port. Port 0 selects a free one. */
export async function bindServer(
  server: Server,
  port = 0,
  host = LOOPBACK_HOST,
): Promise<number> {
  await once(server.listen(port, host), 'listening').catch((error: unknown) => {
    throw new InputError(
      `Cannot listen on ${host}:${port} (${getErrorMessage(error)}).`,
    );
  });

  const address = server.address();
  if (address === null || typeof address === 'string') {
    throw new Error(`Expected a TCP address, got ${address}`);
  }
  return address.port;
}

export async function startHttpListener(
  handler: RequestListener,
  port = 0,
  host = LOOPBACK_HOST,
): Promise<HttpListener> {
  const server = createServer(handler);
  const boundPort = await bindServer(server, port, host);

  return {
    baseUrl: `http://${host}:${boundPort}`,
    async close() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}
