import { fileURLToPath } from 'node:url';

/** Generated development files. Git ignores this directory. */
export const OUTPUT_DIRECTORY = fileURLToPath(
  new URL('../.output', import.meta.url),
);
