import { Readable } from 'node:stream';
import { expect, it } from 'vitest';
import { writeTemporaryFile } from '../../../../test/temporaryFile.js';
import { readOsmElements } from '../readOsmElements.js';

// A BlobHeader that announces an OSMHeader block of 5 bytes.
const PBF_HEADER = '\x00\x00\x00\x0d\x0a\x09OSMHeader\x18\x05';

async function readContent(content) {
  const filePath = await writeTemporaryFile('streets', content);
  const batches = await Readable.from(readOsmElements(filePath)).toArray();
  return batches.flat();
}

it('reads Overpass JSON that has a BOM and no file extension', async () => {
  const node = { type: 'node', id: 1, lat: 45, lon: 5 };

  expect(
    await readContent(`\ufeff${JSON.stringify({ elements: [node] })}`),
  ).toEqual([node]);
});

it.each([
  ['an empty file', '', /streets: the file is empty/],
  ['OSM XML', '<?xml version="1.0"?><osm/>', /streets: expected an \.osm\.pbf/],
  [
    'a truncated PBF block',
    `${PBF_HEADER}\x1a`,
    /streets: the PBF data is truncated or corrupt/,
  ],
  [
    'a corrupt PBF block',
    `${PBF_HEADER}\x1a\x03abc`,
    /streets: the PBF data is truncated or corrupt/,
  ],
  ['truncated JSON', '{"elements": [', /streets: .*JSON/],
  [
    'GeoJSON',
    '{"type": "FeatureCollection"}',
    /streets: expected Overpass JSON/,
  ],
  [
    'an Overpass timeout',
    '{"elements": [], "remark": "runtime error: Query timed out"}',
    /streets: the Overpass result is incomplete/,
  ],
])(
  'names the file and the cause for %s',
  async (_description, content, expectedMessage) => {
    await expect(readContent(content)).rejects.toMatchObject({
      name: 'InputError',
      message: expect.stringMatching(expectedMessage),
    });
  },
);
