import { describe, expect, it } from 'vitest';
import {
  createGridPlanner,
  formatPlan,
  formatTime,
} from '../../../../test/gridPlanner.js';

describe('walk, bus and train', () => {
  it('walks to the first stop and from the last', () => {
    const { planTrip } = createGridPlanner('L1  A 08:10  C 08:30');

    const plan = planTrip({ from: 400, to: 10_240 });

    expect(formatPlan(plan)).toEqual([
      '08:05 walk A 08:10 | A 08:10 L1 C 08:30 | C 08:30 walk 08:33',
    ]);
  });

  it('summarises an itinerary with a transfer on foot', () => {
    const { planTrip } = createGridPlanner(
      `L1  A 08:10  B 08:20
       L2  E 08:30  C 08:40`,
      { positions: { E: 5250 } },
    );

    const [itinerary] = planTrip({ from: 400 }).itineraries;

    expect(itinerary).toMatchObject({
      durationMin: 35,
      transfers: 1,
      walkMin: 8,
    });
  });

  it('describes the trip of a leg', () => {
    const { planTrip } = createGridPlanner(
      'L1  A 08:10  B 08:20  C 08:30  D 08:40',
    );

    const [leg] = planTrip().itineraries[0].legs;

    expect(leg).toMatchObject({
      lineId: 't:L1',
      from: { stopId: 't:A' },
      delayMin: null,
      trip: {
        id: 't:L1-1',
        serviceDate: '2027-03-01',
        headsign: 'D',
        intermediateStops: [
          { name: 'B', arriveAt: '2027-03-01T08:20:00.000Z' },
        ],
      },
    });
  });

  it('gives directions for a walk', () => {
    const { planTrip } = createGridPlanner('L1  A 08:10  C 08:30');

    const [leg] = planTrip({ from: 150, to: [250, 100] }).itineraries[0].legs;

    expect(leg.steps).toMatchObject([
      { direction: 'depart', streetName: 'Row 0', distanceMeters: 100 },
      { direction: 'left', streetName: 'Column 1', distanceMeters: 100 },
    ]);
  });

  it('puts the latest arrival first for arrive-by, and accepts the exact time', () => {
    const { planTrip } = createGridPlanner(`
      L1  A 07:20  C 07:40
      L1  A 07:40  C 08:00
      L1  A 07:41  C 08:01
    `);

    expect(
      formatPlan(
        planTrip({ arriveBy: true, groupRuns: false }, { now: '07:00' }),
      ),
    ).toEqual(['A 07:40 L1 C 08:00', 'A 07:20 L1 C 07:40']);
  });

  it("widens the window to the next morning's first bus", () => {
    const { planTrip } = createGridPlanner('L1  A 07:00  D 07:30');

    expect(formatPlan(planTrip({ to: 15_000, time: '19:00' }))).toEqual([
      'A 07:00+1 L1 D 07:30+1',
    ]);
  });

  it('widens the window to the previous evening for arrive-by', () => {
    const { planTrip } = createGridPlanner('L1  A 19:00  D 19:30');

    expect(
      formatPlan(planTrip({ to: 15_000, time: '32:00', arriveBy: true })),
    ).toEqual(['A 19:00 L1 D 19:30']);
  });

  it('extends the access walk when no stop is near', () => {
    const { planTrip } = createGridPlanner('L1  A 08:40  C 09:00');

    expect(formatPlan(planTrip({ from: 2000 }))).toEqual([
      '08:15 walk A 08:40 | A 08:40 L1 C 09:00',
    ]);
  });

  it('extends the access walk to a night line when the nearby stops are not served', () => {
    const { planTrip } = createGridPlanner(
      `L1  A 08:00  E 08:01  F 08:02  G 08:03  H 08:04  C 08:20
       N1  N 02:30  C 02:50`,
      { positions: { E: 250, F: 500, G: 750, H: 1000, N: 2000 } },
    );

    expect(formatPlan(planTrip({ time: '02:00' }))).toEqual([
      '02:05 walk N 02:30 | N 02:30 N1 C 02:50',
    ]);
  });

  it('uses only the requested modes', () => {
    const { planTrip } = createGridPlanner(
      `L1  A 08:10  C 08:40
       T1  A 08:10  C 08:20`,
      { routes: { T1: { mode: 'train' } } },
    );

    expect(formatPlan(planTrip({ modes: ['bus'] }))).toEqual([
      'A 08:10 L1 C 08:40',
    ]);
  });

  it('returns the direct walk at any distance for modes=walk', () => {
    const { planTrip } = createGridPlanner('L1  A 08:10  C 08:30');

    expect(formatPlan(planTrip({ to: 20_000, modes: ['walk'] }))).toEqual([
      '08:00 walk 12:07',
    ]);
  });

  it('counts no transfer when the user stays aboard', () => {
    const { planTrip } = createGridPlanner(
      `L1  A 08:10  B 08:20
       L2  B 08:20  C 08:30`,
      {
        transfers: [
          { from: { tripId: 'L1-1' }, to: { tripId: 'L2-1' }, type: 'inSeat' },
        ],
      },
    );

    expect(planTrip().itineraries[0]).toMatchObject({
      transfers: 0,
      legs: [
        { trip: { staysAboard: false } },
        { trip: { staysAboard: true }, connection: null },
      ],
    });
  });

  it('returns no itinerary and no cursor when nothing serves the trip', () => {
    const { planTrip } = createGridPlanner('L1  C 08:10  A 08:30');

    expect(planTrip()).toMatchObject({
      itineraries: [],
      earlierCursor: null,
      laterCursor: null,
      earliestArriveAt: null,
    });
  });
});

describe('carpool lines', () => {
  const options = {
    routes: { P1: { mode: 'carpool' } },
    trips: {
      'P1-1': {
        frequencies: [
          {
            startSeconds: 6 * 3600,
            endSeconds: 20 * 3600,
            headwaySeconds: 360,
            hasExactTimes: false,
          },
        ],
      },
    },
  };

  it('offers the line once, with its usual wait counted from the departure', () => {
    const { planTrip } = createGridPlanner('P1  A 06:00  C 06:15', options);

    const plan = planTrip();

    expect(formatPlan(plan)).toEqual(['A 08:06 P1 C 08:21']);
    expect(formatTime(plan.itineraries[0].departAt)).toBe('08:00');
    expect(plan.itineraries[0].legs[0].trip.headwayMin).toBe(6);
  });

  it('does not hide a slower bus', () => {
    const { planTrip } = createGridPlanner(
      `P1  A 06:00  C 06:15
       L1  A 08:05  C 08:55`,
      options,
    );

    expect(formatPlan(planTrip())).toContain('A 08:05 L1 C 08:55');
  });
});
