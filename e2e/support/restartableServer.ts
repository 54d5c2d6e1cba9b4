import { spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { waitForServer } from '../../scripts/waitForServer';
import { CONTROL_PORT, PREVIEW_PORT } from './addresses';

const apiPort = CONTROL_PORT + 1;
const controlPort = CONTROL_PORT + 2;

async function spawnServer(runId: string) {
  const serverProcess = spawn(
    process.execPath,
    ['--import', 'tsx', 'dev/e2e.ts'],
    {
      cwd: 'server',
      env: {
        ...process.env,
        E2E_RUN_ID: runId,
        PORT: `${apiPort}`,
        DEV_CONTROL_PORT: `${controlPort}`,
        PREVIEW_PORT,
      },
      stdio: ['ignore', 'ignore', 'inherit'],
    },
  );

  if (
    !(await waitForServer(
      serverProcess,
      `http://127.0.0.1:${controlPort}/feeds`,
    ))
  ) {
    throw new Error(
      `server/dev/e2e.ts exited with code ${serverProcess.exitCode}`,
    );
  }
  return serverProcess;
}

/** Starts a second server with its own database, because Playwright cannot restart its webServer. */
export async function startRestartableServer() {
  const runId = randomBytes(6).toString('hex');
  let serverProcess = await spawnServer(runId);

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
      serverProcess = await spawnServer(runId);
    },
    stop: () => stopProcess('SIGTERM'),
  };
}
