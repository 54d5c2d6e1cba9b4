import { promisify } from 'node:util';
import { constants, gunzip, gzip } from 'node:zlib';
import { and, desc, eq, gt, inArray, sql } from 'drizzle-orm';
import { recordAuditEvent } from '../db/auditLog.js';
import type { Database, Transaction } from '../db/database.js';
import { datasetChunks, datasets } from '../db/schema/datasets.js';
import { InputError } from '../InputError.js';
import { copyToSharedMemory } from '../utils/sharedMemory.js';
import { DATASET_FORMAT_VERSION, type Dataset } from './dataset.js';
import {
  decodeDataset,
  encodeDataset,
  type EncodedDataset,
} from './datasetCodec.js';

// A bad import of Friday night can still be undone on Monday.
const KEPT_PREDECESSOR_COUNT = 3;

const compressBytes = promisify(gzip);
const decompressBytes = promisify(gunzip);

export type DatasetRecord = typeof datasets.$inferSelect;

/** Its parts are on shared memory, so that every thread can decode them. */
export interface StoredDataset extends EncodedDataset {
  id: number;
  importedAt: Date;
}

/** Serializes the changes of the active dataset without blocking readers. */
export async function lockDatasets(transaction: Transaction): Promise<void> {
  await transaction.execute(sql`lock table ${datasets} in exclusive mode`);
}

/** Keeps `previousId`, which a server process may be reading, and the datasets just before it. */
async function deleteObsoleteDatasets(
  transaction: Transaction,
  previousId: number,
): Promise<void> {
  // A later dataset was rolled back, so it must not become the new one's predecessor.
  await transaction.delete(datasets).where(gt(datasets.id, previousId));

  const excessIds = transaction
    .select({ id: datasets.id })
    .from(datasets)
    .orderBy(desc(datasets.id))
    .offset(KEPT_PREDECESSOR_COUNT);
  await transaction.delete(datasets).where(inArray(datasets.id, excessIds));
}

/** Stores and activates `dataset` in one transaction, and returns its id. */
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
    await lockDatasets(transaction);

    const [previous] = await transaction
      .update(datasets)
      .set({ isActive: false })
      .where(eq(datasets.isActive, true))
      .returning();
    if (previous) {
      await deleteObsoleteDatasets(transaction, previous.id);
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

    await recordAuditEvent(transaction, {
      command: 'import',
      occurredAt: importedAt,
      details: { datasetId: id, previousDatasetId: previous?.id },
    });
    return id;
  });
}

/** Reads one chunk at a time, which keeps the peak memory near the dataset's own size. */
async function loadParts(
  database: Database | Transaction,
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

export async function loadDataset(
  database: Database | Transaction,
  { id, importedAt, formatVersion }: DatasetRecord,
): Promise<StoredDataset> {
  if (formatVersion > DATASET_FORMAT_VERSION) {
    throw new InputError(
      `Dataset ${id} has format version ${formatVersion}, but this server reads up to ${DATASET_FORMAT_VERSION}. Upgrade the server.`,
    );
  }
  return {
    id,
    importedAt,
    formatVersion,
    parts: await loadParts(database, id),
  };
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
  return row && row.id !== loadedId ? loadDataset(database, row) : null;
}

/** For commands, which read the region's settings, lines and stops once. */
export async function loadActiveDataset(database: Database): Promise<Dataset> {
  const stored = await loadNewDataset(database);
  if (!stored) {
    throw new InputError('No dataset is active. Run `npm run import` first.');
  }
  return decodeDataset(stored);
}
