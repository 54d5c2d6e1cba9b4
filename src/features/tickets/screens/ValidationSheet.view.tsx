import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ModalSheet } from '../../../components/modals';
import { AnnouncedBanner, Banner, Button } from '../../../components/ui';
import { BlockingTicketMessage } from '../components/BlockingTicketMessage';
import { UnavailableTicket } from '../components/UnavailableTicket';
import {
  ValidationForm,
  type ValidationFormProps,
} from '../components/ValidationForm';
import type { TicketState } from '../hooks/useTicketState';
import { countActiveTravellers, getTripsLeft } from '../utils/ticketState';

interface ValidationSheetViewProps extends Omit<
  ValidationFormProps,
  'ticket' | 'activeTravellerCount'
> {
  ticketId: string;
  state: TicketState;
  purchasedItems?: string;
  onClose: () => void;
  onOpenWallet: () => void;
  onRetry: () => void;
  onShowCode: (ticketId: string) => void;
}

export function ValidationSheetView(
  props: ValidationSheetViewProps,
): ReactElement {
  const { t } = useTranslation(['tickets', 'common']);
  const { state, purchasedItems, onClose } = props;

  if (purchasedItems === undefined) {
    return (
      <ModalSheet
        title={t(
          state.status === 'active' ? 'travellers.add' : 'validation.title',
        )}
        onClose={onClose}
      >
        <SheetContent {...props} />
      </ModalSheet>
    );
  }

  return (
    <ModalSheet title={t('buy.paid.title')} onClose={onClose}>
      <AnnouncedBanner
        variant="success"
        message={t('buy.paid.message', { items: purchasedItems })}
      />
      <SheetContent {...props} />
      <Button
        variant="tinted"
        label={t('common:actions.done')}
        onPress={onClose}
      />
    </ModalSheet>
  );
}

function SheetContent({
  ticketId,
  state,
  onClose,
  onOpenWallet,
  onRetry,
  onShowCode,
  ...formProps
}: ValidationSheetViewProps): ReactElement {
  const { t } = useTranslation('tickets');

  if (!('ticket' in state)) {
    return (
      <UnavailableTicket
        ticketId={ticketId}
        status={state.status}
        onClose={onClose}
        onRetry={onRetry}
      />
    );
  }
  if (state.status === 'blocked') {
    return (
      <BlockingTicketMessage
        ticket={state.blockingTicket}
        onOpenTicket={onShowCode}
        onOpenWallet={onOpenWallet}
      />
    );
  }
  if (getTripsLeft(state.ticket) === 0) {
    return <Banner variant="warning" message={t('product.noTripsLeft')} />;
  }
  return (
    <ValidationForm
      {...formProps}
      ticket={state.ticket}
      activeTravellerCount={countActiveTravellers(state)}
    />
  );
}
