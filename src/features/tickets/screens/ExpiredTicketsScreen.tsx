import type { ReactElement } from 'react';
import type { RootScreenProps } from '../../../types/navigation';
import { useWalletTickets } from '../hooks/useWallet';
import { summarizeWallet } from '../utils/walletSummary';
import { ExpiredTicketsScreenView } from './ExpiredTicketsScreen.view';

export function ExpiredTicketsScreen({
  navigation,
}: RootScreenProps<'ExpiredTickets'>): ReactElement {
  const { tickets, nowMs } = useWalletTickets();

  return (
    <ExpiredTicketsScreenView
      activations={summarizeWallet(tickets, nowMs).expired}
      onBack={navigation.goBack}
    />
  );
}
