import { eq, sql } from 'drizzle-orm';
import { beforeEach, describe, expect, it } from 'vitest';
import { createTestDatabase } from '../../../test/testDatabase.js';
import { auditEvents } from '../../db/schema/auditEvents.js';
import { datasetChunks, datasets } from '../../db/schema/datasets.js';
import { reactivateDataset } from '../datasetRollback.js';
import {
  activateDataset,
  loadActiveDataset,
  loadNewDataset,
} from '../datasetStorage.js';

const { database } = await createTestDatabase();
const NOW = new Date('2027-01-11T07:00:00Z');

async function importDatasets(...names: string[]) {
  const ids = [];
  for (const name of names) {
    ids.push(await activateDataset(database, { region: { name } }, NOW));
  }
  return ids;
}

function rollBack(datasetId?: number) {
  return reactivateDataset(database, datasetId, NOW);
}

async function getActiveName() {
  return (await loadActiveDataset(database)).region.name;
}

beforeEach(async () => {
  await database.delete(datasets);
  await database.delete(auditEvents);
});

describe('reactivateDataset', () => {
  it('gives the previous dataset to a process that has loaded the latest', async () => {
    const [goodId, badId] = await importDatasets('good', 'bad');

    await rollBack();

    expect(await loadNewDataset(database, badId)).toMatchObject({ id: goodId });
  });

  it('goes further back on each run', async () => {
    await importDatasets('good', 'bad', 'bad again');

    await rollBack();
    await rollBack();

    expect(await getActiveName()).toBe('good');
  });

  it('does not return to the rolled-back dataset on a second run', async () => {
    await importDatasets('good', 'bad');
    await rollBack();

    await expect(rollBack()).rejects.toThrow('No dataset precedes');
    expect(await getActiveName()).toBe('good');
  });

  it('activates a later dataset by its id', async () => {
    const [, latestId] = await importDatasets('first', 'latest');
    await rollBack();

    await rollBack(latestId);

    expect(await getActiveName()).toBe('latest');
  });

  it('skips a rolled-back dataset after the next import', async () => {
    await importDatasets('good', 'bad');
    await rollBack();
    await importDatasets('bad again');

    await rollBack();

    expect(await getActiveName()).toBe('good');
  });

  it('lists the stored datasets for an unknown id', async () => {
    const [id] = await importDatasets('only');

    await expect(rollBack(9999)).rejects.toThrow(
      `No dataset has the id 9999. Stored datasets:\n  ${id}  only, imported 2027-01-11T07:00:00.000Z (active)`,
    );
  });

  it('refuses the active dataset', async () => {
    const [id] = await importDatasets('only');

    await expect(rollBack(id)).rejects.toThrow('is already active');
  });

  it('refuses a dataset of a later format', async () => {
    const [id] = await importDatasets('future', 'current');
    await database
      .update(datasets)
      .set({ formatVersion: 99 })
      .where(eq(datasets.id, id));

    await expect(rollBack()).rejects.toThrow('has format version 99');
    expect(await getActiveName()).toBe('current');
  });

  it('refuses a damaged dataset', async () => {
    const [id] = await importDatasets('damaged', 'current');
    await database
      .update(datasetChunks)
      .set({ content: sql`set_byte(content, 0, 0)` })
      .where(eq(datasetChunks.datasetId, id));

    await expect(rollBack()).rejects.toThrow(`Dataset ${id} cannot be read`);
    expect(await getActiveName()).toBe('current');
  });

  it('is audited, like each import', async () => {
    const [goodId, badId] = await importDatasets('good', 'bad');

    await rollBack();

    expect(
      await database.select().from(auditEvents).orderBy(auditEvents.id),
    ).toMatchObject([
      { command: 'import', details: { datasetId: goodId } },
      { command: 'import', details: { datasetId: badId } },
      {
        command: 'activate-dataset',
        details: { datasetId: goodId, previousDatasetId: badId },
      },
    ]);
  });
});
