import { describe, expect, it } from 'vitest';
import {
  createAccountApi,
  getIncorrectCode,
} from '../../../../test/accountApi.js';
import { sendConcurrentRequests } from '../../../../test/concurrentRequests.js';
import { createTestDatabase } from '../../../../test/testDatabase.js';
import { emailCodes, throttleEvents } from '../../../db/schema/emailCodes.js';
import { buildFailedAttemptRule } from '../throttle.js';

const { database } = await createTestDatabase();

describe('POST /auth/verify', () => {
  it('creates the account at the first sign-in', async () => {
    const api = createAccountApi(database);

    const { user } = await api.signIn('new@example.org');

    expect(user).toEqual({
      id: expect.any(String),
      email: 'new@example.org',
      displayName: '',
      phone: null,
      createdAt: '2027-01-11T07:00:00.000Z',
    });
  });

  it('returns a token that authenticates the user', async () => {
    const api = createAccountApi(database);

    const { user, headers } = await api.signIn();

    await api.client.get('/account').set(headers).expect(200, user);
  });

  it('returns the same account for the address in another case', async () => {
    const api = createAccountApi(database);

    const firstSignIn = await api.signIn('rider@example.org');
    const secondSignIn = await api.signIn('RIDER@example.org');

    expect(secondSignIn.user).toEqual(firstSignIn.user);
  });

  it('rejects an incorrect code', async () => {
    const api = createAccountApi(database);
    const code = await api.receiveCode();

    const { body } = await api.verifyCode(getIncorrectCode(code)).expect(422);

    expect(body.code).toBe('invalid_code');
  });

  it("rejects another address's code", async () => {
    const api = createAccountApi(database);

    const code = await api.receiveCode('other@example.org');

    await api.verifyCode(code, 'rider@example.org').expect(422);
  });

  it.each([
    ['2027-01-11T07:09:59Z', 200],
    ['2027-01-11T07:10:00Z', 422],
  ])(
    'at %s responds to a code from 07:00 with %i',
    async (time, expectedStatus) => {
      const api = createAccountApi(database);
      const code = await api.receiveCode();

      api.clock.setTime(time);

      await api.verifyCode(code).expect(expectedStatus);
    },
  );

  it('accepts a code once among 20 concurrent requests', async () => {
    const api = createAccountApi(database);
    const code = await api.receiveCode();

    const statusCounts = await sendConcurrentRequests(database, 20, () =>
      api.verifyCode(code),
    );

    expect(statusCounts).toEqual({ 200: 1, 422: 19 });
  });
});

describe('attempt limit', () => {
  it.each([
    [4, 200],
    [5, 422],
  ])(
    'after %i failed attempts responds to the correct code with %i',
    async (attemptCount, expectedStatus) => {
      const api = createAccountApi(database);
      const code = await api.receiveCode();

      await sendConcurrentRequests(database, attemptCount, () =>
        api.verifyCode(getIncorrectCode(code)),
      );

      await api.verifyCode(code).expect(expectedStatus);
    },
  );

  it('reports from the fifth failure on that a new code is needed', async () => {
    const api = createAccountApi(database);
    const incorrectCode = getIncorrectCode(await api.receiveCode());
    await sendConcurrentRequests(database, 3, () =>
      api.verifyCode(incorrectCode),
    );

    const responses = [
      await api.verifyCode(incorrectCode),
      await api.verifyCode(incorrectCode),
      await api.verifyCode(incorrectCode),
    ];

    expect(responses.map(({ body }) => body.code)).toEqual([
      'invalid_code',
      'code_attempts_exhausted',
      'code_attempts_exhausted',
    ]);
  });

  it('refuses an IP address after 1,000 failed attempts in an hour', async () => {
    const api = createAccountApi(database);
    const code = await api.receiveCode();
    const { keyHash } = buildFailedAttemptRule(api.authSecret, '127.0.0.1');
    await database.insert(throttleEvents).values(
      Array(999).fill({
        keyHash,
        expiresAt: new Date('2027-01-11T08:00:00Z'),
      }),
    );

    await api.verifyCode(getIncorrectCode(code)).expect(422);

    await api.verifyCode(code).expect(429);
  });

  it('compares only 5 of 20 concurrent incorrect codes', async () => {
    await database.delete(emailCodes);
    const api = createAccountApi(database);
    const code = await api.receiveCode();

    const statusCounts = await sendConcurrentRequests(database, 20, () =>
      api.verifyCode(getIncorrectCode(code)),
    );

    expect(statusCounts).toEqual({ 422: 20 });
    expect(await database.select().from(emailCodes)).toMatchObject([
      { failedAttemptCount: 5 },
    ]);
  });
});

describe('Idempotency-Key', () => {
  const headers = { 'Idempotency-Key': '0b0e7c0e-6f0a-4c56-9d53-1f6f3c1d2a01' };

  it('returns a valid session to a retry with the same key', async () => {
    const api = createAccountApi(database);
    const code = await api.receiveCode();
    await api.verifyCode(code).set(headers).expect(200);

    api.clock.advanceTime(10_000);
    const { body } = await api.verifyCode(code).set(headers).expect(200);

    await api.client
      .get('/account')
      .auth(body.token, { type: 'bearer' })
      .expect(200);
  });

  it('rejects a redeemed code with another key', async () => {
    const api = createAccountApi(database);
    const code = await api.receiveCode();

    await api.verifyCode(code).set(headers).expect(200);

    await api
      .verifyCode(code)
      .set('Idempotency-Key', 'another-idempotency-key')
      .expect(422);
  });

  it('rejects an incorrect code with the same key', async () => {
    const api = createAccountApi(database);
    const code = await api.receiveCode();

    await api.verifyCode(code).set(headers).expect(200);

    await api.verifyCode(getIncorrectCode(code)).set(headers).expect(422);
  });
});
