import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useSingleFlight } from '../../../hooks/useSingleFlight';
import { useTicketActivation } from '../hooks/useTicketActivation';
import { useTicketState, type TicketState } from '../hooks/useTicketState';
import { useIsClockSetBack, useWallet } from '../hooks/useWallet';
import { findTicketWithMoreTrips } from '../utils/ticketState';
import type { ActivationRequest } from '../wallet/activateTicket';
import { ValidationSheetView } from './ValidationSheet.view';

interface ValidationSheetProps {
  ticketId: string;
  /** Makes the sheet the confirmation of a payment. For example "2 × Single ticket". */
  purchasedItems?: string;
  onClose: () => void;
  /** Called with an active ticket, which may be another than `ticketId`. It must close the sheet. */
  onShowCode: (ticketId: string) => void;
}

/** Asks before a ticket is validated, or a traveller is added to an active one. */
export function ValidationSheet({
  ticketId: initialTicketId,
  purchasedItems,
  onClose,
  onShowCode,
}: ValidationSheetProps): ReactElement {
  const navigation = useNavigation();
  const [ticketId, setTicketId] = useState(initialTicketId);
  const tickets = useWallet().data?.tickets ?? [];
  const { state, reloadState } = useTicketState(ticketId);
  const activateTicket = useTicketActivation();
  const isClockWrong = useIsClockSetBack();
  // Kept after a success, so that the closing sheet does not offer another trip.
  const [confirmedState, setConfirmedState] = useState<TicketState | null>(
    null,
  );

  const { runTask: confirmValidation, isRunning } = useSingleFlight(
    async (request: ActivationRequest) => {
      setConfirmedState(state);

      if (await activateTicket(ticketId, request)) {
        onShowCode(ticketId);
      } else {
        setConfirmedState(null);
      }
    },
  );

  /** An activation cannot be cancelled, and `onShowCode` needs the calling screen. */
  function closeSheet(): void {
    if (!isRunning) {
      onClose();
    }
  }

  function openWallet(): void {
    onClose();
    navigation.navigate('Home', { screen: 'Tickets' }, { pop: true });
  }

  const shownState = confirmedState ?? state;

  return (
    <ValidationSheetView
      ticketId={ticketId}
      state={shownState}
      purchasedItems={purchasedItems}
      ticketWithMoreTrips={
        shownState.status === 'ready' && !confirmedState
          ? findTicketWithMoreTrips(tickets, shownState.ticket)
          : undefined
      }
      isActivating={confirmedState !== null}
      isClockWrong={isClockWrong}
      onActivate={confirmValidation}
      onChooseTicket={setTicketId}
      onClose={closeSheet}
      onOpenWallet={openWallet}
      onRetry={reloadState}
      onShowCode={onShowCode}
    />
  );
}
