import { expect, it } from 'vitest';
import { parseStreetMap } from '../../../../test/streetFixtures.js';
import { computeFootpaths } from '../footpaths.js';

const map = parseStreetMap(
  `
  AB   x
  ||
  CD
  `,
  { AB: { highway: 'steps' }, ACDB: {} },
);

function listFootpaths(labels, profile, maxDistanceMeters) {
  const stops = [...labels].map(map.getCoordinate);
  return computeFootpaths(map.router, stops, profile, maxDistanceMeters).map(
    ({ fromStopIndex, toStopIndex, distanceMeters }) =>
      `${labels[fromStopIndex]}${labels[toStopIndex]} ${distanceMeters}`,
  );
}

it('links two stops in both directions', () => {
  expect(listFootpaths('AB', 'walk', 600)).toEqual(['AB 100', 'BA 100']);
});

it('avoids steps with the wheelchair profile', () => {
  expect(listFootpaths('AB', 'wheelchair', 600)).toEqual(['AB 500', 'BA 500']);
});

it('measures maxDistanceMeters along the streets', () => {
  expect(listFootpaths('AB', 'wheelchair', 499)).toEqual([]);
});

it('gives no footpath to a stop far from any street', () => {
  expect(listFootpaths('Bx', 'walk', 2000)).toEqual([]);
});
