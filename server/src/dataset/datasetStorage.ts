import { promisify } from 'node:util';
import { deserialize, serialize } from 'node:v8';
import { constants, gunzip, gzip } from 'node:zlib';
import { and, asc, eq, lt, sql } from 'drizzle-orm';
import type { Database } from '../db/database.js';
import { datasetChunks, datasets } from '../db/schema/datasets.js';
import { InputError } from '../InputError.js';
import { DATASET_FORMAT_VERSION, type Dataset } from './dataset.js';

const CHUNK_SIZE_BYTES = 4 * 1024 ** 2;

const compressBytes = promisify(gzip);
const decompressBytes = promisify(gunzip);

export interface StoredDataset {
  id: number;
  importedAt: Date;
  dataset: Dataset;
}

/**
 * Stores and activates `dataset` in one transaction, and returns its id. The previously active
 * dataset is kept, because a server process may be reading it; older ones are deleted.
 */
export async function activateDataset(
  database: Database,
  dataset: Dataset,
  importedAt: Date,
): Promise<number> {
  const content = await compressBytes(serialize(dataset), {
    level: constants.Z_BEST_SPEED,
  });

  return database.transaction(async transaction => {
    // Serializes concurrent imports without blocking readers.
    await transaction.execute(sql`lock table ${datasets} in exclusive mode`);

    const [previous] = await transaction
      .update(datasets)
      .set({ isActive: false })
      .where(eq(datasets.isActive, true))
      .returning();
    if (previous) {
      await transaction
        .delete(datasets)
        .where(and(eq(datasets.isActive, false), lt(datasets.id, previous.id)));
    }

    const [{ id }] = await transaction
      .insert(datasets)
      .values({
        regionName: dataset.region.name,
        formatVersion: DATASET_FORMAT_VERSION,
        isActive: true,
        importedAt,
      })
      .returning();
    for (
      let chunkIndex = 0;
      chunkIndex * CHUNK_SIZE_BYTES < content.length;
      chunkIndex++
    ) {
      const offset = chunkIndex * CHUNK_SIZE_BYTES;
      await transaction
        .insert(datasetChunks)
        .values({
          datasetId: id,
          chunkIndex,
          content: content.subarray(offset, offset + CHUNK_SIZE_BYTES),
        });
    }
    return id;
  });
}

/** The active dataset, or null when there is none or its id is `loadedId`. */
export async function loadNewDataset(
  database: Database,
  loadedId?: number,
): Promise<StoredDataset | null> {
  const [row] = await database
    .select()
    .from(datasets)
    .where(eq(datasets.isActive, true));
  if (!row || row.id === loadedId) {
    return null;
  }
  if (row.formatVersion > DATASET_FORMAT_VERSION) {
    throw new InputError(
      `Dataset ${row.id} has format version ${row.formatVersion}, but this server reads up to ${DATASET_FORMAT_VERSION}. Upgrade the server.`,
    );
  }

  const chunks = await database
    .select({ content: datasetChunks.content })
    .from(datasetChunks)
    .where(eq(datasetChunks.datasetId, row.id))
    .orderBy(asc(datasetChunks.chunkIndex));
  const content = await decompressBytes(
    Buffer.concat(chunks.map(chunk => chunk.content)),
    { chunkSize: CHUNK_SIZE_BYTES },
  );

  return {
    id: row.id,
    importedAt: row.importedAt,
    dataset: deserialize(content),
  };
}
