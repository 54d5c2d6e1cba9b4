import type { ReactElement } from 'react';
import { useWalletTickets } from '../hooks/useWallet';
import { summarizeWallet } from '../utils/walletSummary';
import { ActiveTicketCard } from './ActiveTicketCard';

interface ActiveTicketBannerProps {
  onPress: (ticketId: string) => void;
}

/** The most recently validated active ticket, if there is one. */
export function ActiveTicketBanner({
  onPress,
}: ActiveTicketBannerProps): ReactElement | null {
  const { tickets, nowMs } = useWalletTickets();
  const [activation] = summarizeWallet(tickets, nowMs).active;

  return activation ? (
    <ActiveTicketCard activation={activation} isCompact onPress={onPress} />
  ) : null;
}
