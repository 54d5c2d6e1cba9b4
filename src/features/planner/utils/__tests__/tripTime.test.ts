import { FIXTURE_NOW } from '../../../../../dev/fixtures/time';
import {
  getNextTimeStep,
  getPreviousTimeStep,
  getReplanningTime,
  moveToDay,
} from '../tripTime';

it.each([
  ['08:12', '08:00', '08:15'],
  ['08:15', '08:00', '08:30'],
])(
  'steps from %s back to %s and on to %s',
  (time, expectedPrevious, expectedNext) => {
    const date = new Date(`2027-01-11T${time}:00Z`);

    expect(getPreviousTimeStep(date)).toEqual(
      new Date(`2027-01-11T${expectedPrevious}:00Z`),
    );
    expect(getNextTimeStep(date)).toEqual(
      new Date(`2027-01-11T${expectedNext}:00Z`),
    );
  },
);

it('keeps the clock time when tomorrow is after a daylight saving change', () => {
  const date = new Date('2027-03-27T09:00:00+01:00');

  expect(moveToDay(date, 1, date)).toEqual(
    new Date('2027-03-28T09:00:00+02:00'),
  );
});

it('plans an imminent trip again for now', () => {
  expect(getReplanningTime('2027-01-11T08:16:00+01:00', FIXTURE_NOW)).toEqual({
    kind: 'now',
  });
});

it('plans a later trip again for its own departure time', () => {
  const dateTime = '2027-01-12T08:16:00+01:00';

  expect(getReplanningTime(dateTime, FIXTURE_NOW)).toEqual({
    kind: 'departAt',
    dateTime,
  });
});
