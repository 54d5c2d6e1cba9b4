import { and, desc, eq, gt } from 'drizzle-orm';
import type { Database, Transaction } from '../../db/database.js';
import { ticketTransfers } from '../../db/schema/tickets.js';

const MAX_TRANSFER_COUNT = 2;
const TRANSFER_WINDOW_MS = 30 * 24 * 60 * 60_000;

/** When the user may transfer tickets again, or null if they may now. */
export async function getTransferBlockedUntil(
  database: Database | Transaction,
  userId: string,
  now: Date,
): Promise<Date | null> {
  const windowStart = new Date(now.getTime() - TRANSFER_WINDOW_MS);
  const recentTransfers = await database
    .select()
    .from(ticketTransfers)
    .where(
      and(
        eq(ticketTransfers.userId, userId),
        gt(ticketTransfers.transferredAt, windowStart),
      ),
    )
    .orderBy(desc(ticketTransfers.transferredAt));

  const blockingTransfer = recentTransfers.at(MAX_TRANSFER_COUNT - 1);
  return blockingTransfer
    ? new Date(blockingTransfer.transferredAt.getTime() + TRANSFER_WINDOW_MS)
    : null;
}
