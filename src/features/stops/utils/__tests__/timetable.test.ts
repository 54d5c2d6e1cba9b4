import {
  buildDeparture,
  busStopFixture,
  carpoolStopFixture,
  lineFixtures,
} from '../../../../../dev/fixtures/stops';
import { FIXTURE_NOW } from '../../../../../dev/fixtures/time';
import {
  headwayTimetableFixture,
  timetableFixture,
} from '../../../../../dev/fixtures/timetable';
import type { Schemas } from '../../../../api/types';
import {
  groupEntriesByHour,
  listTimetableEntries,
  resolveSelection,
} from '../timetable';
import { buildTimetableSpeech } from '../timetableLabels';

function buildTrip(
  clockTime: string,
  overrides?: Parameters<typeof buildDeparture>[3],
) {
  return buildDeparture(1, 'Technolac', clockTime, {
    id: clockTime,
    ...overrides,
  });
}

function buildTimetable(
  departures: Schemas['TimetableDeparture'][],
  serviceDate = '2027-01-11',
) {
  return {
    serviceDate,
    line: lineFixtures[1],
    direction: { headsign: 'Technolac', departures, headwayPeriods: [] },
    updatedAtMs: FIXTURE_NOW.getTime(),
  };
}

describe('resolveSelection', () => {
  it('starts with the first line and its first direction', () => {
    expect(
      resolveSelection(timetableFixture, undefined, undefined),
    ).toMatchObject({
      line: { id: 'bus:1' },
      direction: { headsign: 'Plage du Bourget' },
    });
  });

  it('ignores a headsign that belongs to another line', () => {
    expect(
      resolveSelection(timetableFixture, 'bus:2', 'Pont Rouge').direction
        ?.headsign,
    ).toBe('Grand Port');
  });

  it('keeps a line selected on a day when it does not run', () => {
    expect(
      resolveSelection(timetableFixture, 'bus:12', undefined),
    ).toMatchObject({ line: { id: 'bus:12' }, directions: [] });
  });
});

describe('listTimetableEntries', () => {
  it('marks as next the first departure that has not left and is not cancelled', () => {
    const timetable = buildTimetable([
      buildTrip('08:00'),
      buildTrip('08:15', { cancelled: true }),
      buildTrip('08:30'),
      buildTrip('08:45'),
    ]);

    expect(
      listTimetableEntries(timetable, FIXTURE_NOW).map(({ isNext }) => isNext),
    ).toEqual([false, false, true, false]);
  });

  it('marks no departure of a future date as next', () => {
    const timetable = buildTimetable(
      [buildTrip('06:00', { scheduledAt: '2027-01-12T06:00:00+01:00' })],
      '2027-01-12',
    );

    expect(listTimetableEntries(timetable, FIXTURE_NOW)).toMatchObject([
      { isNext: false },
    ]);
  });

  it('gives a footnote to a departure with another headsign', () => {
    const timetable = buildTimetable([
      buildTrip('08:30'),
      buildTrip('08:45', { headsign: 'Marlioz' }),
    ]);

    expect(
      listTimetableEntries(timetable, FIXTURE_NOW).map(
        ({ footnote }) => footnote,
      ),
    ).toEqual([undefined, { mark: 'a', headsign: 'Marlioz' }]);
  });
});

describe('groupEntriesByHour', () => {
  it('keeps an hour after midnight apart from the same hour of the morning', () => {
    const timetable = buildTimetable([
      buildTrip('00:10'),
      buildTrip('00:40'),
      buildTrip('24:10', { scheduledAt: '2027-01-12T00:10:00+01:00' }),
    ]);

    const rows = groupEntriesByHour(
      listTimetableEntries(timetable, FIXTURE_NOW),
    );

    expect(rows.map(row => row.map(({ id }) => id))).toEqual([
      ['00:10', '00:40'],
      ['24:10'],
    ]);
  });
});

describe('buildTimetableSpeech', () => {
  it('reads one sentence an hour from the next departure on', () => {
    const timetable = buildTimetable([
      buildTrip('08:00'),
      buildTrip('08:30'),
      buildTrip('08:45', { cancelled: true }),
      buildTrip('09:00', { headsign: 'Marlioz' }),
    ]);

    expect(
      buildTimetableSpeech(busStopFixture, timetable, FIXTURE_NOW),
    ).toEqual([
      'Line 1 to Technolac, from Thermes, Monday 11 January',
      '08:30, next departure. 08:45, cancelled',
      '09:00, to Marlioz',
    ]);
  });

  it('names the day of an hour after midnight', () => {
    const timetable = buildTimetable([
      buildTrip('23:40'),
      buildTrip('24:10', { scheduledAt: '2027-01-12T00:10:00+01:00' }),
    ]);

    expect(
      buildTimetableSpeech(busStopFixture, timetable, FIXTURE_NOW).at(-1),
    ).toBe('Tuesday, 00:10');
  });

  it('tells two lines with the same short name apart', () => {
    const line = lineFixtures.TER;
    const stop = {
      ...busStopFixture,
      lines: [line, { ...line, id: 'train:culoz' }],
    };

    expect(
      buildTimetableSpeech(
        stop,
        { ...buildTimetable([]), line },
        FIXTURE_NOW,
      )[0],
    ).toMatch(/^Line TER Viviers-du-Lac – Albens to/);
  });

  it('reads the whole of a day that is over', () => {
    const timetable = buildTimetable([buildTrip('06:00'), buildTrip('07:00')]);

    expect(
      buildTimetableSpeech(busStopFixture, timetable, FIXTURE_NOW).slice(1),
    ).toEqual(['06:00', '07:00']);
  });

  it('reads the periods of a headway line', () => {
    const [{ line, directions }] = headwayTimetableFixture.lines;
    const timetable = { ...buildTimetable([]), line, direction: directions[0] };

    expect(
      buildTimetableSpeech(carpoolStopFixture, timetable, FIXTURE_NOW).slice(1),
    ).toEqual([
      'From 06:00 to 09:00, usual wait about 6 minutes',
      'From 09:00 to 22:00, usual wait about 12 minutes',
    ]);
  });
});
