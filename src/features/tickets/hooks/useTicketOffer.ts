import type { Schemas } from '../../../api/types';
import { MINUTE_MS } from '../../../constants/time';
import { useCurrentTime } from '../../../hooks/useCurrentTime';
import { getTicketOffer, type TicketOffer } from '../utils/ticketOffer';
import { useWalletTickets } from './useWallet';

const EMPTY_ITINERARY = { legs: [], tickets: [] };

/** The result of getTicketOffer for this device's wallet, kept current as time passes. */
export function useTicketOffer(
  itinerary: Schemas['Itinerary'] | undefined,
): TicketOffer {
  const { tickets, nowMs } = useWalletTickets();
  // useWalletTickets re-renders when a ticket expires, but not when a boarding approaches.
  useCurrentTime(MINUTE_MS);

  return getTicketOffer(tickets, itinerary ?? EMPTY_ITINERARY, nowMs);
}
