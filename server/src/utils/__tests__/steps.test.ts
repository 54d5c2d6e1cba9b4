import { expect, it } from 'vitest';
import { flatMapInSteps, runSteps } from '../steps.js';

it('runs other callbacks between two steps', async () => {
  const events: string[] = [];
  setImmediate(() => events.push('request'));

  await runSteps(
    flatMapInSteps(['first', 'second'], name => [events.push(name)]),
  );

  expect(events).toEqual(['first', 'request', 'second']);
});
