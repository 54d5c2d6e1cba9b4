import { sql } from 'drizzle-orm';
import type { Database } from '../src/db/database.js';

/** The rows of every table, by table name. */
export async function dumpDatabase(database: Database) {
  const tables = await database.execute<{ tablename: string }>(
    sql`select tablename from pg_tables where schemaname = 'public'`,
  );

  const dump: Record<string, object[]> = {};
  for (const { tablename } of tables.rows) {
    const { rows } = await database.execute(
      sql`select * from ${sql.identifier(tablename)}`,
    );
    dump[tablename] = rows;
  }
  return dump;
}
