import { bigint, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { users } from './users.js';

/** Keyed by pushToken rather than by session, so that a row outlives a sign-out. */
export const alertAcknowledgements = pgTable(
  'alert_acknowledgements',
  {
    id: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    pushToken: text().notNull(),
    alertId: text().notNull(),
  },
  table => [
    unique('alert_acknowledgements_unique').on(
      table.userId,
      table.pushToken,
      table.alertId,
    ),
  ],
);
