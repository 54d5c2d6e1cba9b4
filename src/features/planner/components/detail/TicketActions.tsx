import Info from 'lucide-react-native/icons/info';
import QrCode from 'lucide-react-native/icons/qr-code';
import Ticket from 'lucide-react-native/icons/ticket';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../../../api/types';
import { Button, IconText } from '../../../../components/ui';
import { useCurrency } from '../../../../hooks/useCurrency';
import { useIsLargeText } from '../../../../hooks/useIsLargeText';
import { formatPrice } from '../../../../utils/quantityFormat';
import type { HeldTicket } from '../../../tickets';
import type { Itinerary } from '../../types';
import { describeUncoveredLegs } from '../../utils/fares';

export interface TicketActionsProps {
  itinerary: Itinerary;
  heldTicket: HeldTicket | null;
  onBuyTickets: (requirement: Schemas['TicketRequirement']) => void;
  onOpenTicket: (ticketId: string) => void;
}

/** Offers a ticket that the user holds, else the purchase of those that the itinerary needs. */
export function TicketActions({
  itinerary,
  heldTicket,
  onBuyTickets,
  onOpenTicket,
}: TicketActionsProps): ReactElement {
  const { t } = useTranslation('planner');
  const currency = useCurrency();
  const isLargeText = useIsLargeText();

  return (
    <>
      {!isLargeText && <UncoveredLegsNote itinerary={itinerary} />}
      {heldTicket ? (
        <Button
          icon={heldTicket.isActive ? QrCode : Ticket}
          label={
            heldTicket.isActive
              ? t('ticket.show')
              : t('ticket.use', { name: heldTicket.productName })
          }
          onPress={() => onOpenTicket(heldTicket.ticketId)}
        />
      ) : (
        itinerary.tickets.map(requirement => (
          <Button
            key={requirement.productId}
            icon={Ticket}
            label={t('ticket.buy', {
              count: requirement.qty,
              price: formatPrice(requirement.totalCents, currency),
            })}
            onPress={() => onBuyTickets(requirement)}
          />
        ))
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
