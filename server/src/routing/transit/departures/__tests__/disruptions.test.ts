import { describe, expect, it } from 'vitest';
import {
  applyAlerts,
  buildNoServiceAlert,
} from '../../../../../test/closureFixtures.js';
import {
  parseClockTime,
  TEST_SERVICE_DAY,
} from '../../../../../test/textTimetable.js';
import {
  buildPlatformUpdate,
  buildReplacementUpdate,
} from '../../../../../test/tripUpdateFixtures.js';
import { listDepartures } from '../listDepartures.js';
import { listLineTimetables } from '../listLineTimetables.js';
import {
  createData,
  formatDepartures,
  GROUP_A,
  HEADWAY_OPTIONS,
} from './departureFixtures.js';

function listNextDepartures(data, limit = 2) {
  return listDepartures(data, GROUP_A, parseClockTime('07:55'), limit);
}

function createClosedData(text, alert, options = {}) {
  const data = createData(text, options);
  return { ...data, ...applyAlerts(data, [alert]) };
}

describe('a platform change', () => {
  const station = { id: 'gare', name: 'Gare' };
  const stops = {
    A: { station, platformCode: '1' },
    A2: { station, platformCode: '2' },
  };

  function findDeparture(update) {
    return listNextDepartures(
      createData('L1  A 08:00  B 08:10', { stops }, [update]),
    )[0];
  }

  function buildStopUpdate(stopTimeUpdate) {
    return { trip: { tripId: 'L1-1' }, stopTimeUpdate: [stopTimeUpdate] };
  }

  it.each([
    ['assigned_stop_id', buildPlatformUpdate('L1-1', 1, 'A2')],
    ['stop_id', buildStopUpdate({ stopId: 'A2', departure: { delay: 0 } })],
    [
      'an update with NO_DATA',
      buildStopUpdate({
        stopSequence: 1,
        scheduleRelationship: 'NO_DATA',
        stopTimeProperties: { assignedStopId: 'A2' },
      }),
    ],
    [
      'a replacement trip',
      buildReplacementUpdate('L1-1', { A2: '08:05', B: '08:15' }),
    ],
  ])('is read from %s', (_, update) => {
    expect(findDeparture(update)).toMatchObject({
      stopId: 't:A2',
      platformCode: '2',
      isPlatformChanged: true,
    });
  });

  it.each([
    ['the scheduled platform', 'A'],
    ['the station itself', 'gare'],
    ['a stop of another station', 'B'],
  ])('is not read from %s', (_, stopId) => {
    expect(findDeparture(buildPlatformUpdate('L1-1', 1, stopId))).toMatchObject(
      { platformCode: '1', isPlatformChanged: false },
    );
  });
});

it('lists a replacement in place of its trip', () => {
  const data = createData('L1  A 08:00  B 08:10  C 08:20', {}, [
    buildReplacementUpdate('L1-1', { A: '08:05', B: '08:15' }),
  ]);

  expect(formatDepartures(listNextDepartures(data))).toEqual(['08:05 B']);
});

describe('a no-service alert', () => {
  it.each([{ routeId: 'L1' }, { stopId: 'A' }, { trip: { tripId: 'L1-1' } }])(
    'for %o cancels the departures of its period',
    selector => {
      const data = createClosedData(
        `L1  A 08:00  B 08:10
         L1  A 08:30  B 08:40`,
        buildNoServiceAlert(selector, '07:00', '08:30'),
      );

      expect(listNextDepartures(data)).toMatchObject([
        { cancelled: true },
        { cancelled: false },
      ]);
    },
  );

  it('cancels a headway line during its period', () => {
    const alert = buildNoServiceAlert({ routeId: 'L1' }, '07:50', '08:15');
    const data = createClosedData(
      'L1  A 00:00  B 00:10',
      alert,
      HEADWAY_OPTIONS,
    );

    expect(listNextDepartures(data)).toMatchObject([
      { cancelled: true, headwayMin: 6 },
    ]);
  });

  it("shortens a headway period in the stop's timetable", () => {
    const alert = buildNoServiceAlert({ routeId: 'L1' }, '06:00', '08:15');
    const data = createClosedData(
      'L1  A 00:00  B 00:10',
      alert,
      HEADWAY_OPTIONS,
    );

    const [{ directions }] = listLineTimetables(
      data,
      GROUP_A,
      TEST_SERVICE_DAY,
    );

    expect(directions[0].headwayPeriods[0]).toMatchObject({
      startAt: '2027-03-01T08:15:00.000Z',
      endAt: '2027-03-01T09:00:00.000Z',
    });
  });
});
