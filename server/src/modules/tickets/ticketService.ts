import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import type { Transaction } from '../../db/database.js';
import { issuedTickets } from '../../db/schema/orders.js';
import { tickets } from '../../db/schema/tickets.js';
import type { Language } from '../../model/language.js';
import type { SessionDependencies } from '../auth/authentication.js';
import type { Session } from '../auth/sessions.js';
import type { OrderItemRecord } from '../orders/orderQueries.js';
import { getNetworkName } from '../products/networks.js';
import type { CoverageDependencies } from '../products/routes.js';
import type { TicketSigner } from './code/ticketSigner.js';
import { findDeviceKey, getUsableDeviceKey } from './deviceKeys.js';
import type { Wallet } from './schemas.js';
import { renewWithdrawnSignatures } from './signatureRenewal.js';
import { selectTickets, type TicketRecord } from './ticketQueries.js';
import { computeTicketStatus, serializeTicket } from './ticketState.js';
import { getTransferBlockedUntil } from './transferLimit.js';

const EXPIRED_TICKET_LISTING_MS = 90 * 24 * 60 * 60_000;

export interface TicketDependencies extends SessionDependencies {
  ticketSigner: TicketSigner;
}

export type WalletDependencies = TicketDependencies & CoverageDependencies;

/** Creates `qty` tickets for each item, bound to the session's device. */
export async function issueTickets(
  transaction: Transaction,
  ticketSigner: TicketSigner,
  session: Pick<Session, 'userId' | 'deviceId'>,
  items: OrderItemRecord[],
): Promise<void> {
  const devicePublicKey = await getUsableDeviceKey(transaction, session);

  const rows = items.flatMap(item =>
    Array.from({ length: item.qty }, () => randomUUID()).map(ticketId => ({
      id: ticketId,
      userId: session.userId,
      orderId: item.orderId,
      productId: item.productId,
      devicePublicKey,
      signature: ticketSigner.signTicket({
        ...item,
        ticketId,
        devicePublicKey,
      }),
    })),
  );
  await transaction.insert(tickets).values(rows);
  await transaction
    .insert(issuedTickets)
    .values(rows.map(({ id, orderId }) => ({ ticketId: id, orderId })));
}

function isListed(ticket: TicketRecord, now: Date): boolean {
  const listingStart = new Date(now.getTime() - EXPIRED_TICKET_LISTING_MS);
  return computeTicketStatus(ticket, listingStart).state !== 'expired';
}

function getNetworkNames(
  { getRegion, getNetworks }: CoverageDependencies,
  records: TicketRecord[],
): Wallet['networkNames'] {
  const networks = getNetworks();
  const productIds = new Set(records.map(ticket => ticket.productId));

  return Object.fromEntries(
    [...productIds].map(productId => [
      productId,
      getNetworkName(networks, productId, getRegion().name),
    ]),
  );
}

export async function getWallet(
  dependencies: WalletDependencies,
  session: Session,
  language: Language,
): Promise<Wallet> {
  const { database, clock, ticketSigner } = dependencies;
  const now = clock.getCurrentTime();
  const records = await renewWithdrawnSignatures(
    database,
    ticketSigner,
    await selectTickets(database, eq(tickets.userId, session.userId)),
    now,
  );
  const deviceKey = await findDeviceKey(database, session);
  const blockedUntil = await getTransferBlockedUntil(
    database,
    session.userId,
    now,
  );

  return {
    tickets: records
      .filter(ticket => isListed(ticket, now))
      .map(ticket => serializeTicket(ticket, language, now)),
    networkNames: getNetworkNames(dependencies, records),
    isDeviceKeyUsable: deviceKey?.isUsable ?? false,
    transferBlockedUntil: blockedUntil?.toISOString() ?? null,
  };
}
