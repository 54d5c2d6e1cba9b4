import { FIXTURE_NOW } from '../../../../../dev/fixtures/time';
import { isPastTripTime, moveToDay } from '../tripTime';

it('keeps the clock time when tomorrow is after a daylight saving change', () => {
  const date = new Date('2027-03-27T09:00:00+01:00');

  expect(moveToDay(date, 1, date)).toEqual(
    new Date('2027-03-28T09:00:00+02:00'),
  );
});

it.each([
  ['arriveBy', '2027-01-11T08:00:00+01:00', true],
  ['arriveBy', '2027-01-11T08:15:00+01:00', false],
  ['departAt', '2027-01-11T08:00:00+01:00', false],
  ['departAt', '2027-01-10T23:45:00+01:00', true],
] as const)(
  'at 08:12, finds %s %s past: %s',
  (kind, dateTime, expectedIsPast) => {
    expect(isPastTripTime({ kind, dateTime }, FIXTURE_NOW)).toBe(
      expectedIsPast,
    );
  },
);
