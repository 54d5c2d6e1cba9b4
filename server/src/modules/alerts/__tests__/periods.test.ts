import { expect, it } from 'vitest';
import { parseClockTime } from '../../../../test/textTimetable.js';
import { findAlert } from './alertFixtures.js';

function buildPeriod(start: string, end?: string) {
  return { start: parseClockTime(start), end: end && parseClockTime(end) };
}

it('treats an alert without a period as current and open', () => {
  expect(findAlert({})).toMatchObject({
    activeFrom: '2027-03-01T00:00:00.000Z',
    activeTo: null,
  });
});

it('treats a missing end as open', () => {
  expect(findAlert({ activePeriod: [buildPeriod('05:00')] })).toMatchObject({
    activeFrom: '2027-03-01T05:00:00.000Z',
    activeTo: null,
  });
});

it('omits an alert that has ended', () => {
  expect(
    findAlert({ activePeriod: [buildPeriod('05:00', '07:00')] }),
  ).toBeUndefined();
});

it('merges overlapping periods', () => {
  const alert = findAlert({
    activePeriod: [
      buildPeriod('08:00', '10:00'),
      buildPeriod('06:00', '08:00'),
    ],
  });

  expect(alert).toMatchObject({
    activeFrom: '2027-03-01T06:00:00.000Z',
    activeTo: '2027-03-01T10:00:00.000Z',
  });
});

it('gives the next period between two periods', () => {
  const alert = findAlert({
    activePeriod: [
      buildPeriod('05:00', '06:00'),
      buildPeriod('21:00', '22:00'),
    ],
  });

  expect(alert.activeFrom).toBe('2027-03-01T21:00:00.000Z');
});

it('prefers impact_period to active_period', () => {
  const alert = findAlert({
    activePeriod: [buildPeriod('05:00')],
    impactPeriod: [buildPeriod('12:00')],
  });

  expect(alert.activeFrom).toBe('2027-03-01T12:00:00.000Z');
});

it('hides an alert before its communication_period', () => {
  expect(
    findAlert({
      communicationPeriod: [buildPeriod('10:00')],
      impactPeriod: [buildPeriod('12:00')],
    }),
  ).toBeUndefined();
});

it('treats an end after the year 2099 as open', () => {
  expect(findAlert({ activePeriod: [{ end: 1.8e12 }] }).activeTo).toBeNull();
});

it('omits an alert that starts after the year 2099', () => {
  expect(findAlert({ activePeriod: [{ start: 1.8e12 }] })).toBeUndefined();
});
