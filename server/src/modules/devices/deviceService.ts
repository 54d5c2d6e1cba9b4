import { eq } from 'drizzle-orm';
import type { Database, Transaction } from '../../db/database.js';
import { devices } from '../../db/schema/devices.js';
import { sessions } from '../../db/schema/sessions.js';
import { lockUser } from '../auth/authentication.js';
import type { Session } from '../auth/sessions.js';
import type { DeviceRegistration } from './schemas.js';

async function upsertDevice(
  transaction: Transaction,
  userId: string,
  publicKey: string,
): Promise<string> {
  const [device] = await transaction
    .insert(devices)
    .values({ userId, publicKey })
    // Unlike DO NOTHING, a no-op update returns the existing row.
    .onConflictDoUpdate({
      target: [devices.userId, devices.publicKey],
      set: { publicKey },
    })
    .returning({ id: devices.id });
  return device.id;
}

/** The two fields are independent, so clients may send them separately and in any order. */
export async function registerDevice(
  database: Database,
  session: Session,
  { publicKey, pushToken }: DeviceRegistration,
): Promise<void> {
  await database.transaction(async transaction => {
    await lockUser(transaction, session.userId);

    const deviceId = publicKey
      ? await upsertDevice(transaction, session.userId, publicKey)
      : undefined;
    await transaction
      .update(sessions)
      .set({ deviceId, pushToken })
      .where(eq(sessions.id, session.id));
  });
}
