import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useSingleFlight } from '../../../hooks/useSingleFlight';
import { useServices, type PaymentOutcome } from '../../../services';
import {
  PaymentError,
  type PaymentErrorReason,
} from '../payment/paymentGateway';
import { syncWallet } from '../wallet/syncWallet';
import { useWalletSync } from './useWalletSync';

export type PurchaseState =
  | {
      status:
        'idle' | 'paying' | 'pending' | PaymentOutcome | PaymentErrorReason;
    }
  /** A request failed before any payment. */
  | { status: 'error'; error: unknown };

interface Purchase {
  state: PurchaseState;
  buyProduct: (productId: string, quantity: number) => Promise<void>;
  resetState: () => void;
}

export function usePurchase(): Purchase {
  const navigation = useNavigation();
  const services = useServices();
  const { refetch: refreshWallet } = useWalletSync();
  const [state, setState] = useState<PurchaseState>({ status: 'idle' });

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
        ? { status: error.reason }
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
        services.haptics.play('success');
      }
      setState(finalState);
    },
  );

  return { state, buyProduct, resetState: () => setState({ status: 'idle' }) };
}
