import { index, pgTable, text, timestamp, uuid } from 'drizzle-orm/pg-core';
import { bytea } from '../columns.js';
import { devices } from './devices.js';
import { users } from './users.js';

export const sessions = pgTable(
  'sessions',
  {
    id: uuid().primaryKey().defaultRandom(),
    /** SHA-256 of the bearer token. */
    tokenHash: bytea().notNull().unique('sessions_token_hash_unique'),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    /** Null until PUT /device receives a publicKey. */
    deviceId: uuid().references(() => devices.id, { onDelete: 'set null' }),
    /** Null until PUT /device receives a pushToken. */
    pushToken: text(),
    /** Set when another of the user's sessions ends this one. */
    endedAt: timestamp({ withTimezone: true }),
    expiresAt: timestamp({ withTimezone: true }).notNull(),
  },
  table => [
    index('sessions_user_index').on(table.userId),
    index('sessions_device_index').on(table.deviceId),
  ],
);
