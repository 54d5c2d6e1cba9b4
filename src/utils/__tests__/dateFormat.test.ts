import { FIXTURE_NOW } from '../../../dev/fixtures/time';
import { i18n } from '../../i18n';
import {
  formatAge,
  formatClockTime,
  formatDayAndTime,
  formatLongDate,
  getDayOffset,
} from '../dateFormat';

it("formats a clock time in the region's time zone", () => {
  expect(formatClockTime('2027-07-01T06:05:00Z')).toBe('08:05');
});

it('applies summer time after 2030', () => {
  expect(formatClockTime('2031-07-01T06:05:00Z')).toBe('08:05');
});

it('formats a date in French', async () => {
  await i18n.changeLanguage('fr');

  expect(formatLongDate(FIXTURE_NOW)).toBe('lundi 11 janvier');
});

it('counts the 23-hour day of a daylight saving change as one day', () => {
  expect(
    getDayOffset('2027-03-29T00:10:00+02:00', '2027-03-28T00:30:00+01:00'),
  ).toBe(1);
});

it.each([
  ['2027-01-11T22:59:00Z', '23:59'],
  ['2027-01-11T23:00:00Z', 'Tomorrow, 00:00'],
  ['2027-01-10T17:00:00Z', 'Yesterday, 18:00'],
  ['2027-01-15T17:00:00Z', 'Fri 15 Jan, 18:00'],
])('formats the day and time of %s as "%s"', (instant, expectedText) => {
  expect(formatDayAndTime(instant, FIXTURE_NOW)).toBe(expectedText);
});

it.each([
  ['2027-01-11T08:12:05+01:00', 'just now'],
  ['2027-01-11T08:11:01+01:00', 'just now'],
  ['2027-01-11T08:05:30+01:00', '6 min ago'],
  ['2027-01-09T07:00:00+01:00', '2 days ago'],
])('formats the age of %s as "%s"', (instant, expectedText) => {
  expect(formatAge(instant, FIXTURE_NOW)).toBe(expectedText);
});
