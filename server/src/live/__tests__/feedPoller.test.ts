import { pino } from 'pino';
import { expect, it, onTestFinished, vi } from 'vitest';
import { createFakeClock } from '../../../test/fakeClock.js';
import { FeedPoller } from '../feedPoller.js';

async function createLoadedPoller() {
  const clock = createFakeClock();
  const mockLoadFeed = vi.fn(async () => ({
    value: 'data',
    updatedAtMs: clock.getCurrentTime().getTime(),
    maxAgeMs: 180_000,
    pollIntervalMs: 20_000,
  }));
  const poller = new FeedPoller(mockLoadFeed, {
    clock,
    logger: pino({ enabled: false }),
  });
  onTestFinished(() => poller.stopPolling());

  await poller.pollNow();
  return { poller, clock, mockLoadFeed };
}

function useFakeTimers() {
  vi.useFakeTimers();
  onTestFinished(() => {
    vi.useRealTimers();
  });
}

it('stays ok after one failed poll', async () => {
  const { poller, mockLoadFeed } = await createLoadedPoller();
  mockLoadFeed.mockRejectedValue(new Error('HTTP status 503'));

  await poller.pollNow();

  expect(poller.getHealth()).toEqual({
    state: 'ok',
    ageSeconds: 0,
    lastError: 'HTTP status 503',
  });
});

it('is failing after two failed polls, and keeps its data', async () => {
  const { poller, mockLoadFeed } = await createLoadedPoller();
  mockLoadFeed.mockRejectedValue(new Error('HTTP status 503'));

  await poller.pollNow();
  await poller.pollNow();

  expect(poller.getState()).toBe('failing');
  expect(poller.getLastValue()).toBe('data');
});

it('recovers at the first successful poll', async () => {
  const { poller, mockLoadFeed } = await createLoadedPoller();
  mockLoadFeed
    .mockRejectedValueOnce(new Error('timeout'))
    .mockRejectedValueOnce(new Error('timeout'));
  await poller.pollNow();
  await poller.pollNow();

  await poller.pollNow();

  expect(poller.getHealth()).toMatchObject({ state: 'ok', lastError: null });
});

it('is stale once its data is older than maxAgeMs', async () => {
  const { poller, clock } = await createLoadedPoller();

  clock.advanceTime(181_000);

  expect(poller.getHealth()).toMatchObject({ state: 'stale', ageSeconds: 181 });
});

it('refuses data whose timestamp is more than 24 h ahead', async () => {
  const { poller, mockLoadFeed } = await createLoadedPoller();
  mockLoadFeed.mockResolvedValue({
    value: 'future data',
    updatedAtMs: 1.8e15,
    maxAgeMs: 180_000,
    pollIntervalMs: 20_000,
  });

  await poller.pollNow();

  expect(poller.getLastValue()).toBe('data');
  expect(poller.getHealth().lastError).toBe(
    "the feed's timestamp must be at most 24 h ahead, got 1800000000000 epoch seconds",
  );
});

it('polls again after pollIntervalMs', async () => {
  useFakeTimers();
  const { mockLoadFeed } = await createLoadedPoller();

  await vi.advanceTimersByTimeAsync(40_000);

  expect(mockLoadFeed).toHaveBeenCalledTimes(3);
});

it('does not poll after stopPolling', async () => {
  useFakeTimers();
  const { poller, mockLoadFeed } = await createLoadedPoller();

  poller.stopPolling();
  await vi.advanceTimersByTimeAsync(40_000);

  expect(mockLoadFeed).toHaveBeenCalledOnce();
});

it('doubles the delay after each failure, up to 2 minutes', async () => {
  useFakeTimers();
  const { poller, mockLoadFeed } = await createLoadedPoller();
  const startTimeMs = Date.now();
  const pollTimesSeconds = [];
  mockLoadFeed.mockImplementation(async () => {
    pollTimesSeconds.push((Date.now() - startTimeMs) / 1000);
    throw new Error('HTTP status 503');
  });

  await poller.pollNow();
  await vi.advanceTimersByTimeAsync(350_000);

  expect(pollTimesSeconds).toEqual([0, 15, 45, 105, 225, 345]);
});
