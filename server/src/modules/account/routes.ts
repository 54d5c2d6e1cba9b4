import { Router } from 'express';
import { getRequestLanguage } from '../../http/requestLanguage.js';
import { getSession, requireSession } from '../auth/authentication.js';
import type { EmailCodeDependencies } from '../auth/emailCodes.js';
import { redeemCode } from '../auth/redeemCode.js';
import {
  codeRequestSchema,
  codeVerificationSchema,
  verificationHeadersSchema,
} from '../auth/schemas.js';
import { sendCode } from '../auth/sendCode.js';
import { changeEmail, getUser, updateUser } from './accountService.js';
import { deleteUser, isUserDeleted } from './deletion.js';
import { buildEmailChangeMail } from './emailChangeMail.js';
import {
  deletionStatusRequestSchema,
  settingsUpdateSchema,
  userUpdateSchema,
} from './schemas.js';
import { getSettings, updateSettings } from './settingsService.js';

export function createAccountRouter(
  dependencies: EmailCodeDependencies,
): Router {
  const { database, clock, mailer } = dependencies;
  const router = Router();
  const authenticate = requireSession(dependencies);

  router.get('/account', authenticate, async (request, response) => {
    response.json(await getUser(database, getSession(request).userId));
  });

  router.patch('/account', authenticate, async (request, response) => {
    const { userId } = getSession(request);
    const update = userUpdateSchema.parse(request.body);
    response.json(await updateUser(database, userId, update));
  });

  router.delete('/account', authenticate, async (request, response) => {
    await deleteUser(database, getSession(request).userId);
    response.status(204).end();
  });

  router.post('/account/deletion-status', async (request, response) => {
    const { userId } = deletionStatusRequestSchema.parse(request.body);
    response.json({ isDeleted: await isUserDeleted(database, userId) });
  });

  router.post(
    '/account/email/code',
    authenticate,
    async (request, response) => {
      const { userId } = getSession(request);
      const { email } = codeRequestSchema.parse(request.body);
      await sendCode(dependencies, {
        scope: { purpose: 'emailChange', email, userId },
        language: getRequestLanguage(request),
        ip: request.ip,
      });
      response.status(204).end();
    },
  );

  router.put('/account/email', authenticate, async (request, response) => {
    const { userId } = getSession(request);
    const { email, code } = codeVerificationSchema.parse(request.body);
    const headers = verificationHeadersSchema.parse(request.headers);
    const { user, previousEmail } = await redeemCode(
      dependencies,
      {
        scope: { purpose: 'emailChange', email, userId },
        code,
        idempotencyKey: headers['idempotency-key'],
        ip: request.ip,
      },
      transaction => changeEmail(transaction, userId, email),
    );

    if (previousEmail !== email) {
      // The previous mailbox may no longer exist. The mailer logs a failure.
      const language = getRequestLanguage(request);
      await Promise.allSettled([
        mailer.sendMail(buildEmailChangeMail(previousEmail, language)),
      ]);
    }
    response.json(user);
  });

  router.get('/account/settings', authenticate, async (request, response) => {
    response.json(await getSettings(database, getSession(request)));
  });

  router.patch('/account/settings', authenticate, async (request, response) => {
    const session = getSession(request);
    const update = settingsUpdateSchema.parse(request.body);
    response.json(
      await updateSettings(database, session, update, clock.getCurrentTime()),
    );
  });

  return router;
}
