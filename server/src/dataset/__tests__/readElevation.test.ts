import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { writeArrayBuffer } from 'geotiff';
import { expect, it } from 'vitest';
import { createTemporaryDirectory } from '../../../test/temporaryDirectory.js';
import { InputError } from '../../InputError.js';
import { readElevation } from '../readElevation.js';

const BOUNDS = { minLat: 44, maxLat: 46, minLon: 5, maxLon: 7 };
const CENTER = { lat: 45, lon: 6 };

/** Two by two cells of one degree, which fill BOUNDS. */
function encodeRaster(metadata = {}, values = [100, 200, 300, 400]) {
  return new Uint8Array(
    writeArrayBuffer(new Float32Array(values), {
      width: 2,
      height: 2,
      GeographicTypeGeoKey: 4326,
      ModelTiepoint: [0, 0, 0, 5, 46, 0],
      ModelPixelScale: [1, 1, 0],
      ...metadata,
    }),
  );
}

function readBytes(bytes) {
  const path = join(createTemporaryDirectory(), 'elevation.tif');
  writeFileSync(path, bytes);
  return readElevation(path, BOUNDS, [CENTER]);
}

it('interpolates between the centers of the cells', async () => {
  const getElevation = await readBytes(encodeRaster());

  expect([{ lat: 45.5, lon: 6.5 }, CENTER].map(getElevation)).toEqual([
    200, 250,
  ]);
});

it('leaves a void out of the interpolation', async () => {
  const getElevation = await readBytes(
    encodeRaster({}, [100, 200, 300, -32768]),
  );

  expect(getElevation(CENTER)).toBe(200);
});

it.each([
  [
    'a projected raster',
    encodeRaster({ ProjectedCSTypeGeoKey: 2154 }),
    'the projection EPSG:2154 is not supported',
  ],
  [
    'a raster of another area',
    encodeRaster({ ModelTiepoint: [0, 0, 0, 20, 46, 0] }),
    'misses the service area: it covers latitudes 44.000 to 46.000 and longitudes 20.000 to 22.000',
  ],
  [
    'a raster that misses the streets',
    encodeRaster({ ModelPixelScale: [0.1, 0.1, 0] }),
    "has elevations for 0 of the municipalities' 1 streets",
  ],
  ['a file of another format', 'ncols 2\nnrows 2\n', 'not a GeoTIFF file'],
])('refuses %s with the reason', async (_, bytes, expectedMessage) => {
  const error = await readBytes(bytes).catch(reason => reason);

  expect(error).toBeInstanceOf(InputError);
  expect(error.message).toContain(expectedMessage);
});
