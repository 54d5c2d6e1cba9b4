import { eq, sql } from 'drizzle-orm';
import type { Transaction } from '../../db/database.js';
import { emailCodes } from '../../db/schema/emailCodes.js';
import { HttpProblem } from '../../http/problem.js';
import {
  canAttemptCode,
  hashScope,
  lockLatestCode,
  type CodeScope,
  type EmailCodeDependencies,
} from './emailCodes.js';
import { computeKeyedHash } from '../../utils/keyedHash.js';

interface CodeAttempt {
  scope: CodeScope;
  code: string;
  /** Lets the client that redeemed the code repeat its request after a lost response. */
  idempotencyKey: string | undefined;
}

/** @returns Whether the code was accepted. */
async function recordAttempt(
  transaction: Transaction,
  { clock, authSecret }: EmailCodeDependencies,
  { scope, code, idempotencyKey }: CodeAttempt,
): Promise<boolean> {
  const scopeHash = hashScope(authSecret, scope);
  const emailCode = await lockLatestCode(transaction, scopeHash);
  if (!emailCode || !canAttemptCode(emailCode, clock.getCurrentTime())) {
    return false;
  }

  const idempotencyKeyHash =
    idempotencyKey && computeKeyedHash(authSecret, scopeHash, idempotencyKey);
  const isRetry =
    idempotencyKeyHash !== undefined &&
    idempotencyKeyHash === emailCode.idempotencyKeyHash;
  if (emailCode.isRedeemed && !isRetry) {
    return false;
  }

  // Both operands are keyed hashes, so the comparison's duration reveals nothing about the code.
  const isCorrect =
    emailCode.codeHash === computeKeyedHash(authSecret, scopeHash, code);
  await transaction
    .update(emailCodes)
    .set(
      isCorrect
        ? { isRedeemed: true, idempotencyKeyHash }
        : { failedAttemptCount: sql`${emailCodes.failedAttemptCount} + 1` },
    )
    .where(eq(emailCodes.id, emailCode.id));
  return isCorrect;
}

/** Redeems the code and runs `onRedeemed` in one transaction, or throws 422. */
export async function redeemCode<Result extends object>(
  dependencies: EmailCodeDependencies,
  attempt: CodeAttempt,
  onRedeemed: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  const result = await dependencies.database.transaction(async transaction => {
    const isAccepted = await recordAttempt(transaction, dependencies, attempt);
    return isAccepted ? onRedeemed(transaction) : null;
  });

  // Thrown after the commit, because a rollback would erase the failed attempt.
  if (!result) {
    throw new HttpProblem(
      422,
      'invalid_code',
      'code is incorrect, expired, already used or past its attempt limit',
    );
  }
  return result;
}
