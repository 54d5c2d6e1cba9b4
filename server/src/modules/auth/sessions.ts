import { createHash, randomBytes } from 'node:crypto';
import { and, desc, eq, gt, inArray, isNull, lte, ne } from 'drizzle-orm';
import type { Database, Transaction } from '../../db/database.js';
import { sessions } from '../../db/schema/sessions.js';

const TOKEN_BYTE_COUNT = 32;
const SESSION_LIFETIME_MS = 90 * 24 * 60 * 60_000;
// Bounds the writes that extension causes to one per session and day.
const EXTENSION_INTERVAL_MS = 24 * 60 * 60_000;
const MAX_SESSIONS_PER_USER = 20;

export type Session = typeof sessions.$inferSelect;

function hashToken(token: string): Buffer {
  return createHash('sha256').update(token).digest();
}

function computeExpiresAt(now: Date): Date {
  return new Date(now.getTime() + SESSION_LIFETIME_MS);
}

/** @returns The bearer token. Only its hash is stored. */
export async function createSession(
  database: Database | Transaction,
  userId: string,
  now: Date,
): Promise<string> {
  const token = randomBytes(TOKEN_BYTE_COUNT).toString('base64url');
  await database.insert(sessions).values({
    tokenHash: hashToken(token),
    userId,
    expiresAt: computeExpiresAt(now),
  });
  return token;
}

export async function findSession(
  database: Database,
  token: string,
  now: Date,
): Promise<Session | undefined> {
  const [session] = await database
    .select()
    .from(sessions)
    .where(
      and(
        eq(sessions.tokenHash, hashToken(token)),
        gt(sessions.expiresAt, now),
      ),
    );
  return session;
}

/** The sessions that are neither ended nor expired, the most recently used first, to within a day. */
export function listCurrentSessions(
  database: Database | Transaction,
  userId: string,
  now: Date,
): Promise<Session[]> {
  return database
    .select()
    .from(sessions)
    .where(
      and(
        eq(sessions.userId, userId),
        isNull(sessions.endedAt),
        gt(sessions.expiresAt, now),
      ),
    )
    .orderBy(desc(sessions.expiresAt));
}

export async function extendSession(
  database: Database,
  session: Session,
  now: Date,
): Promise<void> {
  const expiresAt = computeExpiresAt(now);
  const extensionMs = expiresAt.getTime() - session.expiresAt.getTime();

  if (extensionMs >= EXTENSION_INTERVAL_MS) {
    await database
      .update(sessions)
      .set({ expiresAt })
      .where(eq(sessions.id, session.id));
  }
}

/** The ended sessions keep their rows, for the routes that use requireCurrentOrEndedSession. */
export async function endOtherSessions(
  database: Database | Transaction,
  { id, userId }: Session,
  now: Date,
): Promise<void> {
  await database
    .update(sessions)
    .set({ endedAt: now })
    .where(
      and(
        eq(sessions.userId, userId),
        ne(sessions.id, id),
        isNull(sessions.endedAt),
      ),
    );
}

/** Leaves room for one new session, by deleting the ended sessions first and then the least recently used. */
export async function deleteExcessSessions(
  transaction: Transaction,
  userId: string,
): Promise<void> {
  const excessIds = transaction
    .select({ id: sessions.id })
    .from(sessions)
    .where(eq(sessions.userId, userId))
    .orderBy(desc(isNull(sessions.endedAt)), desc(sessions.expiresAt))
    .offset(MAX_SESSIONS_PER_USER - 1);

  await transaction.delete(sessions).where(inArray(sessions.id, excessIds));
}

export async function deleteSession(
  database: Database,
  sessionId: string,
): Promise<void> {
  await database.delete(sessions).where(eq(sessions.id, sessionId));
}

export async function deleteExpiredSessions(
  database: Database,
  now: Date,
): Promise<void> {
  await database.delete(sessions).where(lte(sessions.expiresAt, now));
}
