import { randomBytes } from 'node:crypto';
import { sql } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { createTestDatabase } from '../../../test/testDatabase.js';
import { datasetChunks } from '../../db/schema/datasets.js';
import { decodeDataset } from '../datasetCodec.js';
import { activateDataset, loadNewDataset } from '../datasetStorage.js';

const { database } = await createTestDatabase();

function storeArrays(arrays) {
  return activateDataset(
    database,
    { region: { name: 'Test' }, arrays },
    new Date('2027-01-11'),
  );
}

async function loadArrays() {
  return decodeDataset(await loadNewDataset(database)).arrays;
}

describe('loadNewDataset', () => {
  it('loads typed arrays into shared memory', async () => {
    await storeArrays([Int32Array.of(1, -2)]);
    const [array] = await loadArrays();

    expect([...array]).toEqual([1, -2]);
    expect(array.buffer).toBeInstanceOf(SharedArrayBuffer);
  });

  it('loads an empty array', async () => {
    await storeArrays([new Float64Array(0)]);

    expect(await loadArrays()).toEqual([new Float64Array(0)]);
  });

  it('keeps a large array ahead of a small one that decompresses sooner', async () => {
    const bytes = randomBytes(2_000_000);
    await storeArrays([new Uint8Array(bytes), Uint8Array.of(7)]);
    const [largeArray, smallArray] = await loadArrays();

    expect(bytes.equals(largeArray)).toBe(true);
    expect([...smallArray]).toEqual([7]);
  });

  it('rejects a damaged chunk and releases its connection', async () => {
    await storeArrays([Uint8Array.of(1), Uint8Array.of(2), Uint8Array.of(3)]);
    await database
      .update(datasetChunks)
      .set({ content: sql`set_byte(content, 0, 0)` });

    await expect(loadArrays()).rejects.toThrow('incorrect header check');
    expect(database.$client.idleCount).toBe(database.$client.totalCount);
  });
});
