import type { Schemas } from '../../../api/types';
import type { SqlConnection, SqlDatabase } from '../../../services';
import type { TicketActivation, TicketFields, Wallet } from './types';
import { runWalletTransaction, WALLET_TABLES } from './walletSchema';

type WalletRow = Omit<Wallet, 'tickets'> & { devicePublicKey: string };
type TicketRow = TicketFields & { devicePublicKey: string };
type ActivationRow = TicketActivation & { isSynced: 0 | 1 };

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
    `SELECT ticketId, activationIndex, activatedAtMs, outbox.userId IS NULL AS isSynced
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

/** Keeps an existing activation with the same index, whose code may be on display. */
export async function insertActivation(
  connection: SqlConnection,
  userId: string,
  { ticketId, activationIndex, activatedAtMs }: TicketActivation,
): Promise<void> {
  await connection.execute(
    `INSERT INTO activations (userId, ticketId, activationIndex, activatedAtMs)
     VALUES (?, ?, ?, ?) ON CONFLICT DO NOTHING`,
    [userId, ticketId, activationIndex, activatedAtMs],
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

  for (const { activationIndex, activatedAt } of ticket.activations) {
    await insertActivation(connection, userId, {
      ticketId: ticket.id,
      activationIndex,
      activatedAtMs: Date.parse(activatedAt),
    });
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
      [Date.now(), transferBlockedUntil, userId],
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
