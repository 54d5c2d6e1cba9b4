import { pathToFileURL } from 'node:url';
import { expect, it, onTestFinished } from 'vitest';
import { writeTemporaryFile } from '../../../test/temporaryFile.js';
import { spawnPlannerThreads, startPlannerPool } from '../plannerPool.js';

const ECHO_WORKER_SOURCE = `
  let preparationCount = 0;
  export function warmUpPlanner() {}
  export function prepareSearches() { preparationCount += 1; }
  export const planTrip = task => task.input;
  export const refreshItinerary = () => preparationCount;
`;

async function startEchoPool() {
  const workerUrl = pathToFileURL(
    await writeTemporaryFile('worker.mjs', ECHO_WORKER_SOURCE),
  );
  const pool = await startPlannerPool(
    spawnPlannerThreads([], { workerUrl, threadCount: 1 }),
    () => ({ nowSeconds: 0, overlay: {}, rentals: {}, alerts: [] }),
  );
  onTestFinished(() => pool.close());
  return pool;
}

function submitSearches(pool, count: number) {
  return Promise.allSettled(
    Array.from({ length: count }, (_, index) => pool.planTrip(index)),
  );
}

it('runs waiting searches in the order of their arrival', async () => {
  const pool = await startEchoPool();
  const finishedIndexes = [];

  await Promise.all(
    [0, 1, 2, 3, 4].map(async index =>
      finishedIndexes.push(await pool.planTrip(index)),
    ),
  );

  expect(finishedIndexes).toEqual([0, 1, 2, 3, 4]);
});

it('refuses the 65th pending search of a thread with 503 and a retry delay', async () => {
  const results = await submitSearches(await startEchoPool(), 65);

  expect(results.slice(63)).toMatchObject([
    { value: 63 },
    { reason: { status: 503, code: 'planner_busy', retryAfterSeconds: 1 } },
  ]);
});

it('accepts searches again once the queue has drained', async () => {
  const pool = await startEchoPool();
  await submitSearches(pool, 65);

  expect(await pool.planTrip('query')).toBe('query');
});

it('prepares an idle thread', async () => {
  const pool = await startEchoPool();

  await pool.prepareThreads();

  expect(await pool.refreshItinerary()).toBe(1);
});

it('adds no preparation behind a pending search', async () => {
  const pool = await startEchoPool();

  await Promise.all([pool.planTrip('query'), pool.prepareThreads()]);

  expect(await pool.refreshItinerary()).toBe(0);
});
