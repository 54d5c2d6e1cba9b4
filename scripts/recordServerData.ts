import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync } from 'node:fs';
import { dirname, resolve } from 'node:path';

/** Runs a script of the server that queries Bydgoszcz and writes JSON to its last argument, `outputPath`. */
export function recordServerData<Data>(
  scriptName: string,
  scriptArguments: string[],
  outputPath: string,
): Data {
  const { FEED_DATA_DIR } = process.env;
  if (!FEED_DATA_DIR) {
    throw new Error(
      'FEED_DATA_DIR must name the directory that holds bydgoszcz/',
    );
  }

  mkdirSync(dirname(outputPath), { recursive: true });
  execFileSync(
    'npm',
    [
      'run',
      '--silent',
      scriptName,
      '--',
      ...scriptArguments,
      resolve(outputPath),
    ],
    {
      cwd: 'server',
      stdio: 'inherit',
      env: { ...process.env, FEED_DATA_DIR: resolve(FEED_DATA_DIR) },
    },
  );
  return JSON.parse(readFileSync(outputPath, 'utf8'));
}
