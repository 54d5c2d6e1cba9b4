import { systemClock } from '../clock.js';
import { loadActiveDataset } from '../dataset/datasetStorage.js';
import {
  formatMatch,
  REFERENCE_KINDS,
  resolveReference,
} from '../modules/operator/referenceResolution.js';
import { getUserReport } from '../modules/operator/userReport.js';
import { createCommand } from './commandLine.js';
import { runMigratedDatabaseCommand } from './runDatabaseCommand.js';
import { formatUserReport } from './userReportFormat.js';

const command = createCommand(
  'find-user',
  "Shows a rider's orders, tickets and unmatched payments.",
)
  .argument('<reference...>', REFERENCE_KINDS)
  .parse();

await runMigratedDatabaseCommand(async database => {
  const now = systemClock.getCurrentTime();
  const match = await resolveReference(database, command.args.join(' '));
  const report = await getUserReport(database, match, now);
  const { region } = await loadActiveDataset(database);

  console.log(
    `Found ${formatMatch(match)}. Times are in ${region.timeZone}.\n`,
  );
  console.log(formatUserReport(report, region.timeZone, now));
});
