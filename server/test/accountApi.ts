import { randomUUID } from 'node:crypto';
import type { Database } from '../src/db/database.js';
import type { Mail } from '../src/mail/mailer.js';
import { createAccountRouter } from '../src/modules/account/routes.js';
import { createAuthRouter } from '../src/modules/auth/routes.js';
import type { CodeLimits } from '../src/modules/auth/throttle.js';
import { createFakeClock } from './fakeClock.js';
import { createTestClient } from './testClient.js';

const DEFAULT_EMAIL = 'rider@example.org';

/** The sign-in and account routes. Each call has its own authSecret, hence its own codes and throttles. */
export function createAccountApi(
  database: Database,
  codeLimits: Partial<CodeLimits> = {},
  mailTimeoutMs?: number,
) {
  const sentMails: Mail[] = [];
  const dependencies = {
    database,
    clock: createFakeClock(),
    authSecret: randomUUID(),
    codeLimits: {
      perAddressPerHour: 5,
      perAddressPerDay: 15,
      perIpPerHour: 100,
      ...codeLimits,
    },
    mailTimeoutMs,
    mailer: {
      async sendMail(mail: Mail) {
        sentMails.push(mail);
      },
    },
  };
  const client = createTestClient(
    createAuthRouter(dependencies),
    createAccountRouter(dependencies),
  );

  const requestCode = (email = DEFAULT_EMAIL) =>
    client.post('/auth/code').send({ email });
  const verifyCode = (code: string, email = DEFAULT_EMAIL) =>
    client.post('/auth/verify').send({ email, code });
  const getLatestCode = () => extractCode(sentMails[sentMails.length - 1]);

  async function receiveCode(email = DEFAULT_EMAIL) {
    await requestCode(email).expect(204);
    return getLatestCode();
  }

  async function signIn(email = DEFAULT_EMAIL) {
    const { body } = await verifyCode(await receiveCode(email), email).expect(
      200,
    );
    return { ...body, headers: { Authorization: `Bearer ${body.token}` } };
  }

  return {
    ...dependencies,
    client,
    sentMails,
    requestCode,
    verifyCode,
    getLatestCode,
    receiveCode,
    signIn,
  };
}

export function extractCode(mail: Mail) {
  return mail.text.match(/\d{6}/)?.[0] ?? '';
}

export function getIncorrectCode(code: string) {
  return code === '000000' ? '000001' : '000000';
}
