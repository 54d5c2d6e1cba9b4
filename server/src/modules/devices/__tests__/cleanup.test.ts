import { randomBytes } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { expect, it } from 'vitest';
import { createFakeClock } from '../../../../test/fakeClock.js';
import {
  createSignedInDevice,
  createSignedInUser,
} from '../../../../test/signedInUser.js';
import { createTestClient } from '../../../../test/testClient.js';
import { createTestDatabase } from '../../../../test/testDatabase.js';
import { createTicketingApi } from '../../../../test/ticketingApi.js';
import { devices } from '../../../db/schema/devices.js';
import { orders } from '../../../db/schema/orders.js';
import { sessions } from '../../../db/schema/sessions.js';
import { deleteUnusedDevices } from '../deviceService.js';
import { createDevicesRouter } from '../routes.js';

const { database } = await createTestDatabase();
const dependencies = { database, clock: createFakeClock() };

async function listPublicKeys(userId: string) {
  const rows = await database
    .select()
    .from(devices)
    .where(eq(devices.userId, userId));
  return rows.map(({ publicKey }) => publicKey);
}

it('keeps only the latest key of a session', async () => {
  const { userId, headers } = await createSignedInUser(dependencies);
  const publicKey = randomBytes(32).toString('base64url');

  await createTestClient(createDevicesRouter(dependencies))
    .put('/device')
    .set(headers)
    .send({ publicKey })
    .expect(204);

  expect(await listPublicKeys(userId)).toEqual([publicKey]);
});

it('deletes a signed-out device unless it holds tickets', async () => {
  const ticketHolder = await createSignedInUser(dependencies);
  const ticketingApi = await createTicketingApi(database);
  await ticketingApi.createSessionClient(ticketHolder).buyTicket();
  await createSignedInDevice(dependencies, ticketHolder.userId);
  await database.delete(sessions);

  await deleteUnusedDevices(database);

  expect(await listPublicKeys(ticketHolder.userId)).toEqual([
    ticketHolder.publicKey,
  ]);
});

it('keeps a signed-out device whose order is unpaid', async () => {
  const { userId, deviceId, publicKey } =
    await createSignedInUser(dependencies);
  await database.insert(orders).values({
    userId,
    deviceId,
    totalCents: 150,
    currency: 'EUR',
    createdAt: dependencies.clock.getCurrentTime(),
  });
  await database.delete(sessions);

  await deleteUnusedDevices(database);

  expect(await listPublicKeys(userId)).toEqual([publicKey]);
});
