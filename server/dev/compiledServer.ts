import { spawn, type ChildProcessByStdio } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import type { Readable } from 'node:stream';
import { fileURLToPath } from 'node:url';
import { LOOPBACK_HOST } from './httpListener.js';

export interface ServerProcess {
  baseUrl: string;
  processId: number;
  /** Sends `signal` and resolves to the exit code. */
  stopProcess(signal?: NodeJS.Signals): Promise<number | null>;
}

/** Runs a module of the production build, such as `cli/import.js`. `npm run build` must have run. */
export function spawnCompiledModule(
  modulePath: string,
  args: string[],
  environment: NodeJS.ProcessEnv,
): ChildProcessByStdio<null, Readable, Readable> {
  const path = fileURLToPath(new URL(`../dist/${modulePath}`, import.meta.url));
  return spawn(process.execPath, [path, ...args], {
    env: { NODE_ENV: 'production', ...environment },
    stdio: ['ignore', 'pipe', 'pipe'],
  });
}

export async function readListeningPort(output: Readable): Promise<number> {
  for await (const line of createInterface(output)) {
    const { msg, port } = JSON.parse(line);
    if (msg === 'listening') {
      return port;
    }
  }
  throw new Error('The server exited before it listened');
}

/** Starts the production entry as `npm start` does, on a free loopback port. */
export async function startServerProcess(
  environment: NodeJS.ProcessEnv,
): Promise<ServerProcess> {
  const child = spawnCompiledModule('main.js', [], {
    ...environment,
    NODE_OPTIONS: `--max-old-space-size=1024 ${environment.NODE_OPTIONS ?? ''}`,
    LISTEN_HOST: LOOPBACK_HOST,
    PORT: '0',
  });
  const exit = once(child, 'exit');
  child.stderr.pipe(process.stderr);

  const port = await readListeningPort(child.stdout);
  child.stdout.resume();

  return {
    baseUrl: `http://${LOOPBACK_HOST}:${port}`,
    processId: Number(child.pid),
    async stopProcess(signal = 'SIGTERM') {
      child.kill(signal);
      const [exitCode] = await exit;
      return exitCode;
    },
  };
}
