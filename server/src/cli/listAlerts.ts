import { systemClock } from '../clock.js';
import { loadActiveDataset } from '../dataset/datasetStorage.js';
import { listOperatorAlerts } from '../live/operatorAlerts.js';
import { formatAlert } from './alertFormat.js';
import { createCommand } from './commandLine.js';
import { runMigratedDatabaseCommand } from './runDatabaseCommand.js';

createCommand(
  'list-alerts',
  'Lists the current and upcoming alerts of publish-alert, with their ids.',
).parse();

await runMigratedDatabaseCommand(async database => {
  const alerts = await listOperatorAlerts(
    database,
    systemClock.getCurrentTime(),
  );
  if (alerts.length === 0) {
    console.log('No alert of publish-alert is current or upcoming.');
    return;
  }

  const dataset = await loadActiveDataset(database);
  console.log(alerts.map(alert => formatAlert(alert, dataset)).join('\n\n'));
});
