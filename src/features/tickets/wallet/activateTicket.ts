import { SECOND_MS } from '../../../constants/time';
import type { SqlDatabase } from '../../../services';
import { getClockOffsetMs, getCurrentTimeMs } from '../../../store/clock';
import {
  getNextActivationIndex,
  getValidationState,
} from '../utils/ticketState';
import { addToOutbox } from './outbox';
import { runWalletTransaction } from './walletSchema';
import { selectWallet } from './walletStore';

/** Uses one trip. Needs no connection: the activation and its outbox row are stored together. */
export function activateTicket(
  database: SqlDatabase,
  userId: string,
  ticketId: string,
): Promise<void> {
  return runWalletTransaction(database, async connection => {
    const nowMs = getCurrentTimeMs();
    const { tickets } = await selectWallet(connection, userId);

    const state = getValidationState(tickets, ticketId, nowMs);
    if (state.status !== 'ready') {
      throw new Error(
        `Ticket ${ticketId} must have the status ready, got ${state.status}`,
      );
    }

    const activation = {
      ticketId,
      activationIndex: getNextActivationIndex(state.ticket),
      // The QR code holds whole seconds.
      activatedAtMs: nowMs - (nowMs % SECOND_MS),
    };
    await connection.execute(
      `INSERT INTO activations (userId, ticketId, activationIndex, activatedAtMs, clockOffsetMs)
       VALUES (?, ?, ?, ?, ?)`,
      [
        userId,
        ticketId,
        activation.activationIndex,
        activation.activatedAtMs,
        getClockOffsetMs(),
      ],
    );
    await addToOutbox(connection, userId, activation);
  });
}
