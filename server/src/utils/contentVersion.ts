import { hash } from 'node:crypto';

const VERSION_LENGTH = 16;

/** A hash that a client sends back, so that the content that it holds is not sent again. */
export function computeVersion(content: object): string {
  return hash('sha256', JSON.stringify(content)).slice(0, VERSION_LENGTH);
}
