import { expect, it } from 'vitest';
import { getFeedDataPath } from '../../../../dev/feedData.js';
import { readCarpoolStops } from '../carpoolStops.js';

it('reads the extract of the national carpool file', async () => {
  const { points } = await readCarpoolStops(
    getFeedDataPath('grand-lac/carpool-stops.csv'),
    () => true,
  );

  expect(points).toHaveLength(24);
  expect(points[0]).toEqual({
    id: 'carpool.csv:73020-C-001',
    name: 'Direction Aix les Bains',
    lat: 45.716876,
    lon: 6.088235,
  });
});
