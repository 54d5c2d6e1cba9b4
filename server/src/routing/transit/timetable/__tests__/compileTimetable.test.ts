import { describe, expect, it } from 'vitest';
import { readTestFeed } from '../../../../../test/gtfsFiles.js';
import { parseTimetable } from '../../../../../test/textTimetable.js';
import { compileTimetable } from '../compileTimetable.js';
import { compileFiles } from './compileFiles.js';

describe('compileTimetable', () => {
  it('keeps equal source ids of two feeds apart', async () => {
    const feeds = [
      { id: 'bus', gtfs: await readTestFeed() },
      { id: 'coach', gtfs: await readTestFeed() },
    ];

    const timetable = compileTimetable(feeds, { isInServiceArea: () => true });

    expect(timetable.stops.map(stop => stop.id)).toEqual([
      'bus:A',
      'bus:B',
      'bus:C',
      'coach:A',
      'coach:B',
      'coach:C',
    ]);
  });

  it('keeps the whole of a trip that calls in the service area', async () => {
    const timetable = await compileFiles(
      {},
      { isInServiceArea: ({ lat }) => lat === 45.7 },
    );

    expect(
      timetable.stopGroups.map(group => [group.name, group.isInServiceArea]),
    ).toEqual([
      ['Gare', true],
      ['Mairie', false],
      ['Plage', false],
    ]);
  });

  it('leaves out a trip that never calls in the service area', async () => {
    const timetable = await compileFiles({}, { isInServiceArea: () => false });

    expect(timetable).toMatchObject({
      trips: [],
      feeds: [{ tripCount: 0, outsideTripCount: 1 }],
    });
  });

  it('gives the last service date of a feed that has ended', async () => {
    const timetable = await compileFiles({
      'calendar.txt': `
        service_id,monday,tuesday,wednesday,thursday,friday,saturday,sunday,start_date,end_date
        S,1,1,1,1,1,0,0,20200101,20200531`,
    });

    expect(timetable.feeds[0].lastServiceDate).toBe('2020-05-29');
  });

  it('starts exact frequency runs strictly before end_time', async () => {
    const timetable = await compileFiles({
      'frequencies.txt':
        'trip_id,start_time,end_time,headway_secs,exact_times\nT1,06:00:00,07:00:00,1200,1',
    });

    expect(timetable.trips.map(trip => trip.startSeconds)).toEqual([
      21_600, 22_800, 24_000,
    ]);
  });

  it('is plain data', async () => {
    const timetable = await compileFiles({});

    expect(structuredClone(timetable)).toStrictEqual(timetable);
  });
});

describe('headsigns', () => {
  it.each([
    ['Centre', 'Plage', 'Centre'],
    ['', 'Plage', 'Plage'],
    ['', '', 'B'],
    ['', '884512', 'B'],
    ['', 'TER 884512', 'B'],
  ])(
    'of stop "%s" and trip "%s" give "%s"',
    (stopHeadsign, tripHeadsign, expectedHeadsign) => {
      const timetable = parseTimetable('L1  A 08:00  B 08:10', {
        trips: { 'L1-1': { headsign: tripHeadsign } },
        stopTimes: { 'L1-1 A': { headsign: stopHeadsign } },
      });

      expect(timetable.patterns[0].stops[0].headsign).toBe(expectedHeadsign);
    },
  );
});

describe('lines', () => {
  function compileLine(route) {
    return parseTimetable('L1  A 08:00  B 08:10', { routes: { L1: route } })
      .routes[0].line;
  }

  it('uses the long name when the short name is blank', () => {
    expect(
      compileLine({ shortName: '', longName: 'Navette du lac' }).shortName,
    ).toBe('Navette du lac');
  });

  it.each([
    ['keeps a readable text colour', '000080', 'ffff00', '#000080', '#FFFF00'],
    ['replaces white on yellow', 'FFDD00', 'FFFFFF', '#FFDD00', '#000000'],
    ['replaces black on navy', '000080', '000000', '#000080', '#FFFFFF'],
    ['restores leading zeros', '6600', '', '#006600', '#FFFFFF'],
    ['replaces a malformed colour', 'red', '', '#475569', '#FFFFFF'],
  ])('%s', (_, color, textColor, expectedColor, expectedTextColor) => {
    expect(compileLine({ color, textColor })).toMatchObject({
      color: expectedColor,
      textColor: expectedTextColor,
    });
  });
});
