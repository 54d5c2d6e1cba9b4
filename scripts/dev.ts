// Starts the development server, then Metro, and stops both when either exits.
import {
  spawn,
  type ChildProcess,
  type SpawnOptions,
} from 'node:child_process';
import { existsSync } from 'node:fs';
import {
  DEFAULT_API_PORT,
  DEFAULT_CONTROL_PORT,
  DEFAULT_PREVIEW_PORT,
} from '../dev/ports';
import { METRO_ENVIRONMENT } from './metro';
import { runScript } from './runScript';
import { waitForServer } from './waitForServer';

const {
  DEV_HOST,
  PORT: apiPort = DEFAULT_API_PORT,
  DEV_CONTROL_PORT: controlPort = DEFAULT_CONTROL_PORT,
  PREVIEW_PORT: previewPort = DEFAULT_PREVIEW_PORT,
} = process.env;
const host = DEV_HOST ?? 'localhost';
const children: ChildProcess[] = [];

function stopChildren(): void {
  children.filter(child => !child.killed).forEach(child => child.kill());
}

function startNodeProcess(args: string[], options: SpawnOptions): ChildProcess {
  const child = spawn(process.execPath, args, {
    ...options,
    stdio: ['ignore', 'inherit', 'inherit'],
  });

  child.on('exit', exitCode => {
    process.exitCode ||= exitCode ?? 0;
    stopChildren();
  });
  children.push(child);
  return child;
}

function startMetro(): ChildProcess {
  const hostOption = DEV_HOST ? '--lan' : '--localhost';

  return startNodeProcess(
    [
      require.resolve('expo/bin/cli'),
      'start',
      hostOption,
      '--port',
      previewPort,
    ],
    {
      env: { ...process.env, ...METRO_ENVIRONMENT },
    },
  );
}

function getPreviewUrl(): string {
  const url = `http://${host}:${previewPort}/`;
  const hasDefaultPorts =
    apiPort === DEFAULT_API_PORT && controlPort === DEFAULT_CONTROL_PORT;

  return hasDefaultPorts
    ? url
    : `${url}?${new URLSearchParams({ apiPort, controlPort })}`;
}

runScript(async () => {
  if (!existsSync('server/node_modules')) {
    throw new Error(
      "The server's packages are missing. Run: npm ci --prefix server",
    );
  }
  process.on('SIGINT', stopChildren).on('SIGTERM', stopChildren);

  // Metro starts second, so that a failure of the server is the only message shown.
  const server = startNodeProcess(['--import', 'tsx', 'dev/main.ts'], {
    cwd: 'server',
  });
  if (!(await waitForServer(server, `http://${host}:${controlPort}/feeds`))) {
    return;
  }

  if (await waitForServer(startMetro(), getPreviewUrl())) {
    console.log(`\nPreview: ${getPreviewUrl()}\n`);
  }
});
