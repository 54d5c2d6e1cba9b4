import {
  skipToken,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useClockSnapshot } from '../../../hooks/useClockSnapshot';
import { useServices } from '../../../services';
import { getCurrentTimeMs } from '../../../store/clock';
import { useSessionStore } from '../../../store/session';
import {
  isClockSetBack,
  isTicketUsable,
  listActiveActivations,
} from '../utils/ticketState';
import { listActiveTickets } from '../utils/walletSummary';
import type { Wallet, WalletTicket } from '../wallet/types';
import { readWallet } from '../wallet/walletStore';
import { ticketQueryKeys } from './queryKeys';

/** The wallet stored on this device. It never waits for the network, and has no data for a guest. */
export function useWallet(): UseQueryResult<Wallet> {
  const { database } = useServices();
  const userId = useSessionStore(session => session.userId);

  return useQuery({
    queryKey: ticketQueryKeys.wallet(userId),
    queryFn: userId === null ? skipToken : () => readWallet(database, userId),
    staleTime: Infinity,
    // Comparing a large wallet with the previous one takes longer than the render that it saves.
    structuralSharing: false,
  });
}

/** The tickets and the time to evaluate them at. Re-renders when one expires, not on every tick. */
export function useWalletTickets(): { tickets: WalletTicket[]; nowMs: number } {
  const tickets = useWallet().data?.tickets ?? [];
  const hasActivations = tickets.some(ticket => ticket.activations.length > 0);

  useClockSnapshot(
    () => listActiveActivations(tickets, getCurrentTimeMs()).length,
    hasActivations,
  );

  return { tickets, nowMs: getCurrentTimeMs() };
}

/** When the ticket's first traveller's activation expires. Undefined unless it is active. */
export function useTicketExpiryMs(
  ticketId: string | undefined,
): number | undefined {
  const { tickets, nowMs } = useWalletTickets();

  return listActiveTickets(tickets, nowMs).find(
    ({ ticket }) => ticket.id === ticketId,
  )?.expiresAtMs;
}

export function useIsClockSetBack(): boolean {
  const syncedAtMs = useWallet().data?.syncedAtMs ?? null;

  return useClockSnapshot(
    () => isClockSetBack(syncedAtMs, getCurrentTimeMs()),
    true,
  );
}

/** The number of unused and active tickets, on any device. */
export function useUsableTicketCount(): number {
  const { tickets, nowMs } = useWalletTickets();

  return tickets.filter(ticket => isTicketUsable(ticket, nowMs)).length;
}
