import initSqlJs, { type Database, type SqlJsConfig } from 'sql.js';
import type { SqlConnection, SqlDatabase, SqlValue } from '../../src/services';
import { createSqlDatabase } from '../../src/services/sqlDatabase';

interface FakeDatabaseOptions extends Pick<SqlJsConfig, 'locateFile'> {
  initialFile?: Uint8Array;
  onCommit?: (file: Uint8Array) => void;
}

/** A real SQLite database, in memory. */
export function createFakeDatabase(options?: FakeDatabaseOptions): SqlDatabase {
  return createSqlDatabase(() => openSqlJsConnection(options));
}

export async function openSqlJsConnection({
  initialFile,
  onCommit,
  ...sqlJsConfig
}: FakeDatabaseOptions = {}): Promise<SqlConnection> {
  const sqlJs = await initSqlJs(sqlJsConfig);
  const database = new sqlJs.Database(initialFile);

  return {
    async executeScript(sql) {
      database.exec(sql);

      if (sql === 'COMMIT') {
        onCommit?.(database.export());
      }
    },
    execute: async (sql, parameters = []) =>
      readRows(database, sql, parameters),
  };
}

function readRows<Row>(
  database: Database,
  sql: string,
  parameters: SqlValue[],
): Row[] {
  const rows: Row[] = [];
  const statement = database.prepare(sql, parameters);

  try {
    while (statement.step()) {
      rows.push(statement.getAsObject() as Row);
    }
  } finally {
    statement.free();
  }
  return rows;
}
