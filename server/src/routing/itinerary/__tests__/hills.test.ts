import { expect, it } from 'vitest';
import {
  createGridPlanner,
  toCoordinate,
} from '../../../../test/gridPlanner.js';
import { getDistanceMeters } from '../../../geometry/coordinate.js';
import { buildStation, WESTBOUND_LINE } from './modeFixtures.js';

/** A cone whose foot is at the grid's origin. */
function createSlope(slope) {
  return coordinate => slope * getDistanceMeters(toCoordinate(0), coordinate);
}

function planUphillBikeLeg(isElectric) {
  const { planTrip } = createGridPlanner(WESTBOUND_LINE, {
    getElevation: createSlope(0.04),
    rentals: {
      bikeStations: [
        buildStation('West', 0, { isElectric }),
        buildStation('East', 3000, { isElectric }),
      ],
    },
  });
  return planTrip({ to: 3000 })
    .itineraries.flatMap(({ legs }) => legs)
    .find(({ mode }) => mode === 'bike');
}

it('gives a bike leg its climb and profile', () => {
  const { ascentMeters, descentMeters, elevationProfile } =
    planUphillBikeLeg(false);

  expect(Math.abs(ascentMeters - 120)).toBeLessThan(10);
  expect(descentMeters).toBe(0);
  expect(elevationProfile).toHaveLength(40);
});

it('climbs faster with an electric fleet', () => {
  expect(planUphillBikeLeg(true).durationMin).toBeLessThan(
    planUphillBikeLeg(false).durationMin - 5,
  );
});

it('keeps a stop on a steep hillside for a step-free search, and names the slope', () => {
  const { planTrip } = createGridPlanner('L1  B 08:30  A 08:40', {
    getElevation: createSlope(0.15),
  });

  const [{ legs, stepFree }] = planTrip({
    from: 5200,
    to: 0,
    stepFree: true,
  }).itineraries;

  expect(stepFree).toBe(false);
  expect(legs).toMatchObject([
    { mode: 'walk', obstacles: [{ kind: 'steepIncline' }] },
    { mode: 'bus' },
  ]);
});
