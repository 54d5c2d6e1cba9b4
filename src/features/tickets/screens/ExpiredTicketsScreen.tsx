import type { ReactElement } from 'react';
import type { RootScreenProps } from '../../../types/navigation';
import { useWalletTickets } from '../hooks/useWallet';
import { listExpiredActivations } from '../utils/walletSummary';
import { ExpiredTicketsScreenView } from './ExpiredTicketsScreen.view';

export function ExpiredTicketsScreen({
  navigation,
}: RootScreenProps<'ExpiredTickets'>): ReactElement {
  const { tickets, nowMs } = useWalletTickets();

  return (
    <ExpiredTicketsScreenView
      activations={listExpiredActivations(tickets, nowMs)}
      onBack={navigation.goBack}
    />
  );
}
