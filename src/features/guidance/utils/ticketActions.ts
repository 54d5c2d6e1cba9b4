import QrCode from 'lucide-react-native/icons/qr-code';
import Ticket from 'lucide-react-native/icons/ticket';
import type { Action } from '../../../components/ui';
import { formatPrice } from '../../../utils/quantityFormat';
import { SPOKEN, VISIBLE, type TextFormat } from '../../planner';
import type { TicketOffer, TicketPurchase } from '../../tickets';
import { getCountdownMin } from './timing';
import { t } from './translate';

/** A pass that lasts longer shows no countdown. */
const MAX_DISPLAYED_VALIDITY_MIN = 180;

export interface TicketActionSource {
  ticketOffer: TicketOffer;
  /** Of the offer's ticket, when it is active. */
  ticketExpiryMs: number | undefined;
  onOpenTicket: (ticketId: string) => void;
  onBuyTickets: (purchase: TicketPurchase) => void;
}

export interface TicketAction extends Required<Action> {
  /** False when the user already travels with a valid ticket. */
  isRequired: boolean;
}

/** The ticket to show or validate, then the tickets to buy. */
export function listTicketActions(
  {
    ticketOffer: { heldTicket, purchases },
    ticketExpiryMs,
    onOpenTicket,
    onBuyTickets,
  }: TicketActionSource,
  nowMs: number,
  currency: string | undefined,
): TicketAction[] {
  const purchaseActions = purchases.map(purchase => {
    const label = t(
      purchase.isAdditional ? 'planner:ticket.buyMore' : 'planner:ticket.buy',
      {
        count: purchase.qty,
        price: formatPrice(purchase.totalCents, currency),
      },
    );

    return {
      icon: Ticket,
      label,
      accessibilityLabel: label,
      isRequired: heldTicket === null,
      onPress: () => onBuyTickets(purchase),
    };
  });

  if (!heldTicket || heldTicket.action === 'validateLater') {
    return purchaseActions;
  }

  const isActive = heldTicket.action === 'show';

  function getLabel(format: TextFormat): string {
    const remainingMin = getCountdownMin(ticketExpiryMs ?? Infinity, nowMs);

    if (!isActive) {
      return t('ticket.validate');
    }
    return remainingMin > 0 && remainingMin <= MAX_DISPLAYED_VALIDITY_MIN
      ? t('ticket.show', { duration: format.formatDuration(remainingMin) })
      : t('planner:ticket.show');
  }

  return [
    {
      icon: isActive ? QrCode : Ticket,
      label: getLabel(VISIBLE),
      accessibilityLabel: getLabel(SPOKEN),
      isRequired: !isActive,
      onPress: () => onOpenTicket(heldTicket.ticketId),
    },
    ...purchaseActions,
  ];
}
