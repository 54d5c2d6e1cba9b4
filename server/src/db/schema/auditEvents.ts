import { sql } from 'drizzle-orm';
import {
  bigint,
  index,
  jsonb,
  pgTable,
  text,
  timestamp,
  uuid,
} from 'drizzle-orm/pg-core';
import { users } from './users.js';

/** One row for each change made by an operator's command. */
export const auditEvents = pgTable(
  'audit_events',
  {
    id: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
    occurredAt: timestamp({ withTimezone: true }).notNull(),
    /** The name of the npm script. */
    command: text().notNull(),
    /** The PostgreSQL role in the operator's DATABASE_URL. */
    databaseRole: text()
      .notNull()
      .default(sql`session_user`),
    /** The affected account. Null if there is none, or after its deletion. */
    userId: uuid().references(() => users.id, { onDelete: 'set null' }),
    /** Outlives the account, so it must hold no user id, address, device key or text about a user. */
    details: jsonb().$type<Record<string, unknown>>().notNull(),
  },
  table => [index('audit_events_user_index').on(table.userId)],
);
