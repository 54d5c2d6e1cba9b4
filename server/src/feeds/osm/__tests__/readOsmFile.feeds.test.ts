import { readFile } from 'node:fs/promises';
import { expect, it, vi } from 'vitest';
import { getFeedDataPath } from '../../../../dev/feedData.js';
import { writeTemporaryFile } from '../../../../test/temporaryFile.js';
import { readOsmFile } from '../readOsmFile.js';

it('reports progress up to the end of a PBF file', async () => {
  const onProgress = vi.fn();

  await readOsmFile(getFeedDataPath('bydgoszcz/streets.osm.pbf'), {
    onProgress,
  });

  expect(onProgress.mock.calls.length).toBeGreaterThan(100);
  expect(onProgress).toHaveBeenLastCalledWith(1);
});

it('rejects a PBF file that lacks its last bytes', async () => {
  const content = await readFile(
    getFeedDataPath('porto-alegre/streets.osm.pbf'),
  );
  const truncatedPath = await writeTemporaryFile(
    'streets.osm.pbf',
    content.subarray(0, -100),
  );

  await expect(readOsmFile(truncatedPath)).rejects.toThrow(
    'streets.osm.pbf: the PBF data is truncated or corrupt',
  );
});
