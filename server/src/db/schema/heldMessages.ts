import { bigint, pgTable, text } from 'drizzle-orm/pg-core';
import { bytea } from '../columns.js';

/** The last good GTFS-Realtime message of each feed that is failing or stale. */
export const heldMessages = pgTable('held_messages', {
  /** `<kind>:<feed id>` */
  feedKey: text().primaryKey(),
  bytes: bytea().notNull(),
  timestampSeconds: bigint({ mode: 'number' }).notNull(),
});
