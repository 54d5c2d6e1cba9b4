import { describe, expect, it } from 'vitest';
import { createFakeClock } from '../../../../test/fakeClock.js';
import {
  createSignedInUser,
  createTestSession,
} from '../../../../test/signedInUser.js';
import { createTestClient } from '../../../../test/testClient.js';
import { createTestDatabase } from '../../../../test/testDatabase.js';
import { findSession } from '../../auth/sessions.js';
import { createDevicesRouter } from '../routes.js';

const { database } = await createTestDatabase();
const clock = createFakeClock();
const dependencies = { database, clock };
const client = createTestClient(createDevicesRouter(dependencies));

function registerDevice({ headers }, registration: object) {
  return client.put('/device').set(headers).send(registration);
}

function readSession({ token }) {
  return findSession(database, token, clock.getCurrentTime());
}

describe('PUT /device', () => {
  it('finds the same device when a new session sends its fields separately', async () => {
    const { userId, deviceId, publicKey, pushToken } =
      await createSignedInUser(dependencies);
    const session = await createTestSession(dependencies, userId);

    await Promise.all([
      registerDevice(session, { pushToken }).expect(204),
      registerDevice(session, { publicKey }).expect(204),
    ]);

    expect(await readSession(session)).toMatchObject({ deviceId, pushToken });
  });

  it('binds the session to a new device for a new publicKey', async () => {
    const user = await createSignedInUser(dependencies);

    await registerDevice(user, { publicKey: 'E'.repeat(43) }).expect(204);

    expect(await readSession(user)).not.toMatchObject({
      deviceId: user.deviceId,
    });
  });

  it("does not bind a session to another user's device", async () => {
    const user = await createSignedInUser(dependencies);
    const { deviceId, publicKey } = await createSignedInUser(dependencies);

    await registerDevice(user, { publicKey }).expect(204);

    expect(await readSession(user)).not.toMatchObject({ deviceId });
  });

  it.each([
    ['no field', {}],
    ['a key of 31 bytes', { publicKey: 'A'.repeat(42) }],
    ['a padded key', { publicKey: `${'A'.repeat(43)}=` }],
    ['a non-canonical key', { publicKey: 'B'.repeat(43) }],
    ['a pushToken with U+0000', { pushToken: 'a\u0000b' }],
  ])('rejects %s', async (_description, registration) => {
    const user = await createSignedInUser(dependencies);

    await registerDevice(user, registration).expect(400);
  });
});
