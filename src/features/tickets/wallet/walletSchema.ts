import type { SqlConnection, SqlDatabase } from '../../../services';

/** Append only: `PRAGMA user_version` holds the number of scripts that have run. */
const MIGRATIONS = [
  `
  CREATE TABLE wallets (
    userId TEXT PRIMARY KEY,
    devicePublicKey TEXT NOT NULL,
    syncedAtMs INTEGER,
    transferBlockedUntil TEXT
  );
  CREATE TABLE tickets (
    userId TEXT NOT NULL,
    id TEXT NOT NULL,
    productId TEXT NOT NULL,
    productName TEXT NOT NULL,
    productType TEXT NOT NULL,
    trips INTEGER NOT NULL,
    validityMin INTEGER NOT NULL,
    signature TEXT NOT NULL,
    devicePublicKey TEXT NOT NULL,
    PRIMARY KEY (userId, id)
  );
  CREATE TABLE activations (
    userId TEXT NOT NULL,
    ticketId TEXT NOT NULL,
    activationIndex INTEGER NOT NULL,
    activatedAtMs INTEGER NOT NULL,
    PRIMARY KEY (userId, ticketId, activationIndex)
  );
  CREATE TABLE outbox (
    userId TEXT NOT NULL,
    ticketId TEXT NOT NULL,
    activationIndex INTEGER NOT NULL,
    PRIMARY KEY (userId, ticketId, activationIndex)
  );
  `,
  `
  ALTER TABLE activations ADD COLUMN clockOffsetMs INTEGER;
  ALTER TABLE outbox ADD COLUMN devicePublicKey TEXT;
  UPDATE outbox SET devicePublicKey =
    (SELECT devicePublicKey FROM wallets WHERE wallets.userId = outbox.userId);
  `,
  'ALTER TABLE tickets ADD COLUMN networkName TEXT',
];

export const WALLET_TABLES = ['wallets', 'tickets', 'activations', 'outbox'];

async function applyMigrations(connection: SqlConnection): Promise<void> {
  const [{ user_version: appliedCount }] = await connection.execute<{
    user_version: number;
  }>('PRAGMA user_version');

  for (let index = appliedCount; index < MIGRATIONS.length; index++) {
    await connection.executeScript(MIGRATIONS[index]);
    await connection.executeScript(`PRAGMA user_version = ${index + 1}`);
  }
}

/** Runs `task` in a transaction on the current schema. */
export function runWalletTransaction<Result>(
  database: SqlDatabase,
  task: (connection: SqlConnection) => Promise<Result>,
): Promise<Result> {
  return database.runTransaction(async connection => {
    // SQLite otherwise leaves the content of deleted rows in the file.
    await connection.executeScript('PRAGMA secure_delete = ON');
    await applyMigrations(connection);

    return task(connection);
  });
}
