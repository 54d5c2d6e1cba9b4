import { describe, expect, it } from 'vitest';
import { createGridPlanner, formatPlan } from '../../../../test/gridPlanner.js';
import {
  buildCar,
  buildStation,
  TAXI,
  WESTBOUND_LINE,
} from './modeFixtures.js';

// Cars cover the grid's residential streets at 21 km/h, so 5 km take 14 min 17 s.

describe('car sharing', () => {
  const carStations = [buildStation('East', 5000, { feedId: 'cars' })];

  function createCarPlanner(timetableText, car) {
    return createGridPlanner(timetableText, {
      rentals: { cars: [car], carStations },
    });
  }

  it('offers a round-trip car only from door to door', () => {
    const { planTrip } = createCarPlanner(
      'T1  B 08:30  D 08:40',
      buildCar('roundtrip_station', 0),
    );

    expect(formatPlan(planTrip({ to: 15_000 }))).toEqual([
      'Depot 08:00 carshare 08:47',
    ]);
  });

  it('names the station that a round-trip car must return to', () => {
    const { planTrip } = createCarPlanner(
      WESTBOUND_LINE,
      buildCar('roundtrip_station', 0),
    );

    expect(planTrip().itineraries[0].legs[0].rental.returnStationName).toBe(
      'Depot',
    );
  });

  it.each([
    [true, '07:00'],
    [false, '06:59'],
  ])(
    'gives isAvailabilityKnown %s at %s for a trip at 08:00',
    (expectedIsKnown, now) => {
      const { planTrip } = createCarPlanner(
        WESTBOUND_LINE,
        buildCar('roundtrip_station', 0),
      );

      const [leg] = planTrip({}, { now }).itineraries[0].legs;

      expect(leg.rental.isAvailabilityKnown).toBe(expectedIsKnown);
    },
  );

  it('returns a one-way car to a station near the destination', () => {
    const { planTrip } = createCarPlanner(
      WESTBOUND_LINE,
      buildCar('any_station', 0),
    );

    expect(formatPlan(planTrip({ to: 5160 }))[0]).toBe(
      'Depot 08:00 carshare East 08:19 | East 08:19 walk 08:21',
    );
  });

  it('combines a one-way car with a transit leg', () => {
    const { planTrip } = createCarPlanner(
      'T1  B 08:30  D 08:40',
      buildCar('any_station', 0),
    );

    expect(formatPlan(planTrip({ to: 15_000 }))).toEqual([
      'Depot 08:07 carshare East 08:27 | B 08:30 T1 D 08:40',
    ]);
  });

  it('leaves a free-floating car at the destination after a transit leg', () => {
    const { planTrip } = createCarPlanner(
      'T1  D 08:10  B 08:20',
      buildCar('free_floating', 5000),
    );

    expect(formatPlan(planTrip({ from: 15_000, to: 0 }))).toEqual([
      'D 08:10 T1 B 08:20 | Depot 08:23 carshare 08:42',
    ]);
  });

  it('skips a round-trip car whose range does not cover the drive back', () => {
    const { planTrip } = createCarPlanner(
      WESTBOUND_LINE,
      buildCar('roundtrip_station', 0, { rangeMeters: 15_000 }),
    );

    expect(formatPlan(planTrip())).toEqual([]);
  });
});

describe('taxi', () => {
  const options = { region: { taxi: TAXI } };

  it('comes after its pickup delay', () => {
    const { planTrip } = createGridPlanner(WESTBOUND_LINE, options);

    expect(formatPlan(planTrip({}, { now: '08:00' }))).toEqual([
      '08:10 taxi 08:38',
    ]);
  });

  it('is not offered when it cannot come in time for arrive-by', () => {
    const { planTrip } = createGridPlanner(WESTBOUND_LINE, options);

    expect(formatPlan(planTrip({ arriveBy: true }))).toEqual([]);
  });

  it('names its operator', () => {
    const { planTrip } = createGridPlanner(WESTBOUND_LINE, options);

    expect(planTrip().itineraries[0].legs[0].operator).toMatchObject({
      name: 'Lake Taxi',
      phone: '+33 4 00 00 00 01',
    });
  });

  it('follows a transit leg', () => {
    const { planTrip } = createGridPlanner('T1  A 08:10  C 08:20', options);

    expect(formatPlan(planTrip({ to: 15_000 }))[0]).toBe(
      'A 08:10 T1 C 08:20 | C 08:23 taxi 08:37',
    );
  });

  it('does not hide a slower itinerary that starts on foot', () => {
    const { planTrip } = createGridPlanner(
      `L1  A 08:05  D 09:15
       T1  B 08:30  D 08:40`,
      options,
    );

    expect(formatPlan(planTrip({ to: 15_000 }))).toEqual([
      'A 08:05 L1 D 09:15',
      '08:12 taxi B 08:27 | B 08:30 T1 D 08:40',
      '08:00 taxi 08:42',
    ]);
  });
});
