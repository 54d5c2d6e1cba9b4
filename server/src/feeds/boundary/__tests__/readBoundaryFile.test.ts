import { expect, it } from 'vitest';
import { writeTemporaryFile } from '../../../../test/temporaryFile.js';
import { readBoundaryFile } from '../readBoundaryFile.js';

const RING = [
  [5, 45],
  [6, 45],
  [6, 46],
  [5, 46],
  [5, 45],
];

function formatCollection({
  properties = { nom: 'Mouxy' },
  ring = RING,
  type = 'Polygon',
}) {
  const feature = {
    type: 'Feature',
    properties,
    geometry: { type, coordinates: [ring] },
  };
  return JSON.stringify({ type: 'FeatureCollection', features: [feature] });
}

async function readContent(content) {
  return readBoundaryFile(
    await writeTemporaryFile('boundary.geojson', content),
  );
}

it.each(['nom', 'name', 'NOM_COM'])(
  'reads the name from the %s property',
  async key => {
    const municipalities = await readContent(
      formatCollection({ properties: { [key]: 'Mouxy' } }),
    );

    expect(municipalities).toEqual([
      {
        name: 'Mouxy',
        geometry: { type: 'MultiPolygon', coordinates: [[RING]] },
      },
    ]);
  },
);

it('reads a file with a BOM', async () => {
  expect(await readContent(`\ufeff${formatCollection({})}`)).toHaveLength(1);
});

it.each([
  ['an empty file', '', /boundary\.geojson: .*JSON/],
  [
    'no features',
    '{"type": "FeatureCollection", "features": []}',
    /boundary\.geojson: features: Too small/,
  ],
  [
    'a missing name',
    formatCollection({ properties: {} }),
    /features\.0\.properties: must have one of: nom/,
  ],
  [
    'a line',
    formatCollection({ type: 'MultiLineString' }),
    /features\.0\.geometry\.type/,
  ],
  [
    'an open ring',
    formatCollection({ ring: RING.slice(0, -1) }),
    /must end at its first position/,
  ],
  [
    'Lambert-93 coordinates',
    formatCollection({ ring: RING.map(() => [926_000, 6_514_000]) }),
    /must be a WGS 84/,
  ],
])('names the cause for %s', async (_description, content, expectedMessage) => {
  await expect(readContent(content)).rejects.toMatchObject({
    name: 'InputError',
    message: expect.stringMatching(expectedMessage),
  });
});
