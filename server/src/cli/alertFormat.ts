import type { Dataset } from '../dataset/dataset.js';
import type { OperatorAlert } from '../model/alert.js';
import { LANGUAGES } from '../model/language.js';
import { describeAlertTargets } from '../modules/alerts/alertTargets.js';
import { formatTime } from './outputFormat.js';

export function formatAlert(alert: OperatorAlert, dataset: Dataset): string {
  const { timeZone } = dataset.region;
  const start = formatTime(alert.activeFrom, timeZone);
  const end = alert.activeTo
    ? formatTime(alert.activeTo, timeZone)
    : 'further notice';

  return [
    `${alert.id}  ${alert.severity}, ${alert.effect}`,
    `From ${start} until ${end} (${timeZone})`,
    ...describeAlertTargets(dataset, alert),
    ...LANGUAGES.map(language => `${language}: ${alert.title[language]}`),
  ].join('\n  ');
}
