import type { Clock } from '../clock.js';
import type { Database } from '../db/database.js';
import { compileDataset } from './compileDataset.js';
import { activateDataset } from './datasetStorage.js';
import { assertNoServiceLost } from './feedValidity.js';
import type { ImportProgressListener, ImportReport } from './importReport.js';

interface ImportOptions {
  database: Database;
  clock: Clock;
  regionFilePath: string;
  onProgress?: ImportProgressListener;
}

/** Compiles a region and activates it. Nothing is written unless every source is valid. */
export async function importRegion({
  database,
  clock,
  regionFilePath,
  onProgress,
}: ImportOptions): Promise<ImportReport> {
  const { dataset, sections } = await compileDataset(
    regionFilePath,
    onProgress,
  );

  await assertNoServiceLost(database, dataset, clock.getCurrentTime());

  onProgress?.('Storing the dataset');
  const datasetId = await activateDataset(
    database,
    dataset,
    clock.getCurrentTime(),
  );

  return { regionName: dataset.region.name, datasetId, sections };
}
