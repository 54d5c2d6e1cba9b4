import { describe, expect, it } from 'vitest';
import { createFixtureGeocoder } from '../../../test/geocoderFixture.js';
import { getGridCoordinate } from '../../../test/streetFixtures.js';

const { reverseGeocode, findAddress } = createFixtureGeocoder();

function listNamesAt(eastMeters, northMeters) {
  return reverseGeocode(getGridCoordinate(eastMeters, northMeters)).map(
    ({ name }) => name,
  );
}

describe('reverseGeocode', () => {
  it('prefers a house to the street in front of it', () => {
    expect(listNamesAt(1700, 1000)).toEqual([
      '120 Avenue du Lac',
      'Avenue du Lac',
      'Aix-les-Bains',
    ]);
  });

  it('finds a street between two distant nodes', () => {
    expect(listNamesAt(1200, 3510)[0]).toBe('Boulevard des Sœurs');
  });

  it('gives only the municipality when nothing is within 250 m', () => {
    expect(listNamesAt(7000, 4000)).toEqual(['Brison-Saint-Innocent']);
  });

  it('gives nothing far outside the territory', () => {
    expect(listNamesAt(-50_000, 0)).toEqual([]);
  });
});

describe('findAddress', () => {
  it('gives the nearest address', () => {
    expect(findAddress(getGridCoordinate(1135, 1010))).toBe(
      '12 bis Avenue du Lac',
    );
  });

  it('ignores a stop', () => {
    expect(findAddress(getGridCoordinate(3000, 3000))).toBeNull();
  });
});
