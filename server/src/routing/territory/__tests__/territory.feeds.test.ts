import { expect, it } from 'vitest';
import { getFeedDataPath } from '../../../../dev/feedData.js';
import { readBoundaryFile } from '../../../feeds/boundary/readBoundaryFile.js';
import { buildTerritoryData, createTerritory } from '../territory.js';

const municipalities = await readBoundaryFile(
  getFeedDataPath('grand-lac/municipalities.geojson'),
);
const territory = createTerritory(buildTerritoryData(municipalities));

it('reads the 28 municipalities of Grand Lac', () => {
  expect(municipalities).toHaveLength(28);
});

it('locates the main station in Aix-les-Bains', () => {
  expect(territory.findMunicipalityName({ lat: 45.688, lon: 5.909 })).toBe(
    'Aix-les-Bains',
  );
});

it.each([
  ['La Motte-Servolex', { lat: 45.597, lon: 5.877 }, true],
  ['Annecy', { lat: 45.899, lon: 6.129 }, false],
])('applies the 5 km margin to %s', (_name, coordinate, isExpectedInside) => {
  expect(territory.isInServiceArea(coordinate)).toBe(isExpectedInside);
});
