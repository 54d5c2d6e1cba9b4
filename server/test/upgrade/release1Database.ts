import { cp, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { afterAll } from 'vitest';
import type { Database } from '../../src/db/database.js';
import { createTemporaryDirectory } from '../temporaryDirectory.js';

const MIGRATIONS_URL = new URL('../../migrations', import.meta.url);
const ROWS_URL = new URL('./release1Rows.sql', import.meta.url);

/** Gives an empty database migration 0000 and the rows of release 1. Call it at the top level. */
export async function restoreRelease1Database(database: Database) {
  const migrationsFolder = createTemporaryDirectory(afterAll);
  await cp(MIGRATIONS_URL, migrationsFolder, { recursive: true });

  const journalPath = join(migrationsFolder, 'meta/_journal.json');
  const journal = JSON.parse(await readFile(journalPath, 'utf8'));
  journal.entries = journal.entries.slice(0, 1);
  await writeFile(journalPath, JSON.stringify(journal));

  await migrate(database, { migrationsFolder });
  await database.$client.query(await readFile(ROWS_URL, 'utf8'));
}
