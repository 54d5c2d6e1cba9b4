import { describe, expect, it } from 'vitest';
import { createGridPlanner, formatPlan } from '../../../../test/gridPlanner.js';
import { buildWay, buildZoneFeed, WESTBOUND_LINE } from './modeFixtures.js';

const STEPS_OBSTACLE = { kind: 'steps', lengthMeters: 80 };
const HILLTOP = [4000, 80];
const ACCESSIBLE = { wheelchairBoarding: 'yes' };

/** One long street, and 80 m of steps that lead from it to a terrace at HILLTOP. */
const STREETS = {
  ways: [
    buildWay('residential', [
      [0, 0],
      [4000, 0],
      [15_000, 0],
    ]),
    buildWay('steps', [[4000, 0], HILLTOP]),
    buildWay('footway', [HILLTOP, [4000, 200]]),
  ],
  barrierTagsByNodeId: new Map(),
};

function createHillPlanner(
  timetableText,
  { positions, stops, ...options } = {},
) {
  return createGridPlanner(timetableText, {
    streets: STREETS,
    positions: { F: 3900, H: [4000, 120], ...positions },
    stops: {
      A: ACCESSIBLE,
      C: ACCESSIBLE,
      F: ACCESSIBLE,
      H: ACCESSIBLE,
      ...stops,
    },
    ...options,
  });
}

function summarizeBest({ itineraries: [{ stepFree, legs }] }) {
  return { stepFree, obstacles: legs.map(leg => leg.obstacles) };
}

describe('a point that only steps lead to', () => {
  it.each([true, false])(
    'gives a direct walk that names them, with stepFree=%s',
    stepFree => {
      const { planTrip } = createHillPlanner(WESTBOUND_LINE);

      expect(
        planTrip({ from: 3750, to: HILLTOP, stepFree }).itineraries,
      ).toMatchObject([
        {
          stepFree: false,
          legs: [{ distanceMeters: 330, obstacles: [STEPS_OBSTACLE] }],
        },
      ]);
    },
  );

  it('has them named on the walk from the last stop', () => {
    const { planTrip } = createHillPlanner('L1  A 08:10  F 08:20');

    expect(summarizeBest(planTrip({ to: HILLTOP, stepFree: true }))).toEqual({
      stepFree: false,
      obstacles: [[], [STEPS_OBSTACLE]],
    });
  });

  it('has them named on the walk to the first stop', () => {
    const { planTrip } = createHillPlanner('L1  F 08:10  C 08:20');

    expect(summarizeBest(planTrip({ from: HILLTOP, stepFree: true }))).toEqual({
      stepFree: false,
      obstacles: [[STEPS_OBSTACLE], []],
    });
  });

  it('has them named on a door-to-door leg', () => {
    const { planTrip } = createHillPlanner(WESTBOUND_LINE, {
      flexFeeds: [buildZoneFeed({ wheelchairAccessible: 'yes' })],
    });

    expect(summarizeBest(planTrip({ to: HILLTOP, stepFree: true }))).toEqual({
      stepFree: false,
      obstacles: [[STEPS_OBSTACLE]],
    });
  });

  it('keeps them after a refresh', () => {
    const { planTrip, refreshItinerary } = createHillPlanner(
      'L1  A 08:10  F 08:20',
    );
    const [{ id }] = planTrip({ to: HILLTOP, stepFree: true }).itineraries;

    expect(refreshItinerary(id).legs[1].obstacles).toEqual([STEPS_OBSTACLE]);
  });

  it('is reached by a later bus that stops above them', () => {
    const { planTrip } = createHillPlanner(
      `L1  A 08:10  F 08:20
       L2  A 08:10  H 08:45`,
    );

    expect(formatPlan(planTrip({ to: HILLTOP, stepFree: true }))).toEqual([
      'A 08:10 L2 H 08:45 | H 08:45 walk 08:46',
    ]);
  });

  it('is reached by a bus that is slower than the walk over them', () => {
    const { planTrip } = createHillPlanner('L1  F 08:10  H 08:25');

    expect(
      formatPlan(planTrip({ from: 3900, to: HILLTOP, stepFree: true }))[0],
    ).toBe('F 08:10 L1 H 08:25 | H 08:25 walk 08:26');
  });
});

describe('a stop that only steps lead to', () => {
  it('is not boarded from the street', () => {
    const { planTrip } = createHillPlanner(
      `L1  H 08:10  C 08:20
       L2  F 08:30  C 08:50`,
    );

    expect(formatPlan(planTrip({ from: 3900, stepFree: true }))).toEqual([
      'F 08:30 L2 C 08:50',
    ]);
  });

  it('is not left for the street', () => {
    const { planTrip } = createHillPlanner('L1  A 08:10  H 08:20  F 08:40');

    expect(formatPlan(planTrip({ to: 3900, stepFree: true }))).toEqual([
      'A 08:10 L1 F 08:40',
    ]);
  });

  it.each([
    ['a nearby stop', 3900, {}],
    [
      'a distant platform of its station',
      3400,
      { station: { id: 'station', name: 'Station' } },
    ],
  ])('has no step-free transfer to %s', (_description, position, stop) => {
    const { planTrip } = createHillPlanner(
      `L1  A 08:10  H 08:20
       L2  F 08:40  C 08:50`,
      { positions: { F: position }, stops: { F: stop, H: stop } },
    );
    const usesFirstLine = stepFree =>
      formatPlan(planTrip({ stepFree })).some(text => text.includes('L1'));

    expect(usesFirstLine(false)).toBe(true);
    expect(usesFirstLine(true)).toBe(false);
  });
});
