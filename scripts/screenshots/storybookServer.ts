import { spawn } from 'node:child_process';
import { waitForServer } from '../waitForServer';

const PORT = 6007;

/** Starts a Storybook that stops when this process exits, and returns its URL. */
export async function startStorybook(): Promise<string> {
  const url = `http://127.0.0.1:${PORT}`;
  const child = spawn(
    'npm',
    [
      'run',
      '--silent',
      'storybook',
      '--',
      '--ci',
      '--quiet',
      '--exact-port',
      `--port=${PORT}`,
    ],
    {
      detached: true,
      stdio: ['ignore', 'ignore', 'inherit'],
    },
  );
  child.unref();

  process.on('SIGINT', () => process.exit(1));
  process.on('exit', () => {
    if (child.pid && child.exitCode === null) {
      // The negative id signals npm's whole process group.
      process.kill(-child.pid);
    }
  });

  if (!(await waitForServer(child, `${url}/index.json`))) {
    throw new Error(`Storybook exited with code ${child.exitCode}`);
  }
  return url;
}

export async function fetchStoryIds(storybookUrl: string): Promise<string[]> {
  const response = await fetch(`${storybookUrl}/index.json`);

  if (!response.ok) {
    throw new Error(
      `Storybook could not index the stories: ${await response.text()}`,
    );
  }
  return Object.keys((await response.json()).entries);
}
