import { describe, expect, it } from 'vitest';
import {
  createGridPlanner,
  formatPlan,
  GRID_STREETS,
} from '../../../../test/gridPlanner.js';
import { buildWay, buildZoneFeed, WESTBOUND_LINE } from './modeFixtures.js';

const ACCESSIBLE = { wheelchairBoarding: 'yes' };
const INACCESSIBLE = { wheelchairBoarding: 'no' };
const STREETS_WITH_STEPS = {
  ...GRID_STREETS,
  ways: [
    buildWay('steps', [
      [0, 0],
      [100, 0],
    ]),
    buildWay('residential', [
      [0, 0],
      [0, 250],
      [100, 250],
      [100, 0],
    ]),
  ],
};

describe('a step-free search', () => {
  it('alights at the accessible neighbour of a stop marked "no"', () => {
    const { planTrip } = createGridPlanner('L1  A 08:10  C 08:30  E 08:31', {
      positions: { E: 10_300 },
      stops: { C: INACCESSIBLE },
    });

    expect(formatPlan(planTrip({ stepFree: true }))).toEqual([
      'A 08:10 L1 E 08:31 | E 08:31 walk 08:36',
    ]);
  });

  it('skips a trip marked inaccessible', () => {
    const { planTrip } = createGridPlanner(
      `L1  A 08:10  C 08:30
       L1  A 08:20  C 08:40`,
      { trips: { 'L1-1': { wheelchairAccessible: 'no' } } },
    );

    expect(formatPlan(planTrip({ stepFree: true }))).toEqual([
      'A 08:20 L1 C 08:40',
    ]);
  });

  it('skips an on-demand vehicle marked inaccessible', () => {
    const { planTrip } = createGridPlanner(WESTBOUND_LINE, {
      flexFeeds: [buildZoneFeed({ wheelchairAccessible: 'no' })],
    });

    expect(formatPlan(planTrip({ to: 4800, stepFree: true }))).toEqual([
      '08:00 walk 09:20',
    ]);
  });

  it('prefers a stop marked "yes" to a nearer unknown one', () => {
    const { planTrip } = createGridPlanner('L1  A 08:10  C 08:30  E 08:31', {
      positions: { E: 10_120 },
      stops: { A: ACCESSIBLE, E: ACCESSIBLE },
    });

    expect(formatPlan(planTrip({ stepFree: true }))).toEqual([
      'A 08:10 L1 E 08:31 | E 08:31 walk 08:33',
    ]);
  });

  it('goes round steps', () => {
    const { planTrip } = createGridPlanner(WESTBOUND_LINE, {
      streets: STREETS_WITH_STEPS,
    });

    expect(planTrip({ to: 100, stepFree: true }).itineraries).toMatchObject([
      { stepFree: true, legs: [{ distanceMeters: 600 }] },
    ]);
  });

  it('leaves the bike out by default', () => {
    const { planTrip } = createGridPlanner(WESTBOUND_LINE);

    expect(formatPlan(planTrip({ stepFree: true, hasOwnBike: true }))).toEqual(
      [],
    );
  });

  it('offers the bike when the user selects it', () => {
    const { planTrip } = createGridPlanner(WESTBOUND_LINE);

    expect(
      formatPlan(
        planTrip({ stepFree: true, hasOwnBike: true, modes: ['bike'] }),
      ),
    ).toEqual(['08:00 bike 08:37']);
  });
});

describe('Itinerary.stepFree', () => {
  it.each([
    [true, 'yes'],
    [false, 'unknown'],
    [false, 'no'],
  ])(
    'is %s when the last stop is marked "%s"',
    (expectedStepFree, wheelchairBoarding) => {
      const { planTrip } = createGridPlanner('L1  A 08:10  C 08:30', {
        stops: { A: ACCESSIBLE, C: { wheelchairBoarding } },
      });

      expect(planTrip().itineraries[0].stepFree).toBe(expectedStepFree);
    },
  );

  it('is false when a walk takes steps', () => {
    const { planTrip } = createGridPlanner(WESTBOUND_LINE, {
      streets: STREETS_WITH_STEPS,
    });

    expect(planTrip({ to: 100 }).itineraries[0].stepFree).toBe(false);
  });
});
