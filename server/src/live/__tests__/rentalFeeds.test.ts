import express from 'express';
import { pino } from 'pino';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { createFakeClock } from '../../../test/fakeClock.js';
import { startHttpServer } from '../../../test/httpServer.js';
import {
  buildStation,
  buildStationStatus,
} from '../../feeds/gbfs/__tests__/gbfsFixtures.js';
import { createRentalFeeds } from '../rentalFeeds.js';

const DATA_BY_FILE_NAME = {
  system_information: { name: 'Vélolac' },
  station_information: { stations: [buildStation()] },
  station_status: { stations: [buildStationStatus()] },
};

function createPoller(url: string, clock = createFakeClock()) {
  const poller = createRentalFeeds(
    { gbfsFeeds: [{ id: 'bikes', url }], operatorUrlSchemes: [] },
    { clock, logger: pino({ enabled: false }) },
  ).pollersByFeedId.get('bikes');
  onTestFinished(() => poller.stopPolling());
  return poller;
}

describe('static files', () => {
  async function listSecondPollFileNames(elapsedMs: number) {
    const clock = createFakeClock();
    let fileNames = [];
    const baseUrl = await startHttpServer(
      express().get('/:name', ({ params }, response) => {
        fileNames.push(params.name);
        const feeds = Object.keys(DATA_BY_FILE_NAME).map(name => ({
          name,
          url: `${baseUrl}/${name}`,
        }));
        response.json({
          last_updated: clock.getCurrentTime().getTime() / 1000,
          ttl: 0,
          data: DATA_BY_FILE_NAME[params.name] ?? { feeds },
        });
      }),
    );
    const poller = createPoller(`${baseUrl}/gbfs`, clock);
    await poller.pollNow();

    fileNames = [];
    clock.advanceTime(elapsedMs);
    await poller.pollNow();
    return fileNames.sort();
  }

  it('are not requested at each poll', async () => {
    expect(await listSecondPollFileNames(15_000)).toEqual(['station_status']);
  });

  it('are requested again after 10 minutes', async () => {
    expect(await listSecondPollFileNames(10 * 60_000)).toEqual([
      'gbfs',
      'station_information',
      'station_status',
      'system_information',
    ]);
  });
});

describe('a publisher that limits requests', () => {
  async function createRefusedPoller(status: number, headers: object) {
    const url = await startHttpServer((_request, response) =>
      response.writeHead(status, headers).end(),
    );
    vi.useFakeTimers({
      toFake: ['Date', 'setTimeout', 'clearTimeout'],
      now: new Date('2027-01-11T08:00:00Z'),
    });
    onTestFinished(() => {
      vi.useRealTimers();
    });

    const poller = createPoller(url);
    await poller.pollNow();
    return { poller, url };
  }

  async function measureNextPollDelayMs(poller) {
    const startTimeMs = Date.now();
    const pollTimeMs = new Promise<number>(resolve =>
      vi.spyOn(poller, 'pollNow').mockImplementation(() => resolve(Date.now())),
    );
    await vi.runOnlyPendingTimersAsync();
    return (await pollTimeMs) - startTimeMs;
  }

  it.each([
    [429, { 'Retry-After': '300' }, 300_000],
    [503, { 'Retry-After': 'Mon, 11 Jan 2027 08:10:00 GMT' }, 600_000],
    [429, { 'Retry-After': '99999999999' }, 3_600_000],
    [429, {}, 60_000],
  ])(
    'with status %i and %j is polled again after %i ms',
    async (status, headers, expectedDelayMs) => {
      const { poller } = await createRefusedPoller(status, headers);

      expect(await measureNextPollDelayMs(poller)).toBe(expectedDelayMs);
    },
  );

  it('is not polled early after an import', async () => {
    const { poller, url } = await createRefusedPoller(429, {
      'Retry-After': '300',
    });
    const nextPoller = createPoller(url);

    nextPoller.inheritState(poller);
    await nextPoller.startPolling();

    expect(await measureNextPollDelayMs(nextPoller)).toBe(300_000);
  });
});
