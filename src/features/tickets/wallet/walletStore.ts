import type { Schemas } from '../../../api/types';
import type { SqlConnection, SqlDatabase } from '../../../services';
import { getCurrentTimeMs } from '../../../store/clock';
import { CLOCK_TOLERANCE_MS } from '../utils/ticketState';
import type { StoredActivation, TicketFields, Wallet } from './types';
import { runWalletTransaction, WALLET_TABLES } from './walletSchema';

type WalletRow = Omit<Wallet, 'tickets'> & { devicePublicKey: string };
type TicketRow = TicketFields & { devicePublicKey: string };
type ActivationRow = Omit<StoredActivation, 'isSynced'> & { isSynced: 0 | 1 };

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
  const activations = await connection.execute<ActivationRow>(
    `SELECT ticketId, activationIndex, activatedAtMs, clockOffsetMs, outbox.userId IS NULL AS isSynced
     FROM activations LEFT JOIN outbox USING (userId, ticketId, activationIndex)
     WHERE userId = ?`,
    [userId],
  );

  return {
    syncedAtMs: wallet?.syncedAtMs ?? null,
    transferBlockedUntil: wallet?.transferBlockedUntil ?? null,
    tickets: tickets.map(ticket => ({
      ...ticket,
      isOnThisDevice: ticket.devicePublicKey === wallet?.devicePublicKey,
      activations: activations
        .filter(activation => activation.ticketId === ticket.id)
        .map(activation => ({
          ...activation,
          isSynced: activation.isSynced === 1,
        })),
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
async function mergeServerActivation(
  connection: SqlConnection,
  userId: string,
  ticketId: string,
  { activationIndex, activatedAt }: Schemas['TicketActivation'],
): Promise<void> {
  await connection.execute(
    `INSERT INTO activations (userId, ticketId, activationIndex, activatedAtMs) VALUES (?, ?, ?, ?)
     ON CONFLICT DO UPDATE SET activatedAtMs = excluded.activatedAtMs, clockOffsetMs = NULL
     WHERE abs(activatedAtMs - excluded.activatedAtMs) > ?
       AND (userId, ticketId, activationIndex) NOT IN (SELECT userId, ticketId, activationIndex FROM outbox)`,
    [
      userId,
      ticketId,
      activationIndex,
      Date.parse(activatedAt),
      CLOCK_TOLERANCE_MS,
    ],
  );
}

async function insertTicket(
  connection: SqlConnection,
  userId: string,
  ticket: Schemas['Ticket'],
): Promise<void> {
  await connection.execute(
    `INSERT INTO tickets (userId, id, productId, productName, productType, trips, validityMin, signature, devicePublicKey)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?)`,
    [
      userId,
      ticket.id,
      ticket.productId,
      ticket.productName,
      ticket.productType,
      ticket.trips,
      ticket.validityMin,
      ticket.signature,
      ticket.devicePublicKey,
    ],
  );

  for (const activation of ticket.activations) {
    await mergeServerActivation(connection, userId, ticket.id, activation);
  }
}

/** Replaces the tickets but merges the activations, because the server may not know the latest ones. */
export function storeServerWallet(
  database: SqlDatabase,
  userId: string,
  { tickets, transferBlockedUntil }: Schemas['Wallet'],
): Promise<void> {
  return runWalletTransaction(database, async connection => {
    await connection.execute('DELETE FROM tickets WHERE userId = ?', [userId]);
    for (const ticket of tickets.filter(({ state }) => state !== 'refunded')) {
      await insertTicket(connection, userId, ticket);
    }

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
