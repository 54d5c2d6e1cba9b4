import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import { spawnTestServer } from '../../scripts/spawnTestServer';

export interface RealServer {
  apiUrl: string;
  createReceipt(
    orderId: string,
    productId: string,
    qty: number,
  ): Promise<string>;
  createSession(): Promise<{ token: string; userId: string }>;
  stop(): Promise<unknown>;
}

async function findFreePorts(portCount: number): Promise<number[]> {
  const listeners = Array.from({ length: portCount }, () =>
    createServer().listen(0, '127.0.0.1'),
  );
  await Promise.all(listeners.map(listener => once(listener, 'listening')));

  const ports = listeners.map(
    listener => (listener.address() as AddressInfo).port,
  );
  listeners.forEach(listener => listener.close());
  return ports;
}

function postJson(url: string, body: object): Promise<Response> {
  return fetch(url, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(body),
  });
}

/** Starts the server of the end-to-end tests, with a temporary PostgreSQL database. */
export async function startRealServer(): Promise<RealServer> {
  const [apiPort, controlPort] = await findFreePorts(2);
  const apiUrl = `http://127.0.0.1:${apiPort}`;
  const controlUrl = `http://127.0.0.1:${controlPort}`;

  const serverProcess = await spawnTestServer(apiPort, controlPort);

  return {
    apiUrl,
    async createReceipt(orderId, productId, qty) {
      const response = await postJson(`${controlUrl}/receipts`, {
        orderId,
        productId,
        qty,
      });
      return (await response.json()).receipt;
    },
    async createSession() {
      const email = `rider-${randomUUID()}@example.org`;
      await postJson(`${apiUrl}/auth/code`, { email });

      const inbox = await fetch(`${controlUrl}/mail?to=${email}`);
      const [code] = (await inbox.json()).messages[0].text.match(/\b\d{6}\b/);

      const response = await postJson(`${apiUrl}/auth/verify`, { email, code });
      const { token, user } = await response.json();
      return { token, userId: user.id };
    },
    stop() {
      serverProcess.kill();
      return once(serverProcess, 'exit');
    },
  };
}
