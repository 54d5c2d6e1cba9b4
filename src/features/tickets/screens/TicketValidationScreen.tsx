import type { ReactElement } from 'react';
import { SECOND_MS } from '../../../constants/time';
import { usePollingOptions } from '../../../hooks/usePollingOptions';
import type { RootScreenProps } from '../../../types/navigation';
import { useInspectionDisplay } from '../hooks/useInspectionDisplay';
import { useTicketOpener } from '../hooks/useTicketOpener';
import { useTicketState } from '../hooks/useTicketState';
import { useIsClockSetBack, useWallet } from '../hooks/useWallet';
import { useWalletSync } from '../hooks/useWalletSync';
import { findTicketWithMoreTrips } from '../utils/ticketState';
import { TicketValidationScreenView } from './TicketValidationScreen.view';

/** A transfer or a refund must take the ticket off the screen, and a new signature must reach it. */
const SYNC_INTERVAL_MS = 30 * SECOND_MS;

export function TicketValidationScreen({
  navigation,
  route,
}: RootScreenProps<'TicketValidation'>): ReactElement {
  const { ticketId } = route.params;
  const { state, reloadState } = useTicketState(ticketId);
  const tickets = useWallet().data?.tickets ?? [];
  const { openValidationSheet, validationSheet } = useTicketOpener();
  const sync = useWalletSync(usePollingOptions(SYNC_INTERVAL_MS));
  const isClockWrong = useIsClockSetBack();

  useInspectionDisplay(state.status === 'active');

  return (
    <>
      <TicketValidationScreenView
        key={ticketId}
        ticketId={ticketId}
        state={state}
        nextTicket={
          state.status === 'expired'
            ? findTicketWithMoreTrips(tickets, state.ticket)
            : undefined
        }
        hasSyncFailed={sync.isError}
        isClockWrong={isClockWrong}
        onBuy={productId => navigation.replace('BuyTickets', { productId })}
        onClose={navigation.goBack}
        onRetry={reloadState}
        onValidate={openValidationSheet}
      />
      {validationSheet}
    </>
  );
}
