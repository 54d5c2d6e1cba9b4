import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../../components/layout';
import { AnnouncedBanner, Button, type Action } from '../../../components/ui';
import { getCurrentTimeMs } from '../../../store/clock';
import { TicketSummaryCard } from '../components/TicketSummaryCard';
import { UnavailableTicket } from '../components/UnavailableTicket';
import type { TicketState } from '../hooks/useTicketState';
import { getTripsLeft } from '../utils/ticketState';
import { listExpiredActivations } from '../utils/walletSummary';
import type { WalletTicket } from '../wallet/types';
import { ActiveTicketView } from './ActiveTicket.view';

interface TicketValidationScreenViewProps {
  ticketId: string;
  state: TicketState;
  /** Another ticket of the product, to validate when this one is used up. */
  nextTicket?: WalletTicket;
  hasSyncFailed: boolean;
  isClockWrong: boolean;
  onBuy: (productId: string) => void;
  onClose: () => void;
  onRetry: () => void;
  /** Opens the confirmation. For an active ticket, that adds a traveller. */
  onValidate: (ticketId: string) => void;
}

export function TicketValidationScreenView(
  props: TicketValidationScreenViewProps,
): ReactElement {
  const { t } = useTranslation('tickets');
  const { ticketId, state, onClose } = props;

  if (!('ticket' in state)) {
    return (
      <Screen title={t('active.ticket')} onClose={onClose}>
        <UnavailableTicket
          ticketId={ticketId}
          status={state.status}
          onClose={onClose}
          onRetry={props.onRetry}
        />
      </Screen>
    );
  }
  if (state.status !== 'active') {
    return <InactiveTicket {...props} ticket={state.ticket} />;
  }
  return (
    <ActiveTicketView
      travellers={state.travellers}
      deviceKey={state.deviceKey}
      hasSyncFailed={props.hasSyncFailed}
      isClockWrong={props.isClockWrong}
      onAddTraveller={() => props.onValidate(ticketId)}
      onClose={onClose}
    />
  );
}

/** A ticket whose last trip has expired, or an unused one that a link has opened. */
function InactiveTicket({
  ticket,
  nextTicket,
  onBuy,
  onClose,
  onValidate,
}: TicketValidationScreenViewProps & { ticket: WalletTicket }): ReactElement {
  const { t } = useTranslation('tickets');
  const lastActivation = listExpiredActivations(
    [ticket],
    getCurrentTimeMs(),
  ).at(0);
  const hasTripsLeft = getTripsLeft(ticket) > 0;

  function getAction(): Action {
    if (hasTripsLeft) {
      return {
        label: t(lastActivation ? 'validation.anotherTrip' : 'wallet.validate'),
        onPress: () => onValidate(ticket.id),
      };
    }
    return nextTicket
      ? {
          label: t('validation.anotherTicket'),
          onPress: () => onValidate(nextTicket.id),
        }
      : {
          label: t('validation.buyAgain'),
          onPress: () => onBuy(ticket.productId),
        };
  }

  return (
    <Screen
      title={ticket.networkName ?? t('active.ticket')}
      onClose={onClose}
      footer={<Button {...getAction()} />}
    >
      {lastActivation && (
        <AnnouncedBanner
          variant="error"
          message={t(
            hasTripsLeft ? 'validation.tripExpired' : 'validation.expired',
          )}
          detail={t('validation.expiredDetail')}
        />
      )}
      <TicketSummaryCard
        ticket={ticket}
        activatedAtMs={lastActivation?.activatedAtMs}
      />
    </Screen>
  );
}
