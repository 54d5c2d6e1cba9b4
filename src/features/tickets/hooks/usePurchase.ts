import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useSingleFlight } from '../../../hooks/useSingleFlight';
import { useServices } from '../../../services';
import { useIsSignedIn, useSessionStore } from '../../../store/session';
import { PaymentError } from '../payment/paymentError';
import {
  listNewTickets,
  resolvePurchaseState,
  type PurchaseBaseline,
  type PurchaseState,
} from '../utils/purchaseState';
import { buildSigningTable } from '../wallet/signing';
import { syncWallet } from '../wallet/syncWallet';
import type { WalletTicket } from '../wallet/types';
import { useWallet } from './useWallet';
import { useWalletSync } from './useWalletSync';

interface Purchase {
  state: PurchaseState;
  /** One of the bought tickets, once the status is `paid`. */
  ticket: WalletTicket | undefined;
  buyProduct: (productId: string, quantity: number) => Promise<void>;
  refreshWallet: () => void;
  resetState: () => void;
}

export function usePurchase(): Purchase {
  const navigation = useNavigation();
  const services = useServices();
  const isSignedIn = useIsSignedIn();
  const userId = useSessionStore(session => session.userId);
  const { data: wallet, refetch: rereadWallet } = useWallet();
  const { refetch: refreshWallet } = useWalletSync();
  const [state, setState] = useState<PurchaseState>({ status: 'idle' });
  const [baseline, setBaseline] = useState<PurchaseBaseline | null>(null);

  async function runPayment(
    productId: string,
    quantity: number,
  ): Promise<PurchaseState> {
    try {
      // Registers the key that the tickets will be bound to, before any money is taken.
      await syncWallet(services);

      // The user can close the screen during a slow sync.
      if (!navigation.isFocused()) {
        return { status: 'idle' };
      }

      setBaseline({
        userId: useSessionStore.getState().userId,
        productId,
        quantity,
        tickets: (await rereadWallet()).data?.tickets ?? [],
      });
      // The user waits for the store's sheet now, and may validate as soon as it closes.
      buildSigningTable();
      const status = await services.paymentGateway.buy(
        productId,
        quantity,
        () => {
          setState({ status: 'pending' });
          refreshWallet();
        },
      );
      return { status };
    } catch (error) {
      return error instanceof PaymentError
        ? { status: error.reason, orderId: error.orderId }
        : { status: 'error', error };
    }
  }

  const { runTask: buyProduct } = useSingleFlight(
    async (productId: string, quantity: number) => {
      setState({ status: 'paying' });
      const finalState = await runPayment(productId, quantity);

      const walletRefresh = refreshWallet();
      if (finalState.status === 'paid') {
        await walletRefresh;
        services.haptics.playEffect('success');
      }
      setState(finalState);
    },
  );

  const newTickets =
    baseline?.userId === userId
      ? listNewTickets(wallet?.tickets ?? [], baseline)
      : [];
  const hasTickets = newTickets.length >= (baseline?.quantity ?? Infinity);
  const resolvedState = resolvePurchaseState(state, { hasTickets, isSignedIn });

  return {
    state: resolvedState,
    ticket: resolvedState.status === 'paid' ? newTickets[0] : undefined,
    buyProduct,
    refreshWallet: () => refreshWallet(),
    resetState: () => setState({ status: 'idle' }),
  };
}
