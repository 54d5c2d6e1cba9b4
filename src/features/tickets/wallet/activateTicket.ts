import { SECOND_MS } from '../../../constants/time';
import type { SqlDatabase } from '../../../services';
import { getClockOffsetMs, getCurrentTimeMs } from '../../../store/clock';
import {
  countActiveTravellers,
  getValidationState,
  listUnusedIndexes,
} from '../utils/ticketState';
import { addToOutbox } from './outbox';
import type { WalletTicket } from './types';
import { runWalletTransaction } from './walletSchema';
import { selectWallet } from './walletStore';

export interface ActivationRequest {
  /** The number of trips to use. */
  travellerCount: number;
  /** As the user saw it. A repeated request finds more, and is refused. */
  activeTravellerCount: number;
}

/** One activationIndex for each traveller. Throws unless the whole request can be met. */
function allocateIndexes(
  tickets: WalletTicket[],
  ticketId: string,
  { travellerCount, activeTravellerCount }: ActivationRequest,
  nowMs: number,
): number[] {
  const state = getValidationState(tickets, ticketId, nowMs);
  if (state.status !== 'ready' && state.status !== 'active') {
    throw new Error(
      `Ticket ${ticketId} must have the status ready or active, got ${state.status}`,
    );
  }
  if (countActiveTravellers(state) !== activeTravellerCount) {
    throw new Error(
      `activeTravellerCount must be ${countActiveTravellers(state)}, got ${activeTravellerCount}`,
    );
  }

  const unusedIndexes = listUnusedIndexes(state.ticket);
  if (travellerCount < 1 || travellerCount > unusedIndexes.length) {
    throw new Error(
      `travellerCount must be between 1 and ${unusedIndexes.length}, got ${travellerCount}`,
    );
  }
  return unusedIndexes.slice(0, travellerCount);
}

/**
 * Uses one trip for each traveller, or none at all. Needs no connection: the activations and their
 * outbox rows are stored together.
 */
export function activateTicket(
  database: SqlDatabase,
  userId: string,
  ticketId: string,
  request: ActivationRequest,
): Promise<void> {
  return runWalletTransaction(database, async connection => {
    const { tickets } = await selectWallet(connection, userId);
    const nowMs = getCurrentTimeMs();
    const clockOffsetMs = getClockOffsetMs();
    // The QR code holds whole seconds.
    const activatedAtMs = nowMs - (nowMs % SECOND_MS);
    const indexes = allocateIndexes(tickets, ticketId, request, nowMs);

    for (const activationIndex of indexes) {
      await connection.execute(
        `INSERT INTO activations (userId, ticketId, activationIndex, activatedAtMs, clockOffsetMs)
         VALUES (?, ?, ?, ?, ?)`,
        [userId, ticketId, activationIndex, activatedAtMs, clockOffsetMs],
      );
      await addToOutbox(connection, userId, {
        ticketId,
        activationIndex,
        activatedAtMs,
      });
    }
  });
}
