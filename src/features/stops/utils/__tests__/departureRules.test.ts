import { buildBoard } from '../../../../../dev/fixtures/boards';
import {
  buildDeparture,
  busStopFixture,
  lineFixtures,
} from '../../../../../dev/fixtures/stops';
import type { Schemas } from '../../../../api/types';
import { getCountdownMin, listUpcomingDepartures } from '../departureRules';

const stop = { ...busStopFixture, lines: Object.values(lineFixtures) };
const delayedDeparture = buildDeparture(1, 'Technolac', '08:30', {
  expectedTime: '08:34',
});

/** Lists, at `clockTime`, departures that were fetched at 08:12. */
function listDeparturesAt(
  clockTime: string,
  departures: Schemas['Departure'][],
) {
  const board = buildBoard({ stop, departures });

  return listUpcomingDepartures(
    board,
    new Date(`2027-01-11T${clockTime}+01:00`),
  );
}

describe('listUpcomingDepartures', () => {
  it('counts down to the expected time of a realtime departure', () => {
    expect(
      listDeparturesAt('08:12:00', [delayedDeparture]).map(getCountdownMin),
    ).toEqual([22]);
  });

  it('ignores expectedAt when realtime is false', () => {
    const departures = listDeparturesAt('08:12:00', [
      { ...delayedDeparture, realtime: false },
    ]);

    expect(departures.map(getCountdownMin)).toEqual([18]);
  });

  it('keeps the realtime mark for 3 minutes', () => {
    expect(listDeparturesAt('08:15:00', [delayedDeparture])).toMatchObject([
      { isRealtime: true, delayMin: 4 },
    ]);
  });

  it('returns to the scheduled time after 3 minutes', () => {
    expect(listDeparturesAt('08:15:01', [delayedDeparture])).toMatchObject([
      { isRealtime: false, delayMin: 0 },
    ]);
  });

  it('keeps a cancellation after 3 minutes', () => {
    const departure = buildDeparture(1, 'Technolac', '08:30', {
      cancelled: true,
    });

    expect(listDeparturesAt('08:25:00', [departure])).toMatchObject([
      { isCancelled: true },
    ]);
  });

  it('drops a departure that has left', () => {
    expect(
      listDeparturesAt('08:20:01', [buildDeparture(1, 'Technolac', '08:20')]),
    ).toEqual([]);
  });

  it('keeps a delayed departure whose scheduled time has passed', () => {
    const departure = buildDeparture(1, 'Technolac', '08:10', {
      expectedTime: '08:16',
    });

    expect(
      listDeparturesAt('08:12:00', [departure]).map(getCountdownMin),
    ).toEqual([4]);
  });

  it('sorts by the time that is shown', () => {
    const departures = listDeparturesAt('08:12:00', [
      delayedDeparture,
      buildDeparture(2, 'Marlioz', '08:32'),
    ]);

    expect(departures.map(({ headsign }) => headsign)).toEqual([
      'Marlioz',
      'Technolac',
    ]);
  });

  it('measures a delay between the two clock times', () => {
    const departure = {
      ...delayedDeparture,
      scheduledAt: '2027-01-11T08:30:50+01:00',
      expectedAt: '2027-01-11T08:32:05+01:00',
    };

    expect(listDeparturesAt('08:12:00', [departure])).toMatchObject([
      { delayMin: 2 },
    ]);
  });

  it.each([
    ['09:12:00', 1],
    ['09:12:01', 0],
  ])(
    'at %s lists a running headway line %i times',
    (clockTime, expectedCount) => {
      const departure = buildDeparture('C1', 'Technolac', '06:00', {
        headwayMin: 6,
      });

      expect(listDeparturesAt(clockTime, [departure])).toHaveLength(
        expectedCount,
      );
    },
  );
});

describe('getCountdownMin', () => {
  it.each([
    ['09:11:30', 0],
    ['09:10:01', 1],
    ['08:12:01', 59],
    ['08:12:00', null],
  ])('at %s gives %p for a departure at 09:12', (clockTime, expectedMin) => {
    const [departure] = listDeparturesAt(clockTime, [
      buildDeparture(1, 'Technolac', '09:12'),
    ]);

    expect(getCountdownMin(departure)).toBe(expectedMin);
  });

  it('never counts down to a headway line', () => {
    const [departure] = listDeparturesAt('08:12:00', [
      buildDeparture('C1', 'Technolac', '08:20', { headwayMin: 6 }),
    ]);

    expect(getCountdownMin(departure)).toBeNull();
  });
});
