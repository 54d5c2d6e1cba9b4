import { createHash } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { createAccountApi } from '../../../../test/accountApi.js';
import { createTestDatabase } from '../../../../test/testDatabase.js';
import { sessions } from '../../../db/schema/sessions.js';
import { deleteExpiredSessions } from '../sessions.js';

const DAY_MS = 24 * 60 * 60_000;

const { database } = await createTestDatabase();

beforeEach(async () => {
  await database.delete(sessions);
});

describe('sessions', () => {
  it.each(['', 'Bearer', 'Bearer unknown', 'Basic cmlkZXI6'])(
    'rejects Authorization: %j',
    async authorization => {
      const { client } = createAccountApi(database);

      const { body } = await client
        .get('/account')
        .set('Authorization', authorization)
        .expect(401)
        .expect('WWW-Authenticate', 'Bearer');

      expect(body.code).toBe('unauthenticated');
    },
  );

  it("stores only the token's hash", async () => {
    const { token } = await createAccountApi(database).signIn();

    const [session] = await database.select().from(sessions);

    expect(session.tokenHash).toEqual(
      createHash('sha256').update(token).digest(),
    );
    expect(JSON.stringify(session)).not.toContain(token);
  });

  it('expires after 90 days without use', async () => {
    const api = createAccountApi(database);
    const { headers } = await api.signIn();

    api.clock.advanceTime(90 * DAY_MS);

    await api.client.get('/account').set(headers).expect(401);
  });

  it('is extended by use', async () => {
    const api = createAccountApi(database);
    const { headers } = await api.signIn();
    api.clock.advanceTime(89 * DAY_MS);
    await api.client.get('/account').set(headers).expect(200);

    api.clock.advanceTime(89 * DAY_MS);

    await api.client.get('/account').set(headers).expect(200);
  });

  it('revokes only the session that signs out', async () => {
    const api = createAccountApi(database);
    const firstSession = await api.signIn();
    const secondSession = await api.signIn();

    await api.client
      .delete('/auth/session')
      .set(firstSession.headers)
      .expect(204);

    await api.client.get('/account').set(firstSession.headers).expect(401);
    await api.client.get('/account').set(secondSession.headers).expect(200);
  });

  it('deletes only the expired sessions in cleanup', async () => {
    const api = createAccountApi(database);
    await api.signIn('expired@example.org');
    api.clock.advanceTime(90 * DAY_MS);
    const { user } = await api.signIn('current@example.org');

    await deleteExpiredSessions(database, api.clock.getCurrentTime());

    expect(await database.select().from(sessions)).toMatchObject([
      { userId: user.id },
    ]);
  });
});
