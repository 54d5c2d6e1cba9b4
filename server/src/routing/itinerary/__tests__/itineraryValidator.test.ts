import { describe, expect, it } from 'vitest';
import {
  createGridPlanner,
  toCoordinate,
} from '../../../../test/gridPlanner.js';
import { assertValidPlan } from '../../../../test/itineraryValidator.js';
import { buildWay, WESTBOUND_LINE } from './modeFixtures.js';

const { dataset, planTrip } = createGridPlanner('L1  A 08:10  C 08:30', {
  stops: { C: { wheelchairBoarding: 'no' } },
});
const [itinerary] = planTrip().itineraries;
const [leg] = itinerary.legs;
const query = {
  fromLat: leg.from.lat,
  fromLon: leg.from.lon,
  toLat: leg.to.lat,
  toLon: leg.to.lon,
  dateTime: '2027-03-01T08:00Z',
};

describe('assertValidPlan', () => {
  it.each([
    ['a leg starts away', { from: toCoordinate(100) }, {}],
    ['time runs backwards', { endAt: '2027-03-01T08:09:00.000Z' }, {}],
    [
      'cannot be boarded',
      { trip: { ...leg.trip, serviceDate: '2027-03-02' } },
      {},
    ],
    ['the requested time', {}, { dateTime: '2027-03-01T08:11Z' }],
    ['the arrive-by deadline', {}, { arriveBy: true, cursor: 'first' }],
    ['was not requested', {}, { modes: ['train'] }],
    ['a stop is not accessible', {}, { stepFree: true }],
  ])('reports "%s"', (expectedMessage, legOverrides, queryOverrides) => {
    const plan = {
      itineraries: [{ ...itinerary, legs: [{ ...leg, ...legOverrides }] }],
    };

    expect(() =>
      assertValidPlan(plan, {
        dataset,
        query: { ...query, ...queryOverrides },
      }),
    ).toThrow(expectedMessage);
  });
});

describe('assertValidPlan on a walk up steps', () => {
  const planner = createGridPlanner(WESTBOUND_LINE, {
    streets: {
      ways: [
        buildWay('residential', [
          [0, 0],
          [250, 0],
        ]),
        buildWay('steps', [
          [250, 0],
          [250, 80],
        ]),
      ],
      barrierTagsByNodeId: new Map(),
    },
  });
  const [walk] = planner.planTrip({ to: [250, 80] }).itineraries;
  const { to } = walk.legs[0];

  it.each([
    ['an obstacle that it does not name', { obstacles: [], steps: [] }],
    ['a step-free itinerary has an obstacle', {}],
  ])('reports "%s"', (expectedMessage, legOverrides) => {
    const legs = [{ ...walk.legs[0], ...legOverrides }];

    expect(() =>
      assertValidPlan(
        { itineraries: [{ ...walk, stepFree: true, legs }] },
        {
          dataset: planner.dataset,
          query: { ...query, toLat: to.lat, toLon: to.lon },
        },
      ),
    ).toThrow(expectedMessage);
  });
});
