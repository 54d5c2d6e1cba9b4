import { expect, it } from 'vitest';
import {
  parseClockTime,
  parseTimetable,
} from '../../../../../test/textTimetable.js';
import { applyTripUpdates } from '../../../../../test/tripUpdateFixtures.js';
import { formatRun } from './runFixtures.js';

/** B was two rows, with stop_sequence 2 and 3. */
const timetable = parseTimetable('L1  A 08:00  B 08:10-08:12  C 08:20', {
  stopTimes: {
    'L1-1 B': { lastStopSequence: 3 },
    'L1-1 C': { stopSequence: 4 },
  },
});

function formatUpdatedRun(...stopTimeUpdate) {
  return formatRun(
    applyTripUpdates(timetable, [{ trip: { tripId: 'L1-1' }, stopTimeUpdate }]),
  );
}

function departAt(time) {
  return { departure: { time: parseClockTime(time) } };
}

it("does not take the first row's departure for the call's", () => {
  expect(formatUpdatedRun({ stopSequence: 2, ...departAt('08:10') })).toBe(
    '08:00 08:12* 08:20*',
  );
});

it('takes the departure from the last row', () => {
  expect(formatUpdatedRun({ stopSequence: 3, ...departAt('08:15') })).toBe(
    '08:00 08:15* 08:23*',
  );
});

it('matches both rows by stop_id', () => {
  expect(
    formatUpdatedRun(
      { stopId: 'B', ...departAt('08:11') },
      { stopId: 'B', ...departAt('08:16') },
    ),
  ).toBe('08:00 08:16* 08:24*');
});
