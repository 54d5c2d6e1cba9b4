import { Router } from 'express';
import type { Transaction } from '../../db/database.js';
import { getRequestLanguage } from '../../http/requestLanguage.js';
import { upsertUser } from '../account/accountService.js';
import {
  getSession,
  requireCurrentOrEndedSession,
  requireSession,
} from './authentication.js';
import type { EmailCodeDependencies } from './emailCodes.js';
import { redeemCode } from './redeemCode.js';
import {
  codeRequestSchema,
  codeVerificationSchema,
  verificationHeadersSchema,
  type SignInResult,
} from './schemas.js';
import { sendCode } from './sendCode.js';
import {
  createSession,
  deleteExcessSessions,
  deleteSession,
  endOtherSessions,
} from './sessions.js';

async function signInUser(
  transaction: Transaction,
  email: string,
  now: Date,
): Promise<SignInResult> {
  const user = await upsertUser(transaction, email, now);
  await deleteExcessSessions(transaction, user.id);
  return { token: await createSession(transaction, user.id, now), user };
}

export function createAuthRouter(dependencies: EmailCodeDependencies): Router {
  const { database, clock } = dependencies;
  const router = Router();
  const authenticate = requireSession(dependencies);

  router.post('/auth/code', async (request, response) => {
    const { email } = codeRequestSchema.parse(request.body);
    await sendCode(dependencies, {
      scope: { purpose: 'signIn', email },
      language: getRequestLanguage(request),
      ip: request.ip,
    });
    response.status(204).end();
  });

  router.post('/auth/verify', async (request, response) => {
    const { email, code } = codeVerificationSchema.parse(request.body);
    const headers = verificationHeadersSchema.parse(request.headers);
    const result = await redeemCode(
      dependencies,
      {
        scope: { purpose: 'signIn', email },
        code,
        idempotencyKey: headers['idempotency-key'],
        ip: request.ip,
      },
      transaction => signInUser(transaction, email, clock.getCurrentTime()),
    );
    response.json(result);
  });

  router.delete(
    '/auth/session',
    requireCurrentOrEndedSession(dependencies),
    async (request, response) => {
      await deleteSession(database, getSession(request).id);
      response.status(204).end();
    },
  );

  router.delete(
    '/auth/other-sessions',
    authenticate,
    async (request, response) => {
      await endOtherSessions(
        database,
        getSession(request),
        clock.getCurrentTime(),
      );
      response.status(204).end();
    },
  );

  return router;
}
