import { describe, expect, it } from 'vitest';
import { TEST_SERVICE_DAY } from '../../../../../test/textTimetable.js';
import { listLineTimetables } from '../listLineTimetables.js';
import {
  createData,
  formatDepartures,
  GROUP_A,
  HEADWAY_OPTIONS,
} from './departureFixtures.js';

describe('listLineTimetables', () => {
  it('groups a service day by direction, under its most frequent headsign', () => {
    const text = `
      L1  A 08:00  B 08:10  C 08:20
      L1  A 09:00  B 09:10
      L1  A 24:30  B 24:40  C 24:50
      L1  A 10:00  Z 10:10
    `;
    const data = createData(text, { trips: { 'L1-4': { directionId: 1 } } });

    const [{ directions }] = listLineTimetables(
      data,
      GROUP_A,
      TEST_SERVICE_DAY,
    );

    expect(
      directions.map(({ headsign, departures }) => [
        headsign,
        formatDepartures(departures),
      ]),
    ).toEqual([
      ['C', ['00:30 C', '08:00 C', '09:00 B', '00:30+1 C']],
      ['Z', ['10:00 Z']],
    ]);
  });

  it('starts a date with the trips of the previous service day that leave after midnight', () => {
    const data = createData(`
      L1  A 05:06  B 05:16
      L1  A 23:50  B 24:05
      L1  A 26:51  B 27:01
    `);

    const [{ directions }] = listLineTimetables(
      data,
      GROUP_A,
      TEST_SERVICE_DAY + 1,
    );

    expect(formatDepartures(directions[0].departures)).toEqual([
      '02:51+1 B',
      '05:06+1 B',
      '23:50+1 B',
      '02:51+2 B',
    ]);
  });

  it('lists the periods of a headway line', () => {
    const [{ directions }] = listLineTimetables(
      createData('L1  A 00:00  B 00:10', HEADWAY_OPTIONS),
      GROUP_A,
      TEST_SERVICE_DAY,
    );

    expect(directions[0].headwayPeriods).toEqual([
      {
        startAt: '2027-03-01T07:00:00.000Z',
        endAt: '2027-03-01T09:00:00.000Z',
        headwayMin: 6,
      },
      {
        startAt: '2027-03-01T16:00:00.000Z',
        endAt: '2027-03-01T19:00:00.000Z',
        headwayMin: 10,
      },
    ]);
  });
});
