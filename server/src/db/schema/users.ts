import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  doublePrecision,
  jsonb,
  pgEnum,
  pgTable,
  text,
  timestamp,
  uuid,
} from 'drizzle-orm/pg-core';
import { LANGUAGES } from '../../model/language.js';
import { bytea } from '../columns.js';

export const users = pgTable('users', {
  id: uuid().primaryKey().defaultRandom(),
  /** Trimmed and lower-cased. */
  email: text().notNull().unique('users_email_unique'),
  displayName: text().notNull().default(''),
  phone: text(),
  createdAt: timestamp({ withTimezone: true }).notNull(),
});

/** Lets a device tell a deletion from an expired session or a restored backup. */
export const deletedUsers = pgTable('deleted_users', {
  /** SHA-256 of the user's id. */
  idHash: bytea().primaryKey(),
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
    /** By setting name, when the user last changed it. Null in a row that has only updatedAt. */
    changeTimesMs: jsonb().$type<Partial<Record<string, number>>>(),
    updatedAt: timestamp({ withTimezone: true }).notNull(),
  },
  table => [
    check(
      'user_settings_speech_rate_range',
      sql`${table.speechRate} between 0.5 and 2`,
    ),
  ],
);
