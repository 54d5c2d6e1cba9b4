import { open } from 'node:fs/promises';
import { InvalidArgumentError } from 'commander';
import { DateTime } from 'luxon';
import { loadActiveDataset } from '../dataset/datasetStorage.js';
import { isDatabaseUnavailable } from '../db/errors.js';
import { InputError } from '../InputError.js';
import { exportSales } from '../modules/orders/salesExport.js';
import { createCommand } from './commandLine.js';
import { formatAmount, formatCount } from './outputFormat.js';
import { runMigratedDatabaseCommand } from './runDatabaseCommand.js';
import { resolveUserPath } from './userPath.js';

const DATE_FORMATS = ['yyyy-M-d', 'd/M/yyyy'];

function parseDate(text: string): string {
  const date = DATE_FORMATS.map(format =>
    DateTime.fromFormat(text.trim(), format),
  ).find(({ isValid }) => isValid);
  if (!date) {
    throw new InvalidArgumentError(
      'Expected a date, such as 2027-01-31 or 31/01/2027.',
    );
  }
  return date.toFormat('yyyy-MM-dd');
}

function rethrowOutputError(error: unknown): never {
  const isFileError =
    error instanceof Error &&
    'syscall' in error &&
    !isDatabaseUnavailable(error);
  throw isFileError
    ? new InputError(`Cannot write --output (${error.message}).`)
    : error;
}

const command = createCommand(
  'export-sales',
  "Writes a period's sales and refunds as CSV for a French spreadsheet.",
)
  .requiredOption(
    '--from <date>',
    "the first day, in the region's time zone: 2027-01-01 or 01/01/2027",
    parseDate,
  )
  .requiredOption('--to <date>', 'the last day, included', parseDate)
  .option(
    '--output <file>',
    'the file to write (default: sales-<from>-<to>.csv)',
  )
  .parse();

const {
  from: firstDate,
  to: lastDate,
  output = `sales-${firstDate}-${lastDate}.csv`,
} = command.opts<{ from: string; to: string; output?: string }>();
if (lastDate < firstDate) {
  command.error(`error: --to ${lastDate} is before --from ${firstDate}`);
}

await runMigratedDatabaseCommand(async database => {
  const { timeZone } = (await loadActiveDataset(database)).region;
  // Not standard output, where npm's banner would precede the byte order mark.
  const outputPath = resolveUserPath(output);
  const file = await open(outputPath, 'w').catch(rethrowOutputError);

  const { rowCount, totalsByCurrency } = await exportSales(
    database,
    { firstDate, lastDate, timeZone },
    file.createWriteStream(),
  ).catch(rethrowOutputError);

  console.log(
    `Wrote ${formatCount(rowCount, 'row')} for ${firstDate} to ${lastDate} (${timeZone}) to ${outputPath}`,
  );
  for (const [currency, { salesCents, refundsCents }] of totalsByCurrency) {
    console.log(
      `Sales ${formatAmount(salesCents, currency)}, refunds ${formatAmount(refundsCents, currency)}, net ${formatAmount(salesCents - refundsCents, currency)}`,
    );
  }
});
