import { pino } from 'pino';
import { afterAll, describe, expect, it, onTestFinished } from 'vitest';
import { createFakeClock } from '../../../test/fakeClock.js';
import {
  parseClockTime,
  parseTimetable,
  TEST_FEED_ID,
  TEST_SERVICE_DAY,
} from '../../../test/textTimetable.js';
import {
  buildReplacementUpdate,
  encodeTripUpdates,
} from '../../../test/tripUpdateFixtures.js';
import { startListener } from '../../http/drainableListener.js';
import { formatRun } from '../../routing/transit/realtime/__tests__/runFixtures.js';
import { createLiveFeeds } from '../liveFeeds.js';

const CANCELLATION = {
  trip: { tripId: 'L1-1', scheduleRelationship: 'CANCELED' },
};
const DELAY_AND_SKIP = {
  trip: { tripId: 'L1-1' },
  stopTimeUpdate: [
    { stopId: 'A', departure: { delay: 60 } },
    { stopId: 'B', scheduleRelationship: 'SKIPPED' },
  ],
};
const SCHEDULED_RUN = '08:30 08:40 08:50';
const CANCELLED_RUN = 'skipped skipped skipped';

/** Null makes the feed answer 503. */
let feedBytes: Uint8Array | null = null;
const listener = await startListener(
  (_request, response) =>
    response.writeHead(feedBytes ? 200 : 503).end(feedBytes),
  0,
  '127.0.0.1',
);
afterAll(listener.drainConnections);

function publishUpdates(tripUpdates, time) {
  feedBytes = encodeTripUpdates(
    tripUpdates,
    time ? { timestamp: parseClockTime(time) } : {},
  );
}

async function startFeeds(
  clock,
  previous?,
  timetableText = 'L1  A 08:30  B 08:40  C 08:50',
) {
  const timetable = parseTimetable(timetableText);
  const region = {
    transitFeeds: [
      { id: TEST_FEED_ID, tripUpdatesUrl: `http://127.0.0.1:${listener.port}` },
    ],
    gbfsFeeds: [],
  };
  const feeds = createLiveFeeds(
    { region, timetable, flexFeeds: [] },
    { clock, logger: pino({ enabled: false }) },
  );
  onTestFinished(feeds.stopPolling);
  await feeds.startPolling(previous);

  return {
    feeds,
    formatCurrentRun: (serviceDay = TEST_SERVICE_DAY) =>
      formatRun({ timetable, overlay: feeds.getOverlay() }, 'L1-1', serviceDay),
  };
}

/** Receives `update` at 08:00, after which the feed fails for `outageMinutes`. */
async function startOutage(update, outageMinutes = 4, headerTime = '08:00') {
  const clock = createFakeClock('2027-03-01T08:00:00Z');
  publishUpdates([update], headerTime);
  const started = await startFeeds(clock);
  started.feeds.getOverlay();

  feedBytes = null;
  clock.advanceTime(outageMinutes * 60_000);
  await started.feeds.pollFeeds();
  return { clock, ...started };
}

describe('a new message', () => {
  const FILLER = Array(100).fill({ trip: { tripId: 'unknown' } });

  function startWithUpdates(tripUpdates) {
    publishUpdates(tripUpdates, '08:00');
    return startFeeds(createFakeClock('2027-03-01T08:00:00Z'));
  }

  it('keeps the overlay if it repeats the last one', async () => {
    const { feeds } = await startWithUpdates([CANCELLATION]);
    const overlay = feeds.getOverlay();

    await feeds.pollFeeds();

    expect(feeds.getOverlay()).toBe(overlay);
  });

  it('changes nothing if its last entity is invalid', async () => {
    const { feeds, formatCurrentRun } = await startWithUpdates([]);
    publishUpdates([CANCELLATION, ...FILLER], '08:01');
    // Field 2, length-delimited, with no content: an entity without its required id.
    feedBytes = Buffer.concat([feedBytes, Buffer.from([0x12, 0x00])]);

    await feeds.pollFeeds();

    expect(formatCurrentRun()).toBe(SCHEDULED_RUN);
    expect(feeds.listFeedHealth()[0].lastError).toContain(
      'not a GTFS-Realtime FeedMessage',
    );
  });
});

describe('a trip-update feed that has failed for more than 180 s', () => {
  it('keeps a cancellation', async () => {
    const { formatCurrentRun } = await startOutage(CANCELLATION);

    expect(formatCurrentRun()).toBe(CANCELLED_RUN);
  });

  it.each([
    ['with', '08:00'],
    ['without', null],
  ])(
    'keeps a skipped stop and drops the predictions, %s a header timestamp',
    async (_, headerTime) => {
      const { formatCurrentRun } = await startOutage(
        DELAY_AND_SKIP,
        4,
        headerTime,
      );

      expect(formatCurrentRun()).toBe('08:30 skipped 08:50');
    },
  );

  it('keeps a replacement, which is no longer live', async () => {
    const { formatCurrentRun } = await startOutage(
      buildReplacementUpdate('L1-1', { A: '08:35', C: '08:55' }),
    );

    expect(formatCurrentRun()).toBe('08:35 08:55');
  });

  it("does not move a cancellation to the next day's run", async () => {
    const { formatCurrentRun } = await startOutage(CANCELLATION, 24 * 60);

    expect(formatCurrentRun(TEST_SERVICE_DAY + 1)).toBe(
      '08:30+1 08:40+1 08:50+1',
    );
  });

  it('keeps a cancellation when it answers with an old, empty message', async () => {
    const { feeds, formatCurrentRun } = await startOutage(CANCELLATION);

    publishUpdates([], '07:00');
    await feeds.pollFeeds();

    expect(formatCurrentRun()).toBe(CANCELLED_RUN);
  });

  it('withdraws a cancellation that its next fresh message omits', async () => {
    const { feeds, formatCurrentRun } = await startOutage(CANCELLATION);

    publishUpdates([], '08:04');
    await feeds.pollFeeds();

    expect(formatCurrentRun()).toBe(SCHEDULED_RUN);
  });

  it('keeps a cancellation across an import that renumbers the trips', async () => {
    const { clock, feeds } = await startOutage(CANCELLATION);

    const { formatCurrentRun } = await startFeeds(
      clock,
      feeds,
      `L2  A 08:00  B 08:10
       L1  A 08:30  B 08:40  C 08:50`,
    );

    expect(formatCurrentRun()).toBe(CANCELLED_RUN);
  });
});
