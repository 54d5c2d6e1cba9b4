import { and, eq, ne } from 'drizzle-orm';
import type { Transaction } from '../../db/database.js';
import {
  revokedDeviceKeys,
  tickets,
  ticketTransfers,
} from '../../db/schema/tickets.js';
import { HttpProblem } from '../../http/problem.js';
import { lockUser } from '../auth/authentication.js';
import { endOtherSessions, type Session } from '../auth/sessions.js';
import { getUsableDeviceKey } from './deviceKeys.js';
import { selectTickets, type TicketRecord } from './ticketQueries.js';
import type { TicketDependencies } from './ticketService.js';
import { isTicketUsable } from './ticketState.js';
import { getTransferBlockedUntil } from './transferLimit.js';

async function listTransferableTickets(
  transaction: Transaction,
  userId: string,
  devicePublicKey: string,
  now: Date,
): Promise<TicketRecord[]> {
  const otherDeviceTickets = await selectTickets(
    transaction,
    and(
      eq(tickets.userId, userId),
      ne(tickets.devicePublicKey, devicePublicKey),
    ),
  );
  return otherDeviceTickets.filter(ticket => isTicketUsable(ticket, now));
}

async function recordTransfer(
  transaction: Transaction,
  userId: string,
  now: Date,
): Promise<void> {
  const blockedUntil = await getTransferBlockedUntil(transaction, userId, now);
  if (blockedUntil) {
    throw new HttpProblem(
      409,
      'transfer_limit_reached',
      `The next transfer is allowed at ${blockedUntil.toISOString()}`,
    );
  }
  await transaction
    .insert(ticketTransfers)
    .values({ userId, transferredAt: now });
}

/** Does nothing, and counts no transfer, when no other device holds a usable ticket. */
export async function transferTickets(
  { database, clock, ticketSigner }: TicketDependencies,
  session: Session,
): Promise<void> {
  const { userId } = session;
  const now = clock.getCurrentTime();

  await database.transaction(async transaction => {
    await lockUser(transaction, userId);

    const devicePublicKey = await getUsableDeviceKey(transaction, session);
    const transferableTickets = await listTransferableTickets(
      transaction,
      userId,
      devicePublicKey,
      now,
    );
    if (transferableTickets.length === 0) {
      return;
    }

    await recordTransfer(transaction, userId, now);
    await endOtherSessions(transaction, session, now);
    await transaction
      .insert(revokedDeviceKeys)
      .values(
        transferableTickets.map(ticket => ({
          publicKey: ticket.devicePublicKey,
          revokedAt: now,
        })),
      )
      .onConflictDoNothing();

    for (const { id: ticketId, item } of transferableTickets) {
      const signature = ticketSigner.signTicket({
        ...item,
        ticketId,
        devicePublicKey,
      });
      await transaction
        .update(tickets)
        .set({ devicePublicKey, signature })
        .where(eq(tickets.id, ticketId));
    }
  });
}
