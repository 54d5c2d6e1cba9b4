import { expect, it } from 'vitest';
import { createTestClient } from '../../../test/testClient.js';
import { HttpProblem } from '../problem.js';

it("sends a problem's retry delay as Retry-After", async () => {
  const client = createTestClient(() => {
    throw new HttpProblem(503, 'planner_busy', 'Queue is full', 2);
  });

  expect((await client.get('/')).headers['retry-after']).toBe('2');
});
