import { systemClock } from '../clock.js';
import { importRegion } from '../dataset/importRegion.js';
import { formatImportReport } from '../dataset/importReport.js';
import { assertMigrated } from '../db/database.js';
import { InputError } from '../InputError.js';
import { createProgressDisplay } from './progressDisplay.js';
import { runDatabaseCommand } from './runDatabaseCommand.js';
import { resolveUserPath } from './userPath.js';

await runDatabaseCommand(async database => {
  const paths = process.argv.slice(2);
  if (paths.length !== 1) {
    throw new InputError('Usage: npm run import -- <region.json>');
  }
  await assertMigrated(database);

  const { onProgress, clearLine } = createProgressDisplay();
  const report = await importRegion({
    database,
    clock: systemClock,
    regionFilePath: resolveUserPath(paths[0]),
    onProgress,
  }).finally(clearLine);
  console.log(formatImportReport(report));
});
