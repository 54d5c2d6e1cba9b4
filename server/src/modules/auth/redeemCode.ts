import { eq, inArray, sql } from 'drizzle-orm';
import type { Transaction } from '../../db/database.js';
import { emailCodes } from '../../db/schema/emailCodes.js';
import { getClientNetwork } from '../../http/clientNetwork.js';
import { HttpProblem } from '../../http/problem.js';
import { computeKeyedHash } from '../../utils/keyedHash.js';
import {
  canAttemptCode,
  hashScope,
  lockCurrentCodes,
  MAX_ATTEMPT_COUNT,
  type CodeScope,
  type EmailCode,
  type EmailCodeDependencies,
} from './emailCodes.js';
import {
  assertBelowLimit,
  buildFailedAttemptRule,
  recordThrottleEvents,
} from './throttle.js';

interface CodeAttempt {
  scope: CodeScope;
  code: string;
  /** Lets the client that redeemed the code repeat its request after a lost response. */
  idempotencyKey: string | undefined;
  ip: string | undefined;
}

/** @param failedAttemptCount That of the scope's newest code, after this attempt. */
function createRefusal(failedAttemptCount: number): HttpProblem {
  return failedAttemptCount >= MAX_ATTEMPT_COUNT
    ? new HttpProblem(
        422,
        'code_attempts_exhausted',
        `The code had ${MAX_ATTEMPT_COUNT} failed attempts. Request a new one`,
      )
    : new HttpProblem(
        422,
        'invalid_code',
        'code is incorrect, expired or already used',
      );
}

async function incrementFailedAttempts(
  transaction: Transaction,
  codes: EmailCode[],
): Promise<void> {
  await transaction
    .update(emailCodes)
    .set({ failedAttemptCount: sql`${emailCodes.failedAttemptCount} + 1` })
    .where(
      inArray(
        emailCodes.id,
        codes.map(({ id }) => id),
      ),
    );
}

/** @returns The refusal, or null if the code was accepted. */
async function recordAttempt(
  transaction: Transaction,
  { clock, authSecret }: EmailCodeDependencies,
  { scope, code, idempotencyKey, ip }: CodeAttempt,
): Promise<HttpProblem | null> {
  const now = clock.getCurrentTime();
  const throttleRule = buildFailedAttemptRule(authSecret, getClientNetwork(ip));
  await assertBelowLimit(transaction, throttleRule, now);

  const scopeHash = hashScope(authSecret, scope);
  const idempotencyKeyHash =
    idempotencyKey && computeKeyedHash(authSecret, scopeHash, idempotencyKey);
  const currentCodes = await lockCurrentCodes(transaction, scopeHash);
  const usableCodes = currentCodes.filter(
    emailCode =>
      canAttemptCode(emailCode, now) &&
      (!emailCode.isRedeemed ||
        emailCode.idempotencyKeyHash === idempotencyKeyHash),
  );
  if (usableCodes.length === 0) {
    return createRefusal(currentCodes[0]?.failedAttemptCount ?? 0);
  }

  // Both operands are keyed hashes, so the comparison's duration reveals nothing about the code.
  const codeHash = computeKeyedHash(authSecret, scopeHash, code);
  const matchingCode = usableCodes.find(
    emailCode => emailCode.codeHash === codeHash,
  );
  if (!matchingCode) {
    await incrementFailedAttempts(transaction, usableCodes);
    await recordThrottleEvents(transaction, [throttleRule], now);
    return createRefusal(usableCodes[0].failedAttemptCount + 1);
  }

  await transaction
    .update(emailCodes)
    .set({ isRedeemed: true, isMailed: true, idempotencyKeyHash })
    .where(eq(emailCodes.id, matchingCode.id));
  return null;
}

/** Redeems the code and runs `onRedeemed` in one transaction, or throws 422. */
export async function redeemCode<Result>(
  dependencies: EmailCodeDependencies,
  attempt: CodeAttempt,
  onRedeemed: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  const result = await dependencies.database.transaction(async transaction => {
    const refusal = await recordAttempt(transaction, dependencies, attempt);
    return refusal ?? (await onRedeemed(transaction));
  });

  // Thrown after the commit, because a rollback would erase the failed attempt.
  if (result instanceof HttpProblem) {
    throw result;
  }
  return result;
}
