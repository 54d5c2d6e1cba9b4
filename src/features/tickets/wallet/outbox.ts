import { submitActivation } from '../../../api/tickets';
import type { SqlConnection, SqlDatabase } from '../../../services';
import type { TicketActivation } from './types';
import { runWalletTransaction } from './walletSchema';

export async function addToOutbox(
  connection: SqlConnection,
  userId: string,
  { ticketId, activationIndex }: TicketActivation,
): Promise<void> {
  await connection.execute(
    'INSERT INTO outbox (userId, ticketId, activationIndex) VALUES (?, ?, ?)',
    [userId, ticketId, activationIndex],
  );
}

async function sendActivation(
  database: SqlDatabase,
  userId: string,
  { ticketId, activationIndex, activatedAtMs }: TicketActivation,
): Promise<void> {
  await submitActivation(ticketId, {
    activationIndex,
    activatedAt: new Date(activatedAtMs).toISOString(),
  });

  await runWalletTransaction(database, connection =>
    connection.execute(
      'DELETE FROM outbox WHERE userId = ? AND ticketId = ? AND activationIndex = ?',
      [userId, ticketId, activationIndex],
    ),
  );
}

/** An activation leaves the outbox only once the server has accepted it. One that fails blocks no other. */
export async function flushOutbox(
  database: SqlDatabase,
  userId: string,
): Promise<void> {
  const activations = await runWalletTransaction(database, connection =>
    connection.execute<TicketActivation>(
      `SELECT ticketId, activationIndex, activatedAtMs
       FROM outbox JOIN activations USING (userId, ticketId, activationIndex)
       WHERE userId = ?`,
      [userId],
    ),
  );

  await Promise.allSettled(
    activations.map(activation => sendActivation(database, userId, activation)),
  );
}
