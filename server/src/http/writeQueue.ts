import { finished } from 'node:stream';
import type { RequestHandler } from 'express';
import { getOrCreate } from '../utils/collections.js';
import { getBearerToken } from './bearerToken.js';

const MAX_RUNNING_WRITES_PER_SESSION = 3;

/**
 * Runs a session's writes a few at a time. Each holds a database connection while it waits for its
 * user's row lock, so the writes of one locked user could otherwise occupy the whole pool.
 */
export function createWriteQueue(): RequestHandler {
  // The first entries of a queue are running, and the others wait.
  const queuesByToken = new Map<string, (() => void)[]>();

  return (request, response, next) => {
    const token = getBearerToken(request);
    if (!token || request.method === 'GET') {
      next();
      return;
    }

    const startWrite = (): void => next();
    const queue = getOrCreate(queuesByToken, token, () => []);
    queue.push(startWrite);

    finished(response, () => {
      const index = queue.indexOf(startWrite);
      queue.splice(index, 1);
      if (queue.length === 0) {
        queuesByToken.delete(token);
      } else if (index < MAX_RUNNING_WRITES_PER_SESSION) {
        queue.at(MAX_RUNNING_WRITES_PER_SESSION - 1)?.();
      }
    });

    if (queue.length <= MAX_RUNNING_WRITES_PER_SESSION) {
      startWrite();
    }
  };
}
