import type { Schemas } from '../../../api/types';
import type { SqlConnection, SqlDatabase } from '../../../services';
import { getCurrentTimeMs } from '../../../store/clock';
import { CLOCK_TOLERANCE_MS } from '../utils/ticketState';
import type { StoredActivation, Wallet, WalletTicket } from './types';
import { runWalletTransaction, WALLET_TABLES } from './walletSchema';

/** Tickets per statement. Serializing this many keeps the JavaScript thread for a few milliseconds. */
const BATCH_SIZE = 200;

type WalletRow = Omit<Wallet, 'tickets'> & { devicePublicKey: string };
type TicketRow = Omit<WalletTicket, 'isOnThisDevice' | 'activations'> & {
  devicePublicKey: string;
};
type ActivationRow = Omit<StoredActivation, 'isSynced'> & { isSynced: 0 | 1 };

function groupByTicketId(
  rows: ActivationRow[],
): Map<string, StoredActivation[]> {
  const activationsByTicketId = new Map<string, StoredActivation[]>();

  for (const row of rows) {
    const activations = activationsByTicketId.get(row.ticketId) ?? [];
    activations.push({ ...row, isSynced: row.isSynced === 1 });
    activationsByTicketId.set(row.ticketId, activations);
  }
  return activationsByTicketId;
}

export async function selectWallet(
  connection: SqlConnection,
  userId: string,
): Promise<Wallet> {
  const [wallet] = await connection.execute<WalletRow | undefined>(
    'SELECT * FROM wallets WHERE userId = ?',
    [userId],
  );
  const tickets = await connection.execute<TicketRow>(
    'SELECT * FROM tickets WHERE userId = ? ORDER BY rowid',
    [userId],
  );
  const activationRows = await connection.execute<ActivationRow>(
    `SELECT ticketId, activationIndex, activatedAtMs, clockOffsetMs, outbox.userId IS NULL AS isSynced
     FROM activations LEFT JOIN outbox USING (userId, ticketId, activationIndex)
     WHERE userId = ?`,
    [userId],
  );
  const activationsByTicketId = groupByTicketId(activationRows);

  return {
    syncedAtMs: wallet?.syncedAtMs ?? null,
    transferBlockedUntil: wallet?.transferBlockedUntil ?? null,
    tickets: tickets.map(ticket => ({
      ...ticket,
      isOnThisDevice: ticket.devicePublicKey === wallet?.devicePublicKey,
      activations: activationsByTicketId.get(ticket.id) ?? [],
    })),
  };
}

export function readWallet(
  database: SqlDatabase,
  userId: string,
): Promise<Wallet> {
  return runWalletTransaction(database, connection =>
    selectWallet(connection, userId),
  );
}

/**
 * The server's time replaces that of a synced activation which it has corrected. A small
 * correction is ignored, because readers compare activatedAt between scans.
 */
async function mergeServerActivations(
  connection: SqlConnection,
  userId: string,
  tickets: Schemas['Ticket'][],
): Promise<void> {
  const rows = tickets.flatMap(ticket =>
    ticket.activations.map(({ activationIndex, activatedAt }) => ({
      ticketId: ticket.id,
      activationIndex,
      activatedAtMs: Date.parse(activatedAt),
    })),
  );

  // SQLite's parser needs a WHERE clause between a SELECT and ON CONFLICT.
  await connection.execute(
    `INSERT INTO activations (userId, ticketId, activationIndex, activatedAtMs)
     SELECT ?, value ->> 'ticketId', value ->> 'activationIndex', value ->> 'activatedAtMs'
     FROM json_each(?) WHERE true
     ON CONFLICT DO UPDATE SET activatedAtMs = excluded.activatedAtMs, clockOffsetMs = NULL
     WHERE abs(activatedAtMs - excluded.activatedAtMs) > ?
       AND (userId, ticketId, activationIndex) NOT IN (SELECT userId, ticketId, activationIndex FROM outbox)`,
    [userId, JSON.stringify(rows), CLOCK_TOLERANCE_MS],
  );
}

async function insertTickets(
  connection: SqlConnection,
  userId: string,
  tickets: Schemas['Ticket'][],
): Promise<void> {
  await connection.execute(
    `INSERT INTO tickets (userId, id, productId, productName, productType, trips, validityMin, signature, devicePublicKey)
     SELECT ?, value ->> 'id', value ->> 'productId', value ->> 'productName', value ->> 'productType',
       value ->> 'trips', value ->> 'validityMin', value ->> 'signature', value ->> 'devicePublicKey'
     FROM json_each(?) ORDER BY key`,
    [userId, JSON.stringify(tickets)],
  );
}

/** Replaces the tickets but merges the activations, because the server may not know the latest ones. */
export function storeServerWallet(
  database: SqlDatabase,
  userId: string,
  { tickets, networkNames, transferBlockedUntil }: Schemas['Wallet'],
): Promise<void> {
  return runWalletTransaction(database, async connection => {
    await connection.execute('DELETE FROM tickets WHERE userId = ?', [userId]);
    for (let start = 0; start < tickets.length; start += BATCH_SIZE) {
      const batch = tickets
        .slice(start, start + BATCH_SIZE)
        .filter(({ state }) => state !== 'refunded');
      await insertTickets(connection, userId, batch);
      await mergeServerActivations(connection, userId, batch);
    }
    await connection.execute(
      'UPDATE tickets SET networkName = (SELECT value FROM json_each(?) WHERE key = productId) WHERE userId = ?',
      [JSON.stringify(networkNames), userId],
    );

    await connection.execute(
      'DELETE FROM activations WHERE ticketId NOT IN (SELECT id FROM tickets UNION SELECT ticketId FROM outbox)',
    );
    await connection.execute(
      'UPDATE wallets SET syncedAtMs = ?, transferBlockedUntil = ? WHERE userId = ?',
      [getCurrentTimeMs(), transferBlockedUntil, userId],
    );
  });
}

export function deleteWallet(
  database: SqlDatabase,
  userId: string,
): Promise<void> {
  return runWalletTransaction(database, async connection => {
    for (const table of WALLET_TABLES) {
      await connection.execute(`DELETE FROM ${table} WHERE userId = ?`, [
        userId,
      ]);
    }
  });
}
