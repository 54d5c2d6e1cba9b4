import { expect, it } from 'vitest';
import { getFeedDataPath } from '../../../../dev/feedData.js';
import { CARPOOL_STOP_FORMAT } from '../carpoolStops.js';
import { readPointFile } from '../readPointFile.js';

it('reads the extract of the national carpool file', async () => {
  const { points } = await readPointFile(
    getFeedDataPath('grand-lac/carpool-stops.csv'),
    CARPOOL_STOP_FORMAT,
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
