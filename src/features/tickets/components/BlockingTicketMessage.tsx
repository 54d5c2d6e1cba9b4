import Smartphone from 'lucide-react-native/icons/smartphone';
import TicketCheck from 'lucide-react-native/icons/ticket-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StateMessage } from '../../../components/ui';
import type { WalletTicket } from '../wallet/types';

interface BlockingTicketMessageProps {
  /** The active ticket that prevents another of its product. */
  ticket: WalletTicket;
  onOpenTicket: (ticketId: string) => void;
  onOpenWallet: () => void;
}

export function BlockingTicketMessage({
  ticket: { id, productName: name, trips, isOnThisDevice },
  onOpenTicket,
  onOpenWallet,
}: BlockingTicketMessageProps): ReactElement {
  const { t } = useTranslation('tickets');

  return isOnThisDevice ? (
    <StateMessage
      isCompact
      icon={TicketCheck}
      title={t('validation.blockedTitle')}
      message={t(
        trips === 1
          ? 'validation.blockedMessage'
          : 'validation.blockedGroupMessage',
        { name },
      )}
      action={{
        label: t('validation.showActive'),
        onPress: () => onOpenTicket(id),
      }}
    />
  ) : (
    <StateMessage
      isCompact
      icon={Smartphone}
      title={t('validation.otherPhoneTitle')}
      message={t('validation.otherPhoneMessage', { name })}
      action={{ label: t('validation.showWallet'), onPress: onOpenWallet }}
    />
  );
}
