import { createHash } from 'node:crypto';
import { eq } from 'drizzle-orm';
import type { Database } from '../../db/database.js';
import { deletedUsers, users } from '../../db/schema/users.js';
import { lockUser } from '../auth/authentication.js';

function hashUserId(userId: string): Buffer {
  return createHash('sha256').update(userId).digest();
}

/** Foreign keys delete the user's other rows and set orders.user_id to null. */
export function deleteUser(database: Database, userId: string): Promise<void> {
  return database.transaction(async transaction => {
    await lockUser(transaction, userId);

    await transaction.delete(users).where(eq(users.id, userId));
    await transaction
      .insert(deletedUsers)
      .values({ idHash: hashUserId(userId) });
  });
}

/** A missing user is no proof: after a restored backup, it would make a device erase paid tickets. */
export async function isUserDeleted(
  database: Database,
  userId: string,
): Promise<boolean> {
  const rowCount = await database.$count(
    deletedUsers,
    eq(deletedUsers.idHash, hashUserId(userId)),
  );
  return rowCount > 0;
}
