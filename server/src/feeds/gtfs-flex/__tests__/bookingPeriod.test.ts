import { describe, expect, it } from 'vitest';
import {
  getBookingDeadline,
  getBookingOpening,
  isBookable,
} from '../bookingPeriod.js';
import { buildPickup, formatInstant, readZoneSegments } from './flexFixture.js';

const PRIOR_DAY_RULE = {
  booking_type: 2,
  prior_notice_last_day: 1,
  prior_notice_last_time: '17:00:00',
};

/** A pickup at 10:00 on Monday 2027-03-01, under a booking rule with these columns. */
async function readPickup(columns) {
  const [segment] = await readZoneSegments({
    'booking_rules.txt': `booking_rule_id,${Object.keys(columns)}\nrule,${Object.values(columns)}`,
  });
  return buildPickup(segment, '2027-03-01T10:00Z');
}

describe('getBookingDeadline', () => {
  it.each([
    ['real-time booking', { booking_type: 0 }, null],
    [
      'a notice in minutes',
      { booking_type: 1, prior_notice_duration_min: 90 },
      '2027-03-01T08:30Z',
    ],
    ['a notice in calendar days', PRIOR_DAY_RULE, '2027-02-28T17:00Z'],
    [
      'a notice in working days',
      { ...PRIOR_DAY_RULE, prior_notice_service_id: 'weekdays' },
      '2027-02-26T17:00Z',
    ],
  ])('applies %s', async (_, columns, expectedDeadline) => {
    expect(formatInstant(getBookingDeadline(await readPickup(columns)))).toBe(
      expectedDeadline,
    );
  });
});

describe('getBookingOpening', () => {
  it.each([
    [{ prior_notice_duration_max: 240 }, '2027-03-01T06:00Z'],
    [
      { prior_notice_start_day: 7, prior_notice_start_time: '09:00:00' },
      '2027-02-22T09:00Z',
    ],
  ])('applies %o', async (columns, expectedOpening) => {
    const pickup = await readPickup({ booking_type: 1, ...columns });

    expect(formatInstant(getBookingOpening(pickup))).toBe(expectedOpening);
  });
});

describe('isBookable', () => {
  it.each([
    [true, '2027-02-28T17:00Z'],
    [false, '2027-02-28T17:01Z'],
  ])('is %s at %s for a deadline of 17:00', async (expectedResult, now) => {
    expect(
      isBookable(await readPickup(PRIOR_DAY_RULE), Date.parse(now) / 1000),
    ).toBe(expectedResult);
  });
});
