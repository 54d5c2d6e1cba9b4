import { and, eq, ne } from 'drizzle-orm';
import { acquireAdvisoryLock } from '../../db/advisoryLock.js';
import type { Database, Transaction } from '../../db/database.js';
import { users } from '../../db/schema/users.js';
import { HttpProblem } from '../../http/problem.js';
import {
  createUnauthenticatedProblem,
  lockUser,
} from '../auth/authentication.js';
import type { User, UserUpdate } from './schemas.js';

/** `row` is undefined if the account was deleted after the request was authenticated. */
function serializeUser(row: typeof users.$inferSelect | undefined): User {
  if (!row) {
    throw createUnauthenticatedProblem();
  }

  const { id, email, displayName, phone, createdAt } = row;
  return { id, email, displayName, phone, createdAt: createdAt.toISOString() };
}

/** Serializes the writes of `email`. PostgreSQL logs the value that violates a unique constraint, so none may. */
function lockEmail(transaction: Transaction, email: string): Promise<void> {
  return acquireAdvisoryLock(transaction, `email:${email}`);
}

export async function upsertUser(
  transaction: Transaction,
  email: string,
  now: Date,
): Promise<User> {
  await lockEmail(transaction, email);

  const [row] = await transaction
    .insert(users)
    .values({ email, createdAt: now })
    // Unlike DO NOTHING, a no-op update returns the existing row.
    .onConflictDoUpdate({ target: users.email, set: { email } })
    .returning();
  return serializeUser(row);
}

export async function getUser(
  database: Database | Transaction,
  userId: string,
): Promise<User> {
  const [row] = await database.select().from(users).where(eq(users.id, userId));
  return serializeUser(row);
}

export async function updateUser(
  database: Database | Transaction,
  userId: string,
  update: UserUpdate | Pick<User, 'email'>,
): Promise<User> {
  const [row] = await database
    .update(users)
    .set(update)
    .where(eq(users.id, userId))
    .returning();
  return serializeUser(row);
}

/** Call it only once `email` is verified: its 409 reveals that the address has an account. */
export async function changeEmail(
  transaction: Transaction,
  userId: string,
  email: string,
): Promise<{ user: User; previousEmail: string }> {
  // In the order of upsertUser, which locks the address and then the user's row.
  await lockEmail(transaction, email);
  await lockUser(transaction, userId);

  const otherUserCount = await transaction.$count(
    users,
    and(eq(users.email, email), ne(users.id, userId)),
  );
  if (otherUserCount > 0) {
    throw new HttpProblem(
      409,
      'email_taken',
      'email belongs to another account',
    );
  }

  const { email: previousEmail } = await getUser(transaction, userId);
  return {
    user: await updateUser(transaction, userId, { email }),
    previousEmail,
  };
}
