import { systemClock } from '../clock.js';
import { importRegion } from '../dataset/importRegion.js';
import { formatImportReport } from '../dataset/importReport.js';
import { createCommand } from './commandLine.js';
import { createProgressDisplay } from './progressDisplay.js';
import { runMigratedDatabaseCommand } from './runDatabaseCommand.js';
import { resolveUserPath } from './userPath.js';

const command = createCommand(
  'import',
  "Compiles a region's sources into a dataset and activates it.",
)
  .argument('<region.json>', 'the region file')
  .parse();

await runMigratedDatabaseCommand(async database => {
  const { onProgress, clearLine } = createProgressDisplay();
  const report = await importRegion({
    database,
    clock: systemClock,
    regionFilePath: resolveUserPath(command.args[0]),
    onProgress,
  }).finally(clearLine);
  console.log(formatImportReport(report));
});
