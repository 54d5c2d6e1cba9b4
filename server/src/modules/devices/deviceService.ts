import { and, eq, isNull, notExists } from 'drizzle-orm';
import type { Database, Transaction } from '../../db/database.js';
import { devices } from '../../db/schema/devices.js';
import { orders } from '../../db/schema/orders.js';
import { sessions } from '../../db/schema/sessions.js';
import { tickets } from '../../db/schema/tickets.js';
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

/** Deletes the devices that have no session, ticket or unpaid order: those of `userId`, or of every user. */
export async function deleteUnusedDevices(
  database: Database | Transaction,
  userId?: string,
): Promise<void> {
  const deviceSessions = database
    .select()
    .from(sessions)
    .where(eq(sessions.deviceId, devices.id));
  const deviceTickets = database
    .select()
    .from(tickets)
    .where(
      and(
        eq(tickets.userId, devices.userId),
        eq(tickets.devicePublicKey, devices.publicKey),
      ),
    );
  // A late receipt issues its tickets to the device that placed the order.
  const unpaidOrders = database
    .select()
    .from(orders)
    .where(and(eq(orders.deviceId, devices.id), isNull(orders.paymentRef)));

  await database
    .delete(devices)
    .where(
      and(
        userId ? eq(devices.userId, userId) : undefined,
        notExists(deviceSessions),
        notExists(deviceTickets),
        notExists(unpaidOrders),
      ),
    );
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

    // A session has one device, so the limit on sessions is also one on devices.
    if (deviceId && deviceId !== session.deviceId) {
      await deleteUnusedDevices(transaction, session.userId);
    }
  });
}
