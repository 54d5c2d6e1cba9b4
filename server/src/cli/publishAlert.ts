import { Option } from 'commander';
import * as z from 'zod';
import { systemClock } from '../clock.js';
import { loadActiveDataset } from '../dataset/datasetStorage.js';
import {
  ALERT_EFFECTS,
  ALERT_SEVERITIES,
  MAX_SUMMARY_TITLE_LENGTH,
  type Alert,
} from '../model/alert.js';
import {
  parseAlertPeriod,
  type PeriodOptions,
} from '../modules/alerts/alertPeriod.js';
import { findAlertTargets } from '../modules/alerts/alertTargets.js';
import {
  publishAlert,
  type AlertDraft,
  type Publication,
} from '../modules/alerts/publication.js';
import { formatAlert } from './alertFormat.js';
import { createCommand, createValueParser } from './commandLine.js';
import { runMigratedDatabaseCommand } from './runDatabaseCommand.js';

const MAX_BODY_LENGTH = 4000;

const OUTCOME_MESSAGES: Record<Publication['outcome'], string> = {
  published: 'Published. Every process serves it within 30 s.',
  replaced: 'Replaced. Riders who were notified are not notified again.',
  unchanged: 'This alert is already published. Nothing changed.',
};

interface PublishOptions extends PeriodOptions {
  line?: string[];
  stop?: string[];
  allLines?: true;
  title: string;
  titleEn?: string;
  titleFr?: string;
  body: string;
  bodyEn?: string;
  bodyFr?: string;
  url?: string;
  /** False after --no-service. */
  service: boolean;
  effect: Alert['effect'];
  severity?: Alert['severity'];
  replace?: string;
}

const parseTitle = createValueParser(
  z.string().max(MAX_SUMMARY_TITLE_LENGTH).regex(/^.+$/),
  `one line of 1 to ${MAX_SUMMARY_TITLE_LENGTH} characters`,
);
const parseBody = createValueParser(
  z.string().max(MAX_BODY_LENGTH),
  `at most ${MAX_BODY_LENGTH} characters`,
);

const command = createCommand(
  'publish-alert',
  'Warns the riders of lines or stops. With both, it is about those lines at those stops.',
)
  .option('--line <id...>', 'ids or short names of lines')
  .option('--stop <id...>', 'ids or names of stops, with all their platforms')
  .addOption(
    new Option('--all-lines', 'the whole network').conflicts(['line', 'stop']),
  )
  .requiredOption('--title <text>', 'the title in both languages', parseTitle)
  .option('--title-en <text>', 'the English title, if different', parseTitle)
  .option('--title-fr <text>', 'the French title, if different', parseTitle)
  .requiredOption('--body <text>', 'the text in both languages', parseBody)
  .option('--body-en <text>', 'the English text, if different', parseBody)
  .option('--body-fr <text>', 'the French text, if different', parseBody)
  .option(
    '--url <url>',
    'a page with more information',
    createValueParser(z.url({ protocol: /^https$/ }), 'an https URL'),
  )
  .option(
    '--from <time>',
    `"2027-01-15 18:00", 2027-01-15 or 18:00, in the region's time zone (default: now)`,
  )
  .option(
    '--until <time>',
    'likewise; a date includes that day (default: until end-alert)',
  )
  .addOption(
    new Option(
      '--no-service',
      'cancels the departures of the period, and plans around them',
    ).conflicts('effect'),
  )
  .addOption(
    new Option('--effect <effect>', "the alert's label")
      .choices(ALERT_EFFECTS)
      .default('information'),
  )
  .addOption(
    new Option(
      '--severity <severity>',
      'by default severe without service, else warning',
    ).choices(ALERT_SEVERITIES),
  )
  .option(
    '--replace <alert id>',
    'rewrites that alert whole, without a second notification',
  )
  .parse();

const options = command.opts<PublishOptions>();
if (!options.line && !options.stop && !options.allLines) {
  command.error('error: pass --line, --stop or --all-lines');
}

await runMigratedDatabaseCommand(async database => {
  const now = systemClock.getCurrentTime();
  const dataset = await loadActiveDataset(database);
  const { title, body } = options;
  const effect = options.service ? options.effect : 'noService';

  const draft: AlertDraft = {
    ...findAlertTargets(dataset, options.line ?? [], options.stop ?? []),
    ...parseAlertPeriod(options, dataset.region.timeZone, now),
    title: { en: options.titleEn ?? title, fr: options.titleFr ?? title },
    body: { en: options.bodyEn ?? body, fr: options.bodyFr ?? body },
    url: options.url ?? null,
    effect,
    severity:
      options.severity ?? (effect === 'noService' ? 'severe' : 'warning'),
  };
  const { alert, outcome } = await publishAlert(
    database,
    draft,
    now,
    options.replace,
  );

  console.log(formatAlert(alert, dataset));
  console.log(OUTCOME_MESSAGES[outcome]);
  console.log(`To end it: npm run end-alert -- ${alert.id}`);
});
