import type { ReactElement } from 'react';
import { useWalletTickets } from '../hooks/useWallet';
import { listActiveTickets } from '../utils/walletSummary';
import { ActiveTicketCard } from './ActiveTicketCard';

interface ActiveTicketBannerProps {
  onPress: (ticketId: string) => void;
}

/** The most recently validated active ticket, if there is one. */
export function ActiveTicketBanner({
  onPress,
}: ActiveTicketBannerProps): ReactElement | null {
  const { tickets, nowMs } = useWalletTickets();
  const [activation] = listActiveTickets(tickets, nowMs);

  return activation ? (
    <ActiveTicketCard activation={activation} isCompact onPress={onPress} />
  ) : null;
}
