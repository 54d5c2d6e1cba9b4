import { isDeepStrictEqual } from 'node:util';
import { afterAll, expect, it } from 'vitest';
import { generateSampleRegion } from '../../../dev/sample-region/generateSampleRegion.js';
import { createTemporaryDirectory } from '../../../test/temporaryDirectory.js';
import { compileDataset } from '../compileDataset.js';
import { DATASET_FORMAT_VERSION } from '../dataset.js';
import { decodeDataset, encodeDataset } from '../datasetCodec.js';

const { dataset } = await compileDataset(
  await generateSampleRegion({
    outputDirectory: createTemporaryDirectory(afterAll),
    today: new Date('2027-01-11'),
    feedBaseUrl: 'http://127.0.0.1',
  }),
);

/** The path and type of every field. The first item stands for a collection. */
function listFields(value, path = 'dataset'): string[] {
  if (Array.isArray(value) || value instanceof Map) {
    return listFields(
      value.values().next().value,
      `${path}<${value.constructor.name}>`,
    );
  }
  if (value?.constructor === Object) {
    return Object.keys(value)
      .sort()
      .flatMap(key => listFields(value[key], `${path}.${key}`));
  }
  return [`${path}: ${value?.constructor.name ?? 'empty'}`];
}

it('has the fields of its format version', async () => {
  await expect(listFields(dataset).join('\n')).toMatchFileSnapshot(
    `datasetFormat${DATASET_FORMAT_VERSION}.txt`,
  );
});

it('decodes to the dataset that was encoded', () => {
  const parts = encodeDataset(dataset).map(part => new Uint8Array(part));

  expect(
    isDeepStrictEqual(
      decodeDataset({ formatVersion: DATASET_FORMAT_VERSION, parts }),
      structuredClone(dataset),
    ),
  ).toBe(true);
});
