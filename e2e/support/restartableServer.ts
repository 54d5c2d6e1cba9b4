import { execFile } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { promisify } from 'node:util';
import type { Page } from '@playwright/test';
import axios from 'axios';
import { spawnTestServer } from '../../scripts/spawnTestServer';
import { CONTROL_PORT, PREVIEW_PORT } from './addresses';
import { START_TIME } from './clock';
import type { Device } from './Device';
import { openSignIn, requestCode } from './signIn';

const EMAIL = 'rider@example.org';
const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@localhost:5432';

const apiPort = CONTROL_PORT + 1;
const controlPort = CONTROL_PORT + 2;
const apiUrl = `http://127.0.0.1:${apiPort}`;

/** Signs in on the device. Returns an API client that shares its session. */
async function signIn(page: Page, device: Device) {
  const verification = page.waitForResponse(`${apiUrl}/auth/verify`);
  await openSignIn(device);
  await requestCode(device, EMAIL);
  await device.app
    .getByRole('textbox', { name: '6-digit code' })
    .fill(await device.readSignInCode(EMAIL));

  const { token } = await (await verification).json();
  return axios.create({
    baseURL: apiUrl,
    headers: { Authorization: `Bearer ${token}` },
  });
}

/** Starts a second server with its own database, because Playwright cannot restart its webServer. */
export async function startRestartableServer(settings = {}) {
  const environment = {
    ...settings,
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

  /** Runs a module of server/src/cli on this server's database, and returns its output. */
  async function runCommand(moduleName: string, commandArguments: string[]) {
    const databaseUrl = new URL(
      process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL,
    );
    databaseUrl.pathname = `rivelac_e2e_${environment.E2E_RUN_ID}`;

    const { stdout } = await promisify(execFile)(
      process.execPath,
      ['--import', 'tsx', `src/cli/${moduleName}.ts`, ...commandArguments],
      {
        cwd: 'server',
        env: { ...process.env, DATABASE_URL: databaseUrl.href },
      },
    );
    return stdout;
  }

  return {
    apiUrl,
    signIn,
    runCommand,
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
