import {
  bigint,
  boolean,
  index,
  integer,
  pgTable,
  text,
  timestamp,
} from 'drizzle-orm/pg-core';

// Every hash in this file is an HMAC keyed with AUTH_SECRET.

/** A row with isMailed replaces the rows of its scope that have a lower id. */
export const emailCodes = pgTable(
  'email_codes',
  {
    id: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
    /** Covers the address, the purpose and, for an address change, the user. */
    scopeHash: text().notNull(),
    codeHash: text().notNull(),
    failedAttemptCount: integer().notNull().default(0),
    /** False until the SMTP server confirms the mail, which can arrive without that confirmation. */
    isMailed: boolean().notNull().default(true),
    isRedeemed: boolean().notNull().default(false),
    /** Of the request that redeemed the code, if it had an Idempotency-Key. */
    idempotencyKeyHash: text(),
    createdAt: timestamp({ withTimezone: true }).notNull(),
    expiresAt: timestamp({ withTimezone: true }).notNull(),
  },
  table => [index('email_codes_scope_index').on(table.scopeHash, table.id)],
);

/** One row for each mail and each limit that it counts towards, until the limit's window ends. */
export const throttleEvents = pgTable(
  'throttle_events',
  {
    id: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
    keyHash: text().notNull(),
    expiresAt: timestamp({ withTimezone: true }).notNull(),
  },
  table => [
    index('throttle_events_key_index').on(table.keyHash, table.expiresAt),
  ],
);
