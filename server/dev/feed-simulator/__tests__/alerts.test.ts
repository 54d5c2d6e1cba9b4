import { expect, it } from 'vitest';
import { buildCurrentAlert, buildUpcomingAlert } from '../alerts.js';

function getPeriod({ alert }) {
  const [{ start, end }] = alert.activePeriod;
  return { start: new Date(start * 1000), end: new Date(end * 1000) };
}

it('ends the current alert next Friday at 18:00', () => {
  const alert = buildCurrentAlert(new Date('2027-01-11T08:00+01:00'));

  expect(getPeriod(alert)).toEqual({
    start: new Date('2027-01-04T05:00+01:00'),
    end: new Date('2027-01-15T18:00+01:00'),
  });
});

it('keeps the current alert in force on a Friday evening', () => {
  const alert = buildCurrentAlert(new Date('2027-01-15T20:00+01:00'));

  expect(getPeriod(alert)).toEqual({
    start: new Date('2027-01-11T05:00+01:00'),
    end: new Date('2027-01-22T18:00+01:00'),
  });
});

it('keeps the upcoming alert in the future on a Sunday morning', () => {
  const alert = buildUpcomingAlert(new Date('2027-01-17T08:00+01:00'));

  expect(getPeriod(alert).start).toEqual(new Date('2027-01-24T05:00+01:00'));
});
