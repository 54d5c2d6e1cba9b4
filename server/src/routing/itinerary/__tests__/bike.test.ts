import { describe, expect, it } from 'vitest';
import {
  createGridPlanner,
  formatPlan,
  toCoordinate,
} from '../../../../test/gridPlanner.js';
import { buildStation, WESTBOUND_LINE } from './modeFixtures.js';

function createBikePlanner(
  timetableText,
  westOverrides = {},
  eastOverrides = {},
) {
  const bikeStations = [
    buildStation('West', 0, westOverrides),
    buildStation('East', 5000, eastOverrides),
  ];
  return createGridPlanner(timetableText, { rentals: { bikeStations } });
}

describe('shared bike', () => {
  it('goes from station to station', () => {
    const { planTrip } = createBikePlanner(WESTBOUND_LINE);

    expect(formatPlan(planTrip({ from: 160, to: 5160 }))[0]).toBe(
      '08:00 walk West 08:02 | West 08:02 bike East 08:22 | East 08:22 walk 08:24',
    );
  });

  it('gives the stations with their bikes and docks', () => {
    const { planTrip } = createBikePlanner(
      WESTBOUND_LINE,
      { vehiclesAvailable: 2 },
      { docksAvailable: 7 },
    );

    expect(planTrip({ to: 5000 }).itineraries[0].legs[0]).toMatchObject({
      from: { poiId: 'bikes:West' },
      to: { poiId: 'bikes:East' },
      rental: { bikesAvailable: 2, docksAvailable: 7, isAvailable: true },
    });
  });

  it.each([
    ['the first station has no bike', { vehiclesAvailable: 0 }, {}],
    ['the last station has no dock', {}, { docksAvailable: 0 }],
    ['the stations belong to different operators', {}, { feedId: 'other' }],
  ])('is not offered when %s', (_, westOverrides, eastOverrides) => {
    const { planTrip } = createBikePlanner(
      WESTBOUND_LINE,
      westOverrides,
      eastOverrides,
    );

    expect(formatPlan(planTrip({ to: 5000 }))).toEqual(['08:00 walk 09:02']);
  });

  it('returns to a station with unlimited docks', () => {
    const { planTrip } = createBikePlanner(
      WESTBOUND_LINE,
      {},
      { docksAvailable: null },
    );

    expect(formatPlan(planTrip({ to: 5000 }))[0]).toBe(
      'West 08:00 bike East 08:20',
    );
  });

  it('ignores the live counts for a trip that starts in more than an hour', () => {
    const { planTrip } = createBikePlanner(WESTBOUND_LINE, {
      vehiclesAvailable: 0,
    });

    const [leg] = planTrip({ to: 5000 }, { now: '06:59' }).itineraries[0].legs;

    expect(leg.rental).toMatchObject({
      bikesAvailable: null,
      docksAvailable: null,
      isAvailable: true,
      isAvailabilityKnown: false,
    });
  });

  it('applies the live counts to an arrive-by trip that starts within the hour', () => {
    const { planTrip } = createBikePlanner(WESTBOUND_LINE, {
      vehiclesAvailable: 0,
    });

    expect(
      formatPlan(planTrip({ to: 5000, time: '08:40', arriveBy: true })),
    ).toEqual(['07:38 walk 08:40']);
  });

  it('leads to a transit leg', () => {
    const { planTrip } = createBikePlanner('T1  B 08:30  D 08:40');

    expect(formatPlan(planTrip({ to: 15_000 }))).toEqual([
      'West 08:06 bike East 08:27 | B 08:30 T1 D 08:40',
    ]);
  });

  it('follows a transit leg in an arrive-by search', () => {
    const { planTrip } = createBikePlanner('T1  D 08:10  B 08:20');

    const plan = planTrip({
      from: 15_000,
      to: 0,
      time: '09:00',
      arriveBy: true,
    });

    expect(formatPlan(plan)).toEqual([
      'D 08:10 T1 B 08:20 | East 08:23 bike West 08:43',
    ]);
  });

  it('is reported unavailable when its feed is down, while the bus still plans', () => {
    const { planTrip } = createGridPlanner('L1  A 08:10  C 08:30', {
      rentals: { bikeState: 'unavailable' },
    });

    expect(planTrip()).toMatchObject({
      unavailableModes: ['bike'],
      itineraries: [{ legs: [{ mode: 'bus' }] }],
    });
  });
});

describe('own bike', () => {
  const bikeParkings = [
    { id: 'osm:n1', type: 'box', name: 'Box', ...toCoordinate(5000) },
  ];

  it('goes from door to door for free', () => {
    const { planTrip } = createGridPlanner(WESTBOUND_LINE);

    const plan = planTrip({ hasOwnBike: true });

    expect(formatPlan(plan)).toEqual(['08:00 bike 08:37']);
    expect(plan.itineraries[0].fareEstimateCents).toBe(0);
  });

  it('is parked at a box before a transit leg', () => {
    const { planTrip } = createGridPlanner('T1  B 08:30  D 08:40', {
      bikeParkings,
    });

    expect(formatPlan(planTrip({ to: 15_000, hasOwnBike: true }))[0]).toBe(
      '08:08 bike Box 08:27 | B 08:30 T1 D 08:40',
    );
  });

  it('is not left at a stop without a rack or box', () => {
    const { planTrip } = createGridPlanner('T1  B 08:30  D 08:40');

    expect(formatPlan(planTrip({ to: 15_000, hasOwnBike: true }))).toEqual([
      '08:00 bike 08:55',
    ]);
  });

  it('is not available after a transit leg', () => {
    const { planTrip } = createGridPlanner('T1  D 08:10  B 08:20', {
      bikeParkings,
    });

    expect(
      formatPlan(planTrip({ from: 15_000, to: 0, hasOwnBike: true })),
    ).toEqual(['08:00 bike 08:55']);
  });
});
