import { spawn, type ChildProcess } from 'node:child_process';
import { waitForServer } from './waitForServer';

/** Starts server/dev/e2e.ts, which has a temporary PostgreSQL database, and waits until it is ready. */
export async function spawnTestServer(
  apiPort: number,
  controlPort: number,
  environment: Record<string, string> = {},
): Promise<ChildProcess> {
  const serverProcess = spawn(
    process.execPath,
    ['--import', 'tsx', 'dev/e2e.ts'],
    {
      cwd: 'server',
      env: {
        ...process.env,
        ...environment,
        PORT: `${apiPort}`,
        DEV_CONTROL_PORT: `${controlPort}`,
      },
      stdio: ['ignore', 'ignore', 'inherit'],
    },
  );

  const readinessUrl = `http://127.0.0.1:${controlPort}/feeds`;
  if (!(await waitForServer(serverProcess, readinessUrl))) {
    throw new Error(
      `server/dev/e2e.ts exited with code ${serverProcess.exitCode}`,
    );
  }
  return serverProcess;
}
