import { expect, it } from 'vitest';
import { parseTimetable } from '../../../test/textTimetable.js';
import { listWarmUpQueries } from '../warmUpQueries.js';

const timetable = parseTimetable('L1  A 08:00  B 08:10');

function getSearchTime(now, lastServiceDate) {
  const feeds = [{ timeZone: 'Europe/Paris', lastServiceDate }];
  const nowSeconds = Date.parse(now) / 1000;
  return listWarmUpQueries({ ...timetable, feeds }, nowSeconds)[0].dateTime;
}

it('searches at noon today, also at night', () => {
  expect(getSearchTime('2027-03-01T02:00:00Z', '2027-06-30')).toEqual(
    new Date('2027-03-01T11:00:00Z'),
  );
});

it('searches on the last day of a timetable that has ended', () => {
  expect(getSearchTime('2027-03-01T02:00:00Z', '2027-01-15')).toEqual(
    new Date('2027-01-15T11:00:00Z'),
  );
});

it('has no search for a region with only on-demand zones', () => {
  expect(listWarmUpQueries({ stops: [], feeds: [] }, 0)).toEqual([]);
});
