import { eq } from 'drizzle-orm';
import type { Request, RequestHandler } from 'express';
import type { Clock } from '../../clock.js';
import type { Database, Transaction } from '../../db/database.js';
import { users } from '../../db/schema/users.js';
import { getBearerToken } from '../../http/bearerToken.js';
import { HttpProblem } from '../../http/problem.js';
import { extendSession, findSession, type Session } from './sessions.js';

declare module 'express-serve-static-core' {
  interface Request {
    session?: Session;
  }
}

export interface SessionDependencies {
  database: Database;
  clock: Clock;
}

export function createUnauthenticatedProblem(): HttpProblem {
  return new HttpProblem(
    401,
    'unauthenticated',
    'The Authorization header must hold the bearer token of a current session',
  );
}

/** Route middleware that responds with 401 unless the request has a current session. */
export function requireSession(
  { database, clock }: SessionDependencies,
  { isEndedAllowed = false } = {},
): RequestHandler {
  return async (request, response, next) => {
    const now = clock.getCurrentTime();
    const token = getBearerToken(request);
    const session = token && (await findSession(database, token, now));
    if (!session || (session.endedAt && !isEndedAllowed)) {
      response.set('WWW-Authenticate', 'Bearer');
      throw session
        ? new HttpProblem(
            401,
            'session_ended',
            "Another of the user's sessions ended this one",
          )
        : createUnauthenticatedProblem();
    }

    if (!session.endedAt) {
      await extendSession(database, session, now);
    }
    request.session = session;
    next();
  };
}

/** Also admits a session that another one ended, so that its device can report the activations that it made offline. */
export function requireCurrentOrEndedSession(
  dependencies: SessionDependencies,
): RequestHandler {
  return requireSession(dependencies, { isEndedAllowed: true });
}

export function getSession(request: Request): Session {
  if (!request.session) {
    throw new Error('getSession needs the requireSession middleware');
  }
  return request.session;
}

/**
 * Serializes a user's writes until `transaction` ends. Call it before taking any other lock.
 * Throws 401 if the account was deleted after the request was authenticated.
 */
export async function lockUser(
  transaction: Transaction,
  userId: string,
): Promise<void> {
  const [user] = await transaction
    .select({ id: users.id })
    .from(users)
    .where(eq(users.id, userId))
    .for('no key update');
  if (!user) {
    throw createUnauthenticatedProblem();
  }
}
