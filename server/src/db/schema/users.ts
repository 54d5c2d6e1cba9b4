import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  doublePrecision,
  pgEnum,
  pgTable,
  text,
  timestamp,
  uuid,
} from 'drizzle-orm/pg-core';
import { LANGUAGES } from '../../language.js';

export const UNIQUE_EMAIL_CONSTRAINT = 'users_email_unique';

export const users = pgTable('users', {
  id: uuid().primaryKey().defaultRandom(),
  /** Trimmed and lower-cased. */
  email: text().notNull().unique(UNIQUE_EMAIL_CONSTRAINT),
  displayName: text().notNull().default(''),
  phone: text(),
  createdAt: timestamp({ withTimezone: true }).notNull(),
});

export const languageEnum = pgEnum('language', LANGUAGES);

/** A user has no row until their settings are first saved. */
export const userSettings = pgTable(
  'user_settings',
  {
    userId: uuid()
      .primaryKey()
      .references(() => users.id, { onDelete: 'cascade' }),
    stepFreeDefault: boolean().notNull(),
    speechRate: doublePrecision().notNull(),
    alertsEnabled: boolean().notNull(),
    /** Null follows the device's language. */
    language: languageEnum(),
    updatedAt: timestamp({ withTimezone: true }).notNull(),
  },
  table => [
    check(
      'user_settings_speech_rate_range',
      sql`${table.speechRate} between 0.5 and 2`,
    ),
  ],
);
