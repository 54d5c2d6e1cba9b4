import { describe, expect, it } from 'vitest';
import { buildTerritoryData, createTerritory } from '../territory.js';

const LAT_DEGREES_PER_METER = 180 / (Math.PI * 6_371_000);

function buildRing(minLon, minLat, maxLon, maxLat) {
  return [
    [minLon, minLat],
    [maxLon, minLat],
    [maxLon, maxLat],
    [minLon, maxLat],
    [minLon, minLat],
  ];
}

const territoryData = buildTerritoryData([
  {
    name: 'West',
    geometry: {
      type: 'MultiPolygon',
      coordinates: [[buildRing(5, 45, 6, 46), buildRing(5.4, 45.4, 5.6, 45.6)]],
    },
  },
  {
    name: 'East',
    geometry: {
      type: 'MultiPolygon',
      coordinates: [[buildRing(6, 45, 6.5, 46)], [buildRing(7, 45, 7.2, 45.2)]],
    },
  },
]);
const { isInServiceArea, findMunicipalityName } =
  createTerritory(territoryData);

describe('isInServiceArea', () => {
  it('accepts a coordinate far inside a municipality', () => {
    expect(isInServiceArea({ lat: 45.2, lon: 5.2 })).toBe(true);
  });

  it('accepts a coordinate exactly 5 km from the middle of an edge', () => {
    expect(
      isInServiceArea({ lat: 46 + 5000 * LAT_DEGREES_PER_METER, lon: 5.5 }),
    ).toBe(true);
  });

  it('rejects a coordinate 5001 m from an edge', () => {
    expect(
      isInServiceArea({ lat: 46 + 5001 * LAT_DEGREES_PER_METER, lon: 5.5 }),
    ).toBe(false);
  });

  it.each([
    [4.9359, true],
    [4.9358, false],
  ])(
    'scales longitude by latitude: at 45.5, %d the result is %s',
    (lon, isExpectedInside) => {
      expect(isInServiceArea({ lat: 45.5, lon })).toBe(isExpectedInside);
    },
  );

  it('rejects a coordinate 4 km north and 4 km west of a corner', () => {
    expect(isInServiceArea({ lat: 46.036, lon: 4.948 })).toBe(false);
  });

  it('rejects the middle of a hole wider than 10 km', () => {
    expect(isInServiceArea({ lat: 45.5, lon: 5.5 })).toBe(false);
  });

  it('rejects the pole', () => {
    expect(isInServiceArea({ lat: 90, lon: 180 })).toBe(false);
  });
});

describe('findMunicipalityName', () => {
  it.each([
    ['a polygon', { lat: 45.2, lon: 5.2 }, 'West'],
    ['the second part of a MultiPolygon', { lat: 45.1, lon: 7.1 }, 'East'],
    ['a hole', { lat: 45.41, lon: 5.5 }, null],
    ['the 5 km margin', { lat: 46.01, lon: 5.5 }, null],
  ])(
    'resolves a coordinate in %s',
    (_description, coordinate, expectedName) => {
      expect(findMunicipalityName(coordinate)).toBe(expectedName);
    },
  );
});

it('computes the bounds and center of all municipalities', () => {
  expect(territoryData).toMatchObject({
    bounds: { minLat: 45, minLon: 5, maxLat: 46, maxLon: 7.2 },
    center: { lat: 45.5, lon: 6.1 },
  });
});
