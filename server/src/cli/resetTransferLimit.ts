import { systemClock } from '../clock.js';
import { resetTransferLimit } from '../modules/operator/accountActions.js';
import {
  REFERENCE_KINDS,
  resolveUser,
} from '../modules/operator/referenceResolution.js';
import { createCommand } from './commandLine.js';
import { formatCount } from './outputFormat.js';
import { runMigratedDatabaseCommand } from './runDatabaseCommand.js';

const command = createCommand(
  'reset-transfer-limit',
  'Lets a rider transfer their tickets to another phone again.',
)
  .argument('<rider...>', REFERENCE_KINDS)
  .parse();

await runMigratedDatabaseCommand(async database => {
  const user = await resolveUser(database, command.args.join(' '));
  const transferCount = await resetTransferLimit(
    database,
    user.id,
    systemClock.getCurrentTime(),
  );

  console.log(
    `Cleared ${formatCount(transferCount, 'transfer')} of ${user.email}, who can transfer tickets now.`,
  );
});
