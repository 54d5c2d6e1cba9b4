import { desc, eq, lte } from 'drizzle-orm';
import type { Database, Transaction } from '../../db/database.js';
import { emailCodes } from '../../db/schema/emailCodes.js';
import type { Mailer } from '../../mail/mailer.js';
import { acquireAdvisoryLock } from '../../db/advisoryLock.js';
import type { SessionDependencies } from './authentication.js';
import { computeKeyedHash } from '../../utils/keyedHash.js';
import type { CodeLimits } from './throttle.js';

export const CODE_LIFETIME_MINUTES = 10;
export const MAX_ATTEMPT_COUNT = 5;

export interface EmailCodeDependencies extends SessionDependencies {
  mailer: Mailer;
  authSecret: string;
  codeLimits: CodeLimits;
  /** How long a request waits for the SMTP server. Defaults to DEFAULT_MAIL_TIMEOUT_MS. */
  mailTimeoutMs?: number;
}

/** What a code proves. It is refused in any other scope. */
export type CodeScope =
  | { purpose: 'signIn'; email: string }
  | { purpose: 'emailChange'; email: string; userId: string };

export type EmailCode = typeof emailCodes.$inferSelect;

export function hashScope(authSecret: string, scope: CodeScope): string {
  const userId = scope.purpose === 'emailChange' ? scope.userId : '';
  return computeKeyedHash(authSecret, scope.purpose, scope.email, userId);
}

export function canAttemptCode(emailCode: EmailCode, now: Date): boolean {
  return (
    now < emailCode.expiresAt &&
    emailCode.failedAttemptCount < MAX_ATTEMPT_COUNT
  );
}

/**
 * Locks the scope until `transaction` ends, and returns the codes that the user may hold,
 * newest first: the latest one that was mailed, and any later one whose mail is unconfirmed.
 */
export async function lockCurrentCodes(
  transaction: Transaction,
  scopeHash: string,
): Promise<EmailCode[]> {
  // Row locks alone would not serialize the requests for a scope's first code.
  await acquireAdvisoryLock(transaction, scopeHash);

  const codes = await transaction
    .select()
    .from(emailCodes)
    .where(eq(emailCodes.scopeHash, scopeHash))
    .orderBy(desc(emailCodes.id))
    .for('update');
  const mailedIndex = codes.findIndex(({ isMailed }) => isMailed);
  return mailedIndex === -1 ? codes : codes.slice(0, mailedIndex + 1);
}

export async function deleteExpiredCodes(
  database: Database,
  now: Date,
): Promise<void> {
  await database.delete(emailCodes).where(lte(emailCodes.expiresAt, now));
}
