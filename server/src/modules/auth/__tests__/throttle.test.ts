import { describe, expect, it } from 'vitest';
import { createAccountApi } from '../../../../test/accountApi.js';
import { sendConcurrentRequests } from '../../../../test/concurrentRequests.js';
import { createTestClient } from '../../../../test/testClient.js';
import { createTestDatabase } from '../../../../test/testDatabase.js';
import { createAuthRouter } from '../routes.js';

const { database } = await createTestDatabase();

describe('throttles', () => {
  it.each([
    ['perAddressPerHour', '3570'],
    ['perAddressPerDay', '86370'],
  ])(
    'responds with 429 and Retry-After past %s',
    async (limitName, expectedRetryAfter) => {
      const api = createAccountApi(database, { [limitName]: 1 });
      await api.requestCode().expect(204);

      api.clock.advanceTime(30_000);
      const response = await api.requestCode().expect(429);

      expect(response.body.code).toBe('too_many_codes');
      expect(response.get('Retry-After')).toBe(expectedRetryAfter);
    },
  );

  it('mails again once the window has passed', async () => {
    const api = createAccountApi(database, { perAddressPerHour: 1 });
    await api.requestCode().expect(204);

    api.clock.advanceTime(60 * 60_000);
    await api.requestCode().expect(204);

    expect(api.sentMails).toHaveLength(2);
  });

  it('holds perIpPerHour across 20 concurrent addresses', async () => {
    const api = createAccountApi(database, { perIpPerHour: 3 });

    const statusCounts = await sendConcurrentRequests(database, 20, index =>
      api.requestCode(`rider${index}@example.org`),
    );

    expect(statusCounts).toEqual({ 204: 3, 429: 17 });
  });

  it('shares the limits between servers on one database', async () => {
    const api = createAccountApi(database, { perIpPerHour: 1 });
    const secondServer = createTestClient(createAuthRouter(api));

    await api.requestCode().expect(204);

    await secondServer
      .post('/auth/code')
      .send({ email: 'other@example.org' })
      .expect(429);
  });
});
