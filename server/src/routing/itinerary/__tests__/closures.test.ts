import { describe, expect, it } from 'vitest';
import {
  applyAlerts,
  buildNoServiceAlert,
} from '../../../../test/closureFixtures.js';
import { createGridPlanner, formatPlan } from '../../../../test/gridPlanner.js';
import { assertNoClosureUsed } from '../../../../test/itineraryValidatorClosures.js';
import {
  applyTripUpdates,
  buildAddedTripUpdate,
  buildDelayUpdate,
} from '../../../../test/tripUpdateFixtures.js';
import { HEADWAY_OPTIONS } from '../../transit/departures/__tests__/departureFixtures.js';
import { buildZoneFeed, WESTBOUND_LINE } from './modeFixtures.js';

const FIRST_LEG = 'A 08:00 L1 C 08:20';
const SECOND_LEG = 'A 08:30 L1 C 08:50';

const { dataset, planTrip, refreshItinerary } = createGridPlanner(`
  L1  A 08:00  B 08:10  C 08:20
  L1  A 08:30  B 08:40  C 08:50
`);

function findFirstLeg(alert, tripUpdates = []) {
  return formatPlan(planTrip({}, { alerts: [alert], tripUpdates }))[0];
}

describe('planning with a no-service alert', () => {
  it.each([
    ['line', { routeId: 'L1' }],
    ['agency', { agencyId: 'agency' }],
    ['boarding stop', { stopId: 'A' }],
    ['alighting stop', { routeId: 'L1', stopId: 'C' }],
  ])('avoids its %s until the period ends', (_, selector) => {
    expect(findFirstLeg(buildNoServiceAlert(selector, '07:00', '08:25'))).toBe(
      SECOND_LEG,
    );
  });

  it.each([
    ['id', { tripId: 'L1-1' }],
    ['route and start time', { routeId: 'L1', startTime: '08:00:00' }],
  ])('avoids only the trip that it names by %s', (_, trip) => {
    expect(findFirstLeg(buildNoServiceAlert({ trip }))).toBe(SECOND_LEG);
  });

  it('uses a trip that it names for another date', () => {
    const trip = { tripId: 'L1-1', startDate: '20270302' };

    expect(findFirstLeg(buildNoServiceAlert({ trip }))).toBe(FIRST_LEG);
  });

  it('avoids a later run and keeps the earlier one', () => {
    const alerts = [buildNoServiceAlert({ stopId: 'C' }, '08:45', '48:00')];

    expect(
      formatPlan(planTrip({ time: '09:00', arriveBy: true }, { alerts })),
    ).toEqual([FIRST_LEG]);
  });

  it('passes through a closed stop', () => {
    expect(findFirstLeg(buildNoServiceAlert({ stopId: 'B' }))).toBe(FIRST_LEG);
  });

  it('does not pass through a suspension of the line', () => {
    const alert = buildNoServiceAlert({ routeId: 'L1' }, '08:05', '08:15');

    expect(findFirstLeg(alert)).toBe(SECOND_LEG);
  });

  it('uses a trip with a live prediction on a suspended line', () => {
    const alert = buildNoServiceAlert({ routeId: 'L1' });

    expect(findFirstLeg(alert, [buildDelayUpdate('L1-2', 0)])).toBe(SECOND_LEG);
  });

  it('avoids a closed stop in spite of a live prediction', () => {
    const alert = buildNoServiceAlert({ stopId: 'A' }, '07:00', '08:25');

    expect(findFirstLeg(alert, [buildDelayUpdate('L1-1', 0)])).toBe(SECOND_LEG);
  });

  it('avoids a closed stop on an added trip', () => {
    const alert = buildNoServiceAlert({ stopId: 'A' }, '07:00', '08:25');
    const update = buildAddedTripUpdate('L1', { A: '08:05', C: '08:25' });

    expect(findFirstLeg(alert, [update])).toBe(SECOND_LEG);
  });

  it('ignores an alert with another effect', () => {
    const alert = {
      ...buildNoServiceAlert({ routeId: 'L1' }),
      effect: 'DETOUR',
    };

    expect(findFirstLeg(alert)).toBe(FIRST_LEG);
  });

  it.each([
    ['07:10', 'A 07:16 L1 C 07:36'],
    ['08:00', 'A 08:21 L1 C 08:41'],
  ])('at %s, uses a headway line outside the period', (time, expected) => {
    const headwayPlanner = createGridPlanner(
      'L1  A 00:00  C 00:20',
      HEADWAY_OPTIONS,
    );
    const alerts = [buildNoServiceAlert({ routeId: 'L1' }, '07:50', '08:15')];

    const plan = headwayPlanner.planTrip({ time }, { alerts, now: '07:00' });

    expect(formatPlan(plan)[0]).toBe(expected);
  });

  it('postpones an on-demand leg to the end of the period', () => {
    const zonePlanner = createGridPlanner(WESTBOUND_LINE, {
      flexFeeds: [buildZoneFeed()],
    });
    const alerts = [buildNoServiceAlert({ routeId: 'Z' }, '08:10', '08:30')];

    expect(formatPlan(zonePlanner.planTrip({ to: 5000 }, { alerts }))[0]).toBe(
      '08:30 Z 08:45',
    );
  });
});

describe('refreshing with a no-service alert', () => {
  it.each([
    [{ routeId: 'L1' }, true],
    [{ stopId: 'C' }, true],
    [{ stopId: 'B' }, false],
  ])('for %o, sets cancelled to %s', (selector, expected) => {
    const [{ id }] = planTrip().itineraries;

    const { legs } = refreshItinerary(id, {
      alerts: [buildNoServiceAlert(selector)],
    });

    expect(legs[0].trip.cancelled).toBe(expected);
  });

  it('cancels an on-demand leg', () => {
    const zonePlanner = createGridPlanner(WESTBOUND_LINE, {
      flexFeeds: [buildZoneFeed()],
    });
    const [{ id }] = zonePlanner.planTrip({ to: 5000 }).itineraries;

    const { legs } = zonePlanner.refreshItinerary(id, {
      alerts: [buildNoServiceAlert({ routeId: 'Z' })],
    });

    expect(legs[0].trip.cancelled).toBe(true);
  });
});

it.each([
  ['a closed stop is used', { stopId: 'C' }],
  ['a suspended line is used', { routeId: 'L1' }],
])('has a validator that reports when %s', (message, selector) => {
  const [itinerary] = planTrip().itineraries;
  const { alerts } = applyAlerts(applyTripUpdates(dataset.timetable, []), [
    buildNoServiceAlert(selector),
  ]);

  expect(() => assertNoClosureUsed(itinerary, { dataset, alerts })).toThrow(
    message,
  );
});
