import { randomUUID } from 'node:crypto';
import { expect, it, vi } from 'vitest';
import { sendConcurrentRequests } from '../../../test/concurrentRequests.js';
import { createTestClient } from '../../../test/testClient.js';
import { createTestDatabase } from '../../../test/testDatabase.js';
import { createRateLimiter } from '../rateLimiter.js';

const { database } = await createTestDatabase();

function createLimitedClient(options = {}) {
  const limitRequestRate = createRateLimiter({
    database,
    // Gives each test its own counters.
    authSecret: randomUUID(),
    requestLimits: { perNetworkPerMinute: 1, perSessionPerMinute: 2 },
    isDatabaseWritable: () => true,
    isSessionToken: async token => token.startsWith('session'),
    ...options,
  });
  return createTestClient(limitRequestRate, (_request, response) =>
    response.end(),
  );
}

/** Sends one request for each token in turn. Null is a guest. */
async function listStatuses(client, tokens: (string | null)[]) {
  const statuses = [];
  for (const token of tokens) {
    const headers = token ? { Authorization: `Bearer ${token}` } : {};
    statuses.push((await client.get('/').set(headers)).status);
  }
  return statuses;
}

it('admits exactly perNetworkPerMinute of a burst', async () => {
  const client = createLimitedClient({
    requestLimits: { perNetworkPerMinute: 180, perSessionPerMinute: 2 },
  });

  const statusCounts = await sendConcurrentRequests(database, 200, () =>
    client.get('/'),
  );

  expect(statusCounts).toEqual({ 200: 180, 429: 20 });
});

it('gives each session its own limit', async () => {
  const tokens = ['session1', 'session1', 'session1', 'session2'];

  expect(await listStatuses(createLimitedClient(), tokens)).toEqual([
    200, 200, 429, 200,
  ]);
});

it('counts invented tokens for their network', async () => {
  const tokens = ['invented1', 'invented2'];

  expect(await listStatuses(createLimitedClient(), tokens)).toEqual([200, 429]);
});

it('does not count a token for its network when its lookup fails', async () => {
  const client = createLimitedClient({
    isSessionToken: () => Promise.reject(new Error('Query read timeout')),
  });

  expect(await listStatuses(client, [null, 'session1'])).toEqual([200, 200]);
});

it('counts a guest without a query', async () => {
  const mockQuery = vi.fn();
  const client = createLimitedClient({
    database: { $client: { query: mockQuery } },
  });

  expect(await listStatuses(client, [null, null])).toEqual([200, 429]);
  expect(mockQuery).not.toHaveBeenCalled();
});

it('counts without a query while the database takes no write', async () => {
  const mockQuery = vi.fn();
  const client = createLimitedClient({
    database: { $client: { query: mockQuery } },
    isDatabaseWritable: () => false,
    isSessionToken: mockQuery,
  });

  expect(await listStatuses(client, [null, null, 'session1'])).toEqual([
    200, 429, 200,
  ]);
  expect(mockQuery).not.toHaveBeenCalled();
});
