import { promisify } from 'node:util';
import { constants, gunzip, gzip } from 'node:zlib';
import { and, eq, lt, sql } from 'drizzle-orm';
import type { Database } from '../db/database.js';
import { datasetChunks, datasets } from '../db/schema/datasets.js';
import { InputError } from '../InputError.js';
import { copyToSharedMemory } from '../utils/sharedMemory.js';
import { DATASET_FORMAT_VERSION, type Dataset } from './dataset.js';
import { encodeDataset, type EncodedDataset } from './datasetCodec.js';

const compressBytes = promisify(gzip);
const decompressBytes = promisify(gunzip);

/** Its parts are on shared memory, so that every thread can decode them. */
export interface StoredDataset extends EncodedDataset {
  id: number;
  importedAt: Date;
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
  const chunks = await Promise.all(
    encodeDataset(dataset).map(part =>
      compressBytes(part, { level: constants.Z_BEST_SPEED }),
    ),
  );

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
    for (const [chunkIndex, content] of chunks.entries()) {
      await transaction
        .insert(datasetChunks)
        .values({ datasetId: id, chunkIndex, content });
    }
    return id;
  });
}

/** Reads one chunk at a time, which keeps the peak memory near the dataset's own size. */
async function loadParts(
  database: Database,
  datasetId: number,
): Promise<Uint8Array[]> {
  const isInDataset = eq(datasetChunks.datasetId, datasetId);
  const chunkCount = await database.$count(datasetChunks, isInDataset);
  const parts: Uint8Array[] = [];

  for (let chunkIndex = 0; chunkIndex < chunkCount; chunkIndex++) {
    const [{ content }] = await database
      .select()
      .from(datasetChunks)
      .where(and(isInDataset, eq(datasetChunks.chunkIndex, chunkIndex)));
    parts.push(copyToSharedMemory(await decompressBytes(content)));
  }
  return parts;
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

  return {
    id: row.id,
    importedAt: row.importedAt,
    formatVersion: row.formatVersion,
    parts: await loadParts(database, row.id),
  };
}
