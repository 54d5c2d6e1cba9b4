import { randomInt } from 'node:crypto';
import { emailCodes } from '../../db/schema/emailCodes.js';
import { HttpProblem } from '../../http/problem.js';
import type { Language } from '../../model/language.js';
import { getClientNetwork } from '../../http/clientNetwork.js';
import {
  deliverCode,
  waitForDelivery,
  type IssuedCode,
} from './codeDelivery.js';
import { buildCodeMail } from './codeMail.js';
import {
  canAttemptCode,
  CODE_LIFETIME_MINUTES,
  hashScope,
  lockCurrentCodes,
  type CodeScope,
  type EmailCode,
  type EmailCodeDependencies,
} from './emailCodes.js';
import { computeKeyedHash } from '../../utils/keyedHash.js';
import { buildThrottleRules, recordThrottleEvents } from './throttle.js';

const CODE_DIGIT_COUNT = 6;
// Longer than the app's automatic retry, and no longer than its resend countdown.
const RESEND_INTERVAL_MS = 30_000;

interface CodeRequest {
  scope: CodeScope;
  language: Language;
  ip: string | undefined;
}

function generateCode(): string {
  return String(randomInt(10 ** CODE_DIGIT_COUNT)).padStart(
    CODE_DIGIT_COUNT,
    '0',
  );
}

function isRetry(latestCode: EmailCode, now: Date): boolean {
  const ageMs = now.getTime() - latestCode.createdAt.getTime();
  return (
    ageMs < RESEND_INTERVAL_MS &&
    !latestCode.isRedeemed &&
    canAttemptCode(latestCode, now)
  );
}

/** Returns only `repeatedCodeId` if the request repeats the one that issued the latest code. */
function issueCode(
  { database, clock, authSecret, codeLimits }: EmailCodeDependencies,
  { scope, language, ip }: CodeRequest,
): Promise<IssuedCode | { repeatedCodeId: number }> {
  const now = clock.getCurrentTime();
  const scopeHash = hashScope(authSecret, scope);
  const rules = buildThrottleRules(
    authSecret,
    codeLimits,
    scope.email,
    getClientNetwork(ip),
  );

  return database.transaction(async transaction => {
    const [latestCode] = await lockCurrentCodes(transaction, scopeHash);
    if (latestCode && isRetry(latestCode, now)) {
      return { repeatedCodeId: latestCode.id };
    }

    const throttleEventIds = await recordThrottleEvents(
      transaction,
      rules,
      now,
    );

    const code = generateCode();
    const [{ id }] = await transaction
      .insert(emailCodes)
      .values({
        scopeHash,
        codeHash: computeKeyedHash(authSecret, scopeHash, code),
        isMailed: false,
        createdAt: now,
        expiresAt: new Date(now.getTime() + CODE_LIFETIME_MINUTES * 60_000),
      })
      .returning({ id: emailCodes.id });
    return { id, mail: buildCodeMail(scope, code, language), throttleEventIds };
  });
}

/** Resolves once the SMTP server has accepted the code's mail. A retry mails nothing and shares the first request's result. */
export async function sendCode(
  dependencies: EmailCodeDependencies,
  request: CodeRequest,
): Promise<void> {
  const result = await issueCode(dependencies, request);
  const status =
    'repeatedCodeId' in result
      ? await waitForDelivery(dependencies, result.repeatedCodeId)
      : await deliverCode(dependencies, result);

  if (status === 'failed') {
    throw new HttpProblem(
      503,
      'mail_unavailable',
      'The SMTP server did not accept the message',
    );
  }
  if (status === 'unconfirmed') {
    throw new HttpProblem(
      503,
      'mail_delayed',
      'The SMTP server has not confirmed the message. Its code is valid if it arrives',
    );
  }
}
