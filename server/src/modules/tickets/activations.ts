import { and, eq, lt } from 'drizzle-orm';
import type { Transaction } from '../../db/database.js';
import {
  revokedDeviceKeys,
  ticketActivations,
  tickets,
} from '../../db/schema/tickets.js';
import { HttpProblem } from '../../http/problem.js';
import { lockUser, type SessionDependencies } from '../auth/authentication.js';
import type { Session } from '../auth/sessions.js';
import { findDeviceKey } from './deviceKeys.js';
import type { ActivationRequest } from './schemas.js';
import { selectTickets, type TicketRecord } from './ticketQueries.js';

type Activation = Required<ActivationRequest>;

async function getTicket(
  transaction: Transaction,
  userId: string,
  ticketId: string,
): Promise<TicketRecord> {
  const [ticket] = await selectTickets(
    transaction,
    and(eq(tickets.userId, userId), eq(tickets.id, ticketId)),
  );
  if (!ticket) {
    throw new HttpProblem(
      404,
      'ticket_not_found',
      `The user has no ticket with the id ${ticketId}`,
    );
  }
  return ticket;
}

function assertIndexInRange(activationIndex: number, trips: number): void {
  if (activationIndex >= trips) {
    throw new HttpProblem(
      422,
      'activation_index_out_of_range',
      `activationIndex must be less than ${trips}, got ${activationIndex}`,
    );
  }
}

/** An equal activatedAt identifies a repetition of a row that has no devicePublicKey. */
function isRecorded(ticket: TicketRecord, activation: Activation): boolean {
  return ticket.activations.some(
    row =>
      (row.reportedIndex ?? row.activationIndex) ===
        activation.activationIndex &&
      (row.devicePublicKey === activation.devicePublicKey ||
        row.activatedAt.getTime() === activation.activatedAt.getTime()),
  );
}

/** The device's clock may be wrong, but the activation happened between the payment and `now`. */
function clampActivatedAt(
  activatedAt: Date,
  { paidAt }: TicketRecord,
  now: Date,
): Date {
  const minTimeMs = paidAt?.getTime() ?? 0;
  return new Date(
    Math.min(Math.max(activatedAt.getTime(), minTimeMs), now.getTime()),
  );
}

async function assertPrecedesRevocation(
  transaction: Transaction,
  { devicePublicKey, activatedAt }: Activation,
): Promise<void> {
  const [revocation] = await transaction
    .select()
    .from(revokedDeviceKeys)
    .where(
      and(
        eq(revokedDeviceKeys.publicKey, devicePublicKey),
        lt(revokedDeviceKeys.revokedAt, activatedAt),
      ),
    );
  if (revocation) {
    throw new HttpProblem(
      409,
      'device_key_revoked',
      `devicePublicKey was revoked at ${revocation.revokedAt.toISOString()}, before activatedAt`,
    );
  }
}

function getLowestUnusedIndex({ activations }: TicketRecord): number {
  const usedIndexes = new Set(activations.map(row => row.activationIndex));

  let index = 0;
  while (usedIndexes.has(index)) {
    index++;
  }
  return index;
}

/**
 * Two devices can use one activationIndex across a transfer. The later activation keeps it,
 * because its code may be on display, and the earlier one takes the lowest unused index.
 */
async function insertActivation(
  transaction: Transaction,
  ticket: TicketRecord,
  activation: Activation,
): Promise<void> {
  const { activationIndex, activatedAt } = activation;
  const row = { ticketId: ticket.id, ...activation };
  const conflictingRow = ticket.activations.find(
    other => other.activationIndex === activationIndex,
  );
  const unusedIndex = getLowestUnusedIndex(ticket);

  if (conflictingRow && activatedAt < conflictingRow.activatedAt) {
    await transaction.insert(ticketActivations).values({
      ...row,
      activationIndex: unusedIndex,
      reportedIndex: activationIndex,
    });
    return;
  }

  if (conflictingRow) {
    await transaction
      .update(ticketActivations)
      .set({
        activationIndex: unusedIndex,
        reportedIndex: conflictingRow.reportedIndex ?? activationIndex,
      })
      .where(
        and(
          eq(ticketActivations.ticketId, ticket.id),
          eq(ticketActivations.activationIndex, activationIndex),
        ),
      );
  }
  await transaction.insert(ticketActivations).values(row);
}

/**
 * The device has already shown the code, so a refusal would return the trip to the user.
 * The activation is therefore recorded even if it overlaps another or the ticket was transferred since.
 */
export function recordActivation(
  { database, clock }: SessionDependencies,
  session: Session,
  ticketId: string,
  request: ActivationRequest,
): Promise<TicketRecord> {
  return database.transaction(async transaction => {
    await lockUser(transaction, session.userId);

    const ticket = await getTicket(transaction, session.userId, ticketId);
    assertIndexInRange(request.activationIndex, ticket.item.trips);

    const devicePublicKey =
      request.devicePublicKey ??
      (await findDeviceKey(transaction, session))?.publicKey ??
      ticket.devicePublicKey;
    if (isRecorded(ticket, { ...request, devicePublicKey })) {
      return ticket;
    }

    const activation = {
      activationIndex: request.activationIndex,
      activatedAt: clampActivatedAt(
        request.activatedAt,
        ticket,
        clock.getCurrentTime(),
      ),
      devicePublicKey,
    };
    await assertPrecedesRevocation(transaction, activation);
    await insertActivation(transaction, ticket, activation);

    return getTicket(transaction, session.userId, ticketId);
  });
}
