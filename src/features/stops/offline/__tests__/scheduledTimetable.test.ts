import {
  buildPattern,
  buildStopSchedule,
} from '../../../../../dev/fixtures/schedules';
import { createScheduledTimetable } from '../scheduledTimetable';

const line2 = buildPattern(2, 'Grand Port', ['08:20', '24:30']);

function listDirections(patterns) {
  return createScheduledTimetable([buildStopSchedule(patterns)], '2027-01-14')
    .timetable.lines[0].directions;
}

it("begins with the previous evening's night trip and ends with its own", () => {
  const [{ departures }] = listDirections([line2]);

  expect(departures.map(({ scheduledAt }) => scheduledAt)).toEqual([
    '2027-01-13T23:30:00.000Z',
    '2027-01-14T07:20:00.000Z',
    '2027-01-14T23:30:00.000Z',
  ]);
});

it('names each direction by its usual headsign', () => {
  const directions = listDirections([
    buildPattern(2, 'Dépôt', ['07:00']),
    line2,
    buildPattern(2, 'Marlioz', ['09:00'], { directionId: 1 }),
  ]);

  expect(directions.map(({ headsign }) => headsign)).toEqual([
    'Grand Port',
    'Marlioz',
  ]);
});

it('lists a headway as a period', () => {
  const headways = [{ tripIndex: 0, headwayMin: 6, periodSeconds: 3600 }];

  expect(
    listDirections([buildPattern(3, 'Gare', ['06:00'], { headways })]),
  ).toMatchObject([
    {
      departures: [],
      headwayPeriods: [
        {
          startAt: '2027-01-14T05:00:00.000Z',
          endAt: '2027-01-14T06:00:00.000Z',
        },
      ],
    },
  ]);
});

it.each(['2027-01-10', '2027-01-19'])(
  'has nothing for %s, outside its calendar',
  date => {
    expect(
      createScheduledTimetable([buildStopSchedule([line2])], date),
    ).toBeUndefined();
  },
);

it("does not know the lines that a line's schedule omits", () => {
  const schedule = buildStopSchedule([line2], {
    omittedDestinations: [{ lineId: 'bus:3', headsign: 'Gare' }],
  });

  expect(
    createScheduledTimetable([schedule], '2027-01-14').knownLineIds,
  ).not.toContain('bus:3');
});
