import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';
import type { FavouriteTarget } from '../../model/favourite.js';
import { users } from './users.js';

export const favourites = pgTable(
  'favourites',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    /** Clients may choose it, so it is unique per user only. */
    id: uuid().notNull().defaultRandom(),
    label: text().notNull(),
    target: jsonb().$type<FavouriteTarget>().notNull(),
    /** Equal for targets that are the same stop, line, place or journey. */
    targetKey: text().notNull(),
    alertOn: boolean().notNull().default(false),
    /** Index in the user's list: from 0, without gaps. */
    order: integer().notNull(),
  },
  table => [
    primaryKey({ columns: [table.userId, table.id] }),
    unique('favourites_target_unique').on(table.userId, table.targetKey),
    check(
      'favourites_alert_requires_line',
      sql`not ${table.alertOn} or ${table.target} ->> 'kind' = 'line'`,
    ),
  ],
);
