import * as z from 'zod';
import { systemClock } from '../clock.js';
import { reactivateDataset } from '../dataset/datasetRollback.js';
import { listFeedValidities } from '../dataset/feedValidity.js';
import { formatLocalDate } from '../model/serviceDay.js';
import { createCommand, createValueParser } from './commandLine.js';
import { formatAmount, formatTime } from './outputFormat.js';
import { runMigratedDatabaseCommand } from './runDatabaseCommand.js';

const command = createCommand(
  'activate-dataset',
  'Returns to an earlier import: its timetables, streets, products and settings.',
)
  .argument(
    '[dataset id]',
    'a stored dataset (default: the one before the active one)',
    createValueParser(z.coerce.number().int().min(1), 'a number, such as 41'),
  )
  .parse();

await runMigratedDatabaseCommand(async database => {
  const now = systemClock.getCurrentTime();
  const { record, dataset, previousId } = await reactivateDataset(
    database,
    command.processedArgs[0],
    now,
  );
  const { timeZone, currency, products } = dataset.region;
  const today = formatLocalDate(now, timeZone);

  console.log(
    `Dataset ${record.id} (${record.regionName}, imported ${formatTime(record.importedAt, timeZone)}) is active. Processes switch to it without a restart.`,
  );
  for (const { id, lastServiceDate } of listFeedValidities(dataset)) {
    const hasEnded = (lastServiceDate ?? '') < today;
    console.log(
      `  Timetable ${id}: last service date ${lastServiceDate ?? 'none'}${hasEnded ? ' (ENDED)' : ''}`,
    );
  }
  for (const { id, priceCents } of products) {
    console.log(`  Product ${id}: ${formatAmount(priceCents, currency)}`);
  }
  console.log(`To undo: npm run activate-dataset -- ${previousId}`);
});
