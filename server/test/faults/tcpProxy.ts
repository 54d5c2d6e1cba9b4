import { connect, createServer, type Socket } from 'node:net';
import { pipeline } from 'node:stream';
import { onTestFinished } from 'vitest';
import { LOOPBACK_HOST } from '../../dev/httpListener.js';
import { bindServer } from '../../src/http/bindServer.js';

/** Forwards a loopback port to `targetUrl`, so that a test can take a service down without stopping it. */
export async function startTcpProxy(targetUrl: string, defaultPort: number) {
  const url = new URL(targetUrl);
  const target = { host: url.hostname, port: Number(url.port || defaultPort) };
  const sockets: Socket[] = [];
  const server = createServer(socket => {
    sockets.push(socket);
    pipeline(socket, connect(target), socket, () => {});
  });

  function stopService() {
    server.close();
    sockets.forEach(socket => socket.destroy());
  }
  onTestFinished(stopService);

  const port = await bindServer(server, 0, LOOPBACK_HOST);
  url.host = `${LOOPBACK_HOST}:${port}`;
  return {
    url: url.href,
    stopService,
    restartService: () => bindServer(server, port, LOOPBACK_HOST),
  };
}
