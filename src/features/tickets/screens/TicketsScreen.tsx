import type { UseQueryResult } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useIsScreenVisible } from '../../../hooks/useIsScreenVisible';
import { useRunSignedIn } from '../../../hooks/useRunSignedIn';
import { useIsSignedIn } from '../../../store/session';
import type { HomeTabScreenProps } from '../../../types/navigation';
import { TransferDialog } from '../components/TransferDialog';
import { useRecentPendingOrders } from '../hooks/useOrders';
import { useTicketOpener } from '../hooks/useTicketOpener';
import { useWallet, useWalletTickets } from '../hooks/useWallet';
import { useWalletSync } from '../hooks/useWalletSync';
import { summarizeWallet } from '../utils/walletSummary';
import type { Wallet } from '../wallet/types';
import {
  TicketsScreenView,
  type TicketsScreenViewProps,
} from './TicketsScreen.view';

function getWalletStatus(
  { data: wallet, isError }: UseQueryResult<Wallet>,
  isSignedIn: boolean,
): TicketsScreenViewProps['status'] {
  // Stored tickets are shown even after the session has expired.
  if (wallet && wallet.tickets.length > 0) {
    return 'ready';
  }
  if (isError) {
    return 'storageError';
  }
  if (!isSignedIn) {
    return 'guest';
  }
  return wallet?.syncedAtMs ? 'empty' : 'loading';
}

export function TicketsScreen({
  navigation,
}: HomeTabScreenProps<'Tickets'>): ReactElement {
  const isSignedIn = useIsSignedIn();
  const runSignedIn = useRunSignedIn('transfer');
  const wallet = useWallet();
  const { tickets, nowMs } = useWalletTickets();
  const sync = useWalletSync({ subscribed: useIsScreenVisible() });
  const pendingOrders = useRecentPendingOrders();
  const { openTicket, validationSheet } = useTicketOpener();
  const [isTransferOpen, setIsTransferOpen] = useState(false);

  return (
    <>
      <TicketsScreenView
        status={getWalletStatus(wallet, isSignedIn)}
        summary={summarizeWallet(tickets, nowMs)}
        transferBlockedUntil={wallet.data?.transferBlockedUntil ?? null}
        isSessionExpired={!isSignedIn}
        syncError={sync.error}
        pendingOrders={pendingOrders}
        onBuy={() => navigation.navigate('BuyTickets')}
        onOpenExpired={() => navigation.navigate('ExpiredTickets')}
        onOpenHistory={() => navigation.navigate('PurchaseHistory')}
        onOpenTicket={openTicket}
        onRefresh={() => Promise.all([wallet.refetch(), sync.refetch()])}
        onSignIn={() => navigation.navigate('SignIn', { reason: 'tickets' })}
        onTransfer={() => runSignedIn(() => setIsTransferOpen(true))}
      />
      {validationSheet}
      {isTransferOpen && (
        <TransferDialog onClose={() => setIsTransferOpen(false)} />
      )}
    </>
  );
}
