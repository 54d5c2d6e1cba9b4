import { desc, eq } from 'drizzle-orm';
import { recordAuditEvent } from '../db/auditLog.js';
import type { Database, Transaction } from '../db/database.js';
import { getDriverError, isDatabaseUnavailable } from '../db/errors.js';
import { datasets } from '../db/schema/datasets.js';
import { getErrorMessage, InputError } from '../InputError.js';
import type { Dataset } from './dataset.js';
import { decodeDataset } from './datasetCodec.js';
import {
  loadDataset,
  lockDatasets,
  type DatasetRecord,
} from './datasetStorage.js';

function formatDatasetList(records: DatasetRecord[]): string {
  return records
    .map(
      ({ id, regionName, importedAt, isActive }) =>
        `  ${id}  ${regionName}, imported ${importedAt.toISOString()}${isActive ? ' (active)' : ''}`,
    )
    .join('\n');
}

/** @param records Newest first. */
function selectTarget(
  records: DatasetRecord[],
  activeId: number,
  requestedId: number | undefined,
): DatasetRecord {
  const createError = (reason: string): InputError =>
    new InputError(`${reason} Stored datasets:\n${formatDatasetList(records)}`);

  const target = records.find(({ id }) =>
    requestedId === undefined ? id < activeId : id === requestedId,
  );
  if (!target) {
    throw createError(
      requestedId === undefined
        ? 'No dataset precedes the active one.'
        : `No dataset has the id ${requestedId}.`,
    );
  }
  if (target.isActive) {
    throw createError(`Dataset ${target.id} is already active.`);
  }
  return target;
}

/** A process could not start on a dataset that does not decode. */
async function readDataset(
  transaction: Transaction,
  record: DatasetRecord,
): Promise<Dataset> {
  try {
    return decodeDataset(await loadDataset(transaction, record));
  } catch (error) {
    if (error instanceof InputError || isDatabaseUnavailable(error)) {
      throw error;
    }
    throw new InputError(
      `Dataset ${record.id} cannot be read (${getErrorMessage(getDriverError(error))}).`,
    );
  }
}

/** Activates the stored dataset `requestedId`, by default the one that precedes the active one. */
export function reactivateDataset(
  database: Database,
  requestedId: number | undefined,
  now: Date,
): Promise<{ record: DatasetRecord; dataset: Dataset; previousId: number }> {
  return database.transaction(async transaction => {
    await lockDatasets(transaction);

    const records = await transaction
      .select()
      .from(datasets)
      .orderBy(desc(datasets.id));
    const previousId = records.find(({ isActive }) => isActive)?.id;
    if (previousId === undefined) {
      throw new InputError('No dataset is stored. Run `npm run import` first.');
    }
    const record = selectTarget(records, previousId, requestedId);
    const dataset = await readDataset(transaction, record);

    await transaction
      .update(datasets)
      .set({ isActive: false })
      .where(eq(datasets.id, previousId));
    await transaction
      .update(datasets)
      .set({ isActive: true })
      .where(eq(datasets.id, record.id));
    await recordAuditEvent(transaction, {
      command: 'activate-dataset',
      occurredAt: now,
      details: { datasetId: record.id, previousDatasetId: previousId },
    });

    return { record, dataset, previousId };
  });
}
