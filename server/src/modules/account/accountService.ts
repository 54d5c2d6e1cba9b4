import { eq } from 'drizzle-orm';
import type { Database, Transaction } from '../../db/database.js';
import { isUniqueViolation } from '../../db/errors.js';
import { UNIQUE_EMAIL_CONSTRAINT, users } from '../../db/schema/users.js';
import { HttpProblem } from '../../http/problem.js';
import { createUnauthenticatedProblem } from '../auth/authentication.js';
import type { User, UserUpdate } from './schemas.js';

/** `row` is undefined if the account was deleted after the request was authenticated. */
function serializeUser(row: typeof users.$inferSelect | undefined): User {
  if (!row) {
    throw createUnauthenticatedProblem();
  }

  const { id, email, displayName, phone, createdAt } = row;
  return { id, email, displayName, phone, createdAt: createdAt.toISOString() };
}

export async function upsertUser(
  transaction: Transaction,
  email: string,
  now: Date,
): Promise<User> {
  const [row] = await transaction
    .insert(users)
    .values({ email, createdAt: now })
    // Unlike DO NOTHING, a no-op update returns the existing row.
    .onConflictDoUpdate({ target: users.email, set: { email } })
    .returning();
  return serializeUser(row);
}

export async function getUser(
  database: Database,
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
): Promise<User> {
  try {
    return await updateUser(transaction, userId, { email });
  } catch (error) {
    if (isUniqueViolation(error, UNIQUE_EMAIL_CONSTRAINT)) {
      throw new HttpProblem(
        409,
        'email_taken',
        'email belongs to another account',
      );
    }
    throw error;
  }
}

/** One statement: foreign keys delete the user's other rows and set orders.user_id to null. */
export async function deleteUser(
  database: Database,
  userId: string,
): Promise<void> {
  await database.delete(users).where(eq(users.id, userId));
}
