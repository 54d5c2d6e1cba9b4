import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { spawnTestServer } from '../../scripts/spawnTestServer';
import { CONTROL_PORT, PREVIEW_PORT } from './addresses';
import { START_TIME } from './clock';

const apiPort = CONTROL_PORT + 1;
const controlPort = CONTROL_PORT + 2;

/** Starts a second server with its own database, because Playwright cannot restart its webServer. */
export async function startRestartableServer() {
  const environment = {
    DEV_START_TIME: START_TIME,
    E2E_RUN_ID: randomBytes(6).toString('hex'),
    PREVIEW_PORT,
  };
  let serverProcess = await spawnTestServer(apiPort, controlPort, environment);

  async function stopProcess(signal: NodeJS.Signals) {
    if (serverProcess.kill(signal)) {
      await once(serverProcess, 'exit');
    }
  }

  return {
    apiUrl: `http://127.0.0.1:${apiPort}`,
    controlUrl: `http://127.0.0.1:${controlPort}`,
    /** Opens the preview on this server, with the app stopped. */
    previewPath: `/?stopped&apiPort=${apiPort}&controlPort=${controlPort}`,
    /** SIGKILL skips the cleanup that drops the database. */
    async restart() {
      await stopProcess('SIGKILL');
      serverProcess = await spawnTestServer(apiPort, controlPort, environment);
    },
    stop: () => stopProcess('SIGTERM'),
  };
}
