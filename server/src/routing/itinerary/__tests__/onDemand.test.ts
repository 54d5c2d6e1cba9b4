import { describe, expect, it } from 'vitest';
import { createGridPlanner, formatPlan } from '../../../../test/gridPlanner.js';
import {
  buildBookingRule,
  buildZoneFeed,
  WESTBOUND_LINE,
} from './modeFixtures.js';

function createZonePlanner(timetableText, ruleOverrides = {}) {
  return createGridPlanner(timetableText, {
    flexFeeds: [buildZoneFeed({ rule: buildBookingRule(ruleOverrides) })],
  });
}

describe('an on-demand zone', () => {
  it('is crossed from door to door', () => {
    const { planTrip } = createZonePlanner(WESTBOUND_LINE);

    expect(formatPlan(planTrip({ to: 5000 }))[0]).toBe('08:00 Z 08:15');
  });

  it('does not serve a destination outside it', () => {
    const { planTrip } = createZonePlanner(WESTBOUND_LINE);

    expect(formatPlan(planTrip())).toEqual([]);
  });

  it('picks up when its window opens', () => {
    const { planTrip } = createZonePlanner(WESTBOUND_LINE);

    expect(
      formatPlan(planTrip({ to: 5000, time: '06:40' }, { now: '06:00' }))[0],
    ).toBe('07:00 Z 07:15');
  });

  it('drops off before its window closes', () => {
    const { planTrip } = createZonePlanner(WESTBOUND_LINE);

    expect(
      formatPlan(planTrip({ to: 5000, time: '10:20', arriveBy: true }))[0],
    ).toBe('09:45 Z 10:00');
  });

  it('leads to a train', () => {
    const { planTrip } = createZonePlanner('T1  B 08:30  C 08:40');

    expect(formatPlan(planTrip())).toEqual([
      '08:12 Z B 08:27 | B 08:30 T1 C 08:40',
    ]);
  });

  it('follows a train in an arrive-by search', () => {
    const { planTrip } = createZonePlanner('T1  C 08:10  B 08:20');

    const plan = planTrip({
      from: 10_000,
      to: 0,
      time: '09:00',
      arriveBy: true,
    });

    expect(formatPlan(plan)).toEqual(['C 08:10 T1 B 08:20 | B 08:23 Z 08:38']);
  });

  it('leaves the notice period, and five minutes to book', () => {
    const { planTrip } = createZonePlanner(WESTBOUND_LINE, {
      minNoticeSeconds: 1800,
    });

    expect(formatPlan(planTrip({ to: 5000 }, { now: '08:00' }))[0]).toBe(
      '08:35 Z 08:50',
    );
  });

  it('gives the deadline and the ways to book', () => {
    const { planTrip } = createZonePlanner(WESTBOUND_LINE, {
      minNoticeSeconds: 1200,
    });

    expect(planTrip({ to: 5000 }).itineraries[0].legs[0].booking).toEqual({
      deadlineAt: '2027-03-01T07:40:00.000Z',
      opensAt: null,
      phone: '+33 4 00 00 00 02',
      url: 'https://booking.example.org/',
      message: null,
    });
  });

  it("is not offered once yesterday's deadline has passed", () => {
    const { planTrip } = createZonePlanner(WESTBOUND_LINE, {
      closing: { dayCount: 1, timeSeconds: 17 * 3600 },
    });

    expect(formatPlan(planTrip({ to: 5000 }))).toEqual(['08:00 walk 09:02']);
  });
});

describe('a timetabled trip with pickup_type=2', () => {
  const bookedCall = { pickupType: 2, bookingRuleId: 'call' };
  const { planTrip } = createGridPlanner(
    `L1  A 08:10  C 08:30
     L1  A 08:40  C 09:00`,
    {
      stopTimes: { 'L1-1 A': bookedCall, 'L1-2 A': bookedCall },
      flexFeeds: [
        {
          id: 't',
          trips: [],
          bookingRules: new Map([
            ['call', buildBookingRule({ minNoticeSeconds: 3600 })],
          ]),
        },
      ],
    },
  );

  it('is offered only while it can be booked', () => {
    expect(formatPlan(planTrip())).toEqual(['A 08:40 L1 C 09:00']);
  });

  it('is an on-demand leg with its deadline', () => {
    expect(planTrip().itineraries[0].legs[0]).toMatchObject({
      mode: 'ondemand',
      booking: { deadlineAt: '2027-03-01T07:40:00.000Z' },
    });
  });

  it('is left out by modes=bus', () => {
    expect(formatPlan(planTrip({ modes: ['bus'] }))).toEqual([]);
  });
});

describe('a line of route type 715 without a booking rule', () => {
  it("gives the agency's phone number", () => {
    const agency = {
      id: 'a',
      name: 'Dial a Bus',
      url: null,
      phone: '+33 4 00 00 00 03',
    };
    const { planTrip } = createGridPlanner('L1  A 08:10  C 08:30', {
      routes: { L1: { mode: 'ondemand', routeType: 715, agency } },
    });

    expect(planTrip().itineraries[0].legs[0]).toMatchObject({
      mode: 'ondemand',
      booking: { deadlineAt: null, phone: '+33 4 00 00 00 03' },
    });
  });
});
