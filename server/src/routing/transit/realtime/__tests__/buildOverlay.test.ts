import { describe, expect, it } from 'vitest';
import {
  formatClockTime,
  parseClockTime,
  parseTimetable,
  TEST_SERVICE_DAY,
} from '../../../../../test/textTimetable.js';
import {
  applyTripUpdates,
  buildAddedTripUpdate,
  buildDelayUpdate,
} from '../../../../../test/tripUpdateFixtures.js';
import { findTripRun } from '../../timetable/tripRun.js';

const timetable = parseTimetable(
  'L1  A 08:00  B 08:10  C 08:20  D 08:30  E 08:40  F 08:50',
);
const SCHEDULED_RUN = '08:00 08:10 08:20 08:30 08:40 08:50';

/** The departures of a run, with an asterisk on each prediction. */
function formatRun(data, tripId = 'L1-1', serviceDay = TEST_SERVICE_DAY) {
  const formatTime = call =>
    formatClockTime(call.departureSeconds) + (call.hasRealtime ? '*' : '');
  const { calls } = findTripRun(data, `t:${tripId}`, serviceDay);
  return calls
    .map(call => (call.isSkipped ? 'skipped' : formatTime(call)))
    .join(' ');
}

function predictRun(...stopTimeUpdate) {
  return formatRun(
    applyTripUpdates(timetable, [{ trip: { tripId: 'L1-1' }, stopTimeUpdate }]),
  );
}

describe('predictions', () => {
  it('leaves a trip without an update scheduled', () => {
    expect(formatRun(applyTripUpdates(timetable, []))).toBe(SCHEDULED_RUN);
  });

  it('carries a delay on until the next update or NO_DATA', () => {
    const run = predictRun(
      { stopSequence: 2, departure: { delay: 300 } },
      { stopSequence: 4, arrival: { delay: 60 } },
      { stopSequence: 5, scheduleRelationship: 'NO_DATA' },
    );

    expect(run).toBe('08:00 08:15* 08:25* 08:31* 08:40 08:50');
  });

  it('prefers time to delay', () => {
    const run = predictRun({
      stopSequence: 5,
      departure: { delay: 600, time: parseClockTime('08:42') },
    });

    expect(run).toBe('08:00 08:10 08:20 08:30 08:42* 08:52*');
  });

  it('accepts a negative delay', () => {
    expect(predictRun({ stopSequence: 5, departure: { delay: -120 } })).toBe(
      '08:00 08:10 08:20 08:30 08:38* 08:48*',
    );
  });

  it('keeps a derived time from passing the next stated one', () => {
    const run = predictRun(
      { stopSequence: 3, departure: { delay: 900 } },
      { stopSequence: 5, arrival: { delay: 60 } },
    );

    expect(run).toBe('08:00 08:10 08:35* 08:41* 08:41* 08:51*');
  });

  it('keeps the times after NO_DATA from running backwards', () => {
    const run = predictRun(
      { stopSequence: 4, departure: { delay: 900 } },
      { stopSequence: 5, scheduleRelationship: 'NO_DATA' },
    );

    expect(run).toBe('08:00 08:10 08:20 08:45* 08:45 08:50');
  });

  it('carries a delay past a skipped stop', () => {
    const run = predictRun(
      { stopSequence: 4, departure: { delay: 60 } },
      { stopId: 'E', scheduleRelationship: 'SKIPPED' },
    );

    expect(run).toBe('08:00 08:10 08:20 08:31* skipped 08:51*');
  });

  it('ignores a time in milliseconds', () => {
    expect(
      predictRun({
        stopSequence: 2,
        departure: { time: parseClockTime('08:12') * 1000 },
      }),
    ).toBe(SCHEDULED_RUN);
  });

  it('matches a repeated stop_id forward from the previous match', () => {
    const loop = parseTimetable('L1  A 08:00  B 08:10  A 08:20');
    const stopTimeUpdate = [
      { stopId: 'A', departure: { delay: 60 } },
      { stopId: 'A', arrival: { delay: 180 } },
    ];

    expect(
      formatRun(
        applyTripUpdates(loop, [{ trip: { tripId: 'L1-1' }, stopTimeUpdate }]),
      ),
    ).toBe('08:01* 08:11* 08:23*');
  });

  it("matches a stop by its station's id", () => {
    const withStation = parseTimetable('L1  A 08:00  B 08:10', {
      stops: { B: { station: { id: 'gare', name: 'Gare' } } },
    });
    const stopTimeUpdate = [{ stopId: 'gare', arrival: { delay: 60 } }];

    expect(
      formatRun(
        applyTripUpdates(withStation, [
          { trip: { tripId: 'L1-1' }, stopTimeUpdate },
        ]),
      ),
    ).toBe('08:00 08:11*');
  });
});

