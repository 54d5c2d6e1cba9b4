import { resolve } from 'node:path';
import { InputError } from '../src/InputError.js';

/** Absolute path of a file in the directory of real feeds that tests and benchmarks read. */
export function getFeedDataPath(relativePath: string): string {
  const directory = process.env.FEED_DATA_DIR;
  if (!directory) {
    throw new InputError(
      'FEED_DATA_DIR must name the directory of real feeds; see docs/testing.md',
    );
  }
  return resolve(process.env.INIT_CWD ?? '.', directory, relativePath);
}
