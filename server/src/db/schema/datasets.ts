import { sql } from 'drizzle-orm';
import {
  boolean,
  integer,
  pgTable,
  primaryKey,
  text,
  timestamp,
  uniqueIndex,
} from 'drizzle-orm/pg-core';
import { bytea } from '../columns.js';

export const datasets = pgTable(
  'datasets',
  {
    id: integer().primaryKey().generatedAlwaysAsIdentity(),
    regionName: text().notNull(),
    formatVersion: integer().notNull(),
    isActive: boolean().notNull().default(false),
    importedAt: timestamp({ withTimezone: true }).notNull(),
  },
  table => [
    uniqueIndex('datasets_single_active')
      .on(table.isActive)
      .where(sql`${table.isActive}`),
  ],
);

/** The gzipped parts of each dataset; see datasetCodec.ts. */
export const datasetChunks = pgTable(
  'dataset_chunks',
  {
    datasetId: integer()
      .notNull()
      .references(() => datasets.id, { onDelete: 'cascade' }),
    chunkIndex: integer().notNull(),
    content: bytea().notNull(),
  },
  table => [primaryKey({ columns: [table.datasetId, table.chunkIndex] })],
);
