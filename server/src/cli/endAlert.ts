import { systemClock } from '../clock.js';
import { endAlert } from '../modules/alerts/publication.js';
import { createCommand } from './commandLine.js';
import { runMigratedDatabaseCommand } from './runDatabaseCommand.js';

const command = createCommand(
  'end-alert',
  'Withdraws a current or upcoming alert of publish-alert, and restores the service that it cancelled.',
)
  .argument('<alert id>', 'as printed by publish-alert and list-alerts')
  .parse();

await runMigratedDatabaseCommand(async database => {
  const { id, title } = await endAlert(
    database,
    command.args[0],
    systemClock.getCurrentTime(),
  );
  console.log(`Ended ${id} (${title.en}). Every process drops it within 30 s.`);
});
