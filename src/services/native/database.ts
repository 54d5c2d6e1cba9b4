import { openDatabaseAsync } from 'expo-sqlite';
import type { SqlConnection, SqlDatabase } from '../interfaces';
import { createSqlDatabase } from '../sqlDatabase';

// In expo-sqlite's default directory, which the native projects exclude from backups.
const DATABASE_NAME = 'wallet.db';

async function openConnection(): Promise<SqlConnection> {
  const sqlite = await openDatabaseAsync(DATABASE_NAME);

  return {
    executeScript: sql => sqlite.execAsync(sql),
    execute: (sql, parameters = []) => sqlite.getAllAsync(sql, parameters),
  };
}

export function createDatabase(): SqlDatabase {
  return createSqlDatabase(openConnection);
}
