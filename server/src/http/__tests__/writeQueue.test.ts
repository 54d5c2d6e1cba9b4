import { EventEmitter, once } from 'node:events';
import { expect, it } from 'vitest';
import { createTestClient } from '../../../test/testClient.js';
import { createWriteQueue } from '../writeQueue.js';

const HEADERS = { Authorization: 'Bearer session' };

it("runs all of a session's writes, three at a time", async () => {
  const runningResponses = [];
  const client = createTestClient(createWriteQueue(), (_request, response) => {
    runningResponses.push(response);
  });
  const responses = Promise.all(
    Array.from({ length: 6 }, () => client.post('/').set(HEADERS)),
  );

  for (let batchIndex = 0; batchIndex < 2; batchIndex++) {
    await expect
      .poll(() => runningResponses.length, { timeout: 60_000 })
      .toBe(3);
    runningResponses.splice(0).forEach(response => response.end());
  }

  expect(await responses).toHaveLength(6);
});

it('does not count a write whose connection closed before it was queued', async () => {
  const events = new EventEmitter();
  const client = createTestClient(
    async (request, response, next) => {
      if (request.path === '/lost') {
        request.socket.destroy();
        await once(response, 'close');
      }
      next();
    },
    createWriteQueue(),
    (_request, response) => {
      response.end();
      events.emit('handled');
    },
  );
  for (let index = 0; index < 3; index++) {
    await Promise.allSettled([
      once(events, 'handled'),
      client.post('/lost').set(HEADERS),
    ]);
  }

  expect((await client.post('/').set(HEADERS)).status).toBe(200);
});
