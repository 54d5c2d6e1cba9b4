import { randomInt } from 'node:crypto';
import { eq } from 'drizzle-orm';
import type { Database } from '../../db/database.js';
import { emailCodes } from '../../db/schema/emailCodes.js';
import { HttpProblem } from '../../http/problem.js';
import type { Language } from '../../language.js';
import { getClientNetwork } from '../../http/clientNetwork.js';
import { buildCodeMail } from './codeMail.js';
import {
  canAttemptCode,
  CODE_LIFETIME_MINUTES,
  hashScope,
  lockLatestCode,
  type CodeScope,
  type EmailCode,
  type EmailCodeDependencies,
} from './emailCodes.js';
import { computeKeyedHash } from '../../utils/keyedHash.js';
import {
  buildThrottleRules,
  deleteThrottleEvents,
  recordThrottleEvents,
} from './throttle.js';

const CODE_DIGIT_COUNT = 6;
// Longer than the app's automatic retry, and no longer than its resend countdown.
const RESEND_INTERVAL_MS = 30_000;

interface CodeRequest {
  scope: CodeScope;
  language: Language;
  ip: string | undefined;
}

interface IssuedCode {
  id: number;
  code: string;
  throttleEventIds: number[];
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

/** @returns null if the request repeats the one that issued the latest code. */
function issueCode(
  { database, clock, authSecret, codeLimits }: EmailCodeDependencies,
  { scope, ip }: CodeRequest,
): Promise<IssuedCode | null> {
  const now = clock.getCurrentTime();
  const scopeHash = hashScope(authSecret, scope);
  const rules = buildThrottleRules(
    authSecret,
    codeLimits,
    scope.email,
    getClientNetwork(ip),
  );

  return database.transaction(async transaction => {
    const latestCode = await lockLatestCode(transaction, scopeHash);
    if (latestCode && isRetry(latestCode, now)) {
      return null;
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
        createdAt: now,
        expiresAt: new Date(now.getTime() + CODE_LIFETIME_MINUTES * 60_000),
      })
      .returning({ id: emailCodes.id });
    return { id, code, throttleEventIds };
  });
}

/** Deletes a code that was not mailed, which makes the previous code of its scope valid again. */
async function revokeCode(
  database: Database,
  { id, throttleEventIds }: IssuedCode,
): Promise<void> {
  const [revokedCode] = await database
    .delete(emailCodes)
    .where(eq(emailCodes.id, id))
    .returning();

  // An attempted code stays counted; otherwise an SMTP outage would allow unlimited attempts.
  if (revokedCode?.failedAttemptCount === 0) {
    await deleteThrottleEvents(database, throttleEventIds);
  }
}

/** Mails a new code, unless the request is a retry. No transaction is open during the SMTP exchange. */
export async function sendCode(
  dependencies: EmailCodeDependencies,
  request: CodeRequest,
): Promise<void> {
  const issuedCode = await issueCode(dependencies, request);
  if (!issuedCode) {
    return;
  }

  const mail = buildCodeMail(request.scope, issuedCode.code, request.language);
  try {
    await dependencies.mailer.sendMail(mail);
  } catch {
    await revokeCode(dependencies.database, issuedCode);
    throw new HttpProblem(
      503,
      'mail_unavailable',
      'The SMTP server did not accept the message',
    );
  }
}
