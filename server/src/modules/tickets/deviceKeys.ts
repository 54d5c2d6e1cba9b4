import { and, eq, ne } from 'drizzle-orm';
import type { Database, Transaction } from '../../db/database.js';
import { devices } from '../../db/schema/devices.js';
import { revokedDeviceKeys, tickets } from '../../db/schema/tickets.js';
import { HttpProblem } from '../../http/problem.js';
import type { Session } from '../auth/sessions.js';

interface DeviceKey {
  publicKey: string;
  isUsable: boolean;
}

export async function findDeviceKey(
  database: Database | Transaction,
  { userId, deviceId }: Pick<Session, 'userId' | 'deviceId'>,
): Promise<DeviceKey | undefined> {
  const [device] = deviceId
    ? await database.select().from(devices).where(eq(devices.id, deviceId))
    : [];
  if (!device) {
    return undefined;
  }

  const { publicKey } = device;
  const revocationCount = await database.$count(
    revokedDeviceKeys,
    eq(revokedDeviceKeys.publicKey, publicKey),
  );
  // A key is readable in every QR code. If a second user could bind tickets to it,
  // their transfer would revoke the first user's tickets.
  const foreignTicketCount = await database.$count(
    tickets,
    and(eq(tickets.devicePublicKey, publicKey), ne(tickets.userId, userId)),
  );

  return {
    publicKey,
    isUsable: revocationCount === 0 && foreignTicketCount === 0,
  };
}

/** The public key that the session's new tickets are bound to. */
export async function getUsableDeviceKey(
  transaction: Transaction,
  session: Pick<Session, 'userId' | 'deviceId'>,
): Promise<string> {
  const deviceKey = await findDeviceKey(transaction, session);
  if (!deviceKey) {
    throw new HttpProblem(
      409,
      'device_not_registered',
      'Send publicKey to PUT /device first',
    );
  }
  if (!deviceKey.isUsable) {
    throw new HttpProblem(
      409,
      'device_key_unusable',
      "The session's publicKey is revoked or belongs to another user. Send a new one to PUT /device",
    );
  }
  return deviceKey.publicKey;
}
