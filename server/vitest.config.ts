import { defineConfig } from 'vitest/config';

const FEED_TEST_PATTERN = '**/*.feeds.test.ts';
const FAULT_TEST_PATTERN = 'test/faults/*.test.ts';

export default defineConfig({
  test: {
    maxWorkers: '100%',
    projects: [
      {
        test: {
          name: 'unit',
          include: ['{src,dev,test}/**/*.test.ts'],
          // A worker then imports Express, Drizzle and the server once instead of once for each file.
          isolate: false,
          exclude: [FEED_TEST_PATTERN, FAULT_TEST_PATTERN],
          testTimeout: 120_000,
          hookTimeout: 120_000,
        },
      },
      {
        test: {
          name: 'faults',
          include: [FAULT_TEST_PATTERN],
          isolate: false,
          testTimeout: 300_000,
          hookTimeout: 120_000,
          expect: { poll: { timeout: 60_000, interval: 100 } },
        },
      },
      {
        test: {
          name: 'feeds',
          include: [`{src,test}/${FEED_TEST_PATTERN}`],
          // One worker runs every file, so it imports a region once.
          isolate: false,
          fileParallelism: false,
          testTimeout: 600_000,
          hookTimeout: 600_000,
        },
      },
    ],
  },
});
