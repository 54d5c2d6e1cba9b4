import { getProblemCode } from '../../../api/errors';
import { submitActivation } from '../../../api/tickets';
import type { SqlConnection, SqlDatabase } from '../../../services';
import type { TicketActivation } from './types';
import { runWalletTransaction } from './walletSchema';

interface OutboxEntry extends TicketActivation {
  /** The key that made the activation, which may have been replaced since. */
  devicePublicKey: string;
}

export async function addToOutbox(
  connection: SqlConnection,
  userId: string,
  { ticketId, activationIndex }: TicketActivation,
): Promise<void> {
  await connection.execute(
    `INSERT INTO outbox (userId, ticketId, activationIndex, devicePublicKey)
     SELECT userId, ?, ?, devicePublicKey FROM wallets WHERE userId = ?`,
    [ticketId, activationIndex, userId],
  );
}

/** Resolves to false if the key was revoked before the activation, which then uses no trip. */
async function submitEntry(entry: OutboxEntry): Promise<boolean> {
  try {
    await submitActivation(entry.ticketId, {
      activationIndex: entry.activationIndex,
      activatedAt: new Date(entry.activatedAtMs).toISOString(),
      devicePublicKey: entry.devicePublicKey,
    });
    return true;
  } catch (error) {
    if (getProblemCode(error) === 'device_key_revoked') {
      return false;
    }
    throw error;
  }
}

async function sendActivation(
  database: SqlDatabase,
  userId: string,
  entry: OutboxEntry,
): Promise<void> {
  const isRecorded = await submitEntry(entry);

  await runWalletTransaction(database, async connection => {
    for (const table of isRecorded ? ['outbox'] : ['outbox', 'activations']) {
      await connection.execute(
        `DELETE FROM ${table} WHERE userId = ? AND ticketId = ? AND activationIndex = ?`,
        [userId, entry.ticketId, entry.activationIndex],
      );
    }
  });
}

/** An activation leaves the outbox only once the server has accepted or voided it. One that fails blocks no other. */
export async function flushOutbox(
  database: SqlDatabase,
  userId: string,
): Promise<void> {
  const activations = await runWalletTransaction(database, connection =>
    connection.execute<OutboxEntry>(
      `SELECT ticketId, activationIndex, activatedAtMs, devicePublicKey
       FROM outbox JOIN activations USING (userId, ticketId, activationIndex)
       WHERE userId = ?`,
      [userId],
    ),
  );

  await Promise.allSettled(
    activations.map(activation => sendActivation(database, userId, activation)),
  );
}
