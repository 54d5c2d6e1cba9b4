import Info from 'lucide-react-native/icons/info';
import QrCode from 'lucide-react-native/icons/qr-code';
import Ticket from 'lucide-react-native/icons/ticket';
import TicketCheck from 'lucide-react-native/icons/ticket-check';
import TicketPlus from 'lucide-react-native/icons/ticket-plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, IconText } from '../../../../components/ui';
import { useCurrency } from '../../../../hooks/useCurrency';
import { useIsLargeText } from '../../../../hooks/useIsLargeText';
import { formatPrice } from '../../../../utils/quantityFormat';
import type { TicketOffer, TicketPurchase } from '../../../tickets';
import type { Itinerary } from '../../types';
import { describeUncoveredLegs } from '../../utils/fares';

export interface TicketActionsProps {
  itinerary: Itinerary;
  ticketOffer: TicketOffer;
  onBuyTickets: (purchase: TicketPurchase) => void;
  onOpenTicket: (ticketId: string) => void;
}

/** Offers a ticket that the user holds, and the purchase of those that are missing. */
export function TicketActions({
  itinerary,
  ticketOffer: { heldTicket, purchases },
  onBuyTickets,
  onOpenTicket,
}: TicketActionsProps): ReactElement {
  const { t } = useTranslation('planner');
  const currency = useCurrency();
  const isLargeText = useIsLargeText();
  const canOpenTicket =
    heldTicket !== null && heldTicket.action !== 'validateLater';

  return (
    <>
      {!isLargeText && <UncoveredLegsNote itinerary={itinerary} />}
      {heldTicket?.action === 'validateLater' && (
        <IconText
          icon={TicketCheck}
          color="foregroundSecondary"
          text={t('ticket.validateLater', { name: heldTicket.productName })}
        />
      )}
      {canOpenTicket && (
        <Button
          icon={heldTicket.action === 'show' ? QrCode : Ticket}
          label={
            heldTicket.action === 'show'
              ? t('ticket.show')
              : t('ticket.use', { name: heldTicket.productName })
          }
          onPress={() => onOpenTicket(heldTicket.ticketId)}
        />
      )}
      {purchases.map(purchase => (
        <Button
          key={purchase.productId}
          variant={canOpenTicket ? 'tinted' : 'filled'}
          icon={purchase.isAdditional ? TicketPlus : Ticket}
          label={t(purchase.isAdditional ? 'ticket.buyMore' : 'ticket.buy', {
            count: purchase.qty,
            price: formatPrice(purchase.totalCents, currency),
          })}
          onPress={() => onBuyTickets(purchase)}
        />
      ))}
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
