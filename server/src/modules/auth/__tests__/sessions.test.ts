import { createHash } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { createAccountApi } from '../../../../test/accountApi.js';
import {
  createSignedInUser,
  createTestSession,
} from '../../../../test/signedInUser.js';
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

  it('replaces the least recently used of 20 sessions at sign-in', async () => {
    const api = createAccountApi(database);
    const { userId, email, headers } = await createSignedInUser(api);
    api.clock.advanceTime(DAY_MS);
    await Promise.all(
      Array.from({ length: 19 }, () => createTestSession(api, userId)),
    );

    await api.signIn(email);

    await api.client.get('/account').set(headers).expect(401);
    expect(await database.$count(sessions)).toBe(20);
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

describe('DELETE /auth/other-sessions', () => {
  const api = createAccountApi(database);

  async function endOtherSession() {
    const currentSession = await createSignedInUser(api);
    const endedSession = await createTestSession(api, currentSession.userId);

    await api.client
      .delete('/auth/other-sessions')
      .set(currentSession.headers)
      .expect(204);
    return { currentSession, endedSession };
  }

  it.each([
    ['get', '/account'],
    ['delete', '/account'],
    ['post', '/account/email/code'],
    ['delete', '/auth/other-sessions'],
  ])('makes %s %s refuse the other session', async (method, path) => {
    const { endedSession } = await endOtherSession();

    const { body } = await api.client[method](path).set(endedSession.headers);

    expect(body).toMatchObject({ status: 401, code: 'session_ended' });
  });

  it('keeps the calling session', async () => {
    const { currentSession } = await endOtherSession();

    await api.client.get('/account').set(currentSession.headers).expect(200);
  });

  it("keeps another user's session", async () => {
    const otherUser = await createSignedInUser(api);

    await endOtherSession();

    await api.client.get('/account').set(otherUser.headers).expect(200);
  });

  it('lets the other session sign out', async () => {
    const { endedSession } = await endOtherSession();

    await api.client
      .delete('/auth/session')
      .set(endedSession.headers)
      .expect(204);
  });
});
