import { createFakeDatabase } from '../../../dev/fakes/database';
import type { SqlConnection, SqlDatabase } from '../interfaces';

let database: SqlDatabase;

beforeEach(async () => {
  database = createFakeDatabase();
  await database.runTransaction(connection =>
    connection.executeScript(
      'CREATE TABLE counter (value); INSERT INTO counter VALUES (0)',
    ),
  );
});

async function readCounter(connection: SqlConnection) {
  const [row] = await connection.execute<{ value: number }>(
    'SELECT value FROM counter',
  );
  return row.value;
}

async function incrementCounter(connection: SqlConnection) {
  const value = await readCounter(connection);
  await connection.execute('UPDATE counter SET value = ?', [value + 1]);
}

it('runs concurrent transactions one at a time', async () => {
  await Promise.all([
    database.runTransaction(incrementCounter),
    database.runTransaction(incrementCounter),
  ]);

  expect(await database.runTransaction(readCounter)).toBe(2);
});

it('rolls back a transaction whose task rejects', async () => {
  const transaction = database.runTransaction(async connection => {
    await incrementCounter(connection);
    throw new Error('task failed');
  });

  await expect(transaction).rejects.toThrow('task failed');
  expect(await database.runTransaction(readCounter)).toBe(0);
});