describe('trip matching', () => {
  it.each(['CANCELED', 'DELETED'])(
    "applies %s to today's run only",
    scheduleRelationship => {
      const data = applyTripUpdates(timetable, [
        { trip: { tripId: 'L1-1', scheduleRelationship } },
      ]);

      expect(findTripRun(data, 't:L1-1', TEST_SERVICE_DAY).isCancelled).toBe(
        true,
      );
      expect(
        findTripRun(data, 't:L1-1', TEST_SERVICE_DAY + 1).isCancelled,
      ).toBe(false);
    },
  );

  it('applies an update to the run of its start_date', () => {
    const data = applyTripUpdates(timetable, [
      {
        trip: {
          tripId: 'L1-1',
          startDate: '20270302',
          scheduleRelationship: 'CANCELED',
        },
      },
    ]);

    expect(findTripRun(data, 't:L1-1', TEST_SERVICE_DAY + 1).isCancelled).toBe(
      true,
    );
  });

  it("takes yesterday's run when it is nearest and start_date is absent", () => {
    const nightLine = parseTimetable('L1  A 23:50  B 24:30');

    const data = applyTripUpdates(nightLine, [buildDelayUpdate('L1-1', 60)], {
      now: '24:10',
    });

    expect(formatRun(data)).toBe('23:51* 00:31+1*');
  });

  it('matches an unknown trip id by route, direction and start time', () => {
    const trip = {
      tripId: 'renumbered',
      routeId: 'L1',
      directionId: 0,
      startTime: '08:00:00',
    };

    expect(formatRun(applyTripUpdates(timetable, [{ trip, delay: 60 }]))).toBe(
      '08:01* 08:11* 08:21* 08:31* 08:41* 08:51*',
    );
  });

  it('matches an exact frequency run by its start time', () => {
    const frequencies = [
      {
        startSeconds: 28_800,
        endSeconds: 32_400,
        headwaySeconds: 1800,
        hasExactTimes: true,
      },
    ];
    const shuttle = parseTimetable('L1  A 00:00  B 00:10', {
      trips: { 'L1-1': { frequencies } },
    });

    const data = applyTripUpdates(shuttle, [
      { trip: { tripId: 'L1-1', startTime: '08:30:00' }, delay: 60 },
    ]);

    expect(formatRun(data, 'L1-1@30600')).toBe('08:31* 08:41*');
  });

  it('counts matched and unmatched updates', () => {
    const { report } = applyTripUpdates(timetable, [
      buildDelayUpdate('L1-1', 60),
      buildDelayUpdate('unknown', 60),
    ]);

    expect(report).toEqual({
      feedId: 't',
      isStale: false,
      matchedCount: 1,
      unmatchedCount: 1,
    });
  });

  it.each([
    [180, true],
    [181, false],
  ])(
    'with a header %i s old, applies predictions: %s',
    (ageSeconds, expected) => {
      const data = applyTripUpdates(timetable, [buildDelayUpdate('L1-1', 60)], {
        ageSeconds,
      });

      expect(
        findTripRun(data, 't:L1-1', TEST_SERVICE_DAY).calls[0].hasRealtime,
      ).toBe(expected);
    },
  );
});

describe('added trips', () => {
  it.each(['NEW', 'ADDED'])('adds a %s trip', relationship => {
    const data = applyTripUpdates(timetable, [
      buildAddedTripUpdate('L1', { A: '08:05', C: '08:15' }, relationship),
    ]);

    expect(formatRun(data, 'extra')).toBe('08:05* 08:15*');
  });

  it.each([
    ['route', buildAddedTripUpdate('L9', { A: '08:05', C: '08:15' })],
    [
      'stop',
      buildAddedTripUpdate('L1', { A: '08:05', Z: '08:10', C: '08:15' }),
    ],
  ])('counts a trip with an unknown %s as unmatched', (_, update) => {
    expect(applyTripUpdates(timetable, [update]).report.unmatchedCount).toBe(1);
  });
});
