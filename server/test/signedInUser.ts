import { generateKeyPairSync, randomUUID } from 'node:crypto';
import { users } from '../src/db/schema/users.js';
import type { SessionDependencies } from '../src/modules/auth/authentication.js';
import { createSession, findSession } from '../src/modules/auth/sessions.js';
import { createDevicesRouter } from '../src/modules/devices/routes.js';
import { createTestClient } from './testClient.js';

/** A new session of `userId` that has not called PUT /device. */
export async function createTestSession(
  { database, clock }: SessionDependencies,
  userId: string,
) {
  const token = await createSession(database, userId, clock.getCurrentTime());
  return { token, headers: { Authorization: `Bearer ${token}` } };
}

/** A new session of `userId` on a new device. */
export async function createSignedInDevice(
  { database, clock }: SessionDependencies,
  userId: string,
) {
  const { token, headers } = await createTestSession(
    { database, clock },
    userId,
  );
  const keyPair = generateKeyPairSync('ed25519');
  const publicKey = keyPair.publicKey.export({ format: 'jwk' }).x;
  const pushToken = randomUUID();

  await createTestClient(createDevicesRouter({ database, clock }))
    .put('/device')
    .set(headers)
    .send({ publicKey, pushToken })
    .expect(204);
  const session = await findSession(database, token, clock.getCurrentTime());

  return {
    userId,
    deviceId: session?.deviceId,
    token,
    headers,
    publicKey,
    privateKey: keyPair.privateKey,
    pushToken,
  };
}

/** A new user with a session and a registered device. */
export async function createSignedInUser(dependencies: SessionDependencies) {
  const email = `rider-${randomUUID()}@example.org`;
  const [user] = await dependencies.database
    .insert(users)
    .values({ email, createdAt: dependencies.clock.getCurrentTime() })
    .returning();

  return { email, ...(await createSignedInDevice(dependencies, user.id)) };
}
