import { index, integer, pgTable, timestamp, uuid } from 'drizzle-orm/pg-core';
import { orders } from './orders.js';
import { languageEnum, users } from './users.js';

/** An outbox: a row exists from an order's payment until the SMTP server accepts its receipt. */
export const receiptMails = pgTable(
  'receipt_mails',
  {
    orderId: uuid()
      .primaryKey()
      .references(() => orders.id, { onDelete: 'cascade' }),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    language: languageEnum().notNull(),
    failedAttemptCount: integer().notNull().default(0),
    nextAttemptAt: timestamp({ withTimezone: true }).notNull(),
  },
  table => [
    index('receipt_mails_next_attempt_index').on(table.nextAttemptAt),
    index('receipt_mails_user_index').on(table.userId),
  ],
);
