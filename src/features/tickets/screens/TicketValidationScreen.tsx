import type { ReactElement } from 'react';
import { SECOND_MS } from '../../../constants/time';
import { usePollingOptions } from '../../../hooks/usePollingOptions';
import { useSessionStore } from '../../../store/session';
import type { RootScreenProps } from '../../../types/navigation';
import { useDeviceKey } from '../hooks/useDeviceKey';
import { useInspectionDisplay } from '../hooks/useInspectionDisplay';
import { useTicketActivation } from '../hooks/useTicketActivation';
import {
  useIsClockSetBack,
  useWallet,
  useWalletTickets,
} from '../hooks/useWallet';
import { useWalletSync } from '../hooks/useWalletSync';
import { getValidationState } from '../utils/ticketState';
import {
  TicketValidationScreenView,
  type ValidationScreenState,
} from './TicketValidationScreen.view';

/** A transfer or a refund must take the ticket off the screen. */
const SYNC_INTERVAL_MS = 30 * SECOND_MS;

export function TicketValidationScreen({
  navigation,
  route,
}: RootScreenProps<'TicketValidation'>): ReactElement {
  const { ticketId } = route.params;
  const isGuest = useSessionStore(session => session.userId === null);
  const wallet = useWallet();
  const deviceKey = useDeviceKey();
  const { tickets, nowMs } = useWalletTickets();
  const activation = useTicketActivation(ticketId);
  const sync = useWalletSync(usePollingOptions(SYNC_INTERVAL_MS));
  const isClockWrong = useIsClockSetBack();

  // The confirmation waits for the key, so that no trip is used whose code cannot be signed.
  function getScreenState(): ValidationScreenState {
    if (isGuest) {
      return { status: 'notOnThisDevice' };
    }
    if (wallet.data && deviceKey.data) {
      return {
        ...getValidationState(tickets, ticketId, nowMs),
        deviceKey: deviceKey.data,
      };
    }
    return {
      status: wallet.isError || deviceKey.isError ? 'storageError' : 'loading',
    };
  }

  const state = getScreenState();
  useInspectionDisplay(state.status === 'active');

  return (
    <TicketValidationScreenView
      ticketId={ticketId}
      state={state}
      isActivating={activation.isRunning}
      hasSyncFailed={sync.isError}
      isClockWrong={isClockWrong}
      onActivate={activation.runTask}
      onBuy={productId => navigation.replace('BuyTickets', { productId })}
      onClose={navigation.goBack}
      onOpenTicket={activeTicketId =>
        navigation.setParams({ ticketId: activeTicketId })
      }
      onOpenWallet={() => navigation.popTo('Home', { screen: 'Tickets' })}
      onRetry={() => Promise.all([wallet.refetch(), deviceKey.refetch()])}
    />
  );
}
