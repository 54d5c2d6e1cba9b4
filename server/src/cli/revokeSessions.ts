import { systemClock } from '../clock.js';
import { revokeSessions } from '../modules/operator/accountActions.js';
import {
  REFERENCE_KINDS,
  resolveUser,
} from '../modules/operator/referenceResolution.js';
import { createCommand } from './commandLine.js';
import { formatCount } from './outputFormat.js';
import { runMigratedDatabaseCommand } from './runDatabaseCommand.js';

const command = createCommand(
  'revoke-sessions',
  'Signs a rider out on every phone. Their tickets stay valid.',
)
  .argument('<rider...>', REFERENCE_KINDS)
  .parse();

await runMigratedDatabaseCommand(async database => {
  const user = await resolveUser(database, command.args.join(' '));
  const sessionCount = await revokeSessions(
    database,
    user.id,
    systemClock.getCurrentTime(),
  );

  console.log(
    `Revoked ${formatCount(sessionCount, 'session')} of ${user.email}.`,
  );
  console.log(
    'A lost phone can show its tickets until the rider transfers them to another one.',
  );
});
