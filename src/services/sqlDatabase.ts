import type { SqlConnection, SqlDatabase } from './interfaces';

/** Opens one connection on first use and queues transactions on it, as SQLite cannot nest them. */
export function createSqlDatabase(
  openConnection: () => Promise<SqlConnection>,
): SqlDatabase {
  let connection: SqlConnection | undefined;
  let queueTail: Promise<unknown> = Promise.resolve();

  async function executeTransaction<Result>(
    task: (connection: SqlConnection) => Promise<Result>,
  ): Promise<Result> {
    connection ??= await openConnection();

    await connection.executeScript('BEGIN IMMEDIATE');
    try {
      const result = await task(connection);
      await connection.executeScript('COMMIT');
      return result;
    } catch (error) {
      await connection.executeScript('ROLLBACK');
      throw error;
    }
  }

  return {
    runTransaction(task) {
      const result = queueTail.then(() => executeTransaction(task));
      queueTail = Promise.allSettled([result]);
      return result;
    },
  };
}
