import { describe, expect, it } from 'vitest';
import {
  parseClockTime,
  parseTimetable,
} from '../../../../../test/textTimetable.js';
import {
  applyTripUpdates,
  buildDelayUpdate,
} from '../../../../../test/tripUpdateFixtures.js';
import { formatRun, timetable } from './runFixtures.js';

const SCHEDULED_RUN = '08:00 08:10 08:20 08:30 08:40 08:50';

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

describe('a scheduled wait', () => {
  const withWait = parseTimetable('L1  A 08:20  B 08:30-08:40  C 08:45');

  function predictWait(...stopTimeUpdate) {
    return formatRun(
      applyTripUpdates(withWait, [
        { trip: { tripId: 'L1-1' }, stopTimeUpdate },
      ]),
    );
  }

  function buildArrival(stopId, time) {
    return { stopId, arrival: { time: parseClockTime(time) } };
  }

  it('never postpones the arrival given for the next stop', () => {
    expect(
      predictWait(buildArrival('B', '08:42'), buildArrival('C', '08:47')),
    ).toBe('08:20 08:42* 08:47*');
  });

  it('absorbs a delay that is shorter than it', () => {
    expect(predictWait(buildArrival('B', '08:36'))).toBe('08:20 08:40* 08:45*');
  });

  it('shortens a delay that is carried from an earlier stop', () => {
    expect(predictWait({ stopId: 'A', departure: { delay: 720 } })).toBe(
      '08:32* 08:42* 08:47*',
    );
  });

  it('holds an early vehicle', () => {
    expect(predictWait(buildArrival('B', '08:27'))).toBe('08:20 08:40* 08:45*');
  });

  it('ends by the arrival given for the next stop', () => {
    expect(
      predictWait(buildArrival('B', '08:30'), buildArrival('C', '08:38')),
    ).toBe('08:20 08:38* 08:38*');
  });

  it('does not change a departure that is given', () => {
    expect(
      predictWait({ ...buildArrival('B', '08:36'), departure: { delay: 180 } }),
    ).toBe('08:20 08:43* 08:48*');
  });

  it('is not assumed in a dwell of two minutes', () => {
    const withDwell = parseTimetable('L1  A 08:20  B 08:30-08:32  C 08:45');

    expect(
      formatRun(applyTripUpdates(withDwell, [buildDelayUpdate('L1-1', 300)])),
    ).toBe('08:25* 08:37* 08:50*');
  });
});
