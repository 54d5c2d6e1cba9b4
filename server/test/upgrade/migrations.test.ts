import { expect, it } from 'vitest';
import { assertMigrated } from '../../src/db/database.js';
import { dumpDatabase } from '../databaseDump.js';
import { createTestDatabase } from '../testDatabase.js';
import { restoreRelease1Database } from './release1Database.js';

let release1Dump: Record<string, object[]>;

const { database } = await createTestDatabase(async emptyDatabase => {
  await restoreRelease1Database(emptyDatabase);
  release1Dump = await dumpDatabase(emptyDatabase);
});

it('starts from a row in every table of release 1', () => {
  const emptyTables = Object.keys(release1Dump).filter(
    table => release1Dump[table].length === 0,
  );

  expect(emptyTables).toEqual([]);
});

it('applies every later migration', async () => {
  await expect(assertMigrated(database)).resolves.toBeUndefined();
});

it.each(Object.keys(release1Dump))('keeps the rows of %s', async table => {
  const rows = (await dumpDatabase(database))[table];

  expect(rows).toHaveLength(release1Dump[table].length);
  for (const row of release1Dump[table]) {
    expect(rows).toContainEqual(expect.objectContaining(row));
  }
});
