import { describe, expect, it } from 'vitest';
import {
  parseTimetable,
  TEST_SERVICE_DAY,
} from '../../../../../test/textTimetable.js';
import {
  applyTripUpdates,
  buildAddedTripUpdate,
  buildDuplicationUpdate,
  buildReplacementUpdate,
} from '../../../../../test/tripUpdateFixtures.js';
import { listTripRuns } from '../../timetable/tripRun.js';
import { formatRun, timetable } from './runFixtures.js';

describe('a REPLACEMENT trip', () => {
  const replacement = buildReplacementUpdate('L1-1', {
    A: '08:05',
    D: '08:25',
    C: '08:35',
  });

  it('has the given stops and times', () => {
    expect(formatRun(applyTripUpdates(timetable, [replacement]))).toBe(
      '08:05* 08:25* 08:35*',
    );
  });

  it("leaves the next day's run as scheduled", () => {
    const data = applyTripUpdates(timetable, [replacement]);

    expect(formatRun(data, 'L1-1', TEST_SERVICE_DAY + 1)).toBe(
      '08:00+1 08:10+1 08:20+1 08:30+1 08:40+1 08:50+1',
    );
  });

  it("keeps a stop's ban on boarding", () => {
    const restricted = parseTimetable('L1  A 08:00  D 08:10  C 08:20', {
      stopTimes: { 'L1-1 D': { pickupType: 1 } },
    });

    const [{ calls }] = listTripRuns(
      applyTripUpdates(restricted, [replacement]),
      't:L1-1',
      TEST_SERVICE_DAY,
    );

    expect(calls.map(call => call.canBoard)).toEqual([true, false, false]);
  });

  it('is an ordinary update when it gives delays and no times', () => {
    const update = {
      ...replacement,
      stopTimeUpdate: [{ stopId: 'E', departure: { delay: 60 } }],
    };

    expect(formatRun(applyTripUpdates(timetable, [update]))).toBe(
      '08:00 08:10 08:20 08:30 08:41* 08:51*',
    );
  });
});

describe('a DUPLICATED trip', () => {
  const duplication = buildDuplicationUpdate('L1-1', '09:00:00');

  it('runs from the given start time', () => {
    expect(formatRun(applyTripUpdates(timetable, [duplication]), 'copy')).toBe(
      '09:00 09:10 09:20 09:30 09:40 09:50',
    );
  });

  it('takes the predictions, and the original does not', () => {
    const data = applyTripUpdates(timetable, [
      {
        ...duplication,
        stopTimeUpdate: [{ stopSequence: 5, departure: { delay: 60 } }],
      },
    ]);

    expect([formatRun(data, 'copy'), formatRun(data)]).toEqual([
      '09:00 09:10 09:20 09:30 09:41* 09:51*',
      '08:00 08:10 08:20 08:30 08:40 08:50',
    ]);
  });

  it('is added once when the feed repeats it as ADDED', () => {
    const repetition = buildAddedTripUpdate('L1', { A: '09:00', B: '09:10' });
    repetition.trip.tripId = 'copy';

    const { overlay } = applyTripUpdates(timetable, [repetition, duplication]);

    expect(overlay.added.trips).toHaveLength(1);
  });

  it.each([
    ['an unknown original', buildDuplicationUpdate('L9-1', '09:00:00')],
    ['no start time', buildDuplicationUpdate('L1-1', '')],
  ])('counts as unmatched with %s', (_, update) => {
    expect(applyTripUpdates(timetable, [update]).report.unmatchedCount).toBe(1);
  });
});
