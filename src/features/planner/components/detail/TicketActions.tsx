import Info from 'lucide-react-native/icons/info';
import QrCode from 'lucide-react-native/icons/qr-code';
import Ticket from 'lucide-react-native/icons/ticket';
import TicketCheck from 'lucide-react-native/icons/ticket-check';
import TicketPlus from 'lucide-react-native/icons/ticket-plus';
import type { ReactElement } from 'react';
import { IconText, type Action } from '../../../../components/ui';
import { useIsLargeText } from '../../../../hooks/useIsLargeText';
import { formatPrice } from '../../../../utils/quantityFormat';
import type { TicketOffer, TicketPurchase } from '../../../tickets';
import type { Itinerary } from '../../types';
import { describeUncoveredLegs } from '../../utils/fares';
import { t } from '../../utils/translate';

export interface TicketActionsProps {
  itinerary: Itinerary;
  ticketOffer: TicketOffer;
  onBuyTickets: (purchase: TicketPurchase) => void;
  onOpenTicket: (ticketId: string) => void;
}

/** Opens a ticket that the user holds, and buys those that are missing. */
export function listTicketActions(
  {
    ticketOffer: { heldTicket, purchases },
    onBuyTickets,
    onOpenTicket,
  }: TicketActionsProps,
  currency: string | undefined,
): Action[] {
  const purchaseActions = purchases.map(purchase => ({
    icon: purchase.isAdditional ? TicketPlus : Ticket,
    label: t(purchase.isAdditional ? 'ticket.buyMore' : 'ticket.buy', {
      count: purchase.qty,
      price: formatPrice(purchase.totalCents, currency),
    }),
    onPress: () => onBuyTickets(purchase),
  }));

  if (heldTicket === null || heldTicket.action === 'validateLater') {
    return purchaseActions;
  }

  const isActive = heldTicket.action === 'show';

  return [
    {
      icon: isActive ? QrCode : Ticket,
      label: isActive
        ? t('ticket.show')
        : t('ticket.use', { name: heldTicket.productName }),
      onPress: () => onOpenTicket(heldTicket.ticketId),
    },
    ...purchaseActions,
  ];
}

export function TicketNotes({
  itinerary,
  ticketOffer: { heldTicket, purchases },
}: TicketActionsProps): ReactElement {
  const isLargeText = useIsLargeText();
  const hasOffer = heldTicket !== null || purchases.length > 0;

  return (
    <>
      {hasOffer && !isLargeText && <UncoveredLegsNote itinerary={itinerary} />}
      {heldTicket?.action === 'validateLater' && (
        <IconText
          icon={TicketCheck}
          color="foregroundSecondary"
          text={t('ticket.validateLater', { name: heldTicket.productName })}
        />
      )}
    </>
  );
}

/** Sits above the buttons, or under the timeline at large text. */
export function UncoveredLegsNote({
  itinerary,
}: {
  itinerary: Itinerary;
}): ReactElement | null {
  const note = describeUncoveredLegs(itinerary);

  return note && itinerary.tickets.length > 0 ? (
    <IconText icon={Info} text={note} />
  ) : null;
}
