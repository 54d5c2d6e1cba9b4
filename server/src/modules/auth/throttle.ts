import { and, desc, eq, gt, inArray, lte } from 'drizzle-orm';
import type { Database, Transaction } from '../../db/database.js';
import { throttleEvents } from '../../db/schema/emailCodes.js';
import { HttpProblem } from '../../http/problem.js';
import { acquireAdvisoryLock } from '../../db/advisoryLock.js';
import { computeKeyedHash } from '../../utils/keyedHash.js';

const HOUR_MS = 60 * 60_000;
const DAY_MS = 24 * HOUR_MS;
// Bounds guessing across addresses, which a perIpPerHour sized for a mobile carrier does not.
const MAX_FAILED_ATTEMPTS_PER_IP_PER_HOUR = 1000;

/** The most codes that may be mailed in each sliding window. Each is at least 1. */
export interface CodeLimits {
  perAddressPerHour: number;
  perAddressPerDay: number;
  perIpPerHour: number;
}

interface ThrottleRule {
  keyHash: string;
  limit: number;
  windowMs: number;
}

/** Rules are locked in the order returned, which is the same for every request. */
export function buildThrottleRules(
  authSecret: string,
  limits: CodeLimits,
  email: string,
  clientNetwork: string,
): ThrottleRule[] {
  return [
    {
      keyHash: computeKeyedHash(authSecret, 'addressPerDay', email),
      limit: limits.perAddressPerDay,
      windowMs: DAY_MS,
    },
    {
      keyHash: computeKeyedHash(authSecret, 'addressPerHour', email),
      limit: limits.perAddressPerHour,
      windowMs: HOUR_MS,
    },
    {
      keyHash: computeKeyedHash(authSecret, 'ipPerHour', clientNetwork),
      limit: limits.perIpPerHour,
      windowMs: HOUR_MS,
    },
  ];
}

export function buildFailedAttemptRule(
  authSecret: string,
  clientNetwork: string,
): ThrottleRule {
  return {
    keyHash: computeKeyedHash(authSecret, 'failedAttempts', clientNetwork),
    limit: MAX_FAILED_ATTEMPTS_PER_IP_PER_HOUR,
    windowMs: HOUR_MS,
  };
}

export async function assertBelowLimit(
  transaction: Transaction,
  { keyHash, limit }: ThrottleRule,
  now: Date,
): Promise<void> {
  // The window is full until the limit-th newest event expires.
  const [blockingEvent] = await transaction
    .select({ expiresAt: throttleEvents.expiresAt })
    .from(throttleEvents)
    .where(
      and(
        eq(throttleEvents.keyHash, keyHash),
        gt(throttleEvents.expiresAt, now),
      ),
    )
    .orderBy(desc(throttleEvents.expiresAt))
    .offset(limit - 1)
    .limit(1);

  if (blockingEvent) {
    throw new HttpProblem(
      429,
      'too_many_codes',
      'Too many codes were requested or attempted for this address or from this IP address',
      Math.ceil((blockingEvent.expiresAt.getTime() - now.getTime()) / 1000),
    );
  }
}

/**
 * Counts one event towards each rule, or throws 429 if one of them is at its limit.
 * @returns The ids of the events.
 */
export async function recordThrottleEvents(
  transaction: Transaction,
  rules: ThrottleRule[],
  now: Date,
): Promise<number[]> {
  for (const rule of rules) {
    await acquireAdvisoryLock(transaction, rule.keyHash);
    await assertBelowLimit(transaction, rule, now);
  }

  const events = await transaction
    .insert(throttleEvents)
    .values(
      rules.map(({ keyHash, windowMs }) => ({
        keyHash,
        expiresAt: new Date(now.getTime() + windowMs),
      })),
    )
    .returning({ id: throttleEvents.id });
  return events.map(event => event.id);
}

export async function deleteThrottleEvents(
  database: Database,
  eventIds: number[],
): Promise<void> {
  await database
    .delete(throttleEvents)
    .where(inArray(throttleEvents.id, eventIds));
}

export async function deleteExpiredThrottleEvents(
  database: Database,
  now: Date,
): Promise<void> {
  await database
    .delete(throttleEvents)
    .where(lte(throttleEvents.expiresAt, now));
}
