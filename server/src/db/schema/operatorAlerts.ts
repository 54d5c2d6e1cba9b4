import { sql } from 'drizzle-orm';
import { check, jsonb, pgTable, text, timestamp } from 'drizzle-orm/pg-core';
import { ALERT_EFFECTS, ALERT_SEVERITIES } from '../../model/alert.js';
import type { LocalizedText } from '../../model/language.js';

/** The alerts of publish-alert; see OperatorAlert. They name no dataset, so that they outlive an import. */
export const operatorAlerts = pgTable(
  'operator_alerts',
  {
    id: text().primaryKey(),
    lineIds: text().array().notNull(),
    stopIds: text().array().notNull(),
    title: jsonb().$type<LocalizedText>().notNull(),
    body: jsonb().$type<LocalizedText>().notNull(),
    url: text(),
    effect: text({ enum: ALERT_EFFECTS }).notNull(),
    severity: text({ enum: ALERT_SEVERITIES }).notNull(),
    activeFrom: timestamp({ withTimezone: true }).notNull(),
    activeTo: timestamp({ withTimezone: true }),
    /** Set by end-alert. */
    endedAt: timestamp({ withTimezone: true }),
  },
  table => [
    check(
      'operator_alerts_period_order',
      sql`${table.activeFrom} < ${table.activeTo}`,
    ),
  ],
);
