import { setTimeout } from 'node:timers/promises';
import { eq } from 'drizzle-orm';
import type { Database } from '../../db/database.js';
import { emailCodes } from '../../db/schema/emailCodes.js';
import { UnconfirmedMailError, type Mail } from '../../mail/mailer.js';
import type { EmailCodeDependencies } from './emailCodes.js';
import { deleteThrottleEvents } from './throttle.js';

// Below the app's 10 s request timeout, and above the mailer's connection timeout.
const DEFAULT_MAIL_TIMEOUT_MS = 9000;
const POLL_INTERVAL_MS = 250;

/** An `unconfirmed` mail may still arrive, so its code stays valid. */
export type DeliveryStatus = 'mailed' | 'failed' | 'unconfirmed';

export interface IssuedCode {
  id: number;
  mail: Mail;
  throttleEventIds: number[];
}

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

async function mailCode(
  { database, mailer }: EmailCodeDependencies,
  issuedCode: IssuedCode,
): Promise<DeliveryStatus> {
  try {
    await mailer.sendMail(issuedCode.mail);
  } catch (error) {
    if (error instanceof UnconfirmedMailError) {
      return 'unconfirmed';
    }
    await revokeCode(database, issuedCode);
    return 'failed';
  }

  await database
    .update(emailCodes)
    .set({ isMailed: true })
    .where(eq(emailCodes.id, issuedCode.id));
  return 'mailed';
}

/** The SMTP exchange continues after the timeout. No transaction is open during it. */
export function deliverCode(
  dependencies: EmailCodeDependencies,
  issuedCode: IssuedCode,
): Promise<DeliveryStatus> {
  const { mailTimeoutMs = DEFAULT_MAIL_TIMEOUT_MS } = dependencies;

  return Promise.race([
    mailCode(dependencies, issuedCode),
    setTimeout(mailTimeoutMs, 'unconfirmed' as const, { ref: false }),
  ]);
}

/** Polls the code's row, because another process may be mailing it. */
export async function waitForDelivery(
  { database, mailTimeoutMs = DEFAULT_MAIL_TIMEOUT_MS }: EmailCodeDependencies,
  codeId: number,
): Promise<DeliveryStatus> {
  const timeoutSignal = AbortSignal.timeout(mailTimeoutMs);

  do {
    const [emailCode] = await database
      .select()
      .from(emailCodes)
      .where(eq(emailCodes.id, codeId));
    if (!emailCode) {
      return 'failed';
    }
    if (emailCode.isMailed) {
      return 'mailed';
    }
    await setTimeout(POLL_INTERVAL_MS);
  } while (!timeoutSignal.aborted);

  return 'unconfirmed';
}
