import { expect, it } from 'vitest';
import { sendConcurrentRequests } from '../../../test/concurrentRequests.js';
import { createTestClient } from '../../../test/testClient.js';
import { createTestDatabase } from '../../../test/testDatabase.js';
import { createRateLimiter } from '../rateLimiter.js';

const { database } = await createTestDatabase();

it('admits exactly requestsPerMinute of a burst', async () => {
  const limitRequestRate = createRateLimiter({
    database,
    authSecret: 'secret',
    requestsPerMinute: 180,
  });
  const client = createTestClient(limitRequestRate, (_request, response) =>
    response.end(),
  );

  const statusCounts = await sendConcurrentRequests(database, 200, () =>
    client.get('/'),
  );

  expect(statusCounts).toEqual({ 200: 180, 429: 20 });
});
