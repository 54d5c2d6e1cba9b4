import { resolve } from 'node:path';

/** Resolves `path` against the directory in which the user ran npm, which runs scripts in the package root. */
export function resolveUserPath(path: string): string {
  return resolve(process.env.INIT_CWD ?? '.', path);
}
