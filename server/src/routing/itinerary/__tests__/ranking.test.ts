import { describe, expect, it } from 'vitest';
import {
  createGridPlanner,
  formatPlan,
  GRID_STREETS,
} from '../../../../test/gridPlanner.js';
import { formatModes } from '../../../../test/validatedPlanner.js';
import {
  buildStation,
  buildWay,
  TAXI,
  WESTBOUND_LINE,
} from './modeFixtures.js';

describe('ranking', () => {
  it('tags the bus best and the taxi fastest', () => {
    const { planTrip } = createGridPlanner('L1  A 08:10  C 08:50', {
      region: { taxi: TAXI },
    });

    const summaries = planTrip().itineraries.map(itinerary => [
      formatModes(itinerary),
      itinerary.tags,
    ]);

    expect(summaries).toEqual([
      ['bus', ['best']],
      ['taxi', ['fastest']],
    ]);
  });

  it('keeps a transfer that saves a quarter of an hour', () => {
    const { planTrip } = createGridPlanner(`
      L1  A 08:00  B 08:10  C 08:40
      L2  B 08:15  C 08:25
    `);

    expect(formatPlan(planTrip())).toEqual([
      'A 08:00 L1 B 08:10 | B 08:15 L2 C 08:25',
      'A 08:00 L1 C 08:40',
    ]);
  });
});

describe('the best itinerary', () => {
  it('avoids a tight transfer that saves little', () => {
    const { planTrip } = createGridPlanner(
      `
      L1  A 08:00  B 08:12
      L2  B 08:14  C 08:30
      L3  A 08:01  E 08:10
      L4  E 08:16  C 08:32
    `,
      { positions: { E: 3000 } },
    );

    expect(formatPlan(planTrip())[0]).toContain('L4');
  });

  it('is the own bike when that is much faster than a bus', () => {
    const { planTrip } = createGridPlanner('L1  A 08:02  C 08:55');

    expect(formatModes(planTrip({ hasOwnBike: true }).itineraries[0])).toBe(
      'bike',
    );
  });
});

describe('the fastest tag', () => {
  function listTags(earlyArrival) {
    const { planTrip } = createGridPlanner(`
      L1  A 07:35  C 07:58
      L2  A 07:05  C ${earlyArrival}
    `);
    return planTrip({ arriveBy: true }, { now: '05:00' }).itineraries.map(
      ({ tags }) => tags,
    );
  }

  it('is not on a slightly shorter trip that arrives long before the deadline', () => {
    expect(listTags('07:25')).toEqual([['best', 'fastest'], []]);
  });

  it('is absent when such a trip is much shorter than the timely ones', () => {
    expect(listTags('07:20')).toEqual([['best'], []]);
  });
});

describe('the planner never offers', () => {
  it('a walk across water', () => {
    const shoreRoad = buildWay('residential', [
      [0, 0],
      [0, 1000],
      [300, 1000],
      [300, 0],
    ]);
    const { planTrip } = createGridPlanner(WESTBOUND_LINE, {
      streets: { ...GRID_STREETS, ways: [shoreRoad] },
    });

    expect(planTrip({ to: 300 }).itineraries).toMatchObject([
      { legs: [{ distanceMeters: 2300 }] },
    ]);
  });

  it('a leg that is slower than walking the whole way', () => {
    const { planTrip } = createGridPlanner('L1  A 08:00  B 09:05');

    expect(formatPlan(planTrip({ to: 5000 }))).toEqual(['08:00 walk 09:02']);
  });

  it('a leg to where the user already is', () => {
    const { planTrip } = createGridPlanner('L1  A 08:00  B 08:10  A 08:20', {
      region: { taxi: TAXI },
    });

    expect(formatPlan(planTrip({ to: 0 }))).toEqual(['08:00 walk 08:00']);
  });

  it('a transfer that saves nothing', () => {
    const { planTrip } = createGridPlanner(`
      L1  A 08:00  B 08:10  C 08:25
      L2  B 08:15  C 08:24
    `);

    expect(formatPlan(planTrip())).toEqual(['A 08:00 L1 C 08:25']);
  });

  it('a transfer that only replaces a short walk', () => {
    const { planTrip } = createGridPlanner(
      `L1  A 08:07  E 08:08
       L2  E 08:10  C 08:30`,
      { positions: { E: 480 } },
    );

    expect(formatPlan(planTrip())).toEqual([
      '08:04 walk E 08:10 | E 08:10 L2 C 08:30',
    ]);
  });

  it('a leg past the destination and back', () => {
    const { planTrip } = createGridPlanner(
      `L1  A 08:00  C 08:20  E 08:22
       L2  E 08:25  C 08:27`,
      {
        positions: { E: 12_000 },
        rentals: {
          bikeStations: [
            buildStation('East', 12_000),
            buildStation('Centre', 10_000),
          ],
        },
      },
    );

    expect(formatPlan(planTrip())).toEqual(['A 08:00 L1 C 08:20']);
  });

  it('alighting early to walk to a stop that the same bus serves', () => {
    const { planTrip } = createGridPlanner('L1  A 08:00  E 08:20  C 08:28', {
      positions: { E: 9500 },
    });

    expect(formatPlan(planTrip())).toEqual(['A 08:00 L1 C 08:28']);
  });

  it('a bike taken and returned at one station', () => {
    const { planTrip } = createGridPlanner(WESTBOUND_LINE, {
      rentals: { bikeStations: [buildStation('Middle', 750)] },
    });

    expect(formatPlan(planTrip({ to: 1500 }))).toEqual(['08:00 walk 08:19']);
  });

  it('a shared bike left outside a station', () => {
    const { planTrip } = createGridPlanner(WESTBOUND_LINE, {
      rentals: { bikeStations: [buildStation('West', 0)] },
    });

    expect(formatPlan(planTrip({ to: 3000 }))).toEqual(['08:00 walk 08:38']);
  });

  it('two minutes of cycling followed by a long walk', () => {
    const bikeStations = [buildStation('West', 0), buildStation('Near', 540)];
    const { planTrip } = createGridPlanner(WESTBOUND_LINE, {
      rentals: { bikeStations },
    });

    expect(formatPlan(planTrip({ to: 1500 }))).toEqual(['08:00 walk 08:19']);
  });

  it('an empty result because the origin is on an isolated footbridge', () => {
    const footbridge = buildWay('footway', [
      [100, 60],
      [140, 60],
    ]);
    const { planTrip } = createGridPlanner('L1  A 08:10  C 08:30', {
      streets: { ...GRID_STREETS, ways: [...GRID_STREETS.ways, footbridge] },
    });

    expect(formatPlan(planTrip({ from: [120, 60] }))).toEqual([
      '08:07 walk A 08:10 | A 08:10 L1 C 08:30',
    ]);
  });

  it('a night spent at a transfer stop', () => {
    const { planTrip } = createGridPlanner(`
      L1  A 22:00  B 22:10
      L2  B 06:00  C 06:10
      L3  A 06:30  C 06:50
    `);

    expect(formatPlan(planTrip({ time: '21:30' }))).toEqual([
      'A 06:30+1 L3 C 06:50+1',
    ]);
  });
});
