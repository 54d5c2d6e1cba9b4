import { once } from 'node:events';
import type { Server } from 'node:net';
import { getErrorMessage, InputError } from '../InputError.js';

/** Listens and returns the bound port. Port 0 selects a free one; no `host` means every interface. */
export async function bindServer(
  server: Server,
  port: number,
  host: string | undefined,
): Promise<number> {
  await once(server.listen(port, host), 'listening').catch((error: unknown) => {
    throw new InputError(
      `Cannot listen on port ${port} (${getErrorMessage(error)}).`,
    );
  });

  const address = server.address();
  if (address === null || typeof address === 'string') {
    throw new Error(`Expected a TCP address, got ${address}`);
  }
  return address.port;
}
